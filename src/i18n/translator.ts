import { I18n } from 'i18n-js';

import { byKind } from '@/structures';

import { en } from './en';
import { ja } from './ja';
import { formatNumber, type Locale, type Message, type MessageArgs } from './message';

type Texts = typeof en;
type TextKey = { [Group in keyof Texts]: `${Group}.${keyof Texts[Group] & string}` }[keyof Texts];

/** A stretch of a sentence in one weight. */
interface Run {
  text: string;
  isBold: boolean;
}

export interface Translator {
  locale: Locale;
  t: (key: TextKey, args?: MessageArgs) => string;
  plain: (message: Message) => string;
  runs: (message: Message) => Run[];
}

const i18n = new I18n({
  en: { ...en, ...byKind(({ texts }) => texts.en) },
  ja: { ...ja, ...byKind(({ texts }) => texts.ja) },
});
// Arguments go in afterwards, in one pass, so that a key such as `%{key}` or `**a**` stays text.
i18n.interpolate = (_, template) => template;

const LIST_SEPARATORS: Record<Locale, string> = { en: ', ', ja: '、' };

function createTranslator(locale: Locale): Translator {
  const write = (arg: MessageArgs[string] = ''): string => {
    if (Array.isArray(arg)) return arg.map(write).join(LIST_SEPARATORS[locale]);
    return typeof arg === 'number' ? formatNumber(arg) : arg;
  };

  // Remembered, because a look-up is slow beside the render that needs it.
  const templates = new Map<string, unknown>();
  const templateOf = (key: string, count: number | undefined): unknown => {
    const name = `${count} ${key}`;
    if (!templates.has(name)) templates.set(name, i18n.t(key, { locale, count, defaultValue: '' }));
    return templates.get(name);
  };

  const runs = ({ key, args = {} }: Message): Run[] => {
    const count = typeof args.count === 'number' ? args.count : undefined;
    // A stored log can name any key, so the lookup may find a whole group, or nothing.
    const template = templateOf(key, count);
    if (typeof template !== 'string') return [];
    return template
      .split('**')
      .map((part, index) => ({
        text: part.replace(/%\{(\w+)\}/g, (_, name: string) => write(args[name])),
        isBold: index % 2 === 1,
      }))
      .filter(({ text }) => text !== '');
  };

  const plain = (message: Message): string =>
    runs(message)
      .map(({ text }) => text)
      .join('');

  return { locale, runs, plain, t: (key, args) => plain({ key, args }) };
}

export const translators: Record<Locale, Translator> = {
  en: createTranslator('en'),
  ja: createTranslator('ja'),
};
