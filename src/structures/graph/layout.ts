import { CANVAS_MARGIN, keepInside } from '@/animation/camera';
import { clamp, type Bounds, type Size } from '@/animation/geometry';
import { arc } from '@/animation/routes';
import type { Link, Scene, SceneShape } from '@/animation/scene';

import type { LayoutContext, Snapshot } from '../core/structure';
import { element, heading, slot } from '../layout/shapes';
import { edgeId, LABELS, say, type Graph, type GraphCue } from './model';
import { arrange } from './ring';

const TITLE_HEIGHT = 20;
const NODE_GAP = 6;
/** An empty graph shows where its first nodes will go. */
const HINTED_NODES = 3;

const chipHeightFor = ({ width, height }: Size): number => clamp(Math.min(width, height) / 13, 22, 38);

/** One node's adjacency list, along the bottom of the canvas. */
function adjacencyRow(
  members: SceneShape[],
  title: string,
  room: Bounds,
  height: number,
): Pick<Scene, 'shapes' | 'links'> {
  const left = room.left + 4;
  const pitch = Math.min(height * 2, (room.right - left) / Math.max(members.length, LABELS.length / 2));
  const width = pitch * 0.66;
  const y = room.bottom - height / 2 - 2;
  const chips = members.map((node, index) =>
    element(
      `row.${index}.${node.id}`,
      node.label,
      { x: left + index * pitch + width / 2, y, width, height },
      {},
      {
        tone: node.tone,
        motion: { enterFrom: node, route: index === members.length - 1 ? arc(20) : undefined },
      },
    ),
  );
  return {
    shapes: [heading('row', title, { x: left, y: y - height / 2 - TITLE_HEIGHT / 2 - 2 }), ...chips],
    links: chips.slice(1).map((chip, index) => ({
      id: `${chips[index].id}.next`,
      look: 'arrow',
      tone: 'idle',
      ends: [chips[index].id, chip.id],
    })),
  };
}

/** The scene fills the canvas exactly, so its units are screen dp and a dragged node stays under the finger. */
export function layout(
  { state, tones, cue }: Snapshot<Graph, GraphCue>,
  { viewport, translate }: LayoutContext,
): Scene {
  const room = {
    left: CANVAS_MARGIN,
    top: CANVAS_MARGIN,
    right: viewport.width - CANVAS_MARGIN,
    bottom: viewport.height - CANVAS_MARGIN,
  };
  const chipHeight = chipHeightFor(viewport);
  const isEmpty = state.nodes.length === 0;
  const footer = isEmpty ? 0 : chipHeight + TITLE_HEIGHT + 2;
  const size = clamp(Math.min(viewport.width, viewport.height - footer) / 7, isEmpty ? 36 : 26, 64);
  const inset = size / 2 + NODE_GAP;
  const area = {
    left: room.left + inset,
    top: room.top + inset,
    right: room.right - inset,
    bottom: room.bottom - footer - size / 2,
  };
  const round = { width: size, height: size, radius: size / 2 };

  if (isEmpty) {
    const places = arrange(Array<null>(HINTED_NODES).fill(null), area, size);
    return {
      shapes: places.map((place, index) => slot(`hint.${index}`, { ...place, ...round }, tones, round)),
      links: places.map((_, index) => ({
        id: `hint.${index}`,
        look: 'dashed',
        tone: 'idle',
        ends: [`hint.${index}`, `hint.${(index + 1) % HINTED_NODES}`],
      })),
      room,
    };
  }

  const pins = state.nodes.map(
    ({ pin }) =>
      pin && keepInside({ x: pin.x * viewport.width, y: pin.y * viewport.height, ...round }, viewport),
  );
  const places = arrange(pins, area, size + NODE_GAP);
  const nodes = state.nodes.map(({ label }, index) =>
    element(label, label, { ...places[index], ...round }, tones, {
      ...round,
      fontSize: Math.max(13, Math.round(size * 0.38)),
    }),
  );
  const edges = state.edges.map((edge): Link => ({
    id: edgeId(edge),
    look: 'edge',
    tone: tones[edgeId(edge)] ?? 'idle',
    ends: edge.b === cue?.origin ? [edge.b, edge.a] : [edge.a, edge.b],
  }));
  if (!cue?.row) return { shapes: nodes, links: edges, room };

  const members = [cue.origin, ...cue.row].flatMap((label) => nodes.filter(({ id }) => id === label));
  const row = adjacencyRow(members, translate(say('row')), room, chipHeight);
  return { shapes: [...nodes, ...row.shapes], links: [...edges, ...row.links], room };
}
