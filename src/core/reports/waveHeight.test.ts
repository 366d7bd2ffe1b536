import {
  convertMetresToWaveFt,
  formatWaveHeight,
  getSeaStateName,
  stepWaveHeight,
  WAVE_PRESETS_FT,
} from './waveHeight';

test.each([
  [0.5, 1.5],
  [1, 3.5],
  [2, 6.5],
  [3, 10],
])('%d m is stored as %d ft', (heightM, expected) => {
  expect(convertMetresToWaveFt(heightM)).toBe(expected);
});

test('each metric preset reads back as the height that was chosen', () => {
  const labels = WAVE_PRESETS_FT.metric.map((waveFt) => formatWaveHeight(waveFt, 'metric'));
  expect(labels.join(', ')).toBe('0 m, 0.3 m, 0.5 m, 1 m, 1.5 m, 2 m, 2.5 m, 3 m, 4 m, 5 m');
});

test('every step up from 0 to 40 ft increases the metric reading', () => {
  const readMetres = (waveFt) => parseFloat(formatWaveHeight(waveFt, 'metric'));
  for (let waveFt = 0; waveFt < 40; waveFt += 0.5) {
    expect(readMetres(stepWaveHeight(waveFt, 1))).toBeGreaterThan(readMetres(waveFt));
  }
});

test('imperial users read the stored height', () => {
  expect(formatWaveHeight(3.5, 'imperial')).toBe('3.5 ft');
});

test('the stepper stops at 0 and 40 ft', () => {
  expect([stepWaveHeight(0, -1), stepWaveHeight(40, 1)]).toEqual([0, 40]);
});

test.each([
  [0, 'Calm'],
  [1.5, 'Smooth'],
  [4, 'Slight'],
  [4.5, 'Moderate'],
  [13, 'Rough'],
  [13.5, 'Very rough'],
  [20, 'High'],
  [30, 'Very high'],
])('%d ft is the sea state %s', (waveFt, expected) => {
  expect(getSeaStateName(waveFt)).toBe(expected);
});
