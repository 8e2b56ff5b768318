import type { Inputs, Operation, Refusal, Script, Tones } from '../core/operation';
import { byLabel, edgeId, LABELS, neighboursOf, say, type Edge, type Graph, type GraphCue } from './model';

const hasNode = ({ nodes }: Graph, name: string): boolean => nodes.some(({ label }) => label === name);
const bothEnds = ({ a, b }: Edge): Tones => ({ [a]: 'active', [b]: 'active' });

function dropEdge(graph: Graph, edge: Edge): void {
  graph.edges = graph.edges.filter((other) => edgeId(other) !== edgeId(edge));
}

function refuseStrangers(graph: Graph, ends: Partial<Edge>): Refusal | undefined {
  const field = (['a', 'b'] as const).find((end) => end in ends && !hasNode(graph, ends[end] ?? ''));
  return field && { reason: 'input', field, message: say('pickNode') };
}

/** Looks for `b` in `a`'s adjacency list. */
function* scan(graph: Graph, { a, b }: Edge): Script<GraphCue, boolean> {
  const neighbours = neighboursOf(graph, a);
  const isThere = neighbours.includes(b);
  yield {
    say: say('scan', { a, b }),
    line: 'scan',
    mark: bothEnds({ a, b }),
    cost: { comparisons: isThere ? neighbours.indexOf(b) + 1 : neighbours.length },
    cue: { origin: a },
    brief: true,
  };
  return isThere;
}

function* addNode(graph: Graph): Script<GraphCue> {
  const label = LABELS.find((candidate) => !hasNode(graph, candidate));
  if (!label) return 'full';
  graph.nodes = [...graph.nodes, { label, pin: null }].sort(byLabel);
  yield { say: say('added', { node: label }), line: 'add', mark: { [label]: 'inserted' } };
}

function* addEdge(graph: Graph, { a, b }: Inputs): Script<GraphCue> {
  const edge = { a, b };
  const cue = { origin: a };
  const refusal = refuseStrangers(graph, edge);
  if (refusal) return refusal;
  if (a === b) {
    yield { say: say('selfLoop', { a }), line: 'loop', mark: bothEnds(edge) };
    return 'failed';
  }
  if (yield* scan(graph, edge)) {
    yield { say: say('duplicate', edge), line: 'refuse', mark: { [edgeId(edge)]: 'active' }, cue };
    return 'failed';
  }

  graph.edges.push(edge);
  yield {
    say: say('joined', edge),
    line: 'link',
    mark: { [edgeId(edge)]: 'inserted' },
    cost: { links: 1 },
    cue,
  };
}

function* removeEdge(graph: Graph, { a, b }: Inputs): Script<GraphCue> {
  const edge = { a, b };
  const refusal = refuseStrangers(graph, edge);
  if (refusal) return refusal;
  if (!(yield* scan(graph, edge))) {
    yield { say: say('noEdge', edge), line: 'refuse' };
    return 'failed';
  }
  yield {
    say: say('foundEdge', edge),
    line: 'unlink',
    mark: { [edgeId(edge)]: 'removed' },
    cue: { origin: a },
    brief: true,
  };

  dropEdge(graph, edge);
  yield { say: say('parted', edge), line: 'unlink', cost: { links: 1 } };
}

function* removeNode(graph: Graph, { a }: Inputs): Script<GraphCue> {
  const refusal = refuseStrangers(graph, { a });
  if (refusal) return refusal;
  const edges = neighboursOf(graph, a).map((b) => ({ a, b }));
  const count = edges.length;
  const cue = { origin: a };
  yield {
    say: say(count > 0 ? 'edgesFirst' : 'noEdges', { a, count }),
    line: 'loop',
    mark: Object.fromEntries([a, ...edges.map(edgeId)].map((id) => [id, 'removed' as const])),
    cost: { links: 0 },
    cue,
  };

  for (const edge of edges) {
    dropEdge(graph, edge);
    yield {
      say: say('cut', edge),
      line: 'unlink',
      light: { [edge.b]: 'active' },
      cost: { links: 1 },
      cue,
      brief: true,
    };
  }

  graph.nodes = graph.nodes.filter(({ label }) => label !== a);
  yield { say: say(count > 0 ? 'removed' : 'removedLone', { a, count }), line: 'remove' };
}

function* showNeighbours(graph: Graph, { a }: Inputs): Script<GraphCue> {
  const refusal = refuseStrangers(graph, { a });
  if (refusal) return refusal;
  const row: string[] = [];
  const cue = { origin: a, row };
  yield {
    say: say('openRow', { a }),
    line: 'loop',
    mark: { [a]: 'active' },
    cost: { visits: 0 },
    cue,
    brief: true,
  };

  for (const b of neighboursOf(graph, a)) {
    row.push(b);
    yield {
      say: say('reach', { a, b }),
      line: 'visit',
      mark: { [b]: 'visited', [edgeId({ a, b })]: 'visited' },
      cost: { visits: 1 },
      cue,
    };
  }
  yield {
    say: row.length > 0 ? say('neighbours', { a, neighbours: row, count: row.length }) : say('alone', { a }),
    line: 'degree',
    cue,
  };
}

export const operations: Operation<Graph, GraphCue>[] = [
  { name: 'addNode', inputs: [], bigO: 'O(1)', run: addNode },
  { name: 'addEdge', inputs: ['a', 'b'], bigO: 'O(d)', whenEmpty: 'shake', run: addEdge },
  { name: 'removeNode', inputs: ['a'], bigO: 'O(V + E)', whenEmpty: 'shake', run: removeNode },
  { name: 'removeEdge', inputs: ['a', 'b'], bigO: 'O(d)', whenEmpty: 'shake', run: removeEdge },
  { name: 'showNeighbours', inputs: ['a'], bigO: 'O(d)', whenEmpty: 'shake', run: showNeighbours },
];
