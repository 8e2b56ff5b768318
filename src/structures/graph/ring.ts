import { distance, mix, type Bounds, type Point } from '@/animation/geometry';

const RING_POINTS_PER_NODE = 24;
const GRID_LINES = 16;

/** Clockwise from the top of the largest circle in the area. */
function ringIn({ left, top, right, bottom }: Bounds, count: number): Point[] {
  const radius = Math.min(right - left, bottom - top) / 2;
  return Array.from({ length: count }, (_, index) => {
    const angle = (index / count) * 2 * Math.PI;
    return {
      x: (left + right) / 2 + radius * Math.sin(angle),
      y: (top + bottom) / 2 - radius * Math.cos(angle),
    };
  });
}

function gridOver({ left, top, right, bottom }: Bounds): Point[] {
  return Array.from({ length: GRID_LINES ** 2 }, (_, index) => ({
    x: mix(left, right, (index % GRID_LINES) / (GRID_LINES - 1)),
    y: mix(top, bottom, Math.floor(index / GRID_LINES) / (GRID_LINES - 1)),
  }));
}

/**
 * Gives every node a place. Pinned nodes keep theirs; the rest (null) share out the parts of the
 * circle in `area` that are `spacing` clear of them, and step off it only if it is too crowded.
 */
export function arrange(pins: (Point | null)[], area: Bounds, spacing: number): Point[] {
  const taken = pins.filter((pin) => pin !== null);
  const looseCount = pins.length - taken.length;
  const isClear = (point: Point): boolean => taken.every((other) => distance(point, other) >= spacing);

  const ring = ringIn(area, looseCount * RING_POINTS_PER_NODE);
  const open = ring.filter(isClear);

  let placed = 0;
  return pins.map((pin) => {
    if (pin) return pin;
    const ideal = open.at(Math.floor((placed++ * open.length) / looseCount)) ?? ring[0];
    const nearestClear = (): Point | undefined =>
      gridOver(area)
        .filter(isClear)
        .sort((a, b) => distance(a, ideal) - distance(b, ideal))
        .at(0);
    const place = isClear(ideal) ? ideal : (nearestClear() ?? ideal);
    taken.push(place);
    return place;
  });
}
