import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const MISSING_IN_HERMES = 'is not implemented in Hermes, although Node and Chromium have it.';
const MISSING_GLOBALS = ['Buffer', 'crypto', 'window', 'document', 'localStorage', 'navigator'];
const MISSING_INTL_CLASSES = ['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'Locale'];

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '.data/', 'screenshots/', 'apps/mobile/android/', 'apps/mobile/ios/']),
  js.configs.recommended,
  {
    files: ['apps/mobile/**/*.js'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly', process: 'readonly' } },
  },
  {
    files: ['**/*.{ts,mts,tsx}'],
    extends: [typescriptEslint.configs.strictTypeChecked, typescriptEslint.configs.stylisticTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
      '@typescript-eslint/no-import-type-side-effects': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true, allowNullish: true }],
      '@typescript-eslint/switch-exhaustiveness-check': ['error', { considerDefaultExhaustiveForUnions: true }],
    },
  },
  {
    files: ['apps/mobile/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['apps/mobile/src/**', 'packages/domain/src/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...MISSING_GLOBALS.map((name) => ({ name, message: `${name} ${MISSING_IN_HERMES}` })),
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_INTL_CLASSES.map((property) => ({
          object: 'Intl',
          property,
          message: `Intl.${property} ${MISSING_IN_HERMES}`,
        })),
        { property: 'toSorted', message: `Array.prototype.toSorted ${MISSING_IN_HERMES}` },
      ],
    },
  },
  {
    files: ['**/test/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      // Asymmetric matchers such as `expect.any` are typed as `any`.
      '@typescript-eslint/no-unsafe-assignment': 'off',
    },
  },
);
