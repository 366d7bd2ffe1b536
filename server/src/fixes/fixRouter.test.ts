import { HOUR_MS, MINUTE_MS, SECOND_MS, toIsoTime } from '@core/time/time';
import { createFakeClock } from '@dev/fakes/fakeClock';
import { requireSuccess } from '@dev/testing/apiUser';
import {
  buildFixInput,
  createFollowedTrip,
  passDeadline,
  uploadFixes,
} from '@dev/testing/followedTrip';
import { buildErrorResponse, runConcurrently } from '@dev/testing/responses';
import { startTestServer } from '@dev/testing/testServer';

let server, trip, startTime;
beforeAll(async () => (server = await startTestServer({ clock: createFakeClock(Date.now()) })));
afterAll(() => server.close());
beforeEach(async () => {
  startTime = server.clock.getTime();
  trip = await createFollowedTrip(server);
  server.clock.advanceTime(HOUR_MS);
});

/** The trip starts at minute 0, and the clock stands at minute 60. */
const buildFixAtMinute = (minute, overrides) =>
  buildFixInput(startTime + minute * MINUTE_MS, overrides);
const buildBatch = (fixCount, firstSecond = 0) =>
  Array.from({ length: fixCount }, (_, index) =>
    buildFixInput(startTime + (firstSecond + index) * SECOND_MS),
  );
const readFixPage = (afterId) =>
  requireSuccess(trip.follower.http.get(`${trip.planPath}/fixes`, { params: { afterId } }));
const readLastFix = async () =>
  (await requireSuccess(trip.follower.http.get(trip.planPath))).lastFix;

describe('POST /plans/:id/fixes', () => {
  test('stores every field of a fix', async () => {
    const fix = buildFixAtMinute(1);

    const result = await uploadFixes(trip, [fix]);

    expect(result).toEqual({
      acceptedCount: 1,
      duplicateCount: 0,
      rejectedCount: 0,
      status: 'active',
    });
    expect(await readFixPage()).toEqual({
      items: [{ ...fix, id: expect.any(Number) }],
      hasMore: false,
    });
  });

  test('keeps the position of a fix whose speed and course are -1', async () => {
    await uploadFixes(trip, [buildFixAtMinute(1, { sogKn: -1, cogDeg: -1 })]);

    expect(await readLastFix()).toMatchObject({ lat: 37.8, sogKn: null, cogDeg: null });
  });

  test('stores the rest of a batch that has an invalid latitude', async () => {
    const fixes = buildBatch(10);
    fixes[3].lat = 91;

    expect(await uploadFixes(trip, fixes)).toMatchObject({ acceptedCount: 9, rejectedCount: 1 });
  });

  test('counts a repeated fix as a duplicate', async () => {
    await uploadFixes(trip, buildBatch(2));

    expect(await uploadFixes(trip, buildBatch(3))).toMatchObject({
      acceptedCount: 1,
      duplicateCount: 2,
    });
  });

  test('stores each time once when overlapping batches arrive concurrently', async () => {
    const fixes = [3, 1, 2, 3].map((minute) => buildFixAtMinute(minute));

    await runConcurrently(2, () => uploadFixes(trip, fixes));

    expect((await readFixPage()).items).toMatchObject(fixes.slice(0, 3));
  });

  test('keeps the latest recordedAt as lastFix when an older fix follows', async () => {
    await uploadFixes(trip, [buildFixAtMinute(3)]);
    await uploadFixes(trip, [buildFixAtMinute(1)]);

    expect(await readLastFix()).toMatchObject(buildFixAtMinute(3));
  });

  test('does not let a fix dated a year ahead become lastFix', async () => {
    await uploadFixes(trip, [buildFixAtMinute(365 * 24 * 60), buildFixAtMinute(59)]);

    expect(await readLastFix()).toMatchObject(buildFixAtMinute(59));
  });

  test.each([
    ['5 min before the start', -5, 0],
    ['over 5 min before the start', -5.01, 1],
    ['5 min in the future', 65, 0],
    ['over 5 min in the future', 65.01, 1],
  ])('bounds the time of a fix recorded %s', async (_time, minute, rejectedCount) => {
    const result = await uploadFixes(trip, [buildFixAtMinute(minute)]);

    expect(result).toMatchObject({ acceptedCount: 1 - rejectedCount, rejectedCount });
  });

  test('keeps a trail that crosses the antimeridian', async () => {
    const fixes = [179.9, 180, -179.9].map((lon, minute) => buildFixAtMinute(minute, { lon }));

    await uploadFixes(trip, fixes);

    expect((await readFixPage()).items).toMatchObject(fixes);
  });

  test('accepts only the fixes recorded during the trip once it has ended', async () => {
    const occurredAt = toIsoTime(startTime + 30 * MINUTE_MS);
    await trip.skipper.http.post(`${trip.planPath}/end`, { occurredAt });

    const result = await uploadFixes(trip, [buildFixAtMinute(30), buildFixAtMinute(31)]);

    expect(result).toMatchObject({ acceptedCount: 1, rejectedCount: 1, status: 'completed' });
  });

  test('accepts fixes while the plan is overdue, and leaves it overdue', async () => {
    await passDeadline(server, trip.plan);

    const result = await uploadFixes(trip, [buildFixInput(server.clock.getTime())]);

    expect(result).toMatchObject({ acceptedCount: 1, status: 'overdue' });
  });

  test('is a conflict before Start trip', async () => {
    const { skipper, planPath } = await createFollowedTrip(server, 'filed');

    const response = await skipper.http.post(`${planPath}/fixes`, {
      fixes: [buildFixAtMinute(60)],
    });

    expect(response).toMatchObject(buildErrorResponse(409, 'trip_not_started'));
  });

  test('refuses a batch of 501', async () => {
    const response = await trip.skipper.http.post(`${trip.planPath}/fixes`, {
      fixes: buildBatch(501),
    });

    expect(response).toMatchObject(buildErrorResponse(400, 'invalid_batch'));
  });

  test("does not store a follower's fixes", async () => {
    await trip.follower.http.post(`${trip.planPath}/fixes`, { fixes: buildBatch(1) });

    expect(await readLastFix()).toBeNull();
  });
});

describe('GET /plans/:id/fixes', () => {
  test('returns a backfilled fix after the id of a newer one', async () => {
    await uploadFixes(trip, [buildFixAtMinute(30)]);
    const { id } = await readLastFix();
    await uploadFixes(trip, [buildFixAtMinute(10)]);

    expect((await readFixPage(id)).items).toMatchObject([buildFixAtMinute(10)]);
  });

  test('returns pages of 1,000', async () => {
    await runConcurrently(3, (index) => uploadFixes(trip, buildBatch(500, index * 500)));

    const firstPage = await readFixPage();
    const lastPage = await readFixPage(firstPage.items.at(-1).id);

    expect([firstPage.items.length, firstPage.hasMore]).toEqual([1000, true]);
    expect([lastPage.items.length, lastPage.hasMore]).toEqual([500, false]);
  });
});
