import { draw, FRIENDLY_VALUES } from '../core/calls';
import { ITEM_CAPACITY } from '../core/item';
import type { Structure } from '../core/structure';
import { en } from './en';
import { examples, filledWith } from './examples';
import explanationEn from './explanation.en.md';
import explanationJa from './explanation.ja.md';
import { ja } from './ja';
import { layout } from './layout';
import { describe, model, type ArrayState, type ArrayCue } from './model';
import { operations } from './operations';

export const array: Structure<ArrayState, ArrayCue> = {
  ...model,
  group: 'basic',
  position: 3,
  glyph: 'M4 7h16a2 2 0 0 1 2 2v6a2 2 0 0 1-2 2H4a2 2 0 0 1-2-2V9a2 2 0 0 1 2-2zM8.7 7v10M15.3 7v10',
  capacity: ITEM_CAPACITY,
  fields: ['value', 'index'],
  operations,
  examples,
  showcase: { example: 'makeRoom', step: 3 },
  texts: { en, ja },
  explanation: { en: explanationEn, ja: explanationJa },
  layout,
  describe,
  randomCalls: (random) => filledWith(draw(FRIENDLY_VALUES, random)),
  listCall: ({ cells }) => ({ op: 'insert', index: cells.length }),
};
