import { use, useLayoutEffect, useMemo, useRef, type ReactNode } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useAnimatedReaction } from 'react-native-reanimated';

import type { Frame } from '@/animation/frame';
import { loadOnce } from '@/platform/loadOnce';
import { useTheme } from '@/theme/useTheme';

import type { EaselProps } from './easelProps';
import { makeKit } from './paint/kit';

export const loadEngine = loadOnce(async () => (await import('./web/startEngine')).startEngine());

/**
 * Skia's own web view shifts colours, needs WebGL, leaks on every mount and never stops drawing,
 * so the web build paints the same pictures on a surface of its own.
 */
export function Easel({ frame, size: { width, height } }: EaselProps): ReactNode {
  const { brushes, openSurface } = use(loadEngine());
  const theme = useTheme();
  const kit = useMemo(() => makeKit(brushes, theme), [brushes, theme]);
  const { showBoundary } = useErrorBoundary();

  const element = useRef<HTMLCanvasElement>(null);
  const paint = useRef<(frame: Frame) => void>(null);

  useLayoutEffect(() => {
    if (!element.current) return undefined;
    const surface = openSurface(element.current, { width, height }, kit);
    paint.current = (next) => {
      try {
        surface.show(next);
      } catch (error) {
        showBoundary(error);
      }
    };
    paint.current(frame.get());
    return () => {
      paint.current = null;
      surface.close();
    };
  }, [openSurface, width, height, kit, frame, showBoundary]);

  useAnimatedReaction(
    () => frame.get(),
    (next) => paint.current?.(next),
  );

  return <canvas ref={element} style={{ width, height }} />;
}
