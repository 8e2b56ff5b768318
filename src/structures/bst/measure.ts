import { clamp, type Bounds, type Box } from '@/animation/geometry';

import type { TreeExtent } from '../layout/tidyTree';

const FLATTEST_NODE = 22;
const SIDE_ROOM = 20;
/** The least height between two levels: with a value hovering there, and in a traversal, which has none. */
const HOVER_GAP = 24;
const TRAVERSAL_GAP = 10;

interface Across {
  /** The width to lay the tree and its strip out in. */
  width: number;
  place: (column: number) => Pick<Box, 'x' | 'width'>;
  room: Pick<Bounds, 'left' | 'right'>;
}

export function measureAcross(
  { middle, columns }: TreeExtent,
  size: number,
  available: number,
  isTraversal: boolean,
): Across {
  // A narrow tree spreads out, so that left and right are plain to see.
  const widestPitch = size * (columns < 2 ? 2.75 : 1.9);
  const pitch = clamp((available - size - 2 * SIDE_ROOM) / Math.max(1, columns), size + 2, widestPitch);
  const treeWidth = columns * pitch + size;
  const width = Math.min(available, Math.max(isTraversal ? 260 : 190, treeWidth + 2 * SIDE_ROOM));
  const half = Math.max(width, treeWidth) / 2;
  return {
    width,
    place: (column) => ({ x: (column - middle) * pitch, width: size }),
    room: { left: -half, right: half },
  };
}

interface Down {
  levelGap: number;
  place: (depth: number) => Pick<Box, 'y' | 'height'>;
  room: Pick<Bounds, 'top' | 'bottom'>;
}

export function measureDown(
  { levels }: TreeExtent,
  size: number,
  available: number,
  isTraversal: boolean,
): Down {
  const leastGap = isTraversal ? TRAVERSAL_GAP : HOVER_GAP;
  // The circles flatten to pills if that brings the whole tree into view.
  const flattened = (available + leastGap) / levels - leastGap;
  const height = flattened >= FLATTEST_NODE ? Math.min(size, flattened) : size;
  const levelGap = clamp(available / levels - height, leastGap, 36);
  const bottom = (levels - 1) * (height + levelGap) + height / 2;
  const spare = available - bottom - height / 2;
  return {
    levelGap,
    place: (depth) => ({ y: depth * (height + levelGap), height }),
    room: {
      top: -height / 2 - clamp(spare, 4, isTraversal ? 4 : levelGap),
      bottom: bottom + clamp(spare - levelGap, 0, 8),
    },
  };
}
