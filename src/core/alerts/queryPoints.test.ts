import { getDistanceNm } from '../geo/distance';
import { getBounds } from '../geo/position';
import { getAlertPoint, listZonePoints } from './queryPoints';

const POSITION = { lat: 47.602149, lon: -122.337861 };

test('the alert point has three decimals', () => {
  expect(getAlertPoint(POSITION)).toEqual({ lat: 47.602, lon: -122.338 });
});

test('zone points surround the position', () => {
  expect(getBounds(listZonePoints(POSITION))).toEqual([-122.37, 47.58, -122.31, 47.64]);
});

test('nearby positions have the same zone points', () => {
  expect(listZonePoints({ lat: 47.603, lon: -122.341 })).toEqual(listZonePoints(POSITION));
});

test.each([
  { lat: 51.5, lon: 179.999 },
  { lat: 90, lon: -180 },
])('zone points near %j are valid and close', (position) => {
  const points = listZonePoints(position);
  expect(Math.max(...points.map(({ lat }) => Math.abs(lat)))).toBeLessThanOrEqual(90);
  expect(Math.max(...points.map(({ lon }) => Math.abs(lon)))).toBeLessThanOrEqual(180);
  expect(Math.max(...points.map((point) => getDistanceNm(position, point)))).toBeLessThan(4);
});
