import { use, useLayoutEffect, useMemo, useReducer, useRef, type ReactNode } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useAnimatedReaction } from 'react-native-reanimated';

import type { Frame } from '@/animation/frame';
import { useTheme } from '@/theme/useTheme';

import type { EaselProps } from './easelProps';
import { loadOnce } from './loading';
import { makeKit } from './paint/kit';

export const engine = loadOnce(async () => (await import('./web/startEngine')).startEngine());

/**
 * Skia's own web view shifts colours, needs WebGL, leaks on every mount and never stops drawing,
 * so the web build paints the same pictures on a surface of its own.
 */
export function Easel({ frame, size: { width, height } }: EaselProps): ReactNode {
  const { brushes, lendSurface } = use(engine.load());
  const theme = useTheme();
  const kit = useMemo(() => makeKit(brushes, theme), [brushes, theme]);
  const { showBoundary } = useErrorBoundary();
  const [losses, noteLoss] = useReducer((count: number) => count + 1, 0);
  const holder = useRef<HTMLDivElement>(null);
  const paint = useRef<(frame: Frame) => void>(null);

  useLayoutEffect(() => {
    const surface = lendSurface({ width, height }, noteLoss);
    holder.current?.append(surface.element);
    paint.current = (next) => {
      try {
        surface.show(kit, next);
      } catch (error) {
        showBoundary(error);
      }
    };
    paint.current(frame.get());
    return () => {
      paint.current = null;
      surface.giveBack();
    };
  }, [lendSurface, width, height, kit, frame, showBoundary, losses]);

  useAnimatedReaction(
    () => frame.get(),
    (next) => paint.current?.(next),
  );

  return <div ref={holder} style={{ width, height }} />;
}
