import type { Entries } from './app';

/** Every operation, run in this order on the typical structure. */
export const OPERATIONS: Record<string, [op: string, entries?: Entries][]> = {
  stack: [['push', { value: 7 }], ['pop'], ['peek']],
  queue: [['enqueue', { value: 33 }], ['dequeue'], ['front']],
  array: [
    ['insert', { index: 4, value: 9 }],
    ['delete', { index: 5 }],
    ['get', { index: 3 }],
    ['set', { index: 6, value: 1 }],
  ],
  linkedList: [
    ['insertAt', { index: 2, value: 20 }],
    ['insertHead', { value: 8 }],
    ['deleteValue', { value: 14 }],
    ['search', { value: 3 }],
    ['insertTail', { value: 77 }],
  ],
  bst: [
    ['insert', { value: 40 }],
    ['delete', { value: 50 }],
    ['delete', { value: 20 }],
    ['delete', { value: 85 }],
    ['search', { value: 30 }],
    ...['preorder', 'inorder', 'postorder', 'levelorder'].map((mode): [string, Entries] => [
      'traverse',
      { mode },
    ]),
  ],
  heap: [['insert', { value: 1 }], ['extractTop'], ['setMode', { mode: 'max' }]],
  hashTable: [
    ['put', { key: 'ba', value: 2 }],
    ['get', { key: 'sun' }],
    ['remove', { key: 'dog' }],
  ],
  graph: [
    ['addNode'],
    ['addEdge', { a: 'F', b: 'C' }],
    ['showNeighbours', { a: 'B' }],
    ['removeEdge', { a: 'C', b: 'D' }],
    ['removeNode', { a: 'B' }],
  ],
};
