import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { radius, space } from '@/theme/tokens';
import { themedStyles } from '@/theme/useTheme';

import { AppText, type TextColor } from './AppText';
import type { Icon } from './icons';
import { ThemedIcon } from './ThemedIcon';
import { Touchable, type TouchableProps } from './Touchable';

interface PillContent {
  text?: string;
  icon?: Icon;
  trailingIcon?: Icon;
}

export function Pill({
  text,
  icon,
  trailingIcon,
  color = 'textSecond',
  style,
  ...props
}: PillContent & ViewProps & { color?: TextColor }): ReactNode {
  const styles = useStyles();
  return (
    <View {...props} style={[styles.pill, style]}>
      {icon && <ThemedIcon icon={icon} size={16} color={color} />}
      {text !== undefined && (
        <AppText variant="tag" color={color} style={styles.text}>
          {text}
        </AppText>
      )}
      {trailingIcon && <ThemedIcon icon={trailingIcon} size={14} color={color} />}
    </View>
  );
}

/** Looks small, but takes taps over a full touch target. */
export function PillButton({
  text,
  icon,
  trailingIcon,
  style,
  ...props
}: PillContent & TouchableProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable {...props} style={[styles.button, style]}>
      <Pill text={text} icon={icon} trailingIcon={trailingIcon} color="brand" style={styles.inButton} />
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: 24,
    paddingHorizontal: 10,
    paddingVertical: 2,
    borderRadius: radius.md,
    backgroundColor: colors.tile,
  },
  text: { flexShrink: 1 },
  button: { justifyContent: 'center', borderRadius: radius.lg },
  inButton: { minHeight: 30, borderRadius: radius.pill },
}));
