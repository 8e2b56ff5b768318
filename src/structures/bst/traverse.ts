import { valuesOf, type Item } from '../core/item';
import type { Inputs, Script } from '../core/operation';
import { inPreorder, say, type Tree, type TreeCue, type TreeNode } from './model';

export const ORDERS = ['preorder', 'inorder', 'postorder', 'levelorder'] as const;
type Order = (typeof ORDERS)[number];

const inInorder = (node: TreeNode | null): TreeNode[] =>
  node ? [...inInorder(node.left), node, ...inInorder(node.right)] : [];

const inPostorder = (node: TreeNode | null): TreeNode[] =>
  node ? [...inPostorder(node.left), ...inPostorder(node.right), node] : [];

function inLevelOrder(root: TreeNode | null): TreeNode[] {
  const queue = root ? [root] : [];
  for (const { left, right } of queue) {
    if (left) queue.push(left);
    if (right) queue.push(right);
  }
  return queue;
}

const WALKS: Record<Order, (root: TreeNode | null) => TreeNode[]> = {
  preorder: inPreorder,
  inorder: inInorder,
  postorder: inPostorder,
  levelorder: inLevelOrder,
};

export function* traverse({ root }: Tree, { mode }: Inputs): Script<TreeCue> {
  const order = mode as Order;
  const listed: Item[] = [];
  for (const { id, value, left, right } of WALKS[order](root)) {
    listed.push({ id, value });
    const isLeaf = !left && !right;
    yield {
      say: say(isLeaf && order !== 'levelorder' ? 'listLeaf' : order, { node: value }),
      line: 'visit',
      mark: { [id]: 'visited' },
      cost: { visits: 1 },
      cue: { listed },
      brief: listed.length > 1,
    };
  }
  yield {
    say: say(`${order}Done`, { values: valuesOf(listed) }),
    line: 'visit',
    cue: { listed, isComplete: true },
  };
}
