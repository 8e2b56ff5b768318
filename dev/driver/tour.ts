import type { App } from './app';
import { stored, TYPICAL } from './payloads';

/** Visits every screen, sheet and toast, calling `look` at each. */
export async function tour(app: App, look: (name: string) => Promise<void>): Promise<void> {
  const show = async (name: string, ...taps: string[]): Promise<void> => {
    for (const testID of taps) await app.tap(testID);
    await app.ready();
    await look(name);
  };

  await app.open('/', stored({ array: TYPICAL.array, bst: TYPICAL.bst, graph: TYPICAL.graph }));
  await show('home');
  await show('empty', 'card-heap');
  await show('examples', 'open-examples');
  await app.tap('example-upHeap');
  for (const key of ['Home', 'ArrowRight', 'ArrowRight', 'ArrowRight']) await app.press(key);
  await show('paused with toast');
  await app.press('End');
  await show('explanation', 'open-explanation');
  await app.page.getByRole('table').evaluate((table) => table.scrollIntoView());
  await show('complexity');
  await app.get('watch-showcase').scrollIntoViewIfNeeded();
  await show('exam notes');

  await app.open('/array');
  await app.start('insert', { index: 9 });
  await show('bad index');

  await app.open('/bst');
  await show('traversals', 'op-traverse');
  await app.tap('close-sheet');
  await app.run('insert', { value: 70 });
  await app.run('insert', { value: 40 });
  const hasDrawer = (await app.get('drawer-handle').count()) > 0;
  if (hasDrawer) await app.tap('drawer-handle');
  await app.get('log').getByTestId('log-entry').first().click();
  await show('log');
  if (hasDrawer) await show('code', 'tab-code');

  await app.open('/graph');
  await show('nodes', 'field-a');
  await show('adjacency', 'close-sheet', ...(hasDrawer ? ['drawer-handle'] : []), 'tab-adjacency');

  await app.open('/settings');
  await show('settings');
  await show('confirmation', 'clear-all');
  await show('about with toast', 'confirm', 'open-about');
}
