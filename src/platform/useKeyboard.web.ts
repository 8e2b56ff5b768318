import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';

import type { KeyboardState } from './useKeyboard';

const SHORTEST_KEYBOARD = 150;

let unobscured = Dimensions.get('window');
let keyboard: KeyboardState = { isUp: false, overlap: 0 };

// A browser does not announce its keyboard: the view just gets shorter while a field has the focus.
Dimensions.addEventListener('change', ({ window: view }) => {
  const isTyping = document.activeElement?.matches('input, textarea') === true;
  const isUp =
    isTyping && view.width === unobscured.width && view.height < unobscured.height - SHORTEST_KEYBOARD;
  if (!isUp) unobscured = view;
  keyboard = { isUp, overlap: isUp ? Math.max(0, document.documentElement.clientHeight - view.height) : 0 };
});

function subscribe(notify: () => void): () => void {
  const subscription = Dimensions.addEventListener('change', notify);
  return () => subscription.remove();
}

export const useKeyboard = (): KeyboardState => useSyncExternalStore(subscribe, () => keyboard);
