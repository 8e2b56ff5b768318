import { expect, type Locator, type Page } from '@playwright/test';

import { stored } from './payloads';

/** What to put in the fields before an operation, and which of its modes to pick. */
export type Entries = Partial<Record<'value' | 'index' | 'key' | 'a' | 'b' | 'mode', string | number>>;

/** Works the web build through its screen, for the browser tests, the screenshots and the benchmark. */
export class App {
  constructor(readonly page: Page) {}

  /** Screens beneath the current one stay in the page, so only what is visible counts. */
  get(testID: string | RegExp): Locator {
    return this.page.getByTestId(testID).filter({ visible: true });
  }

  /** Opens a path, first putting `storage` in place. */
  async open(path: string, storage?: Record<string, string>): Promise<void> {
    if (storage) {
      await this.page.goto('/splash.svg');
      await this.page.evaluate((entries) => {
        localStorage.clear();
        Object.assign(localStorage, entries);
      }, storage);
    }
    await this.page.goto(path);
    await this.ready();
  }

  async openWith(kind: string, payload: object): Promise<void> {
    await this.open(`/${kind}`, stored({ [kind]: payload }));
  }

  /** Sets the browser's text size to 200%, for the pages opened afterwards. */
  async doubleTextSize(): Promise<void> {
    const session = await this.page.context().newCDPSession(this.page);
    await session.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  }

  /** Waits for the screen, and for its drawing if it has one. */
  async ready(): Promise<void> {
    await this.page.getByRole('main').waitFor();
    const drawing = this.get(/^(canvas|figure)$/);
    if (await drawing.count()) await drawing.locator('canvas, [data-testid=problem]').waitFor();
  }

  async tap(testID: string): Promise<void> {
    await this.get(testID).click();
  }

  async fill({ mode: _, ...entries }: Entries): Promise<void> {
    for (const [field, entry] of Object.entries(entries)) {
      if (field === 'a' || field === 'b') {
        await this.tap(`field-${field}`);
        await this.tap(`choice-${entry}`);
      } else {
        await this.get(`field-${field}`).fill(String(entry));
      }
    }
  }

  /** Does all but the last tap of an operation, and returns the control to tap. */
  async prepare(op: string, entries: Entries = {}): Promise<Locator> {
    await this.fill(entries);
    if (entries.mode === undefined) return this.get(`op-${op}`);
    if (op === 'setMode') return this.get(`mode-${entries.mode}`);
    await this.tap(`op-${op}`);
    return this.get(`choice-${entries.mode}`);
  }

  async start(op: string, entries?: Entries): Promise<void> {
    await (await this.prepare(op, entries)).click();
  }

  /** Waits until the animation has ended by itself. */
  async rest(): Promise<void> {
    await expect(this.get('reset')).toBeEnabled({ timeout: 60_000 });
  }

  /** Presses a playback key. Unlike a button, a key still works if the animation has just ended. */
  async press(key: string): Promise<void> {
    await this.page.evaluate(() => (document.activeElement as HTMLElement | null)?.blur());
    await this.page.keyboard.press(key);
  }

  /** Runs an operation and skips its animation. */
  async run(op: string, entries?: Entries): Promise<void> {
    await this.start(op, entries);
    await this.press('End');
    await this.rest();
  }

  async stepCount(): Promise<number> {
    return Number(await this.page.getByTestId('scrubber').getAttribute('aria-valuemax'));
  }

  /** The point on the scrubber for a progress, which may lie between two steps. */
  async scrubberPoint(progress: number): Promise<[x: number, y: number]> {
    const { x, y, width, height } = await boxOf(this.get('scrubber'));
    const thumb = 18;
    return [x + thumb / 2 + ((width - thumb) * progress) / (await this.stepCount()), y + height / 2];
  }

  /** Holds the scrubber at each progress in turn, and collects what `look` finds there. */
  async scrubThrough<T>(progresses: number[], look: () => Promise<T>): Promise<T[]> {
    const found: T[] = [];
    await this.page.mouse.move(...(await this.scrubberPoint(await this.stepCount())));
    await this.page.mouse.down();
    for (const progress of progresses) {
      await this.page.mouse.move(...(await this.scrubberPoint(progress)), { steps: 2 });
      await this.frames();
      found.push(await look());
    }
    await this.page.mouse.up();
    return found;
  }

  /** Lets whatever has been set in motion reach the screen. */
  async frames(): Promise<void> {
    await this.page.evaluate(
      () => new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done))),
    );
  }

  /** What a screen reader says for each element. */
  async spoken(): Promise<(string | null)[]> {
    return this.get('element').evaluateAll((handles) => handles.map(({ ariaLabel }) => ariaLabel));
  }

  element(label: RegExp | string): Locator {
    return this.get('element').and(this.page.getByLabel(label));
  }

  async saved(kind: string): Promise<Record<string, unknown> | undefined> {
    return this.page.evaluate(
      (key) => JSON.parse(localStorage.getItem(key) ?? '{}').payload,
      `nodori.structure.${kind}`,
    );
  }
}

export async function boxOf(
  locator: Locator,
): Promise<{ x: number; y: number; width: number; height: number }> {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} is not on screen`);
  return box;
}

export async function centreOf(locator: Locator): Promise<[x: number, y: number]> {
  const { x, y, width, height } = await boxOf(locator);
  return [x + width / 2, y + height / 2];
}
