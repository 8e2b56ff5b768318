import { usableSize } from '@/animation/camera';
import { clamp, type Box } from '@/animation/geometry';
import { acrossFirst, arc, via } from '@/animation/routes';
import type { Link, Scene, SceneShape } from '@/animation/scene';

import { valuesOf, type Item } from '../core/item';
import type { LayoutContext, Snapshot } from '../core/structure';
import { outputStrip, stripHeight } from '../layout/outputStrip';
import { sapling } from '../layout/sapling';
import { caption, heading, itemShape, slot, widthToHold } from '../layout/shapes';
import { extentOf, tidyTree, type Branch } from '../layout/tidyTree';
import { cellOf, leftOf, parentOf, rightOf, say, type Heap, type HeapCue } from './model';

const WIDEST = 312;
const NARROWEST = 266;
const CELL_HEIGHT = 26;
const CELL_GAP = 3;
/** A row of the array with its indices beneath. */
const ARRAY_ROW = CELL_HEIGHT + 18;
const TITLE_HEIGHT = 20;
const SECTION_GAP = 12;
const STRIP_GAP = 6;
const INDEX_ROOM = 19;

type Cells = (Item | undefined)[];

const branchAt = (index: number, count: number): Branch<number> | undefined =>
  index < count
    ? { node: index, left: branchAt(leftOf(index), count), right: branchAt(rightOf(index), count) }
    : undefined;

/** Edges join the slots, so they hold still while the items swap. */
function edges(count: number, pair: number[] = []): Link[] {
  return Array.from({ length: count - 1 }, (_, offset) => {
    const [child, parent] = [offset + 1, parentOf(offset + 1)];
    const tone = pair.includes(child) && pair.includes(parent) ? 'active' : 'idle';
    return { id: `edge.${child}`, look: 'edge', tone, ends: [`seat.${parent}`, `seat.${child}`] };
  });
}

function treeView(
  cells: Cells,
  width: number,
  height: number,
  { state, tones, cue }: Snapshot<Heap, HeapCue>,
): SceneShape[] {
  const places = tidyTree(branchAt(0, cells.length));
  const { middle, columns, levels } = extentOf(places);
  const nodeWidth = widthToHold(valuesOf(state.items), clamp(height / levels - 10, 26, 32));
  // On a short canvas the circles flatten to pills, to keep both views in sight.
  const nodeHeight = clamp(height / levels - 10, 22, nodeWidth);
  const levelPitch = clamp((height - nodeHeight) / Math.max(1, levels - 1), nodeHeight + 12, nodeHeight + 24);
  const columnPitch = clamp((width - nodeWidth - 24) / Math.max(1, columns), nodeWidth + 4, 68);
  // Where they would be cramped, the indices are left to the array.
  const hasIndices = columnPitch - nodeWidth >= INDEX_ROOM;

  // A swapping pair pass each other; the last value goes up the gap between the root's two subtrees.
  const route = cue?.pair
    ? arc(nodeWidth * 0.6)
    : via({ x: -middle * columnPitch, y: (levels - 1.5) * levelPitch });
  return places.flatMap(({ node: index, column, depth }) => {
    const box: Box = {
      x: (column - middle) * columnPitch,
      y: depth * levelPitch,
      width: nodeWidth,
      height: nodeHeight,
    };
    const radius = nodeHeight / 2;
    const item = cells[index];
    const number = caption(`treeIndex.${index}`, String(index), box);
    const motion = item && cue?.moving?.includes(item.id) ? { route } : undefined;
    return [
      // Under an item at rest a seat only holds the edges, and is not drawn.
      slot(`seat.${index}`, box, tones, { radius, look: item && !motion ? 'note' : 'slot' }),
      ...(hasIndices ? [{ ...number, x: box.x - (nodeWidth + number.width) / 2 - 3 }] : []),
      ...(item ? [itemShape(item, box, tones, { radius, motion })] : []),
    ];
  });
}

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
