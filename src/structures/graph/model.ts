import * as v from 'valibot';

import type { Point } from '@/animation/geometry';
import { messagesIn, type Message } from '@/i18n/message';

import { decodeWith } from '../core/item';
import type { AdjacencyRow, ElementInfo, Model } from '../core/structure';
import type { en } from './en';
import { arrange } from './ring';

export const LABELS = [...'ABCDEFGHIJ'];

export interface GraphNode {
  /** Also its id, since no two nodes share one. */
  label: string;
  /** Where the learner dragged it, in fractions of the canvas. Null leaves it on the circle. */
  pin: Point | null;
}

export interface Edge {
  a: string;
  b: string;
}

export interface Graph {
  /** In label order. */
  nodes: GraphNode[];
  edges: Edge[];
}

export interface GraphCue {
  /** The node that edges grow from, retract to and pulse out of. */
  origin: string;
  /** Its adjacency row so far. */
  row?: string[];
}

export const say = messagesIn<typeof en.say>('graph.say');

/** The same whichever way round the ends are given. */
export const edgeId = ({ a, b }: Edge): string => (a < b ? `${a}-${b}` : `${b}-${a}`);

export const neighboursOf = ({ edges }: Graph, label: string): string[] =>
  edges.flatMap(({ a, b }) => (a === label ? [b] : b === label ? [a] : [])).sort();

export const byLabel = (first: GraphNode, second: GraphNode): number =>
  LABELS.indexOf(first.label) - LABELS.indexOf(second.label);

const areDistinct = (names: string[]): boolean => new Set(names).size === names.length;

const fractionSchema = v.pipe(v.number(), v.minValue(0), v.maxValue(1));
const nodeSchema = v.object({
  id: v.string(),
  label: v.picklist(LABELS),
  x: fractionSchema,
  y: fractionSchema,
  // A position is kept unless it is known to be automatic.
  pinned: v.optional(v.boolean(), true),
});
const payloadSchema = v.object({
  nodes: v.pipe(
    v.array(nodeSchema),
    v.check(
      (nodes) => areDistinct(nodes.map(({ id }) => id)) && areDistinct(nodes.map(({ label }) => label)),
    ),
  ),
  edges: v.array(v.object({ a: v.string(), b: v.string() })),
});

/** The circle as a square canvas would show it, for the stored positions. */
const UNIT_RING = { area: { left: 0.12, top: 0.12, right: 0.88, bottom: 0.88 }, spacing: 0.14 };

export const model: Model<Graph> = {
  empty: () => ({ nodes: [], edges: [] }),
  size: ({ nodes }) => nodes.length,

  encode({ nodes, edges }) {
    const places = arrange(
      nodes.map(({ pin }) => pin),
      UNIT_RING.area,
      UNIT_RING.spacing,
    );
    return {
      nodes: nodes.map(({ label, pin }, index) => ({
        id: label,
        label,
        ...places[index],
        pinned: pin !== null,
      })),
      edges,
    };
  },

  decode(payload) {
    const stored = decodeWith(payloadSchema, payload);
    if (!stored) return null;
    const labels = new Map(stored.nodes.map(({ id, label }) => [id, label]));
    const edges = stored.edges.flatMap((edge) => {
      const [a, b] = [labels.get(edge.a), labels.get(edge.b)];
      return a && b && a !== b ? [{ a, b }] : [];
    });
    if (edges.length < stored.edges.length || !areDistinct(edges.map(edgeId))) return null;
    const nodes = stored.nodes.map(({ label, x, y, pinned }) => ({ label, pin: pinned ? { x, y } : null }));
    return { nodes: nodes.sort(byLabel), edges };
  },
};

export const adjacency = (graph: Graph): AdjacencyRow[] =>
  graph.nodes.map(({ label }) => ({ label, neighbours: neighboursOf(graph, label) }));

export function describe(graph: Graph): ElementInfo[] {
  return adjacency(graph).map(({ label, neighbours }) => ({
    id: label,
    description:
      neighbours.length > 0 ? say('node', { a: label, neighbours }) : say('loneNode', { a: label }),
    inputs: { a: label },
  }));
}

export const fact = ({ edges }: Graph): Message => say('edges', { count: edges.length });

export function pin(graph: Graph, label: string, place: Point): Graph {
  return {
    ...graph,
    nodes: graph.nodes.map((node) => (node.label === label ? { label, pin: place } : node)),
  };
}
