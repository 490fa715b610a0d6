const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];

// A layer can import its own directories and those of later layers.
const LAYERS = [
  ['screens'],
  ['components', 'hooks'],
  ['store', 'services'],
  ['db', 'api', 'adapters'],
  ['domain'],
].map((directories) => directories.map((directory) => `./src/${directory}`));

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
}));

module.exports = defineConfig([
  globalIgnores(['dist', '.expo', '.cache', 'test-results', 'src/domain/contract.gen.ts']),
  expoConfig,
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-empty': 'error',
      'import/order': [
        'error',
        {
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
        },
      ],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: ['./src', './index.ts'], from: './dev' },
            {
              target: ['./src/screens', './src/components', './src/hooks'],
              from: ['./src/db', './src/adapters/expo'],
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/{domain,db,api,services,store}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['react', 'react-*', '@react-*/*', 'expo', 'expo-*', '@expo/*'],
              message: 'This layer reaches the device through src/adapters/types.ts only.',
            },
          ],
        },
      ],
    },
  },
]);
