import { useSyncExternalStore } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export interface KeyboardState {
  isUp: boolean;
  /** How much of the window's bottom it covers. Edge to edge, Android no longer resizes the window. */
  overlap: number;
}

let height = 0;

function subscribe(notify: () => void): () => void {
  const tense = Platform.OS === 'ios' ? 'Will' : 'Did';
  const setHeight = (next: number): void => {
    height = next;
    notify();
  };
  height = Keyboard.metrics()?.height ?? 0;
  const subscriptions = [
    Keyboard.addListener(`keyboard${tense}Show`, ({ endCoordinates }) => setHeight(endCoordinates.height)),
    Keyboard.addListener('keyboardWillHide', () => setHeight(0)),
    Keyboard.addListener('keyboardDidHide', () => setHeight(0)),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

export function useKeyboard(): KeyboardState {
  const reported = useSyncExternalStore(subscribe, () => height);
  const { bottom } = useSafeAreaInsets();
  // Android reports the height without the navigation bar that the keyboard stands on.
  return {
    isUp: reported > 0,
    overlap: reported > 0 && Platform.OS === 'android' ? reported + bottom : reported,
  };
}
