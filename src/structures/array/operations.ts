import { ITEM_CAPACITY, newItem, type Item } from '../core/item';
import type { Beat, Inputs, Operation, Script } from '../core/operation';
import { refuseIndex } from '../input/parse';
import { say, type ArrayCue, type ArrayState } from './model';

/** Moves one element into the gap beside it. */
function* shift({ cells }: ArrayState, from: number, to: number, cue: ArrayCue): Script<ArrayCue, void> {
  const item = cells[from];
  if (!item) return;
  cells[to] = item;
  cells[from] = null;
  yield {
    say: say(to > from ? 'shiftRight' : 'shiftLeft', { item: item.value, from, to }),
    line: 'shift',
    mark: { [item.id]: 'visited' },
    light: { [item.id]: 'active' },
    cost: { shifts: 1 },
    cue,
  };
}

function* insert(array: ArrayState, { index, value }: Inputs): Script<ArrayCue> {
  const { length } = array.cells;
  if (index < 0 || index > length) return refuseIndex(length);
  if (length === ITEM_CAPACITY) return 'full';

  const item = newItem(value);
  const cue = { index, held: item };
  const count = length - index;
  yield {
    say: say(count > 0 ? 'occupied' : 'free', { index, value }),
    line: 'loop',
    mark: { [item.id]: 'inserted' },
    cost: { shifts: 0 },
    cue,
    brief: count === 0,
  };
  for (let from = length - 1; from >= index; from--) yield* shift(array, from, from + 1, cue);

  array.cells[index] = item;
  yield { say: say(count > 0 ? 'inserted' : 'appended', { index, value, count }), line: 'store' };
}

function* remove(array: ArrayState, { index }: Inputs): Script<ArrayCue> {
  const { length } = array.cells;
  const item = array.cells[index];
  if (!item) return refuseIndex(length - 1);

  const cue = { index, held: item };
  const names = { index, value: item.value, count: length - index - 1 };
  array.cells[index] = null;
  yield {
    say: say('takeOut', names),
    line: 'take',
    mark: { [item.id]: 'removed' },
    cost: { shifts: 0 },
    cue,
  };
  for (let from = index + 1; from < length; from++) yield* shift(array, from, from - 1, cue);

  array.cells.pop();
  yield { say: say(names.count > 0 ? 'deleted' : 'deletedLast', names), line: 'shrink' };
}

const jumpTo = (index: number, item: Item): Beat<ArrayCue> => ({
  say: say('jump', { index }),
  line: 'locate',
  mark: { [item.id]: 'active' },
  cost: { visits: 1 },
  cue: { index },
  brief: true,
});

function* get({ cells }: ArrayState, { index }: Inputs): Script<ArrayCue> {
  const item = cells[index];
  if (!item) return refuseIndex(cells.length - 1);
  yield jumpTo(index, item);
  yield { say: say('got', { index, value: item.value }), line: 'read', cue: { index, read: item.value } };
}

function* set({ cells }: ArrayState, { index, value }: Inputs): Script<ArrayCue> {
  const old = cells[index];
  if (!old) return refuseIndex(cells.length - 1);
  const item = newItem(value);
  yield { ...jumpTo(index, old), light: { [item.id]: 'inserted' }, cue: { index, held: item } };

  cells[index] = item;
  yield {
    say: say('replaced', { index, value, old: old.value }),
    line: 'write',
    mark: { [item.id]: 'inserted' },
  };
}

export const operations: Operation<ArrayState, ArrayCue>[] = [
  { name: 'insert', inputs: ['index', 'value'], bigO: 'O(n)', run: insert },
  { name: 'delete', inputs: ['index'], bigO: 'O(n)', whenEmpty: 'shake', run: remove },
  { name: 'get', inputs: ['index'], bigO: 'O(1)', whenEmpty: 'index', run: get },
  { name: 'set', inputs: ['index', 'value'], bigO: 'O(1)', whenEmpty: 'index', run: set },
];
