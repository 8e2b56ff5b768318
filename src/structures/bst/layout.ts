import { usableSize } from '@/animation/camera';
import { arc } from '@/animation/routes';
import type { Link, Motion, Scene, SceneShape } from '@/animation/scene';

import { valuesOf, type Item } from '../core/item';
import type { Tones } from '../core/operation';
import type { LayoutContext, Snapshot } from '../core/structure';
import { outputStrip, stripHeight, type Strip } from '../layout/outputStrip';
import { sapling } from '../layout/sapling';
import { itemShape, slot, widthToHold } from '../layout/shapes';
import { extentOf, tidyTree, type Branch } from '../layout/tidyTree';
import { measureAcross, measureDown } from './measure';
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
    const isVacancy = vacancy && under?.id === vacancy.parentId && under.side === vacancy.side;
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
  const extent = extentOf(places);
  const size = widthToHold(valuesOf(nodes), SMALLEST_NODE);

  const across = measureAcross(extent, size, available.width, listed !== undefined);
  const strip: Strip = {
    title: translate(say('outputs')),
    items: (listed ?? []).map(({ id, value }) => ({ id: `listed.${id}`, value })),
    expected: listed && nodes,
    width: across.width,
  };
  const footer = listed ? STRIP_GAP + stripHeight(strip) : 0;
  const { levelGap, ...down } = measureDown(extent, size, available.height - footer, listed !== undefined);
  const room = { ...across.room, top: down.room.top, bottom: down.room.bottom + footer };

  // The tree makes room for a vacancy before the visitor gets there.
  const motion: Motion = { timing: vacancy ? 'first' : 'whole' };
  const treeShapes = places.map(({ node: { id, item }, column, depth }) => {
    const box = { ...across.place(column), ...down.place(depth) };
    const extras = { radius: box.height / 2, motion };
    return item ? itemShape(item, box, tones, extras) : slot(id, box, tones, extras);
  });
  const shapeOf = (id: string | undefined): SceneShape | undefined =>
    treeShapes.find((shape) => shape.id === id);
  const seats = places.map(({ node }) => node);

  const host = shapeOf(visitor?.over);
  const hostParent = shapeOf(seats.find(({ id }) => id === host?.id)?.under?.id);
  const hovering =
    visitor && host
      ? visitorShapes(visitor, tones, { host, hostParent, original: shapeOf(copiedFrom), levelGap, room })
      : [];

  const lastListed = shapeOf(listed?.at(-1)?.id);
  const stripShapes = outputStrip(
    strip,
    { x: -strip.width / 2, y: down.room.bottom + STRIP_GAP },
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
