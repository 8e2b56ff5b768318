import type { Link, Scene } from '@/animation/scene';

import { slot } from './shapes';

const NODE = { width: 32, height: 32, radius: 16 };
const PITCH = { x: 44, y: 50 };

/** An empty tree: the dashed places of a root and its two children. */
export function sapling(rootId: string): Scene {
  const children = [-PITCH.x, PITCH.x].map((x) => slot(`hint.${x}`, { x, y: PITCH.y, ...NODE }, {}, NODE));
  return {
    shapes: [slot(rootId, { x: 0, y: 0, ...NODE }, {}, NODE), ...children],
    links: children.map(({ id }): Link => ({ id, look: 'dashed', tone: 'idle', ends: [rootId, id] })),
    room: { left: -2 * PITCH.x, right: 2 * PITCH.x, top: -NODE.height, bottom: PITCH.y + NODE.height },
  };
}
