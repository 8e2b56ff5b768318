import { memo, useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clamp } from '@/animation/geometry';
import { useSize } from '@/components/useSize';
import { useTranslator } from '@/i18n/useTranslator';
import { seek, stepBy, stepCount, usePlayback } from '@/store/playback';
import { radius, TOUCH_TARGET } from '@/theme/tokens';
import { themedStyles } from '@/theme/useTheme';

import { useVisualizer } from '../context';

const THUMB = 18;
const ADJUSTMENTS = [{ name: 'increment' }, { name: 'decrement' }];

/** The part that takes the finger. It moves the picture directly, and tells the store only of each new step. */
const Thumb = memo(function Thumb({ steps }: { steps: number }): ReactNode {
  const styles = useStyles();
  const { progress } = useVisualizer();
  const [size, onLayout] = useSize();
  const travel = Math.max(1, (size?.width ?? 0) - THUMB);
  const reported = useSharedValue(-1);

  const drag = useMemo(() => {
    const scrubTo = ({ x }: { x: number }): void => {
      'worklet';
      progress.set(clamp((x - THUMB / 2) / travel, 0, 1) * steps);
      const step = Math.ceil(progress.get());
      if (step !== reported.get()) scheduleOnRN(seek, step, 'freeze');
      reported.set(step);
    };
    return Gesture.Pan()
      .enabled(steps > 0)
      .minDistance(0)
      .onBegin(scrubTo)
      .onUpdate(scrubTo)
      .onFinalize(() => {
        reported.set(-1);
        scheduleOnRN(seek, Math.round(progress.get()), 'glide');
      });
  }, [progress, reported, steps, travel]);

  const place = useAnimatedStyle(() => ({
    transform: [{ translateX: steps > 0 ? Math.min(1, progress.get() / steps) * travel : 0 }],
  }));

  return (
    <GestureDetector gesture={drag}>
      <View collapsable={false} onLayout={onLayout} style={styles.touch}>
        <Animated.View style={[styles.thumb, steps === 0 && styles.unused, place]} />
      </View>
    </GestureDetector>
  );
});

export function Scrubber(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslator();
  const steps = usePlayback(stepCount);
  const step = Math.min(
    steps,
    usePlayback(({ position }) => position),
  );

  return (
    <View
      testID="scrubber"
      accessibilityRole="adjustable"
      accessible
      tabIndex={0}
      aria-label={t('playback.scrubber')}
      aria-valuemin={0}
      aria-valuemax={steps}
      aria-valuenow={step}
      aria-valuetext={t('playback.position', { step, steps })}
      aria-disabled={steps === 0}
      accessibilityActions={ADJUSTMENTS}
      onAccessibilityAction={({ nativeEvent }) => stepBy(nativeEvent.actionName === 'increment' ? 1 : -1)}
      style={styles.slider}
    >
      <View style={[styles.track, { gap: steps > 16 ? 1 : 3 }]}>
        {Array.from({ length: Math.max(1, steps) }, (_, index) => (
          <View key={index} style={[styles.mark, index < step && styles.reached]} />
        ))}
      </View>
      <Thumb steps={steps} />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  slider: {
    flex: 1,
    minWidth: TOUCH_TARGET,
    height: TOUCH_TARGET,
    justifyContent: 'center',
    borderRadius: radius.md,
  },
  track: { flexDirection: 'row', marginHorizontal: THUMB / 2 },
  mark: { flex: 1, height: 6, borderRadius: 3, backgroundColor: colors.divider },
  reached: { backgroundColor: colors.brand },
  touch: { position: 'absolute', inset: 0, justifyContent: 'center' },
  thumb: { width: THUMB, height: THUMB, borderRadius: THUMB / 2, backgroundColor: colors.text },
  unused: { opacity: 0 },
}));
