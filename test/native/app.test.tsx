import { act, fireEvent, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { getLocales } from 'expo-localization';
import { AccessibilityInfo, AppState, DeviceEventEmitter, Linking, Platform } from 'react-native';

import { useSettings } from '@/store/settings';
import { STRUCTURES } from '@/structures';

import { graphOf, treeOf } from '../../dev/driver/payloads';
import { stored } from '../standIns/storage';
import { launchApp, layOutCanvas, tap, wait } from './launchApp';

const payloadOf = (kind) => JSON.parse(stored.get(`nodori.structure.${kind}`)).payload;
const changeAppState = (state) =>
  act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));

beforeEach(() => jest.clearAllMocks());

test.each(STRUCTURES)(
  '$kind opens from Home and plays its first operation to the end',
  async ({ kind, operations }) => {
    await launchApp();
    await tap(`card-${kind}`);
    await layOutCanvas();
    await tap(`op-${operations[0].name}`);
    expect(screen.getByTestId('reset')).toBeDisabled();
    expect(screen.queryByTestId('log-entry')).toBeNull();

    await wait(6000);
    expect(screen.getByTestId('reset')).toBeEnabled();
    expect(screen.getByTestId('log-entry')).toHaveTextContent(operations[0].name, { exact: false });
    expect(screen.getAllByTestId('element')).toHaveLength(1);
    expect(impactAsync).toHaveBeenCalledTimes(1);
  },
);

test('the banner hides until the animation ends, and the full-screen ad waits for Home', async () => {
  await launchApp({ link: 'nodori://stack' });
  expect(screen.getByTestId('ad-banner')).toBeOnTheScreen();
  await tap('op-push');
  expect(screen.queryByTestId('ad-banner')).toBeNull();
  expect(screen.getByTestId('ad-slot')).toBeOnTheScreen();
  await wait(2000);
  expect(screen.getByTestId('ad-banner')).toBeOnTheScreen();
  expect(useSettings.getState().lastInterstitialAt).toBeNull();
  await tap('back');
  expect(useSettings.getState().lastInterstitialAt).not.toBeNull();
});

describe('the language', () => {
  test('is Japanese on a Japanese device, in the interface and the explanations', async () => {
    await launchApp({ languages: ['ja', 'en'] });
    expect(screen.getByTestId('card-stack')).toHaveTextContent(/スタック/);
    await tap('card-stack');
    await tap('open-explanation');
    expect(screen.getByTestId('explanation')).toHaveTextContent(/後入れ先出し.*計算量/);
  });

  test('is English unless Japanese comes first, and is read again on returning to the app', async () => {
    await launchApp({ languages: ['fr', 'ja'], link: 'nodori://stack' });
    await tap('op-pop');
    expect(screen.getByTestId('log-entry')).toHaveTextContent(/The stack is empty/);
    getLocales.mockReturnValue([{ languageCode: 'ja' }]);
    await changeAppState('active');
    await wait();
    expect(screen.getByTestId('log-entry')).toHaveTextContent(/スタック.空/);
  });
});

describe('the companion button', () => {
  const STORE_PAGE = Platform.select({
    ios: 'https://apps.apple.com/search?term=Nodori%20Algorithms',
    android: 'https://play.google.com/store/apps/details?id=app.nodori.algorithms',
  });

  /** On both platforms `canOpenURL` resolves to false, and `openURL` rejects, when nothing takes a URL. */
  function install(...schemes) {
    const isHandled = (url) => schemes.includes(url.split(':')[0]);
    Linking.canOpenURL.mockImplementation(async (url) => isHandled(url));
    Linking.openURL.mockImplementation(
      async (url) => isHandled(url) || Promise.reject(new Error(`Unable to open URL: ${url}`)),
    );
  }

  async function tapOn(kind) {
    await launchApp({ link: `nodori://${kind}` });
    await tap('related-algorithm');
    return Linking.openURL.mock.calls.flat();
  }

  test.each([
    ['heap', 'nodori-algorithms://heap-sort'],
    ['graph', 'nodori-algorithms://bfs-dfs'],
  ])('on the %s opens %s', async (kind, link) => {
    install('nodori-algorithms', 'https');
    expect(await tapOn(kind)).toEqual([link]);
  });

  test('opens the store page when the companion is missing', async () => {
    install('https');
    expect(await tapOn('heap')).toEqual([STORE_PAGE]);
    expect(screen.queryByTestId('toast')).toBeNull();
  });

  test('opens the store page when asking is refused, as iOS does for an undeclared scheme', async () => {
    install('https');
    Linking.canOpenURL.mockRejectedValue(new Error('Add the scheme to LSApplicationQueriesSchemes'));
    expect(await tapOn('heap')).toEqual([STORE_PAGE]);
  });

  test('shows a toast when the store page fails too', async () => {
    install();
    await tapOn('heap');
    expect(screen.getByTestId('toast')).toHaveTextContent(/could not be opened/);
  });
});

test('going to the background pauses', async () => {
  await launchApp({ link: 'nodori://stack' });
  await tap('op-push');
  await changeAppState('background');
  await wait(3000);
  expect(screen.getByTestId('play-pause')).toHaveAccessibleName('Play');
});

test('a link opens another structure in the middle of an animation, with Home beneath it', async () => {
  await launchApp({ link: 'nodori://stack' });
  await tap('op-push');
  await act(async () => Linking.addEventListener.mock.lastCall[1]({ url: 'nodori://graph' }));
  await wait();
  expect(screen.getByTestId('op-addNode')).toBeEnabled();
  await tap('back');
  expect(screen.getByTestId('card-graph')).toBeOnTheScreen();
});

test.each([640, 844])(
  'with the keyboard up at %d dp, only the drawing, fields and buttons stay',
  async (height) => {
    await launchApp({ link: 'nodori://array', height });
    const field = screen.getByTestId('field-value');
    const event = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
    await act(async () => DeviceEventEmitter.emit(event, { endCoordinates: { height: 300 } }));
    const parts = ['canvas', 'field-value', 'op-insert', 'ad-slot', 'drawer', 'narration', 'scrubber'];
    expect(parts.filter((testID) => screen.queryByTestId(testID))).toEqual(parts.slice(0, 3));
    expect(screen.getByTestId('field-value') === field).toBe(true);
    await act(async () => DeviceEventEmitter.emit(event.replace('Show', 'Hide'), {}));
  },
);

describe('a screen reader', () => {
  test('walks the tree and hears each step', async () => {
    await launchApp({ link: 'nodori://bst', payloads: { bst: treeOf([50, 30]) } });
    await layOutCanvas();
    fireEvent.press(screen.getByRole('button', { name: '30, left child of 50' }));
    await tap('op-search');

    const sentence = '30 is smaller than 50, so go left.';
    expect(screen.getByTestId('narration')).toHaveTextContent(sentence);
    expect(screen.getByTestId('narration')).toHaveProp('aria-live', 'polite');
    const announced = AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([text]) => text);
    expect(announced).toEqual(Platform.OS === 'ios' ? [sentence] : []);
  });

  test('moves a graph node with an action in place of a drag', async () => {
    await launchApp({ link: 'nodori://graph', payloads: { graph: graphOf('A', []) } });
    await layOutCanvas();
    fireEvent(screen.getByTestId('element'), 'accessibilityAction', {
      nativeEvent: { actionName: 'ArrowRight' },
    });
    await wait();
    expect(payloadOf('graph').nodes).toMatchObject([{ x: expect.closeTo(0.5 + 24 / 356), pinned: true }]);
  });
});
