import type { ExpoConfig } from 'expo/config';
import { withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

import { description, version } from './package.json';
import companion from './src/constants/companion.json';
import palette from './src/theme/palette.json';

const APP_ID = 'app.nodori.structures';

/** From Android 11, `canOpenURL` sees only the schemes that the manifest asks about. */
const withCompanionQuery: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults;
    const others = manifest.queries.filter((query) => !JSON.stringify(query).includes(companion.scheme));
    const intent = {
      action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
      data: [{ $: { 'android:scheme': companion.scheme } }],
    };
    manifest.queries = [...others, { intent: [intent] }];
    return mod;
  });

const config: ExpoConfig = {
  name: 'Nodori',
  slug: 'nodori',
  scheme: 'nodori',
  version,
  description,
  icon: './assets/icon.png',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: '1',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { LSApplicationQueriesSchemes: [companion.scheme] },
  },
  android: {
    package: APP_ID,
    versionCode: 1,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: palette.purple,
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    ['expo-localization', { supportedLocales: ['en', 'ja'] }],
    ['expo-navigation-bar', { enforceContrast: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 120,
        backgroundColor: palette.paper,
        dark: { backgroundColor: palette.night },
      },
    ],
  ],
};

export default withCompanionQuery(config);
