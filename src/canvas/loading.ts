import { Asset } from 'expo-asset';

import { CANVAS_FACE } from '@/theme/fonts';

import { makeBrushes, type Brushes, type SkiaModule } from './paint/kit';

export interface Loader<T> {
  /** Always the same promise, as Suspense needs. */
  load(): Promise<T>;
  /** Lets the next `load` try again if the last one failed. */
  forgetFailure(): void;
}

export function loadOnce<T>(start: () => Promise<T>): Loader<T> {
  let loading: Promise<T> | undefined;
  let hasFailed = false;
  return {
    load() {
      if (!loading) {
        hasFailed = false;
        loading = start();
        loading.catch(() => (hasFailed = true));
      }
      return loading;
    },
    forgetFailure() {
      if (hasFailed) loading = undefined;
    },
  };
}

export async function loadBrushes(skia: SkiaModule): Promise<Brushes> {
  const { localUri, uri } = await Asset.fromModule(CANVAS_FACE).downloadAsync();
  const typeface = skia.Skia.Typeface.MakeFreeTypeFaceFromData(await skia.Skia.Data.fromURI(localUri ?? uri));
  if (!typeface) throw new Error('The canvas font could not be read');
  return makeBrushes(skia, typeface);
}
