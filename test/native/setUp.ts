import { setUpTests } from 'react-native-reanimated';

setUpTests();

// Mistakes that would break a phone often show here only as a complaint on the console.
const complaints = ['error', 'warn'].map((level) => jest.spyOn(console, level));
afterEach(() => expect(complaints.flatMap(({ mock }) => mock.calls)).toEqual([]));

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-localization', () => {
  const getLocales = jest.fn();
  return { getLocales, useLocales: getLocales };
});

jest.mock('expo-haptics', () => ({
  impactAsync: jest.fn(async () => {}),
  ImpactFeedbackStyle: { Light: 'light' },
}));

// Jest has no asset server, so the canvas font is read from its package.
jest.mock('@/canvas/loadBrushes', () => ({
  async loadBrushes(skia) {
    const file = require.resolve('@expo-google-fonts/plus-jakarta-sans/700Bold/PlusJakartaSans_700Bold.ttf');
    const data = skia.Skia.Data.fromBytes(jest.requireActual('node:fs').readFileSync(file));
    return jest
      .requireActual('@/canvas/paint/kit')
      .makeBrushes(skia, skia.Skia.Typeface.MakeFreeTypeFaceFromData(data));
  },
}));
