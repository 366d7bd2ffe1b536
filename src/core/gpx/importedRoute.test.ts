import { buildImportedRoute } from './importedRoute';

const POINT = { lat: 37.8, lon: -122.4 };
const CANDIDATE = { kind: 'route', name: 'Out', points: [POINT, POINT] };

test('keeps the name and points of a candidate', () => {
  expect(buildImportedRoute(CANDIDATE, 'export.gpx')).toEqual({ ...CANDIDATE, source: 'gpx' });
});

test.each(['St. Marys.GPX', 'St. Marys.gpx.xml'])('names an unnamed route after %s', (fileName) => {
  expect(buildImportedRoute({ ...CANDIDATE, name: null }, fileName).name).toBe('St. Marys');
});

test('truncates names to 120 characters', () => {
  const name = 'x'.repeat(200);
  const candidate = { ...CANDIDATE, name, points: [{ ...POINT, name }, POINT] };
  const route = buildImportedRoute(candidate, 'export.gpx');
  expect([route.name.length, route.points[0].name.length]).toEqual([120, 120]);
});
