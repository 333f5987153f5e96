const {readdirSync} = require('node:fs');
const {join} = require('node:path');

const featureNames = readdirSync(join(__dirname, 'src/screens'));

const featureZones = featureNames.map(featureName => ({
  target: `./src/screens/${featureName}`,
  from: './src/screens',
  except: [`./${featureName}`],
  message: 'Move what two features need to components, hooks or utils.',
}));

// The other hooks read or change the server's data.
const COMPONENT_HOOK_NAMES = [
  'useAnnouncement',
  'useAsyncAction',
  'useCameraPermission',
  'useContentBottomInset',
  'useCurrentTime',
  'useIsAppActive',
  'useIsOnline',
  'useIsTextLarge',
  'useOpenUrl',
  'useReduceMotion',
  'useRefetchOnFocus',
];

const layerZones = [
  {target: ['./src', './App.jsx', './index.js'], from: ['./dev', './test', './e2e']},
  {
    target: ['./App.jsx', './src/!(services)/**', './src/services/!(native)/**'],
    from: './src/services/native',
    message: 'Read device services from useServices() or the thunk argument.',
  },
  {
    target: ['./src/components', './src/hooks', './src/services', './src/store', './src/utils'],
    from: './src/screens',
  },
  {target: ['./src/components', './src/utils'], from: ['./src/services/api', './src/store']},
  {
    target: './src/components',
    from: './src/hooks',
    except: COMPONENT_HOOK_NAMES.map(hookName => `./${hookName}.js`),
    message: 'A component receives its data as props.',
  },
];

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:react/jsx-runtime'],
  plugins: ['import'],
  parser: '@babel/eslint-parser',
  env: {es2022: true},
  ignorePatterns: ['android', 'ios', 'output', 'server', '*.d.ts'],
  settings: {
    'import/resolver': {node: {extensions: ['.js', '.jsx', '.mjs', '.ios.jsx', '.ios.js']}},
    'import/extensions': ['.js', '.jsx', '.mjs'],
    'import/ignore': ['node_modules'],
  },
  rules: {
    'import/default': 'error',
    'import/named': 'error',
    'import/no-duplicates': 'error',
    'import/no-restricted-paths': ['error', {zones: [...layerZones, ...featureZones]}],
    'import/no-unresolved': ['error', {ignore: ['^[^.]']}],
    'no-undef': 'error',
    'no-unused-vars': ['error', {ignoreRestSiblings: true}],
  },
  overrides: [
    {
      files: ['src/**', 'App.jsx', 'index.js'],
      rules: {
        'no-console': 'error',
        'no-restricted-globals': ['error', 'document', 'localStorage', 'navigator', 'window'],
        'no-restricted-imports': [
          'error',
          ...['outline', 'solid'].map(iconStyle => ({
            name: `react-native-heroicons/${iconStyle}`,
            message: 'Metro bundles every export. Import each icon from its own file.',
          })),
        ],
        'no-restricted-properties': [
          'error',
          ...['fromAsync', 'groupBy', 'toSorted'].map(property => ({
            property,
            message: 'Hermes does not implement it.',
          })),
        ],
        'no-restricted-syntax': [
          'error',
          {selector: "Literal[value='web']", message: 'The app has no web platform.'},
        ],
        'react-native/no-color-literals': 'error',
      },
    },
    {files: ['dev/**', 'e2e/**', 'test/**', './*.js', './*.mjs'], env: {node: true}},
    {files: ['dev/preview/**', 'e2e/**'], env: {browser: true}},
    {files: ['test/**'], env: {jest: true}},
  ],
};
