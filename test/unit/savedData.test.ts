import fc from 'fast-check';

import { translators } from '@/i18n/translator';
import { decodeLog, decodeSettings, decodeStructure } from '@/services/storage/records';
import { summaryOf, writeCall } from '@/store/logEntries';
import { structureOf, STRUCTURES } from '@/structures';

import { graphOf, listOf, stored, tableOf, treeOf, upTo } from '../../dev/driver/payloads';
import version1 from '../fixtures/stored-v1.json';
import { runs } from '../support/arbitraries';
import { faultyStorage } from '../support/faultyStorage';
import { launchStore, settle } from '../support/launchStore';
import { timelineOf } from '../support/reels';
import { hasReference } from '../support/reference';
import { viewOf } from '../support/viewOf';

const VERSION_1 = Object.fromEntries(
  Object.entries(version1).map(([key, json]) => [key, JSON.stringify(json)]),
);
const RELEASED = STRUCTURES.filter(hasReference);
const STACK_KEY = 'nodori.structure.stack';

describe('what version 1 saved', () => {
  test.each(RELEASED)('opens whole for $kind, with a log that reads in both languages', async ({ kind }) => {
    const app = await launchStore(faultyStorage(VERSION_1));
    const { log } = app.workspaceOf(kind);
    expect(app.payloadOf(kind)).toEqual(version1[`nodori.structure.${kind}`].payload);
    expect(log).toEqual(version1[`nodori.log.${kind}`].entries);

    const sentences = log.flatMap((entry) => [summaryOf(entry), ...(entry.steps ?? [])]);
    for (const { plain } of Object.values(translators))
      expect(sentences.filter((say) => !plain(say))).toEqual([]);
  });

  test('keeps its settings', async () => {
    const app = await launchStore(faultyStorage(VERSION_1));
    expect({ version: 1, ...app.useSettings.getState() }).toEqual(version1['nodori.settings']);
  });
});

const node = (id, value, links) => ({ id, value, left: null, right: null, ...links });
const recordOf = (kind, payload) => Object.values(stored({ [kind]: payload }))[0];

test.each([
  ['bad JSON', 'stack', 'not json'],
  ['a truncated record', 'stack', VERSION_1[STACK_KEY].slice(0, -9)],
  ['an oversized record', 'stack', VERSION_1[STACK_KEY] + ' '.repeat(2_000_000)],
  ['another structure’s record', 'queue', VERSION_1[STACK_KEY]],
  ['too many items', 'array', { items: upTo(13) }],
  ['a value out of range', 'queue', { items: [1000] }],
  ['a cyclic list', 'linkedList', { head: 'a', nodes: [{ id: 'a', value: 1, next: 'a' }] }],
  ['a lost node', 'linkedList', { ...listOf([1, 2]), head: 'n1' }],
  ['an unordered tree', 'bst', { root: 'a', nodes: [node('a', 1, { left: 'b' }), node('b', 2)] }],
  ['a cyclic tree', 'bst', { root: 'a', nodes: [node('a', 1, { right: 'a' })] }],
  ['too many nodes', 'bst', treeOf(upTo(16))],
  ['an unordered heap', 'heap', { items: [1, 2], mode: 'max' }],
  ['a key in the wrong bucket', 'hashTable', { buckets: tableOf(['a']).buckets.reverse() }],
  ['an edge to nowhere', 'graph', graphOf('AB', ['AC'])],
  ['a doubled edge', 'graph', graphOf('AB', ['AB', 'BA'])],
])('%s costs only its own structure, and is not written over', async (_, kind, damage) => {
  const entries = {
    ...VERSION_1,
    [`nodori.structure.${kind}`]: typeof damage === 'string' ? damage : recordOf(kind, damage),
  };
  const storage = faultyStorage(entries);
  const app = await launchStore(storage);
  app.changePlace({ screen: 'Visualizer', kind });
  await settle();

  const kindsWhere = (holds) =>
    RELEASED.filter((each) => holds(each, app.workspaceOf(each.kind))).map((each) => each.kind);
  expect(kindsWhere(({ size }, { state }) => size(state) === 0)).toEqual([kind]);
  expect(kindsWhere((_, { wasUnreadable }) => wasUnreadable)).toEqual([kind]);
  expect(Object.fromEntries(storage.disk)).toEqual(entries);
});

test('a read that fails starts that structure empty, with a notice', async () => {
  const storage = faultyStorage(VERSION_1);
  const app = await launchStore({
    ...storage,
    getItem: (key) => (key === STACK_KEY ? Promise.reject(new Error('No access')) : storage.getItem(key)),
  });
  expect(app.workspaceOf('stack')).toMatchObject({ state: { items: [] }, wasUnreadable: true });
  expect(app.payloadOf('queue')).toEqual(version1['nodori.structure.queue'].payload);
});

test('one bad log entry or setting costs only itself', () => {
  const [good, ...others] = version1['nodori.log.stack'].entries;
  const entries = [null, { ...good, id: 'x', args: '{' }, good, { ...good, id: 'y', at: 'soon' }, ...others];
  expect(decodeLog('stack', { version: 1, entries })).toEqual([good, ...others]);
  expect(decodeSettings({ speed: 3, reducedMotion: true })).toMatchObject({ speed: 1, reducedMotion: true });
});

