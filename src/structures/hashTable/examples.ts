import type { Call } from '../core/operation';
import type { Example } from '../core/structure';

export const putting = (keys: string[]): Call[] =>
  keys.map((key, index) => ({ op: 'put', key, value: index + 1 }));

const setup = putting(['cat', 'dog', 'sun', 'ab']);

export const examples: Example[] = [
  { id: 'collision', setup, play: [{ op: 'put', key: 'ba', value: 5 }] },
  { id: 'direct', setup, play: [{ op: 'get', key: 'sun' }] },
  { id: 'replace', setup, play: [{ op: 'put', key: 'dog', value: 99 }] },
  { id: 'worst', setup: putting(['tea', 'eat', 'ate']), play: [{ op: 'get', key: 'ate' }] },
];
