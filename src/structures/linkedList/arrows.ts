import { boundsOf } from '@/animation/geometry';
import { roundCorners, type Polyline } from '@/animation/polyline';
import type { Shape } from '@/animation/scene';

export const POINTER_CELL = 14;

/** How far an arrow keeps from the shapes that it goes round. */
export const CLEARANCE = 16;
const TURN_RADIUS = 9;

const pointerX = (node: Shape): number => boundsOf(node).right - POINTER_CELL / 2;
export const valueX = (shape: Shape): number => shape.x - (shape.pointerCell ?? 0) / 2;

const elbow = (...corners: [number, number][]): Polyline =>
  roundCorners(
    corners.map(([x, y]) => ({ x, y })),
    TURN_RADIUS,
  );

/** The course of the head pointer: straight down, or over the first place to the second. */
export function headCourse(head: Shape, target: Shape): Polyline {
  const from = boundsOf(head);
  const to = boundsOf(target);
  return to.left > from.right
    ? elbow([from.right, head.y], [valueX(target), head.y], [valueX(target), to.top])
    : elbow([head.x, from.bottom], [head.x, to.top]);
}

interface Obstacles {
  /** Set when the target is on the next row: the height of the lane that leads back to that row's start. */
  laneY?: number;
  /** A node that is being deleted lies between the two. */
  isBypass: boolean;
}

/** The course of a node's arrow, which keeps clear of every node in between. */
export function nextCourse(node: Shape, target: Shape, { laneY, isBypass }: Obstacles): Polyline {
  const from = boundsOf(node);
  const to = boundsOf(target);
  const [startX, endX] = [pointerX(node), valueX(target)];

  if (laneY !== undefined)
    return elbow([startX, from.bottom], [startX, laneY], [endX, laneY], [endX, to.top]);
  if (isBypass) {
    const below = from.bottom + CLEARANCE;
    return elbow([startX, from.bottom], [startX, below], [endX, below], [endX, to.bottom]);
  }
  // Down to a node that waits under the row, and up from it.
  if (target.y > node.y) return elbow([startX, from.bottom], [startX, target.y], [to.left, target.y]);
  if (target.y < node.y) return elbow([from.right, node.y], [endX, node.y], [endX, to.bottom]);
  return elbow([from.right, node.y], [to.left, target.y]);
}
