import { test as base, expect } from '@playwright/test';

import { App } from '../../dev/driver/app';
import { serve } from '../../dev/driver/serve';

export { expect };

export const SMALL_PHONE = { width: 360, height: 640 };

/** Every test also fails on a console error, or on a request to any other origin. */
export const test = base.extend({
  build: ['dist/web', { option: true }],
  expectedErrors: [/^$/, { option: true }],

  async baseURL({ build }, provide) {
    const site = await serve(build);
    await provide(site.url);
    site.close();
  },

  async app({ page, baseURL, expectedErrors }, provide) {
    const faults = [];
    page.on('pageerror', ({ message }) => faults.push(message));
    page.on('console', (message) => message.type() === 'error' && faults.push(message.text()));
    page.on('request', (request) => new URL(request.url()).origin !== baseURL && faults.push(request.url()));
    await provide(new App(page));
    expect(faults.filter((fault) => !expectedErrors.test(fault))).toEqual([]);
  },
});

/** Opens a structure with the page's clock stopped, so that time passes only with `page.clock.runFor`. */
export async function openFrozen(app, kind, payload) {
  await app.page.clock.install({ time: '2030-01-01T09:00' });
  await (payload ? app.openWith(kind, payload) : app.open(`/${kind}`));
  await app.page.clock.pauseAt('2030-01-01T10:00');
}
