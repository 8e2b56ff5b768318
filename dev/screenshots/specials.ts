import { KINDS, TYPICAL } from '../driver/payloads';
import { tour } from '../driver/tour';
import { SIZES, type Shot, type Studio } from './studio';

const KEYBOARD_HEIGHT = 270;

export async function largeText(studio: Studio, locale: string): Promise<void> {
  const shots: Shot[] = [];
  await studio.with({ viewport: SIZES.small, locale, reducedMotion: 'reduce' }, async (app) => {
    await app.doubleTextSize();
    await tour(app, async (name) => void shots.push([name, await app.page.screenshot()]));
  });
  await studio.file(`large-text-${locale}`, shots);
}

/** A keyboard shows in a browser only as a shorter window. */
export async function keyboardUp(studio: Studio): Promise<void> {
  const shots: Shot[] = [];
  await studio.with({}, async (app) => {
    for (const kind of KINDS.filter((name) => name !== 'graph')) {
      await app.page.setViewportSize(SIZES.small);
      await app.openWith(kind, TYPICAL[kind]);
      await app.tap('field-value');
      await app.page.setViewportSize({ ...SIZES.small, height: SIZES.small.height - KEYBOARD_HEIGHT });
      await app.page.waitForTimeout(300);
      shots.push([kind, await app.page.screenshot()]);
    }
  });
  await studio.file('keyboard-up', shots);
}

export async function figures(studio: Studio): Promise<void> {
  const shots: Shot[] = [];
  await studio.with({ viewport: SIZES.small, locale: 'ja', colorScheme: 'dark' }, async (app) => {
    for (const kind of KINDS) {
      await app.open(`/${kind}/explanation`);
      shots.push([kind, await app.get('figure').screenshot()]);
    }
  });
  await studio.file('figures', shots);
}
