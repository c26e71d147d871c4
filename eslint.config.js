const reactNativeConfig = require('@react-native/eslint-config/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx', 'test/**', 'e2e/**'];

const NATIVE_ONLY_PACKAGES = [
  '@10play/*',
  '@dr.pogodin/*',
  '@react-native-community/*',
  '@react-native-documents/*',
  '@react-native-firebase/*',
  'react-native-bootsplash',
  'react-native-device-info',
  'react-native-haptic-feedback',
  'react-native-html-to-pdf',
  'react-native-keychain',
  'react-native-mmkv',
  'react-native-permissions',
  'react-native-print',
  'react-native-share',
  'react-native-vision-camera*',
  'react-native-webview',
];

// Imports run one way: screens → components, hooks → store → services → domain.
const FORBIDDEN_DIRECTORIES_BY_LAYER = {
  navigation: [],
  screens: [],
  components: ['screens'],
  hooks: ['screens'],
  store: ['screens', 'components', 'hooks', 'navigation'],
  services: ['screens', 'components', 'hooks', 'navigation', 'store'],
  printing: ['screens', 'components', 'hooks', 'navigation', 'store', 'services'],
  domain: ['screens', 'components', 'hooks', 'navigation', 'store', 'services', 'platform'],
};
const LAYERS_WITHOUT_REACT = ['store', 'services', 'printing', 'domain'];

function buildLayerConfig([layer, forbiddenDirectories]) {
  const directories = [...forbiddenDirectories, 'dev', 'test', 'platform/native'];
  const reactPackages = LAYERS_WITHOUT_REACT.includes(layer) ? ['react', 'react-native'] : [];
  return {
    files: [`src/${layer}/**`],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: reactPackages,
          patterns: [
            { group: NATIVE_ONLY_PACKAGES, message: 'Use an interface from src/platform.' },
            {
              regex: `^(\\.\\./)+(${directories.join('|')})/`,
              message: `src/${layer} must not import from ${directories.join(', ')}.`,
            },
          ],
        },
      ],
    },
  };
}

module.exports = [
  { ignores: ['android/', 'ios/', 'server/', 'e2e/output/', 'src/services/generated/'] },
  ...reactNativeConfig,
  {
    rules: {
      // `void promise` marks a promise that is deliberately not awaited.
      'no-void': 'off',
      'react-native/no-color-literals': 'error',
      'react-native/no-inline-styles': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'dev/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parser: typescriptEslint.parser, parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unnecessary-type-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      'no-empty': 'error',
    },
  },
  ...Object.entries(FORBIDDEN_DIRECTORIES_BY_LAYER).map(buildLayerConfig),
];
