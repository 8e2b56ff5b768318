import { boxOf, type Entries } from '../driver/app';
import { TYPICAL, upTo } from '../driver/payloads';
import { SIZES, type Shot, type Studio } from './studio';

/** Every operation, run in this order on the typical structure. */
const OPERATIONS: Record<string, [op: string, entries?: Entries][]> = {
  stack: [['push', { value: 7 }], ['pop'], ['peek']],
  queue: [['enqueue', { value: 33 }], ['dequeue'], ['front']],
  array: [
    ['insert', { index: 4, value: 9 }],
    ['delete', { index: 5 }],
    ['get', { index: 3 }],
    ['set', { index: 6, value: 1 }],
  ],
  linkedList: [
    ['insertAt', { index: 2, value: 20 }],
    ['insertHead', { value: 8 }],
    ['deleteValue', { value: 14 }],
    ['search', { value: 3 }],
    ['insertTail', { value: 77 }],
  ],
  bst: [
    ['insert', { value: 40 }],
    ['delete', { value: 50 }],
    ['delete', { value: 20 }],
    ['delete', { value: 85 }],
    ['search', { value: 30 }],
    ...['preorder', 'inorder', 'postorder', 'levelorder'].map((mode): [string, Entries] => [
      'traverse',
      { mode },
    ]),
  ],
  heap: [['insert', { value: 1 }], ['extractTop'], ['setMode', { mode: 'max' }]],
  hashTable: [
    ['put', { key: 'ba', value: 2 }],
    ['get', { key: 'sun' }],
    ['remove', { key: 'dog' }],
  ],
  graph: [
    ['addNode'],
    ['addEdge', { a: 'F', b: 'C' }],
    ['showNeighbours', { a: 'B' }],
    ['removeEdge', { a: 'C', b: 'D' }],
    ['removeNode', { a: 'B' }],
  ],
};

/** Two frames for each step: half-way through its motion, and at its end. */
export async function filmstrip(studio: Studio, kind: string, isDark: boolean): Promise<void> {
  const shots: Shot[] = [];
  await studio.with({ viewport: SIZES.phone, colorScheme: isDark ? 'dark' : 'light' }, async (app) => {
    await app.openWith(kind, TYPICAL[kind]);
    for (const [op, entries] of OPERATIONS[kind]) {
      await app.run(op, entries);
      const clip = await boxOf(app.get('stage'));
      const moments = upTo((await app.stepCount()) * 2).map((half) => (half + 1) / 2);
      const frames = await app.scrubThrough(
        moments.map((moment) => moment - 0.01),
        () => app.page.screenshot({ clip }),
      );
      shots.push(
        ...frames.map((png, index): Shot => [
          `${op}(${Object.values(entries ?? {})}) ${moments[index]}`,
          png,
        ]),
      );
      await app.rest();
    }
  });
  await studio.file(`film-${kind}`, shots, { zoom: 0.65 });
}
