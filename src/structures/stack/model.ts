import { messagesIn } from '@/i18n/message';

import type { Item } from '../core/item';
import type { Sequence } from '../core/sequence';
import type { ElementInfo } from '../core/structure';
import type { en } from './en';

export { sequenceModel as model } from '../core/sequence';

/** Items run from bottom to top. */
export type Stack = Sequence;

export interface StackCue {
  /** A value beside the bin, about to go in. */
  waiting?: Item;
  /** The top item is held a little above the pile. */
  isRaised?: boolean;
}

export const say = messagesIn<typeof en.say>('stack.say');

export function describe({ items }: Stack): ElementInfo[] {
  return items
    .map(({ id, value }, index) => ({
      id,
      description: say(index === items.length - 1 ? 'topItem' : 'item', { value, index }),
      inputs: { value },
    }))
    .reverse();
}
