import { execSync } from 'node:child_process';

import { version } from '../../package.json';

const config = JSON.parse(
  execSync('npm run --silent expo -- config --type introspect --json', { encoding: 'utf8' }),
);
const { infoPlist } = config._internal.modResults.ios;
const { manifest } = config._internal.modResults.android.manifest;

test('iOS asks for no permission, and declares both schemes and both languages', () => {
  expect(Object.keys(infoPlist).filter((key) => /UsageDescription|UIBackgroundModes/.test(key))).toEqual([]);
  expect(infoPlist).toMatchObject({
    CFBundleShortVersionString: version,
    CFBundleLocalizations: ['en', 'ja'],
    CFBundleURLTypes: [{ CFBundleURLSchemes: expect.arrayContaining(['nodori']) }],
    LSApplicationQueriesSchemes: ['nodori-algorithms'],
  });
  expect(config.ios.supportsTablet).toBe(true);
});

test('Android asks only for the network, for ads, and to vibrate, for haptics', () => {
  const asked = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
  expect(asked.map(({ $ }) => $['android:name']).sort()).toEqual([
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
  ]);
});

test('Android makes no cloud backup, and can see the companion app', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  expect(JSON.stringify(manifest.queries)).toContain('"android:scheme":"nodori-algorithms"');
  expect(JSON.stringify(manifest.application[0].activity)).toContain('"android:scheme":"nodori"');
});
