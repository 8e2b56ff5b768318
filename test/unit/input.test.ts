import fc from 'fast-check';

import { translators } from '@/i18n/translator';
import { structureOf } from '@/structures';
import { addTypedList } from '@/structures/input/addTypedList';
import { flipSign, parseKey, parseValue } from '@/structures/input/parse';
import { parseList } from '@/structures/input/parseList';

import { AWKWARD_KEYS, runs } from '../support/arbitraries';

const complaint = ({ error, errors = [error] }) => errors.map(translators.en.plain).join(' ');

const anyText = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({ unit: fc.constantFrom(...'0123456789０９-+−ー .,、;[]e²\n\t\u200b\u3000', '\ud800') }),
);

describe('a value', () => {
  test.each([
    [7, ['7', ' 7 ', '+7', '007', '７', '＋７', '\u30007\n', '\u202a7\u202c']],
    [-7, ['-7', '−7', '－７', 'ー7', 'ｰ7', '–7', '—7', '‐7']],
    [0, ['0', '-0', 'ー０']],
    [999, ['999']],
    [-999, ['-999']],
  ])('is %d however it is typed', (value, texts) => {
    for (const text of texts) expect(parseValue(text)).toEqual({ value });
  });

  test.each(['', '-', '1.5', '1e2', '0x1F', '2²', '①', '1 2', '--1', 'abc', 'NaN', 'Infinity'])(
    '%j is not a whole number',
    (text) => expect(complaint(parseValue(text))).toMatch('whole number'),
  );

  test.each(['1000', '-1000', '9'.repeat(400)])('is out of range (%#)', (text) => {
    expect(complaint(parseValue(text))).toBe('Use a number from −999 to 999.');
  });

  test('is never anything but a whole number in range', () => {
    const isSound = (text) => {
      const { value, error } = parseValue(text);
      return Boolean(error) || (Number.isInteger(value) && Math.abs(value) <= 999 && !Object.is(value, -0));
    };
    fc.assert(fc.property(anyText, isSound), runs(3000));
  });

  test('changes sign with the ± button', () => {
    expect(['7', 'ー７', '+7', ''].map(flipSign)).toEqual(['−7', '7', '−7', '−']);
  });
});

describe('a key', () => {
  test.each([...AWKWARD_KEYS, 'Ａ', 'a b', '😀'.repeat(8)])('%s stays as it was typed', (key) => {
    expect(parseKey(key)).toEqual({ value: key });
  });

  test('is trimmed and composed', () => {
    expect([' ab ', '\u3000か\u3099'].map(parseKey)).toEqual([{ value: 'ab' }, { value: 'が' }]);
  });

  test.each([
    ['abcdefghi', 'has 9 characters'],
    ['  ', 'blank'],
    ['\u200b', 'blank'],
    ['a\tb', 'control character'],
    ['a\u202eb', 'control character'],
  ])('%j is refused, naming the cause', (text, cause) => expect(complaint(parseKey(text))).toMatch(cause));

  test('is short, printable and settled once accepted', () => {
    const isSound = (text) => {
      const { value, error } = parseKey(text);
      return Boolean(error) || (/^[^\p{Cc}\p{Cs}]{1,8}$/u.test(value) && parseKey(value).value === value);
    };
    fc.assert(fc.property(anyText, isSound), runs(3000));
  });
});

describe('a list', () => {
  const add = (kind, text) => addTypedList(structureOf(kind), structureOf(kind).empty(), text);

  test.each([
    '5, 3, 8',
    '5 3 8',
    '[5,3,8]',
    '⟨5; 3; 8⟩',
    '５、３、８',
    '5\r\n3\r\n8\r\n',
    '5\t3\t8,',
    '｛５，３，８｝',
  ])('%j is three values', (text) => expect(parseList(text, parseValue)).toEqual({ values: [5, 3, 8] }));

  test.each([
    ['stack', '5, x, 8', '“x” cannot be added. Enter a whole number, such as 7 or −12.'],
    ['stack', '1 '.repeat(13), 'The list has 13, but there is room for 12 more.'],
    ['bst', '5 3 5', '5 would be there twice. Take it out of the list.'],
    ['hashTable', '[]', 'The list is blank. Separate its items with commas or spaces.'],
  ])('for a %s, %j adds nothing', (kind, text, message) => expect(complaint(add(kind, text))).toBe(message));

  test('gives a sound structure or a reason, whatever is typed', () => {
    const isSound = (kind, text) => {
      const { encode, decode } = structureOf(kind);
      const outcome = add(kind, text);
      return outcome.errors ? complaint(outcome) !== '' : decode(encode(outcome.state)) !== null;
    };
    fc.assert(
      fc.property(fc.constantFrom('array', 'bst', 'heap', 'hashTable'), anyText, isSound),
      runs(2000),
    );
  });
});

test('more than 2,000 characters are refused everywhere', () => {
  const text = `${' '.repeat(2000)}7`;
  for (const outcome of [parseValue(text), parseKey(text), parseList(text, parseValue)]) {
    expect(complaint(outcome)).toMatch('2,000 characters');
  }
});
