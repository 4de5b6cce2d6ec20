const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const NETWORK_MESSAGE = 'The app makes no network calls.';
const NETWORK_MEMBERS = [
  ...NETWORK_GLOBALS,
  'sendBeacon',
  'downloadFileAsync',
  'createDownloadTask',
  'createUploadTask',
  'upload',
  'getExpoPushTokenAsync',
  'getDevicePushTokenAsync',
];
const CLOCK_MESSAGE = 'Only src/device reads the system clock; use the Clock service.';

module.exports = defineConfig(
  globalIgnores([
    'android',
    'ios',
    'dist',
    '.expo',
    'coverage',
    'test-results',
    'dev/public/generated',
  ]),
  expoConfig,
  {
    // tsc and dependency-cruiser check imports; these rules would repeat that slowly.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
  },
  { files: ['*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['tests/**'],
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      // react-native-svg deprecates the x and y transform props, which also flags Rect's position.
      '@typescript-eslint/no-deprecated': ['error', { allow: ['x', 'y'] }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
    },
  },
  { files: ['tests/**/*.{ts,tsx}'], extends: [typescriptEslint.configs.recommended] },
  {
    files: ['index.ts', 'src/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...NETWORK_MEMBERS.map((property) => ({ property, message: NETWORK_MESSAGE })),
      ],
      'no-restricted-imports': [
        'error',
        {
          paths: [
            { name: 'expo/fetch', message: NETWORK_MESSAGE },
            { name: 'expo-file-system/legacy', message: NETWORK_MESSAGE },
            { name: 'expo-notifications', importNames: NETWORK_MEMBERS, message: NETWORK_MESSAGE },
            ...['date-fns', 'lucide-react-native'].map((name) => ({
              name,
              allowTypeImports: true,
              message: 'Metro does not tree-shake; import the single module.',
            })),
          ],
        },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/device/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'NewExpression[callee.name="Date"][arguments.length=0]',
          message: CLOCK_MESSAGE,
        },
        {
          selector: 'MemberExpression[object.name=/^(Date|performance)$/][property.name="now"]',
          message: CLOCK_MESSAGE,
        },
      ],
    },
  },
);
