import { ITEM_CAPACITY, newItem, output } from '../core/item';
import type { Inputs, Operation, Script } from '../core/operation';
import { say, type Queue, type QueueCue } from './model';

function* enqueue({ items }: Queue, { value }: Inputs): Script<QueueCue> {
  if (items.length === ITEM_CAPACITY) return 'full';
  const ahead = items.at(-1);
  const item = newItem(value);
  yield {
    say: say('arrive', { value }),
    line: 'advance',
    mark: { [item.id]: 'inserted' },
    cue: { entering: item },
    brief: true,
  };

  items.push(item);
  yield {
    say: ahead ? say('joined', { value, ahead: ahead.value }) : say('joinedFirst', { value }),
    line: 'store',
  };
}

function* dequeue(queue: Queue): Script<QueueCue> {
  const [item] = queue.items.splice(0, 1);
  const { value } = item;
  yield {
    say: say('leave', { value }),
    line: 'read',
    mark: { [item.id]: 'removed' },
    cue: { leaving: item, frontAt: 0 },
  };

  output(queue, item);
  const next = queue.items.at(0);
  if (next)
    yield { say: say('newFront', { next: next.value }), line: 'advance', cue: { frontAt: 1 }, brief: true };
  yield { say: say(next ? 'dequeued' : 'dequeuedLast', { value }), line: 'answer', cost: { shifts: 0 } };
}

function* front({ items }: Queue): Script<QueueCue> {
  const [{ id, value }] = items;
  yield { say: say('look'), line: 'answer', mark: { [id]: 'active' }, cue: { isLeaning: true }, brief: true };
  yield { say: say('peeked', { value }), line: 'answer' };
}

export const operations: Operation<Queue, QueueCue>[] = [
  { name: 'enqueue', inputs: ['value'], bigO: 'O(1)', run: enqueue },
  { name: 'dequeue', inputs: [], bigO: 'O(1)', whenEmpty: 'shake', run: dequeue },
  { name: 'front', inputs: [], bigO: 'O(1)', whenEmpty: 'shake', run: front },
];
