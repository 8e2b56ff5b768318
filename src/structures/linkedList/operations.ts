import { ITEM_CAPACITY, newItem } from '../core/item';
import type { Inputs, Operation, Script } from '../core/operation';
import { refuseIndex } from '../input/parse';
import { arrowOf, say, type List, type ListCue, type ListNode } from './model';

const nameOf = (node: ListNode | null): number | string => node?.value ?? 'null';

const cursorOn = (name: 'node' | 'prev', node: ListNode | null): ListCue =>
  node ? { cursor: { name, id: node.id } } : {};

/** Follows `count` arrows from the head, and returns the node reached. */
function* walk(list: List, count: number): Script<ListCue, ListNode | null> {
  let prev: ListNode | null = null;
  for (let node = list.head.next, index = 0; node && index < count; node = node.next, index++) {
    const hasArrived = index === count - 1;
    yield {
      say: say(hasArrived ? (node.next ? 'reachPrev' : 'reachTail') : 'pass', { node: node.value, index }),
      line: prev ? 'walk' : 'start',
      mark: { [node.id]: 'visited', [arrowOf(prev ?? list.head)]: 'visited' },
      light: { [node.id]: 'active' },
      cost: { visits: 1 },
      cue: cursorOn('prev', node),
    };
    prev = node;
  }
  return prev;
}

function* insertAt(list: List, { index, value }: Pick<Inputs, 'index' | 'value'>): Script<ListCue> {
  if (index < 0 || index > list.line.length) return refuseIndex(list.line.length);
  if (list.line.length === ITEM_CAPACITY) return 'full';

  const prev = yield* walk(list, index);
  const pointer = prev ?? list.head;
  const node: ListNode = { ...newItem(value), next: null };
  const cue: ListCue = { ...cursorOn('prev', prev), waiting: { node, index } };
  yield { say: say('create', { value }), line: 'create', mark: { [node.id]: 'inserted' }, cue, brief: true };

  node.next = pointer.next;
  yield {
    say: node.next ? say('pointAtNext', { value, next: node.next.value }) : say('pointAtNull', { value }),
    line: 'point',
    mark: { [arrowOf(node)]: 'inserted' },
    cost: { links: 1 },
    cue,
  };

  pointer.next = node;
  yield {
    say: say('swing', { prev: prev?.value ?? 'head', value }),
    line: 'swing',
    mark: { [arrowOf(pointer)]: 'active' },
    cost: { links: 1 },
    cue,
  };

  list.line.splice(index, 0, node);
  yield { say: say(!prev ? 'newHead' : node.next ? 'inserted' : 'newTail', { value, index }), line: 'swing' };
}

interface Match {
  prev: ListNode | null;
  node: ListNode;
}

function* find(list: List, value: number): Script<ListCue, Match | null> {
  let prev: ListNode | null = null;
  for (let node = list.head.next; node; prev = node, node = node.next) {
    const isMatch = node.value === value;
    yield {
      say: isMatch
        ? say('found', { value, index: list.line.indexOf(node) })
        : say('differs', { node: node.value, value }),
      line: isMatch ? 'compare' : 'walk',
      mark: { [node.id]: 'visited', [arrowOf(prev ?? list.head)]: 'visited' },
      light: { [node.id]: 'active' },
      cost: { comparisons: 1 },
      cue: cursorOn('node', node),
    };
    if (isMatch) return { prev, node };
  }
  yield {
    say: say('missing', { value }),
    line: 'missing',
    mark: { [arrowOf(prev ?? list.head)]: 'visited' },
  };
  return null;
}

function* deleteValue(list: List, { value }: Inputs): Script<ListCue> {
  const match = yield* find(list, value);
  if (!match) return 'failed';

  const { prev, node } = match;
  const pointer = prev ?? list.head;
  pointer.next = node.next;
  yield {
    say: say('bypass', { prev: prev?.value ?? 'head', next: nameOf(node.next), value }),
    line: 'bypass',
    mark: { [node.id]: 'removed', [arrowOf(node)]: 'removed', [arrowOf(pointer)]: 'active' },
    cost: { links: 1 },
    cue: cursorOn('prev', prev),
  };

  list.line.splice(list.line.indexOf(node), 1);
  yield { say: say('deleted', { value }), line: 'free' };
}

function* search(list: List, { value }: Inputs): Script<ListCue> {
  yield* find(list, value);
}

export const operations: Operation<List, ListCue>[] = [
  {
    name: 'insertHead',
    inputs: ['value'],
    bigO: 'O(1)',
    run: (list, { value }) => insertAt(list, { index: 0, value }),
  },
  {
    name: 'insertTail',
    inputs: ['value'],
    bigO: 'O(n)',
    run: (list, { value }) => insertAt(list, { index: list.line.length, value }),
  },
  { name: 'insertAt', inputs: ['index', 'value'], bigO: 'O(n)', run: insertAt },
  { name: 'deleteValue', inputs: ['value'], bigO: 'O(n)', whenEmpty: 'shake', run: deleteValue },
  { name: 'search', inputs: ['value'], bigO: 'O(n)', whenEmpty: 'shake', run: search },
];
