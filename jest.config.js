const { compilerOptions } = require('./tsconfig.json');

const pathAliases = Object.entries(compilerOptions.paths).map(([alias, [target]]) => [
  `^${alias.replace('*', '(.*)')}$`,
  target.replace('./', '<rootDir>/').replace('*', '$1'),
]);

// The React Native export condition selects builds of axios and ws that cannot open Node sockets.
const moduleNameMapper = {
  ...Object.fromEntries(pathAliases),
  '^axios$': require.resolve('axios'),
  '^ws$': require.resolve('ws'),
};

const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@maplibre',
  '@shopify/flash-list',
];

function createScreenProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    setupFilesAfterEnv: ['<rootDir>/e2e/support/setUpNativeModules.js'],
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper,
  };
}

/** @type {import('jest').Config} */
module.exports = {
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['**/*.test.ts'],
      transform: {
        '\\.ts$': [
          'babel-jest',
          {
            configFile: false,
            presets: ['@babel/preset-typescript'],
            plugins: ['@babel/plugin-transform-modules-commonjs'],
          },
        ],
      },
      moduleNameMapper,
    },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1.5GB',
  collectCoverageFrom: ['src/core/**/*.ts'],
  coverageReporters: ['text-summary'],
  coverageThreshold: { './src/core/': { branches: 85, functions: 95, lines: 95 } },
};
