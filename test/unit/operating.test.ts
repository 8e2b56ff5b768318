import { translators } from '@/i18n/translator';
import { routesFor } from '@/navigation/linking';

import { graphOf, stored, treeOf, upTo } from '../../dev/driver/payloads';
import { faultyStorage } from '../support/faultyStorage';
import { launchStore } from '../support/launchStore';

const launchWith = (payloads = {}) => launchStore(faultyStorage(stored(payloads)));

test.each([
  ['emptiness before input', 'bst', treeOf([]), 'delete', { value: 'x' }, 'empty', 'The tree is empty', 1],
  [
    'an empty array’s get inline',
    'array',
    { items: [] },
    'get',
    { index: '0' },
    'input',
    'The array is empty',
    0,
  ],
  [
    'input before index',
    'array',
    { items: [1] },
    'insert',
    { value: 'x', index: '9' },
    'input',
    'whole number',
    0,
  ],
  [
    'index before capacity',
    'array',
    { items: upTo(12) },
    'insert',
    { value: '1', index: '13' },
    'input',
    '0 to 12',
    0,
  ],
  [
    'capacity last',
    'array',
    { items: upTo(12) },
    'insert',
    { value: '1', index: '0' },
    'full',
    'it holds 12',
    1,
  ],
])('an operation checks %s', async (_, kind, payload, op, typed, reason, sentence, logged) => {
  const app = await launchWith({ [kind]: payload });
  app.perform(kind, op, typed);
  const { notice } = app.usePlayback.getState();
  expect([notice.reason, app.isBusy()]).toEqual([reason, false]);
  expect(translators.en.plain(notice.message)).toMatch(sentence);
  expect(app.workspaceOf(kind).log.map(({ result }) => result)).toEqual(upTo(logged).map(() => 'error'));
});

test('a duplicate in a full tree is a duplicate', async () => {
  const app = await launchWith({ bst: treeOf(upTo(15)) });
  app.perform('bst', 'insert', { value: '3' });
  expect(app.workspaceOf('bst').log).toMatchObject([{ result: 'error', messageKey: 'bst.say.duplicate' }]);
});

test('a suggestion that was inserted is replaced, and what the learner typed is not', async () => {
  const app = await launchWith();
  const field = () => app.useForms.getState().stack.texts.value;
  const suggested = field();
  app.submit('stack', 'push');
  app.skip();
  expect(field()).not.toBe(suggested);
  app.enter('stack', 'value', '７');
  app.submit('stack', 'push');
  expect(field()).toBe('７');
  expect(app.payloadOf('stack').items).toEqual([Number(suggested), 7]);
});

test('an overlong paste is refused, and the field keeps its text', async () => {
  const app = await launchWith();
  app.enter('stack', 'value', '12');
  app.enter('stack', 'value', '1'.repeat(2001));
  expect(app.useForms.getState().stack).toMatchObject({ texts: { value: '12' }, error: { field: 'value' } });
});

test('undo takes back the last 20 changes', async () => {
  const app = await launchWith({ array: { items: [0] } });
  for (const value of upTo(25)) {
    app.perform('array', 'set', { index: '0', value: `${value + 1}` });
    app.skip();
  }
  upTo(25).forEach(() => app.undo('array'));
  expect(app.payloadOf('array').items).toEqual([5]);
});

test('undo leaves a dragged node where it was put', async () => {
  const app = await launchWith({ graph: graphOf('A', []) });
  app.perform('graph', 'addNode', {});
  app.skip();
  app.pinElement('graph', 'A', { x: 0.2, y: 0.7 });
  app.undo('graph');
  expect(app.payloadOf('graph').nodes).toEqual([{ id: 'A', label: 'A', x: 0.2, y: 0.7, pinned: true }]);
});

test.each([
  ['/heap', ['Visualizer heap']],
  ['linked-list/?from=mail', ['Visualizer linkedList']],
  ['/HashTable/explanation', ['Visualizer hashTable', 'Explanation hashTable']],
  ['/about', ['Settings', 'About']],
  ['/constructor', []],
  ['/heap/%', []],
])('the link %s opens its screens over Home', (path, screens) => {
  expect(routesFor(path).map(({ name, params }) => [name, params?.kind].join(' ').trim())).toEqual(screens);
});
