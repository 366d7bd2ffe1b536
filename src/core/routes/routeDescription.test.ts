import { describeLeg, describeRoute, listLegs } from './routeDescription';

const WEST = { lat: 0, lon: 179.5 };
const EAST = { lat: 0, lon: -179.5 };

test('describes a route in the chosen units', () => {
  expect(describeRoute({ distanceNm: 10, pointCount: 3 }, 'metric')).toBe(
    '18.52 km · 3\u00a0waypoints',
  );
});

test('lists a leg for each pair of consecutive waypoints', () => {
  expect(listLegs([WEST, EAST, WEST])).toEqual([
    { number: 1, from: WEST, to: EAST },
    { number: 2, from: EAST, to: WEST },
  ]);
});

test('describes a leg across the antimeridian the short way', () => {
  expect(describeLeg({ number: 1, from: WEST, to: EAST }, 'imperial')).toEqual({
    title: '1 to 2',
    waypointNames: null,
    bearing: '090°T',
    distance: '60.04 nm',
  });
});

test('refers to an unnamed waypoint by its number', () => {
  const leg = { number: 4, from: { ...WEST, name: 'Reef' }, to: EAST };
  expect(describeLeg(leg, 'imperial').waypointNames).toBe('Reef to waypoint 5');
});

test('gives no bearing for a leg of zero length', () => {
  expect(describeLeg({ number: 1, from: WEST, to: WEST }, 'imperial').bearing).toBeNull();
});
