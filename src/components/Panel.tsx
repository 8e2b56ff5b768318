import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { radius } from '@/theme/tokens';
import { themedStyles } from '@/theme/useTheme';

import { Touchable, type TouchableProps } from './Touchable';

/** The theme's card. */
export function Panel({ style, ...props }: ViewProps): ReactNode {
  return <View {...props} style={[useStyles().panel, style]} />;
}

export function PanelButton({ style, ...props }: TouchableProps): ReactNode {
  const styles = useStyles();
  return <Touchable {...props} style={[styles.panel, style]} pressedStyle={styles.pressed} />;
}

const useStyles = themedStyles(({ colors, borderWidth, shadows, isDark }) => ({
  panel: {
    backgroundColor: colors.card,
    borderColor: colors.cardBorder,
    borderWidth,
    borderRadius: radius.lg,
    boxShadow: shadows.card,
  },
  pressed: isDark
    ? { backgroundColor: colors.tile, transform: [{ scale: 0.98 }] }
    : { boxShadow: shadows.pressed, transform: [{ translateX: 3 }, { translateY: 3 }] },
}));
