import type { Message } from '@/i18n/message';

import { isRefusal, runCall } from '../core/runner';
import type { NamedStructure } from '../core/structure';
import { inputError } from './parse';
import { parseList } from './parseList';
import { FIELD_PARSERS } from './readCall';

export type ListOutcome = { state: unknown; items: (number | string)[] } | { errors: Message[] };

/** Adds every item of a typed list in order, or none of them. */
export function addTypedList(structure: NamedStructure, start: unknown, text: string): ListOutcome {
  if (!structure.listCall) throw new Error(`${structure.kind} takes no list`);
  const [field] = structure.fields;
  const parsed = parseList(text, FIELD_PARSERS[field]);
  if ('errors' in parsed) return parsed;

  let state = start;
  for (const item of parsed.values) {
    const outcome = runCall(structure, state, { ...structure.listCall(state), [field]: item });
    if (isRefusal(outcome)) {
      const room = structure.capacity - structure.size(start);
      return { errors: [inputError('listTooLong', { room, count: parsed.values.length })] };
    }
    if (outcome.result === 'error') return { errors: [inputError('listRepeat', { item })] };
    state = outcome.state;
  }
  return { state, items: parsed.values };
}
