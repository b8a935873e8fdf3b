const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

// A layer may import only from the layers after it.
const layers = ['dev', 'app', 'components', 'hooks', 'stores', 'lib', 'i18n', 'constants', 'supabase'];
const zones = [
  ...layers.slice(1).map((target, index) => ({ target, from: layers.slice(0, index + 1) })),
  { target: 'components/ui', from: ['hooks', 'stores', 'lib'] },
  { target: 'components/ui', from: 'components', except: ['./ui'] },
  { target: layers.slice(1, -1), from: 'supabase', except: ['./functions/_shared'] },
  { target: layers.slice(1, -1), from: 'supabase/functions/_shared/server' },
];
const barrels = [
  { name: 'lucide-react-native', allowTypeImports: true, message: 'Import lucide-react-native/icons/NAME.' },
  { name: 'date-fns', message: 'Import date-fns/NAME.' },
];

// What a browser has and a phone lacks. The types allow both, since the web twins share them.
const webGlobals = 'window document navigator location localStorage crypto Blob Notification AudioContext';
const notOnPhones = [
  ...[
    'PluralRules',
    'RelativeTimeFormat',
    'ListFormat',
    'Segmenter',
    'DisplayNames',
    'DurationFormat',
    'Locale',
  ].map((property) => ({ object: 'Intl', property })),
  ...['toSorted', 'fromAsync', 'throwIfAborted'].map((property) => ({ property })),
  { object: 'AbortSignal' },
];

module.exports = defineConfig([
  { ignores: ['.cache', '.expo', 'dist', 'android', 'ios'] },
  expo,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones }],
      'no-restricted-imports': ['error', { paths: barrels }],
    },
  },
  {
    files: [...layers.slice(1, -1), 'supabase/functions/_shared'].map((layer) => `${layer}/**`),
    ignores: ['**/*.{web,test}.*', '**/_shared/server/**'],
    rules: {
      'no-restricted-globals': ['error', ...webGlobals.split(' ')],
      'no-restricted-properties': ['error', ...notOnPhones],
    },
  },
  { files: ['lib/**'], rules: { 'no-restricted-imports': ['error', { paths: [...barrels, 'react'] }] } },
  // `await using` holds a server that a test may never name again.
  {
    files: ['**/*.deno.test.ts'],
    rules: { '@typescript-eslint/no-unused-vars': ['error', { varsIgnorePattern: '^_', args: 'none' }] },
  },
  { files: ['**/*.test.{ts,tsx}'], rules: { 'import/no-restricted-paths': 'off' } },
  // Deno resolves these imports through deno.json, and checks them itself.
  { files: ['supabase/**'], rules: { 'import/no-unresolved': 'off' } },
  { files: ['dev/jest/**/*.js'], languageOptions: { globals: { jest: 'readonly' } } },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
