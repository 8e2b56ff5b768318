import { memo, useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '@/theme/useTheme';

const GLOWS = [
  { cx: '8%', cy: '2%', opacity: 0.34 },
  { cx: '104%', cy: '36%', opacity: 0.26 },
  { cx: '0%', cy: '86%', opacity: 0.16 },
];

const Glows = memo(function Glows({ colors }: { colors: string[] }): ReactNode {
  // Gradient ids are global on the web, where several screens are mounted at once.
  const id = useId();
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill} aria-hidden>
      <Defs>
        {colors.map((color, index) => (
          <RadialGradient key={color} id={id + index} cx={GLOWS[index].cx} cy={GLOWS[index].cy} r="75%">
            <Stop offset={0} stopColor={color} stopOpacity={GLOWS[index].opacity} />
            <Stop offset={0.5} stopColor={color} stopOpacity={GLOWS[index].opacity * 0.35} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
        ))}
      </Defs>
      {colors.map((color, index) => (
        <Rect key={color} width="100%" height="100%" fill={`url(#${id + index})`} />
      ))}
    </Svg>
  );
});

/** The ground of every screen. Its content stays clear of the top and sides; the bottom is its own job. */
export function Screen({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.fill, { backgroundColor: colors.background }]}>
      <Glows colors={colors.glows} />
      <View role="main" style={[styles.fill, { marginTop: top, marginLeft: left, marginRight: right }]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
