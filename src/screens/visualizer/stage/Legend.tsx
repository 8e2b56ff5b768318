import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { useTranslator } from '@/i18n/useTranslator';
import { BADGE_STROKE_WIDTHS, BADGE_STROKES, type StateTone } from '@/theme/badges';
import { radius, space } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

const STATES: StateTone[] = ['active', 'inserted', 'removed', 'visited'];

export interface LegendState {
  isLegendOpen: boolean;
  onLegendChange: (isOpen: boolean) => void;
}

export function Legend(): ReactNode {
  const { t } = useTranslator();
  const { toneFills, colors } = useTheme();
  return (
    <View testID="legend" style={styles.legend}>
      {STATES.map((tone) => (
        <View key={tone} style={styles.entry}>
          <Svg width={15} height={15} viewBox="-1 -1 2 2" aria-hidden>
            <Circle r={1} fill={toneFills[tone]} />
            <Path
              d={BADGE_STROKES[tone].map((stroke) => `M${stroke.join(' ')}`).join('')}
              stroke={colors.ink}
              strokeWidth={BADGE_STROKE_WIDTHS[tone]}
              strokeLinecap="round"
            />
          </Svg>
          <AppText variant="tag" color="textSecond">
            {t(`stage.${tone}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

export function LegendButton({ isLegendOpen, onLegendChange }: LegendState): ReactNode {
  const { t } = useTranslator();
  const { toneLines } = useTheme();
  return (
    <Touchable
      testID="toggle-legend"
      aria-label={t('stage.legend')}
      aria-expanded={isLegendOpen}
      onPress={() => onLegendChange(!isLegendOpen)}
      style={styles.button}
    >
      <View style={styles.dots}>
        {STATES.map((tone) => (
          <View key={tone} style={[styles.dot, { backgroundColor: toneLines[tone] }]} />
        ))}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: space.xs,
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.md },
  dots: { width: 17, flexDirection: 'row', flexWrap: 'wrap', gap: 3 },
  dot: { width: 7, height: 7, borderRadius: radius.pill },
});
