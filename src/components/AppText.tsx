import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';

import { LOCALES, type Locale } from '@/i18n/message';
import { useTranslator } from '@/i18n/useTranslator';
import { fontFamily } from '@/theme/fonts';
import { textSize } from '@/theme/textScale';
import { typeScale, WEIGHTS, type TextVariant, type Weight } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

export type TextColor = 'text' | 'textSecond' | 'textQuiet' | 'brand' | 'onBrand' | 'error' | 'ink';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  weight?: Weight;
  color?: TextColor;
  /** Overrides the typeface of the language in use. */
  script?: Locale;
  /** Marks a heading of this rank. */
  heading?: 1 | 2 | 3;
}

export function AppText({
  variant = 'small',
  weight,
  color = 'text',
  script,
  heading,
  style,
  ...props
}: AppTextProps): ReactNode {
  const { colors } = useTheme();
  const { locale } = useTranslator();
  const face = faces[fontFamily(script ?? locale, weight ?? typeScale[variant].weight)];
  return (
    <Text
      {...(heading && { role: 'heading', 'aria-level': heading })}
      {...props}
      style={[sizes[variant], face, { color: colors[color] }, style]}
    />
  );
}

const sizes = StyleSheet.create<Record<string, TextStyle>>(
  Object.fromEntries(
    Object.entries(typeScale).map(([variant, { size, line }]) => [
      variant,
      { fontSize: textSize(size), lineHeight: textSize(line), includeFontPadding: false },
    ]),
  ),
);

const families = LOCALES.flatMap((locale) => WEIGHTS.map((weight) => fontFamily(locale, weight)));
const faces = StyleSheet.create<Record<string, TextStyle>>(
  Object.fromEntries(families.map((family) => [family, { fontFamily: family }])),
);
