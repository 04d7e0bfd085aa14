const { readdirSync } = require('node:fs');

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// A directory of src/ may import from its own tier and from later tiers only.
const IMPORT_TIERS = [
  ['navigation', 'screens'],
  ['components', 'widgets', 'scene'],
  ['store'],
  ['services', 'content'],
  ['utils', 'localization'],
  ['astronomy'],
];

const tierZones = IMPORT_TIERS.slice(1).map((directories, index) => ({
  target: directories.map((directory) => `./src/${directory}`),
  from: IMPORT_TIERS.slice(0, index + 1)
    .flat()
    .map((directory) => `./src/${directory}`),
}));

/** A subdirectory of `directory` may import from no other one, except for `sharedPaths`. */
function createFeatureZones(directory, sharedPaths) {
  return readdirSync(`${__dirname}/${directory}`, { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map(({ name }) => ({
      target: `${directory}/${name}`,
      from: directory,
      except: [...new Set([name, ...sharedPaths])],
    }));
}

const featureZones = [
  // Saved views have no screen of their own: Sky View and Explore mount these two components.
  ...createFeatureZones('./src/screens', [
    'savedViews/SaveViewButton.js',
    'savedViews/SavedViewList.js',
  ]),
  ...createFeatureZones('./src/widgets', ['parts']),
];

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.venv/', '**/.expo/', '**/.cache/', '**/generated/']),
  expoConfig,
  { rules: { 'import/named': 'error' } },
  {
    files: ['src/**/*.js', 'index.js'],
    ignores: ['**/*.test.js'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...tierZones,
            ...featureZones,
            { target: ['./src', './index.js'], from: ['./dev', './test'] },
          ],
        },
      ],
    },
  },
  {
    // Both rules report ordinary @react-three/fiber code.
    files: ['src/scene/**/*.js'],
    rules: { 'react/no-unknown-property': 'off', 'react-hooks/immutability': 'off' },
  },
  {
    files: ['**/*.test.js', 'test/**/*.js'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    files: ['**/*.config.js', 'scripts/**/*.js', 'e2e/**/*.js'],
    languageOptions: { globals: globals.node },
  },
]);
