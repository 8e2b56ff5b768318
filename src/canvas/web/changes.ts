import type { Frame, Sprite, Wire } from '@/animation/frame';
import { boundsOf, enclose, type Bounds, type Point } from '@/animation/geometry';

/** Areas of a picture that do not overlap, with everything that shows in them. */
interface Changes extends Frame {
  areas: Bounds[];
}

/** How far a badge can stick out of its shape in dp, and an arrowhead in scene units. */
const BADGE_REACH = 15;
const ARROW_REACH = 10;

const grown = ({ left, top, right, bottom }: Bounds, by: number): Bounds => ({
  left: left - by,
  top: top - by,
  right: right + by,
  bottom: bottom + by,
});

const meet = (a: Bounds, b: Bounds): boolean =>
  a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;

const spriteBounds = (sprite: Sprite): Bounds =>
  grown(boundsOf(sprite), Math.max(BADGE_REACH, ARROW_REACH * sprite.scale));

function wireBounds({ points, link, scale }: Wire): Bounds {
  const [xs, ys] = [points.map(({ x }) => x), points.map(({ y }) => y)];
  const bounds = {
    left: Math.min(...xs),
    top: Math.min(...ys),
    right: Math.max(...xs),
    bottom: Math.max(...ys),
  };
  return grown(bounds, (ARROW_REACH + (link.thickness ?? 0) / 2) * scale);
}

const isSamePoint = (a: Point, b: Point): boolean => Math.abs(a.x - b.x) + Math.abs(a.y - b.y) < 1e-6;

/** What a part shows of something that turns from one value into another. */
const shown = <T>(from: T, to: T, share: number): T | string =>
  from === to || share === 1 ? to : share === 0 ? from : `${from} ${to} ${share}`;

const isSameSprite = (a: Sprite, b: Sprite): boolean =>
  isSamePoint(a, b) &&
  Math.abs(a.width - b.width) + Math.abs(a.height - b.height) + Math.abs(a.fontSize - b.fontSize) < 1e-6 &&
  a.opacity === b.opacity &&
  a.to.pointing === b.to.pointing &&
  shown(a.from.tone, a.to.tone, a.tint) === shown(b.from.tone, b.to.tone, b.tint) &&
  shown(a.from.label, a.to.label, a.blend) === shown(b.from.label, b.to.label, b.blend);

const isSameWire = (a: Wire, b: Wire): boolean =>
  a.opacity === b.opacity &&
  a.link.look === b.link.look &&
  shown(a.oldTone, a.link.tone, a.blend) === shown(b.oldTone, b.link.tone, b.blend) &&
  a.points.length === b.points.length &&
  a.points.every((point, index) => isSamePoint(point, b.points[index]));

/** The parts of either list that have no match in the other. */
function unmatched<T>(
  before: T[],
  after: T[],
  idOf: (part: T) => string,
  isSame: (a: T, b: T) => boolean,
): T[] {
  const left = [...before];
  const added = after.filter((part) => {
    const index = left.findIndex((other) => idOf(other) === idOf(part) && isSame(other, part));
    if (index >= 0) left.splice(index, 1);
    return index < 0;
  });
  return [...left, ...added];
}

function addArea(areas: Bounds[], next: Bounds): Bounds[] {
  const met = areas.find((area) => meet(area, next));
  const others = areas.filter((area) => area !== met);
  return met ? addArea(others, enclose([met, next])) : [...others, next];
}

/** What must be painted again to turn one frame into the next. */
export function changesBetween(before: Frame, after: Frame): Changes {
  const areas = [
    ...unmatched(before.sprites, after.sprites, ({ to }) => to.id, isSameSprite).map(spriteBounds),
    ...unmatched(before.wires, after.wires, ({ link }) => link.id, isSameWire).map(wireBounds),
  ].reduce(addArea, []);
  const isTouched = (bounds: Bounds): boolean => areas.some((area) => meet(area, bounds));
  return {
    areas,
    sprites: after.sprites.filter((sprite) => isTouched(spriteBounds(sprite))),
    wires: after.wires.filter((wire) => isTouched(wireBounds(wire))),
  };
}
