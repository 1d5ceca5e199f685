const { readdirSync } = require('node:fs');

// Each layer may import only those after it. store and services share a layer.
const layers = [
  ['routes'],
  ['screens'],
  ['components'],
  ['store', 'services'],
  ['styles', 'utils', 'i18n'],
];
const layerZones = layers.slice(1).map((layer, index) => ({
  target: layer.map(name => `./src/${name}`),
  from: layers
    .slice(0, index + 1)
    .flat()
    .map(name => `./src/${name}`),
  message: 'Imports run from routes down to utils; see docs/architecture.md.',
}));

const areaZones = readdirSync(`${__dirname}/src/screens`).map(
  (area, _index, areas) => ({
    target: [
      './src/routes',
      ...areas
        .filter(other => other !== area)
        .map(other => `./src/screens/${other}`),
    ],
    from: `./src/screens/${area}`,
    except: ['./index.ts'],
    message: 'Import another area through its index.ts.',
  }),
);

const nativeOnlyPackages = [
  '@bam.tech/*',
  '@dr.pogodin/*',
  '@react-native-async-storage/*',
  '@react-native-community/*',
  'react-native-config',
  'react-native-device-info',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-nitro-*',
  'react-native-share',
  'react-native-vision-camera',
];

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  ignorePatterns: ['generated/', 'build/', 'server/', 'playwright-report/'],
  settings: { 'import/ignore': ['node_modules'] },
  rules: {
    'import/order': [
      'error',
      {
        alphabetize: { order: 'asc', caseInsensitive: true },
        'newlines-between': 'always',
        groups: [
          ['builtin', 'external'],
          ['parent', 'sibling', 'index'],
        ],
      },
    ],
    'react/react-in-jsx-scope': 'off',
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint/eslint-plugin'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    { files: ['dev/**'], env: { browser: true } },
    {
      files: ['src/**'],
      excludedFiles: ['*.test.*'],
      rules: {
        'import/no-cycle': ['error', { ignoreExternal: true }],
        'import/no-restricted-paths': [
          'error',
          {
            zones: [
              ...layerZones,
              ...areaZones,
              { target: './src', from: './dev' },
            ],
          },
        ],
        'no-empty': 'error',
        'react-native/no-color-literals': 'error',
        'react-native/no-unused-styles': 'error',
      },
    },
    {
      files: ['src/**'],
      excludedFiles: ['src/services/device/native/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          {
            paths: [
              {
                name: 'react-native',
                importNames: ['Alert', 'Modal'],
                message:
                  'Native windows appear above the lock screen. Use Dialog or Sheet.',
              },
            ],
            patterns: [
              { group: nativeOnlyPackages, message: 'Use DeviceServices.' },
            ],
          },
        ],
      },
    },
  ],
};
