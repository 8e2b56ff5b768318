import type { ReactNode } from 'react';
import { View } from 'react-native';

import { projectShape, scaleToFit } from '@/animation/camera';
import type { Bounds, Size } from '@/animation/geometry';
import type { Direction, Shape } from '@/animation/scene';
import { findOverlayAnchor } from '@/canvas/overlayAnchor';
import type { TouchTarget } from '@/canvas/touchTargets';
import type { PanZoom } from '@/canvas/usePanZoom';
import { LocateFixedIcon, MaximizeIcon } from '@/components/icons';
import { Pill } from '@/components/Pill';
import { Touchable } from '@/components/Touchable';
import { useTranslator } from '@/i18n/useTranslator';
import { radius, space } from '@/theme/tokens';
import { themedStyles } from '@/theme/useTheme';

const SIDES: Direction[] = ['up', 'left', 'right', 'down'];

const CONTROLS_SIZE = { width: 160, height: 52 };

interface OverflowControlsProps {
  shapes: Shape[];
  targets: TouchTarget[];
  view: PanZoom;
  bounds: Bounds;
  viewport: Size;
}

/** Says how much is out of view, and switches between seeing the whole and following the action. */
export function OverflowControls({
  shapes,
  targets,
  view,
  bounds,
  viewport,
}: OverflowControlsProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslator();
  const whole = { x: 0, y: 0, scale: scaleToFit(bounds, viewport) };

  const isWhole = view.isOwn && (view.camera.scale <= whole.scale || !view.isOverflowing);
  const { horizontal, vertical } = findOverlayAnchor(
    shapes.map((shape) => projectShape(shape, view.camera)),
    CONTROLS_SIZE,
    viewport,
  );

  return (
    <View style={[styles.controls, styles[vertical], styles[horizontal]]}>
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
        aria-label={t(isWhole ? 'stage.follow' : 'stage.seeWhole')}
        onPress={() => view.setCamera(isWhole ? null : whole)}
        style={styles.button}
      >
        <Pill
          icon={isWhole ? LocateFixedIcon : MaximizeIcon}
          color="onBrand"
          style={[styles.pill, styles.round]}
        />
      </Touchable>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  controls: { position: 'absolute', alignItems: 'center', pointerEvents: 'box-none' },
  top: { top: 0 },
  middle: { top: 0, bottom: 0 },
  bottom: { bottom: 0 },
  left: { left: space.xs, flexDirection: 'row-reverse' },
  right: { right: space.xs, flexDirection: 'row' },
  counts: { alignItems: 'flex-end', gap: 2, paddingVertical: space.xs, pointerEvents: 'none' },
  pill: { backgroundColor: colors.brand },
  round: { width: 32, height: 32, paddingHorizontal: 0, borderRadius: radius.pill },
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
}));
