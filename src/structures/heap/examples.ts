import { callsWith, repeated } from '../core/calls';
import type { Example } from '../core/structure';

const setup = callsWith('insert', [3, 5, 8, 9, 6, 12]);

export const examples: Example[] = [
  { id: 'upHeap', setup, play: [{ op: 'insert', value: 4 }] },
  { id: 'downHeap', setup, play: [{ op: 'extractTop' }] },
  { id: 'sort', setup: callsWith('insert', [7, 2, 9, 4]), play: repeated('extractTop', 4) },
  { id: 'rebuild', setup, play: [{ op: 'setMode', mode: 'max' }] },
  {
    id: 'worst',
    setup: callsWith('insert', [3, 5, 8, 9, 6, 12, 20, 15, 11]),
    play: [{ op: 'insert', value: 1 }],
  },
];
