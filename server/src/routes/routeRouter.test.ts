import { buildImportedRoute } from '@core/gpx/importedRoute';
import { startTestServer } from '@dev/testing/testServer';

const ROUTE = {
  name: 'North',
  source: 'tapped',
  points: [
    { lat: 0, lon: 0 },
    { lat: 1, lon: 0 },
  ],
};

let server;
let http;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  ({ http } = await server.createUser());
});
afterAll(() => server.close());

test('computes the distance and ignores the one in the request', async () => {
  const { data } = await http.post('/routes', { ...ROUTE, distanceNm: 1 });
  expect(data.distanceNm).toBeCloseTo(60.04, 2);
});

test('an update recomputes the distance and the point count', async () => {
  const { id } = (await http.post('/routes', ROUTE)).data;
  const points = [...ROUTE.points, { lat: 2, lon: 0 }];
  const { data } = await http.put(`/routes/${id}`, { ...ROUTE, points });
  expect(data).toMatchObject({ pointCount: 3, distanceNm: expect.closeTo(120.08, 2) });
});

test('an import of 5,000 points with long multibyte names fits the body limit', async () => {
  const angle = -0.0000012345678901234567;
  const points = Array(5000).fill({ lat: angle, lon: angle, name: '港'.repeat(200) });
  const route = buildImportedRoute({ kind: 'track', name: null, points }, 'long.gpx');
  const { status, data } = await http.post('/routes', route);
  expect([status, data.pointCount]).toEqual([201, 5000]);
});

test('a 1 MB array of invalid points is refused for its length', async () => {
  const { status, data } = await http.post('/routes', {
    ...ROUTE,
    points: Array(330_000).fill({}),
  });
  expect([status, data.error.message]).toEqual([400, 'A route can have at most 5,000 points']);
});
