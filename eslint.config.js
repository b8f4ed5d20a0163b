const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const PRODUCT_FILES = ['index.js', 'registerApp.js', 'app/**/*.js', 'components/**/*.js', 'lib/**/*.js'];

// From the highest layer to the lowest. A directory may import only from the layers below its own.
const LAYERS = [
  ['app'],
  ['components/shell'],
  [
    'components/auth',
    'components/guests',
    'components/overview',
    'components/scanner',
    'components/settings',
    'components/tours',
  ],
  ['components/checkIn', 'components/manifest', 'components/staff'],
  ['components/sync'],
  ['components/calendar', 'components/forms', 'components/guestParts', 'components/tourParts'],
  ['components/ui'],
  ['components/navigation.js'],
  ['lib/hooks/checkIn', 'lib/hooks/forms'],
  ['lib/hooks/tours'],
  ['lib/hooks/session'],
  ['lib/hooks/ui'],
  ['lib/session', 'lib/feedback'],
  ['lib/commands'],
  ['lib/sync'],
  ['lib/stores'],
  ['lib/api', 'lib/storage', 'lib/text'],
  ['lib/logging'],
  ['lib/domain', 'lib/theme'],
];

const layerZones = LAYERS.flatMap((layer, layerIndex) =>
  layer.map((directory) => ({
    target: directory,
    from: [...LAYERS.slice(0, layerIndex + 1).flat(), 'lib/device'].filter((other) => other !== directory),
    message: `${directory} may import only from lower layers; see LAYERS in eslint.config.js.`,
  })),
);

const importZones = [
  ...layerZones,
  {
    target: ['app', 'components', 'lib/hooks'],
    from: ['lib/api', 'lib/commands', 'lib/storage', 'lib/stores', 'lib/sync'],
    message: 'React code reaches commands and stores only through useSession or useServices.',
  },
  { target: 'lib/text', from: 'lib/theme', message: 'lib/text may import only from lib/domain.' },
  { target: 'lib/device', from: LAYERS.flat(), message: 'lib/device may import only native modules.' },
  { target: '.', from: ['dev', 'tests', 'e2e'], message: 'The product must not import development code.' },
];

// Node and Chromium implement these, so no test would fail while the phone throws.
const HERMES_MESSAGE = 'Hermes does not implement it.';
const PROPERTIES_MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Iterator' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'Segmenter' },
];
const ITERATOR_HELPER_SELECTOR = [
  'MemberExpression',
  '[property.name=/^(drop|every|filter|find|flatMap|forEach|map|reduce|some|take|toArray)$/]',
  '[object.callee.property.name=/^(entries|keys|matchAll|values)$/]',
  '[object.callee.object.name!="Object"]',
].join('');

const SPACING_LITERAL_SELECTOR =
  'Property[key.name=/^(padding|margin|gap$|rowGap$|columnGap$)/]:matches([value.value>0], [value.argument.value>0])';

// Metro does not tree-shake, so importing one of these indexes would bundle the whole package.
const PACKAGE_INDEXES = [
  { name: 'date-fns', message: 'Import one function, such as date-fns/addDays.' },
  {
    name: '@expo-google-fonts/manrope',
    message: 'Import one weight, such as @expo-google-fonts/manrope/700Bold.',
  },
];

const ROUTER_EXPORTS = {
  name: 'expo-router',
  importNames: ['Link', 'Redirect', 'router', 'useRouter'],
  message: 'Navigate through components/navigation.js.',
};

module.exports = defineConfig([
  globalIgnores([
    'android',
    'ios',
    'coverage',
    'dist',
    'server',
    'test-results',
    '**/.expo',
    'lib/api/schema.d.ts',
  ]),
  expoConfig,
  // This rule parses every imported package, which takes a third of the run.
  { rules: { 'import/namespace': 'off' } },
  {
    files: PRODUCT_FILES,
    ignores: ['**/*.test.js'],
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      'import/no-extraneous-dependencies': ['error', { devDependencies: false }],
      'no-restricted-imports': ['error', { paths: [...PACKAGE_INDEXES, ROUTER_EXPORTS] }],
      'no-restricted-properties': [
        'error',
        ...PROPERTIES_MISSING_IN_HERMES.map((restriction) => ({ ...restriction, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: ITERATOR_HELPER_SELECTOR,
          message: 'Hermes has no iterator helpers; spread into an array.',
        },
        { selector: SPACING_LITERAL_SELECTOR, message: 'Use a step of SPACING from lib/theme.' },
      ],
    },
  },
  {
    files: ['components/navigation.js'],
    rules: { 'no-restricted-imports': ['error', { paths: PACKAGE_INDEXES }] },
  },
  {
    files: ['**/*.config.js', 'e2e/**/*.js', 'plugins/**/*.js', 'scripts/**/*.js'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['**/*.test.js', 'tests/**/*.js'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    // The `use` parameter of a Playwright fixture is not React's hook.
    files: ['e2e/**/*.js'],
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
]);
