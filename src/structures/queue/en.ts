import type { StructureTexts } from '../core/structure';

const check = 'if the queue is empty: refuse';

export const en = {
  name: 'Queue',
  summary: 'First in, first out',
  emptyHint: 'Add a value to begin',
  buttons: { enqueue: 'Enqueue', dequeue: 'Dequeue', front: 'Front' },
  say: {
    empty: '**The queue is empty:** nothing is waiting. Enqueue a value first.',
    full: '**The queue is full:** it holds %{limit}. Dequeue a value to make room.',
    arrive: '**%{value} arrives.** rear moves to the next free place.',
    joined: '**%{value} joined at the rear,** behind %{ahead}. It waits for its turn.',
    joinedFirst: '**%{value} joined the queue.** It is both the front and the rear.',
    leave: '**%{value} has waited longest,** so it leaves first.',
    newFront: '**front moves on to %{next}.** The values stay put.',
    dequeued: '**%{value} came out first.** Nothing had to be shifted: only front moved.',
    dequeuedLast: '**%{value} came out,** and the queue is now empty.',
    look: '**Look at the place** that front points to.',
    peeked: '**The front is %{value}:** it is next to leave. Nothing was removed.',
    wayIn: 'IN',
    wayOut: 'OUT',
    outputs: 'Dequeued',
    frontItem: '%{value}, front of the queue',
    item: '%{value}, number %{place} in line',
    rearItem: '%{value}, number %{place} in line, rear of the queue',
  },
  code: {
    enqueue: {
      check: 'if the queue is full: refuse',
      advance: 'rear ← (rear + 1) mod 12',
      store: 'queue[rear] ← value',
    },
    dequeue: {
      check,
      read: 'value ← queue[front]',
      advance: 'front ← (front + 1) mod 12',
      answer: 'return value',
    },
    front: { check, answer: 'return queue[front]' },
  },
  examples: {
    firstFirst: {
      title: 'First in, first out',
      watch: '7 joins at one end, but 12, which came first, leaves at the other.',
    },
    order: { title: 'Keep an order', watch: '1, 2, 3 go in, and 1, 2, 3 come out.' },
    turns: {
      title: 'Taking turns',
      watch: 'Each job runs, then rejoins at the rear. After two turns, 3 is next.',
    },
    worst: {
      title: 'Worst case: the rear',
      watch: '9 is at the rear, so it must wait for all three ahead of it.',
    },
  },
} satisfies StructureTexts;
