import * as v from 'valibot';

import { messagesIn } from '@/i18n/message';

import { decodeWith, itemsSchema, outputsSchema, valuesOf } from '../core/item';
import type { Sequence } from '../core/sequence';
import type { ElementInfo, Model } from '../core/structure';
import type { en } from './en';

export const MODES = ['min', 'max'] as const;
export type Mode = (typeof MODES)[number];

export interface Heap extends Sequence {
  mode: Mode;
}

export interface HeapCue {
  /** The root has been taken out, so `items` starts at index 1. */
  isRootVacant?: boolean;
  /** The two indices being compared or swapped. */
  pair?: [number, number];
  /** The ids of the items that change slots. */
  moving?: string[];
}

export const say = messagesIn<typeof en.say>('heap.say');

export const parentOf = (index: number): number => Math.floor((index - 1) / 2);
export const leftOf = (index: number): number => 2 * index + 1;
export const rightOf = (index: number): number => 2 * index + 2;
export const getDepth = (index: number): number => Math.floor(Math.log2(index + 1));

/** Strict, so that equal values never swap. */
export const belongsAbove = (mode: Mode, a: number, b: number): boolean => (mode === 'min' ? a < b : a > b);

/** The id of an item's second shape, in the array view. */
export const cellOf = (id: string): string => `${id}.cell`;

const payloadSchema = v.pipe(
  v.object({ items: itemsSchema, mode: v.picklist(MODES), outputs: outputsSchema }),
  v.check(({ items, mode }) =>
    items.every(
      ({ value }, index) => index === 0 || !belongsAbove(mode, value, items[parentOf(index)].value),
    ),
  ),
);

export const model: Model<Heap> = {
  empty: (previous) => ({ items: [], outputs: [], mode: previous?.mode ?? 'min' }),
  size: ({ items }) => items.length,
  encode: ({ items, mode, outputs }) => ({ items: valuesOf(items), mode, outputs: valuesOf(outputs) }),
  decode: (payload) => decodeWith(payloadSchema, payload),
};

export function describe({ items }: Heap): ElementInfo[] {
  return items.map(({ id, value }, index) => ({
    id,
    twinId: cellOf(id),
    description:
      index === 0
        ? say('root', { value })
        : say(index === leftOf(parentOf(index)) ? 'leftChild' : 'rightChild', {
            value,
            index,
            parent: items[parentOf(index)].value,
          }),
    inputs: { value },
  }));
}
