import { boxOf, centreOf } from '../../dev/driver/app';
import { graphOf, KINDS, treeOf, TYPICAL, upTo } from '../../dev/driver/payloads';
import { expect, openFrozen, SMALL_PHONE, test } from './fixtures';
import { strayPixels } from './pixels';

test.describe('a new user on a small phone', () => {
  test.use({ viewport: SMALL_PHONE, build: 'dist/preview' });

  test('sees a first animation two taps from Home, in a drawing at least 240 dp high', async ({
    app,
    page,
  }) => {
    await app.open('/', { 'nodori.settings': JSON.stringify({ lastInterstitialAt: new Date() }) });
    for (const kind of KINDS) {
      await app.tap(`card-${kind}`);
      await app.get(/^op-/).first().click();
      await expect(page.getByTestId('scrubber')).toHaveAttribute('aria-valuenow', /[1-9]/);
      expect((await boxOf(app.get('canvas'))).height).toBeGreaterThanOrEqual(240);
      const rows = await app
        .get(/^op-/)
        .evaluateAll((buttons) => new Set(buttons.map((button) => button.offsetTop)).size);
      expect(rows).toBe(1);
      await app.tap('back');
    }
  });

  test('keeps typing in the same field when the keyboard comes up', async ({ app, page }) => {
    await app.open('/stack');
    await app.tap('field-value');
    await page.setViewportSize({ ...SMALL_PHONE, height: 370 });
    await expect(app.get('narration')).toHaveCount(0);
    await expect(app.get('field-value')).toBeFocused();
  });

  test('works a textbook exercise in ten taps or fewer', async ({ app, page }) => {
    await app.open('/');
    await page.evaluate(() =>
      addEventListener('pointerdown', () => (window.taps = (window.taps ?? 0) + 1), true),
    );
    for (const testID of ['card-bst', 'open-examples', 'field-list']) await app.tap(testID);
    await page.keyboard.type('50, 30, 70, 20, 40, 60, 80');
    for (const testID of ['add-list', 'field-value']) await app.tap(testID);
    await page.waitForFunction(() => getSelection().toString() !== '');
    await page.keyboard.type('50');
    await app.run('delete');
    await app.run('traverse', { mode: 'preorder' });
    await expect(app.get('narration')).toHaveText('Pre-order: 60, 30, 20, 40, 70, 80');
    expect(await page.evaluate(() => window.taps)).toBe(8);
  });
});

for (const kind of ['queue', 'linkedList', 'heap', 'graph']) {
  test(`playing the ${kind} leaves no trace of earlier frames`, async ({ app, page }) => {
    const pixels = () =>
      app
        .get('canvas')
        .locator('canvas')
        .evaluate((canvas) => canvas.toDataURL());
    await openFrozen(app, kind);
    await app.tap('watch-example');
    await app.tap('speed');
    await expect(async () => {
      await page.clock.runFor(2000);
      expect(await app.get('reset').isEnabled()).toBe(true);
    }).toPass({ intervals: [0] });
    const played = await pixels();

    // A change of theme paints everything afresh.
    await page.clock.resume();
    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({ colorScheme });
      await expect(page.locator('html')).toHaveAttribute('data-appearance', colorScheme);
    }
    expect(strayPixels(played, await pixels())).toBe(0);
  });
}

test('a change of speed takes effect in the middle of a step', async ({ app, page }) => {
  await openFrozen(app, 'graph');
  await app.start('addNode');
  await page.clock.runFor(100);
  await app.tap('speed');
  await page.clock.runFor(150);
  await expect(app.get('reset')).toBeDisabled();
  await page.clock.runFor(130);
  await expect(app.get('reset')).toBeEnabled();
});

test('while paused the controls stay locked and say why, and the next value can be typed', async ({
  app,
}) => {
  await openFrozen(app, 'stack');
  await app.fill({ value: 'ー１０' });
  await app.get('op-push').dblclick();
  await app.tap('play-pause');
  await app.fill({ value: 8 });
  await app.get('op-push').click({ force: true });
  await expect(app.get('narration')).toContainText('skip to the end');
  await expect(app.get('log-entry')).toHaveCount(0);
  await app.tap('skip');
  await app.get('field-value').press('Enter');
  expect((await app.saved('stack')).items).toEqual([-10, 8]);
});

