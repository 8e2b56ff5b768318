import { randomValuesFor } from '../core/calls';
import { ITEM_CAPACITY } from '../core/item';
import type { Structure } from '../core/structure';
import { en } from './en';
import { examples } from './examples';
import explanationEn from './explanation.en.md';
import explanationJa from './explanation.ja.md';
import { ja } from './ja';
import { layout } from './layout';
import { describe, model, type Heap, type HeapCue } from './model';
import { operations } from './operations';

export const heap: Structure<Heap, HeapCue> = {
  ...model,
  group: 'advanced',
  position: 2,
  glyph: 'M12 3 2 21h20zM8.7 9h6.6M5.3 15h13.4M12 9v6M9 15v6M15 15v6',
  capacity: ITEM_CAPACITY,
  fields: ['value'],
  operations,
  examples,
  showcase: { example: 'upHeap', step: 2 },
  texts: { en, ja },
  explanation: { en: explanationEn, ja: explanationJa },
  layout,
  describe,
  randomCalls: randomValuesFor('insert'),
  listCall: () => ({ op: 'insert' }),
  companionPath: 'heap-sort',
  currentMode: ({ mode }) => mode,
};
