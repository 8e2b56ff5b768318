import { distance, mixPoints, type Point } from './geometry';
import { curve, roundCorners, type Polyline } from './polyline';

/** The way a shape travels between its places in two scenes. */
export type Route = (from: Point, to: Point) => Polyline;

const TURN_RADIUS = 14;

export const straight: Route = (from, to) => [from, to];

/** Bends to the left of travel, so two shapes that swap places pass each other. */
export function arc(height: number): Route {
  return (from, to) => {
    // A cubic curve reaches three quarters of the way to its handles.
    const lift = height / 0.75 / distance(from, to);
    const handleAt = (share: number): Point => {
      const { x, y } = mixPoints(from, to, share);
      return { x: x + (to.y - from.y) * lift, y: y - (to.x - from.x) * lift };
    };
    return curve([from, handleAt(0.1), handleAt(0.9), to]);
  };
}

/** Up or down to a clear lane, along it, and up or down into place. */
export function viaLane(y: number, turnRadius: number = TURN_RADIUS): Route {
  return (from, to) => roundCorners([from, { x: from.x, y }, { x: to.x, y }, to], turnRadius);
}

export function via(...corners: Point[]): Route {
  return (from, to) => roundCorners([from, ...corners, to], TURN_RADIUS * 2);
}

/** Moves along the x axis to `to.x`, then along the y axis. */
export const routeHorizontalFirst: Route = (from, to) => via({ x: to.x, y: from.y })(from, to);

/** Moves along the y axis to `to.y`, then along the x axis. */
export const routeVerticalFirst: Route = (from, to) => via({ x: from.x, y: to.y })(from, to);

/** `inRow` within a row; between the rows when a shape wraps from one row's end to the next's start. */
export function wrapping(inRow: Route, columnPitch: number): Route {
  return (from, to) => {
    const wraps = Math.abs(to.x - from.x) > columnPitch * 1.5 && from.y !== to.y;
    return (wraps ? viaLane((from.y + to.y) / 2) : inRow)(from, to);
  };
}
