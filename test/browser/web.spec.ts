import { TYPICAL } from '../../dev/driver/payloads';
import { expect, test } from './fixtures';
import { elementColours } from './pixels';

test('a link opens with Home beneath it, and an unknown link opens Home', async ({ app, page }) => {
  await app.open('/heap/explanation');
  await expect(page).toHaveTitle('Heap · Explanation · Nodori');
  await app.tap('watch-showcase');
  await expect(app.get('size')).toHaveText(/^[67] \/ 12/);
  await app.tap('back');
  await expect(app.get('card-heap')).toBeVisible();
  await app.open('/nowhere/at/all');
  await expect(app.get('card-heap')).toBeVisible();
});

test('the browser’s back closes a sheet first, then goes back one screen', async ({ app, page }) => {
  await app.open('/');
  for (const testID of ['card-bst', 'open-examples', 'close-sheet', 'open-examples']) await app.tap(testID);
  await page.goBack();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(app.get('op-insert')).toBeVisible();
  await page.goBack();
  await expect(app.get('card-bst')).toBeVisible();
});

test('settings last, and clearing asks first and keeps them', async ({ app, page }) => {
  await app.openWith('stack', TYPICAL.stack);
  await app.open('/settings');
  for (const testID of ['speed-2', 'appearance-light', 'clear-all', 'cancel']) await app.tap(testID);
  expect(await app.saved('stack')).toEqual(TYPICAL.stack);
  for (const testID of ['clear-all', 'confirm']) await app.tap(testID);
  await expect(app.get('toast')).toContainText('cleared');

  await app.open('/stack');
  await expect(app.get('empty-hint')).toBeVisible();
  await expect(app.get('speed')).toHaveText('2×');
  await expect(page.locator('html')).toHaveCSS('background-color', 'rgb(244, 240, 252)');
});

test('a change of language re-renders the stored log, and only then loads the Japanese fonts', async ({
  app,
  page,
}) => {
  const japaneseFonts = [];
  page.on('request', (request) => request.url().includes('NotoSansJP') && japaneseFonts.push(request));
  await app.open('/stack');
  await app.start('pop');
  await app.open('/stack');
  expect(japaneseFonts).toEqual([]);
  await page.evaluate(() => {
    Object.defineProperties(navigator, { language: { value: 'ja' }, languages: { value: ['ja'] } });
    dispatchEvent(new Event('languagechange'));
  });
  await expect(app.get('log-entry')).toHaveText(/エラー.*スタック/);
  expect(japaneseFonts).toHaveLength(3);
});

test.describe('after one visit', () => {
  test.use({ serviceWorkers: 'allow' });

  test('it can be installed, and works offline', async ({ app, page, context }) => {
    await app.open('/');
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    const { installabilityErrors } = await (
      await context.newCDPSession(page)
    ).send('Page.getInstallabilityErrors');
    expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);

    const manifest = await page.evaluate(async () =>
      (await fetch(document.querySelector('[rel=manifest]').href)).json(),
    );
    expect(manifest).toMatchObject({ name: 'Nodori', start_url: '/', display: 'standalone' });
    expect(manifest.icons.map(({ sizes }) => sizes)).toEqual(expect.arrayContaining(['192x192', '512x512']));

    await context.setOffline(true);
    await app.open('/queue');
    await app.run('enqueue', { value: 7 });
    expect(await elementColours(app)).toEqual({ 7: 'green' });
    await app.tap('open-explanation');
    await expect(page.getByRole('table')).toBeVisible();
  });
});
