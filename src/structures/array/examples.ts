import type { Call } from '../core/operation';
import type { Example } from '../core/structure';

export const filledWith = (values: number[]): Call[] =>
  values.map((value, index) => ({ op: 'insert', index, value }));

const setup = filledWith([4, 8, 15, 16, 23]);

export const examples: Example[] = [
  { id: 'makeRoom', setup, play: [{ op: 'insert', index: 2, value: 9 }] },
  {
    id: 'jump',
    setup: filledWith([4, 8, 15, 16, 23, 42, 57, 61, 78, 90]),
    play: [
      { op: 'get', index: 1 },
      { op: 'get', index: 9 },
    ],
  },
  { id: 'closeGap', setup, play: [{ op: 'delete', index: 1 }] },
  { id: 'append', setup, play: [{ op: 'insert', index: 5, value: 42 }] },
  {
    id: 'worst',
    setup: filledWith([4, 8, 15, 16, 23, 42, 57, 61]),
    play: [{ op: 'insert', index: 0, value: 1 }],
  },
];
