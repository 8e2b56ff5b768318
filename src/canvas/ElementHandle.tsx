import type { ReactNode, Ref } from 'react';
import { Pressable, type PressableProps, type View } from 'react-native';

import { clamp, type Size } from '@/animation/geometry';
import { useTranslator } from '@/i18n/useTranslator';
import { radius } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import type { TouchTarget } from './touchTargets';

export interface HandleProps {
  target: TouchTarget;
  viewport: Size;
  /** Rings an element that stands in the fields. */
  isPicked: boolean;
  onPress: () => void;
  onFocus: () => void;
}

/** An invisible view over one element: it takes taps, and is what a screen reader finds. */
export function ElementHandle({
  target,
  viewport,
  isPicked,
  ...props
}: HandleProps & PressableProps & { ref?: Ref<View> }): ReactNode {
  const { plain } = useTranslator();
  const { colors } = useTheme();
  const { id, info, box, beyond } = target;
  const isTwin = id !== info.id;
  // Out of view it shrinks to a sliver at the edge, where a screen reader can still reach it.
  const { width, height } = beyond ? { width: 2, height: 2 } : target.reach;
  const left = clamp(box.x - width / 2, 0, viewport.width - width);
  const top = clamp(box.y - height / 2, 0, viewport.height - height);

  return (
    <Pressable
      {...props}
      testID={isTwin ? undefined : 'element'}
      role="button"
      aria-label={plain(info.description)}
      aria-hidden={isTwin}
      tabIndex={isTwin ? -1 : 0}
      style={({ pressed }) => [
        {
          position: 'absolute',
          left,
          top,
          width,
          height,
          borderRadius: box.width === box.height ? radius.pill : radius.sm,
        },
        isPicked && { boxShadow: `0 0 0 3px ${colors.brand}` },
        pressed && { backgroundColor: colors.brand, opacity: 0.3 },
      ]}
    />
  );
}
