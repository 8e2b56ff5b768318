import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';
import { Dimensions, Linking } from 'react-native';

import { closePlayback } from '@/store/playback';
import { dismissToast } from '@/store/toast';

import { App } from '../../App';
import { stored as records } from '../../dev/driver/payloads';
import { stored } from '../standIns/storage';

/** In short stretches, so that React commits between the steps of an animation. */
export async function wait(milliseconds = 100) {
  for (let left = milliseconds; left > 0; left -= 100) await act(() => jest.advanceTimersByTimeAsync(100));
}

export async function tap(testID) {
  await act(async () => fireEvent.press(screen.getByTestId(testID)));
  await wait();
}

/** Jest lays nothing out, so the canvas is told its size. */
export async function layOutCanvas() {
  const layout = { x: 0, y: 0, width: 356, height: 410 };
  await act(async () => fireEvent(screen.getByTestId('canvas'), 'layout', { nativeEvent: { layout } }));
}

export async function launchApp({ languages = ['en'], link = null, payloads = {}, height = 844 } = {}) {
  jest.useFakeTimers();
  closePlayback();
  dismissToast();
  stored.clear();
  Object.entries(records(payloads)).forEach(([key, value]) => stored.set(key, value));
  const phone = { width: 390, height, scale: 3, fontScale: 1 };
  Dimensions.set({ window: phone, screen: phone });
  getLocales.mockReturnValue(languages.map((languageCode) => ({ languageCode })));
  Linking.getInitialURL.mockResolvedValue(link);
  render(<App />);
  await wait(300);
}
