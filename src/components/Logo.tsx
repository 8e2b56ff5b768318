import type { ReactNode } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import logo from '@/theme/logo.json';
import palette from '@/theme/palette.json';

/** Three nodes that are also a dancer, one foot in the air. */
export function Logo({ size }: { size: number }): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" aria-hidden>
      <Rect width={48} height={48} rx={13} fill={palette.purple} />
      <Path d={logo.limbs} fill="none" stroke={palette.chalk} strokeWidth={3} strokeLinecap="round" />
      <Circle {...logo.head} fill={palette.lime} />
      {logo.feet.map((foot) => (
        <Circle key={foot.cx} {...foot} fill={palette.chalk} />
      ))}
    </Svg>
  );
}
