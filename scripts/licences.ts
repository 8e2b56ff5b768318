import { readdirSync, readFileSync } from 'node:fs';

import { dependencies } from '../package.json';
import indirect from './indirectPackages.json';

export interface Licence {
  name: string;
  licence: string;
  text: string;
}

const FONTS = { 'Plus Jakarta Sans': 'plus-jakarta-sans', 'Noto Sans JP': 'noto-sans-jp' };

/** Licence files are wrapped for terminals; on a phone each paragraph must be one line. */
const readUnwrapped = (file: string): string =>
  readFileSync(file, 'utf8')
    .trim()
    .split(/\r?\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n');

function licenceOf(path: string): Licence {
  const folder = `node_modules/${path}`;
  const { name, license } = JSON.parse(readFileSync(`${folder}/package.json`, 'utf8')) as {
    name: string;
    license: string;
  };
  const file = readdirSync(folder).find((entry) => /^licen[cs]e/i.test(entry));
  return {
    name,
    licence: license,
    text: file ? readUnwrapped(`${folder}/${file}`) : `Released under the ${license} licence.`,
  };
}

/** Everything that ships in the app. A test of the release bundles keeps `indirectPackages.json` complete. */
export function collectLicences(): Licence[] {
  const fonts = Object.entries(FONTS).map(([name, folder]) => ({
    name,
    licence: 'OFL-1.1',
    text: readUnwrapped(`node_modules/@expo-google-fonts/${folder}/LICENSE_FONT`),
  }));
  const packages = new Map(
    [...Object.keys(dependencies), ...indirect].map(licenceOf).map((each) => [each.name, each]),
  );
  return [...fonts, ...[...packages.values()].sort((a, b) => a.name.localeCompare(b.name))];
}
