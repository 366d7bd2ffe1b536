import { getDestination } from '@core/geo/distance';
import { HOUR_MS } from '@core/time/time';
import { createFakeClock } from '@dev/fakes/fakeClock';
import { requireSuccess } from '@dev/testing/apiUser';
import { createUsers } from '@dev/testing/followedTrip';
import { postReport, postVote } from '@dev/testing/reportRequests';
import { startTestServer } from '@dev/testing/testServer';
import { drizzle } from 'drizzle-orm/node-postgres';

import { findNearbyReports } from './reportQueries';

const BAY = { lat: 37.8, lon: -122.4 };

let server, user;
beforeAll(async () => (server = await startTestServer({ clock: createFakeClock(Date.now()) })));
afterAll(() => server.close());
beforeEach(async () => {
  await server.database.runQuery('delete from reports');
  user = await server.createUser();
});

async function listReportIds(center, radius = 50) {
  const { items } = await requireSuccess(
    user.http.get('/reports', { params: { ...center, radius } }),
  );
  return items.map(({ id }) => id);
}

function copyReport({ id }, copyCount) {
  return server.database.runQuery(
    `insert into reports select copy.*
     from reports, generate_series(1, $2) as copy_number,
       jsonb_populate_record(reports, jsonb_build_object('id', md5(copy_number::text))) as copy
     where reports.id = $1`,
    [id, copyCount],
  );
}

test.each([
  ['in San Francisco Bay', BAY],
  ['west of the antimeridian', { lat: 0, lon: 179.9 }],
  ['east of the antimeridian', { lat: 51.8, lon: -179.9 }],
  ['at 71°N', { lat: 71.3, lon: -156.8 }],
  ['near the pole', { lat: 89.7, lon: 10 }],
])('lists exactly the reports within the radius %s', async (_region, center) => {
  const expectedIds = [];
  for (const bearingDeg of [0, 45, 90, 180, 270]) {
    expectedIds.push((await postReport(user, getDestination(center, bearingDeg, 49.9))).id);
    await postReport(user, getDestination(center, bearingDeg, 50.1));
  }

  expect((await listReportIds(center)).sort()).toEqual(expectedIds.sort());
});

test('lists the reports within a smaller radius, nearest first', async () => {
  const ids = [];
  for (const distanceNm of [9, 1, 11, 5]) {
    ids.push((await postReport(user, getDestination(BAY, 270, distanceNm))).id);
  }

  expect(await listReportIds(BAY, 10)).toEqual([ids[1], ids[3], ids[0]]);
});

test('lists only the nearest 500', async () => {
  await copyReport(await postReport(user, getDestination(BAY, 270, 5)), 510);
  const nearest = await postReport(user, BAY);

  const ids = await listReportIds(BAY);

  expect(ids).toHaveLength(500);
  expect(ids[0]).toBe(nearest.id);
});

test('omits a report from the moment it expires', async () => {
  await postReport(user, { type: 'weather', weather: 'fog' });
  const debris = await postReport(user, { type: 'debris' });

  server.clock.advanceTime(3 * HOUR_MS);

  expect(await listReportIds(BAY)).toEqual([debris.id]);
});

test('omits a hidden report, also for its author', async () => {
  const report = await postReport(user);

  for (const voter of await createUsers(server, 3)) await postVote(voter, report, 'flag');

  expect(await listReportIds(BAY)).toEqual([]);
});

test('selects by cell and expiry through the index', async () => {
  await copyReport(await postReport(user), 5000);
  await server.database.runQuery('analyze reports');
  const logQuery = jest.fn();
  const database = drizzle(server.database.url, { casing: 'snake_case', logger: { logQuery } });
  const tomorrow = server.clock.getTime() + 24 * HOUR_MS;
  await findNearbyReports(database, user.user.id, { ...BAY, radiusNm: 50 }, tomorrow);
  await database.$client.end();
  const [text, values] = logQuery.mock.lastCall;

  const queryPlan = JSON.stringify(await server.database.runQuery(`explain ${text}`, values));

  expect(queryPlan).toMatch(/Index Cond: \(\(cell_id = ANY [^"]* AND \(expires_at >/);
});
