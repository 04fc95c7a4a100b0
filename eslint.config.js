const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const testFiles = ['**/*.test.{ts,tsx}', 'tests/**'];

/** For each layer of src/, the other layers that it may import. See docs/architecture.md. */
const allowedImportsByLayer = {
  app: ['features'],
  features: ['ui', 'i18n', 'services', 'ports', 'domain'],
  ui: ['ports', 'domain'],
  i18n: ['ports', 'domain'],
  services: ['database', 'ports', 'domain'],
  adapters: ['database', 'ports', 'domain'],
  database: ['domain'],
  ports: ['domain'],
  domain: [],
};

const layerZones = Object.entries(allowedImportsByLayer).map(([layer, allowedLayers]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, ...allowedLayers].map((name) => `./${name}`),
  message: `src/${layer} may import only: ${[layer, ...allowedLayers].join(', ')}.`,
}));

const entryZones = [
  {
    target: './src/*.{ts,tsx}',
    from: './src/adapters',
    message: 'Only an entry imports adapters.',
  },
  { target: ['./src', './index.tsx', './modules'], from: ['./dev', './tests'] },
  { target: './src/!(adapters)/**', from: './modules', message: 'Only adapters import modules.' },
];

module.exports = defineConfig([
  globalIgnores(['android', 'ios', 'dist', 'build', 'coverage', '**/.expo', '**/expo-env.d.ts']),
  expoConfig,
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-empty': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: testFiles,
    languageOptions: {
      parser: typescriptEslint.parser,
      parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...entryZones] }],
    },
  },
  {
    files: ['src/{domain,database,services}/**'],
    ignores: testFiles,
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo', 'expo-*'] }],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/adapters/**', ...testFiles],
    rules: {
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Use the Clock port.' },
        { object: 'Math', property: 'random', message: 'Use the RandomSource port.' },
      ],
    },
  },
]);
