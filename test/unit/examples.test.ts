import { structureOf, STRUCTURES } from '@/structures';
import { runExample, showcaseStep } from '@/structures/core/example';
import { runCalls } from '@/structures/core/runner';

import { hasReference } from '../support/reference';
import { viewOfState } from '../support/viewOf';

/** What each example's sentence promises. */
const PROMISES = {
  stack: {
    lastFirst: { outputs: [7] },
    reverse: { outputs: [3, 2, 1] },
    polish: { outputs: [4, 3, 2, 7], items: [14] },
    worst: { outputs: [64, 47, 31, 26, 9] },
  },
  queue: {
    firstFirst: { outputs: [12], items: [58, 5, 7] },
    order: { outputs: [1, 2, 3] },
    turns: { items: [3, 1, 2] },
    worst: { outputs: [26, 31, 47, 9] },
  },
  array: {
    makeRoom: { costs: [{ shifts: 3 }], shifted: [23, 16, 15] },
    jump: { costs: [{ visits: 1 }, { visits: 1 }] },
    closeGap: { items: [4, 15, 16, 23], shifted: [15, 16, 23] },
    append: { costs: [{ shifts: 0 }], closing: { value: 42 } },
    worst: { costs: [{ shifts: 8 }], closing: { value: 1, index: 0 } },
  },
  linkedList: {
    relink: { items: [3, 14, 20, 27, 41], lines: ['start', 'walk', 'create', 'point', 'swing', 'swing'] },
    bypass: { items: [3, 14, 41], costs: [{ links: 1 }] },
    ends: { items: [8, 14, 27, 41, 60], costs: [{ links: 2 }, { visits: 4 }] },
    worst: { costs: [{ comparisons: 8 }], closing: { value: 99 } },
  },
  bst: {
    place: { lines: ['left', 'right', 'loop', 'attach'], closing: { value: 40, parent: 30 } },
    leaf: { items: [50, 30, 20, 10, 70, 60, 65], lines: ['right', 'right', 'equal', 'leaf', 'leaf'] },
    oneChild: { items: [50, 30, 10, 70, 60, 65, 85], closing: { value: 20, child: 10 } },
    twoChildren: { items: [60, 30, 20, 10, 70, 65, 85] },
    worst: { items: [10, 20, 30, 40, 50, 60], costs: [{ comparisons: 5 }] },
  },
  heap: {
    upHeap: { items: [3, 5, 4, 9, 6, 12, 8] },
    downHeap: { outputs: [3], items: [5, 6, 8, 9, 12] },
    sort: { outputs: [2, 4, 7, 9] },
    rebuild: { mode: 'max', closing: { root: 12 } },
    worst: { costs: [{ swaps: 3 }], closing: { value: 1, index: 0 } },
  },
  hashTable: {
    collision: { closing: { key: 'ba', other: 'ab', bucket: 3 } },
    direct: { costs: [{ comparisons: 1 }], closing: { key: 'sun' } },
    replace: { size: 4, closing: { key: 'dog', value: 99 } },
    worst: { costs: [{ comparisons: 3 }] },
  },
  graph: {
    neighbours: { closing: { a: 'B', neighbours: ['A', 'C', 'E'] }, edges: expect.arrayContaining(['C-D']) },
    bothWays: { closing: { a: 'D', neighbours: ['A', 'C'] } },
    bridge: { edges: ['A-B', 'A-E', 'B-E', 'C-D'] },
    worst: { costs: [{ links: 5 }], size: 5 },
  },
};

const cases = STRUCTURES.filter(hasReference).flatMap(({ kind, examples }) =>
  examples.map(({ id }) => [kind, id]),
);

test.each(cases)('the %s example %s shows what it promises', (kind, id) => {
  const structure = structureOf(kind);
  const { state, traces, steps } = runExample(structure, id);
  expect({
    ...viewOfState(structure, state),
    size: structure.size(state),
    costs: traces.map((trace) => trace.steps.at(-1).cost),
    closing: steps.at(-1).say.args,
    lines: steps.flatMap(({ source }) => source?.line ?? []),
    shifted: steps.flatMap(({ say }) => say.args?.item ?? []),
  }).toMatchObject(PROMISES[kind][id]);
});

describe.each(STRUCTURES)('$kind', (structure) => {
  test('has three to five examples that run cleanly, the worst case among them', () => {
    const ids = structure.examples.map(({ id }) => id);
    expect([3, 4, 5]).toContain(ids.length);
    expect(ids).toContain('worst');
    expect(Object.keys(structure.texts.en.examples)).toEqual(ids);
    expect(showcaseStep(structure)).toHaveProperty('say');
    for (const { setup, play } of structure.examples) {
      const { outcomes } = runCalls(structure, structure.empty(), [...setup, ...play]);
      expect(outcomes.filter(({ result }) => result !== 'ok')).toEqual([]);
    }
  });

  test.each([0, 0.5, 0.999])('fills at random with no refusal (%d)', (draw) => {
    const { state, outcomes } = runCalls(
      structure,
      structure.empty(),
      structure.randomCalls(() => draw),
    );
    expect(outcomes.filter(({ result }) => result !== 'ok')).toEqual([]);
    expect(structure.size(state)).toBeGreaterThan(4);
  });
});
