import { AxeBuilder } from '@axe-core/playwright';

import { boxOf } from '../../dev/driver/app';
import { KINDS } from '../../dev/driver/payloads';
import { tour } from '../../dev/driver/tour';
import { distance } from '../../src/animation/geometry';
import { expect, openFrozen, SMALL_PHONE, test } from './fixtures';
import { colouredPoints, middleOf } from './pixels';

const CONTROLS =
  ':is(button, input, [role=tab], [role=radio], [role=switch], [role=slider]):not([data-testid=element])';

/** The visible controls for which `isFaulty` holds. */
const faultyControls = (page, isFaulty) =>
  page.evaluate(`[...document.querySelectorAll('${CONTROLS}')]
    .filter((control) => control.checkVisibility() && (${isFaulty})(control))
    .map((control) => control.dataset.testid)`);

for (const [colorScheme, locale, viewport] of [
  ['light', 'en', SMALL_PHONE],
  ['dark', 'ja', SMALL_PHONE],
  ['dark', 'en', { width: 390, height: 844 }],
  ['light', 'ja', { width: 960, height: 600 }],
]) {
  test.describe(`${colorScheme}, ${locale}`, () => {
    test.use({ colorScheme, locale, viewport, reducedMotion: 'reduce' });

    test('axe finds nothing on any screen or sheet, and every control fits a thumb', async ({
      app,
      page,
    }) => {
      await tour(app, async (screen) => {
        const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
        expect
          .soft(
            violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`)),
            screen,
          )
          .toEqual([]);
        const tooSmall = await faultyControls(
          page,
          (control) => Math.min(control.offsetWidth, control.offsetHeight) < 44,
        );
        expect.soft(tooSmall, screen).toEqual([]);
      });
    });
  });
}

test.describe('at 200% text', () => {
  test.use({ viewport: SMALL_PHONE, reducedMotion: 'reduce' });

  test('every control can still be reached, and none runs off the side', async ({ app, page }) => {
    await app.doubleTextSize();
    await tour(app, async (screen) => {
      expect(
        await faultyControls(page, (control) => control.getBoundingClientRect().right > innerWidth),
        screen,
      ).toEqual([]);
    });
    await expect(page.getByRole('heading', { name: 'Nodori' })).toHaveCSS('font-size', '68px');
  });
});

async function tabTo(page, selector) {
  for (let presses = 0; presses < 40; presses++) {
    await page.keyboard.press('Tab');
    if (await page.evaluate((wanted) => document.activeElement.matches(wanted), selector)) break;
  }
  await expect(page.locator(`${selector}:focus`)).toHaveCSS('outline-style', 'solid');
}

test('a keyboard alone runs an operation on each structure', async ({ app, page }) => {
  await app.open('/');
  for (const kind of KINDS) {
    await tabTo(page, `[data-testid=card-${kind}]`);
    await page.keyboard.press('Enter');
    await app.get('empty-hint').waitFor();
    await tabTo(page, '[data-testid^=op-]');
    await page.keyboard.press('Enter');
    await page.keyboard.press('End');
    await expect(app.get('element')).toHaveCount(1);
    await tabTo(page, '[data-testid=back]');
    await page.keyboard.press('Enter');
  }
});

test('a sheet keeps the focus and gives it back', async ({ app, page }) => {
  await app.open('/settings');
  await app.get('clear-all').press('Enter');
  for (let presses = 0; presses < 5; presses++) {
    await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1);
    await page.keyboard.press('Tab');
  }
  await page.keyboard.press('Escape');
  await expect(app.get('clear-all')).toBeFocused();
});

test.describe('when the device asks for reduced motion', () => {
  test.use({ reducedMotion: 'reduce' });

  test('the shake is a red border, and steps fade in place at the same pace', async ({ app, page }) => {
    await openFrozen(app, 'stack');
    const canvas = await boxOf(app.get('canvas'));
    await app.start('pop');
    await page.clock.runFor(64);
    expect(await boxOf(app.get('canvas'))).toEqual(canvas);
    await expect(app.get('refusal-outline')).toHaveCSS('opacity', /^0\.9/);

    await app.start('push');
    await page.clock.runFor(1300);
    await expect(app.get('reset')).toBeDisabled();
    await page.clock.resume();
    await app.rest();
    const [start, early, late, end] = await app.scrubThrough([1, 1.2, 1.8, 2], async () =>
      middleOf((await colouredPoints(app)).green),
    );
    expect(Math.max(distance(start, early), distance(late, end))).toBeLessThan(2);
  });
});

test('a focused text input has no outline of its own inside the field’s border', async ({ app }) => {
  await app.open('/stack');
  await app.tap('field-value');
  await expect(app.get('field-value')).toHaveCSS('outline', /solid 0px$/);
});
