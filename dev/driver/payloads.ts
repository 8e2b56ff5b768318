// Stored payloads, built without the app's code, for starting a browser on a known structure.

export const upTo = (count: number): number[] => Array.from({ length: count }, (_, index) => index);

export function listOf(values: number[]): object {
  const idAt = (index: number): string | null => (index < values.length ? `n${index}` : null);
  return {
    head: idAt(0),
    nodes: values.map((value, index) => ({ id: idAt(index), value, next: idAt(index + 1) })),
  };
}

/** The tree that results from inserting the values in order. */
export function treeOf(values: number[]): object {
  const nodes: object[] = [];
  const grow = ([value, ...later]: number[]): string | null => {
    if (value === undefined) return null;
    const [left, right] = [
      later.filter((other) => other < value),
      later.filter((other) => other > value),
    ].map(grow);
    nodes.push({ id: `v${value}`, value, left, right });
    return `v${value}`;
  };
  return { root: grow(values), nodes };
}

export function tableOf(keys: string[], value?: number): object {
  const hash = (key: string): number =>
    [...key].reduce((sum, character) => sum + (character.codePointAt(0) ?? 0), 0) % 8;
  const buckets = upTo(8).map((bucket) => keys.filter((key) => hash(key) === bucket));
  return { buckets, values: buckets.map((chain) => chain.map((key) => value ?? keys.indexOf(key) + 1)) };
}

export const pairsAmong = (labels: string): string[] =>
  [...labels].flatMap((a, index) => [...labels.slice(index + 1)].map((b) => a + b));

export const graphOf = (labels: string, pairs: string[]): object => ({
  nodes: [...labels].map((label) => ({ id: label, label, x: 0.5, y: 0.5, pinned: false })),
  edges: pairs.map(([a, b]) => ({ a, b })),
});

/** Structures as they are stored, from their payloads by kind. */
export function stored(payloads: Record<string, object>): Record<string, string> {
  const updatedAt = new Date().toISOString();
  return Object.fromEntries(
    Object.entries(payloads).map(([kind, payload]) => [
      `nodori.structure.${kind}`,
      JSON.stringify({ version: 1, kind, payload, updatedAt }),
    ]),
  );
}

/** A few elements in each structure. */
export const TYPICAL: Record<string, object> = {
  stack: { items: [12, -4, 58, 5], outputs: [9, 31] },
  queue: { items: [1, 2, 3, 17, -8, 64, 21, 5], outputs: [40] },
  array: { items: [4, 8, 15, 16, 23, 42, 57] },
  linkedList: listOf([3, 14, 27, -6, 90, 41]),
  bst: treeOf([50, 30, 70, 20, 60, 85, 10, 65]),
  heap: { items: [3, 5, 8, 9, 6, 12], mode: 'min' },
  hashTable: tableOf(['cat', 'dog', 'god', 'ab', 'sun']),
  graph: graphOf('ABCDE', ['AB', 'AE', 'BC', 'BE', 'CD']),
};

export const KINDS = Object.keys(TYPICAL);
