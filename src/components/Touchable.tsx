import { useRef, type ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  View,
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
  children,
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
    >
      {children}
      {/* Android gives a disabled view only the taps that land on its children. */}
      {isDisabled && Platform.OS === 'android' && (
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
  pressed: { opacity: 0.6, transform: [{ scale: 0.96 }] },
  disabled: { opacity: 0.4 },
});
