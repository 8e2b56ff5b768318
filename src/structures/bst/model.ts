import * as v from 'valibot';

import { messagesIn, type Message } from '@/i18n/message';

import { decodeWith, newItem, valueSchema, type Item } from '../core/item';
import type { ElementInfo, Model } from '../core/structure';
import type { en } from './en';

export const CAPACITY = 15;

export const SIDES = ['left', 'right'] as const;
export type Side = (typeof SIDES)[number];

export interface TreeNode extends Item {
  left: TreeNode | null;
  right: TreeNode | null;
}

export interface Tree {
  root: TreeNode | null;
}

export interface TreeCue {
  /** A value that hovers over a node, or over the vacancy. */
  visitor?: { item: Item; over: string; comparison?: string };
  /** The empty place that a walk ended at. */
  vacancy?: { parentId: string; side: Side };
  /** The node that the visitor is a copy of. */
  copiedFrom?: string;
  /** The nodes that a traversal has listed so far. */
  listed?: Item[];
  isComplete?: boolean;
}

export const VACANCY_ID = 'vacancy';

export const say = messagesIn<typeof en.say>('bst.say');

export const edgeOf = (parent: { id: string }, side: Side): string => `${parent.id}.${side}`;

export const inPreorder = (node: TreeNode | null): TreeNode[] =>
  node ? [node, ...inPreorder(node.left), ...inPreorder(node.right)] : [];

/** Counted in edges, so a lone root has height 0. */
const heightOf = (node: TreeNode | null): number =>
  node ? 1 + Math.max(heightOf(node.left), heightOf(node.right)) : -1;

const childSchema = v.nullable(v.string());
const payloadSchema = v.object({
  root: childSchema,
  nodes: v.pipe(
    v.array(v.object({ id: v.string(), value: valueSchema, left: childSchema, right: childSchema })),
    v.maxLength(CAPACITY),
  ),
});

export const model: Model<Tree> = {
  empty: () => ({ root: null }),
  size: ({ root }) => inPreorder(root).length,

  encode({ root }) {
    const nodes = inPreorder(root);
    const idOf = (node: TreeNode | null): string | null => node && `n${nodes.indexOf(node)}`;
    return {
      nodes: nodes.map((node) => ({
        id: idOf(node),
        value: node.value,
        left: idOf(node.left),
        right: idOf(node.right),
      })),
      root: idOf(root),
    };
  },

  decode(payload) {
    const stored = decodeWith(payloadSchema, payload);
    if (!stored) return null;
    let isSound = true;
    // The range narrows at each level, so a cycle or a shared node shows up as a value out of order.
    const grow = (id: string | null, above: number, below: number): TreeNode | null => {
      if (id === null) return null;
      const node = stored.nodes.find((candidate) => candidate.id === id);
      if (!node || node.value <= above || node.value >= below) {
        isSound = false;
        return null;
      }
      return {
        ...newItem(node.value),
        left: grow(node.left, above, node.value),
        right: grow(node.right, node.value, below),
      };
    };
    const root = grow(stored.root, -Infinity, Infinity);
    return isSound && inPreorder(root).length === stored.nodes.length ? { root } : null;
  },
};

export function describe({ root }: Tree): ElementInfo[] {
  const nodes = inPreorder(root);
  return nodes.map((node) => {
    const { id, value } = node;
    const parent = nodes.find(({ left, right }) => left === node || right === node);
    const description = parent
      ? say(parent.left === node ? 'leftChild' : 'rightChild', { value, parent: parent.value })
      : say('root', { value });
    return { id, description, inputs: { value } };
  });
}

export function fact({ root }: Tree): Message | undefined {
  return root ? say('height', { height: heightOf(root) }) : undefined;
}
