import { draw, FRIENDLY_KEYS } from '../core/calls';
import { ITEM_CAPACITY } from '../core/item';
import type { Structure } from '../core/structure';
import { en } from './en';
import { examples, putting } from './examples';
import explanationEn from './explanation.en.md';
import explanationJa from './explanation.ja.md';
import { ja } from './ja';
import { layout } from './layout';
import { describe, fact, model, type HashTable, type HashCue } from './model';
import { operations } from './operations';

export const hashTable: Structure<HashTable, HashCue> = {
  ...model,
  group: 'advanced',
  position: 3,
  glyph: 'M4 8.5h17M3 15.5h17M10.5 3l-3 18M16.5 3l-3 18',
  capacity: ITEM_CAPACITY,
  fields: ['key', 'value'],
  operations,
  examples,
  showcase: { example: 'collision', step: 6 },
  texts: { en, ja },
  explanation: { en: explanationEn, ja: explanationJa },
  hasRoomForHint: true,
  layout,
  describe,
  fact,
  randomCalls: (random) => putting(draw(FRIENDLY_KEYS, random)),
  listCall: () => ({ op: 'put' }),
};
