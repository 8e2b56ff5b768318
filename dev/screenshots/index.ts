// `npm run screenshots [pattern]` makes the contact sheets whose names match, or all of them.
import { chromium } from '@playwright/test';

import { findChromium } from '../driver/chromium';
import { KINDS } from '../driver/payloads';
import { serve } from '../driver/serve';
import { filmstrip } from './filmstrips';
import { hardCases } from './hardCases';
import { screens } from './screens';
import { figures, keyboardUp, largeText } from './specials';
import { Studio } from './studio';

type Sheet = [name: string, make: (studio: Studio) => Promise<void>];

const screenSheet = (...setting: [Parameters<typeof screens>[1], 'light' | 'dark', string]): Sheet => [
  ['screens', ...setting].join('-'),
  (studio) => screens(studio, ...setting),
];

const SHEETS: Sheet[] = [
  ...KINDS.map((kind, index): Sheet => [
    `film-${kind}`,
    (studio) => filmstrip(studio, kind, index % 2 === 1),
  ]),
  ...(['small', 'tablet'] as const).flatMap((size): Sheet[] => [
    [`hard-${size}`, (studio) => hardCases(studio, size)],
    ...(['light', 'dark'] as const).flatMap((scheme) =>
      ['en', 'ja'].map((locale) => screenSheet(size, scheme, locale)),
    ),
  ]),
  screenSheet('phone', 'dark', 'en'),
  screenSheet('sideways', 'light', 'en'),
  screenSheet('upright', 'light', 'ja'),
  ...['en', 'ja'].map((locale): Sheet => [`large-text-${locale}`, (studio) => largeText(studio, locale)]),
  ['keyboard-up', keyboardUp],
  ['figures', figures],
];

async function makeSheets(pattern: RegExp): Promise<void> {
  const site = await serve('dist/preview');
  const browser = await chromium.launch({ executablePath: findChromium() });
  const studio = new Studio(browser, site.url);
  for (const [, make] of SHEETS.filter(([name]) => pattern.test(name))) await make(studio);
  await browser.close();
  site.close();
}

void makeSheets(new RegExp(process.argv[2] ?? ''));
