const ESM_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@shopify/react-native-skia/jest',
  'lucide-react-native',
  'i18n-js',
  'make-plural',
  'markdown-it-cjk-friendly',
  'get-east-asian-width',
  'nanoid',
  'p-timeout',
];

const project = (platform) => ({
  transform: {
    '\\.m?[jt]sx?$': ['babel-jest', { caller: { name: 'metro', bundler: 'jest', platform } }],
    '\\.md$': '<rootDir>/test/support/markdownTransform.js',
  },
  transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGES.join('|')})`, '/plugin/', '/babel-preset/'],
  moduleNameMapper: {
    '^@/services/ads/plugged$': '<rootDir>/test/standIns/ads',
    '^@/services/storage/backend$': '<rootDir>/test/standIns/storage',
    // Skia's mock asks for a build that would have to be compiled first.
    '^(@shopify/react-native-skia)/lib/module/(.*)$': '$1/lib/commonjs/$2',
    '^@/(.*)$': '<rootDir>/src/$1',
  },
  roots: ['<rootDir>/src', '<rootDir>/test'],
});

module.exports = {
  // With a cold cache, the first native test also compiles React Native.
  testTimeout: 300_000,
  maxWorkers: '100%',
  projects: [
    {
      ...project('ios'),
      displayName: 'node',
      // Reaching a global through Jest's sandbox is slow, and the geometry tests do little else.
      sandboxInjectedGlobals: ['Math'],
      testMatch: ['<rootDir>/test/{unit,release}/**/*.test.ts'],
    },
    ...['ios', 'android'].map((platform) => ({
      ...project(platform),
      displayName: platform,
      preset: `jest-expo/${platform}`,
      testMatch: [`<rootDir>/test/native/+([a-zA-Z])?(.${platform}).test.tsx`],
      testEnvironment: '@shopify/react-native-skia/jestEnv.js',
      resolver: 'react-native-worklets/jest/resolver.js',
      setupFiles: ['react-native-gesture-handler/jestSetup.js'],
      setupFilesAfterEnv: ['@shopify/react-native-skia/jestSetup.js', '<rootDir>/test/native/setUp.ts'],
    })),
  ],
};
