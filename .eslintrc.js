/** A layer may import only the layers after it. */
const LAYERS = ['app', 'navigation', 'screens', 'features', 'stores', 'core'];

const PHONE_ONLY_LIBRARIES = {
  group: [
    '@dr.pogodin/react-native-fs',
    '@react-native-async-storage/async-storage',
    '@react-native-community/datetimepicker',
    '@react-native-community/netinfo',
    'react-native-config',
    'react-native-device-info',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-notify-kit',
    'react-native-permissions',
    'react-native-share',
    'react-native-tts',
  ],
  message: 'Only src/native imports phone-only libraries. Use an interface of src/core/platform.',
};

const DEVELOPMENT_CODE = {
  group: ['**/../dev/**', '**/../e2e/**', 'react-dom', 'react-native-web', 'node:*'],
  message: 'src/ ships to phones, so it cannot import development, browser or Node code.',
};

const HTTP_CLIENT = {
  group: ['axios', '**/core/api/*[cC]lient', '**/*.service'],
  message: "Screens do not call the API. Use one of the feature's hooks.",
  allowTypeImports: true,
};

function restrictLayers(importer, layers) {
  return {
    group: layers.flatMap(layer => [`**/../${layer}`, `**/../${layer}/**`]),
    message: `src/${importer} cannot import ${layers.join(', ')}.`,
  };
}

function createLayerOverride(layer, forbiddenLayers, patterns = [PHONE_ONLY_LIBRARIES]) {
  return {
    files: [`src/${layer}/**`],
    excludedFiles: ['**/__tests__/**'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [restrictLayers(layer, forbiddenLayers), DEVELOPMENT_CODE, ...patterns] },
      ],
    },
  };
}

function getLayersAbove(layer) {
  return [...LAYERS.slice(0, LAYERS.indexOf(layer)), 'native'];
}

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['@typescript-eslint'],
  ignorePatterns: [
    '/android/',
    '/ios/',
    '/server/',
    '/coverage/',
    '/test-results/',
    '/src/core/api/schema.generated.ts',
  ],
  rules: {
    'no-void': ['error', { allowAsStatement: true }],
    'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      rules: {
        '@typescript-eslint/ban-ts-comment': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {
      files: ['src/**'],
      excludedFiles: ['**/__tests__/**'],
      rules: {
        'no-restricted-globals': [
          'error',
          'Buffer',
          'crypto',
          'document',
          'localStorage',
          'process',
          'window',
        ],
      },
    },
    { files: ['./*.js', 'dev/**', 'e2e/**'], env: { node: true } },
    createLayerOverride('app', getLayersAbove('app')),
    createLayerOverride('navigation', getLayersAbove('navigation')),
    // Screens and features may name the typed routes, but not import a navigator.
    createLayerOverride(
      'screens',
      ['app', 'native'],
      [
        PHONE_ONLY_LIBRARIES,
        HTTP_CLIENT,
        { ...restrictLayers('screens', ['navigation']), allowTypeImports: true },
      ],
    ),
    createLayerOverride(
      'features',
      ['app', 'screens', 'native'],
      [
        PHONE_ONLY_LIBRARIES,
        { ...restrictLayers('features', ['navigation']), allowTypeImports: true },
      ],
    ),
    createLayerOverride('stores', [...getLayersAbove('stores'), 'ui']),
    createLayerOverride('core', getLayersAbove('core')),
    createLayerOverride('ui', [...LAYERS, 'native']),
    createLayerOverride(
      'native',
      LAYERS.filter(layer => layer !== 'core'),
      [],
    ),
  ],
};
