export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 } as const;

export const radius = { sm: 8, md: 14, lg: 20, xl: 28, pill: 999 } as const;

/** The least width and height of anything that can be tapped. */
export const TOUCH_TARGET = 44;

/** Past this text scale, parts that share a row or lie over the drawing need room of their own. */
export const CROWDED_TEXT_SCALE = 1.15;

export const READING_WIDTH = 680;
export const TABLET_WIDTH = 600;

export const WEIGHTS = ['regular', 'semibold', 'bold'] as const;
export type Weight = (typeof WEIGHTS)[number];

export const typeScale = {
  display: { size: 34, line: 42, weight: 'bold' },
  title: { size: 28, line: 36, weight: 'bold' },
  heading: { size: 22, line: 30, weight: 'bold' },
  section: { size: 18, line: 24, weight: 'bold' },
  label: { size: 16, line: 22, weight: 'semibold' },
  body: { size: 16, line: 26, weight: 'regular' },
  small: { size: 14, line: 19, weight: 'regular' },
  caption: { size: 13, line: 18, weight: 'regular' },
  tag: { size: 12, line: 15, weight: 'semibold' },
} as const satisfies Record<string, { size: number; line: number; weight: Weight }>;

export type TextVariant = keyof typeof typeScale;
