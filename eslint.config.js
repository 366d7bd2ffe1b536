const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'e2e/**'];
const LAYERS = ['core', 'data', 'state', 'features', 'ui', 'lib', 'server', 'dev'];
const PLATFORM_PACKAGES = ['react', 'react-*', 'expo', 'expo-*', '@expo/*', '@react-native*'];

function restrictImports(files, allowedLayers, forbiddenPackages = []) {
  const forbiddenLayers = LAYERS.filter((layer) => !allowedLayers.includes(layer));
  const group = forbiddenLayers.flatMap((layer) => [`@${layer}/*`, `../**/${layer}/*`]);
  const message = `Allowed layers: ${allowedLayers.join(', ')}. See docs/architecture.md.`;
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: [...group, ...forbiddenPackages], message }] },
      ],
    },
  };
}

module.exports = [
  { ignores: ['**/dist/', '**/.expo/', 'coverage/', 'android/', 'ios/', 'dev/preview/public/'] },
  ...expoConfig,
  prettierConfig,
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  // This directory has its own package.json, whose dependencies the root does not install.
  { files: ['scripts/chart/**'], rules: { 'import/no-unresolved': 'off' } },
  restrictImports(['src/core/**'], ['core'], PLATFORM_PACKAGES),
  restrictImports(['src/data/**'], ['data', 'core'], PLATFORM_PACKAGES),
  restrictImports(['src/state/**'], ['state', 'data', 'core'], PLATFORM_PACKAGES),
  restrictImports(['src/ui/**'], ['ui', 'core']),
  restrictImports(['src/features/**'], ['features', 'ui', 'state', 'data', 'core']),
  restrictImports(['src/lib/**'], ['lib', 'ui', 'data', 'core']),
  restrictImports(['app/**'], ['features']),
  restrictImports(['server/**'], ['core'], PLATFORM_PACKAGES),
  restrictImports(['index.ts'], ['features', 'state', 'lib']),
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['app/**', 'src/**'],
    ignores: ['src/ui/tokens.ts', 'src/ui/*Tokens.ts', ...TEST_FILES],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Use a colour from @ui/tokens instead of a colour literal.',
        },
      ],
    },
  },
];
