export const LOCALES = ['en', 'ja'] as const;
export type Locale = (typeof LOCALES)[number];

type Scalar = string | number;
export type MessageArgs = Record<string, Scalar | Scalar[]>;

/** A sentence before translation. The log stores these, so it re-renders in any language. */
export interface Message {
  key: string;
  args?: MessageArgs;
}

/** Text with `%{name}` placeholders and `**bold**` runs. The `count` argument picks a plural form. */
export type Template = string | { one: string; other: string };

/** Another language's version of some English texts: the same keys, with plurals where it needs them. */
export type Translation<English> = {
  [Key in keyof English]: English[Key] extends string
    ? string
    : English[Key] extends { one: string; other: string }
      ? Template
      : Translation<English[Key]>;
};

/** Writes a number with a real minus sign. */
export function formatNumber(value: number): string {
  return String(value).replace('-', '−');
}

/** Returns a function that makes messages from the keys of one group of texts. */
export function messagesIn<Texts>(scope: string): (key: keyof Texts & string, args?: MessageArgs) => Message {
  return (key, args) => ({ key: `${scope}.${key}`, ...(args && { args }) });
}
