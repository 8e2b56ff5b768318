import { distance, type Point } from './geometry';
import type { Polyline } from './polyline';
import { straight } from './routes';
import {
  SHAPE_LOOKS,
  type Link,
  type Motion,
  type Scene,
  type SceneShape,
  type Shape,
  type Tone,
} from './scene';

/** How long the motion of one sentence takes at 1×. */
export const MOVE_MS = 500;
const PART_MS = 320;

/** One element's share of the change between two scenes. */
export interface AnimationStep {
  targetIds: string[];
  color: Tone;
  action: 'move' | 'highlight' | 'link' | 'unlink' | 'appear' | 'vanish';
  delayMs: number;
  durationMs: number;
}

export interface ShapeStep extends AnimationStep {
  from: Shape;
  to: Shape;
  /** Null when the shape stays where it is. */
  path: Polyline | null;
}

export interface LinkStep extends AnimationStep {
  from: Link;
  to: Link;
}

/** Plain data, since it is sent to the UI thread. Shapes are in drawing order. */
export interface Transition {
  shapes: ShapeStep[];
  links: LinkStep[];
}

const isElsewhere = (from: Point, to: Point): boolean => distance(from, to) > 0.01;
const centreOf = ({ x, y }: Point): Point => ({ x, y });
const withoutMotion = ({ motion: _, ...shape }: SceneShape): Shape => shape;

function timed(
  action: AnimationStep['action'],
  target: Shape | Link,
  timing?: Motion['timing'],
): AnimationStep {
  return {
    targetIds: [target.id],
    color: target.tone,
    action,
    delayMs: timing === 'late' ? MOVE_MS - PART_MS : 0,
    durationMs: timing ? PART_MS : MOVE_MS,
  };
}

function shapeStep(
  action: AnimationStep['action'],
  from: SceneShape,
  to: SceneShape,
  { route = straight, timing }: Motion = {},
): ShapeStep {
  return {
    ...timed(action, to, timing),
    from: withoutMotion(from),
    to: withoutMotion(to),
    path: isElsewhere(from, to) ? route(centreOf(from), centreOf(to)) : null,
  };
}

function compareShapes([before, after]: Pair<SceneShape>): ShapeStep {
  if (!before) {
    const entrance = { ...after, ...centreOf(after.motion?.enterFrom ?? after) };
    return shapeStep('appear', entrance, after, after.motion);
  }
  if (!after) {
    const exitTo = before.motion?.exitTo;
    const exit = { ...before, ...centreOf(exitTo ?? before) };
    return shapeStep('vanish', before, exit, exitTo ? {} : { timing: 'early' });
  }
  return shapeStep(isElsewhere(before, after) ? 'move' : 'highlight', before, after, after.motion);
}

function compareLinks([before, after]: Pair<Link>): LinkStep {
  if (!before) return { ...timed('link', after), from: after, to: after };
  if (!after) return { ...timed('unlink', before), from: before, to: before };

  // An undirected edge may be turned round, to be coloured or retracted from its other end.
  const isTurned = before.ends?.[0] === after.ends?.[1] && before.ends?.[1] === after.ends?.[0];
  const from = isTurned && after.ends ? { ...before, ends: after.ends } : before;
  const courseOf = ({ ends, course }: Link): string => JSON.stringify([ends, course]);
  return { ...timed(courseOf(from) === courseOf(after) ? 'highlight' : 'move', after), from, to: after };
}

type Pair<T> = [T, T] | [T, undefined] | [undefined, T];

function pairById<T extends { id: string }>(before: T[], after: T[]): Pair<T>[] {
  const earlier = new Map(before.map((item) => [item.id, item]));
  const staying = new Set(after.map(({ id }) => id));
  return [
    ...before.filter(({ id }) => !staying.has(id)).map((item): Pair<T> => [item, undefined]),
    ...after.map((item): Pair<T> => {
      const match = earlier.get(item.id);
      return match ? [match, item] : [undefined, item];
    }),
  ];
}

const depthOf = ({ to, path }: ShapeStep): number => SHAPE_LOOKS.indexOf(to.look) * 2 + (path ? 1 : 0);

export function diffScenes(before: Scene, after: Scene): Transition {
  return {
    shapes: pairById(before.shapes, after.shapes)
      .map(compareShapes)
      .sort((first, second) => depthOf(first) - depthOf(second)),
    links: pairById(before.links, after.links)
      .map(compareLinks)
      .sort((first, second) => Number(first.color !== 'idle') - Number(second.color !== 'idle')),
  };
}
