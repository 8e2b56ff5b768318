// These read what `npm run build:all` has built.
import { readdirSync, readFileSync } from 'node:fs';

import { dependencies } from '../../package.json';
import indirectPackages from '../../scripts/indirectPackages.json';

const FOLDERS = {
  web: 'dist/web/_expo/static/js/web',
  ios: 'dist/native/_expo/static/js/ios',
  android: 'dist/native/_expo/static/js/android',
};

const sourcesIn = (folder) =>
  readdirSync(folder)
    .filter((file) => file.endsWith('.map'))
    .flatMap((file) => JSON.parse(readFileSync(`${folder}/${file}`, 'utf8')).sources);

test.each(Object.keys(FOLDERS))('the %s bundle has the app, and nothing from dev/ or test/', (platform) => {
  const own = sourcesIn(FOLDERS[platform]).filter((source) => !source.includes('node_modules'));
  expect(own).toEqual(
    expect.arrayContaining(['/src/services/ads/plugged.ts', '/src/services/storage/backend.ts']),
  );
  expect(own.filter((source) => /\/(dev|test)\//.test(source))).toEqual([]);
  expect(own.some((source) => source.includes('.web.'))).toBe(platform === 'web');
});

test('the About page has the licence of every package in any bundle', () => {
  const bundled = Object.values(FOLDERS)
    .flatMap(sourcesIn)
    .flatMap(
      (source) => source.match(/node_modules\/((?:.*\/node_modules\/)?(?:@[^/]+\/)?[^/]+)/)?.[1] ?? [],
    );
  expect([...new Set(bundled)].filter((name) => !(name in dependencies)).sort()).toEqual(indirectPackages);
});
