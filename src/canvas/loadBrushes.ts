import { Asset } from 'expo-asset';

import { CANVAS_FACE } from '@/theme/fonts';

import { makeBrushes, type Brushes, type SkiaModule } from './paint/kit';

export async function loadBrushes(skia: SkiaModule): Promise<Brushes> {
  const { localUri, uri } = await Asset.fromModule(CANVAS_FACE).downloadAsync();
  const typeface = skia.Skia.Typeface.MakeFreeTypeFaceFromData(await skia.Skia.Data.fromURI(localUri ?? uri));
  if (!typeface) throw new Error('The canvas font could not be read');
  return makeBrushes(skia, typeface);
}
