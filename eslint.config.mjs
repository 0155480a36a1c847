import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import {defineConfig, globalIgnores} from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const BASE_LAYERS = ['ledger', 'services', 'constants', 'i18n', 'utils'];

/** Each directory of src, with the other directories that it may import. */
const ALLOWED_IMPORTS = {
  ledger: [],
  services: ['ledger'],
  storage: ['ledger', 'services'],
  store: ['ledger', 'services'],
  native: ['ledger', 'services', 'storage'],
  constants: ['ledger'],
  utils: ['ledger', 'constants'],
  i18n: ['ledger', 'constants', 'utils'],
  context: [...BASE_LAYERS, 'store'],
  components: [...BASE_LAYERS, 'context'],
  hooks: [...BASE_LAYERS, 'store', 'context', 'components'],
  screens: [...BASE_LAYERS, 'store', 'context', 'components', 'hooks'],
  navigation: [...BASE_LAYERS, 'store', 'context', 'components', 'hooks', 'screens'],
};
const LAYERS = Object.keys(ALLOWED_IMPORTS);
const LAYERS_WITHOUT_REACT = ['ledger', 'storage', 'store'];

const UNSHIPPED_IMPORTS = {
  regex: '^(\\.\\.?/)+(bench|dev|test)/|^react-(dom|native-web)',
  message: 'Shipped code does not import preview, test or benchmark code.',
};
const DEVICE_IMPORTS = {
  group: [
    '@dr.pogodin/react-native-fs',
    '@react-native-async-storage/async-storage',
    '@react-native-community/datetimepicker',
    '@react-native-documents/picker',
    'react-native-get-random-values',
    'react-native-localize',
    'react-native-modal-datetime-picker',
    'uuid',
  ],
  message: 'Only src/native imports device libraries. Use Services.',
};
const SHARE_IMPORT = {regex: '^react-native$', importNames: ['Share'], message: 'Use FileGateway.'};
const REACT_IMPORTS = {regex: '^@?react|^zustand$', message: 'This layer does not use React.'};
const SOURCE_IMPORTS = [
  UNSHIPPED_IMPORTS,
  {regex: `^(\\.\\./)+(src/)?(${LAYERS.join('|')})/`, message: 'Use an alias across layers.'},
  {regex: '^(\\.\\./)+\\w+Screen/', message: 'A screen does not import another screen.'},
  {regex: '^react-native$', importNames: ['Alert'], message: "Use the app's dialogs."},
  {regex: '^react-native$', importNames: ['InputAccessoryView'], message: 'It is iOS-only.'},
];

const ABSENT_FROM_HERMES = 'Hermes does not implement this API on both platforms.';
const RESTRICTED_GLOBALS = ['crypto', 'structuredClone', 'TextDecoder'];
const RESTRICTED_PROPERTIES = [
  {property: 'toSorted', message: ABSENT_FROM_HERMES},
  {object: 'Object', property: 'groupBy', message: ABSENT_FROM_HERMES},
  {object: 'Map', property: 'groupBy', message: ABSENT_FROM_HERMES},
  {object: 'Intl', property: 'RelativeTimeFormat', message: ABSENT_FROM_HERMES},
  {object: 'Intl', property: 'Segmenter', message: ABSENT_FROM_HERMES},
  {object: 'Dimensions', property: 'get', message: 'Use useWindowDimensions, which updates.'},
];
const RESTRICTED_SYNTAX = Object.entries({
  'Property[key.name="signDisplay"]': ABSENT_FROM_HERMES,
  'Property[key.name="notation"][value.value="compact"]': ABSENT_FROM_HERMES,
  'Property[key.name="elevation"]': 'elevation draws square shadows. Use boxShadow.',
  'JSXAttribute[name.name="maxLength"]': 'maxLength breaks Japanese input. Validate on Save.',
  'JSXAttribute[name.name="adjustsFontSizeToFit"]': 'The layout must fit without this prop.',
  'ExportDefaultDeclaration, ExportSpecifier[exported.name="default"]': 'Use a named export.',
  'Literal[value="web"], Property[key.name="web"]': 'Shipped code has no web platform branch.',
}).map(([selector, message]) => ({selector, message}));

function restrictImports(files, patterns) {
  return {files, rules: {'no-restricted-imports': ['error', {patterns}]}};
}

function restrictLayerImports(layer) {
  const forbiddenLayers = LAYERS.filter(name => ![layer, ...ALLOWED_IMPORTS[layer]].includes(name));
  const patterns = [
    ...SOURCE_IMPORTS,
    {regex: `^@(${forbiddenLayers.join('|')})/`, message: `src/${layer} may not use this layer.`},
    {regex: `^@${layer}/`, message: 'Use a relative path inside a layer.'},
    ...(layer === 'native' ? [] : [DEVICE_IMPORTS, SHARE_IMPORT]),
    ...(LAYERS_WITHOUT_REACT.includes(layer) ? [REACT_IMPORTS] : []),
  ];
  return restrictImports([`src/${layer}/**`], patterns);
}

export default defineConfig(
  globalIgnores(['android', 'build', 'coverage', 'ios', 'test-results', 'vendor']),
  js.configs.recommended,
  {rules: {curly: 'error', eqeqeq: 'error'}},
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: {globals: globals.node, parserOptions: {ecmaFeatures: {jsx: true}}},
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommended, reactHooks.configs.flat.recommended],
    rules: {'@typescript-eslint/no-unused-vars': ['error', {ignoreRestSiblings: true}]},
  },
  {
    files: ['App.tsx', 'index.js', 'src/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...RESTRICTED_GLOBALS.map(name => ({name, message: ABSENT_FROM_HERMES})),
      ],
      'no-restricted-properties': ['error', ...RESTRICTED_PROPERTIES],
      'no-restricted-syntax': ['error', ...RESTRICTED_SYNTAX],
    },
  },
  {
    files: ['*.web.*', 'src/**/*.web.*'],
    rules: {'no-restricted-syntax': ['error', {selector: 'Program', message: 'No .web files.'}]},
  },
  restrictImports(['index.js'], [UNSHIPPED_IMPORTS, DEVICE_IMPORTS]),
  restrictImports(
    ['App.tsx'],
    [
      ...SOURCE_IMPORTS,
      DEVICE_IMPORTS,
      SHARE_IMPORT,
      {regex: '^@native/', message: 'Use Services.'},
    ],
  ),
  LAYERS.map(restrictLayerImports),
);
