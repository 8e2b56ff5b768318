import { ITEM_CAPACITY, newItem, output } from '../core/item';
import type { Inputs, Operation, Script } from '../core/operation';
import {
  belongsAbove,
  getDepth,
  leftOf,
  MODES,
  parentOf,
  rightOf,
  say,
  type Heap,
  type HeapCue,
  type Mode,
} from './model';
import { siftDown, siftUp } from './sift';

function* insert(heap: Heap, { value }: Inputs): Script<HeapCue> {
  const end = heap.items.length;
  if (end === ITEM_CAPACITY) return 'full';
  const item = newItem(value);
  const mark = { [item.id]: 'inserted' as const };
  heap.items.push(item);
  yield {
    say: say(end === 0 ? 'first' : 'append', { value, index: end }),
    line: 'append',
    mark,
    cost: { swaps: 0 },
  };
  if (end === 0) return;

  const index = yield* siftUp(heap, end);
  const count = getDepth(end) - getDepth(index);
  const closing = count === 0 ? 'stayed' : index === 0 ? 'reachedRoot' : 'climbed';
  yield { say: say(closing, { value, index, count }), line: 'done', mark };
}

function* extractTop(heap: Heap): Script<HeapCue> {
  const { items, mode } = heap;
  const [top] = items.splice(0, 1);
  const { value } = top;
  output(heap, top);
  yield {
    say: say(items.length > 0 ? `${mode}Take` : 'tookLast', { value }),
    line: 'take',
    mark: { [top.id]: 'removed' },
    cost: { swaps: 0 },
    cue: { isRootVacant: true },
  };

  const last = items.pop();
  if (!last) return;
  items.unshift(last);
  yield {
    say: say('fillRoot', { last: last.value }),
    line: 'fill',
    light: { [last.id]: 'active' },
    cue: { moving: [last.id] },
  };

  yield* siftDown(heap, 0);
  yield { say: say(`${mode}Extracted`, { value, root: items[0].value }), line: 'done' };
}

function* setMode(heap: Heap, inputs: Inputs): Script<HeapCue> {
  const { items } = heap;
  const mode = inputs.mode as Mode;
  heap.mode = mode;
  const outOfOrder = items.filter(({ value }, index) =>
    items.slice(leftOf(index), rightOf(index) + 1).some((child) => belongsAbove(mode, child.value, value)),
  );
  const light = Object.fromEntries(outOfOrder.map(({ id }) => [id, 'active' as const]));
  yield { say: say(`${mode}Rule`), line: 'rule', light, cost: { swaps: 0 } };
  if (items.length < 2) return;

  for (let index = parentOf(items.length - 1); index >= 0; index--) {
    const { id, value } = items[index];
    yield { say: say('repair', { value, index }), line: 'loop', light: { [id]: 'active' }, brief: true };
    yield* siftDown(heap, index);
  }
  yield {
    say: say(`${mode}Rebuilt`, { root: items[0].value }),
    line: 'done',
    light: { [items[0].id]: 'active' },
  };
}

export const operations: Operation<Heap, HeapCue>[] = [
  { name: 'insert', inputs: ['value'], bigO: 'O(log n)', run: insert },
  { name: 'extractTop', inputs: [], bigO: 'O(log n)', whenEmpty: 'shake', run: extractTop },
  { name: 'setMode', inputs: ['mode'], bigO: 'O(n)', modes: MODES, run: setMode },
];
