import type { ReactNode } from 'react';
import { View } from 'react-native';

import { scaleToFit } from '@/animation/camera';
import type { Bounds, Size } from '@/animation/geometry';
import type { Direction } from '@/animation/scene';
import type { TouchTarget } from '@/canvas/touchTargets';
import type { PanZoom } from '@/canvas/usePanZoom';
import { LocateFixedIcon, MaximizeIcon } from '@/components/icons';
import { Pill } from '@/components/Pill';
import { Touchable } from '@/components/Touchable';
import { useTranslator } from '@/i18n/useTranslator';
import { radius, space } from '@/theme/tokens';
import { themedStyles } from '@/theme/useTheme';

const SIDES: Direction[] = ['up', 'left', 'right', 'down'];

interface OverflowControlsProps {
  targets: TouchTarget[];
  view: PanZoom;
  bounds: Bounds;
  viewport: Size;
}

/** Says how much is out of view, and switches between seeing the whole and following the action. */
export function OverflowControls({ targets, view, bounds, viewport }: OverflowControlsProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslator();
  const whole = { x: 0, y: 0, scale: scaleToFit(bounds, viewport) };

  // They take whichever right-hand corner has fewer elements in it.
  const onTheRight = targets.filter(
    ({ box, beyond }) => !beyond && box.x + box.width / 2 > viewport.width * 0.6,
  );
  const inUpperHalf = onTheRight.filter(({ box }) => box.y < viewport.height / 2).length;

  return (
    <View style={[styles.corner, inUpperHalf * 2 < onTheRight.length ? styles.upper : styles.lower]}>
      <View testID="out-of-view" style={styles.counts}>
        {SIDES.map((side) => {
          const count = targets.filter(({ beyond }) => beyond === side).length;
          return (
            count > 0 && (
              <Pill key={side} text={t(`stage.${side}`, { count })} color="onBrand" style={styles.pill} />
            )
          );
        })}
      </View>
      <Touchable
        testID="see-whole"
        aria-label={t(view.isOwn ? 'stage.follow' : 'stage.seeWhole')}
        onPress={() => view.setCamera(view.isOwn ? null : whole)}
        style={styles.button}
      >
        <Pill
          icon={view.isOwn ? LocateFixedIcon : MaximizeIcon}
          color="onBrand"
          style={[styles.pill, styles.round]}
        />
      </Touchable>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  corner: {
    position: 'absolute',
    right: space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  upper: { top: 0 },
  lower: { bottom: 0 },
  counts: { alignItems: 'flex-end', gap: 2, paddingVertical: space.xs, pointerEvents: 'none' },
  pill: { backgroundColor: colors.brand },
  round: { width: 32, height: 32, paddingHorizontal: 0, borderRadius: radius.pill },
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
}));
