export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** A rectangle given by its centre, since nearly everything is placed by its centre. */
export interface Box extends Point, Size {}

export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.max(min, Math.min(value, max));
}

export function mix(from: number, to: number, share: number): number {
  'worklet';
  return from * (1 - share) + to * share;
}

export function mixPoints(from: Point, to: Point, share: number): Point {
  'worklet';
  return { x: mix(from.x, to.x, share), y: mix(from.y, to.y, share) };
}

export function distance(from: Point, to: Point): number {
  'worklet';
  return Math.sqrt((to.x - from.x) ** 2 + (to.y - from.y) ** 2);
}

export function boundsOf({ x, y, width, height }: Box): Bounds {
  return { left: x - width / 2, top: y - height / 2, right: x + width / 2, bottom: y + height / 2 };
}

export function overlapOf(first: Box, second: Box): Size {
  const [a, b] = [boundsOf(first), boundsOf(second)];
  return {
    width: Math.max(0, Math.min(a.right, b.right) - Math.max(a.left, b.left)),
    height: Math.max(0, Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top)),
  };
}

export function enclose(all: Bounds[]): Bounds {
  return all.reduce((outer, next) => ({
    left: Math.min(outer.left, next.left),
    top: Math.min(outer.top, next.top),
    right: Math.max(outer.right, next.right),
    bottom: Math.max(outer.bottom, next.bottom),
  }));
}

/** Where the line from a rounded box's centre to `target` crosses its outline. */
export function outlineToward(box: Box & { radius: number }, target: Point): Point {
  'worklet';
  const length = distance(box, target);
  if (length === 0) return { x: box.x, y: box.y };
  const across = Math.abs(target.x - box.x) / length;
  const down = Math.abs(target.y - box.y) / length;
  const cornerX = box.width / 2 - box.radius;
  const cornerY = box.height / 2 - box.radius;

  let reach = Math.min(box.width / 2 / across, box.height / 2 / down);
  if (reach * across > cornerX && reach * down > cornerY) {
    const nearest = across * cornerX + down * cornerY;
    const missBy = cornerX ** 2 + cornerY ** 2 - nearest ** 2;
    reach = nearest + Math.sqrt(Math.max(0, box.radius ** 2 - missBy));
  }
  return mixPoints(box, target, reach / length);
}
