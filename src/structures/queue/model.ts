import { messagesIn } from '@/i18n/message';

import type { Item } from '../core/item';
import type { Sequence } from '../core/sequence';
import type { ElementInfo } from '../core/structure';
import type { en } from './en';

export { sequenceModel as model } from '../core/sequence';

/** Items run from front to rear. */
export type Queue = Sequence;

export interface QueueCue {
  /** A value at the way in. */
  entering?: Item;
  /** A value at the way out. */
  leaving?: Item;
  /** The front item leans a little way out of the lane. */
  isLeaning?: boolean;
  /** Where the front marker is while the first place stands empty, before the belt moves up. */
  frontAt?: 0 | 1;
}

export const say = messagesIn<typeof en.say>('queue.say');

export function describe({ items }: Queue): ElementInfo[] {
  return items.map(({ id, value }, index) => ({
    id,
    description: say(index === 0 ? 'frontItem' : index === items.length - 1 ? 'rearItem' : 'item', {
      value,
      place: index + 1,
    }),
    inputs: { value },
  }));
}
