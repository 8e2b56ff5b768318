import initCanvasKit from 'canvaskit-wasm/full';

import { loadBrushes } from '../loadBrushes';
import type { Brushes } from '../paint/kit';
import { openSurface } from './openSurface';

export async function startEngine(): Promise<{ brushes: Brushes; openSurface: typeof openSurface }> {
  // As `LoadSkiaWeb` does, except that it would remember a failed download and never try again.
  globalThis.CanvasKit ??= await initCanvasKit({ locateFile: (file) => `/${file}` });
  // Skia reads that global as it is imported.
  const skia = await import('@shopify/react-native-skia');
  const brushes = await loadBrushes(skia);
  // Desktop screens are coarse enough to show text snapping from pixel to pixel as it moves.
  brushes.font.setSubpixel(true);
  brushes.font.setHinting(skia.FontHinting.None);
  return { brushes, openSurface };
}
