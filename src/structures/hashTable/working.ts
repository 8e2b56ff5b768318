import { MIN_FONT_SIZE, textWidth } from '@/animation/lettering';
import type { SceneShape } from '@/animation/scene';

import { caption, element, heading } from '../layout/shapes';
import { BUCKET_COUNT, codesOf, hashOf, sumOf, type HashCue } from './model';

const LINE_HEIGHT = 16;
const PADDING = 4;
const TERM_GAP = 4;

const widthOf = (terms: string[]): number =>
  terms.reduce((width, term) => width + textWidth(term, MIN_FONT_SIZE) + TERM_GAP, 0);

function wrap(terms: string[], width: number): string[][] {
  const lines: string[][] = [];
  for (const term of terms) {
    const line = lines.at(-1);
    if (line && widthOf([...line, term]) <= width) line.push(term);
    else lines.push([term]);
  }
  return lines;
}

const lineY = (line: number): number => PADDING + (line + 0.5) * LINE_HEIGHT;

function panel(width: number, lines: number): SceneShape {
  const height = lines * LINE_HEIGHT + 2 * PADDING;
  return element(
    'working',
    '',
    { x: width / 2, y: height / 2, width, height },
    {},
    { look: 'panel', radius: 12 },
  );
}

/** The hash function worked out for one key, or its `rule` when there is none. The panel comes first. */
export function workingShapes(
  working: HashCue['working'] | undefined,
  width: number,
  rule: string,
): SceneShape[] {
  if (!working) return [panel(width, 2), caption('rule', rule, { x: width / 2, y: lineY(0.5) })];

  const { key, upTo } = working;
  const codes = codesOf(key);
  // Each term is its own shape, so that right-to-left letters cannot reorder the sum.
  const terms = [...key].map((character, index) => `${index > 0 ? '+ ' : ''}${character} (${codes[index]})`);
  const lines = wrap([...terms, `= ${sumOf(key)}`], width - 2 * PADDING);
  const written = lines.flatMap((line, row) =>
    line.map((term, column) => {
      const x = (width - widthOf(line) + TERM_GAP) / 2 + widthOf(line.slice(0, column));
      return heading(`term.${row}.${column}.${key}`, term, { x, y: lineY(row) });
    }),
  );

  const shapes = [panel(width, lines.length + 1), ...(upTo === 'codes' ? written.slice(0, -1) : written)];
  if (upTo === 'remainder') {
    const remainder = `${sumOf(key)} mod ${BUCKET_COUNT} = ${hashOf(key)}`;
    shapes.push(
      caption(
        'remainder',
        remainder,
        { x: width / 2, y: lineY(lines.length) },
        { look: 'note', fontSize: 14 },
      ),
    );
  }
  return shapes;
}
