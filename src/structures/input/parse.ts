import type { en } from '@/i18n/en';
import { messagesIn, type Message } from '@/i18n/message';

import { VALUE_LIMIT } from '../core/item';
import type { Refusal } from '../core/operation';

export const TEXT_LIMIT = 2000;
const KEY_LIMIT = 8;

export type Parsed<T> = { value: T } | { error: Message };

export const inputError = messagesIn<typeof en.input>('input');

export const TEXT_TOO_LONG = inputError('tooLong', { limit: TEXT_LIMIT.toLocaleString('en') });

const FULL_WIDTH_ASCII = /[！-～]/g;
/** Dashes, minus signs, and the long-vowel marks that Japanese keyboards give for the minus key. */
const MINUS_LOOKALIKES = /[\u2010-\u2015\u2212\u2796\u30fc\ufe58\ufe63\uff70]/g;
/** Zero-width and direction marks, which come along unseen with pasted numbers. */
const INVISIBLE_MARKS = /[\u200b-\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]|\ufe0f/g;
/** Control characters, line breaks, direction overrides and halves of a surrogate pair. */
const CONTROL_CHARACTERS = /[\p{Cc}\p{Cs}\u2028-\u202e\u2066-\u2069]/u;

/** Folds the ways of typing digits and signs into ASCII. Plain NFKC would also turn `2²` into 22. */
function foldNumerals(text: string): string {
  return text
    .replace(FULL_WIDTH_ASCII, (character) => character.normalize('NFKC'))
    .replace(MINUS_LOOKALIKES, '-')
    .replace(INVISIBLE_MARKS, '')
    .trim();
}

export function parseInteger(text: string): Parsed<number> {
  if (text.length > TEXT_LIMIT) return { error: TEXT_TOO_LONG };
  const numeral = foldNumerals(text);
  if (!/^[+-]?\d+$/.test(numeral)) return { error: inputError('notWhole') };
  // Adding zero turns −0 into 0.
  return { value: Number(numeral) + 0 };
}

export function parseValue(text: string): Parsed<number> {
  const parsed = parseInteger(text);
  if ('value' in parsed && Math.abs(parsed.value) > VALUE_LIMIT) {
    return { error: inputError('outOfRange', { min: -VALUE_LIMIT, max: VALUE_LIMIT }) };
  }
  return parsed;
}

export function parseKey(text: string): Parsed<string> {
  if (text.length > TEXT_LIMIT) return { error: TEXT_TOO_LONG };
  const key = text.trim().normalize('NFC');
  const count = [...key].length;
  if (CONTROL_CHARACTERS.test(key)) return { error: inputError('keyControl') };
  if (key.replace(INVISIBLE_MARKS, '').trim() === '') return { error: inputError('keyBlank') };
  if (count > KEY_LIMIT) return { error: inputError('keyTooLong', { count, limit: KEY_LIMIT }) };
  return { value: key };
}

/** What the ± button does to the value field. */
export function flipSign(text: string): string {
  const numeral = foldNumerals(text);
  return numeral.startsWith('-') ? numeral.slice(1) : `−${numeral.replace(/^\+/, '')}`;
}

/** Refuses an index, saying which ones are allowed now. */
export function refuseIndex(max: number): Refusal {
  const message = max === 0 ? inputError('indexZero') : inputError('indexRange', { max });
  return { reason: 'input', field: 'index', message };
}
