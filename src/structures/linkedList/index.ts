import { randomValuesFor } from '../core/calls';
import { ITEM_CAPACITY } from '../core/item';
import type { Structure } from '../core/structure';
import { en } from './en';
import { examples } from './examples';
import explanationEn from './explanation.en.md';
import explanationJa from './explanation.ja.md';
import { ja } from './ja';
import { layout } from './layout';
import { describe, model, type List, type ListCue } from './model';
import { operations } from './operations';

export const linkedList: Structure<List, ListCue> = {
  ...model,
  group: 'basic',
  position: 4,
  glyph:
    'M3 8.5h3a2 2 0 0 1 2 2v3a2 2 0 0 1-2 2H3a2 2 0 0 1-2-2v-3a2 2 0 0 1 2-2zM18 8.5h3a2 2 0 0 1 2 2v3a2 2 0 0 1-2 2h-3a2 2 0 0 1-2-2v-3a2 2 0 0 1 2-2zM8 12h6M12 10l2 2-2 2',
  capacity: ITEM_CAPACITY,
  fields: ['value', 'index'],
  operations,
  examples,
  showcase: { example: 'relink', step: 5 },
  texts: { en, ja },
  explanation: { en: explanationEn, ja: explanationJa },
  layout,
  describe,
  randomCalls: randomValuesFor('insertTail'),
  listCall: () => ({ op: 'insertTail' }),
};