test('reset and examples can be undone', async ({ app, page }) => {
  await openFrozen(app, 'heap', { items: [9, 2], mode: 'max', outputs: [12] });
  const original = await app.saved('heap');
  await app.tap('reset');
  expect(await app.saved('heap')).toEqual({ items: [], mode: 'max', outputs: [] });
  await page.clock.runFor(600);
  await app.tap('toast-undo');
  expect(await app.saved('heap')).toEqual(original);

  await page.clock.resume();
  await app.tap('open-examples');
  const sheetClosed = page.evaluate(
    () => new Promise((done) => addEventListener('popstate', () => setTimeout(done))),
  );
  await app.tap('example-sort');
  await sheetClosed;
  await app.tap('toast-undo');
  expect(await app.saved('heap')).toEqual(original);
});

test('tapping an element fills the fields, and tapping two nodes picks an edge', async ({ app }) => {
  await app.openWith('array', TYPICAL.array);
  await app.element('23, index 4').click();
  await expect(app.get('field-value')).toHaveValue('23');
  await expect(app.get('field-index')).toHaveValue('4');

  await app.openWith('graph', graphOf('ABCD', []));
  await app.element('Node D').click();
  await app.element('Node B').click();
  await app.start('addEdge');
  expect((await app.saved('graph')).edges).toEqual([{ a: 'D', b: 'B' }]);
});

test('a dragged node keeps its place after addNode, a rotation and a restart', async ({ app, page }) => {
  await app.openWith('graph', TYPICAL.graph);
  const { x, y, width, height } = await boxOf(app.get('canvas'));
  await app.element('Node B').hover();
  await page.mouse.down();
  await page.mouse.move(x + width * 0.3, y + height * 0.55, { steps: 40 });
  await page.mouse.up();

  const expectItInPlace = () =>
    expect(async () => {
      const [canvas, [nodeX, nodeY]] = [
        await boxOf(app.get('canvas')),
        await centreOf(app.element('Node B')),
      ];
      expect((nodeX - canvas.x) / canvas.width).toBeCloseTo(0.3, 1);
      expect((nodeY - canvas.y) / canvas.height).toBeCloseTo(0.55, 1);
    }).toPass();
  await expectItInPlace();
  await app.run('addNode');
  await expectItInPlace();
  await page.setViewportSize({ width: 844, height: 390 });
  await expectItInPlace();
  await app.open('/graph');
  await expectItInPlace();
});

test('a tree too deep for the screen says so, and can be dragged or shown whole', async ({ app, page }) => {
  await app.openWith('bst', treeOf(upTo(15)));
  await expect(app.get('out-of-view')).toHaveText(/^\d+ more below$/);
  const [x, y] = await centreOf(app.get('canvas'));
  await page.mouse.move(x + 100, y + 100);
  await page.mouse.down();
  await page.mouse.move(x + 100, y - 100, { steps: 10 });
  await page.mouse.up();
  await expect(app.get('out-of-view')).toHaveText(/more above.*more below/);
  await app.tap('see-whole');
  await expect(page.getByTestId('out-of-view')).toBeEmpty();
});

test('an open log reads newest first', async ({ app, page }) => {
  await page.setViewportSize({ width: 960, height: 600 });
  await app.open('/stack');
  for (const value of [1, 2, 3]) await app.run('push', { value });
  await expect(app.get('log-entry')).toHaveText([/^push\(3/, /^push\(2/, /^push\(1/]);
});

test('rotating keeps the step', async ({ app, page }) => {
  await app.openWith('bst', TYPICAL.bst);
  await app.run('insert', { value: 40 });
  for (const key of ['Home', 'ArrowRight', 'ArrowRight']) await app.press(key);
  await page.setViewportSize({ width: 1180, height: 820 });
  await expect(app.get('code-line-current')).toHaveText('if value > node.value: go right');
  await expect(app.get('narration')).toHaveText('40 is larger than 30, so go right.');
  await expect(app.get('cost')).toContainText('2 comparisons');
});

test('a key stays text on the canvas, in the narration and in the log', async ({ app }) => {
  await app.open('/hashTable');
  for (const key of ['%{key}', '**a**', '<b>', 'toString', '😀猫']) {
    await app.run('put', { key, value: '' });
    await expect(app.get('narration')).toContainText(`“${key}”`);
    await expect(app.get('log-entry')).toContainText(`put(${key})`);
  }
  const [label, shape] = [
    await centreOf(app.get('canvas').getByText('😀猫')),
    await centreOf(app.element('😀猫')),
  ];
  expect(label).toEqual(shape.map((coordinate) => expect.closeTo(coordinate, 0)));
});
