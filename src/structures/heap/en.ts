import type { StructureTexts } from '../core/structure';

const siftDown = {
  pick: '  c ← the child that belongs higher',
  compare: '  if a[i] and a[c] are in order: stop',
  swap: '  swap a[i] and a[c]; i ← c',
};
const done = 'the heap is in order';

export const en = {
  name: 'Heap',
  summary: 'The min or max stays on top',
  emptyHint: 'Add a value to begin',
  companion: 'Heap sort',
  buttons: { insert: 'Insert', extractTop: 'Extract top', setMode: 'Heap order', min: 'Min', max: 'Max' },
  say: {
    empty: '**The heap is empty,** so it has no top. Insert a value first.',
    full: '**The heap is full:** it holds %{limit}. Extract the top to make room.',
    first: '**%{value} became the root,** as the heap was empty.',
    append: '**%{value} starts at the end,** index %{index}, so the tree has no gaps.',
    minRises: '**%{value} is smaller than its parent %{parent},** so it must go up.',
    maxRises: '**%{value} is larger than its parent %{parent},** so it must go up.',
    minRests: '**%{value} is not smaller than its parent %{parent},** so it stops here.',
    maxRests: '**%{value} is not larger than its parent %{parent},** so it stops here.',
    swap: '**Swap %{rising} and %{sinking},** at indices %{child} and %{parent}.',
    stayed: '**%{value} stayed at index %{index}.** No swap was needed.',
    climbed: {
      one: '**%{value} rose to index %{index}** in 1 swap.',
      other: '**%{value} rose to index %{index}** in %{count} swaps.',
    },
    reachedRoot: {
      one: '**%{value} rose to the root** in 1 swap.',
      other: '**%{value} rose to the root** in %{count} swaps.',
    },
    minTake: '**Take %{value} from the root:** the smallest value is always there.',
    maxTake: '**Take %{value} from the root:** the largest value is always there.',
    tookLast: '**%{value} came out,** and the heap is now empty.',
    fillRoot: '**The last value, %{last}, fills the root,** so the tree has no gaps.',
    minChild: 'Of the children %{left} and %{right}, **%{child} is smaller.**',
    maxChild: 'Of the children %{left} and %{right}, **%{child} is larger.**',
    tie: '**Both children are %{child},** so take the left one.',
    minSinks: '**%{value} is larger than its child %{child},** so it must go down.',
    maxSinks: '**%{value} is smaller than its child %{child},** so it must go down.',
    minStays: '**%{value} is not larger than its child %{child},** so it stops here.',
    maxStays: '**%{value} is not smaller than its child %{child},** so it stops here.',
    minExtracted: '**%{value} came out.** The next smallest, %{root}, is now the root.',
    maxExtracted: '**%{value} came out.** The next largest, %{root}, is now the root.',
    minRule: '**Now a min-heap:** no parent may be larger than its children.',
    maxRule: '**Now a max-heap:** no parent may be smaller than its children.',
    repair: '**Check %{value} at index %{index},** working back towards the root.',
    minRebuilt: '**Rebuilt as a min-heap.** The smallest value, %{root}, is the root.',
    maxRebuilt: '**Rebuilt as a max-heap.** The largest value, %{root}, is the root.',
    array: 'Array',
    outputs: 'Extracted',
    root: '%{value}, index 0, root',
    leftChild: '%{value}, index %{index}, left child of %{parent}',
    rightChild: '%{value}, index %{index}, right child of %{parent}',
  },
  code: {
    insert: {
      append: 'i ← n; a[i] ← value; n ← n + 1',
      loop: 'while i has a parent p',
      compare: '  if a[p] and a[i] are in order: stop',
      swap: '  swap a[i] and a[p]; i ← p',
      done,
    },
    extractTop: {
      take: 'top ← a[0]',
      fill: 'move the last value to a[0]; i ← 0',
      loop: 'while i has a child',
      ...siftDown,
      done: 'return top',
    },
    setMode: {
      rule: 'switch between min and max',
      loop: 'for each parent i, last first, repeat',
      ...siftDown,
      done,
    },
  },
  examples: {
    upHeap: { title: 'Up-heap', watch: '4 starts at the end, passes 8 and stops under 3.' },
    downHeap: {
      title: 'Down-heap',
      watch: '3 leaves. 12 fills the root, then sinks past the smaller child each time.',
    },
    sort: {
      title: 'Sorting with a heap',
      watch: 'Keep taking the top, and the values come out sorted: 2, 4, 7, 9.',
    },
    rebuild: {
      title: 'From min to max',
      watch: 'Each parent sinks in turn, from the bottom up, until 12 is on top.',
    },
    worst: {
      title: 'Worst case: a new minimum',
      watch: '1 climbs all the way to the root, yet that is only 3 swaps.',
    },
  },
} satisfies StructureTexts;
