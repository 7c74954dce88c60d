const reactNativeConfig = require('@react-native/eslint-config/flat');

// Node and Chromium have these APIs, so no test would notice their use.
const message = 'Hermes does not provide this API.';
const missingGlobals = [
  'TextDecoder',
  'structuredClone',
  'crypto',
  'window',
  'document',
  'localStorage',
];
const missingIntlClasses = [
  'DisplayNames',
  'DurationFormat',
  'ListFormat',
  'Locale',
  'RelativeTimeFormat',
  'Segmenter',
];

module.exports = [
  { ignores: ['android', 'ios', 'dist', 'build', 'coverage', 'test-results'] },
  ...reactNativeConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['App.tsx', 'src/**/*.ts', 'src/**/*.tsx'],
    ignores: ['src/browser/**', 'src/test-utils/**', '**/__tests__/**'],
    rules: {
      'no-restricted-globals': ['error', ...missingGlobals.map(name => ({ name, message }))],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'formatToParts', 'formatRange'].map(property => ({ property, message })),
        { object: 'Object', property: 'groupBy', message },
        { object: 'Map', property: 'groupBy', message },
        ...missingIntlClasses.map(property => ({ object: 'Intl', property, message })),
      ],
      'no-restricted-imports': [
        'error',
        { name: 'date-fns', message: 'Metro does not tree-shake: import date-fns/<function>.' },
        {
          name: 'd3-array',
          importNames: ['median', 'quantile', 'thresholdFreedmanDiaconis'],
          message: 'It passes an iterator to Float64Array.from, which Hermes reads as empty.',
        },
      ],
      'react/jsx-no-literals': 'error',
      'react-native/no-color-literals': 'error',
    },
  },
];
