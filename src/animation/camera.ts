import { boundsOf, clamp, enclose, mix, type Bounds, type Box, type Point, type Size } from './geometry';
import type { Scene, Shape } from './scene';

/** Maps a scene to the screen: `screen = scene × scale + (x, y)`. */
export interface Camera extends Point {
  scale: number;
}

/** Clear space between a scene and the edge of the canvas. */
export const CANVAS_MARGIN = 6;

/** Scenes are laid out at their smallest readable size, so the camera never goes below this by itself. */
const READABLE_SCALE = 1;

export function project({ x, y }: Point, camera: Camera): Point {
  'worklet';
  return { x: x * camera.scale + camera.x, y: y * camera.scale + camera.y };
}

/** Returns the camera that projects `shape`. For a sticky shape, it stops at the scene's left edge (x = 0). */
export function getShapeCamera(shape: Shape, camera: Camera): Camera {
  'worklet';
  return shape.isSticky ? { ...camera, x: Math.max(camera.x, CANVAS_MARGIN) } : camera;
}

export function projectShape(shape: Shape, camera: Camera): Box {
  const centre = project(shape, getShapeCamera(shape, camera));
  return { ...centre, width: shape.width * camera.scale, height: shape.height * camera.scale };
}

export function mixCameras(from: Camera, to: Camera, share: number): Camera {
  'worklet';
  return {
    x: mix(from.x, to.x, share),
    y: mix(from.y, to.y, share),
    scale: mix(from.scale, to.scale, share),
  };
}

export function sceneBounds({ room, shapes }: Scene): Bounds {
  return enclose([room, ...shapes.map(boundsOf)]);
}

/** The part of a canvas that a scene may fill. */
export function usableSize({ width, height }: Size): Size {
  'worklet';
  return {
    width: Math.max(1, width - 2 * CANVAS_MARGIN),
    height: Math.max(1, height - 2 * CANVAS_MARGIN),
  };
}

export function scaleToFit(bounds: Bounds, viewport: Size): number {
  'worklet';
  const { width, height } = usableSize(viewport);
  return Math.min(width / (bounds.right - bounds.left), height / (bounds.bottom - bounds.top));
}

export function fitsReadably(bounds: Bounds, viewport: Size): boolean {
  // The margin is a nicety: a scene that only eats into it is still whole.
  return (
    (bounds.right - bounds.left) * READABLE_SCALE <= viewport.width &&
    (bounds.bottom - bounds.top) * READABLE_SCALE <= viewport.height
  );
}

function confineAxis(offset: number, start: number, end: number, extent: number): number {
  'worklet';
  const least = extent - CANVAS_MARGIN - end;
  const most = CANVAS_MARGIN - start;
  return end - start <= extent ? (least + most) / 2 : clamp(offset, least, most);
}

/** Centres the scene along an axis where it fits, and stops at its edges where it does not. */
export function confine({ x, y, scale }: Camera, bounds: Bounds, viewport: Size): Camera {
  'worklet';
  return {
    scale,
    x: confineAxis(x, bounds.left * scale, bounds.right * scale, viewport.width),
    y: confineAxis(y, bounds.top * scale, bounds.bottom * scale, viewport.height),
  };
}

/** Shows all of `bounds` if that is readable, and otherwise as much as fits around `focus`. */
export function aim(bounds: Bounds, viewport: Size, focus: Point): Camera {
  const largest = clamp(Math.min(viewport.width, viewport.height) / 240, 1.3, 2.1);
  const scale = clamp(scaleToFit(bounds, viewport), READABLE_SCALE, largest);
  const x = viewport.width / 2 - focus.x * scale;
  const y = viewport.height / 2 - focus.y * scale;
  return confine({ x, y, scale }, bounds, viewport);
}

/** The nearest place to a box's own at which all of it is on the canvas. */
export function keepInside({ x, y, width, height }: Box, viewport: Size): Point {
  'worklet';
  const [insetX, insetY] = [width / 2 + CANVAS_MARGIN, height / 2 + CANVAS_MARGIN];
  return { x: clamp(x, insetX, viewport.width - insetX), y: clamp(y, insetY, viewport.height - insetY) };
}
