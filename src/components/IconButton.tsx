import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radius } from '@/theme/tokens';

import { ThemedIcon, type ThemedIconProps } from './ThemedIcon';
import { Touchable, type TouchableProps } from './Touchable';

export function IconButton({
  icon,
  color,
  size,
  label,
  style,
  ...props
}: ThemedIconProps & TouchableProps & { label: string }): ReactNode {
  return (
    <Touchable {...props} aria-label={label} style={[styles.button, style]}>
      <ThemedIcon icon={icon} color={color} size={size} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.md },
});
