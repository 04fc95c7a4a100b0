const expoPreset = require('jest-expo/jest-preset');

const babelTransform = expoPreset.transform['\\.[jt]sx?$'];
const esmPackages = [
  '@shopify/flash-list',
  'lucide-react-native',
  'entities',
  'fast-check',
  'pure-rand',
];
const transformIgnorePatterns = expoPreset.transformIgnorePatterns.map((pattern) =>
  pattern.replace('|expo|', `|expo|${esmPackages.join('|')}|`),
);

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      // `*.test.ts` runs under plain Node, without the React Native runtime.
      displayName: 'node',
      testEnvironment: 'node',
      setupFiles: ['<rootDir>/dev/node-polyfills.js'],
      testMatch: ['<rootDir>/**/*.test.ts'],
      transform: { '\\.(m?js|tsx?)$': babelTransform },
      transformIgnorePatterns,
    },
    {
      // `*.test.tsx` runs under jest-expo: screens, and adapters of native bindings.
      displayName: 'native',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/**/*.test.tsx'],
      transform: { '\\.mjs$': babelTransform },
      transformIgnorePatterns,
    },
  ],
};
