import type { Point } from '@/animation/geometry';
import type { Polyline } from '@/animation/polyline';
import type { Route } from '@/animation/routes';
import type { Direction, Link } from '@/animation/scene';

// The lane is a U on its side: out along the top, round a bend on the right, in along the bottom.

export const CELL = { width: 38, height: 30 };
export const BEND_RADIUS = 48;
export const HALF_LANE = 24;

const PITCH = 41;
const STRAIGHT_PLACES = 5;
const BEND_ANGLES = [-0.38, 0.38];
const BEND_X = (STRAIGHT_PLACES - 1) * PITCH + 2;
const BEND_SEGMENTS = 24;
const MOUTH_X = -CELL.width / 2 - 3;

export const LANE_RIGHT = BEND_X + BEND_RADIUS + HALF_LANE;
export const WAY_OUT: Point = { x: -PITCH - 4, y: -BEND_RADIUS };
export const WAY_IN: Point = { x: WAY_OUT.x, y: BEND_RADIUS };

const onBend = (angle: number, radius: number): Point => ({
  x: BEND_X + radius * Math.cos(angle),
  y: radius * Math.sin(angle),
});

const bend = (radius: number): Polyline =>
  Array.from({ length: BEND_SEGMENTS + 1 }, (_, index) =>
    onBend((index / BEND_SEGMENTS - 0.5) * Math.PI, radius),
  );

const straightAt = (y: number): Point[] =>
  Array.from({ length: STRAIGHT_PLACES }, (_, index) => ({ x: index * PITCH, y }));

/** From the front to the rear. */
export const PLACES: Point[] = [
  ...straightAt(-BEND_RADIUS),
  ...BEND_ANGLES.map((angle) => onBend(angle, BEND_RADIUS)),
  ...straightAt(BEND_RADIUS).reverse(),
];

/** Height grows all the way round the bend, so it tells which part lies between two places. */
export const alongLane: Route = (from, to) => {
  const between = bend(BEND_RADIUS).filter(
    ({ y }) => y >= Math.min(from.y, to.y) && y <= Math.max(from.y, to.y),
  );
  return from.y === to.y ? [from, to] : [from, ...(from.y < to.y ? between : between.reverse()), to];
};

/** Where a marker inside the U touches the lane beside a place. */
export function innerEdgeAt({ x, y }: Point): [Point, Direction] {
  const inner = BEND_RADIUS - HALF_LANE;
  if (x > BEND_X) return [{ x: BEND_X + inner - 4, y: Math.sign(y) * 9 }, 'right'];
  return [{ x, y: Math.sign(y) * (inner - 1) }, y < 0 ? 'up' : 'down'];
}

const outline = (radius: number): Polyline => [
  { x: MOUTH_X, y: -radius },
  ...bend(radius),
  { x: MOUTH_X, y: radius },
];

export const LANE: Link[] = [
  { id: 'floor', look: 'floor', tone: 'idle', course: outline(BEND_RADIUS), thickness: HALF_LANE * 2 },
  { id: 'outerWall', look: 'wall', tone: 'idle', course: outline(BEND_RADIUS + HALF_LANE) },
  { id: 'innerWall', look: 'wall', tone: 'idle', course: outline(BEND_RADIUS - HALF_LANE) },
];
