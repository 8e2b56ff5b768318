import { openSync } from 'fontkit';

import { CANVAS_CHARACTERS, textWidth } from '@/animation/lettering';
import { en } from '@/i18n/en';
import { ja } from '@/i18n/ja';
import { translators } from '@/i18n/translator';
import { parser, sectionsOf } from '@/screens/explanation/markdown';
import { byKind, STRUCTURES } from '@/structures';

import { AWKWARD_KEYS } from '../support/arbitraries';

const flatten = (texts, path = []) =>
  typeof texts === 'string' || 'other' in texts
    ? [[path.join('.'), texts.other ?? texts]]
    : Object.entries(texts).flatMap(([key, inner]) => flatten(inner, [...path, key]));

const MESSAGES = {
  en: new Map(flatten({ ...en, ...byKind(({ texts }) => texts.en) })),
  ja: new Map(flatten({ ...ja, ...byKind(({ texts }) => texts.ja) })),
};

test('every message exists in both languages', () => {
  expect([...MESSAGES.ja.keys()].sort()).toEqual([...MESSAGES.en.keys()].sort());
  expect([...MESSAGES.en, ...MESSAGES.ja].filter(([, text]) => text.trim() === '')).toEqual([]);
});

test('no sentence is left in English in the Japanese texts', () => {
  const isEnglish = (text) => /^[ -~]*$/.test(text) && /[a-z]{2,} [a-z]{2,} [a-z]{2,}/i.test(text);
  expect([...MESSAGES.ja].filter(([, text]) => isEnglish(text))).toEqual([]);
});

test('English plurals are right', () => {
  expect([0, 1, 2].map((count) => translators.en.t('cost.swaps', { count }))).toEqual([
    '0 swaps',
    '1 swap',
    '2 swaps',
  ]);
});

test.each(AWKWARD_KEYS)('the key %s stays text in a sentence', (key) => {
  const message = { key: 'hashTable.say.differs', args: { key, other: key } };
  expect(translators.en.runs(message)).toEqual([
    { text: `“${key}” is not “${key}”,`, isBold: true },
    { text: ' so move along the chain.', isBold: false },
  ]);
});

test.each(['', 'nothing.here', 'stack.say', 'constructor', '__proto__'])(
  'a stored key %j says nothing',
  (key) => {
    expect(translators.en.plain({ key })).toBe('');
  },
);

const WEIGHTS = ['400Regular', '600SemiBold', '700Bold'];
const FONT_FILES = {
  en: (weight) =>
    require.resolve(`@expo-google-fonts/plus-jakarta-sans/${weight}/PlusJakartaSans_${weight}.ttf`),
  ja: (weight) => `assets/generated/NotoSansJP_${weight}.ttf`,
};

describe.each(['en', 'ja'])('in %s', (locale) => {
  test.each(WEIGHTS)('the bundled %s font has every character of ours', (weight) => {
    const font = openSync(FONT_FILES[locale](weight));
    const ours = [...MESSAGES[locale].values(), ...STRUCTURES.map(({ explanation }) => explanation[locale])];
    const characters = new Set([...ours, CANVAS_CHARACTERS, '·…–→'].join('').replaceAll('\n', ''));
    expect(
      [...characters].filter((character) => !font.hasGlyphForCodePoint(character.codePointAt(0))),
    ).toEqual([]);
  });

  test.each(STRUCTURES)(
    'the $kind explanation has its six sections and renders cleanly',
    ({ explanation }) => {
      const html = parser.render(explanation[locale]);
      const costsIn = (markdown) => sectionsOf(markdown)[1].body.match(/(?<=\| )O\([^|]*\)/g);
      expect(sectionsOf(explanation[locale])).toHaveLength(6);
      expect(html).not.toMatch(/\*\*|`|©/);
      expect(costsIn(explanation[locale]).length).toBeGreaterThanOrEqual(8);
      expect(costsIn(explanation[locale])).toEqual(costsIn(explanation.en));
    },
  );
});

test('layouts measure text exactly as the canvas font sets it', () => {
  const font = openSync(FONT_FILES.en('700Bold'));
  const characters = [...CANVAS_CHARACTERS];
  expect(characters.map((character) => textWidth(character, font.unitsPerEm))).toEqual(
    characters.map((character) => font.glyphForCodePoint(character.codePointAt(0)).advanceWidth),
  );
});
