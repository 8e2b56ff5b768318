import type { StructureTexts } from '../core/structure';

const relink = {
  create: 'node ← new Node(value)',
  point: 'node.next ← prev.next',
  swing: 'prev.next ← node',
};

export const en = {
  name: 'Linked list',
  summary: 'Each node points to the next',
  emptyHint: 'Add a value to begin',
  buttons: {
    insertHead: 'Insert\nhead',
    insertTail: 'Insert\ntail',
    insertAt: 'Insert\nat index',
    deleteValue: 'Delete\nvalue',
    search: 'Search',
  },
  say: {
    empty: '**The list is empty:** head points at null. Insert a value first.',
    full: '**The list is full:** it holds %{limit}. Delete a value to make room.',
    pass: '**Follow the arrow to %{node},** at index %{index}. A list has no short cuts.',
    reachPrev: '**Stop at %{node},** index %{index}. The new node goes right after it.',
    reachTail: '**%{node} points at null,** so it is the last node.',
    create: '**Make a node for %{value}.** Nothing points at it yet.',
    pointAtNext: '**First point %{value} at %{next},** so the rest of the list is not lost.',
    pointAtNull: '**Point %{value} at null:** no node comes after it.',
    swing: '**Now point %{prev} at %{value}.** No other node changes.',
    newHead: '**%{value} is the new head.** No walking was needed.',
    newTail: '**%{value} is the new last node.** Getting there was the slow part.',
    inserted: '**%{value} is now at index %{index}.** Only two arrows were set.',
    differs: '**%{node} is not %{value},** so follow its arrow.',
    found: '**Found %{value}** at index %{index}, counting from the head.',
    missing: '**%{value} is not in the list:** the last arrow leads to null.',
    bypass: '**Point %{prev} at %{next},** going round %{value}.',
    deleted: '**%{value} is gone:** nothing points at it any more.',
    node: '%{value}, index %{index}, points at %{next}',
    lastNode: '%{value}, index %{index}, last node, points at null',
  },
  code: {
    insertHead: { create: relink.create, point: 'node.next ← head', swing: 'head ← node' },
    insertTail: {
      start: 'prev ← first node (or head, if none)',
      loop: 'while prev.next is not null',
      walk: '  prev ← prev.next',
      ...relink,
    },
    insertAt: {
      start: 'prev ← first node (or head, if i = 0)',
      loop: 'repeat i − 1 times',
      walk: '  prev ← prev.next',
      ...relink,
    },
    deleteValue: {
      start: 'prev ← head',
      loop: 'for each node, from head',
      compare: '  if node.value = value',
      bypass: '    prev.next ← node.next',
      free: '    free node and stop',
      walk: '  prev ← node',
      missing: 'report “not found”',
    },
    search: {
      start: 'node ← head',
      loop: 'while node is not null',
      compare: '  if node.value = value: return node',
      walk: '  node ← node.next',
      missing: 'return “not found”',
    },
  },
  examples: {
    relink: {
      title: 'Insert in the middle',
      watch: 'Watch the order: 20 takes its own arrow before 14 lets go of 27.',
    },
    bypass: {
      title: 'Delete by going round',
      watch: 'One arrow bends round 27, and that is the whole deletion.',
    },
    ends: {
      title: 'Head against tail',
      watch: 'The head is right here. The tail is a walk past every node.',
    },
    worst: {
      title: 'Worst case: not there',
      watch: 'To be sure that 99 is missing, all 8 nodes must be checked.',
    },
  },
} satisfies StructureTexts;
