import type { Message } from '@/i18n/message';

import { inputError, TEXT_LIMIT, TEXT_TOO_LONG, type Parsed } from './parse';

const SEPARATORS = /[\s,;、，；､]+/;
const BRACKET_PAIRS = ['[]', '()', '{}', '⟨⟩', '〈〉', '［］', '（）', '｛｝', '「」', '【】'];
const QUOTED_ITEM_LIMIT = 12;

/** Takes off brackets round the whole list, but not those of its first and last items: `(a) (b)`. */
function unwrap(text: string): string {
  const inner = text.slice(1, -1);
  const pair = BRACKET_PAIRS.find(([open, close]) => text.startsWith(open) && text.endsWith(close));
  return pair && !inner.includes(pair[1]) ? inner : text;
}

function shorten(item: string): string {
  const characters = [...item];
  return characters.length > QUOTED_ITEM_LIMIT ? `${characters.slice(0, QUOTED_ITEM_LIMIT).join('')}…` : item;
}

/** A bad item gets two sentences: one names it, and one says what is wrong with it. */
export type ParsedList<T> = { values: T[] } | { errors: Message[] };

export function parseList<T>(text: string, parseItem: (item: string) => Parsed<T>): ParsedList<T> {
  if (text.length > TEXT_LIMIT) return { errors: [TEXT_TOO_LONG] };
  const items = unwrap(text.trim()).split(SEPARATORS).filter(Boolean);
  if (items.length === 0) return { errors: [inputError('listBlank')] };

  const values: T[] = [];
  for (const item of items) {
    const parsed = parseItem(item);
    if ('error' in parsed) {
      return { errors: [inputError('listItem', { item: shorten(item) }), parsed.error] };
    }
    values.push(parsed.value);
  }
  return { values };
}
