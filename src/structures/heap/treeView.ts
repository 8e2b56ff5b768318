import { clamp, type Box } from '@/animation/geometry';
import { arc, viaLane, type Route } from '@/animation/routes';
import type { Link, SceneShape } from '@/animation/scene';

import { valuesOf, type Item } from '../core/item';
import type { Snapshot } from '../core/structure';
import { caption, itemShape, slot, widthToHold } from '../layout/shapes';
import { extentOf, tidyTree, type Branch } from '../layout/tidyTree';
import { leftOf, parentOf, rightOf, type Heap, type HeapCue } from './model';

const INDEX_WIDTH = 19;
const HORIZONTAL_PADDING = 12;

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
  const contentWidth = width - 2 * HORIZONTAL_PADDING;
  const maxNodeHeight = height / levels - 10;
  const maxWidthWithIndices = (contentWidth - columns * INDEX_WIDTH) / (columns + 1);
  const preferredWidth = clamp(Math.min(maxNodeHeight, maxWidthWithIndices), 26, 32);
  const nodeWidth = widthToHold(valuesOf(state.items), preferredWidth);
  // On a short canvas the circles flatten to pills, to keep both views in sight.
  const nodeHeight = clamp(maxNodeHeight, 22, nodeWidth);
  const levelPitch = clamp((height - nodeHeight) / Math.max(1, levels - 1), nodeHeight + 12, nodeHeight + 24);
  const columnPitch = clamp((contentWidth - nodeWidth) / Math.max(1, columns), nodeWidth + 4, 68);
  // If wide labels leave less than INDEX_WIDTH between nodes, only the array shows indices.
  const hasIndices = columnPitch - nodeWidth >= INDEX_WIDTH;

  // The last leaf passes above the other leaves, then between the root's two subtrees.
  const routeToRoot: Route = (from, to) => viaLane(from.y - levelPitch / 2)(from, to);
  const route = cue?.pair ? arc(nodeWidth * 0.6) : routeToRoot;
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
