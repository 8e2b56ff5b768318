import { boxOf } from '../driver/app';
import { OPERATIONS } from '../driver/operations';
import { TYPICAL, upTo } from '../driver/payloads';
import { SIZES, type Shot, type Studio } from './studio';

/** Two frames for each step: half-way through its motion, and at its end. */
export async function filmstrip(studio: Studio, kind: string, isDark: boolean): Promise<void> {
  const shots: Shot[] = [];
  await studio.with({ viewport: SIZES.phone, colorScheme: isDark ? 'dark' : 'light' }, async (app) => {
    await app.openWith(kind, TYPICAL[kind]);
    for (const [op, entries] of OPERATIONS[kind]) {
      await app.run(op, entries);
      const clip = await boxOf(app.get('stage'));
      const moments = upTo((await app.stepCount()) * 2).map((half) => (half + 1) / 2);
      const frames = await app.scrubThrough(
        moments.map((moment) => moment - 0.01),
        () => app.page.screenshot({ clip }),
      );
      shots.push(
        ...frames.map((png, index): Shot => [
          `${op}(${Object.values(entries ?? {})}) ${moments[index]}`,
          png,
        ]),
      );
      await app.rest();
    }
  });
  await studio.file(`film-${kind}`, shots, { zoom: 0.65 });
}
