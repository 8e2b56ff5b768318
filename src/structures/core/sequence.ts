import * as v from 'valibot';

import { decodeWith, itemsSchema, outputsSchema, valuesOf, type Item } from './item';
import type { Model } from './structure';

/** The state of a stack or queue: items in order, and what has come out. */
export interface Sequence {
  items: Item[];
  outputs: Item[];
}

const payloadSchema = v.object({ items: itemsSchema, outputs: outputsSchema });

export const sequenceModel: Model<Sequence> = {
  empty: () => ({ items: [], outputs: [] }),
  size: ({ items }) => items.length,
  encode: ({ items, outputs }) => ({ items: valuesOf(items), outputs: valuesOf(outputs) }),
  decode: (payload) => decodeWith(payloadSchema, payload),
};
