import { usableSize } from '@/animation/camera';
import { clamp, type Bounds } from '@/animation/geometry';
import { arc } from '@/animation/routes';
import type { Link, Scene, SceneShape } from '@/animation/scene';

import { valuesOf, type Item } from '../core/item';
import type { Tones } from '../core/operation';
import type { LayoutContext, Snapshot } from '../core/structure';
import { outputStrip, stripHeight, type Strip } from '../layout/outputStrip';
import { sapling } from '../layout/sapling';
import { itemShape, slot, widthToHold } from '../layout/shapes';
import { extentOf, tidyTree, type Branch } from '../layout/tidyTree';
import {
  edgeOf,
  inPreorder,
  say,
  SIDES,
  VACANCY_ID,
  type Side,
  type Tree,
  type TreeCue,
  type TreeNode,
} from './model';
import { visitorShapes } from './visitor';

const SMALLEST_NODE = 32;
const FLATTEST_NODE = 22;
/** The least height between two levels in which a value can hover. */
const HOVER_GAP = 24;
const SIDE_ROOM = 20;
const STRIP_GAP = 8;

/** A node, or (with no item) the vacancy. */
interface Seat {
  id: string;
  item?: Item;
  under?: { id: string; side: Side };
}

function seatsOf(
  node: TreeNode | null,
  vacancy: TreeCue['vacancy'],
  under?: Seat['under'],
): Branch<Seat> | undefined {
  if (!node) {
    const isVacancy = !under || (under.id === vacancy?.parentId && under.side === vacancy.side);
    return isVacancy ? { node: { id: VACANCY_ID, under } } : undefined;
  }
  const [left, right] = SIDES.map((side) => seatsOf(node[side], vacancy, { id: node.id, side }));
  return { node: { id: node.id, item: node, under }, left, right };
}

function edgesOf(seats: Seat[], tones: Tones): Link[] {
  return seats.flatMap(({ id, item, under }): Link[] => {
    if (!under) return [];
    const edge = edgeOf(under, under.side);
    return [{ id: edge, look: item ? 'edge' : 'dashed', tone: tones[edge] ?? 'idle', ends: [under.id, id] }];
  });
}

export function layout(
  { state, tones, cue = {} }: Snapshot<Tree, TreeCue>,
  { viewport, translate }: LayoutContext,
): Scene {
  if (!state.root) return sapling(VACANCY_ID);
  const { visitor, vacancy, copiedFrom, listed, isComplete } = cue;
  const available = usableSize(viewport);
  const nodes = inPreorder(state.root);
  const places = tidyTree(seatsOf(state.root, vacancy));
  const { middle, columns, levels } = extentOf(places);

  const size = widthToHold(valuesOf(nodes), SMALLEST_NODE);
  const columnPitch = clamp(
    (available.width - size - 2 * SIDE_ROOM) / Math.max(1, columns),
    size + 2,
    // A narrow tree spreads out, so that left and right are plain to see.
    size * (columns < 2 ? 2.75 : 1.9),
  );
  const treeWidth = columns * columnPitch + size;
  const width = Math.min(available.width, Math.max(listed ? 260 : 190, treeWidth + 2 * SIDE_ROOM));
  const strip: Strip = {
    title: translate(say('outputs')),
    items: (listed ?? []).map(({ id, value }) => ({ id: `listed.${id}`, value })),
    expected: listed && nodes,
    width,
  };
  const footer = listed ? STRIP_GAP + stripHeight(strip) : 0;
  // A traversal has no visitor between the levels, so they can close up to make room for its strip.
  const leastGap = listed ? 10 : HOVER_GAP;
  // The circles flatten to pills if that brings the whole tree into view.
  const flattened = (available.height - footer + leastGap) / levels - leastGap;
  const height = flattened >= FLATTEST_NODE ? Math.min(size, flattened) : size;
  const levelGap = clamp((available.height - footer) / levels - height, leastGap, 36);

  const treeShapes = places.map(({ node: { id, item }, column, depth }) => {
    const box = {
      x: (column - middle) * columnPitch,
      y: depth * (height + levelGap),
      width: size,
      height,
    };
    return item
      ? itemShape(item, box, tones, { radius: height / 2, motion: { timing: vacancy ? 'first' : 'whole' } })
      : slot(id, box, tones, { radius: height / 2 });
  });
  const shapeOf = (id: string | undefined): SceneShape | undefined =>
    treeShapes.find((shape) => shape.id === id);
  const seats = places.map(({ node }) => node);

  const treeBottom = (levels - 1) * (height + levelGap) + height / 2;
  const spare = available.height - footer - treeBottom - height / 2;
  const halfWidth = Math.max(width, treeWidth) / 2;
  const room: Bounds = {
    left: -halfWidth,
    right: halfWidth,
    top: -height / 2 - clamp(spare, 4, listed ? 4 : levelGap),
    bottom: treeBottom + footer + clamp(spare - levelGap, 0, 8),
  };

  const host = shapeOf(visitor?.over);
  const hostParent = shapeOf(seats.find(({ id }) => id === host?.id)?.under?.id);
  const hovering =
    visitor && host
      ? visitorShapes(visitor, tones, { host, hostParent, original: shapeOf(copiedFrom), levelGap, room })
      : [];

  const lastListed = shapeOf(listed?.at(-1)?.id);
  const stripShapes = outputStrip(
    strip,
    { x: -width / 2, y: treeBottom + STRIP_GAP },
    {},
    { enterFrom: lastListed, route: arc(size) },
  );

  const lit = treeShapes.filter(({ tone }) => tone !== 'idle');
  return {
    shapes: [...treeShapes, ...hovering, ...stripShapes],
    links: edgesOf(seats, tones),
    room,
    focus: isComplete ? { x: 0, y: room.bottom } : (host ?? lastListed ?? lit.at(-1) ?? treeShapes[0]),
  };
}
