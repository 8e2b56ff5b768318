// Each function lists what is wrong with a picture, or with two that follow each other.

import { distance } from '@/animation/geometry';
import { CAP_HEIGHT, textWidth } from '@/animation/lettering';

const TOLERANCE = 0.5;
const nameOf = ({ to }) => `${to.look} ${to.id} "${to.label}"`;
const pairsOf = (items) => items.flatMap((a, index) => items.slice(index + 1).map((b) => [a, b]));

/** The clear space between two rounded boxes: negative if they overlap. */
function gapBetween(a, b) {
  const radii = a.radius + b.radius;
  const across = Math.abs(a.x - b.x) - (a.width + b.width) / 2 + radii;
  const down = Math.abs(a.y - b.y) - (a.height + b.height) / 2 + radii;
  return Math.hypot(Math.max(0, across), Math.max(0, down)) + Math.min(0, Math.max(across, down)) - radii;
}

const gapToPoint = (sprite, { x, y }) => gapBetween(sprite, { x, y, width: 0, height: 0, radius: 0 });

export function overlaps({ sprites }) {
  const solid = sprites.filter(({ to }) => to.label !== '');
  return pairsOf(solid)
    .filter(([a, b]) => (a.y - b.y) ** 2 * 4 < (a.height + b.height) ** 2 && gapBetween(a, b) < -TOLERANCE)
    .map(([a, b]) => `${nameOf(a)} overlaps ${nameOf(b)}`);
}

function badLabels({ sprites }) {
  return sprites
    .filter(({ to }) => to.label !== '')
    .flatMap((sprite) => {
      const { to, x, y, fontSize, scale } = sprite;
      if (fontSize < 12 - 1e-6) return `${nameOf(sprite)} is lettered at ${fontSize} dp`;
      const corner = {
        x: x - (textWidth(to.label, fontSize) + (to.pointerCell ?? 0) * scale) / 2,
        y: y - (fontSize * CAP_HEIGHT) / 2,
      };
      const hasOutline = to.look !== 'caption' && to.look !== 'note';
      return hasOutline && gapToPoint(sprite, corner) > 0 ? `${nameOf(sprite)} spills out of its shape` : [];
    });
}

function looseEnds({ wires, sprites }) {
  return wires.flatMap(({ link, points }) =>
    (link.ends ?? []).flatMap((id, end) => {
      const sprite = sprites.find(({ to }) => to.id === id);
      const isAttached = sprite && Math.abs(gapToPoint(sprite, points.at(-end))) < sprite.scale;
      return isAttached ? [] : `${link.id} is not attached to ${id}`;
    }),
  );
}

const repeatedIds = ({ sprites }) =>
  new Set(sprites.map(({ to }) => to.id)).size < sprites.length ? ['two shapes share an id'] : [];

export const faultsAtRest = (frame) =>
  [overlaps, badLabels, looseEnds, repeatedIds].flatMap((find) => find(frame));

/** Travelling markers that are under a resting element, in a frame of this transition. */
export function coveredMarkers({ sprites }, { shapes }) {
  const travelling = new Set(shapes.filter(({ path }) => path).map(({ to }) => to.id));
  const shown = sprites.filter(({ opacity }) => opacity > 0.5);
  const markers = shown.filter(({ to }) => to.look === 'marker' && travelling.has(to.id));
  const elements = shown.filter(({ to }) => to.look === 'element' && !travelling.has(to.id));
  return markers.flatMap((marker) =>
    elements
      .filter((element) => gapBetween(marker, element) < -TOLERANCE)
      .map((element) => `${nameOf(marker)} is under ${nameOf(element)}`),
  );
}

export function crossings({ wires }) {
  const side = (a, b, c) => Math.sign((b.x - a.x) * (c.y - a.y) - (b.y - a.y) * (c.x - a.x));
  const straddles = ([a, b], [c, d]) => side(a, b, c) * side(a, b, d) < 0;
  const shareLevel = ([a, b], [c, d]) => Math.max(a.y, c.y) < Math.min(b.y, d.y);
  return pairsOf(wires)
    .filter(([{ points: p }, { points: q }]) => shareLevel(p, q) && straddles(p, q) && straddles(q, p))
    .map(([a, b]) => `${a.link.id} crosses ${b.link.id}`);
}

/** Anything that moves more than `reach`, or pops in or out, between two frames. */
export function jumps(before, after, reach) {
  const partsOf = ({ sprites, wires }) =>
    new Map([
      ...sprites.map((sprite) => [`shape ${sprite.to.id}`, sprite]),
      // An edge may be turned round, so its middle stands for it.
      ...wires.map(({ link, points: [start, ...rest], opacity }) => {
        const end = rest.at(-1);
        return [`link ${link.id}`, { x: (start.x + end.x) / 2, y: (start.y + end.y) / 2, opacity }];
      }),
    ]);
  const [earlier, later] = [partsOf(before), partsOf(after)];
  return [...new Set([...earlier.keys(), ...later.keys()])].flatMap((name) => {
    const [from, to] = [earlier.get(name), later.get(name)];
    if (Math.abs((from?.opacity ?? 0) - (to?.opacity ?? 0)) > 0.5) return `${name} pops`;
    return from && to && !(distance(from, to) <= reach) ? `${name} jumps ${distance(from, to)} dp` : [];
  });
}
