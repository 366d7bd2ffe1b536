/* global jest */
// Replaces native code only. The JavaScript of MapLibre, the router and the app runs unmodified.
require('react-native-gesture-handler/jestSetup');

const { Image, NativeModules } = require('react-native');

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('@lib/map/chartAssets', () => ({
  loadChartAssets: async () => ({
    tilesUrl: 'pmtiles://file:///chart.pmtiles',
    glyphsUrl: 'file:///glyphs/{fontstack}/{range}.pbf',
  }),
}));

const MAPLIBRE_MODULE_NAMES = [
  'Camera',
  'GeoJSONSource',
  'Images',
  'Location',
  'Log',
  'MapView',
  'Network',
  'Offline',
  'StaticMap',
  'TransformRequest',
  'VectorSource',
];
for (const name of MAPLIBRE_MODULE_NAMES) {
  NativeModules[`MLRN${name}Module`] = { onLog: () => ({ remove() {} }) };
}

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `dueback://${path}`,
  getLinkingURL: jest.fn(),
  getInitialURL: async () => require('react-native').Linking.getInitialURL(),
  addEventListener: (type, listener) =>
    require('react-native').DeviceEventEmitter.addListener(type, listener),
}));

for (const name of ['DatePicker', 'TimePicker', 'MaterialDatePicker', 'MaterialTimePicker']) {
  NativeModules[`RNC${name}`] = { open: jest.fn(), dismiss: jest.fn() };
}

Image.resolveAssetSource = () => ({ uri: 'file:///asset.png', scale: 1 });
