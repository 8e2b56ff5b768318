import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/animation/scene';
import { useTheme } from '@/theme/useTheme';

const BARS: [share: number, tone: Tone][] = [
  [0.3, 'inserted'],
  [0.45, 'inserted'],
  [0.82, 'active'],
  [0.62, 'active'],
  [1, 'visited'],
];

export function SortingBars({ height }: { height: number }): ReactNode {
  const { toneFills, colors } = useTheme();
  const bar = {
    width: height / 5.5,
    borderRadius: height / 16,
    borderWidth: height / 100,
    borderColor: colors.ink,
  };
  return (
    <View style={{ flexDirection: 'row', alignItems: 'flex-end', gap: height / 16 }}>
      {BARS.map(([share, tone]) => (
        <View key={share} style={[bar, { height: height * share, backgroundColor: toneFills[tone] }]} />
      ))}
    </View>
  );
}
