export interface Branch<T> {
  node: T;
  left?: Branch<T>;
  right?: Branch<T>;
}

export interface TreePlace<T> {
  node: T;
  /** In node widths from the root. Neighbours on a level are at least 1 apart. */
  column: number;
  depth: number;
}

/** How far to the side an only child sits: far enough to be clearly left or right. */
const LEAN = 0.5;

/**
 * Places a binary tree compactly: each pair of subtrees is pushed apart just until no level
 * touches, and their parent sits midway, so edges never cross. Returns places in pre-order.
 */
export function tidyTree<T>(branch: Branch<T> | undefined, depth: number = 0): TreePlace<T>[] {
  if (!branch) return [];
  const left = tidyTree(branch.left, depth + 1);
  const right = tidyTree(branch.right, depth + 1);

  const overlaps = left.flatMap((inLeft) =>
    right
      .filter((inRight) => inRight.depth === inLeft.depth)
      .map((inRight) => inLeft.column - inRight.column),
  );
  const spread = Math.max(LEAN, ...overlaps.map((overlap) => (overlap + 1) / 2));
  const shifted = (places: TreePlace<T>[], by: number): TreePlace<T>[] =>
    places.map((place) => ({ ...place, column: place.column + by }));

  return [{ node: branch.node, column: 0, depth }, ...shifted(left, -spread), ...shifted(right, spread)];
}

export interface TreeExtent {
  /** The column midway between the leftmost and the rightmost node. */
  middle: number;
  columns: number;
  levels: number;
}

export function extentOf<T>(places: TreePlace<T>[]): TreeExtent {
  const first = Math.min(0, ...places.map(({ column }) => column));
  const last = Math.max(0, ...places.map(({ column }) => column));
  const levels = Math.max(0, ...places.map(({ depth }) => depth)) + 1;
  return { middle: (first + last) / 2, columns: last - first, levels };
}
