import { draw, repeated } from '../core/calls';
import type { Call } from '../core/operation';
import type { Example, Random } from '../core/structure';
import { LABELS } from './model';

const RANDOM_NODES = 6;

const graphOf = (nodes: number, pairs: string[]): Call[] => [
  ...repeated('addNode', nodes),
  ...pairs.map(([a, b]) => ({ op: 'addEdge', a, b })),
];

const allPairs = (nodes: number): string[] =>
  LABELS.slice(0, nodes).flatMap((a, index) => LABELS.slice(index + 1, nodes).map((b) => a + b));

export const randomCalls = (random: Random): Call[] =>
  graphOf(RANDOM_NODES, draw(allPairs(RANDOM_NODES), random));

const setup = graphOf(5, ['AB', 'AE', 'BC', 'BE', 'CD']);

export const examples: Example[] = [
  { id: 'neighbours', setup, play: [{ op: 'showNeighbours', a: 'B' }] },
  {
    id: 'bothWays',
    setup,
    play: [
      { op: 'addEdge', a: 'A', b: 'D' },
      { op: 'showNeighbours', a: 'D' },
    ],
  },
  { id: 'bridge', setup, play: [{ op: 'removeEdge', a: 'B', b: 'C' }] },
  { id: 'worst', setup: graphOf(6, allPairs(6)), play: [{ op: 'removeNode', a: 'A' }] },
];
