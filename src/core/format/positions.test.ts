import { formatBearing, formatPosition } from './positions';

test.each([
  [37.808333, -122.416667, "37° 48.500' N, 122° 25.000' W"],
  [-0.05, 179.1, "0° 03.000' S, 179° 06.000' E"],
  [37.9999999, -121.9999999, "38° 00.000' N, 122° 00.000' W"],
])('formats the position %d, %d as %s', (lat, lon, expected) => {
  expect(formatPosition({ lat, lon })).toBe(expected);
});

test.each([
  [45.4, '045°T'],
  [359.6, '000°T'],
])('formats the bearing %d as %s', (bearingDeg, expected) => {
  expect(formatBearing(bearingDeg)).toBe(expected);
});
