import * as v from 'valibot';

import { messagesIn, type Message } from '@/i18n/message';

import { decodeWith, ITEM_CAPACITY, newId, valueSchema } from '../core/item';
import type { ElementInfo, Model } from '../core/structure';
import { parseKey } from '../input/parse';
import type { en } from './en';

export const BUCKET_COUNT = 8;

export interface Entry {
  id: string;
  key: string;
  value: number | null;
}

export interface HashTable {
  buckets: Entry[][];
}

export interface HashCue {
  /** The key whose hash is written out, and how far the working has got. */
  working: { key: string; upTo: 'codes' | 'sum' | 'remainder' };
  /** The key on its way: under the working, or over a place in a chain (−1 is the bucket itself). */
  probe?: { entry: Entry; over?: { bucket: number; position: number } };
}

export const say = messagesIn<typeof en.say>('hashTable.say');

export const codesOf = (key: string): number[] => [...key].map((character) => character.codePointAt(0) ?? 0);
export const sumOf = (key: string): number => codesOf(key).reduce((sum, code) => sum + code, 0);
export const hashOf = (key: string): number => sumOf(key) % BUCKET_COUNT;

export const bucketId = (index: number): string => `bucket.${index}`;

const size = ({ buckets }: HashTable): number => buckets.flat().length;

function isCleanKey(key: string): boolean {
  const parsed = parseKey(key);
  return 'value' in parsed && parsed.value === key;
}

const chainSchema = v.pipe(
  v.array(v.pipe(v.string(), v.check(isCleanKey))),
  v.check((keys) => new Set(keys).size === keys.length),
);

const payloadSchema = v.pipe(
  v.object({
    buckets: v.pipe(
      v.array(chainSchema),
      v.length(BUCKET_COUNT),
      v.check((buckets) => buckets.flat().length <= ITEM_CAPACITY),
      v.everyItem((keys, bucket) => keys.every((key) => hashOf(key) === bucket)),
    ),
    values: v.optional(v.pipe(v.array(v.array(v.nullable(valueSchema))), v.length(BUCKET_COUNT))),
  }),
  v.check(({ buckets, values = [] }) => values.every((row, bucket) => row.length === buckets[bucket].length)),
  v.transform(({ buckets, values }): HashTable => ({
    buckets: buckets.map((keys, bucket) =>
      keys.map((key, position) => ({ id: newId(), key, value: values?.[bucket][position] ?? null })),
    ),
  })),
);

export const model: Model<HashTable> = {
  empty: () => ({ buckets: Array.from({ length: BUCKET_COUNT }, () => []) }),
  size,
  encode: ({ buckets }) => ({
    buckets: buckets.map((chain) => chain.map(({ key }) => key)),
    values: buckets.map((chain) => chain.map(({ value }) => value)),
  }),
  decode: (payload) => decodeWith(payloadSchema, payload),
};

export function describe({ buckets }: HashTable): ElementInfo[] {
  return buckets.flatMap((chain, bucket) =>
    chain.map(({ id, key, value }, position) => {
      const inputs = { key, ...(value !== null && { value }) };
      const description = say(value === null ? 'bareEntry' : 'entry', {
        ...inputs,
        bucket,
        place: position + 1,
      });
      return { id, description, inputs };
    }),
  );
}

export const fact = (table: HashTable): Message =>
  say('load', { load: (size(table) / BUCKET_COUNT).toFixed(2) });
