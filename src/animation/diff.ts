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
/** Colours turn quickly, since half-way between two of them is mud. */
export const TINT_MS = 200;

type Timing = NonNullable<Motion['timing']>;

const TIMINGS: Record<Timing, Pick<AnimationStep, 'delayMs' | 'durationMs'>> = {
  first: { delayMs: 0, durationMs: MOVE_MS / 2 },
  early: { delayMs: 0, durationMs: 340 },
  whole: { delayMs: 0, durationMs: MOVE_MS },
  late: { delayMs: MOVE_MS - 340, durationMs: 340 },
  last: { delayMs: MOVE_MS / 2, durationMs: MOVE_MS / 2 },
};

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
  tintDelayMs: number;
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

type Pair<T> = [T, T] | [T, undefined] | [undefined, T];

const isElsewhere = (from: Point, to: Point): boolean => distance(from, to) > 0.01;
const centreOf = ({ x, y }: Point): Point => ({ x, y });
/** A motion holds functions, which cannot go to the UI thread. */
const withoutMotion = (shape: SceneShape): SceneShape =>
  shape.motion ? { ...shape, motion: undefined } : shape;

function timed(action: AnimationStep['action'], target: Shape | Link, timing: Timing): AnimationStep {
  return { targetIds: [target.id], color: target.tone, action, ...TIMINGS[timing] };
}

function shapeStep(
  action: AnimationStep['action'],
  from: SceneShape,
  to: SceneShape,
  { route = straight, timing = 'whole' }: Motion = {},
): ShapeStep {
  return {
    ...timed(action, to, timing),
    from: withoutMotion(from),
    to: withoutMotion(to),
    path: isElsewhere(from, to) ? route(centreOf(from), centreOf(to)) : null,
    tintDelayMs: 0,
  };
}

/**
 * What goes on the spot goes first and what comes on the spot comes last, so neither meets what
 * moves. Slots do the opposite, since they lie under it.
 */
function compareShapes([before, after]: Pair<SceneShape>, isCrowded: boolean): ShapeStep {
  if (!before) {
    const { look, motion } = after;
    if (motion?.enterFrom)
      return shapeStep('appear', { ...after, ...centreOf(motion.enterFrom) }, after, motion);
    const timing = look === 'slot' ? 'first' : look === 'element' && !isCrowded ? 'whole' : 'last';
    return shapeStep('appear', after, after, { timing });
  }
  if (!after) {
    const { look, motion } = before;
    if (motion?.exitTo) return shapeStep('vanish', before, { ...before, ...centreOf(motion.exitTo) });
    const timing = look === 'slot' ? 'last' : look === 'element' && !isCrowded ? 'early' : 'first';
    return shapeStep('vanish', before, before, { timing });
  }
  return shapeStep(isElsewhere(before, after) ? 'move' : 'highlight', before, after, after.motion);
}

function haveSameCourse({ ends, course = [] }: Link, other: Link): boolean {
  const otherCourse = other.course ?? [];
  return (
    ends?.[0] === other.ends?.[0] &&
    ends?.[1] === other.ends?.[1] &&
    course.length === otherCourse.length &&
    !course.some((point, index) => isElsewhere(point, otherCourse[index]))
  );
}

function compareLinks([before, after]: Pair<Link>, shapes: Map<string, ShapeStep>): LinkStep {
  const hasEndThatWill = (action: AnimationStep['action'], { ends = [] }: { ends?: string[] }): boolean =>
    ends.some((id) => shapes.get(id)?.action === action);
  if (!before) {
    return {
      ...timed('link', after, hasEndThatWill('appear', after) ? 'last' : 'whole'),
      from: after,
      to: after,
    };
  }
  if (!after) {
    const timing = hasEndThatWill('vanish', before) ? 'first' : 'whole';
    return { ...timed('unlink', before, timing), from: before, to: before };
  }

  // An undirected edge may be turned round, to be coloured or retracted from its other end.
  const isTurned = before.ends?.[0] === after.ends?.[1] && before.ends?.[1] === after.ends?.[0];
  const from = isTurned && after.ends ? { ...before, ends: after.ends } : before;

  const action = haveSameCourse(from, after) ? 'highlight' : 'move';
  return { ...timed(action, after, 'whole'), from, to: after };
}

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

/** Within a look, what travels passes over what stays, and what has a colour over what has none. */
const depthOf = ({ to, path }: ShapeStep): number =>
  SHAPE_LOOKS.indexOf(to.look) * 3 + (path ? 1 + Number(to.tone !== 'idle') : 0);

export function diffScenes(before: Scene, after: Scene): Transition {
  const pairs = pairById(before.shapes, after.shapes);
  const isCrowded = pairs.some(([from, to]) => from && to?.look === 'element' && isElsewhere(from, to));
  const shapes = pairs.map((pair) => compareShapes(pair, isCrowded));
  const byId = new Map(shapes.map((step) => [step.to.id, step]));
  const links = pairById(before.links, after.links).map((pair) => compareLinks(pair, byId));

  // A colour that runs along a link turns the shape at its end only when it gets there.
  for (const { from, to } of links) {
    const reached = from.tone === 'idle' && to.tone !== 'idle' && to.ends && byId.get(to.ends[1]);
    if (reached) reached.tintDelayMs = MOVE_MS - TINT_MS;
  }

  return {
    shapes: shapes.sort((first, second) => depthOf(first) - depthOf(second)),
    links: links.sort((first, second) => Number(first.color !== 'idle') - Number(second.color !== 'idle')),
  };
}
