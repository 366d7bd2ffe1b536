import { existsSync } from 'node:fs';

import { REPORT_MODES, REPORT_TYPES, WEATHER_CONDITIONS } from '@core/reports/report';

import { buildPinFeatures } from './pinFeatures';

const PINS = REPORT_MODES.flatMap((mode) => [
  ...REPORT_TYPES.map((type) => ({ type, mode, waveFt: null })),
  ...WEATHER_CONDITIONS.map((weather) => ({ type: 'weather', mode, weather })),
]);

const SPRITE_NAMES = ['light', 'dark']
  .flatMap((themeName) => [false, true].map((isStale) => ({ themeName, isStale })))
  .flatMap((style) => buildPinFeatures(PINS, style).features)
  .map(({ properties }) => properties.sprite);

test('each type, condition, mode, theme and staleness has its own sprite', () => {
  expect(new Set(SPRITE_NAMES).size).toBe(SPRITE_NAMES.length);
});

test('a faded pin is drawn below a fresh pin', () => {
  const pins = [
    { ...PINS[0], id: 'fresh', opacity: 1 },
    { ...PINS[0], id: 'faded', opacity: 0.7 },
  ];
  const { features } = buildPinFeatures(pins, { themeName: 'light' });
  expect(features.map(({ properties }) => properties)).toMatchObject([
    { reportId: 'faded', sortKey: 0 },
    { reportId: 'fresh', sortKey: 1 },
  ]);
});

test('every sprite has been built', () => {
  expect(SPRITE_NAMES.filter((name) => !existsSync(`assets/sprites/${name}@3x.png`))).toEqual([]);
});
