import { randomValuesFor } from '../core/calls';
import type { Structure } from '../core/structure';
import { en } from './en';
import { examples } from './examples';
import explanationEn from './explanation.en.md';
import explanationJa from './explanation.ja.md';
import { ja } from './ja';
import { layout } from './layout';
import { CAPACITY, describe, fact, model, type Tree, type TreeCue } from './model';
import { operations } from './operations';

export const bst: Structure<Tree, TreeCue> = {
  ...model,
  group: 'advanced',
  position: 1,
  glyph:
    'M9.5 4a2.5 2.5 0 1 0 5 0a2.5 2.5 0 1 0 -5 0M3.5 12a2.5 2.5 0 1 0 5 0a2.5 2.5 0 1 0 -5 0M15.5 12a2.5 2.5 0 1 0 5 0a2.5 2.5 0 1 0 -5 0M8.5 20a2.5 2.5 0 1 0 5 0a2.5 2.5 0 1 0 -5 0M10.5 6l-3 4M13.5 6l3 4M7.4 14.2l2.2 3.6',
  capacity: CAPACITY,
  fields: ['value'],
  operations,
  examples,
  showcase: { example: 'place', step: 3 },
  texts: { en, ja },
  explanation: { en: explanationEn, ja: explanationJa },
  layout,
  describe,
  randomCalls: randomValuesFor('insert'),
  listCall: () => ({ op: 'insert' }),
  fact,
};
