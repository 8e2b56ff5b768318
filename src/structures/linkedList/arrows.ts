import { boundsOf, type Point } from '@/animation/geometry';
import { curve, roundCorners, type Polyline } from '@/animation/polyline';
import type { Shape } from '@/animation/scene';

export const POINTER_CELL = 14;

/** How far an arrow keeps from the shapes that it goes round. */
export const CLEARANCE = 14;
const TURN_RADIUS = 9;

const pointerX = (node: Shape): number => boundsOf(node).right - POINTER_CELL / 2;
export const valueX = (shape: Shape): number => shape.x - (shape.pointerCell ?? 0) / 2;

const elbow = (...corners: [number, number][]): Polyline =>
  roundCorners(
    corners.map(([x, y]) => ({ x, y })),
    TURN_RADIUS,
  );

function uprightCurve(start: Point, end: Point): Polyline {
  const y = (start.y + end.y) / 2;
  return curve([start, { x: start.x, y }, { x: end.x, y: start.y }, end]);
}

/** The course of the head pointer: down, over a node being deleted, or round to a new one. */
export function headCourse(head: Shape, target: Shape, isWaiting: boolean): Polyline {
  const from = boundsOf(head);
  const to = boundsOf(target);
  if (isWaiting) {
    const x = to.left - CLEARANCE;
    return elbow([from.left, head.y], [x, head.y], [x, target.y], [to.left, target.y]);
  }
  if (to.left > from.right) {
    return elbow([from.right, head.y], [valueX(target), head.y], [valueX(target), to.top]);
  }
  return elbow([head.x, from.bottom], [head.x, to.top]);
}

/** The course of a node's arrow, which keeps clear of every node in between. */
export function nextCourse(node: Shape, target: Shape, isWaiting: boolean): Polyline {
  const from = boundsOf(node);
  const to = boundsOf(target);
  const [startX, endX] = [pointerX(node), valueX(target)];

  if (isWaiting) return uprightCurve({ x: startX, y: from.bottom }, { x: endX, y: to.top });
  if (target.y < node.y) return uprightCurve({ x: startX, y: from.top }, { x: endX, y: to.bottom });
  if (target.y > node.y) {
    const lane = to.top - CLEARANCE - 2;
    return elbow([startX, from.bottom], [startX, lane], [endX, lane], [endX, to.top]);
  }
  if (to.left - from.right > node.width) {
    const lane = from.bottom + CLEARANCE + 4;
    return elbow([startX, from.bottom], [startX, lane], [endX, lane], [endX, to.bottom]);
  }
  return elbow([from.right, node.y], [to.left, target.y]);
}
