import { ITEM_CAPACITY, newId } from '../core/item';
import type { Beat, Inputs, Operation, Script } from '../core/operation';
import {
  bucketId,
  codesOf,
  hashOf,
  model,
  say,
  sumOf,
  type Entry,
  type HashCue,
  type HashTable,
} from './model';

const worked = (key: string): HashCue => ({ working: { key, upTo: 'remainder' } });

/** Shows the working, and returns the key's bucket. */
function* hash(entry: Entry, tone: 'inserted' | 'idle'): Script<HashCue, number> {
  const { key } = entry;
  const [codes, sum, bucket] = [codesOf(key), sumOf(key), hashOf(key)];
  const upTo = (stage: HashCue['working']['upTo']): HashCue => ({
    working: { key, upTo: stage },
    probe: { entry },
  });

  yield {
    say: say('codes', { key, count: codes.length }),
    line: 'sum',
    mark: { [entry.id]: tone },
    cost: { comparisons: 0 },
    cue: upTo('codes'),
    brief: true,
  };
  if (codes.length > 1) yield { say: say('sum', { sum }), line: 'sum', cue: upTo('sum'), brief: true };
  yield {
    say: say('remainder', { sum, bucket }),
    line: 'mod',
    mark: { [bucketId(bucket)]: 'active' },
    cue: upTo('remainder'),
  };
  return bucket;
}

/** Hashes the probe's key and compares it along its chain. Returns the entry with that key. */
function* lookUp(
  { buckets }: HashTable,
  probe: Entry,
  tone: 'inserted' | 'idle',
): Script<HashCue, Entry | undefined> {
  const { key } = probe;
  const bucket = yield* hash(probe, tone);
  const chain = buckets[bucket];
  const over = (position: number): HashCue => ({
    ...worked(key),
    probe: { entry: probe, over: { bucket, position } },
  });
  yield {
    say: say(chain.length > 0 ? 'jump' : 'jumpToEmpty', { key, bucket }),
    line: 'loop',
    cue: over(-1),
    brief: true,
  };

  for (const [position, entry] of chain.entries()) {
    const isMatch = entry.key === key;
    yield {
      say: isMatch ? say('same', { key }) : say('differs', { key, other: entry.key }),
      line: 'compare',
      mark: { [entry.id]: isMatch ? 'active' : 'visited' },
      light: { [entry.id]: 'active' },
      cost: { comparisons: 1 },
      cue: over(position),
    };
    if (isMatch) return entry;
  }
  return undefined;
}

const missing = (key: string): Beat<HashCue> => ({
  say: say('missing', { key, bucket: hashOf(key) }),
  line: 'missing',
  cue: worked(key),
});

function* put(table: HashTable, { key, value }: Pick<Inputs, 'key'> & Partial<Inputs>): Script<HashCue> {
  const bucket = hashOf(key);
  const chain = table.buckets[bucket];
  if (model.size(table) === ITEM_CAPACITY && !chain.some((entry) => entry.key === key)) return 'full';

  const entry: Entry = { id: newId(), key, value: value ?? null };
  const existing = yield* lookUp(table, entry, 'inserted');
  if (existing) {
    chain[chain.indexOf(existing)] = entry;
    yield {
      say: value === undefined ? say('cleared', { key }) : say('replaced', { key, value }),
      line: 'replace',
      cue: worked(key),
    };
    return;
  }

  const ahead = chain.at(-1);
  chain.push(entry);
  yield {
    say: ahead ? say('chained', { key, bucket, other: ahead.key }) : say('stored', { key, bucket }),
    line: 'append',
    cue: worked(key),
  };
}

function* get(table: HashTable, { key }: Inputs): Script<HashCue> {
  const entry = yield* lookUp(table, { id: newId(), key, value: null }, 'idle');
  if (!entry) return yield missing(key);
  const { value } = entry;
  const bucket = hashOf(key);
  yield {
    say: value === null ? say('gotBare', { key, bucket }) : say('got', { key, value, bucket }),
    line: 'answer',
    cue: worked(key),
  };
}

function* remove(table: HashTable, { key }: Inputs): Script<HashCue> {
  const entry = yield* lookUp(table, { id: newId(), key, value: null }, 'idle');
  if (!entry) {
    yield missing(key);
    return 'failed';
  }
  yield {
    say: say('unlink', { key }),
    line: 'unlink',
    mark: { [entry.id]: 'removed' },
    cue: worked(key),
    brief: true,
  };

  const bucket = hashOf(key);
  table.buckets[bucket] = table.buckets[bucket].filter((other) => other !== entry);
  yield { say: say('removed', { key, bucket }), line: 'unlink', cue: worked(key) };
}

export const operations: Operation<HashTable, HashCue>[] = [
  { name: 'put', inputs: ['key', 'value'], optional: 'value', bigO: 'O(1)', isAverage: true, run: put },
  { name: 'get', inputs: ['key'], bigO: 'O(1)', isAverage: true, whenEmpty: 'shake', run: get },
  { name: 'remove', inputs: ['key'], bigO: 'O(1)', isAverage: true, whenEmpty: 'shake', run: remove },
];
