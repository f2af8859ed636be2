const reactNativeConfig = require('@react-native/eslint-config/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

const NATIVE_PACKAGES = [
  '@react-native-async-storage/async-storage',
  '@react-native-community/netinfo',
  '@sayem314/react-native-keep-awake',
  'react-native-get-random-values',
  'react-native-keychain',
  'react-native-print',
  'react-native-share',
  'react-native-sqlite-storage',
  'react-native-webview',
];

const DEV_CODE = {
  regex: '^\\.[./]*/(dev|test)/',
  message: 'src/ must not import dev/ or test/.',
};
const NATIVE_CODE = {
  regex: `^(\\.[./]*/native/|(${NATIVE_PACKAGES.join('|')})($|/))`,
  allowTypeImports: true,
  message: 'Use the Services object; only entry points import src/native/.',
};
const ICON_INDEX = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import each icon from its own module; the index adds 3.6 MB.',
};
const UPPER_LAYERS = {
  regex: '^\\.[./]*/(features|navigation)/',
  message: 'Lower layers must not import features/ or navigation/.',
};
const OUTSIDE_DOMAIN = {
  regex: '^(react|\\.[./]*/(api|components|database|services|theme)/)',
  message: 'domain/ is pure TypeScript and imports no other layer.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': ['error', { patterns }],
    },
  };
}

const APP_PATTERNS = [DEV_CODE, NATIVE_CODE, ICON_INDEX];

module.exports = [
  {
    ignores: [
      'android/',
      'ios/',
      'server/',
      'build/',
      'test-results/',
      '**/*.generated.ts',
      'src/api/schema.d.ts',
    ],
  },
  ...reactNativeConfig,
  {
    files: ['**/*.{ts,tsx,mts}'],
    languageOptions: { parser: typescriptEslint.parser },
    rules: {
      // Theme colors and measured sizes are only known at render time.
      'react-native/no-inline-styles': 'off',
      // memo(function Name() {}) repeats the name for React's developer tools.
      '@typescript-eslint/no-shadow': 'off',
      'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
    },
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  restrictImports(['src/**/*.{ts,tsx}'], APP_PATTERNS),
  restrictImports(
    ['src/{api,components,database,services,theme}/**/*.{ts,tsx}'],
    [...APP_PATTERNS, UPPER_LAYERS],
  ),
  restrictImports(
    ['src/domain/**/*.ts'],
    [...APP_PATTERNS, UPPER_LAYERS, OUTSIDE_DOMAIN],
  ),
  restrictImports(['src/native/**/*.{ts,tsx}'], [DEV_CODE, UPPER_LAYERS]),
];
