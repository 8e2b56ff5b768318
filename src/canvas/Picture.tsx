import { useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue, useSharedValue, type SharedValue } from 'react-native-reanimated';

import type { Camera } from '@/animation/camera';
import { sampleFrame } from '@/animation/sampleFrame';
import type { Grip } from '@/animation/sampleTransition';
import type { Timeline } from '@/animation/timeline';
import { useReducedMotion } from '@/theme/useTheme';

import { Easel } from './Easel';
import { NativeLabels } from './NativeLabels';

interface PictureProps {
  timeline: Timeline;
  progress: SharedValue<number>;
  camera?: SharedValue<Camera | null>;
  grip?: SharedValue<Grip | null>;
}

/** Draws a timeline at its progress. It redraws only when one of these values changes, and without React. */
export function Picture({ timeline, progress, camera, grip }: PictureProps): ReactNode {
  const reducedMotion = useReducedMotion();
  // A shared value, so that it reaches the UI thread in the same batch as the progress that goes with it.
  const shown = useSharedValue(timeline);
  useLayoutEffect(() => shown.set(timeline), [shown, timeline]);

  const frame = useDerivedValue(() =>
    sampleFrame(shown.get(), progress.get(), {
      reducedMotion,
      camera: camera?.get() ?? null,
      grip: grip?.get() ?? null,
    }),
  );

  return (
    <View aria-hidden style={styles.picture}>
      <Easel frame={frame} size={timeline.viewport} />
      <NativeLabels frame={frame} timeline={timeline} />
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
});
