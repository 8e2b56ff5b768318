import { usableSize } from '@/animation/camera';
import { boundsOf, clamp, type Point } from '@/animation/geometry';
import { straight, wrapping } from '@/animation/routes';
import type { Link, Motion, Scene, SceneShape } from '@/animation/scene';

import type { LayoutContext, Snapshot } from '../core/structure';
import { heading, itemShape, marker, MARKER_BAND } from '../layout/shapes';
import { CLEARANCE, headCourse, nextCourse, POINTER_CELL, valueX } from './arrows';
import { arrowOf, HEAD_ID, type List, type ListCue, type ListNode, type Pointer } from './model';

const NODE = { width: 52, height: 32 };
const COLUMN_PITCH = 69;
const NULL_ID = 'null';
const NULL_WIDTH = 38;
const HEAD_TIP_Y = -NODE.height / 2 - 8;
/** How far below its row a new node waits. */
const WAITING_DROP = 60;

function arrowsOf(
  pointers: Pointer[],
  shapes: SceneShape[],
  { tones, cue }: Snapshot<List, ListCue>,
): Link[] {
  const byId = Object.fromEntries(shapes.map((shape) => [shape.id, shape]));
  return pointers.map((pointer) => {
    const targetId = pointer.next?.id ?? NULL_ID;
    const courseOf = pointer.id === HEAD_ID ? headCourse : nextCourse;
    return {
      id: arrowOf(pointer),
      look: 'arrow',
      tone: tones[arrowOf(pointer)] ?? 'idle',
      ends: [pointer.id, targetId],
      course: courseOf(byId[pointer.id], byId[targetId], targetId === cue?.waiting?.node.id),
    };
  });
}

export function layout(snapshot: Snapshot<List, ListCue>, { viewport }: LayoutContext): Scene {
  const { state, tones, cue: { cursor, waiting } = {} } = snapshot;
  const { width, height } = usableSize(viewport);
  const columns = width > height * 1.9 && width > 460 ? 6 : 4;
  const rowPitch = clamp(height / 4, 78, 92);
  const waitingRow = waiting ? Math.floor(Math.max(0, waiting.index - 1) / columns) : Infinity;

  const placeOf = (index: number): Point => {
    const row = Math.floor(index / columns);
    // The rows below a waiting node make way for it.
    return { x: (index % columns) * COLUMN_PITCH, y: row * rowPitch + (row > waitingRow ? 42 : 0) };
  };
  const nodeShape = (node: ListNode, place: Point, motion?: Motion): SceneShape =>
    itemShape(node, { ...place, ...NODE }, tones, { pointerCell: POINTER_CELL, motion });

  const nodes = state.line.map((node, index) =>
    nodeShape(node, placeOf(index), {
      route: wrapping(straight, COLUMN_PITCH),
      timing: tones[node.id] === 'inserted' ? 'late' : undefined,
    }),
  );
  const last = nodes.at(-1);
  const head = marker(HEAD_ID, 'head', { x: -POINTER_CELL / 2, y: HEAD_TIP_Y }, 'down');
  // Its arrow is a real link, which can swing.
  delete head.pointing;
  const nullStart = last
    ? { x: last.x + COLUMN_PITCH - NODE.width / 2, y: last.y }
    : { x: head.x - 10, y: 0 };
  const shapes = [head, ...nodes, heading(NULL_ID, 'null', nullStart)];
  const pointers: Pointer[] = [state.head, ...state.line];

  if (waiting) {
    const prev = waiting.index > 0 ? nodes[waiting.index - 1] : undefined;
    const wraps = waiting.index % columns === 0 && waiting.index < nodes.length;
    const x = prev ? prev.x + (wraps ? -COLUMN_PITCH / 4 : COLUMN_PITCH / 2) : 0;
    shapes.push(nodeShape(waiting.node, { x, y: (prev?.y ?? 0) + WAITING_DROP }));
    if (tones[arrowOf(waiting.node)]) pointers.push(waiting.node);
  }

  const visited = nodes.find(({ id }) => id === cursor?.id);
  if (cursor && visited) {
    shapes.push(
      marker('cursor', cursor.name, { x: valueX(visited) - 2, y: boundsOf(visited).bottom }, 'up', {
        motion: { route: wrapping(straight, COLUMN_PITCH) },
      }),
    );
  }

  const filledColumns = clamp(nodes.length, 2, columns);
  return {
    shapes,
    links: arrowsOf(pointers, shapes, snapshot),
    room: {
      left: -NODE.width / 2 - CLEARANCE - 1,
      right: (filledColumns - 1) * COLUMN_PITCH + NODE.width / 2 + NULL_WIDTH,
      top: HEAD_TIP_Y - MARKER_BAND,
      bottom: Math.max(WAITING_DROP, (last?.y ?? 0) + MARKER_BAND) + NODE.height / 2,
    },
    focus: shapes.find(({ tone }) => tone === 'inserted') ?? nodes.findLast(({ tone }) => tone !== 'idle'),
  };
}
