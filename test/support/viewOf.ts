/** A stored payload in the plain form that the reference models use. */
export function viewOf(kind, payload) {
  const nodeAt = (id) => payload.nodes.find((node) => node.id === id);
  const follow = (id, ...ports) =>
    id === null ? [] : [nodeAt(id).value, ...ports.flatMap((port) => follow(nodeAt(id)[port], ...ports))];

  switch (kind) {
    case 'linkedList':
      return { items: follow(payload.head, 'next') };
    case 'bst':
      return { items: follow(payload.root, 'left', 'right') };
    case 'hashTable':
      return {
        buckets: payload.buckets.map((keys, row) =>
          keys.map((key, place) => ({ key, value: payload.values[row][place] })),
        ),
      };
    case 'graph':
      return {
        nodes: payload.nodes.map(({ label }) => label),
        edges: payload.edges.map(({ a, b }) => [nodeAt(a).label, nodeAt(b).label].sort().join('-')).sort(),
      };
    default:
      return payload;
  }
}

export const viewOfState = (structure, state) => viewOf(structure.kind, structure.encode(state));
