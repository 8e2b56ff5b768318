import { ITEM_CAPACITY, newItem, output } from '../core/item';
import type { Inputs, Operation, Script } from '../core/operation';
import { say, type Stack, type StackCue } from './model';

function* push({ items }: Stack, { value }: Inputs): Script<StackCue> {
  if (items.length === ITEM_CAPACITY) return 'full';
  const below = items.at(-1);
  const item = newItem(value);
  yield {
    say: say('makeRoom', { index: items.length }),
    line: 'raise',
    mark: { [item.id]: 'inserted' },
    cue: { waiting: item },
    brief: true,
  };

  items.push(item);
  yield {
    say: below ? say('pushed', { value, below: below.value }) : say('pushedFirst', { value }),
    line: 'store',
  };
}

function* pop(stack: Stack): Script<StackCue> {
  const top = stack.items[stack.items.length - 1];
  const { value } = top;
  yield {
    say: say('take', { value }),
    line: 'read',
    mark: { [top.id]: 'removed' },
    cue: { isRaised: true },
    brief: true,
  };

  stack.items.pop();
  output(stack, top);
  const below = stack.items.at(-1);
  yield {
    say: below ? say('popped', { value, below: below.value }) : say('poppedLast', { value }),
    line: 'lower',
  };
}

function* peek({ items }: Stack): Script<StackCue> {
  const index = items.length - 1;
  const { id, value } = items[index];
  yield {
    say: say('look', { index }),
    line: 'read',
    mark: { [id]: 'active' },
    cue: { isRaised: true },
    brief: true,
  };
  yield { say: say('peeked', { value }), line: 'answer' };
}

export const operations: Operation<Stack, StackCue>[] = [
  { name: 'push', inputs: ['value'], bigO: 'O(1)', run: push },
  { name: 'pop', inputs: [], bigO: 'O(1)', whenEmpty: 'shake', run: pop },
  { name: 'peek', inputs: [], bigO: 'O(1)', whenEmpty: 'shake', run: peek },
];
