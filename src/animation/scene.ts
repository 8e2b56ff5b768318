import type { Bounds, Box, Point } from './geometry';
import type { Polyline } from './polyline';
import type { Route } from './routes';

export type Tone = 'idle' | 'active' | 'inserted' | 'removed' | 'visited';

/** From the back of the picture to the front. */
export const SHAPE_LOOKS = ['panel', 'slot', 'caption', 'note', 'marker', 'element', 'bubble'] as const;

export type Direction = 'up' | 'down' | 'left' | 'right';

export interface Shape extends Box {
  id: string;
  look: (typeof SHAPE_LOOKS)[number];
  radius: number;
  label: string;
  fontSize: number;
  tone: Tone;
  /** The width of a list node's pointer cell, at its right end. */
  pointerCell?: number;
  /** The side on which a marker or caption has a small arrowhead. */
  pointing?: Direction;
  /** Stays on screen when the camera pans horizontally. */
  isSticky?: boolean;
}

/** How a shape gets to, or leaves, the place that a scene gives it. */
export interface Motion {
  route?: Route;
  enterFrom?: Point;
  exitTo?: Point;
  /** The part of the step that it takes, so that one shape is out of the way before another arrives. */
  timing?: 'first' | 'early' | 'whole' | 'late' | 'last';
}

export interface SceneShape extends Shape {
  motion?: Motion;
}

export interface Link {
  /** Named after its owner and port (`n3.next`), so that it swings when its target changes. */
  id: string;
  look: 'arrow' | 'edge' | 'dashed' | 'wall' | 'floor';
  tone: Tone;
  /** The two shapes that it stays attached to. Walls and floors have none. */
  ends?: [from: string, to: string];
  /** Its course at rest. Without one it runs straight from outline to outline. */
  course?: Polyline;
  thickness?: number;
}

/** One still picture, in units that are one dp at the smallest readable zoom. */
export interface Scene {
  shapes: SceneShape[];
  links: Link[];
  /** Space to keep in view even while it is empty, so that the camera holds still. */
  room: Bounds;
  /** What the view follows when the scene is too large to show whole. */
  focus?: Point;
  /** Screen dp at the foot of the canvas to keep the scene out of. */
  footer?: number;
}
