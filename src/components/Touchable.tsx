import { useRef, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

import { useDisabledState } from '@/platform/useDisabledState';
import { TOUCH_TARGET } from '@/theme/tokens';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'disabled' | 'children'> {
  onPress: () => void;
  isDisabled?: boolean;
  /** A disabled control still hears a tap, so that it can say why it is disabled. */
  onDisabledPress?: () => void;
  style?: StyleProp<ViewStyle>;
  pressedStyle?: StyleProp<ViewStyle>;
  disabledStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: thumb-sized, and visibly pressed or disabled. */
export function Touchable({
  onPress,
  isDisabled = false,
  onDisabledPress,
  style,
  pressedStyle = styles.pressed,
  disabledStyle = styles.disabled,
  ...props
}: TouchableProps): ReactNode {
  const ref = useRef<View>(null);
  const disabledState = useDisabledState(ref, isDisabled);
  return (
    <Pressable
      ref={ref}
      role="button"
      {...disabledState}
      {...props}
      onPress={() => (isDisabled ? onDisabledPress?.() : onPress())}
      style={({ pressed }) => [styles.target, style, isDisabled ? disabledStyle : pressed && pressedStyle]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
  pressed: { opacity: 0.6, transform: [{ scale: 0.96 }] },
  disabled: { opacity: 0.4 },
});
