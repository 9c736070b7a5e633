const reactNative = require('@react-native/eslint-config/flat');
const { importX } = require('eslint-plugin-import-x');

const forbid = (files, patterns) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

const DEVICE_LIBRARIES = {
  group: [
    '@op-engineering/op-sqlite',
    '@dr.pogodin/react-native-fs',
    'react-native-html-to-pdf',
    'react-native-share',
    '@sayem314/react-native-keep-awake',
  ],
  message: 'Only src/state/device talks to the device.',
};
const folders = (...names) => ({
  group: names.map(name => `**/${name}/**`),
  message: 'See "Import rules" in docs/architecture.md.',
});

module.exports = [
  { ignores: ['dist', 'ios', 'android', 'test-results', 'vendor'] },
  ...reactNative,
  {
    files: ['src/**/*.{ts,tsx}'],
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/resolver': { typescript: true },
    },
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      // Exam data must reach no log and no network.
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        'fetch',
        'XMLHttpRequest',
        'WebSocket',
        'EventSource',
      ],
    },
  },
  forbid(['src/*.tsx'], [DEVICE_LIBRARIES]),
  forbid(['src/components/**'], [DEVICE_LIBRARIES, folders('state', 'pages')]),
  forbid(['src/pages/**'], [DEVICE_LIBRARIES, folders('storage', 'device')]),
  forbid(['src/state/**'], [DEVICE_LIBRARIES, folders('components', 'pages')]),
  forbid(['src/state/device/**'], [folders('components', 'pages')]),
  forbid(
    ['src/state/rules/**'],
    [{ regex: '^(?!\\./)', message: 'The rules import only each other.' }],
  ),
  {
    files: ['**/*.{mjs,cjs}', 'tests/**', 'web/**'],
    rules: {
      'no-undef': 'off',
    },
  },
];
