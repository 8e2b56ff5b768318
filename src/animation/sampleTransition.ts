import { project, type Camera } from './camera';
import { MOVE_MS, type AnimationStep, type LinkStep, type ShapeStep, type Transition } from './diff';
import type { Frame, Sprite, Wire } from './frame';
import { clamp, mix, outlineToward, type Point } from './geometry';
import { leadingPart, mixLines, pointAlong, type Polyline } from './polyline';

/** A shape under the learner's finger, at a place in the scene. */
export interface Grip extends Point {
  id: string;
}

/** The size, relative to its own, that a shape grows from and shrinks to. */
const SEED_SCALE = 0.6;

export function ease(share: number): number {
  'worklet';
  return share * share * (3 - 2 * share);
}

function easedShare({ delayMs, durationMs }: AnimationStep, share: number): number {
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
  const blend = easedShare(step, share);
  // A shape that enters or leaves on a path is solid for most of the way.
  const presence = Math.min(1, presenceOf(step, blend) * (path ? 4 : 1));
  const scale = camera.scale * (to.look === 'element' ? mix(SEED_SCALE, 1, presence) : 1);
  const place = grip?.id === to.id ? grip : path ? pointAlong(path, blend) : to;
  const { x, y } = project(place, camera);
  return {
    from,
    to,
    blend,
    x,
    y,
    width: mix(from.width, to.width, blend) * scale,
    height: mix(from.height, to.height, blend) * scale,
    radius: mix(from.radius, to.radius, blend) * scale,
    fontSize: mix(from.fontSize, to.fontSize, blend) * scale,
    opacity: presence,
    scale,
  };
}

/** A link's course in one of the two scenes, pulled to where its shapes are now. */
function attach(
  step: LinkStep,
  side: 'from' | 'to',
  sprites: Record<string, Sprite>,
  camera: Camera,
): Polyline {
  'worklet';
  const { ends, course = [] } = step[side];
  if (!ends) return course.map((point) => project(point, camera));

  const start = sprites[ends[0]];
  const end = sprites[ends[1]];
  if (course.length === 0) return [outlineToward(start, end), outlineToward(end, start)];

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

function sampleLink(step: LinkStep, share: number, sprites: Record<string, Sprite>, camera: Camera): Wire {
  'worklet';
  const blend = easedShare(step, share);
  const presence = presenceOf(step, blend);
  const course = attach(step, step.action === 'unlink' ? 'from' : 'to', sprites, camera);
  return {
    link: step.to,
    points:
      step.action === 'move' && blend < 1
        ? mixLines(attach(step, 'from', sprites, camera), course, blend)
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
  const byId: Record<string, Sprite> = {};
  for (const sprite of sprites) byId[sprite.to.id] = sprite;
  const wires = transition.links.map((step) => sampleLink(step, share, byId, camera));
  return {
    wires: wires.filter(({ opacity }) => opacity > 0),
    sprites: sprites.filter(({ opacity }) => opacity > 0),
  };
}
