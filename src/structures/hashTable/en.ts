import type { StructureTexts } from '../core/structure';

const lookUp = {
  sum: 'sum ← total of the key’s character codes',
  mod: 'b ← sum mod 8',
  loop: 'for each entry in bucket b',
  compare: '  if entry.key = key',
};

export const en = {
  name: 'Hash table',
  summary: 'A key jumps to its slot',
  emptyHint: 'Add a key to begin',
  buttons: { put: 'Put', get: 'Get', remove: 'Remove' },
  say: {
    empty: '**The table is empty:** no bucket holds a key. Put one in first.',
    full: '**The table is full:** it holds %{limit} keys. Remove one to make room.',
    codes: {
      one: '**Turn “%{key}” into a number:** its character code.',
      other: '**Turn “%{key}” into numbers:** a code for each character.',
    },
    sum: '**The codes add up to %{sum}.**',
    remainder: '**%{sum} mod 8 is %{bucket},** so this key belongs in bucket %{bucket}.',
    jump: '**“%{key}” jumps to bucket %{bucket},** skipping the other seven.',
    jumpToEmpty: '**“%{key}” jumps to bucket %{bucket},** which is empty.',
    differs: '**“%{other}” is not “%{key}”,** so move along the chain.',
    same: '**This key is “%{key}”:** a match.',
    stored: '**“%{key}” went into bucket %{bucket},** with nothing to compare.',
    chained: '**Collision:** “%{key}” shares bucket %{bucket}, so it chains on behind “%{other}”.',
    replaced: '**“%{key}” was already here,** so its value was replaced by %{value}.',
    cleared: '**“%{key}” was already here.** It is now stored with no value.',
    got: '**“%{key}” holds %{value}.** Only bucket %{bucket} was searched.',
    gotBare: '**“%{key}” is in bucket %{bucket},** stored with no value.',
    missing: '**“%{key}” is not in the table:** it could only be in bucket %{bucket}.',
    unlink: '**Unlink “%{key}”** from its chain.',
    removed: '**“%{key}” was removed** from bucket %{bucket}.',
    rule: 'bucket = (sum of character codes) mod 8',
    load: 'load %{load}',
    entry: 'Key %{key}, value %{value}, bucket %{bucket}, number %{place} in its chain',
    bareEntry: 'Key %{key}, no value, bucket %{bucket}, number %{place} in its chain',
  },
  code: {
    put: {
      ...lookUp,
      replace: '    entry.value ← value and stop',
      append: 'add a new entry to the end of bucket b',
    },
    get: { ...lookUp, answer: '    return entry.value', missing: 'return “not found”' },
    remove: { ...lookUp, unlink: '    unlink entry and stop', missing: 'report “not found”' },
  },
  examples: {
    collision: { title: 'A collision', watch: '“ba” has the same sum as “ab”, so both land in bucket 3.' },
    direct: {
      title: 'Straight to the answer',
      watch: 'The key itself says where to look: one comparison finds “sun”.',
    },
    replace: {
      title: 'The same key again',
      watch: 'A second put of “dog” changes its value and adds no entry.',
    },
    worst: {
      title: 'Worst case: one chain',
      watch: '“tea”, “eat” and “ate” all collide, so the last takes 3 comparisons.',
    },
  },
} satisfies StructureTexts;
