import type { ReactNode } from 'react';

import { radius, space, type TextVariant } from '@/theme/tokens';
import { themedStyles } from '@/theme/useTheme';

import { AppText, type TextColor } from './AppText';
import type { Icon } from './icons';
import { ThemedIcon } from './ThemedIcon';
import { Touchable, type TouchableProps } from './Touchable';

/** `main` is the one lime action on a screen; `running` marks the operation being played. */
type Emphasis = 'main' | 'plain' | 'soft' | 'running' | 'danger';

const LABEL_COLORS: Record<Emphasis, TextColor> = {
  main: 'ink',
  plain: 'text',
  soft: 'brand',
  running: 'brand',
  danger: 'error',
};

interface ActionButtonProps extends TouchableProps {
  label: string;
  emphasis?: Emphasis;
  icon?: Icon;
  textVariant?: TextVariant;
}

export function ActionButton({
  label,
  emphasis = 'plain',
  icon,
  textVariant = 'label',
  style,
  ...props
}: ActionButtonProps): ReactNode {
  const styles = useStyles();
  const color = LABEL_COLORS[emphasis];
  return (
    <Touchable
      {...props}
      style={[styles.button, styles[emphasis], style]}
      pressedStyle={emphasis === 'main' ? styles.mainPressed : undefined}
      disabledStyle={emphasis === 'running' ? null : undefined}
    >
      {icon && <ThemedIcon icon={icon} size={18} color={color} />}
      <AppText variant={textVariant} weight="semibold" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, borderWidth, shadows, isDark }) => ({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
    borderWidth,
  },
  label: { textAlign: 'center', flexShrink: 1 },
  main: {
    backgroundColor: colors.action,
    borderColor: isDark ? colors.action : colors.ink,
    boxShadow: shadows.action,
  },
  mainPressed: isDark
    ? { transform: [{ scale: 0.96 }] }
    : { boxShadow: shadows.pressed, transform: [{ translateX: 2 }, { translateY: 2 }] },
  plain: { backgroundColor: colors.card, borderColor: colors.cardBorder },
  soft: { backgroundColor: colors.tile, borderWidth: 0 },
  running: { backgroundColor: colors.tile, borderColor: colors.brand },
  danger: { backgroundColor: colors.errorWash, borderColor: colors.error },
}));
