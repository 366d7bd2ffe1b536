import { MINUTE_MS, toIsoTime } from '../time/time';
import { getDistanceOrigin } from './distanceOrigin';

const FIX = { lat: 1, lon: 2, accuracyM: 10, recordedAt: toIsoTime(0) };
const MAP_CENTER = { lat: 3, lon: 4 };

test('a current fix is the origin', () => {
  expect(getDistanceOrigin(FIX, MAP_CENTER, 0)).toEqual({ lat: 1, lon: 2, name: 'your position' });
});

test('an old fix is named as the last known position', () => {
  expect(getDistanceOrigin(FIX, MAP_CENTER, 2 * MINUTE_MS).name).toBe('your last known position');
});

test('without a fix, the map centre is the origin', () => {
  expect(getDistanceOrigin(null, MAP_CENTER, 0)).toEqual({
    ...MAP_CENTER,
    name: 'the chart centre',
  });
});

test('there is no origin without a fix or a map centre', () => {
  expect(getDistanceOrigin(null, undefined, 0)).toBeNull();
});
