import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import type { Frame } from '@/animation/frame';
import { isCanvasText } from '@/animation/lettering';
import type { Shape } from '@/animation/scene';
import type { Timeline } from '@/animation/timeline';
import { useTranslator } from '@/i18n/useTranslator';
import { fontFamily } from '@/theme/fonts';
import { useReducedMotion, useTheme } from '@/theme/useTheme';

/** Set large and scaled down, since a phone scales text as a bitmap and it would blur if enlarged. */
const SET_SIZE = 26;
const LINE_HEIGHT = 40;

interface RiderProps {
  frame: DerivedValue<Frame>;
  shape: Shape;
  /** Which of the shape's sprites to ride on. A cross-fade has two. */
  copy: number;
}

function Rider({ frame, shape: { id, label, look, width, fontSize }, copy }: RiderProps): ReactNode {
  const { locale } = useTranslator();
  const { colors } = useTheme();
  const [idleColor, stateColor] = [look === 'caption' ? colors.textSecond : colors.text, colors.ink];
  const boxWidth = ((width + 4) * SET_SIZE) / fontSize;

  const placement = useAnimatedStyle(() => {
    const sprite = frame
      .get()
      .sprites.filter(({ to }) => to.id === id)
      .at(copy);
    if (!sprite) return { opacity: 0 };
    const { tone } = sprite.tint < 0.5 ? sprite.from : sprite.to;
    return {
      opacity: sprite.opacity,
      color: tone === 'idle' ? idleColor : stateColor,
      transform: [
        { translateX: sprite.x - boxWidth / 2 },
        { translateY: sprite.y - LINE_HEIGHT / 2 },
        { scale: sprite.fontSize / SET_SIZE },
      ],
    };
  });

  return (
    <Animated.Text
      allowFontScaling={false}
      adjustsFontSizeToFit
      numberOfLines={1}
      style={[
        styles.label,
        { width: boxWidth, maxWidth: boxWidth, fontFamily: fontFamily(locale, 'bold') },
        placement,
      ]}
    >
      {label}
    </Animated.Text>
  );
}

/**
 * Skia cannot fall back to the system's fonts, so Japanese, emoji and anything else that the
 * canvas face lacks is set as ordinary text that rides on its shape.
 */
export function NativeLabels({
  frame,
  timeline,
}: {
  frame: DerivedValue<Frame>;
  timeline: Timeline;
}): ReactNode {
  const copies = useReducedMotion() ? [0, 1] : [0];
  const shapes = useMemo(() => {
    const all = timeline.transitions.flatMap((transition) => transition.shapes.map(({ to }) => to));
    return [
      ...new Map(all.filter(({ label }) => !isCanvasText(label)).map((shape) => [shape.id, shape])).values(),
    ];
  }, [timeline]);

  return shapes.flatMap((shape) =>
    copies.map((copy) => <Rider key={`${copy}${shape.id}`} frame={frame} shape={shape} copy={copy} />),
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    left: 0,
    top: 0,
    fontSize: SET_SIZE,
    lineHeight: LINE_HEIGHT,
    textAlign: 'center',
    includeFontPadding: false,
  },
});
