import {
  createNumberArbitrary,
  positionArbitrary,
  PROPERTY_OPTIONS,
} from '@dev/testing/arbitraries';
import { assert, property } from 'fast-check';

import {
  getBearingDeg,
  getDestination,
  getDistanceNm,
  getPathDistanceNm,
  sortByDistance,
} from './distance';

const ORIGIN = { lat: 0, lon: 0 };

describe('getDistanceNm', () => {
  test.each([
    [ORIGIN, { lat: 1, lon: 0 }, 60.04],
    [{ lat: 0, lon: 179.9 }, { lat: 0, lon: -179.9 }, 12.01],
    [{ lat: 60, lon: 0 }, { lat: 60, lon: 1 }, 30.02],
    [ORIGIN, { lat: 0, lon: 180 }, 10807.28],
  ])('from %j to %j is %d', (from, to, distanceNm) => {
    expect(getDistanceNm(from, to)).toBeCloseTo(distanceNm, 2);
  });

  test('is symmetric', () => {
    assert(
      property(positionArbitrary, positionArbitrary, (from, to) => {
        expect(getDistanceNm(from, to)).toBeCloseTo(getDistanceNm(to, from), 6);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('getPathDistanceNm', () => {
  test('adds the legs', () => {
    expect(getPathDistanceNm([ORIGIN, { lat: 1, lon: 0 }, ORIGIN])).toBeCloseTo(120.08, 2);
  });

  test('is never less than the direct distance', () => {
    assert(
      property(positionArbitrary, positionArbitrary, positionArbitrary, (from, via, to) => {
        expect(getPathDistanceNm([from, via, to])).toBeGreaterThan(getDistanceNm(from, to) - 0.001);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

test.each([
  [{ lat: 1, lon: 179.9 }, 0],
  [{ lat: 0, lon: -179.9 }, 90],
  [{ lat: -1, lon: 179.9 }, 180],
  [{ lat: 0, lon: 179 }, 270],
])('the bearing from 0°, 179.9°E to %j is %i', (to, bearingDeg) => {
  expect(getBearingDeg({ lat: 0, lon: 179.9 }, to)).toBeCloseTo(bearingDeg, 6);
});

describe('getDestination', () => {
  test('returns a valid position at the given distance', () => {
    assert(
      property(
        positionArbitrary,
        createNumberArbitrary(0, 360),
        createNumberArbitrary(0, 5000),
        (from, bearingDeg, distanceNm) => {
          const destination = getDestination(from, bearingDeg, distanceNm);

          expect(Math.abs(destination.lon)).toBeLessThanOrEqual(180);
          expect(getDistanceNm(from, destination)).toBeCloseTo(distanceNm, 3);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  test('inverts the bearing and the distance', () => {
    // A bearing is undefined at a pole.
    const startArbitrary = positionArbitrary.filter(({ lat }) => Math.abs(lat) < 89.9);
    assert(
      property(startArbitrary, positionArbitrary, (from, to) => {
        const destination = getDestination(from, getBearingDeg(from, to), getDistanceNm(from, to));

        expect(getDistanceNm(destination, to)).toBeLessThan(0.01);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

test('sorting by distance takes the short way across the antimeridian', () => {
  const [far, near] = [
    { lat: 0, lon: 179 },
    { lat: 0, lon: -179.9 },
  ];
  expect(sortByDistance([far, near], { lat: 0, lon: 179.9 })).toEqual([near, far]);
});
