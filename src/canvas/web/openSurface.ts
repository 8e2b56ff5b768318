import type { CanvasKit as CanvasKitApi, SkPicture } from 'canvaskit-wasm';

import type { Frame } from '@/animation/frame';
import { clamp, type Bounds, type Size } from '@/animation/geometry';

import type { Kit } from '../paint/kit';
import { recordFrame } from '../paint/paintFrame';
import { changesBetween } from './changes';

declare global {
  var CanvasKit: CanvasKitApi;
}

export interface WebSurface {
  show(frame: Frame): void;
  close(): void;
}

/** Skia paints several times faster on premultiplied pixels, but a canvas takes only plain ones. */
function unpremultiply({ data, width }: ImageData, { left, top, right, bottom }: Bounds): void {
  for (let y = top; y < bottom; y++) {
    for (let at = (y * width + left) * 4, end = (y * width + right) * 4; at < end; at += 4) {
      const alpha = data[at + 3];
      if (alpha === 0 || alpha === 255) continue;
      for (let channel = at; channel < at + 3; channel++) data[channel] *= 255 / alpha;
    }
  }
}

/** Paints frames on a canvas element without WebGL, touching only the areas that change. */
export function openSurface(element: HTMLCanvasElement, size: Size, kit: Kit): WebSurface {
  const density = devicePixelRatio;
  const width = (element.width = Math.max(1, Math.round(size.width * density)));
  const height = (element.height = Math.max(1, Math.round(size.height * density)));
  const { ColorType, AlphaType, ColorSpace, ClipOp } = CanvasKit;
  const format = {
    width,
    height,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Premul,
    colorSpace: ColorSpace.SRGB,
  };
  const memory = CanvasKit.Malloc(Uint8Array, width * height * 4);
  const surface = CanvasKit.MakeRasterDirectSurface(format, memory, width * 4);
  // This hint keeps the canvas in main memory, where the browser never takes its picture away.
  const context = element.getContext('2d', { willReadFrequently: true });
  if (!surface || !context) throw new Error('The browser gave no surface to draw on');
  const canvas = surface.getCanvas();

  const inPixels = ({ left, top, right, bottom }: Bounds): Bounds => {
    const snap = (edge: number, limit: number): number => clamp(Math.round(edge * density), 0, limit);
    return {
      left: snap(left, width),
      top: snap(top, height),
      right: snap(right, width),
      bottom: snap(bottom, height),
    };
  };

  const repaint = (area: Bounds, picture: SkPicture): void => {
    const { left, top, right, bottom } = area;
    canvas.save();
    canvas.clipRect([left, top, right, bottom], ClipOp.Intersect, false);
    canvas.clear(CanvasKit.TRANSPARENT);
    canvas.scale(density, density);
    canvas.drawPicture(picture);
    canvas.restore();

    const { buffer, byteOffset, length } = memory.toTypedArray();
    const image = new ImageData(new Uint8ClampedArray(buffer as ArrayBuffer, byteOffset, length), width);
    unpremultiply(image, area);
    context.putImageData(image, 0, 0, left, top, right - left, bottom - top);
  };

  let shown: Frame = { wires: [], sprites: [] };
  return {
    show(frame) {
      const changes = changesBetween(shown, frame);
      shown = frame;
      if (changes.areas.length === 0) return;
      const picture = recordFrame(kit, changes);
      // On the web, each Skia object holds the CanvasKit one in `ref`.
      for (const area of changes.areas)
        repaint(inPixels(area), (picture as unknown as { ref: SkPicture }).ref);
      picture.dispose();
    },
    close() {
      surface.dispose();
      CanvasKit.Free(memory);
    },
  };
}
