import type { Box } from '@/animation/geometry';
import { arc, viaLane, type Route } from '@/animation/routes';
import type { SceneShape } from '@/animation/scene';

import type { Snapshot } from '../core/structure';
import { caption, itemShape, slot } from '../layout/shapes';
import { cellOf, type Heap, type HeapCue } from './model';
import type { Cells } from './treeView';

export const CELL_HEIGHT = 26;
export const CELL_GAP = 3;
/** A row of the array with its indices beneath. */
export const ARRAY_ROW_HEIGHT = CELL_HEIGHT + 18;
/** The vertical distance from a row of cells to the lane in which a moving cell passes it. */
export const LANE_OFFSET = CELL_HEIGHT + CELL_GAP;

/** Within a row, a cell moves right above the row and left below it, so a swapped pair never collides. */
const routeCell: Route = (from, to) => {
  const changesRow = Math.abs(to.y - from.y) > CELL_HEIGHT;
  if (changesRow) return arc(LANE_OFFSET)(from, to);
  const laneY = to.x > from.x ? from.y - LANE_OFFSET : from.y + LANE_OFFSET;
  return viaLane(laneY)(from, to);
};

export function createArrayShapes(
  cells: Cells,
  getCellBox: (index: number) => Box,
  { tones, cue }: Snapshot<Heap, HeapCue>,
): SceneShape[] {
  return cells.flatMap((item, index) => {
    const box = getCellBox(index);
    const motion = item && cue?.moving?.includes(item.id) ? { route: routeCell } : undefined;
    return [
      caption(`arrayIndex.${index}`, String(index), { x: box.x, y: box.y + CELL_HEIGHT / 2 + 9 }),
      ...(!item || cue?.pair?.includes(index) ? [slot(`cell.${index}`, box, tones)] : []),
      ...(item ? [itemShape(item, box, tones, { id: cellOf(item.id), motion })] : []),
    ];
  });
}
