/** Layers of src/, from the top. A layer imports only the layers below it. */
const LAYERS = [
  'screens',
  'components',
  'hooks',
  'controllers',
  'storage',
  'services',
  'lib',
];

const DEV_IMPORTS = {
  group: ['**/dev/**'],
  message: 'src/ must work with dev/ deleted.',
};
const ADAPTER_IMPORTS = {
  group: ['**/adapters/**', '@env'],
  message: 'Only entry points import adapters or read @env.',
};
const NATIVE_IMPORTS = {
  group: [
    '@dr.pogodin/react-native-fs',
    '@notifee/react-native',
    '@react-native-async-storage/async-storage',
    '@react-native-community/geolocation',
    '@react-native-community/netinfo',
    '@rnmapbox/maps',
    'react-native-device-info',
    'react-native-nitro-sqlite',
    'react-native-permissions',
    'react-native-share',
  ],
  message: 'Only src/adapters/native imports packages that need a phone.',
};
const APP_RESTRICTIONS = [DEV_IMPORTS, ADAPTER_IMPORTS, NATIVE_IMPORTS];

function restrictImports(files, patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

const layerOverrides = LAYERS.slice(1).map((layer, index) =>
  restrictImports(
    [`src/${layer}/**`],
    [
      ...APP_RESTRICTIONS,
      {
        group: LAYERS.slice(0, index + 1).map(name => `**/${name}/**`),
        message: `Imports go one way: ${LAYERS.join(' > ')}.`,
      },
    ],
  ),
);

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['build/', 'android/', 'ios/'],
  overrides: [
    {
      files: ['*.ts', '*.mts', '*.tsx'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
      files: ['__tests__/**/*.test.*'],
      rules: { 'jest/expect-expect': 'error' },
    },
    restrictImports(['src/**'], APP_RESTRICTIONS),
    ...layerOverrides,
    restrictImports(['src/adapters/**'], [DEV_IMPORTS, NATIVE_IMPORTS]),
    restrictImports(['src/adapters/native/**'], [DEV_IMPORTS]),
  ],
};
