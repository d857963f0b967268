import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];

const COLOUR = String.raw`/^(#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$|(rgb|hsl)a?\()/i`;
const useAToken = 'Take colours from constants/theme.ts.';

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    'mobile/{android,ios}/',
    'data/',
    '{test-results,playwright-report}/',
  ]),
  { files: ['**/*.{js,ts,tsx}'], extends: [typescript.configs.recommended] },
  {
    files: ['mobile/**/*.{js,ts,tsx}'],
    extends: [expo],
    rules: {
      // The compiler checks all of these, and far faster.
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-duplicates': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      // These are for class components and JavaScript, and each walks every file again.
      'react/display-name': 'off',
      'react/no-direct-mutation-state': 'off',
      'react/require-render-return': 'off',
    },
  },
  {
    files: ['**/*.{js,ts,tsx}'],
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      eqeqeq: ['error', 'smart'],
      'max-lines': ['error', 300],
      'no-unused-vars': 'off',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['mobile/**/*.{ts,tsx}'],
    ignores: [...TESTS, 'mobile/constants/theme.ts', 'mobile/app.config.ts', 'mobile/scripts/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: `Literal[value=${COLOUR}]`, message: useAToken },
        { selector: `TemplateElement[value.raw=${COLOUR}]`, message: useAToken },
      ],
    },
  },
  {
    // Metro, Babel and Jest read these as CommonJS.
    files: ['mobile/**/*.js'],
    rules: { '@typescript-eslint/no-require-imports': 'off', 'no-undef': 'off' },
  },
  { files: TESTS, rules: { 'max-lines': 'off', '@typescript-eslint/no-require-imports': 'off' } },
);
