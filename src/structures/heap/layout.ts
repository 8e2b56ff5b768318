import { usableSize } from '@/animation/camera';
import { clamp, type Box } from '@/animation/geometry';
import { acrossFirst, arc } from '@/animation/routes';
import type { Scene, SceneShape } from '@/animation/scene';

import { valuesOf } from '../core/item';
import type { LayoutContext, Snapshot } from '../core/structure';
import { outputStrip, stripHeight } from '../layout/outputStrip';
import { sapling } from '../layout/sapling';
import { caption, heading, itemShape, slot, widthToHold } from '../layout/shapes';
import { cellOf, say, type Heap, type HeapCue } from './model';
import { edges, treeView, type Cells } from './treeView';

const WIDEST = 312;
const NARROWEST = 266;
const CELL_HEIGHT = 26;
const CELL_GAP = 3;
/** A row of the array with its indices beneath. */
const ARRAY_ROW = CELL_HEIGHT + 18;
const TITLE_HEIGHT = 20;
const SECTION_GAP = 12;
const STRIP_GAP = 6;

function arrayView(
  cells: Cells,
  boxAt: (index: number) => Box,
  { tones, cue }: Snapshot<Heap, HeapCue>,
): SceneShape[] {
  return cells.flatMap((item, index) => {
    const box = boxAt(index);
    const motion = item && cue?.moving?.includes(item.id) ? { route: arc(CELL_HEIGHT + 2) } : undefined;
    return [
      caption(`arrayIndex.${index}`, String(index), { x: box.x, y: box.y + CELL_HEIGHT / 2 + 9 }),
      ...(!item || cue?.pair?.includes(index) ? [slot(`cell.${index}`, box, tones)] : []),
      ...(item ? [itemShape(item, box, tones, { id: cellOf(item.id), motion })] : []),
    ];
  });
}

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
  const titleHeight = available.height > 280 ? TITLE_HEIGHT : 0;
  const arrayHeight = titleHeight + Math.ceil(cells.length / columns) * ARRAY_ROW;
  const header = state.outputs.length > 0 ? stripHeight(strip) + STRIP_GAP : 4;

  const tree = treeView(cells, width, available.height - header - SECTION_GAP - arrayHeight, snapshot);
  const arrayTop = Math.max(...tree.map(({ y, height }) => y + height / 2)) + SECTION_GAP;
  const arrayLeft = (-columns * cellPitch) / 2;
  const array = arrayView(
    cells,
    (index) => ({
      x: arrayLeft + ((index % columns) + 0.5) * cellPitch,
      y: arrayTop + titleHeight + Math.floor(index / columns) * ARRAY_ROW + CELL_HEIGHT / 2,
      width: cellPitch - CELL_GAP,
      height: CELL_HEIGHT,
    }),
    snapshot,
  );
  if (titleHeight > 0)
    array.push(heading('array', translate(say('array')), { x: arrayLeft + 2, y: arrayTop + 9 }));

  // The strip is above the tree, so the root gets there along its own level and passes nothing.
  const stripTop = -tree[0].height / 2 - header;
  const outputs = outputStrip(
    strip,
    { x: -width / 2, y: stripTop },
    tones,
    cue?.isRootVacant ? { route: acrossFirst } : undefined,
  );

  return {
    shapes: [...tree, ...array, ...outputs],
    links: edges(cells.length, cue?.pair),
    room: { left: -width / 2, right: width / 2, top: stripTop, bottom: arrayTop + arrayHeight },
    focus: tree.find(({ tone }) => tone === 'active' || tone === 'inserted'),
  };
}
