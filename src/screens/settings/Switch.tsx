import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { radius } from '@/theme/tokens';
import { useInterfaceTiming } from '@/theme/useInterfaceTiming';
import { themedStyles } from '@/theme/useTheme';

const KNOB = 22;
const TRAVEL = 20;

/** Only the picture of a switch: the whole row round it is the control. */
export function Switch({ isOn }: { isOn: boolean }): ReactNode {
  const styles = useStyles();
  const timing = useInterfaceTiming();
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? TRAVEL : 0, timing) }],
  }));
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.knob, isOn && styles.knobOn, slide]} />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  track: {
    width: KNOB + TRAVEL + 8,
    padding: 3,
    borderWidth: 1,
    borderRadius: radius.pill,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.tile,
  },
  trackOn: { borderColor: colors.brand, backgroundColor: colors.brand },
  knob: { width: KNOB, height: KNOB, borderRadius: KNOB / 2, backgroundColor: colors.textSecond },
  knobOn: { backgroundColor: colors.onBrand },
}));
