import { usableSize } from '@/animation/camera';
import { clamp } from '@/animation/geometry';
import { routeHorizontalFirst } from '@/animation/routes';
import type { Scene } from '@/animation/scene';

import { valuesOf } from '../core/item';
import type { LayoutContext, Snapshot } from '../core/structure';
import { outputStrip, stripHeight } from '../layout/outputStrip';
import { sapling } from '../layout/sapling';
import { heading, widthToHold } from '../layout/shapes';
import { ARRAY_ROW_HEIGHT, CELL_GAP, CELL_HEIGHT, createArrayShapes, LANE_OFFSET } from './arrayView';
import { getDepth, say, type Heap, type HeapCue } from './model';
import { edges, treeView, type Cells } from './treeView';

const WIDEST = 312;
const NARROWEST = 266;
/** Padding below the last row's indices, so that the canvas does not clip a cell in the lower lane. */
const ARRAY_BOTTOM_PADDING = CELL_HEIGHT + LANE_OFFSET - ARRAY_ROW_HEIGHT;
/** The gap between the tree and the array. At its maximum it fits the array's title and the upper lane. */
const MIN_SECTION_GAP = 12;
const MAX_SECTION_GAP = LANE_OFFSET + CELL_GAP;
/** The tree gets this height for each level before the section gap grows. */
const RESERVED_LEVEL_HEIGHT = 36;
const STRIP_GAP = 6;

export function layout(snapshot: Snapshot<Heap, HeapCue>, { viewport, translate }: LayoutContext): Scene {
  const { state, tones, cue } = snapshot;
  if (state.items.length + state.outputs.length === 0) return sapling('seat.0');
  const available = usableSize(viewport);
  const cells: Cells =
    cue?.isRootVacant || state.items.length === 0 ? [undefined, ...state.items] : state.items;
  const width = Math.min(available.width, cells.length > 7 ? WIDEST : NARROWEST);

  const narrowestCell = widthToHold(valuesOf(state.items), 22) + CELL_GAP;
  const columns = cells.length * narrowestCell <= width ? cells.length : Math.ceil(cells.length / 2);
  const cellPitch = clamp(width / columns, narrowestCell, 44);
  const strip = { title: translate(say('outputs')), items: state.outputs, width };
  const arrayHeight = Math.ceil(cells.length / columns) * ARRAY_ROW_HEIGHT;
  const header = state.outputs.length > 0 ? stripHeight(strip) + STRIP_GAP : 4;

  const freeHeight = available.height - header - arrayHeight - ARRAY_BOTTOM_PADDING;
  const levelCount = getDepth(cells.length - 1) + 1;
  const sectionGap = clamp(freeHeight - levelCount * RESERVED_LEVEL_HEIGHT, MIN_SECTION_GAP, MAX_SECTION_GAP);
  const tree = treeView(cells, width, freeHeight - sectionGap, snapshot);
  const arrayTop = Math.max(...tree.map(({ y, height }) => y + height / 2)) + sectionGap;
  const arrayLeft = (-columns * cellPitch) / 2;
  const array = createArrayShapes(
    cells,
    (index) => ({
      x: arrayLeft + ((index % columns) + 0.5) * cellPitch,
      y: arrayTop + Math.floor(index / columns) * ARRAY_ROW_HEIGHT + CELL_HEIGHT / 2,
      width: cellPitch - CELL_GAP,
      height: CELL_HEIGHT,
    }),
    snapshot,
  );
  if (sectionGap === MAX_SECTION_GAP)
    array.push(heading('array', translate(say('array')), { x: arrayLeft + 2, y: arrayTop - 11 }));

  // The strip is above the tree, so the root gets there along its own level and passes nothing.
  const stripTop = -tree[0].height / 2 - header;
  const outputs = outputStrip(
    strip,
    { x: -width / 2, y: stripTop },
    tones,
    cue?.isRootVacant ? { route: routeHorizontalFirst } : undefined,
  );

  // The padding shrinks if the scene would overflow.
  const arrayBottom = arrayTop + arrayHeight;
  const sceneBottom = clamp(stripTop + available.height, arrayBottom, arrayBottom + ARRAY_BOTTOM_PADDING);

  return {
    shapes: [...tree, ...array, ...outputs],
    links: edges(cells.length, cue?.pair),
    room: { left: -width / 2, right: width / 2, top: stripTop, bottom: sceneBottom },
    focus: tree.find(({ tone }) => tone === 'active' || tone === 'inserted'),
  };
}
