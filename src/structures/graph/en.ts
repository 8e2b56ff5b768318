import type { StructureTexts } from '../core/structure';

const scan = 'look for b in a’s list';
const loop = 'for each b in a’s list';

export const en = {
  name: 'Graph',
  summary: 'Nodes joined by edges',
  emptyHint: 'Add a node to begin',
  companion: 'BFS / DFS',
  buttons: {
    addNode: 'Add\nnode',
    addEdge: 'Add\nedge',
    removeNode: 'Remove\nnode',
    removeEdge: 'Remove\nedge',
    showNeighbours: 'Neighbours',
  },
  say: {
    empty: '**The graph is empty:** it has no nodes. Add a node first.',
    full: '**The graph is full:** it holds %{limit} nodes. Remove one to make room.',
    pickNode: 'Pick a node that is in the graph.',
    added: '**%{node} was added.** It has no edges yet. Drag it anywhere you like.',
    selfLoop: '**%{a} cannot be joined to itself.** Pick two different nodes.',
    scan: '**Look for %{b}** among the neighbours of %{a}.',
    duplicate: '**%{a} and %{b} are already joined.** One edge serves both directions.',
    joined: '**%{a} and %{b} are now adjacent.** Each is in the other’s list.',
    noEdge: '**No edge joins %{a} and %{b},** so there is nothing to remove.',
    foundEdge: '**Here is the edge %{a}–%{b}.**',
    parted: '**%{a} and %{b} are no longer adjacent.** Both nodes stay.',
    edgesFirst: {
      one: '**%{a} has 1 edge.** It must go first, as an edge needs two ends.',
      other: '**%{a} has %{count} edges.** They must go first, as an edge needs two ends.',
    },
    noEdges: '**%{a} has no edges,** so it can simply go.',
    cut: '**Remove the edge %{a}–%{b}** from both lists.',
    removed: {
      one: '**%{a} was removed,** with its 1 edge.',
      other: '**%{a} was removed,** with its %{count} edges.',
    },
    removedLone: '**%{a} was removed.** No other node changed.',
    openRow: '**Start at %{a}** and follow each of its edges.',
    reach: '**An edge leads from %{a} to %{b},** so %{b} is a neighbour.',
    neighbours: '**%{a} is joined to %{neighbours}.** Its degree is %{count}.',
    alone: '**%{a} has no neighbours.** Its degree is 0.',
    row: 'Adjacency list',
    edges: { one: '1 edge', other: '%{count} edges' },
    node: 'Node %{a}, joined to %{neighbours}',
    loneNode: 'Node %{a}, no edges',
  },
  code: {
    addNode: { name: 'label ← first unused letter', add: 'give label an empty list' },
    addEdge: {
      loop: 'if a = b: refuse',
      scan,
      refuse: 'if it is there: refuse',
      link: 'add b to a’s list, and a to b’s',
    },
    removeEdge: { scan, refuse: 'if it is not there: refuse', unlink: 'take b off a’s list, and a off b’s' },
    removeNode: { loop, unlink: '  take a off b’s list', remove: 'remove a and its list' },
    showNeighbours: { loop, visit: '  output b', degree: 'degree ← length of a’s list' },
  },
  examples: {
    neighbours: {
      title: 'Who is adjacent?',
      watch: 'B has three neighbours. D can be reached, but it is not one of them.',
    },
    bothWays: {
      title: 'Edges go both ways',
      watch: 'Join A to D, and A turns up among the neighbours of D too.',
    },
    bridge: {
      title: 'Cut a bridge',
      watch: 'B–C is the only way across. Without it the graph falls in two.',
    },
    worst: {
      title: 'Worst case: all joined',
      watch: 'A is joined to every other node, so 5 edges must go before it can.',
    },
  },
} satisfies StructureTexts;
