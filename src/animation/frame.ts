import type { Box } from './geometry';
import type { Polyline } from './polyline';
import type { Link, Shape, Tone } from './scene';

/** A shape at one instant, in screen dp. */
export interface Sprite extends Box {
  /** What it is turning from and into; `blend` says how far it has got, and `tint` how far its colour has. */
  from: Shape;
  to: Shape;
  blend: number;
  tint: number;
  radius: number;
  fontSize: number;
  opacity: number;
  /** Screen dp for each scene unit. */
  scale: number;
}

/** A link at one instant, in screen dp. */
export interface Wire {
  link: Link;
  points: Polyline;
  /** A new colour runs along the wire: the first `blend` of it has the link's, the rest `oldTone`. */
  oldTone: Tone;
  blend: number;
  opacity: number;
  scale: number;
}

/** One picture, ready to paint in order: wires first, then sprites. */
export interface Frame {
  wires: Wire[];
  sprites: Sprite[];
}
