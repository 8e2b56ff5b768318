import { clamp, type Box } from '@/animation/geometry';
import { arc, via } from '@/animation/routes';
import type { Link, SceneShape } from '@/animation/scene';

import { valuesOf, type Item } from '../core/item';
import type { Snapshot } from '../core/structure';
import { caption, itemShape, slot, widthToHold } from '../layout/shapes';
import { extentOf, tidyTree, type Branch } from '../layout/tidyTree';
import { leftOf, parentOf, rightOf, type Heap, type HeapCue } from './model';

const INDEX_ROOM = 19;

/** What each index holds. The root is empty just after an extraction. */
export type Cells = (Item | undefined)[];

const branchAt = (index: number, count: number): Branch<number> | undefined =>
  index < count
    ? { node: index, left: branchAt(leftOf(index), count), right: branchAt(rightOf(index), count) }
    : undefined;

/** Edges join the slots, so they hold still while the items swap. */
export function edges(count: number, pair: number[] = []): Link[] {
  return Array.from({ length: count - 1 }, (_, offset) => {
    const [child, parent] = [offset + 1, parentOf(offset + 1)];
    const tone = pair.includes(child) && pair.includes(parent) ? 'active' : 'idle';
    return { id: `edge.${child}`, look: 'edge', tone, ends: [`seat.${parent}`, `seat.${child}`] };
  });
}

export function treeView(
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
