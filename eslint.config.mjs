import javascript from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const HERMES_MESSAGE = 'Hermes does not provide this built-in.';
const MISSING_HERMES_GLOBALS = ['structuredClone', 'TextDecoder', 'crypto', 'document', 'window'];
const MISSING_HERMES_METHODS = ['toSorted', 'groupBy', 'withResolvers', 'fromAsync'];

export default typescript.config(
  { ignores: ['**/generated/', 'build/', 'ios/', 'server/', 'vendor/', 'test-results/'] },
  javascript.configs.recommended,
  typescript.configs.strict,
  reactHooks.configs.flat.recommended,
  {
    languageOptions: { globals: { ...globals.node, __DEV__: 'readonly' } },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  { files: ['**/*.{js,cjs}'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['{src,dev,modules,benchmarks,scripts}/**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/pageScripts/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...['URL', 'URLSearchParams'].map(name => ({
          name,
          message: "React Native's parser misreads hosts. Import whatwg-url-minimum.",
        })),
        ...['fetch', 'XMLHttpRequest', 'WebSocket'].map(name => ({
          name,
          message: 'Every request of the app goes through src/networking/createHttpClient.ts.',
        })),
        ...MISSING_HERMES_GLOBALS.map(name => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_HERMES_METHODS.map(property => ({ property, message: HERMES_MESSAGE })),
      ],
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message:
                'The root import bundles every icon. Import lucide-react-native/icons/<name>.',
            },
          ],
          patterns: [{ group: ['./*', '../*'], message: 'Use an absolute import (src/…).' }],
        },
      ],
    },
  },
  {
    files: ['test/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.browser } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['dev/**/*.js'], languageOptions: { globals: globals.browser } },
);
