import * as skia from '@shopify/react-native-skia';

import { sampleFrame } from '@/animation/sampleFrame';
import { loadEngine } from '@/canvas/Easel';
import { makeKit } from '@/canvas/paint/kit';
import { paintFrame, recordFrame } from '@/canvas/paint/paintFrame';
import { STRUCTURES } from '@/structures';
import { washi } from '@/theme/themes';

import { exampleTimelines, VIEWER } from '../support/reels';

const VIEWPORT = { width: 356, height: 410 };

/** Whatever in a value could not be sent to a phone's UI thread. */
function unsendable(value, path, seen = new Set()) {
  if (Object(value) !== value || seen.has(value)) return [];
  seen.add(value);
  if (typeof value === 'function') {
    if (!value.__workletHash) return [`${path} is not a worklet`];
    return Object.entries(value.__closure).flatMap(([name, captured]) =>
      captured === undefined
        ? `${path} is declared before ${name}`
        : unsendable(captured, `${path} > ${name}`, seen),
    );
  }
  if (!['Object', 'Array'].includes(value.constructor.name)) return [`${path} is not plain data`];
  return Object.entries(value).flatMap(([key, inner]) => unsendable(inner, `${path}.${key}`, seen));
}

test('the frame functions capture only worklets and plain data', () => {
  expect(Object.keys(sampleFrame.__closure)).toContain('sampleTransition');
  expect(unsendable({ sampleFrame, recordFrame }, 'frame')).toEqual([]);
});

describe.each(STRUCTURES)('$kind', (structure) => {
  test('sends the UI thread only plain data', () => {
    expect(unsendable(exampleTimelines(structure, VIEWPORT), 'timelines')).toEqual([]);
  });

  test('is painted in its state colours', async () => {
    const kit = makeKit(await loadEngine(), washi);
    const canvas = skia.Skia.Surface.Make(VIEWPORT.width, VIEWPORT.height).getCanvas();
    const frame = sampleFrame(exampleTimelines(structure, VIEWPORT)[0], Infinity, VIEWER);
    paintFrame(canvas, kit, frame);

    const elements = frame.sprites.filter(({ to }) => to.look === 'element');
    const format = {
      width: 1,
      height: 1,
      colorType: skia.ColorType.RGBA_8888,
      alphaType: skia.AlphaType.Unpremul,
    };
    const colourUnder = ({ x, y, height }) => {
      const pixel = canvas.readPixels(Math.round(x), Math.round(y + height / 2 - 4), format);
      return `#${[...pixel.slice(0, 3)]
        .map((channel) => channel.toString(16))
        .join('')
        .toUpperCase()}`;
    };
    expect(elements.some(({ to }) => to.tone !== 'idle')).toBe(true);
    expect(elements.map(colourUnder)).toEqual(elements.map(({ to }) => washi.toneFills[to.tone]));
  });
});
