/** Lint rules, including the import direction described in docs/architecture.md. */
const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const PURE_DIRECTORIES = [
  'src/blot',
  'src/drawing',
  'src/calendar',
  'src/colour',
  'src/scheduling',
  'src/text',
  'src/theme',
];
const FEATURE_DIRECTORIES = [
  'src/rendering',
  'src/storage',
  'src/sharing',
  'src/sync',
  'src/reminders',
  'src/billing',
  'src/widgetTimeline',
  'src/runtime',
];
const VIEW_DIRECTORIES = ['src/components', 'src/context', 'src/hooks'];
const NATIVE_DIRECTORIES = ['src/native', 'modules', 'widgets'];
const APP_PATHS = ['index.js', 'App.js', 'screens', 'src', 'modules', 'plugins', 'widgets'];
const STATEFUL_DIRECTORIES = FEATURE_DIRECTORIES.filter((path) => path !== 'src/rendering');

const importZones = [
  { target: APP_PATHS, from: ['dev', 'test', 'bench'] },
  { target: 'src', from: ['screens', 'App.js'] },
  {
    target: [...PURE_DIRECTORIES, ...FEATURE_DIRECTORIES, ...NATIVE_DIRECTORIES],
    from: VIEW_DIRECTORIES,
  },
  { target: PURE_DIRECTORIES, from: FEATURE_DIRECTORIES },
  { target: 'src/rendering', from: STATEFUL_DIRECTORIES },
  { target: STATEFUL_DIRECTORIES.filter((path) => path !== 'src/runtime'), from: 'src/runtime' },
  {
    target: ['App.js', 'screens', ...VIEW_DIRECTORIES, ...FEATURE_DIRECTORIES, ...PURE_DIRECTORIES],
    from: NATIVE_DIRECTORIES,
    message: 'Only an entry point imports the real adapters; use the services object.',
  },
  {
    target: ['screens', 'src/components'],
    from: [...STATEFUL_DIRECTORIES, 'src/context/RuntimeContext.jsx'],
    message: 'Screens and components reach state and services through src/hooks.',
  },
];

const iconBarrel = {
  name: 'lucide-react-native',
  message: "Import from 'lucide-react-native/icons/<name>': the barrel adds 2.6 MB.",
};

function restrictPackages(directories, regex, message) {
  return {
    files: directories.map((directory) => `${directory}/**`),
    rules: { 'no-restricted-imports': ['error', { patterns: [{ regex, message }] }] },
  };
}

module.exports = defineConfig([
  { ignores: ['ios/', 'android/', 'dist/', 'output/', 'dev/public/', '**/.expo/'] },
  expoConfig,
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-restricted-imports': ['error', { paths: [iconBarrel] }],
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      'prefer-const': 'error',
    },
  },
  {
    files: ['App.js', 'index.js', '{screens,src,widgets}/**'],
    rules: {
      'no-restricted-globals': ['error', '__DEV__', 'process', 'document', 'Intl'],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks Array.prototype.toSorted.' },
        { object: 'Alert', property: 'alert', message: 'Use a toast or ConfirmDialog.' },
      ],
    },
  },
  restrictPackages(
    PURE_DIRECTORIES,
    '^(react|expo|@react|@expo/|@shopify|@gorhom|lucide|zustand$)',
    'Pure modules import no platform package.',
  ),
  restrictPackages(
    FEATURE_DIRECTORIES,
    '^(react$|zustand$|@react-navigation|@gorhom|lucide)',
    'Feature modules contain no React.',
  ),
  {
    files: ['*.config.js', '{dev,test,bench,plugins,.ci}/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
]);
