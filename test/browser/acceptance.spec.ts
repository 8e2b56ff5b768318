import { boxOf, centreOf } from '../../dev/driver/app';
import { graphOf, KINDS } from '../../dev/driver/payloads';
import { expect, openFrozen, test } from './fixtures';
import { colouredPoints, colourIn, elementColours, middleOf } from './pixels';

async function logOf(app) {
  await app.tap('drawer-handle');
  return app.get('log').getByTestId('log-entry');
}

test('push drops the value onto the top of the stack, and is logged', async ({ app }) => {
  await app.open('/');
  await app.tap('card-stack');
  await app.ready();
  await app.run('push', { value: 5 });
  await app.start('push', { value: 7 });
  await app.rest();
  expect(await elementColours(app)).toEqual({ 5: 'idle', 7: 'green' });
  const [[x, y], [belowX, belowY]] = [await centreOf(app.element(/^7,/)), await centreOf(app.element(/^5,/))];
  expect([x, y < belowY]).toEqual([belowX, true]);

  const [start, middle, end] = await app.scrubThrough([1, 1.6, 2], async () =>
    middleOf((await colouredPoints(app)).green),
  );
  expect(start.x).toBeLessThan(x - 60);
  expect(middle.x).toBeGreaterThan(start.x + 30);
  expect(middle.y).toBeLessThan(y - 20);
  expect(Math.hypot(end.x - x, end.y - y)).toBeLessThan(4);
  await expect(await logOf(app)).toHaveText([/^push\(7\)/, /^push\(5\)/]);
});

test('pop on an empty stack logs an error and shakes the canvas', async ({ app, page }) => {
  await openFrozen(app, 'stack');
  const home = await boxOf(app.get('canvas'));
  await app.start('pop');
  const offsets = [];
  for (let frame = 0; frame < 14; frame++) {
    await page.clock.runFor(48);
    offsets.push((await boxOf(app.get('canvas'))).x - home.x);
  }
  expect([Math.min(...offsets) < -3, Math.max(...offsets) > 3, offsets.at(-1)]).toEqual([true, true, 0]);
  await expect(app.get('log-entry')).toHaveText(/^pop\(\)\sError\sThe stack is empty/);
  await expect(app.get('empty-hint')).toContainText('Add a value to begin');
  expect(await app.saved('stack')).toBeUndefined();
});

test('dequeue sends the front out through the exit', async ({ app }) => {
  await app.openWith('queue', { items: [1, 2, 3] });
  const [exitX] = await centreOf(app.element(/^1,/));
  await app.run('dequeue');
  const [frontX, frontY] = await centreOf(app.element('2, front of the queue'));
  expect(frontX).toBeCloseTo(exitX);

  const [leaving] = await app.scrubThrough([1], async () => middleOf((await colouredPoints(app)).red));
  expect(leaving.x).toBeLessThan(frontX - 30);
  expect(Math.abs(leaving.y - frontY)).toBeLessThan(4);

  expect(await app.saved('queue')).toEqual({ items: [2, 3], outputs: [1] });
});

test('an index past the end of the array is rejected inline', async ({ app }) => {
  await app.openWith('array', { items: [4, 8] });
  await app.start('insert', { index: 5, value: 9 });
  await expect(app.get('field-error')).toHaveText('Use an index from 0 to 2.');
  await expect(app.get('log-entry')).toHaveCount(0);
  expect(await app.spoken()).toEqual(['4, index 0', '8, index 1']);
  expect(await app.saved('array')).toEqual({ items: [4, 8] });
});

test('a value finds its place in the tree along an amber path', async ({ app }) => {
  await app.open('/bst');
  for (const value of [50, 30, 70, 40]) await app.run('insert', { value });
  expect(await elementColours(app)).toEqual({ 50: 'amber', 30: 'amber', 70: 'idle', 40: 'green' });
  const [parentX, parentY] = await centreOf(app.element('30, left child of 50'));
  const [x, y] = await centreOf(app.element('40, right child of 30'));
  expect(Math.min(x - parentX, y - parentY)).toBeGreaterThan(20);
});

test('a new minimum swaps its way to the root of the heap', async ({ app }) => {
  await app.openWith('heap', { items: [3, 5, 8], mode: 'min' });
  await app.run('insert', { value: 1 });
  expect((await app.saved('heap')).items).toEqual([1, 3, 8, 5]);

  // Half-way through the second swap, both values are out of their places.
  const root = await boxOf(app.element('1, index 0, root'));
  const colours = await app.scrubThrough([3, 4, 4.5, 5, 6], async () =>
    colourIn(await colouredPoints(app), root),
  );
  expect(colours).toEqual(['idle', 'amber', 'idle', 'amber', 'green']);

  await app.open('/heap');
  await (await logOf(app)).click();
  await expect(app.get('log-step').filter({ hasText: /^Swap/ })).toHaveText([/1 and 5/, /1 and 3/]);
});

