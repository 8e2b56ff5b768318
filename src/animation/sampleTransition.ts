import { getShapeCamera, project, type Camera } from './camera';
import { MOVE_MS, TINT_MS, type AnimationStep, type LinkStep, type ShapeStep, type Transition } from './diff';
import type { Frame, Sprite, Wire } from './frame';
import { clamp, mix, outlineToward, type Point } from './geometry';
import { leadingPart, mixLines, pointAlong, type Polyline } from './polyline';

/** A shape under the learner's finger, at a place in the scene. */
export interface Grip extends Point {
  id: string;
}

type Sprites = Record<string, Sprite>;

/** The size, relative to its own, that a shape grows from and shrinks to. */
const SEED_SCALE = 0.6;

export function ease(share: number): number {
  'worklet';
  return share * share * (3 - 2 * share);
}

function easedShare(share: number, delayMs: number, durationMs: number): number {
  'worklet';
  return ease(clamp((share * MOVE_MS - delayMs) / durationMs, 0, 1));
}

/** How much of an element is there: 0 before it appears and after it has gone. */
function presenceOf({ action }: AnimationStep, blend: number): number {
  'worklet';
  if (action === 'appear' || action === 'link') return blend;
  return action === 'vanish' || action === 'unlink' ? 1 - blend : 1;
}

function sampleShape(step: ShapeStep, share: number, camera: Camera, grip: Grip | null): Sprite {
  'worklet';
  const { from, to, path } = step;
  const blend = easedShare(share, step.delayMs, step.durationMs);
  // A shape that enters or leaves on a path is solid for most of the way.
  const presence = Math.min(1, presenceOf(step, blend) * (path ? 4 : 1));
  const scale = camera.scale * (to.look === 'element' ? mix(SEED_SCALE, 1, presence) : 1);
  // It travels at the smaller of its two sizes, so that it fits wherever it has to pass.
  const growth = path ? clamp(to.width < from.width ? blend * 2 : blend * 2 - 1, 0, 1) : blend;
  const position = grip?.id === to.id ? grip : path ? pointAlong(path, blend) : to;
  const { x, y } = project(position, getShapeCamera(to, camera));
  return {
    from,
    to,
    blend,
    tint: easedShare(share, step.tintDelayMs, TINT_MS),
    x,
    y,
    width: mix(from.width, to.width, growth) * scale,
    height: mix(from.height, to.height, growth) * scale,
    radius: mix(from.radius, to.radius, growth) * scale,
    fontSize: mix(from.fontSize, to.fontSize, growth) * scale,
    opacity: presence,
    scale,
  };
}

function between(start: Sprite, end: Sprite): Polyline {
  'worklet';
  return [outlineToward(start, end), outlineToward(end, start)];
}

/** A link's course in one of the two scenes, pulled to where its shapes are now. */
function attach(step: LinkStep, side: 'from' | 'to', sprites: Sprites, camera: Camera): Polyline {
  'worklet';
  const { ends, course = [] } = step[side];
  if (!ends) return course.map((point) => project(point, camera));

  const start = sprites[ends[0]];
  const end = sprites[ends[1]];
  if (course.length === 0) return between(start, end);

  const startHome = project(start[side], camera);
  const endHome = project(end[side], camera);
  return course.map((point, index) => {
    const along = index / (course.length - 1);
    const { x, y } = project(point, camera);
    return {
      x: x + mix(start.x - startHome.x, end.x - endHome.x, along),
      y: y + mix(start.y - startHome.y, end.y - endHome.y, along),
    };
  });
}

/** A link that keeps its ends but changes its turns pulls straight on the way, since blending would kink it. */
function reshape(step: LinkStep, from: Polyline, to: Polyline, blend: number, sprites: Sprites): Polyline {
  'worklet';
  const { ends } = step.to;
  if (!ends || ends[1] !== step.from.ends?.[1] || from.length === to.length) return mixLines(from, to, blend);
  const slack = Math.max(0, 1 - 5 * Math.min(blend, 1 - blend));
  return mixLines(between(sprites[ends[0]], sprites[ends[1]]), blend < 0.5 ? from : to, slack);
}

function sampleLink(step: LinkStep, share: number, sprites: Sprites, camera: Camera): Wire {
  'worklet';
  const blend = easedShare(share, step.delayMs, step.durationMs);
  const presence = presenceOf(step, blend);
  const course = attach(step, step.action === 'unlink' ? 'from' : 'to', sprites, camera);
  return {
    link: step.to,
    points:
      step.action === 'move' && blend < 1
        ? reshape(step, attach(step, 'from', sprites, camera), course, blend, sprites)
        : leadingPart(course, presence),
    oldTone: step.from.tone,
    blend,
    opacity: Math.min(1, presence * 5),
    scale: camera.scale,
  };
}

/** The picture `share` (0 to 1) of the way through a transition. */
export function sampleTransition(
  transition: Transition,
  share: number,
  camera: Camera,
  grip: Grip | null,
): Frame {
  'worklet';
  const sprites = transition.shapes.map((step) => sampleShape(step, share, camera, grip));
  const byId: Sprites = {};
  for (const sprite of sprites) byId[sprite.to.id] = sprite;
  const wires = transition.links.map((step) => sampleLink(step, share, byId, camera));
  return {
    wires: wires.filter(({ opacity }) => opacity > 0),
    sprites: sprites.filter(({ opacity }) => opacity > 0),
  };
}
