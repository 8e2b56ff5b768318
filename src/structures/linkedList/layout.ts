import { usableSize } from '@/animation/camera';
import { boundsOf, clamp, type Point } from '@/animation/geometry';
import { straight, wrapping } from '@/animation/routes';
import type { Link, Motion, Scene, SceneShape } from '@/animation/scene';

import type { LayoutContext, Snapshot } from '../core/structure';
import { heading, itemShape, marker, MARKER_BAND, slot } from '../layout/shapes';
import { CLEARANCE, headCourse, nextCourse, POINTER_CELL, valueX } from './arrows';
import { arrowOf, HEAD_ID, type List, type ListCue, type ListNode, type Pointer } from './model';

const NODE = { width: 52, height: 32 };
const COLUMN_PITCH = 69;
const NULL_ID = 'null';
const NULL_WIDTH = 40;
const HEAD_TIP_Y = -NODE.height / 2 - 13;
/** How far below its row a new node waits, and how far the later rows move down for it. */
const WAITING_DROP = 44;
const MAKE_WAY = 30;
/** An empty list shows where its first nodes will go. */
const HINTED_NODES = 3;

const route = wrapping(straight, COLUMN_PITCH);

export function layout(
  { state, tones, cue = {} }: Snapshot<List, ListCue>,
  { viewport }: LayoutContext,
): Scene {
  const { cursor, waiting } = cue;
  const { width, height } = usableSize(viewport);
  const columns = width > height * 1.9 && width > 460 ? 6 : 4;
  const rowPitch = clamp(height / 4, 78, 96);

  // The line opens a gap for a new node, which waits under it until its arrows are set.
  const order = waiting
    ? [...state.line.slice(0, waiting.index), waiting.node, ...state.line.slice(waiting.index)]
    : state.line;
  const rowOf = ({ id }: Pick<Pointer, 'id'>): number =>
    Math.floor(order.findIndex((node) => node.id === id) / columns);
  const rowY = (row: number): number =>
    row * rowPitch + (waiting && row > rowOf(waiting.node) ? MAKE_WAY : 0);
  const placeOf = (node: ListNode, index: number): Point => ({
    x: (index % columns) * COLUMN_PITCH,
    y: rowY(rowOf(node)) + (index === waiting?.index ? WAITING_DROP : 0),
  });
  const motion: Motion = { route, timing: waiting ? 'early' : 'whole' };
  const nodes = order.map((node, index) =>
    itemShape(node, { ...placeOf(node, index), ...NODE }, tones, { pointerCell: POINTER_CELL, motion }),
  );

  const head = marker(HEAD_ID, 'head', { x: -POINTER_CELL / 2, y: HEAD_TIP_Y }, 'down');
  // Its arrow is a real link, which can swing.
  delete head.pointing;
  const last = nodes.at(-1);
  const lastRowY = last ? rowY(rowOf(last)) : 0;
  const nullStart = { x: last ? last.x + COLUMN_PITCH - NODE.width / 2 : head.x - 10, y: lastRowY };
  const shapes: SceneShape[] = [head, ...nodes, { ...heading(NULL_ID, 'null', nullStart), motion }];

  const byId = Object.fromEntries(shapes.map((shape) => [shape.id, shape]));
  const arrowFrom = (pointer: Pointer): Link => {
    const { id, next } = pointer;
    const target = byId[next?.id ?? NULL_ID];
    const neighbour = state.line.at(state.line.findIndex((node) => node.id === id) + 1);
    const obstacles = {
      laneY:
        next && rowOf(next) > rowOf(pointer) ? rowY(rowOf(next)) - NODE.height / 2 - CLEARANCE : undefined,
      isBypass: !waiting && neighbour?.id !== next?.id,
    };
    return {
      id: arrowOf(pointer),
      look: 'arrow',
      tone: tones[arrowOf(pointer)] ?? 'idle',
      ends: [id, target.id],
      course: id === HEAD_ID ? headCourse(head, target) : nextCourse(byId[id], target, obstacles),
    };
  };
  const hasArrow = (node: ListNode, index: number): boolean =>
    index !== waiting?.index || arrowOf(node) in tones;

  if (cursor) {
    const tip = { x: valueX(byId[cursor.id]) - 2, y: boundsOf(byId[cursor.id]).bottom };
    // Each row has its own, so it fades from one row to the next and never passes under a node.
    shapes.push(marker(`cursor.${rowOf(cursor)}`, cursor.name, tip, 'up'));
  }
  for (let index = 1; !last && index < HINTED_NODES; index++) {
    shapes.push(slot(`hint.${index}`, { x: index * COLUMN_PITCH - 12, y: 0, ...NODE }, tones));
  }

  return {
    shapes,
    links: [state.head, ...order.filter(hasArrow)].map(arrowFrom),
    room: {
      left: -NODE.width / 2 - 8,
      right: (clamp(nodes.length, 2, columns) - 1) * COLUMN_PITCH + NODE.width / 2 + NULL_WIDTH,
      top: HEAD_TIP_Y - MARKER_BAND,
      bottom: lastRowY + NODE.height / 2 + (last ? MARKER_BAND : 0),
    },
    focus: shapes.find(({ tone }) => tone === 'inserted') ?? nodes.findLast(({ tone }) => tone !== 'idle'),
  };
}
