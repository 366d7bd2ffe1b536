import { parseRouteInput } from './routeSchema';

const POINT = { lat: 37.8, lon: -122.4 };
const ROUTE = { name: 'Bay', source: 'tapped', points: [POINT, POINT] };

test('drops unknown fields of the route and its points', () => {
  const input = { ...ROUTE, distanceNm: 1, points: [POINT, { ...POINT, depth: 3 }] };
  expect(parseRouteInput(input)).toEqual(ROUTE);
});

test('removes unstorable characters from a waypoint name', () => {
  const input = { ...ROUTE, points: [POINT, { ...POINT, name: ' Bu\0oy\ud83d' }] };
  expect(parseRouteInput(input).points[1].name).toBe('Buoy');
});

test.each([
  ['Route name is required', { name: ' ' }],
  ['A route needs at least 2 points', { points: [POINT] }],
  ['Waypoint 2 needs a latitude from -90 to 90', { points: [POINT, null] }],
  ['Waypoint 2 needs a longitude from -180 to 180', { points: [POINT, { lat: 0, lon: 181 }] }],
])('refuses with "%s"', (message, overrides) => {
  expect(() => parseRouteInput({ ...ROUTE, ...overrides })).toThrow(message);
});

test.each([
  ['is too long', 'x'.repeat(121)],
  ['is not text', {}],
])('refuses a waypoint name that %s', (_, name) => {
  expect(() => parseRouteInput({ ...ROUTE, points: [{ ...POINT, name }, POINT] })).toThrow(
    'Waypoint 1 needs a name of at most 120 characters',
  );
});

test('refuses an oversized array before it validates any point', () => {
  expect(() => parseRouteInput({ ...ROUTE, points: Array(5001).fill({}) })).toThrow(
    'A route can have at most 5,000 points',
  );
});
