import { PNG } from 'pngjs';

import { boxOf } from '../../dev/driver/app';

const STATE_COLOURS = { amber: 0xffc24b, green: 0x3ddc97, red: 0xff7474, blue: 0x6ab0ff };

/** The points of the page, within the canvas, that have each state colour exactly. */
export async function colouredPoints(app) {
  const clip = await boxOf(app.get('canvas'));
  const { data, width } = PNG.sync.read(await app.page.screenshot({ clip }));
  const pointsOf = (colour) => {
    const points = [];
    for (let index = 0; index < data.length / 4; index++) {
      if (data.readUIntBE(index * 4, 3) === colour) {
        points.push({ x: clip.x + (index % width), y: clip.y + Math.floor(index / width) });
      }
    }
    return points;
  };
  return Object.fromEntries(Object.entries(STATE_COLOURS).map(([name, colour]) => [name, pointsOf(colour)]));
}

export function middleOf(points) {
  const mean = (axis) => points.reduce((sum, point) => sum + point[axis], 0) / points.length;
  return { x: mean('x'), y: mean('y') };
}

/** The state colour that fills the middle of a box, or `idle`. */
export function colourIn(coloured, { x, y, width, height }) {
  const isInside = (point) => Math.hypot(point.x - x - width / 2, point.y - y - height / 2) < 12;
  return Object.keys(coloured).find((name) => coloured[name].filter(isInside).length > 120) ?? 'idle';
}

/** The colour of each element, by the first thing that a screen reader says of it. */
export async function elementColours(app) {
  const coloured = await colouredPoints(app);
  const colours = {};
  for (const element of await app.get('element').all()) {
    const [name] = (await element.getAttribute('aria-label')).split(',');
    colours[name] = colourIn(coloured, await boxOf(element));
  }
  return colours;
}

/** How many pixels are painted in one picture, with nothing painted at or beside them in the other. */
export function strayPixels(...dataURLs) {
  const [first, second] = dataURLs.map((url) => PNG.sync.read(Buffer.from(url.split(',')[1], 'base64')));
  const around = [0, -4, 4, -4 * first.width, 4 * first.width];
  const strays = ({ data }, other) =>
    data.filter(
      (alpha, at) => at % 4 === 3 && alpha > 32 && around.every((offset) => !other.data[at + offset]),
    ).length;
  return strays(first, second) + strays(second, first);
}
