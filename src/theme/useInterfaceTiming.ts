import { useMemo } from 'react';
import { Easing, ReduceMotion, type WithTimingConfig } from 'react-native-reanimated';

import { useReducedMotion, useTheme } from './useTheme';

/** How sheets, switches and toasts move in the current theme. With reduced motion they do not. */
export function useInterfaceTiming(): WithTimingConfig {
  const { durationMs, curve } = useTheme().motion;
  const reducedMotion = useReducedMotion();
  return useMemo(
    () => ({
      duration: durationMs,
      easing: Easing.bezier(...curve),
      reduceMotion: reducedMotion ? ReduceMotion.Always : ReduceMotion.Never,
    }),
    [durationMs, curve, reducedMotion],
  );
}
