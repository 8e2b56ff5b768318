import fc from 'fast-check';

import { KINDS, TYPICAL } from '../../dev/driver/payloads';
import { runs } from '../support/arbitraries';
import { expect, test } from './fixtures';
import { elementColours } from './pixels';

const pressOften = (key) => async (app) => {
  await app.press(key);
  for (let presses = 0; presses < 12; presses++) await app.page.keyboard.press(key);
};

/** Forced, since an impatient thumb does not wait for a control to be enabled. */
const doubleTap = (control) => control.dblclick({ force: true });

const IMPATIENT_ACTS = {
  operate: async (app, choice) =>
    doubleTap(app.get(/^op-(?!traverse)/).nth(choice % (await app.get(/^op-(?!traverse)/).count()))),
  control: (app, choice) => doubleTap(app.get(['undo', 'reset', 'play-pause', 'speed', 'scrubber'][choice])),
  stepPastTheStart: pressOften('ArrowLeft'),
  stepPastTheEnd: pressOften('ArrowRight'),
  skip: (app) => app.press('End'),
  async rotate(app) {
    const { width, height } = app.page.viewportSize();
    await app.page.setViewportSize({ width: height, height: width });
    await app.frames();
  },
  async leave(app, _, kind) {
    await app.tap('back');
    await doubleTap(app.get(`card-${kind}`));
    await app.get('reset').waitFor();
    // The second tap lands on the new screen, and may have opened a sheet.
    await app.page.keyboard.press('Escape');
  },
};

for (const [index, kind] of KINDS.entries()) {
  test(`the ${kind} survives impatient use`, async ({ app }) => {
    await app.openWith(kind, TYPICAL[kind]);
    const acts = Object.keys(IMPATIENT_ACTS).flatMap((name) => [name, name]);
    const anyOrder = fc.tuple(
      fc.shuffledSubarray(acts, { minLength: acts.length }),
      fc.infiniteStream(fc.nat(4)),
    );
    const [[order, choices]] = fc.sample(anyOrder, { seed: runs(1).seed + index, numRuns: 1 });
    for (const name of order) {
      await IMPATIENT_ACTS.operate(app, choices.next().value);
      await IMPATIENT_ACTS[name](app, choices.next().value, kind);
    }

    await app.press('End');
    await app.tap('reset');
    await app.get(/^op-/).first().click();
    await app.press('End');
    await expect(app.get('element')).toHaveCount(1);
    await expect.poll(async () => Object.values(await elementColours(app))).toEqual(['green']);
  });
}

test('the drawing works without WebGL', async ({ app, page }) => {
  await page.addInitScript(() => {
    const { getContext } = HTMLCanvasElement.prototype;
    HTMLCanvasElement.prototype.getContext = function (type, options) {
      return type.includes('webgl') ? null : getContext.call(this, type, options);
    };
  });
  await app.open('/stack');
  await app.run('push', { value: 7 });
  expect(await elementColours(app)).toEqual({ 7: 'green' });
});

test.describe('when the canvas engine cannot be loaded', () => {
  test.use({ expectedErrors: /wasm|Failed to load resource|ArrayBuffer/ });

  test('the screen says so, and trying again works', async ({ app, page }) => {
    await page.route('**/canvaskit.wasm', (route) => route.abort());
    await app.open('/stack');
    await expect(app.get('problem')).toContainText('The drawing could not be shown');
    await app.run('push', { value: 7 });
    await page.unrouteAll();
    await app.tap('retry');
    await expect.poll(() => elementColours(app)).toEqual({ 7: 'green' });
  });
});

test('unreadable data is announced, and a failed save is shown', async ({ app, page }) => {
  await app.open('/stack', { 'nodori.structure.stack': '{"version":1,' });
  await expect(app.get('narration')).toContainText('could not be read');
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await app.run('push', { value: 7 });
  await expect(app.get('toast')).toContainText('could not be saved');
  expect(await app.spoken()).toEqual(['7, index 0, top of the stack']);
});
