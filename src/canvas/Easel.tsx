import { Canvas, PaintStyle, Picture, Skia, StrokeCap, StrokeJoin } from '@shopify/react-native-skia';
import { use, useMemo, type ReactNode } from 'react';
import { useDerivedValue } from 'react-native-reanimated';

import { loadOnce } from '@/platform/loadOnce';
import { useTheme } from '@/theme/useTheme';

import type { EaselProps } from './easelProps';
import { loadBrushes } from './loadBrushes';
import { makeKit } from './paint/kit';
import { recordFrame } from './paint/paintFrame';

export const loadEngine = loadOnce(() => loadBrushes({ Skia, PaintStyle, StrokeCap, StrokeJoin }));

/** Paints each new frame with Skia on the UI thread. Suspends until the font has loaded. */
export function Easel({ frame, size }: EaselProps): ReactNode {
  const brushes = use(loadEngine());
  const theme = useTheme();
  const kit = useMemo(() => makeKit(brushes, theme), [brushes, theme]);
  const picture = useDerivedValue(() => recordFrame(kit, frame.get()));
  return (
    <Canvas style={size}>
      <Picture picture={picture} />
    </Canvas>
  );
}
