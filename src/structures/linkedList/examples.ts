import { callsWith } from '../core/calls';
import type { Example } from '../core/structure';

const setup = callsWith('insertTail', [3, 14, 27, 41]);

export const examples: Example[] = [
  { id: 'relink', setup, play: [{ op: 'insertAt', index: 2, value: 20 }] },
  { id: 'bypass', setup, play: [{ op: 'deleteValue', value: 27 }] },
  {
    id: 'ends',
    setup: setup.slice(1),
    play: [
      { op: 'insertHead', value: 8 },
      { op: 'insertTail', value: 60 },
    ],
  },
  {
    id: 'worst',
    setup: callsWith('insertTail', [3, 14, 27, 41, 58, 62, 75, 90]),
    play: [{ op: 'search', value: 99 }],
  },
];
