import { PlusJakartaSans_400Regular } from '@expo-google-fonts/plus-jakarta-sans/400Regular';
import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { loadAsync } from 'expo-font';

import type { Locale } from '@/i18n/message';

import japaneseBold from '../../assets/generated/NotoSansJP_700Bold.ttf';
import japaneseRegular from '../../assets/generated/NotoSansJP_400Regular.ttf';
import japaneseSemibold from '../../assets/generated/NotoSansJP_600SemiBold.ttf';
import type { Weight } from './tokens';

const FACES: Record<Locale, Record<Weight, number>> = {
  en: {
    regular: PlusJakartaSans_400Regular,
    semibold: PlusJakartaSans_600SemiBold,
    bold: PlusJakartaSans_700Bold,
  },
  ja: { regular: japaneseRegular, semibold: japaneseSemibold, bold: japaneseBold },
};

export const CANVAS_FACE = FACES.en.bold;

export const fontFamily = (locale: Locale, weight: string): string => `nodori-${locale}-${weight}`;

/** The Latin faces, which the name is set in, and those of the language in use. */
export async function loadFonts(locale: Locale): Promise<void> {
  const faces = (['en', locale] as const).flatMap((script) =>
    Object.entries(FACES[script]).map(([weight, face]) => [fontFamily(script, weight), face]),
  );
  await loadAsync(Object.fromEntries(faces));
}
