import { memo, type ReactNode } from 'react';

import { useTheme } from '@/theme/useTheme';

import type { TextColor } from './AppText';
import type { Icon } from './icons';

export interface ThemedIconProps {
  icon: Icon;
  color?: TextColor;
  size?: number;
}

/** An icon in a theme colour. Memoised, because drawing SVG costs more than the button round it. */
export const ThemedIcon = memo(function ThemedIcon({
  icon: Drawn,
  color = 'text',
  size = 22,
}: ThemedIconProps): ReactNode {
  return <Drawn size={size} color={useTheme().colors[color]} aria-hidden style={{ flexShrink: 0 }} />;
});
