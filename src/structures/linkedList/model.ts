import * as v from 'valibot';

import { messagesIn } from '@/i18n/message';

import { decodeWith, ITEM_CAPACITY, newItem, valueSchema, type Item } from '../core/item';
import type { ElementInfo, Model } from '../core/structure';
import type { en } from './en';

/** Anything with an arrow of its own: a node, or the head pointer. */
export interface Pointer {
  id: string;
  next: ListNode | null;
}

export interface ListNode extends Item, Pointer {}

export interface List {
  head: Pointer;
  /** The nodes as they are drawn, which stays put while the arrows are half changed. */
  line: ListNode[];
}

export interface ListCue {
  cursor?: { name: 'node' | 'prev'; id: string };
  /** A new node that waits off the line, in front of the node at `index`. */
  waiting?: { node: ListNode; index: number };
}

export const HEAD_ID = 'head';

export const say = messagesIn<typeof en.say>('linkedList.say');

export const arrowOf = (pointer: Pointer): string => `${pointer.id}.next`;

function listOf(values: number[]): List {
  const line = values.reduceRight<ListNode[]>(
    (rest, value) => [{ ...newItem(value), next: rest.at(0) ?? null }, ...rest],
    [],
  );
  return { head: { id: HEAD_ID, next: line.at(0) ?? null }, line };
}

const pointerSchema = v.nullable(v.string());
const payloadSchema = v.object({
  head: pointerSchema,
  nodes: v.pipe(
    v.array(v.object({ id: v.string(), value: valueSchema, next: pointerSchema })),
    v.maxLength(ITEM_CAPACITY),
  ),
});

export const model: Model<List> = {
  empty: () => listOf([]),
  size: ({ line }) => line.length,

  encode({ line }) {
    const idAt = (index: number): string | null => (index < line.length ? `n${index}` : null);
    return {
      nodes: line.map(({ value }, index) => ({ id: idAt(index), value, next: idAt(index + 1) })),
      head: idAt(0),
    };
  },

  decode(payload) {
    const stored = decodeWith(payloadSchema, payload);
    if (!stored) return null;
    // Each node can be reached once, so a cycle ends at a missing node.
    const unreached = new Map(stored.nodes.map((node) => [node.id, node]));
    const values: number[] = [];
    for (let id = stored.head; id !== null;) {
      const node = unreached.get(id);
      if (!node) return null;
      unreached.delete(id);
      values.push(node.value);
      id = node.next;
    }
    return values.length === stored.nodes.length ? listOf(values) : null;
  },
};

export function describe({ line }: List): ElementInfo[] {
  return line.map(({ id, value, next }, index) => ({
    id,
    description: next ? say('node', { value, index, next: next.value }) : say('lastNode', { value, index }),
    inputs: { value, index },
  }));
}
