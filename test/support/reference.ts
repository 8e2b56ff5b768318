// The eight structures written again as plainly as possible, sharing no code with the app.
// Each operation changes the view that it is given, and returns its cost or why it did not run.

const LABELS = [...'ABCDEFGHIJ'];
const REFUSED = { outcome: 'refused' };
const ok = (cost = {}) => ({ outcome: 'ok', cost });
const failed = (cost = {}) => ({ outcome: 'error', cost });

function insertAt({ items }, index, value, cost) {
  if (index < 0 || index > items.length || items.length === 12) return REFUSED;
  items.splice(index, 0, value);
  return ok(cost);
}

function takeOut(view, index) {
  if (view.items.length === 0) return REFUSED;
  view.outputs = [...view.outputs, ...view.items.splice(index, 1)].slice(-12);
  return ok();
}

const append = (view, { value }) => insertAt(view, view.items.length, value, {});
const look = ({ items }) => (items.length > 0 ? ok() : REFUSED);
const scan = (items, wanted) => ({ comparisons: items.indexOf(wanted) + 1 || items.length });

// A binary search tree is its pre-order list.
const split = ([root, ...rest]) => [root, rest.filter((v) => v < root), rest.filter((v) => v > root)];

function pathTo(tree, value) {
  if (tree.length === 0) return [];
  const [root, left, right] = split(tree);
  return root === value ? [root] : [root, ...pathTo(value < root ? left : right, value)];
}

const inPreorder = (values) => {
  if (values.length === 0) return [];
  const [root, left, right] = split(values);
  return [root, ...inPreorder(left), ...inPreorder(right)];
};

function without(tree, value, cost) {
  const [root, left, right] = split(tree);
  if (value < root) return [root, ...without(left, value, cost), ...right];
  if (value > root) return [root, ...left, ...without(right, value, cost)];
  if (left.length === 0 || right.length === 0) return [...left, ...right];
  const successor = Math.min(...right);
  cost.visits = pathTo(right, successor).length;
  return [successor, ...left, ...without(right, successor, {})];
}

function heapTools({ items, mode }) {
  const cost = { comparisons: 0, swaps: 0 };
  const beats = (i, j) => ++cost.comparisons && (mode === 'min' ? items[i] < items[j] : items[i] > items[j]);
  const swap = (i, j) => {
    cost.swaps++;
    [items[i], items[j]] = [items[j], items[i]];
  };
  const rise = (i) => {
    const parent = (i - 1) >> 1;
    if (i === 0 || !beats(i, parent)) return;
    swap(i, parent);
    rise(parent);
  };
  const sink = (i) => {
    let child = 2 * i + 1;
    if (child + 1 < items.length && beats(child + 1, child)) child++;
    if (child >= items.length || !beats(child, i)) return;
    swap(i, child);
    sink(child);
  };
  return { cost, rise, sink };
}

function lookUp({ buckets }, key) {
  const chain = buckets[[...key].reduce((sum, character) => sum + character.codePointAt(0), 0) % 8];
  const keys = chain.map((entry) => entry.key);
  return { chain, place: keys.indexOf(key), cost: scan(keys, key), size: buckets.flat().length };
}

const edgeName = (a, b) => [a, b].sort().join('-');
const neighbours = ({ nodes, edges }, a) => nodes.filter((b) => edges.includes(edgeName(a, b)));

