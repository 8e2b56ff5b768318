import { formatNumber } from '@/i18n/message';

import { newItem, type Item } from '../core/item';
import type { Beat, Inputs, Operation, Script } from '../core/operation';
import {
  CAPACITY,
  edgeOf,
  inPreorder,
  say,
  VACANCY_ID,
  type Side,
  type Tree,
  type TreeCue,
  type TreeNode,
} from './model';
import { ORDERS, traverse } from './traverse';

/** Where a node hangs: on one side of a parent, or (null) as the root. */
type Hook = { parent: TreeNode; side: Side } | null;

function hang(tree: Tree, hook: Hook, node: TreeNode | null): void {
  if (hook) hook.parent[hook.side] = node;
  else tree.root = node;
}

/** Walks down from the root to the item's value, or to the empty place where it belongs. */
function* descend(
  tree: Tree,
  item: Item,
  tone: 'inserted' | 'idle',
): Script<TreeCue, { node: TreeNode | null; hook: Hook }> {
  const { value } = item;
  let node = tree.root;
  let hook: Hook = null;
  while (node) {
    const side: Side | 'equal' = value < node.value ? 'left' : value > node.value ? 'right' : 'equal';
    const sign = { left: '<', right: '>', equal: '=' }[side];
    yield {
      say: say(side, { value, node: node.value }),
      line: side,
      mark: {
        [item.id]: tone,
        [node.id]: 'active',
        ...(hook && { [edgeOf(hook.parent, hook.side)]: 'active' }),
      },
      cost: { comparisons: 1 },
      cue: { visitor: { item, over: node.id, comparison: `${sign} ${formatNumber(node.value)}` } },
    };
    if (side === 'equal') break;
    hook = { parent: node, side };
    node = node[side];
  }
  return { node, hook };
}

/** Shows the item over the empty place under a parent. */
function atVacancy(item: Item, hook: Hook): Pick<Beat<TreeCue>, 'mark' | 'cue'> {
  if (!hook) return {};
  return {
    mark: { [edgeOf(hook.parent, hook.side)]: 'active' },
    cue: { visitor: { item, over: VACANCY_ID }, vacancy: { parentId: hook.parent.id, side: hook.side } },
  };
}

const missing = (item: Item, hook: Hook): Beat<TreeCue> => ({
  say: say('missing', { value: item.value }),
  line: 'missing',
  ...atVacancy(item, hook),
});

function* insert(tree: Tree, { value }: Inputs): Script<TreeCue> {
  const nodes = inPreorder(tree.root);
  if (nodes.length === CAPACITY && !nodes.some((node) => node.value === value)) return 'full';

  const item = newItem(value);
  const { node, hook } = yield* descend(tree, item, 'inserted');
  if (node) {
    yield {
      say: say('duplicate', { value }),
      line: 'equal',
      mark: { [item.id]: 'removed' },
      cue: { visitor: { item, over: node.id } },
    };
    return 'failed';
  }
  if (hook) yield { say: say('vacant', { value }), line: 'loop', brief: true, ...atVacancy(item, hook) };

  hang(tree, hook, { ...item, left: null, right: null });
  yield {
    say: hook
      ? say(hook.side === 'left' ? 'placedLeft' : 'placedRight', { value, parent: hook.parent.value })
      : say('placedRoot', { value }),
    line: 'attach',
    mark: { [item.id]: 'inserted' },
    cost: { comparisons: 0 },
  };
}

function* search(tree: Tree, { value }: Inputs): Script<TreeCue> {
  const item = newItem(value);
  const { node, hook } = yield* descend(tree, item, 'idle');
  yield node
    ? { say: say('found', { value }), line: 'equal', mark: { [node.id]: 'visited' } }
    : missing(item, hook);
}

function* replaceWithSuccessor(node: TreeNode, rightChild: TreeNode): Script<TreeCue> {
  const { value } = node;
  yield { say: say('twoChildren', { value }), line: 'twoChildren', mark: { [node.id]: 'removed' } };

  let hook: NonNullable<Hook> = { parent: node, side: 'right' };
  let successor = rightChild;
  for (;;) {
    yield {
      say: say(successor.left ? 'smallerStill' : 'successor', { node: successor.value, value }),
      line: 'successor',
      mark: { [successor.id]: 'visited', [edgeOf(hook.parent, hook.side)]: 'visited' },
      cost: { visits: 1 },
    };
    if (!successor.left) break;
    hook = { parent: successor, side: 'left' };
    successor = successor.left;
  }

  const names = { value, successor: successor.value };
  const copy = newItem(successor.value);
  yield {
    say: say('lift', names),
    line: 'copy',
    light: { [copy.id]: 'inserted' },
    cue: { visitor: { item: copy, over: node.id }, copiedFrom: successor.id },
  };

  node.value = successor.value;
  yield {
    say: say('overwrite', names),
    line: 'copy',
    mark: { [node.id]: 'inserted', [successor.id]: 'removed' },
  };

  hook.parent[hook.side] = successor.right;
  yield { say: say('replaced', names), line: 'unlinkSuccessor' };
}

function* remove(tree: Tree, { value }: Inputs): Script<TreeCue> {
  const item = newItem(value);
  const { node, hook } = yield* descend(tree, item, 'idle');
  if (!node) {
    yield missing(item, hook);
    return 'failed';
  }
  if (node.left && node.right) return yield* replaceWithSuccessor(node, node.right);

  const child = node.left ?? node.right;
  const line = child ? 'oneChild' : 'leaf';
  const names = { value, ...(child && { child: child.value }) };
  yield {
    say: say(line, names),
    line,
    mark: { [node.id]: 'removed', ...(child && { [child.id]: 'visited' }) },
  };

  hang(tree, hook, child);
  yield { say: say(child ? 'promoted' : 'unlinked', names), line };
}

export const operations: Operation<Tree, TreeCue>[] = [
  { name: 'insert', inputs: ['value'], bigO: 'O(log n)', isAverage: true, run: insert },
  { name: 'delete', inputs: ['value'], bigO: 'O(log n)', isAverage: true, whenEmpty: 'shake', run: remove },
  { name: 'search', inputs: ['value'], bigO: 'O(log n)', isAverage: true, whenEmpty: 'shake', run: search },
  { name: 'traverse', inputs: ['mode'], bigO: 'O(n)', whenEmpty: 'shake', modes: ORDERS, run: traverse },
];
