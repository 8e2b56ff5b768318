import { useRef, useState, type ReactNode } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';

import { useTranslator } from '@/i18n/useTranslator';
import { submitInPlace } from '@/platform/submitInPlace';
import { fontFamily } from '@/theme/fonts';
import { textSize } from '@/theme/textScale';
import { radius, space, TOUCH_TARGET } from '@/theme/tokens';
import { themedStyles, useTheme } from '@/theme/useTheme';

import { AppText } from './AppText';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  isInvalid: boolean;
  /** Return was pressed. The field keeps the focus, ready for the next entry. */
  onSubmit: () => void;
  style?: StyleProp<ViewStyle>;
  /** Buttons at the field's end. */
  children?: ReactNode;
}

/** It has no `maxLength`, which would break Japanese input, and it never corrects what is typed. */
export function TextField({
  label,
  isInvalid,
  onSubmit,
  style,
  children,
  ...props
}: TextFieldProps): ReactNode {
  const styles = useFieldStyles();
  const { colors, isDark } = useTheme();
  const { locale } = useTranslator();
  const input = useRef<TextInput>(null);
  const [isFocused, setFocused] = useState(false);

  return (
    <View style={[styles.box, isFocused && styles.focused, isInvalid && styles.invalid, style]}>
      <AppText
        aria-hidden
        variant="caption"
        weight="semibold"
        color="textSecond"
        onPress={() => input.current?.focus()}
        style={styles.label}
      >
        {label}
      </AppText>
      <TextInput
        ref={input}
        aria-label={label}
        aria-invalid={isInvalid}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        disableFullscreenUI
        keyboardAppearance={isDark ? 'dark' : 'light'}
        placeholderTextColor={colors.textQuiet}
        cursorColor={colors.brand}
        {...submitInPlace(onSubmit)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        {...props}
        style={[styles.input, { fontFamily: fontFamily(locale, 'semibold') }]}
      />
      {children}
    </View>
  );
}

export const useFieldStyles = themedStyles(({ colors }) => ({
  box: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radius.md,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.brand, boxShadow: `0 0 0 1.5px ${colors.brand}` },
  invalid: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
  label: { paddingLeft: 12, paddingRight: space.sm, paddingVertical: 12 },
  input: {
    flex: 1,
    width: 0,
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    padding: 0,
    fontSize: textSize(18),
    color: colors.text,
    // The container shows focus. The default outlineStyle, `auto`, ignores outlineWidth.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
