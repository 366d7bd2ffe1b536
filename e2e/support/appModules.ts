/* eslint-disable @typescript-eslint/no-require-imports -- `jest.isolateModules` needs `require`. */
import { readdirSync } from 'node:fs';

/** These hold React contexts, or classes that `instanceof` checks, so all instances share them. */
const SHARED_MODULE_NAMES = [
  'react',
  'react-native',
  'expo',
  'react-native-paper',
  'react-native-safe-area-context',
  '@core/validation/RuleError',
  '@data/api/ApiError',
  '@data/storage/jsonStorage',
];

const loadedInstances = [];

function requireAppModules() {
  const routeFiles = readdirSync('app', { recursive: true }).filter((file) =>
    file.endsWith('.tsx'),
  );
  const modules = new Map(routeFiles.map((file) => [`./${file}`, require(`../../app/${file}`)]));
  const routes = Object.assign((key) => modules.get(key), { keys: () => [...modules.keys()] });
  return { AppRoot: require('@features/app/AppRoot').AppRoot, routes };
}

function requireIsolatedAppModules() {
  for (const name of SHARED_MODULE_NAMES) {
    const sharedModule = require(name);
    jest.doMock(name, () => sharedModule);
  }
  let appModules;
  jest.isolateModules(() => (appModules = requireAppModules()));
  return appModules;
}

/** The router and the toasts keep module-level state, so each mounted app needs its own copy. */
export function loadAppModules(instanceIndex) {
  loadedInstances[instanceIndex] ??=
    instanceIndex === 0 ? requireAppModules() : requireIsolatedAppModules();
  return loadedInstances[instanceIndex];
}
