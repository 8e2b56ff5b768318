import { memo, useEffect, type ReactNode } from 'react';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { CanvasBoundary } from '@/canvas/CanvasBoundary';
import { useSize } from '@/components/useSize';
import { usePlayback } from '@/store/playback';
import { radius } from '@/theme/tokens';
import { themedStyles, useReducedMotion } from '@/theme/useTheme';

import { Clock } from './Clock';
import { Drawing } from './Drawing';

const SHAKE = { duration: 520, easing: Easing.linear, reduceMotion: ReduceMotion.Never };
const SHAKE_SWINGS = 3;
const SHAKE_REACH = 10;
const LEAST_HEIGHT = 260;

/** The drawing area. An operation on an empty structure shakes it, or with reduced motion outlines it in red. */
export const StageCanvas = memo(function StageCanvas({ keepsHeight }: { keepsHeight: boolean }): ReactNode {
  const styles = useStyles();
  const reducedMotion = useReducedMotion();
  const [size, onLayout] = useSize();

  const jolt = useSharedValue(0);
  useEffect(
    () =>
      usePlayback.subscribe(({ notice }, before) => {
        if (notice === before.notice || notice?.reason !== 'empty') return;
        jolt.set(1);
        jolt.set(withTiming(0, reducedMotion ? { ...SHAKE, duration: SHAKE.duration * 2 } : SHAKE));
      }),
    [jolt, reducedMotion],
  );
  const shake = useAnimatedStyle(() => {
    const swing = Math.sin(jolt.get() * SHAKE_SWINGS * 2 * Math.PI) * jolt.get();
    return { transform: [{ translateX: reducedMotion ? 0 : swing * SHAKE_REACH }] };
  });
  const flash = useAnimatedStyle(() => ({ opacity: reducedMotion ? jolt.get() : 0 }));

  return (
    <Animated.View
      testID="canvas"
      onLayout={onLayout}
      style={[styles.canvas, keepsHeight && styles.tall, shake]}
    >
      <Clock />
      <CanvasBoundary>{size && <Drawing size={size} />}</CanvasBoundary>
      <Animated.View testID="refusal-outline" style={[styles.outline, flash]} />
    </Animated.View>
  );
});

const useStyles = themedStyles(({ toneLines }) => ({
  canvas: { flex: 1, overflow: 'hidden' },
  tall: { minHeight: LEAST_HEIGHT },
  outline: {
    position: 'absolute',
    inset: 4,
    borderWidth: 3,
    borderRadius: radius.md,
    borderColor: toneLines.removed,
    pointerEvents: 'none',
  },
}));
