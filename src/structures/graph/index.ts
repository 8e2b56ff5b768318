import type { Structure } from '../core/structure';
import { en } from './en';
import { examples, randomCalls } from './examples';
import explanationEn from './explanation.en.md';
import explanationJa from './explanation.ja.md';
import { ja } from './ja';
import { layout } from './layout';
import { adjacency, describe, fact, LABELS, model, pin, type Graph, type GraphCue } from './model';
import { operations } from './operations';

export const graph: Structure<Graph, GraphCue> = {
  ...model,
  group: 'advanced',
  position: 4,
  glyph:
    'M2.5 6a2.5 2.5 0 1 0 5 0a2.5 2.5 0 1 0 -5 0M16.5 4.5a2.5 2.5 0 1 0 5 0a2.5 2.5 0 1 0 -5 0M3.5 19.5a2.5 2.5 0 1 0 5 0a2.5 2.5 0 1 0 -5 0M15.5 17a2.5 2.5 0 1 0 5 0a2.5 2.5 0 1 0 -5 0M7.5 5.7l9-1M5.2 8.5l.6 8.5M18.8 7l-.6 7.5M17.3 6.4 7.7 17.6',
  capacity: LABELS.length,
  fields: ['a', 'b'],
  operations,
  examples,
  showcase: { example: 'neighbours', step: 5 },
  texts: { en, ja },
  explanation: { en: explanationEn, ja: explanationJa },
  layout,
  describe,
  companionPath: 'bfs-dfs',
  randomCalls,
  fact,
  adjacency,
  pin,
};
