import { callsWith, repeated } from '../core/calls';
import type { Example } from '../core/structure';

export const examples: Example[] = [
  { id: 'lastFirst', setup: callsWith('push', [12, 58, 5]), play: [{ op: 'push', value: 7 }, { op: 'pop' }] },
  { id: 'reverse', setup: [], play: [...callsWith('push', [1, 2, 3]), ...repeated('pop', 3)] },
  {
    id: 'polish',
    setup: [],
    play: [
      ...callsWith('push', [3, 4]),
      ...repeated('pop', 2),
      ...callsWith('push', [3 + 4, 2]),
      ...repeated('pop', 2),
      { op: 'push', value: (3 + 4) * 2 },
    ],
  },
  { id: 'worst', setup: callsWith('push', [9, 26, 31, 47, 64]), play: repeated('pop', 5) },
];
