import { KINDS } from '../driver/payloads';
import { tour } from '../driver/tour';
import { SIZES, type Shot, type Studio } from './studio';

/** Longer than any motion of the interface. */
const SETTLE_MS = 600;

export async function screens(
  studio: Studio,
  size: keyof typeof SIZES,
  colorScheme: 'light' | 'dark',
  locale: string,
): Promise<void> {
  const shots: Shot[] = [];
  await studio.with({ viewport: SIZES[size], colorScheme, locale }, async (app) => {
    const look = async (name: string): Promise<void> => {
      await app.page.waitForTimeout(SETTLE_MS);
      shots.push([name, await app.page.screenshot()]);
    };
    await tour(app, look);

    for (const kind of KINDS) {
      await app.open(`/${kind}`);
      await look(`empty ${kind}`);
    }
    await app.tap('back');
    await look('full-screen ad');
    await app.page.route('**/canvaskit.wasm', (route) => route.abort());
    await app.open('/stack', { 'nodori.structure.stack': '{' });
    await look('failures');
  });
  await studio.file(`screens-${size}-${colorScheme}-${locale}`, shots, {
    zoom: Math.min(0.86, 476 / SIZES[size].width),
  });
}