describe('writing', () => {
  let storage, app;
  beforeEach(async () => {
    storage = faultyStorage();
    app = await launchStore(storage);
  });

  async function push(value, kind = 'stack', op = 'push') {
    app.perform(kind, op, { value: `${value}` });
    app.skip();
    await settle();
  }

  async function recover() {
    storage.mode = 'working';
    storage.waiting.reverse().forEach((release) => release());
    await settle();
  }

  test('happens before the animation ends', async () => {
    app.perform('stack', 'push', { value: '5' });
    await settle();
    expect(app.isBusy()).toBe(true);
    expect(storage.json(STACK_KEY)).toMatchObject({ version: 1, kind: 'stack', payload: { items: [5] } });
  });

  test('that fails is shown, kept in memory, and retried after the next operation', async () => {
    storage.mode = 'failing';
    await push(5);
    expect(app.useToast.getState().toast.message.key).toBe('edit.saveFailed');
    expect(app.payloadOf('stack').items).toEqual([5]);
    await recover();
    await push(1, 'queue', 'enqueue');
    expect(storage.json(STACK_KEY).payload.items).toEqual([5]);
  });

  test('that is slow never overwrites newer data', async () => {
    storage.mode = 'slow';
    await push(1);
    storage.mode = 'working';
    await push(2);
    await recover();
    expect(storage.json(STACK_KEY).payload.items).toEqual([1, 2]);
  });

  test('that is slow never brings cleared data back, and clearing keeps the settings', async () => {
    app.changeSettings({ speed: 2 });
    storage.mode = 'slow';
    await push(1);
    app.clearAll();
    await recover();
    expect([...storage.disk.keys()]).toEqual(['nodori.settings']);
  });

  test('keeps the last 100 log entries, newest first', async () => {
    for (const value of upTo(105)) await push(value);
    const values = storage.json('nodori.log.stack').entries.map(({ args }) => JSON.parse(args).value);
    expect(values).toEqual(upTo(100).map((age) => 104 - age));
  });
});

/** Any JSON, or a sound record with one part of it swapped for something else. */
function anyDamageTo(sound) {
  const partsOf = (json, path = []) => [
    [path, json],
    ...Object.entries(typeof json === 'object' ? (json ?? {}) : {}).flatMap(([key, inner]) =>
      partsOf(inner, [...path, key]),
    ),
  ];
  const replaced = (json, [key, ...rest], part) =>
    key === undefined
      ? part
      : Object.assign(Array.isArray(json) ? [...json] : { ...json }, {
          [key]: replaced(json[key], rest, part),
        });
  const anyPart = fc.constantFrom(...partsOf(sound));
  const replacement = fc.oneof(
    fc.jsonValue(),
    fc.integer({ min: -9, max: 99 }),
    anyPart.map(([, part]) => part),
  );
  return fc.oneof(fc.jsonValue(), {
    weight: 5,
    arbitrary: fc.tuple(anyPart, replacement).map(([[path], part]) => replaced(sound, path, part)),
  });
}

const isDistinct = (items) => new Set(items).size === items.length;
const isPreorder = ([root, ...rest]) => {
  const [left, right] = [rest.filter((value) => value < root), rest.filter((value) => value > root)];
  return (
    root === undefined || (`${[...left, ...right]}` === `${rest}` && isPreorder(left) && isPreorder(right))
  );
};
const RULES = {
  bst: ({ items }) => isPreorder(items),
  heap: ({ items, mode }) =>
    items.slice(1).every((child, at) => Math[mode](child, items[at >> 1]) === items[at >> 1]),
  hashTable: ({ buckets }) =>
    `${tableOf([...new Set(buckets.flat().map(({ key }) => key))]).buckets}` ===
    `${buckets.map((chain) => chain.map(({ key }) => key))}`,
  graph: ({ nodes, edges }) => isDistinct([...nodes, ...edges]) && edges.every(([a, , b]) => a !== b),
};

describe('whatever is stored', () => {
  test.each(RELEASED)('$kind is refused, or keeps its rules and can be drawn', (structure) => {
    const { kind } = structure;
    const check = (json) => {
      const state = decodeStructure(structure, json);
      if (state === null) return;
      const view = viewOf(kind, structure.encode(state));
      expect(view.items?.filter((value) => !Number.isInteger(value) || Math.abs(value) > 999) ?? []).toEqual(
        [],
      );
      expect(RULES[kind]?.(view) ?? true).toBe(true);
      timelineOf(
        structure,
        [0, 1].map(() => ({ state, tones: {} })),
        { width: 324, height: 260 },
      );
    };
    fc.assert(fc.property(anyDamageTo(version1[`nodori.structure.${kind}`]), check), runs(600));
  });

  test('every log entry that is kept can be shown', () => {
    const check = (json) => {
      for (const entry of decodeLog('stack', json)) {
        const summary = summaryOf(entry);
        const shown = [
          writeCall(structureOf('stack'), entry.op, summary.args),
          ...[summary, ...(entry.steps ?? [])].map(translators.en.plain),
        ];
        expect(shown.join()).not.toMatch(/\[object|undefined|NaN/);
      }
    };
    fc.assert(fc.property(anyDamageTo(version1['nodori.log.stack']), check), runs(400));
  });

  test('the settings are usable', () => {
    const check = (json) => {
      const { speed, reducedMotion, appearance, lastInterstitialAt } = decodeSettings(json);
      expect(`${speed} ${reducedMotion} ${appearance}`).toMatch(
        /^(0\.5|1|2) (true|false) (system|light|dark)$/,
      );
      expect(new Date(lastInterstitialAt).getTime()).not.toBeNaN();
    };
    fc.assert(fc.property(anyDamageTo(version1['nodori.settings']), check), runs(400));
  });
});
