import * as v from 'valibot';

import { messagesIn } from '@/i18n/message';

import { decodeWith, itemsSchema, valuesOf, type Item } from '../core/item';
import type { ElementInfo, Model } from '../core/structure';
import type { en } from './en';

export interface ArrayState {
  /** Null is the gap that moves along while elements shift. */
  cells: (Item | null)[];
}

export interface ArrayCue {
  /** The slot that the operation works on. */
  index: number;
  /** A value held outside that slot. */
  held?: Item;
  /** The value that has been read from it. */
  read?: number;
}

export const say = messagesIn<typeof en.say>('array.say');

const itemsOf = ({ cells }: ArrayState): Item[] => cells.filter((cell) => cell !== null);

const payloadSchema = v.pipe(
  v.object({ items: itemsSchema }),
  v.transform(({ items }): ArrayState => ({ cells: items })),
);

export const model: Model<ArrayState> = {
  empty: () => ({ cells: [] }),
  size: (state) => itemsOf(state).length,
  encode: (state) => ({ items: valuesOf(itemsOf(state)) }),
  decode: (payload) => decodeWith(payloadSchema, payload),
};

export function describe(state: ArrayState): ElementInfo[] {
  return itemsOf(state).map(({ id, value }, index) => ({
    id,
    description: say('item', { value, index }),
    inputs: { value, index },
  }));
}