const OPERATIONS = {
  stack: { push: append, pop: (view) => takeOut(view, -1), peek: look },
  queue: { enqueue: append, dequeue: (view) => takeOut(view, 0), front: look },
  array: {
    insert: (view, { index, value }) => insertAt(view, index, value, { shifts: view.items.length - index }),
    delete({ items }, { index }) {
      if (!(index in items)) return REFUSED;
      items.splice(index, 1);
      return ok({ shifts: items.length - index });
    },
    get: ({ items }, { index }) => (index in items ? ok({ visits: 1 }) : REFUSED),
    set({ items }, { index, value }) {
      if (!(index in items)) return REFUSED;
      items[index] = value;
      return ok({ visits: 1 });
    },
  },
  linkedList: {
    insertHead: (view, { value }) => insertAt(view, 0, value, { links: 2 }),
    insertTail: (view, { value }) =>
      insertAt(view, view.items.length, value, { visits: view.items.length, links: 2 }),
    insertAt: (view, { index, value }) => insertAt(view, index, value, { visits: index, links: 2 }),
    search: ({ items }, { value }) => (items.length > 0 ? ok(scan(items, value)) : REFUSED),
    deleteValue({ items }, { value }) {
      if (items.length === 0) return REFUSED;
      const cost = scan(items, value);
      if (!items.includes(value)) return failed(cost);
      items.splice(items.indexOf(value), 1);
      return ok({ ...cost, links: 1 });
    },
  },
  bst: {
    insert(view, { value }) {
      const cost = { comparisons: pathTo(view.items, value).length };
      if (view.items.includes(value)) return failed(cost);
      if (view.items.length === 15) return REFUSED;
      view.items = inPreorder([...view.items, value]);
      return ok(cost);
    },
    delete(view, { value }) {
      if (view.items.length === 0) return REFUSED;
      const cost = { comparisons: pathTo(view.items, value).length };
      if (!view.items.includes(value)) return failed(cost);
      view.items = without(view.items, value, cost);
      return ok(cost);
    },
    search: ({ items }, { value }) =>
      items.length > 0 ? ok({ comparisons: pathTo(items, value).length }) : REFUSED,
    traverse: ({ items }) => (items.length > 0 ? ok({ visits: items.length }) : REFUSED),
  },
  heap: {
    insert(view, { value }) {
      if (view.items.length === 12) return REFUSED;
      const { cost, rise } = heapTools(view);
      rise(view.items.push(value) - 1);
      return ok(cost);
    },
    extractTop(view) {
      if (takeOut(view, 0) === REFUSED) return REFUSED;
      view.items.unshift(...view.items.splice(-1));
      const { cost, sink } = heapTools(view);
      sink(0);
      return ok(cost);
    },
    setMode(view, { mode }) {
      view.mode = mode;
      const { cost, sink } = heapTools(view);
      for (let i = view.items.length - 1; i >= 0; i--) sink(i);
      return ok(cost);
    },
  },
  hashTable: {
    put(view, { key, value = null }) {
      const { chain, place, cost, size } = lookUp(view, key);
      if (place < 0 && size === 12) return REFUSED;
      chain[place < 0 ? chain.length : place] = { key, value };
      return ok(cost);
    },
    get(view, { key }) {
      const { cost, size } = lookUp(view, key);
      return size > 0 ? ok(cost) : REFUSED;
    },
    remove(view, { key }) {
      const { chain, place, cost, size } = lookUp(view, key);
      if (place < 0) return size > 0 ? failed(cost) : REFUSED;
      chain.splice(place, 1);
      return ok(cost);
    },
  },
  graph: {
    addNode(view) {
      if (view.nodes.length === 10) return REFUSED;
      view.nodes = [...view.nodes, LABELS.find((label) => !view.nodes.includes(label))].sort();
      return ok();
    },
    addEdge(view, { a, b }) {
      if (a === b) return failed();
      const cost = scan(neighbours(view, a), b);
      if (view.edges.includes(edgeName(a, b))) return failed(cost);
      view.edges = [...view.edges, edgeName(a, b)].sort();
      return ok({ ...cost, links: 1 });
    },
    removeEdge(view, { a, b }) {
      const cost = scan(neighbours(view, a), b);
      if (!view.edges.includes(edgeName(a, b))) return failed(cost);
      view.edges = view.edges.filter((edge) => edge !== edgeName(a, b));
      return ok({ ...cost, links: 1 });
    },
    removeNode(view, { a }) {
      const links = neighbours(view, a).length;
      view.nodes = view.nodes.filter((label) => label !== a);
      view.edges = view.edges.filter((edge) => !edge.includes(a));
      return ok({ links });
    },
    showNeighbours: (view, { a }) => ok({ visits: neighbours(view, a).length }),
  },
};

export const hasReference = ({ kind }) => kind in OPERATIONS;

export function applyTo(view, kind, call) {
  const hasStranger = [call.a, call.b].some((label) => label !== undefined && !view.nodes.includes(label));
  return hasStranger ? REFUSED : OPERATIONS[kind][call.op](view, call);
}
