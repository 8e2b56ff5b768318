import type { Tone } from '@/animation/scene';

// JSON, so that the app's config and the icon script read the same colours.
import palette from './palette.json';

export interface Theme {
  isDark: boolean;
  colors: {
    background: string;
    glows: string[];
    card: string;
    cardBorder: string;
    tile: string;
    sheet: string;
    scrim: string;
    divider: string;
    fieldBorder: string;
    text: string;
    textSecond: string;
    textQuiet: string;
    brand: string;
    onBrand: string;
    error: string;
    errorWash: string;
    action: string;
    /** For text on the action colour and on the state colours. */
    ink: string;
    elementBorder: string;
    floor: string;
  };
  toneFills: Record<Tone, string>;
  toneLines: Record<Tone, string>;
  borderWidth: number;
  shadows: { card?: string; action: string; pressed?: string };
  motion: { durationMs: number; curve: [number, number, number, number] };
}

const stateFills = { active: '#FFC24B', inserted: '#3DDC97', removed: '#FF7474', visited: '#6AB0FF' };

/** Dark: frosted cards over soft glows, with fluid motion. */
export const lantern: Theme = {
  isDark: true,
  colors: {
    background: palette.night,
    glows: ['#3B46C4', '#7A3FE0', '#B8327F'],
    card: 'rgba(255, 255, 255, 0.06)',
    cardBorder: 'rgba(255, 255, 255, 0.14)',
    tile: 'rgba(255, 255, 255, 0.10)',
    sheet: '#20143A',
    scrim: 'rgba(8, 3, 18, 0.66)',
    divider: 'rgba(255, 255, 255, 0.14)',
    fieldBorder: '#9486BE',
    text: palette.chalk,
    textSecond: '#C7BDE4',
    textQuiet: '#A79BCB',
    brand: palette.lilac,
    onBrand: palette.ink,
    error: '#FF9090',
    errorWash: 'rgba(255, 116, 116, 0.10)',
    action: palette.lime,
    ink: palette.ink,
    elementBorder: '#9486BE',
    floor: 'rgba(255, 255, 255, 0.07)',
  },
  toneFills: { idle: '#3B2D60', ...stateFills },
  toneLines: { idle: '#9486BE', ...stateFills },
  borderWidth: 1,
  shadows: { action: '0 4px 18px rgba(205, 251, 79, 0.22)' },
  motion: { durationMs: 450, curve: [0.16, 1, 0.3, 1] },
};

/** Light: ink outlines with a hard shadow that collapses when pressed, and snappy motion. */
export const washi: Theme = {
  isDark: false,
  colors: {
    background: palette.paper,
    glows: [],
    card: '#FDFAFF',
    cardBorder: palette.ink,
    tile: '#EBE2FA',
    sheet: '#FDFAFF',
    scrim: 'rgba(26, 16, 48, 0.45)',
    divider: '#DCD1F0',
    fieldBorder: '#685C87',
    text: palette.ink,
    textSecond: '#564A72',
    textQuiet: '#685C87',
    brand: palette.purple,
    onBrand: '#FDFAFF',
    error: '#C22838',
    errorWash: '#FDF0F3',
    action: palette.lime,
    ink: palette.ink,
    elementBorder: palette.ink,
    floor: palette.paper,
  },
  toneFills: { idle: '#EBE2FA', ...stateFills },
  toneLines: {
    idle: '#685C87',
    active: '#B86E00',
    inserted: '#0B8A55',
    removed: '#D23444',
    visited: '#2670D9',
  },
  borderWidth: 2,
  shadows: {
    card: `4px 4px 0 ${palette.ink}`,
    action: `3px 3px 0 ${palette.ink}`,
    pressed: `1px 1px 0 ${palette.ink}`,
  },
  motion: { durationMs: 220, curve: [0.34, 1.56, 0.64, 1] },
};
