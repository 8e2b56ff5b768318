import { randomValuesFor } from '../core/calls';
import { ITEM_CAPACITY } from '../core/item';
import type { Structure } from '../core/structure';
import { en } from './en';
import { examples } from './examples';
import explanationEn from './explanation.en.md';
import explanationJa from './explanation.ja.md';
import { ja } from './ja';
import { layout } from './layout';
import { describe, model, type Queue, type QueueCue } from './model';
import { operations } from './operations';

export const queue: Structure<Queue, QueueCue> = {
  ...model,
  group: 'basic',
  position: 2,
  glyph: 'M3 5h18M3 19h18M9 12H2M5 9l-3 3 3 3M13 10v4M17 10v4M21 10v4',
  capacity: ITEM_CAPACITY,
  fields: ['value'],
  operations,
  examples,
  showcase: { example: 'firstFirst', step: 3 },
  texts: { en, ja },
  explanation: { en: explanationEn, ja: explanationJa },
  layout,
  describe,
  randomCalls: randomValuesFor('enqueue'),
  listCall: () => ({ op: 'enqueue' }),
};
