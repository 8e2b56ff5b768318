import { randomValuesFor } from '../core/calls';
import { ITEM_CAPACITY } from '../core/item';
import type { Structure } from '../core/structure';
import { en } from './en';
import { examples } from './examples';
import explanationEn from './explanation.en.md';
import explanationJa from './explanation.ja.md';
import { ja } from './ja';
import { layout } from './layout';
import { describe, model, type Stack, type StackCue } from './model';
import { operations } from './operations';

export const stack: Structure<Stack, StackCue> = {
  ...model,
  group: 'basic',
  position: 1,
  glyph: 'M4 8v11a2 2 0 0 0 2 2h12a2 2 0 0 0 2-2V8M8 17h8M8 13h8M12 2v7M9 6l3 3 3-3',
  capacity: ITEM_CAPACITY,
  fields: ['value'],
  operations,
  examples,
  showcase: { example: 'lastFirst', step: 1 },
  texts: { en, ja },
  explanation: { en: explanationEn, ja: explanationJa },
  layout,
  describe,
  randomCalls: randomValuesFor('push'),
  listCall: () => ({ op: 'push' }),
};
