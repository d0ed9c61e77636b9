import js from '@eslint/js';
import i18next from 'eslint-plugin-i18next';
import hooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import ts from 'typescript-eslint';

const forbidImports = (group, message) => ({ 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] });
const tests = ['**/*.test.{ts,tsx}'];

export default ts.config(
  { ignores: ['**/dist', 'app/ios', 'app/android', 'test-results'] },
  js.configs.recommended,
  ts.configs.strict,
  { rules: { '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }] } },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: ['app/*.config.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: ['app/public/*.js'], languageOptions: { globals: globals.serviceworker } },
  {
    files: ['core/src/**'],
    ignores: tests,
    rules: forbidImports(['node:*', 'react*', '@pilates/*', '**/server/**', '**/app/**'], 'Core knows no platform.'),
  },
  {
    files: ['server/src/**'],
    ignores: tests,
    rules: forbidImports(['react*', '@pilates/app', '**/app/**'], 'Imports point only toward core.'),
  },
  {
    files: ['app/src/**'],
    ignores: tests,
    plugins: { i18next, 'react-hooks': hooks },
    rules: {
      ...forbidImports(['node:*', '@pilates/server', '**/server/**'], 'Imports point only toward core.'),
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': { include: ['label', 'title', 'subtitle', 'message', 'hint', 'placeholder', 'aria-label'] },
          callees: { exclude: ['.*'] },
          'object-properties': { include: ['label', 'title', 'message'] },
        },
      ],
    },
  },
  {
    // `lib` in tsconfig keeps out the newer built-ins that Hermes lacks. These are the older ones.
    files: ['core/src/**', 'app/src/**'],
    ignores: [...tests, '**/*.web.{ts,tsx}'],
    rules: {
      'no-restricted-globals': ['error', 'crypto', 'Temporal', 'Iterator'],
      'no-restricted-syntax': [
        'error',
        ...[
          'MemberExpression[object.name="Intl"][property.name!=/^(Collator|NumberFormat|DateTimeFormat)$/]',
          'MemberExpression[property.name=/^(formatRange|toSorted|fromAsync)$/]',
          'Literal[regex.flags=/v/]',
        ].map((selector) => ({ selector, message: 'Hermes does not have this.' })),
      ],
    },
  },
);
