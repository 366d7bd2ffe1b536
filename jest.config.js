const { availableParallelism } = require('node:os');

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

const WEB_SOCKET_SETUP = '<rootDir>/e2e/support/setUpWebSocket.js';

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
    setupFilesAfterEnv: [WEB_SOCKET_SETUP, '<rootDir>/e2e/support/setUpNativeModules.js'],
    // Coverage from two different Babel presets cannot be merged, so only `node` collects it.
    coveragePathIgnorePatterns: ['/'],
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
      setupFilesAfterEnv: [WEB_SOCKET_SETUP],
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
  // With an empty cache, a file's first screen test also compiles React Native.
  testTimeout: 600_000,
  // A test file can hold 25 of the 100 connections that PostgreSQL allows by default.
  maxWorkers: Math.min(3, availableParallelism()),
  workerIdleMemoryLimit: '1.5GB',
  collectCoverageFrom: ['src/core/**/*.ts'],
  coverageReporters: ['text-summary'],
  coverageThreshold: { './src/core/': { branches: 85, functions: 95, lines: 95 } },
};
