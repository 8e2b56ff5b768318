import type { Message } from '@/i18n/message';

import type { Beat, Script } from '../core/operation';
import { belongsAbove, leftOf, parentOf, rightOf, say, type Heap, type HeapCue } from './model';

function compare({ items }: Heap, pair: [number, number], line: string, sentence: Message): Beat<HeapCue> {
  const light = Object.fromEntries(pair.map((index) => [items[index].id, 'active' as const]));
  return { say: sentence, line, light, cost: { comparisons: 1 }, cue: { pair } };
}

function swap({ items }: Heap, child: number, parent: number): Beat<HeapCue> {
  const [rising, sinking] = [items[child], items[parent]];
  items[parent] = rising;
  items[child] = sinking;
  return {
    say: say('swap', { rising: rising.value, sinking: sinking.value, child, parent }),
    line: 'swap',
    light: { [rising.id]: 'active', [sinking.id]: 'active' },
    mark: { [rising.id]: 'visited', [sinking.id]: 'visited' },
    cost: { swaps: 1 },
    cue: { pair: [child, parent], moving: [rising.id, sinking.id] },
    brief: true,
  };
}

/** Returns the index where the item stops. */
export function* siftUp(heap: Heap, start: number): Script<HeapCue, number> {
  const { items, mode } = heap;
  let index = start;
  while (index > 0) {
    const parent = parentOf(index);
    const names = { value: items[index].value, parent: items[parent].value };
    const rises = belongsAbove(mode, names.value, names.parent);
    yield compare(heap, [index, parent], 'compare', say(rises ? `${mode}Rises` : `${mode}Rests`, names));
    if (!rises) break;
    yield swap(heap, index, parent);
    index = parent;
  }
  return index;
}

/** The child that belongs higher. A tie takes the left. */
function* pickChild(heap: Heap, index: number): Script<HeapCue, number> {
  const { items, mode } = heap;
  const [left, right] = [leftOf(index), rightOf(index)];
  if (right >= items.length) return left;
  const child = belongsAbove(mode, items[right].value, items[left].value) ? right : left;
  const names = { left: items[left].value, right: items[right].value, child: items[child].value };
  yield compare(heap, [left, right], 'pick', say(names.left === names.right ? 'tie' : `${mode}Child`, names));
  return child;
}

export function* siftDown(heap: Heap, start: number): Script<HeapCue, void> {
  const { items, mode } = heap;
  let index = start;
  while (leftOf(index) < items.length) {
    const child = yield* pickChild(heap, index);
    const names = { value: items[index].value, child: items[child].value };
    const sinks = belongsAbove(mode, names.child, names.value);
    yield compare(heap, [child, index], 'compare', say(sinks ? `${mode}Sinks` : `${mode}Stays`, names));
    if (!sinks) break;
    yield swap(heap, child, index);
    index = child;
  }
}
