import { Linking, Platform } from 'react-native';

import companion from '@/constants/companion.json';

function storePage(): string {
  const isApple =
    Platform.OS === 'web' ? /iPhone|iPad|Macintosh/.test(navigator.userAgent) : Platform.OS === 'ios';
  if (!isApple) return `https://play.google.com/store/apps/details?id=${companion.androidPackage}`;
  return companion.appStoreId
    ? `https://apps.apple.com/app/id${companion.appStoreId}`
    : `https://apps.apple.com/search?term=${encodeURIComponent(companion.name)}`;
}

async function openApp(path: string): Promise<void> {
  const link = `${companion.scheme}://${path}`;
  // A browser claims that it can open anything.
  const isInstalled = Platform.OS !== 'web' && (await Linking.canOpenURL(link));
  if (!isInstalled) throw new Error(`${companion.name} is not installed`);
  await Linking.openURL(link);
}

/** Opens a screen of the companion app, or else its store page. Rejects if neither opens. */
export async function openCompanion(path: string): Promise<void> {
  await openApp(path).catch(() => Linking.openURL(storePage()));
}
