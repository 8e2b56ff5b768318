import type { DerivedValue } from 'react-native-reanimated';

import type { Frame } from '@/animation/frame';
import type { Size } from '@/animation/geometry';

export interface EaselProps {
  frame: DerivedValue<Frame>;
  size: Size;
}
