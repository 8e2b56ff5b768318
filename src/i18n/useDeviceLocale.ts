import { getLocales, useLocales } from 'expo-localization';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import type { Locale } from './message';

const readLocale = (): Locale => (getLocales()[0].languageCode === 'ja' ? 'ja' : 'en');

function onAppStateChange(notify: () => void): () => void {
  const subscription = AppState.addEventListener('change', notify);
  return () => subscription.remove();
}

/** The device's first language, read again when it changes and when the app comes back to the front. */
export function useDeviceLocale(): Locale {
  useLocales();
  return useSyncExternalStore(onAppStateChange, readLocale);
}
