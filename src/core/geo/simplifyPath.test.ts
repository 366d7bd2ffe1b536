import { positionArbitrary, PROPERTY_OPTIONS } from '@dev/testing/arbitraries';
import { array, assert, integer, property } from 'fast-check';

import { getDestination } from './distance';
import { simplifyPath } from './simplifyPath';

const START = { lat: 60, lon: -150 };
const MIDPOINT = getDestination(START, 0, 1);
const END = getDestination(START, 0, 2);

function moveEast(position, distanceM) {
  return getDestination(position, 90, distanceM / 1852);
}

test('omits a point within the tolerance', () => {
  expect(simplifyPath([START, moveEast(MIDPOINT, 19.9), END], 20, 500)).toEqual([START, END]);
});

test('keeps a point beyond the tolerance', () => {
  const path = [START, moveEast(MIDPOINT, 20.1), END];
  expect(simplifyPath(path, 20, 500)).toEqual(path);
});

test('keeps the turning point of a path that doubles back', () => {
  expect(simplifyPath([START, END, MIDPOINT], 20, 500)).toEqual([START, END, MIDPOINT]);
});

test('keeps the far point of a path that ends at its start', () => {
  expect(simplifyPath([START, MIDPOINT, END, START], 20, 500)).toEqual([START, END, START]);
});

test('treats a path across the antimeridian as continuous', () => {
  const path = [
    { lat: -0.01, lon: 179.98 },
    { lat: 0, lon: 179.995 },
    { lat: 0.01, lon: -179.99 },
  ];
  expect(simplifyPath(path, 20, 500)).toEqual([path[0], path[2]]);
});

test('keeps the largest deviation when it reaches maxPointCount', () => {
  const largeDetour = moveEast(MIDPOINT, 900);
  const path = [START, moveEast(START, 100), largeDetour, END];
  expect(simplifyPath(path, 20, 3)).toEqual([START, largeDetour, END]);
});

test.each([0, 1, 2])('returns a path of %i points unchanged', (pointCount) => {
  const path = [START, END].slice(0, pointCount);
  expect(simplifyPath(path, 20, 500)).toEqual(path);
});

test('keeps both ends of any path within any maxPointCount', () => {
  const pathArbitrary = array(positionArbitrary, { minLength: 2 });
  assert(
    property(pathArbitrary, integer({ min: 2, max: 20 }), (path, maxPointCount) => {
      const simplifiedPath = simplifyPath(path, 20, maxPointCount);
      expect(simplifiedPath.length).toBeLessThanOrEqual(maxPointCount);
      expect([simplifiedPath[0], simplifiedPath.at(-1)]).toEqual([path[0], path.at(-1)]);
    }),
    PROPERTY_OPTIONS,
  );
});
