import { faultyStorage } from '../support/faultyStorage';
import { launchStore } from '../support/launchStore';

const MINUTE = 60_000;
const HOME = { screen: 'Home' };
const STACK = { screen: 'Visualizer', kind: 'stack' };
const Banner = () => null;

const ANSWERS = {
  prompt: async (ad) => ad,
  late: (ad) => new Promise((resolve) => setTimeout(resolve, 500, ad)),
  slow: (ad) => new Promise((resolve) => setTimeout(resolve, 15_000, ad)),
  failing: () => Promise.reject(new Error('No fill')),
  throwing() {
    throw new Error('Not set up');
  },
  'never-answering': () => new Promise(() => {}),
};

let storage, calls;
beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2030-01-01T00:00:00Z') });
  storage = faultyStorage();
  calls = [];
});
afterEach(() => jest.useRealTimers());

const wait = (milliseconds = 0) => jest.advanceTimersByTimeAsync(milliseconds);

function launch(manner, show = async () => calls.push('show')) {
  const loader = (name, ad) => () => {
    calls.push(name);
    return ANSWERS[manner](ad);
  };
  return launchStore(storage, {
    loadBanner: loader('banner', Banner),
    loadInterstitial: loader('interstitial', { show }),
  });
}

async function goThrough(app, ...places) {
  places.forEach((place) => app.changePlace(place));
  await wait();
}

const push = (app) => app.perform('stack', 'push', { value: '1' });
const timesShown = () => calls.filter((call) => call === 'show').length;

describe.each(Object.keys(ANSWERS))('with a %s provider', (manner) => {
  test.each([
    ['playing', () => {}],
    ['paused', (app) => app.pause()],
    ['scrubbing', (app) => app.seek(app.stepCount(), 'freeze')],
  ])('nothing loads or shows while %s', async (_, interrupt) => {
    const app = await launch(manner);
    await goThrough(app, STACK);
    push(app);
    interrupt(app);
    await app.adGate.showBanner();
    expect(await app.adGate.maybeShowInterstitial(new Date())).toBe(false);
    expect(app.adGate.isAnimating()).toBe(true);
    await goThrough(app, HOME);
    await wait(MINUTE);
    expect(calls).toEqual([]);
  });
});

test.each(['slow', 'failing', 'throwing', 'never-answering'])(
  'a %s provider takes no space and changes nothing',
  async (manner) => {
    const app = await launch(manner);
    void app.adGate.showBanner();
    await goThrough(app, STACK, HOME);
    await wait(MINUTE);
    expect(calls).toEqual(['banner', 'interstitial']);
    expect(app.useBanner.getState()).toEqual({ Banner: null, isVisible: false });
    expect([app.useToast.getState().toast, storage.disk.size]).toEqual([null, 0]);
  },
);

describe('the banner', () => {
  test('hides as an animation starts, and keeps its space', async () => {
    const app = await launch('prompt');
    await app.adGate.showBanner();
    expect(app.useBanner.getState()).toEqual({ Banner, isVisible: true });
    push(app);
    expect(app.useBanner.getState()).toEqual({ Banner, isVisible: false });
  });

  test('is not shown if an animation starts while it loads', async () => {
    const app = await launch('late');
    void app.adGate.showBanner();
    push(app);
    await wait(MINUTE);
    expect(app.useBanner.getState()).toEqual({ Banner: null, isVisible: false });
  });
});

describe('the full-screen ad', () => {
  test('comes only on returning to Home from a Visualizer', async () => {
    const app = await launch('prompt');
    await goThrough(app, HOME, { screen: 'Settings' }, HOME);
    await goThrough(app, STACK, { ...STACK, screen: 'Explanation' }, STACK);
    expect(calls).toEqual([]);
    await goThrough(app, HOME);
    expect(calls).toEqual(['interstitial', 'show']);
    expect(storage.json('nodori.settings').lastInterstitialAt).toBe('2030-01-01T00:00:00.000Z');
  });

  test('does not come twice in five minutes, across a restart too', async () => {
    await goThrough(await launch('prompt'), STACK, HOME);
    await wait(5 * MINUTE - 1);
    const app = await launch('prompt');
    await goThrough(app, STACK, HOME);
    expect(timesShown()).toBe(1);
    await wait(1);
    await goThrough(app, STACK, HOME);
    expect(timesShown()).toBe(2);
  });

  test('is dropped if the learner leaves Home while it loads', async () => {
    const app = await launch('late');
    await goThrough(app, STACK, HOME, STACK);
    await wait(MINUTE);
    expect(calls).toEqual(['interstitial']);
    expect(app.useSettings.getState().lastInterstitialAt).toBeNull();
  });

  test('is not recorded if it could not be shown', async () => {
    const app = await launch('prompt', ANSWERS.throwing);
    await goThrough(app, STACK, HOME);
    expect(app.useSettings.getState().lastInterstitialAt).toBeNull();
  });

  test('counts a time in the future as now', async () => {
    const app = await launch('prompt');
    app.changeSettings({ lastInterstitialAt: '2099-01-01T00:00:00.000Z' });
    await goThrough(app, STACK, HOME);
    expect(timesShown()).toBe(0);
    await wait(5 * MINUTE);
    await goThrough(app, STACK, HOME);
    expect(timesShown()).toBe(1);
  });
});
