import type { Entries } from '../driver/app';
import { graphOf, listOf, pairsAmong, tableOf, treeOf, upTo } from '../driver/payloads';
import { SIZES, type Shot, type Studio } from './studio';

const WIDEST = upTo(12).map(() => -999);
const BALANCED = [8, 4, 12, 2, 6, 10, 14, 1, 3, 5, 7, 9, 11, 13, 15];
/** Twelve wide anagrams, which therefore share a bucket. */
const COLLIDING = ['WWWWWWWM', 'WWWWWWUO'].flatMap((key) =>
  upTo(6).map((turn) => key.slice(turn) + key.slice(0, turn)),
);

const CASES: [name: string, kind: string, payload: object, op: string, entries?: Entries][] = [
  ['widest stack', 'stack', { items: WIDEST, outputs: WIDEST }, 'peek'],
  ['widest queue', 'queue', { items: WIDEST, outputs: WIDEST }, 'front'],
  ['widest array', 'array', { items: WIDEST }, 'get', { index: 8 }],
  ['widest list', 'linkedList', listOf(WIDEST), 'search', { value: -999 }],
  ['widest heap', 'heap', { items: WIDEST.slice(1), mode: 'min' }, 'insert', { value: -999 }],
  ['equal array', 'array', { items: [5, 5, 5, 5] }, 'insert', { index: 1, value: 5 }],
  ['equal heap', 'heap', { items: [5, 5, 5, 17, 17, 5, 5, 17, 17, 29, 29, 29], mode: 'min' }, 'extractTop'],
  ['full tree', 'bst', treeOf(BALANCED.map((value) => value * 6)), 'traverse', { mode: 'inorder' }],
  ['widest tree', 'bst', treeOf(BALANCED.map((value) => value - 1000)), 'search', { value: -985 }],
  ['chain', 'bst', treeOf(upTo(14).map((index) => index * 55)), 'insert', { value: 825 }],
  [
    'zigzag',
    'bst',
    treeOf(upTo(15).map((index) => (index % 2 ? 99 - index : index))),
    'search',
    { value: 8 },
  ],
  ['one bucket', 'hashTable', tableOf(COLLIDING, -999), 'get', { key: COLLIDING[6] }],
  [
    'Japanese keys',
    'hashTable',
    tableOf(['ねこ', '猫', '😀', '𠮷野家', '%{key}', '**a**', 'あいうえおかきく']),
    'put',
    { key: '🍣🍺すし', value: 1 },
  ],
  ['all 45 edges', 'graph', graphOf('ABCDEFGHIJ', pairsAmong('ABCDEFGHIJ')), 'showNeighbours', { a: 'C' }],
];

export async function hardCases(studio: Studio, size: 'small' | 'tablet'): Promise<void> {
  const shots: Shot[] = [];
  await studio.with(
    { viewport: SIZES[size], colorScheme: size === 'small' ? 'light' : 'dark' },
    async (app) => {
      for (const [name, kind, payload, op, entries] of CASES) {
        await app.openWith(kind, payload);
        await app.run(op, entries);
        await app.frames();
        shots.push([name, await app.page.screenshot()]);
      }
    },
  );
  await studio.file(`hard-${size}`, shots, { zoom: size === 'small' ? 1 : 0.53 });
}
