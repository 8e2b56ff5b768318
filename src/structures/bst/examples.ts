import { callsWith } from '../core/calls';
import type { Example } from '../core/structure';

const setup = callsWith('insert', [50, 30, 70, 20, 60, 85, 10, 65]);

export const examples: Example[] = [
  { id: 'place', setup, play: [{ op: 'insert', value: 40 }] },
  { id: 'leaf', setup, play: [{ op: 'delete', value: 85 }] },
  { id: 'oneChild', setup, play: [{ op: 'delete', value: 20 }] },
  { id: 'twoChildren', setup, play: [{ op: 'delete', value: 50 }] },
  { id: 'worst', setup: callsWith('insert', [10, 20, 30, 40, 50]), play: [{ op: 'insert', value: 60 }] },
];
