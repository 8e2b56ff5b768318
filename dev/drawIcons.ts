// Redraws every icon from the logo's geometry. Run `npm run icons` after changing it.
import { writeFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import logo from '../src/theme/logo.json';
import palette from '../src/theme/palette.json';
import { findChromium } from './driver/chromium';

const circle = ({ cx, cy, r }: typeof logo.head, fill: string): string =>
  `<circle cx="${cx}" cy="${cy}" r="${r}" fill="${fill}"/>`;

function figure(scale: number, headColor: string = palette.lime): string {
  const limbs = `<path d="${logo.limbs}" fill="none" stroke="${palette.chalk}" stroke-width="3" stroke-linecap="round"/>`;
  const nodes = circle(logo.head, headColor) + logo.feet.map((foot) => circle(foot, palette.chalk)).join('');
  return `<g transform="translate(24 24) scale(${scale}) translate(-24 -24)">${limbs}${nodes}</g>`;
}

const ground = (radius: number): string =>
  `<rect width="48" height="48" rx="${radius}" fill="${palette.purple}"/>`;
const svg = (content: string): string =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 48 48">${content}</svg>\n`;

const rounded = svg(ground(13) + figure(1));
const square = svg(ground(0) + figure(0.88));
/** Android shows only the middle 61% of an adaptive icon for certain. */
const ADAPTIVE_SCALE = 0.62;

const ICONS: [file: string, size: number, picture: string][] = [
  ['assets/icon.png', 1024, square],
  ['assets/adaptive-icon.png', 1024, svg(figure(ADAPTIVE_SCALE))],
  ['assets/monochrome-icon.png', 1024, svg(figure(ADAPTIVE_SCALE, palette.chalk))],
  // Android crops the splash picture to a circle.
  ['assets/splash.png', 512, svg(ground(24) + figure(0.86))],
  ['assets/favicon.png', 96, rounded],
  ['public/icon-192.png', 192, square],
  ['public/icon-512.png', 512, square],
];

async function drawIcons(): Promise<void> {
  writeFileSync('public/splash.svg', rounded);
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const [path, size, picture] of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<body style="margin: 0; display: grid">${picture}</body>`);
    await page.screenshot({ path, omitBackground: picture !== square });
  }
  await browser.close();
}

void drawIcons();
