const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const TESTS = ['**/*.test.{ts,tsx}', '**/*.contract.ts', 'src/testing/phone/**', 'e2e/**'];

const ban = (group, message) => ({ group, message });
const EVERYWHERE = {
  patterns: [
    ban(['**/testing/**'], 'Fakes stay out of shipped builds.'),
    ban(['kysely/migration'], 'It breaks the Hermes compile.'),
  ],
  paths: [
    {
      name: 'lucide-react-native',
      allowTypeImports: true,
      message: 'Import each icon from lucide-react-native/icons/NAME.',
    },
    {
      name: 'fflate',
      importNames: [
        'zip',
        'unzip',
        'gzip',
        'gunzip',
        'deflate',
        'inflate',
        'AsyncZipDeflate',
        'AsyncUnzipInflate',
      ],
      message: 'These need a Worker, which Hermes lacks.',
    },
  ],
};

/** Imports run one way: app, then features, then ui and core. platform implements what core declares. */
function layer(folder, patterns, paths = []) {
  return {
    files: [`src/${folder}/**`],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [...EVERYWHERE.patterns, ...patterns], paths: [...EVERYWHERE.paths, ...paths] },
      ],
    },
  };
}

const notOnHermes = (property, object) => ({ object, property, message: 'Hermes lacks it.' });

module.exports = defineConfig([
  { ignores: ['dist/', '.tools/', '.expo/', 'android/', 'ios/', 'test-results/', '**/scratch-*'] },
  expo,
  {
    // tsc and the bundler check these, and far faster.
    rules: Object.fromEntries(
      [
        'no-unresolved',
        'namespace',
        'named',
        'default',
        'export',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { varsIgnorePattern: '^_', argsIgnorePattern: '^_' }],
    },
  },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  { files: TESTS, rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  {
    files: ['src/**'],
    ignores: [...TESTS, 'src/testing/**', '**/*.web.{ts,tsx}'],
    rules: {
      'no-restricted-globals': ['error', 'crypto', 'Worker', 'Buffer', 'document', 'localStorage'],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'toHuman', 'toRelative', 'toRelativeCalendar'].map((name) => notOnHermes(name)),
        ...['PluralRules', 'RelativeTimeFormat', 'Segmenter', 'ListFormat'].map((name) =>
          notOnHermes(name, 'Intl'),
        ),
        notOnHermes('groupBy', 'Object'),
        notOnHermes('groupBy', 'Map'),
        {
          object: 'router',
          property: 'push',
          message: 'Use navigate, so that a double tap opens one screen.',
        },
      ],
    },
  },
  layer('core', [
    ban(['react', 'react-*', 'expo', 'expo-*', 'zustand', 'node:*'], 'The core runs anywhere.'),
    ban(
      ['@/*', '**/ui/**', '**/features/**', '**/platform/**'],
      'The core imports only itself, by relative paths.',
    ),
  ]),
  layer('platform', [ban(['**/ui/**', '**/features/**', '**/app/**'], 'Adapters know only the core.')]),
  layer('ui', [
    ban(
      ['**/features/**', '**/app/**', '@/core/{store,commands,queries}/*'],
      'Controls know nothing of the journal’s records.',
    ),
  ]),
  layer(
    'features',
    [ban(['@/app/*'], 'Routes import features.'), ban(['kysely'], 'SQL belongs in core/queries.')],
    [
      {
        name: 'react-native',
        importNames: ['Text', 'Pressable', 'TextInput', 'TouchableOpacity', 'Alert', 'Button'],
        message: 'Use the control in @/ui, which needs a label and follows the theme.',
      },
    ],
  ),
  layer('app', [ban(['@/core/*', '@/platform/*'], 'A route names a screen, and no more.')]),
]);
