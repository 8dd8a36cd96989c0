// Each folder may import only the folders after it.
const layers = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'redux',
  'services',
  'db',
  'domain',
  'ports',
  'constants',
  'types',
].map(name => `./src/${name}`);

const phoneOnlyLibraries = [
  '@notifee/*',
  '@op-engineering/*',
  '@react-native-async-storage/*',
  '@react-native-clipboard/*',
  '@react-native-community/*',
  '@react-native-documents/*',
  'react-native-file-access',
  'react-native-haptic-feedback',
];

const missingFromHermes = [
  ...[
    'Segmenter',
    'RelativeTimeFormat',
    'PluralRules',
    'Locale',
    'DisplayNames',
    'ListFormat',
  ].map(property => ({ object: 'Intl', property })),
  { property: 'toSorted' },
].map(rule => ({ ...rule, message: 'Hermes does not have it.' }));

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  settings: { 'import/ignore': ['node_modules'] },
  ignorePatterns: ['dist/', 'build/', 'coverage/', 'ios/Pods/', '!.*.js'],
  rules: {
    'no-void': ['error', { allowAsStatement: true }],
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/no-restricted-paths': [
      'error',
      {
        zones: [
          ...layers.map((target, index) => ({
            target,
            from: ['./src/App.tsx', ...layers.slice(0, index)],
          })),
          { target: './src', from: ['./device', './dev', './test'] },
          { target: ['./device', './index.js'], from: ['./dev', './test'] },
        ],
      },
    ],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
      files: ['{src,device,dev,scripts}/**/*.{ts,tsx,mts}'],
      rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
    },
    {
      files: ['src/**'],
      rules: {
        'no-restricted-properties': ['error', ...missingFromHermes],
        'no-restricted-globals': [
          'error',
          'TextDecoder',
          'structuredClone',
          'crypto',
          'window',
          'document',
          'navigator',
          'localStorage',
          'Buffer',
          'process',
        ],
        'no-restricted-imports': [
          'error',
          {
            paths: [
              {
                name: 'react-native',
                importNames: ['Platform', 'Alert'],
                message: 'Hand the difference in as a port.',
              },
            ],
            patterns: [
              {
                group: phoneOnlyLibraries,
                message: 'Hand it in from device/ as a port.',
              },
            ],
          },
        ],
        '@typescript-eslint/no-restricted-imports': [
          'error',
          {
            paths: [
              {
                name: 'lucide-react-native',
                allowTypeImports: true,
                message: 'Import lucide-react-native/icons/<name>.',
              },
              {
                name: 'es-toolkit',
                message: 'Metro bundles all of it. Import es-toolkit/<group>.',
              },
            ],
          },
        ],
      },
    },
    {
      files: ['test/**', 'scripts/**', '*.mts'],
      env: { node: true, jest: true, browser: true },
    },
  ],
};
