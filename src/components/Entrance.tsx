import { useEffect, type ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { useInterfaceTiming } from '@/theme/useInterfaceTiming';

/** Slides its content into place from `offset` dp lower when it mounts. */
export function Entrance({ offset, style, ...props }: ViewProps & { offset: number }): ReactNode {
  const timing = useInterfaceTiming();
  const distance = useSharedValue(offset);
  useEffect(() => distance.set(withTiming(0, timing)), [distance, timing]);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateY: distance.get() }] }));
  return <Animated.View {...props} style={[style, slide]} />;
}
