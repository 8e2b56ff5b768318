import { callsWith, repeated } from '../core/calls';
import type { Example } from '../core/structure';

export const examples: Example[] = [
  {
    id: 'firstFirst',
    setup: callsWith('enqueue', [12, 58, 5]),
    play: [{ op: 'enqueue', value: 7 }, { op: 'dequeue' }],
  },
  { id: 'order', setup: [], play: [...callsWith('enqueue', [1, 2, 3]), ...repeated('dequeue', 3)] },
  {
    id: 'turns',
    setup: callsWith('enqueue', [1, 2, 3]),
    play: [1, 2].flatMap((value) => [{ op: 'dequeue' }, { op: 'enqueue', value }]),
  },
  { id: 'worst', setup: callsWith('enqueue', [26, 31, 47, 9]), play: repeated('dequeue', 4) },
];
