import { structureOf } from '@/structures';
import { runCalls } from '@/structures/core/runner';

import exercises from '../fixtures/exercises.json';
import { viewOfState } from '../support/viewOf';

test.each(exercises)('$id', ({ kind, ops, expect: expected, outputs = [], refusedOps = [] }) => {
  const structure = structureOf(kind);
  const { state, outcomes } = runCalls(structure, structure.empty(), ops);
  const view = viewOfState(structure, state);

  expect(view.items ?? view.buckets?.map((chain) => chain.map(({ key }) => key)) ?? view).toEqual(expected);
  expect(view.outputs ?? []).toEqual(outputs);
  expect(outcomes.flatMap(({ result }, index) => (result === 'ok' ? [] : [index]))).toEqual(refusedOps);
});