test('colliding keys chain in one bucket', async ({ app }) => {
  await app.open('/hashTable');
  for (const key of ['ab', 'ba']) await app.run('put', { key });
  expect((await app.saved('hashTable')).buckets).toEqual([[], [], [], ['ab', 'ba'], [], [], [], []]);
  const { amber, blue, green } = await colouredPoints(app);
  const [bucket, first, second] = [amber, blue, green].map(middleOf);
  expect(Math.min(first.x - bucket.x, second.x - first.x)).toBeGreaterThan(30);
  expect(Math.abs(first.y - bucket.y) + Math.abs(second.y - bucket.y)).toBeLessThan(4);
});

test('removing a graph node takes its edges, one by one', async ({ app }) => {
  await app.openWith('graph', graphOf('ABC', ['AB', 'BC']));
  const [a, b, c] = await Promise.all([...'ABC'].map((label) => centreOf(app.element(`Node ${label}`))));
  await app.run('removeNode', { a: 'B' });

  const spots = [a, c, b].map(([x, y]) => [(x + b[0]) / 2, (y + b[1]) / 2]);
  const redSpots = await app.scrubThrough([1, 2, 3, 4], async () => {
    const { red } = await colouredPoints(app);
    return spots.filter(([x, y]) => red.some((point) => Math.hypot(point.x - x, point.y - y) < 12)).length;
  });
  expect(redSpots).toEqual([3, 2, 1, 0]);
  expect(await app.saved('graph')).toMatchObject({ nodes: [{ label: 'A' }, { label: 'C' }], edges: [] });
});

test.describe('with ads plugged in', () => {
  test.use({ build: 'dist/preview' });

  test('the banner hides until the animation ends, and the full-screen ad waits for Home', async ({
    app,
    page,
  }) => {
    await openFrozen(app, 'stack');
    await expect(app.get('ad-banner')).toBeVisible();
    const canvas = await boxOf(app.get('canvas'));
    await app.start('push');
    for (let moment = 0; moment < 4; moment++) {
      expect(await page.getByTestId(/^ad-(banner|interstitial)$/).count()).toBe(0);
      expect(await boxOf(app.get('canvas'))).toEqual(canvas);
      await page.clock.runFor(400);
    }
    await page.clock.resume();
    await expect(app.get('ad-banner')).toBeVisible();
    await expect(app.get('ad-interstitial')).toHaveCount(0);

    await app.tap('back');
    await app.tap('ad-close');
    await app.open('/stack');
    await app.tap('back');
    await app.tap('card-queue');
    await expect(app.get('op-enqueue')).toBeVisible();
  });
});

test('the stack survives a relaunch, even mid-animation', async ({ app }) => {
  await app.open('/stack');
  await app.run('push', { value: 1 });
  await app.start('push', { value: 2 });
  await app.open('/stack');
  expect(await app.spoken()).toEqual(['2, index 1, top of the stack', '1, index 0']);
});

test.describe('on a Japanese device', () => {
  test.use({ locale: 'ja-JP' });

  test('the interface and the explanations are in Japanese', async ({ app, page }) => {
    await app.open('/');
    await expect(page.getByRole('heading', { level: 2 })).toHaveText(['基本', '発展']);
    await app.tap('card-stack');
    await expect(app.get('op-push')).toHaveText('プッシュ');
    await app.tap('open-explanation');
    await expect(app.get('explanation')).toHaveText(/後入れ先出し.*計算量/);
    await expect(page.locator('html')).toHaveAttribute('lang', 'ja');
  });
});

test('the companion button is on the heap and graph only, and opens the store page', async ({
  app,
  page,
}) => {
  await app.open('/');
  await page.evaluate(() => {
    window.opened = [];
    window.open = (url) => window.opened.push(`${location.pathname} ${url}`);
  });
  for (const kind of KINDS) {
    await app.tap(`card-${kind}`);
    await app.get('reset').waitFor();
    for (const button of await app.get('related-algorithm').all()) await button.click();
    await app.tap('back');
  }
  const storePage = 'https://(play.google.com/store/apps/details.id=app.nodori.algorithms|apps.apple.com/)';
  expect(await page.evaluate(() => window.opened)).toEqual(
    ['heap', 'graph'].map((kind) => expect.stringMatching(`^/${kind} ${storePage}`)),
  );
});
