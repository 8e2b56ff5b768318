import type { CanvasKit as CanvasKitApi, GrDirectContext, SkPicture, Surface } from 'canvaskit-wasm';

import type { Frame } from '@/animation/frame';
import type { Size } from '@/animation/geometry';

import type { Kit } from '../paint/kit';
import { recordFrame } from '../paint/paintFrame';

declare global {
  var CanvasKit: CanvasKitApi;
}

interface Host {
  element: HTMLCanvasElement;
  /** Null where the browser has no WebGL. */
  gpu: GrDirectContext | null;
}

export interface LentSurface {
  element: HTMLCanvasElement;
  show(kit: Kit, frame: Frame): void;
  giveBack(): void;
}

/** WebGL contexts are few, slow to warm up and never fully freed, so each is kept for the next screen. */
const spareHosts: Host[] = [];

const isLost = ({ element, gpu }: Host): boolean =>
  gpu !== null && element.getContext('webgl2')?.isContextLost() === true;

function takeHost(): Host {
  const spare = spareHosts.pop();
  if (spare) return isLost(spare) ? takeHost() : spare;
  const element = document.createElement('canvas');
  element.style.cssText = 'display: block; width: 100%; height: 100%';
  const context = CanvasKit.GetWebGLContext(element);
  return { element, gpu: context > 0 ? CanvasKit.MakeWebGLContext(context) : null };
}

function surfaceOn({ element, gpu }: Host, { width, height }: Size): Surface {
  element.width = Math.max(1, Math.round(width * devicePixelRatio));
  element.height = Math.max(1, Math.round(height * devicePixelRatio));
  const surface = gpu
    ? CanvasKit.MakeOnScreenGLSurface(gpu, element.width, element.height, CanvasKit.ColorSpace.SRGB)
    : CanvasKit.MakeSWCanvasSurface(element);
  if (!surface) throw new Error('The browser gave no surface to draw on');
  return surface;
}

/** `onLost` is called if the browser takes the graphics context away, as phones do in the background. */
export function lendSurface(size: Size, onLost: () => void): LentSurface {
  const host = takeHost();
  const surface = surfaceOn(host, size);
  const canvas = surface.getCanvas();
  canvas.scale(devicePixelRatio, devicePixelRatio);
  host.element.addEventListener('webglcontextlost', onLost);

  return {
    element: host.element,
    show(kit, frame) {
      const picture = recordFrame(kit, frame);
      canvas.clear(CanvasKit.TRANSPARENT);
      // On the web, each Skia object wraps the CanvasKit one in `ref`.
      canvas.drawPicture((picture as unknown as { ref: SkPicture }).ref);
      surface.flush();
      picture.dispose();
    },
    giveBack() {
      host.element.removeEventListener('webglcontextlost', onLost);
      host.element.remove();
      surface.dispose();
      spareHosts.push(host);
    },
  };
}
