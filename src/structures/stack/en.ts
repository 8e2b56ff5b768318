import type { StructureTexts } from '../core/structure';

const readTop = { check: 'if the stack is empty: refuse', read: 'value ← stack[top]' };

export const en = {
  name: 'Stack',
  summary: 'Last in, first out',
  emptyHint: 'Add a value to begin',
  buttons: { push: 'Push', pop: 'Pop', peek: 'Peek' },
  say: {
    empty: '**The stack is empty,** so it has no top. Push a value first.',
    full: '**The stack is full:** it holds %{limit}. Pop a value to make room.',
    makeRoom: '**top moves up** to index %{index}, which is free.',
    pushed: '**%{value} goes on top of %{below}.** It will be the first to come back out.',
    pushedFirst: '**%{value} goes in at the bottom.** For now it is also the top.',
    take: '**%{value} is on top,** so it leaves first.',
    popped: '**%{value} came out:** it went in last. %{below} is the top again.',
    poppedLast: '**%{value} came out,** and the stack is now empty.',
    look: '**Look at the top,** index %{index}.',
    peeked: '**The top is %{value}.** Nothing was removed.',
    outputs: 'Popped',
    item: '%{value}, index %{index}',
    topItem: '%{value}, index %{index}, top of the stack',
  },
  code: {
    push: { check: 'if the stack is full: refuse', raise: 'top ← top + 1', store: 'stack[top] ← value' },
    pop: { ...readTop, lower: 'top ← top − 1', answer: 'return value' },
    peek: { ...readTop, answer: 'return value' },
  },
  examples: {
    lastFirst: {
      title: 'Last in, first out',
      watch: '7 is the last to go in, so it is the first to come out.',
    },
    reverse: { title: 'Reverse an order', watch: '1, 2, 3 go in, and 3, 2, 1 come out.' },
    polish: {
      title: 'Reverse Polish notation',
      watch: 'In 3 4 + 2 ×, each sign pops two values and pushes the answer: 14.',
    },
    worst: {
      title: 'Worst case: the bottom',
      watch: 'To reach 9 at the bottom, all four values above it must come off.',
    },
  },
} satisfies StructureTexts;
