import fc from 'fast-check';

import { translators } from '@/i18n/translator';
import { structureOf, STRUCTURES } from '@/structures';
import { callsWith, repeated } from '@/structures/core/calls';
import { listingOf } from '@/structures/core/listing';
import { isRefusal, runCall, runCalls } from '@/structures/core/runner';

import { upTo } from '../../dev/driver/payloads';
import { anyCalls, runs } from '../support/arbitraries';
import { tracesOf } from '../support/reels';
import { applyTo, hasReference } from '../support/reference';
import { viewOfState } from '../support/viewOf';

const withoutZeros = (cost = {}) => Object.fromEntries(Object.entries(cost).filter(([, count]) => count > 0));

describe.each(STRUCTURES.filter(hasReference))('$kind', (structure) => {
  test('agrees with the reference model on every result, refusal and cost', () => {
    const agrees = (calls) => {
      let state = structure.empty();
      const view = viewOfState(structure, state);
      for (const call of calls) {
        const outcome = runCall(structure, state, call);
        const expected = applyTo(view, structure.kind, call);
        state = outcome.state ?? state;
        expect(isRefusal(outcome) ? 'refused' : outcome.result).toBe(expected.outcome);
        expect(viewOfState(structure, state)).toEqual(view);
        expect(withoutZeros(outcome.steps?.at(-1).cost)).toEqual(withoutZeros(expected.cost));
      }
    };
    fc.assert(fc.property(anyCalls(structure), agrees), runs(40));
  });
});

describe.each(STRUCTURES)('$kind', (structure) => {
  const forEveryTrace = (check) =>
    fc.assert(
      fc.property(anyCalls(structure), (calls) => tracesOf(structure, calls).forEach(check)),
      runs(8),
    );

  test('keeps its rules, so that every result can be saved and read back', () => {
    forEveryTrace(({ state }) => {
      const payload = JSON.parse(JSON.stringify(structure.encode(state)));
      expect(structure.size(state)).toBeLessThanOrEqual(structure.capacity);
      expect(structure.encode(structure.decode(payload))).toEqual(payload);
    });
  });

  test('never changes the state that it is given', () => {
    forEveryTrace(({ state, call }) => {
      const before = JSON.stringify(state);
      runCall(structure, state, call);
      expect(JSON.stringify(state)).toBe(before);
    });
  });

  test.each(['en', 'ja'])('has a whole sentence and a code line in %s for every step', (locale) => {
    const texts = structure.texts[locale];
    forEveryTrace(({ steps, state }) => {
      const descriptions = structure.describe(state).map(({ description }) => description);
      for (const { key, args = {} } of [...steps.map(({ say }) => say), ...descriptions]) {
        const template = JSON.stringify(texts.say[key.split('.').at(-1)]);
        const unfilled = [...template.matchAll(/%\{(\w+)\}/g)].filter(([, name]) => args[name] === undefined);
        expect([key, ...unfilled.map(([placeholder]) => placeholder)]).toEqual([key]);
        expect(translators[locale].plain({ key, args })).not.toBe('');
      }
      for (const { source } of steps) expect(listingOf(texts, source.call)).toHaveProperty(source.line);
    });
  });
});

const lastOf = (kind, calls) => runCalls(structureOf(kind), structureOf(kind).empty(), calls).outcomes.at(-1);
const appended = (count) => upTo(count).map((index) => ({ op: 'insert', index, value: index }));
const BALANCED = [8, 4, 12, 2, 6, 10, 14, 1, 3, 5, 7, 9, 11, 13, 15];
const oneBucket = upTo(12).map((index) => ({ op: 'put', key: String.fromCharCode(33 + index * 8) }));

test.each([
  ['array', appended(11), { op: 'insert', index: 11, value: 0 }, {}],
  ['array', appended(11), { op: 'insert', index: 0, value: 0 }, { shifts: 11 }],
  ['array', appended(12), { op: 'delete', index: 0 }, { shifts: 11 }],
  ['array', appended(12), { op: 'get', index: 11 }, { visits: 1 }],
  ['queue', callsWith('enqueue', upTo(12)), { op: 'dequeue' }, {}],
  ['linkedList', callsWith('insertTail', upTo(11)), { op: 'insertHead', value: 0 }, { links: 2 }],
  ['linkedList', callsWith('insertTail', upTo(11)), { op: 'insertTail', value: 0 }, { visits: 11, links: 2 }],
  ['linkedList', callsWith('insertTail', upTo(12)), { op: 'search', value: 0 }, { comparisons: 1 }],
  ['linkedList', callsWith('insertTail', upTo(12)), { op: 'search', value: 99 }, { comparisons: 12 }],
  ['bst', callsWith('insert', BALANCED), { op: 'search', value: 8 }, { comparisons: 1 }],
  ['bst', callsWith('insert', BALANCED), { op: 'search', value: 15 }, { comparisons: 4 }],
  ['bst', callsWith('insert', upTo(15)), { op: 'search', value: 14 }, { comparisons: 15 }],
  ['heap', callsWith('insert', upTo(11)), { op: 'insert', value: 99 }, { comparisons: 1 }],
  ['heap', callsWith('insert', upTo(11)), { op: 'insert', value: -1 }, { comparisons: 3, swaps: 3 }],
  ['heap', callsWith('insert', upTo(12)), { op: 'extractTop' }, { comparisons: 6, swaps: 3 }],
  ['heap', callsWith('insert', [5, 5, 5, 5]), { op: 'extractTop' }, { comparisons: 2 }],
  ['hashTable', oneBucket, { op: 'get', key: 'b' }, {}],
  ['hashTable', oneBucket, { ...oneBucket[11], op: 'get' }, { comparisons: 12 }],
  [
    'graph',
    [...repeated('addNode', 10), ...[...'BCDEFGHIJ'].map((b) => ({ op: 'addEdge', a: 'A', b }))],
    { op: 'removeNode', a: 'A' },
    { links: 9 },
  ],
])('a best or worst case of %s costs what the textbook says (%#)', (kind, setup, call, cost) => {
  expect(withoutZeros(lastOf(kind, [...setup, call]).steps.at(-1).cost)).toEqual(cost);
});

test.each([
  ['preorder', [50, 30, 20, 40, 70, 60, 80]],
  ['inorder', [20, 30, 40, 50, 60, 70, 80]],
  ['postorder', [20, 40, 30, 60, 80, 70, 50]],
  ['levelorder', [50, 30, 70, 20, 40, 60, 80]],
])('%s lists the tree in its order', (mode, values) => {
  const { steps } = lastOf('bst', [
    ...callsWith('insert', [50, 30, 70, 20, 40, 60, 80]),
    { op: 'traverse', mode },
  ]);
  expect(steps.at(-1).cue.listed.map(({ value }) => value)).toEqual(values);
  expect(translators.en.plain(steps.at(-1).say)).toContain(values.join(', '));
});

test('a self-loop, a duplicate edge and a missing edge each have their own message', () => {
  const setup = [...repeated('addNode', 3), { op: 'addEdge', a: 'A', b: 'B' }];
  const closing = (call) => translators.en.plain(lastOf('graph', [...setup, call]).steps.at(-1).say);
  expect(closing({ op: 'addEdge', a: 'A', b: 'A' })).toMatch('cannot be joined to itself');
  expect(closing({ op: 'addEdge', a: 'B', b: 'A' })).toMatch('already joined');
  expect(closing({ op: 'removeEdge', a: 'A', b: 'C' })).toMatch('No edge joins A and C');
});
