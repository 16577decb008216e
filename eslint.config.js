import expo from 'eslint-config-expo/flat.js'
import { defineConfig, globalIgnores } from 'eslint/config'

const TESTS = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**']

/** Each folder, with those that it may not import. */
const IMPORT_BANS = {
  domain: ['server', 'mobile', 'content', 'dev'],
  content: ['server', 'mobile', 'dev'],
  server: ['mobile', 'dev'],
  mobile: ['server', 'content', 'dev'],
  'server/src/models': ['server/src/services', 'server/src/routes'],
  'server/src/services': ['server/src/routes'],
  'mobile/src/api': ['mobile/src/hooks', 'mobile/src/components', 'mobile/src/screens'],
  'mobile/src/hooks': ['mobile/src/screens'],
  'mobile/src/components': ['mobile/src/screens'],
}

const message = 'Hermes, which runs the phone app, does not have this.'
const HERMES_LACKS = [
  ...[
    'toSorted',
    'groupBy',
    'fromAsync',
    'symmetricDifference',
    'isSubsetOf',
    'isSupersetOf',
    'isDisjointFrom',
  ].map((property) => ({ property, message })),
  ...['Segmenter', 'RelativeTimeFormat', 'PluralRules', 'ListFormat', 'DisplayNames', 'Locale'].map(
    (property) => ({ object: 'Intl', property, message }),
  ),
]

export default defineConfig([
  globalIgnores([
    '**/dist',
    '**/.data',
    '**/.expo',
    'content/native',
    'content/out',
    'test-results',
    'playwright-report',
  ]),
  expo,
  {
    languageOptions: { globals: { __dirname: 'readonly', Buffer: 'readonly', jest: 'readonly' } },
    rules: {
      // tsc checks these, and faster.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      '@typescript-eslint/no-redeclare': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: Object.entries(IMPORT_BANS).map(([target, from]) => ({ target, from })),
        },
      ],
    },
  },
  {
    files: ['{domain,mobile}/src/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-properties': ['error', ...HERMES_LACKS],
      'no-restricted-globals': [
        'error',
        { name: 'crypto', message },
        'window',
        'document',
        'navigator',
        'localStorage',
      ],
    },
  },
  {
    files: ['mobile/src/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'Program[body.0.directive!="use no memo"] ImportSpecifier[imported.name=/^use(FormState|Watch|FieldArray)$/]',
          message:
            "A form changes these objects in place, which React Compiler cannot see. Begin the file with 'use no memo'.",
        },
      ],
    },
  },
  { files: ['**/*.web.{ts,tsx}'], rules: { 'no-restricted-globals': 'off' } },
  {
    files: ['{domain,server,mobile,content}/src/**'],
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns: ['@saoek/dev', '@saoek/dev/*'] }] },
  },
  {
    // Expo's and React's rules have no meaning outside the app.
    ignores: ['mobile/**'],
    rules: {
      'expo/no-dynamic-env-var': 'off',
      'expo/no-env-var-destructuring': 'off',
      'react-hooks/rules-of-hooks': 'off',
    },
  },
])
