import { positionArbitrary, PROPERTY_OPTIONS } from '@dev/testing/arbitraries';
import { array, assert, property } from 'fast-check';

import { getDistanceNm } from './distance';
import { getBounds, unwrapPath, wrapLongitude } from './position';

test.each([
  [180, 180],
  [181, -179],
  [-541, 179],
])('wrapLongitude(%i) is %i', (lon, expected) => {
  expect(wrapLongitude(lon)).toBe(expected);
});

describe('unwrapPath', () => {
  test('moves no point', () => {
    assert(
      property(array(positionArbitrary), (path) => {
        unwrapPath(path).forEach(([lon, lat], index) => {
          expect(getDistanceNm({ lat, lon }, path[index])).toBeCloseTo(0, 6);
        });
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('gives no leg more than 180° of longitude', () => {
    assert(
      property(array(positionArbitrary), (path) => {
        const longitudes = unwrapPath(path).map(([lon]) => lon);
        const legSpans = longitudes.slice(1).map((lon, index) => Math.abs(lon - longitudes[index]));

        expect(Math.max(...legSpans)).toBeLessThan(180.000001);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

test('the bounds of a path across the antimeridian are narrow', () => {
  expect(
    getBounds([
      { lat: 52, lon: 179.5 },
      { lat: 51, lon: -179.5 },
    ]),
  ).toEqual([179.5, 51, 180.5, 52]);
});
