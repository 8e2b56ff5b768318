import type { StructureTexts } from '../core/structure';

const locate = { check: 'if i is outside 0 … n − 1: refuse', locate: 'slot ← start of a + i × slot size' };

export const en = {
  name: 'Array',
  summary: 'Jump straight to any index',
  emptyHint: 'Add a value to begin',
  buttons: { insert: 'Insert', delete: 'Delete', get: 'Get', set: 'Set' },
  say: {
    empty: '**The array is empty.** Insert a value first.',
    full: '**The array is full:** it holds %{limit}. Delete a value to make room.',
    occupied: '**Index %{index} is taken,** so %{value} waits while room is made from the end.',
    free: '**Index %{index} is free,** just past the end.',
    shiftRight: '**Shift %{item} from index %{from} to %{to}.** That frees index %{from}.',
    shiftLeft: '**Shift %{item} from index %{from} to %{to}** to close the gap.',
    inserted: {
      one: '**%{value} went in at index %{index},** after 1 shift.',
      other: '**%{value} went in at index %{index},** after %{count} shifts.',
    },
    appended: '**%{value} went in at index %{index}.** At the end, nothing has to shift.',
    takeOut: '**Take %{value} out of index %{index}.** Its slot is now empty.',
    deleted: {
      one: '**%{value} was deleted.** Closing the gap took 1 shift.',
      other: '**%{value} was deleted.** Closing the gap took %{count} shifts.',
    },
    deletedLast: '**%{value} was deleted.** It was last, so nothing had to shift.',
    jump: '**Jump straight to index %{index}.** Its place is calculated.',
    got: '**Index %{index} holds %{value}:** one jump, no search.',
    replaced: '**%{value} replaced %{old} at index %{index}.** Nothing else moved.',
    item: '%{value}, index %{index}',
  },
  code: {
    insert: {
      loop: 'for j from n − 1 down to i',
      shift: '  a[j + 1] ← a[j]',
      store: 'a[i] ← value',
      grow: 'n ← n + 1',
    },
    delete: {
      take: 'take out a[i]',
      loop: 'for j from i + 1 to n − 1',
      shift: '  a[j − 1] ← a[j]',
      shrink: 'n ← n − 1',
    },
    get: { ...locate, read: 'return the value in slot' },
    set: { ...locate, write: 'write value into slot' },
  },
  examples: {
    makeRoom: { title: 'Make room', watch: 'Three values shift right, last one first, before 9 can go in.' },
    jump: { title: 'Random access', watch: 'Index 9 is no further away than index 1: one jump each.' },
    closeGap: { title: 'Close the gap', watch: 'When 8 goes, the three values after it shift left.' },
    append: { title: 'Best case: the end', watch: 'Adding 42 at the end shifts nothing.' },
    worst: { title: 'Worst case: the front', watch: 'To put 1 at index 0, all 8 values must shift.' },
  },
} satisfies StructureTexts;
