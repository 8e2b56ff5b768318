import { memo, type ReactNode } from 'react';
import Svg, { Polyline, Rect } from 'react-native-svg';

import { boundsOf, enclose } from '@/animation/geometry';
import { sampleFrame } from '@/animation/sampleFrame';
import { useShowcase } from '@/canvas/useShowcase';
import type { RegisteredStructure } from '@/structures';
import { useTheme } from '@/theme/useTheme';

const LAID_OUT_FOR = { width: 330, height: 270 };
const HEIGHT = 140;
const MARGIN = 14;

/** A structure's outline in SVG, since Home shows before the canvas engine has loaded. */
export const Thumbnail = memo(function Thumbnail({
  structure,
}: {
  structure: RegisteredStructure;
}): ReactNode {
  const { colors, toneFills, toneLines } = useTheme();
  const frame = sampleFrame(useShowcase(structure, LAID_OUT_FOR), 1, {
    reducedMotion: false,
    camera: null,
    grip: null,
  });
  const wires = frame.wires.filter(({ link }) => link.look !== 'floor');
  const sprites = frame.sprites.filter(
    ({ to }) => to.look === 'element' || to.look === 'slot' || to.look === 'marker',
  );
  const corners = wires.flatMap(({ points }) => points.map((point) => ({ ...point, width: 0, height: 0 })));
  const { left, top, right, bottom } = enclose([...sprites, ...corners].map(boundsOf));

  return (
    <Svg
      aria-hidden
      width="100%"
      height={HEIGHT}
      viewBox={[left - MARGIN, top - MARGIN, right - left + 2 * MARGIN, bottom - top + 2 * MARGIN].join(' ')}
    >
      {wires.map(({ link, points }) => (
        <Polyline
          key={link.id}
          points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
          fill="none"
          stroke={toneLines[link.tone]}
          strokeWidth={3}
          strokeLinecap="round"
        />
      ))}
      {sprites.map(({ to: { id, look, tone }, x, y, width, height, radius }) => (
        <Rect
          key={id}
          x={x - width / 2}
          y={y - height / 2}
          width={width}
          height={height}
          rx={radius}
          strokeWidth={2}
          {...(look === 'element' && { fill: toneFills[tone], stroke: colors.elementBorder })}
          {...(look === 'slot' && { fill: 'none', stroke: toneLines.idle, strokeDasharray: '5 5' })}
          {...(look === 'marker' && { fill: colors.brand })}
        />
      ))}
    </Svg>
  );
});
