import { distance, mixPoints, type Point } from './geometry';

/** Every curve is a list of two or more points, so one set of functions measures and cuts them all. */
export type Polyline = Point[];

const CURVE_SEGMENTS = 16;
const CORNER_SEGMENTS = 6;

export function lengthOf(line: Polyline): number {
  'worklet';
  let length = 0;
  for (let index = 1; index < line.length; index++) {
    length += distance(line[index - 1], line[index]);
  }
  return length;
}

/** The first `share` of a line, by length. */
export function leadingPart(line: Polyline, share: number): Polyline {
  'worklet';
  if (share >= 1) return line;
  let left = lengthOf(line) * Math.max(0, share);
  for (let index = 1; index < line.length; index++) {
    const length = distance(line[index - 1], line[index]);
    if (left < length) {
      return [...line.slice(0, index), mixPoints(line[index - 1], line[index], left / length)];
    }
    left -= length;
  }
  return line;
}

export function pointAlong(line: Polyline, share: number): Point {
  'worklet';
  const part = leadingPart(line, share);
  return part[part.length - 1];
}

export function mixLines(from: Polyline, to: Polyline, share: number): Polyline {
  'worklet';
  if (share <= 0) return from;
  if (from.length === to.length) {
    return from.map((point, index) => mixPoints(point, to[index], share));
  }
  const segments = CURVE_SEGMENTS * 2;
  return Array.from({ length: segments + 1 }, (_, index) =>
    mixPoints(pointAlong(from, index / segments), pointAlong(to, index / segments), share),
  );
}

/** A Bézier curve of any degree. */
export function curve(controls: Point[], segments: number = CURVE_SEGMENTS): Polyline {
  const pointAt = (points: Point[], share: number): Point =>
    points.length === 1
      ? points[0]
      : pointAt(
          points.slice(1).map((point, index) => mixPoints(points[index], point, share)),
          share,
        );
  return Array.from({ length: segments + 1 }, (_, index) => pointAt(controls, index / segments));
}

export function roundCorners(line: Polyline, radius: number): Polyline {
  const cutToward = (corner: Point, neighbour: Point): Point =>
    mixPoints(corner, neighbour, Math.min(0.5, radius / distance(corner, neighbour)));

  return line.flatMap((point, index) =>
    index === 0 || index === line.length - 1
      ? [{ x: point.x, y: point.y }]
      : curve([cutToward(point, line[index - 1]), point, cutToward(point, line[index + 1])], CORNER_SEGMENTS),
  );
}
