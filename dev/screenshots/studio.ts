import { mkdirSync, rmSync, writeFileSync } from 'node:fs';

import type { Browser, BrowserContextOptions } from '@playwright/test';

import { App } from '../driver/app';

export const SIZES = {
  small: { width: 360, height: 640 },
  phone: { width: 390, height: 844 },
  sideways: { width: 844, height: 390 },
  upright: { width: 820, height: 1180 },
  tablet: { width: 1180, height: 820 },
};

export type Shot = [name: string, png: Buffer];

/** Opens the app in a browser and files the pictures taken of it. */
export class Studio {
  constructor(
    private readonly browser: Browser,
    private readonly baseURL: string,
  ) {}

  async with<T>(options: BrowserContextOptions, work: (app: App) => Promise<T>): Promise<T> {
    const page = await this.browser.newPage({ baseURL: this.baseURL, serviceWorkers: 'block', ...options });

    const result = await work(new App(page));
    await page.close();
    return result;
  }

  /** Saves each shot under `screenshots/<sheet>/`, and all of them together as `screenshots/<sheet>.png`. */
  async file(sheet: string, shots: Shot[], { width = 1960, zoom = 1 } = {}): Promise<void> {
    rmSync(`screenshots/${sheet}`, { recursive: true, force: true });
    mkdirSync(`screenshots/${sheet}`, { recursive: true });
    const figures = shots.map(([name, png], index) => {
      writeFileSync(
        `screenshots/${sheet}/${String(index).padStart(3, '0')}-${name.replace(/[^\w.]+/g, '-')}.png`,
        png,
      );
      return `<div>${name}<br><img style="zoom: ${zoom}" src="data:image/png;base64,${png.toString('base64')}"></div>`;
    });
    const page = await this.browser.newPage({ viewport: { width, height: 200 } });
    await page.setContent(
      `<body style="display: flex; flex-wrap: wrap; gap: 4px 8px; font: 13px sans-serif; background: silver">${figures.join('')}`,
    );
    await page.screenshot({ path: `screenshots/${sheet}.png`, fullPage: true });
    await page.close();
    console.log(`screenshots/${sheet}.png`);
  }
}
