const reactNativeConfig = require('@react-native/eslint-config/flat');

// A layer imports only the layers after it.
const LAYERS = [
  'navigation',
  'screens',
  'hooks',
  'store',
  'operations',
  'database',
  'services',
  'domain',
  'data',
];
const PRESENTATION_DIRECTORIES = ['components', 'i18n', 'theme'];
const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];

const DEVICE_IMPORTS = {
  group: [
    '**/services/native/**',
    '@dr.pogodin/*',
    '@notifee/*',
    '@op-engineering/*',
    '@react-native-community/datetimepicker',
    '@react-native-documents/*',
    'expo-*',
    'react-native-biometrics',
    'react-native-device-info',
    'react-native-get-random-values',
    'react-native-haptic-feedback',
    'react-native-localize',
    'react-native-nitro-*',
    'react-native-permissions',
    'react-native-share',
    'react-native-zip-archive',
  ],
  message: 'Only adapters in src/services/native import device libraries.',
};
const REACT_IMPORTS = {
  group: ['react', 'react-*'],
  message: 'src/domain and src/data have no React and no I/O.',
};

function forbidDirectories(directories, exception = '') {
  return {
    regex: `^(\\.\\./)+(?!${exception}$)(${directories.join('|')})(/|$)`,
    message: 'This import breaks the layer order in docs/architecture.md.',
  };
}

function restrictImports(directory, patterns) {
  return {
    files: [`src/${directory}/**`],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [forbidDirectories(['dev', 'test']), ...patterns] },
      ],
    },
  };
}

function listLayersBefore(layer) {
  return LAYERS.slice(0, LAYERS.indexOf(layer));
}

function forbidLayersAndPresentation(layer) {
  return forbidDirectories([
    ...listLayersBefore(layer),
    ...PRESENTATION_DIRECTORIES,
  ]);
}

const HERMES_MESSAGE = 'Hermes does not implement this API.';

module.exports = [
  { ignores: ['android', 'ios', 'build', 'coverage', 'test-results'] },
  ...reactNativeConfig,
  {
    rules: {
      'react/react-in-jsx-scope': 'off',
      'react-native/no-unused-styles': 'error',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    // The rule reports React's idiom `const Name = memo(function Name() {})`.
    files: ['**/*.tsx'],
    rules: { '@typescript-eslint/no-shadow': 'off' },
  },
  {
    files: ['App.tsx', 'src/**/*.ts', 'src/**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      'react-native/no-color-literals': 'error',
      'no-restricted-globals': [
        'error',
        ...[
          'structuredClone',
          'TextDecoder',
          'document',
          'window',
          'localStorage',
        ].map(name => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
        ...['RelativeTimeFormat', 'PluralRules', 'ListFormat', 'Segmenter'].map(
          property => ({ object: 'Intl', property, message: HERMES_MESSAGE }),
        ),
      ],
    },
  },
  restrictImports('navigation', [DEVICE_IMPORTS]),
  restrictImports('screens', [
    forbidDirectories(['navigation'], 'navigation/routes'),
    DEVICE_IMPORTS,
  ]),
  restrictImports('hooks', [
    forbidDirectories(listLayersBefore('hooks')),
    DEVICE_IMPORTS,
  ]),
  ...['store', 'operations', 'database', 'services'].map(layer =>
    restrictImports(layer, [
      forbidLayersAndPresentation(layer),
      DEVICE_IMPORTS,
    ]),
  ),
  restrictImports('services/native', [forbidLayersAndPresentation('services')]),
  ...['domain', 'data'].map(layer =>
    restrictImports(layer, [
      forbidLayersAndPresentation(layer),
      DEVICE_IMPORTS,
      REACT_IMPORTS,
    ]),
  ),
  ...PRESENTATION_DIRECTORIES.map(directory =>
    restrictImports(directory, [
      forbidDirectories(listLayersBefore('domain')),
      DEVICE_IMPORTS,
    ]),
  ),
];
