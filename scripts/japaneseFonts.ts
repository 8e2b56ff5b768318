import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';

import subsetFont from 'subset-font';

const WEIGHTS = ['400Regular', '600SemiBold', '700Bold'];

/** ASCII, Japanese punctuation and kana. Other characters in a learner's keys come from the system. */
const ALWAYS_KEPT: [first: number, last: number][] = [
  [0x20, 0x7e],
  [0x3000, 0x30ff],
];

function charactersInUse(): string {
  const sources = readdirSync('src', { recursive: true, encoding: 'utf8' })
    .filter((file) => /\.(tsx?|md)$/.test(file) && !file.includes('.test.'))
    .map((file) => readFileSync(`src/${file}`, 'utf8'));
  const ranges = ALWAYS_KEPT.map(([first, last]) =>
    String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, offset) => first + offset)),
  );
  return [...new Set([...sources, ...ranges].join(''))].sort().join('');
}

/** Cuts Noto Sans JP, 5.6 MB a weight, down to the characters that the app uses. */
export async function subsetJapaneseFonts(folder: string): Promise<void> {
  const characters = charactersInUse();
  const stamp = `${folder}/characters.txt`;
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === characters) return;

  for (const weight of WEIGHTS) {
    const name = `NotoSansJP_${weight}.ttf`;
    const whole = readFileSync(require.resolve(`@expo-google-fonts/noto-sans-jp/${weight}/${name}`));
    writeFileSync(`${folder}/${name}`, await subsetFont(whole, characters, { noLayoutClosure: true }));
  }
  writeFileSync(stamp, characters);
}
