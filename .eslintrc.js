const refuse = (message, ...group) => ({ message, group });

const tooling = refuse(
  'The app must work with the tooling deleted.',
  '**/dev/**',
  '**/pipeline/**',
  '**/data/**',
  '**/e2e/**',
  '**/bench/**',
);
const phoneOnly = refuse(
  'Phone-only libraries belong in src/platform, which only index.js imports.',
  '**/platform',
  '**/platform/**',
  '@react-native-async-storage/*',
  '@react-native-community/netinfo',
  ...['fs', 'background-fetch', 'device-info', 'geolocation-service', 'haptic-feedback', 'localize'].map(
    name => `react-native-${name}`,
  ),
);
const upwards = (...folders) =>
  refuse(
    'Imports point one way: features → components, store, services → transit.',
    ...folders.flatMap(name => [`**/${name}`, `**/${name}/**`]),
  );
const react = refuse(
  'This code also runs without React.',
  'react',
  'react-native',
  'react-i18next',
  'zustand',
);
const features = require('node:fs').readdirSync(`${__dirname}/src/features`);
const pastTheDoor = refuse(
  'Use another feature through its index.ts.',
  ...features.flatMap(name => [`**/features/${name}/*`, `../${name}/*`, `../../${name}/*`]),
);
const allIcons = {
  name: '@fortawesome/free-solid-svg-icons',
  message: 'Import each icon from its own file: Metro would bundle them all.',
};

const layer = (files, ...patterns) => ({
  files,
  excludedFiles: '**/__tests__/**',
  rules: { 'no-restricted-imports': ['error', { paths: [allIcons], patterns: [tooling, ...patterns] }] },
});

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['generated/', 'test-results/', 'coverage/'],
  reportUnusedDisableDirectives: true,
  rules: { curly: ['error', 'multi-line'] },
  overrides: [
    { files: ['*.mts'], parser: '@typescript-eslint/parser' },
    layer(['src/**'], phoneOnly, pastTheDoor),
    layer(['index.js', 'src/platform/**'], upwards('features', 'components', 'store')),
    layer(['src/{components,store,services,theme}/**'], phoneOnly, upwards('features')),
    layer(
      ['src/{transit,i18n}/**'],
      phoneOnly,
      react,
      upwards('features', 'components', 'store', 'services', 'theme'),
    ),
    {
      // Hermes lacks these, though Node and Chromium have them.
      files: ['src/**'],
      excludedFiles: '**/__tests__/**',
      rules: {
        'no-console': 'error',
        'no-restricted-globals': [
          'error',
          'TextDecoder',
          'structuredClone',
          'Intl',
          'Buffer',
          'window',
          'document',
        ],
        'no-restricted-properties': ['error', ...['toSorted', 'groupBy'].map(property => ({ property }))],
      },
    },
    {
      // The search packs modes, and a time with its train, into single integers.
      files: ['src/transit/search/**', 'src/transit/trains.ts', 'pipeline/dataset/{hubs,overtaking}.ts'],
      rules: { 'no-bitwise': 'off' },
    },
    {
      files: ['dev/**', 'e2e/**', 'bench/**', 'scripts/**', 'pipeline/**'],
      env: { browser: true, node: true },
    },
  ],
};
