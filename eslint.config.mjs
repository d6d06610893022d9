import checkFile from 'eslint-plugin-check-file'
import reactHooks from 'eslint-plugin-react-hooks'
import groupBy from 'lodash/groupBy.js'

// The preset calls Object.groupBy as it loads, and Node 20 has none.
Object.groupBy ??= (items, keyOf) => groupBy([...items], keyOf)
const { default: antfu } = await import('@antfu/eslint-config')

const tests = ['**/*.test.{ts,tsx}', 'e2e/**', 'test/**']

function forbidImports(files, regex, message) {
  const rules = { 'no-restricted-imports': ['error', { patterns: [{ regex, message }] }] }
  return { files: [files], ignores: tests, rules }
}

/** Keeps React, I/O and the clock out of a folder and its subfolders. */
function pure(folder, others) {
  const allowed = [...others, 'date-fns/', 'lodash/']
  const message = `${folder}/ is pure. It imports only its own files and ${allowed.join(', ')}.`
  const clock = { object: 'Date', property: 'now', message: 'Take `now` as an argument.' }
  return [
    forbidImports(`src/${folder}/**`, `^(?!\\.\\.?/\\w|${allowed.join('|')})`, message),
    forbidImports(`src/${folder}/*`, `^(?!\\./\\w|${allowed.join('|')})`, message),
    { files: [`src/${folder}/**`], ignores: tests, rules: { 'no-restricted-properties': ['error', clock] } },
  ]
}

export default antfu(
  {
    typescript: true,
    react: true,
    isInEditor: false,
    markdown: false,
    ignores: ['test/fixtures/*.json'],
  },
  {
    files: ['**/*.{ts,tsx,js,mjs}'],
    rules: {
      'complexity': ['error', 12],
      'max-lines': ['error', { max: 250, skipBlankLines: true, skipComments: true }],
      'max-lines-per-function': ['error', { max: 80, skipBlankLines: true, skipComments: true }],
      'max-params': ['error', 4],
      'style/max-len': ['error', { code: 120 }],
      'node/prefer-global/process': 'off',
      'node/prefer-global/buffer': 'off',
      'style/jsx-one-expression-per-line': ['error', { allow: 'single-line' }],
      'perfectionist/sort-imports': [
        'error',
        {
          type: 'natural',
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index'], 'side-effect', 'type'],
          internalPattern: ['^@/'],
          newlinesBetween: 1,
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      'ts/no-explicit-any': 'error',
      'ts/explicit-function-return-type': ['error', { allowExpressions: true }],
      'ts/no-use-before-define': ['error', { functions: true, variables: false }],
    },
  },
  {
    // The React Compiler leaves what it cannot compile unmemoised, without a word.
    files: ['src/**/*.{ts,tsx}'],
    ignores: tests,
    plugins: { 'react-hooks': reactHooks },
    rules: {
      ...reactHooks.configs['recommended-latest'].rules,
      'react-hooks/todo': 'error',
      'react-hooks/hooks': 'error',
      'react-hooks/invariant': 'error',
      'react-hooks/syntax': 'error',
      'react-hooks/rule-suppression': 'error',
    },
  },
  {
    // Health data is never logged or sent.
    files: ['src/**/*.{ts,tsx}'],
    rules: {
      'no-console': ['error', { allow: ['assert'] }],
      'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest', 'WebSocket'],
    },
  },
  {
    files: ['src/lib/failure-log.ts'],
    rules: { 'no-console': ['error', { allow: ['warn'] }] },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/app/**'],
    plugins: { 'check-file': checkFile },
    rules: {
      'check-file/filename-naming-convention': ['error', { '**/*': 'KEBAB_CASE' }, { ignoreMiddleExtensions: true }],
    },
  },
  ...pure('core', []),
  ...pure('report', ['@/core/']),
  ...pure('drawing', ['@/core/', '@/report/', '@/theme/palette', '@/theme/metrics']),
  forbidImports('src/health/**', '^@/(stores|hooks|components|report)/', 'Data flows from the readers, never back.'),
  forbidImports('src/components/ui/**', '^(@/components|\\.\\.)/', 'The other components use ui/, never the reverse.'),
  forbidImports('src/lib/**', '^@/(stores|hooks|components)/', 'The app uses these wrappers, never the reverse.'),
  {
    files: ['src/{components,providers}/**/*.tsx'],
    ignores: tests,
    rules: {
      'no-restricted-properties': ['error', { object: 'StyleSheet', message: 'Use schemeStyles.' }],
    },
  },
  {
    files: ['src/app/**'],
    rules: { 'react-refresh/only-export-components': 'off' },
  },
  {
    files: ['scripts/**', 'bench/**'],
    rules: { 'no-console': 'off', 'antfu/no-top-level-await': 'off' },
  },
  {
    files: tests,
    languageOptions: { globals: { jest: 'readonly' } },
    rules: { 'max-lines-per-function': 'off', 'max-params': 'off', 'ts/no-require-imports': 'off' },
  },
)
