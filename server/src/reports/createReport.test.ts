import { randomUUID } from 'node:crypto';

import { HOUR_MS, MINUTE_MS, toIsoTime } from '@core/time/time';
import { createFakeClock } from '@dev/fakes/fakeClock';
import { switchInstance } from '@dev/testing/apiUser';
import { buildReportInput, postReport } from '@dev/testing/reportRequests';
import { buildErrorResponse, countStatuses, runConcurrently } from '@dev/testing/responses';
import { startTestServer } from '@dev/testing/testServer';

let server, otherInstance, author, now;
beforeAll(async () => {
  server = await startTestServer({ clock: createFakeClock(Date.now()) });
  otherInstance = await server.startInstance();
});
afterAll(() => otherInstance.close().then(server.close));
beforeEach(async () => {
  author = await server.createUser();
  now = server.clock.getTime();
});

/** Odd values of `requestIndex` go to the other instance. */
function sendReport(overrides, requestIndex = 0) {
  const { http } = requestIndex % 2 === 0 ? author : switchInstance(author, otherInstance);
  return http.post('/reports', buildReportInput(overrides));
}

const buildFix = (overrides) => ({
  lat: 37.812345,
  lon: -122.41,
  accuracyM: 30,
  recordedAt: toIsoTime(now),
  ...overrides,
});

test("stores an at-position report at the reporter's fix", async () => {
  const input = { type: 'wave', mode: 'at_position', waveFt: 3.5, note: 'Steep chop' };

  const { status, data } = await sendReport({ ...input, reporterFix: buildFix() });

  expect(status).toBe(201);
  expect((await author.http.get(`/reports/${data.id}`)).data).toEqual(data);
  expect(data).toEqual({
    ...input,
    id: expect.any(String),
    lat: 37.812345,
    lon: -122.41,
    gpsAccuracyM: 30,
    weather: null,
    confirms: 0,
    flags: 0,
    createdAt: toIsoTime(now),
    expiresAt: toIsoTime(now + 3 * HOUR_MS),
    isUnverified: false,
    isOwn: true,
    ownVote: null,
  });
});

test('does not store the fix that verifies a pinned report', async () => {
  const { id } = await postReport(author, { reporterFix: buildFix() });

  const [row] = await server.database.runQuery('select * from reports where id = $1', [id]);

  expect(row).toMatchObject({ lat: 37.8, is_unverified: false, gps_accuracy_m: null });
  expect(JSON.stringify(row)).not.toContain('37.812345');
});

test.each([
  ['no_fix', () => ({ mode: 'at_position' })],
  [
    'old_fix',
    () => ({
      mode: 'at_position',
      reporterFix: buildFix({ recordedAt: toIsoTime(now - 2 * MINUTE_MS) }),
    }),
  ],
  ['poor_accuracy', () => ({ mode: 'at_position', reporterFix: buildFix({ accuracyM: 101 }) })],
  ['pin_too_far', () => ({ reporterFix: buildFix({ lat: 38.3 }) })],
  ['report_expired', () => ({ observedAt: toIsoTime(now - 6 * HOUR_MS) })],
])('answers 400 with the code %s', async (code, getOverrides) => {
  expect(await sendReport(getOverrides())).toMatchObject(buildErrorResponse(400, code));
});

describe('a client-generated id', () => {
  test('creates one report when it is repeated concurrently on two instances', async () => {
    const id = randomUUID();

    const responses = await runConcurrently(4, (index) => sendReport({ id }, index));

    expect(countStatuses(responses)).toEqual({ 201: 1, 200: 3 });
  });

  test('is acknowledged again after the report has expired', async () => {
    const { id, createdAt } = await postReport(author);
    server.clock.advanceTime(7 * HOUR_MS);

    expect((await sendReport({ id, observedAt: createdAt })).status).toBe(200);
  });

  test("cannot be that of another user's report", async () => {
    const { id } = await postReport(await server.createUser());

    expect(await sendReport({ id })).toMatchObject(buildErrorResponse(409, 'id_in_use'));
  });
});

describe('the hourly limit', () => {
  async function postReports(reportCount) {
    const reports = [];
    while (reports.length < reportCount) reports.push(await postReport(author));
    return reports;
  }

  test('accepts 20 of 26 concurrent reports on two instances', async () => {
    const responses = await runConcurrently(26, (index) => sendReport({}, index));

    expect(countStatuses(responses)).toEqual({ 201: 20, 429: 6 });
  });

  test('counts deleted reports', async () => {
    const [{ id }] = await postReports(20);
    await author.http.delete(`/reports/${id}`);

    expect(await sendReport()).toMatchObject(buildErrorResponse(429, 'rate_limited'));
  });

  test('counts neither refused nor repeated reports', async () => {
    const [{ id }] = await postReports(19);
    await sendReport({ mode: 'at_position' });
    await sendReport({ id });

    expect((await sendReport()).status).toBe(201);
  });

  test('counts by time of receipt, not of observation', async () => {
    await postReport(author, { observedAt: toIsoTime(now - 2 * HOUR_MS) });
    server.clock.advanceTime(20 * MINUTE_MS);
    await postReports(19);

    expect((await sendReport()).headers['retry-after']).toBe(String(40 * 60));
  });

  test('frees one report when the oldest is an hour old', async () => {
    await postReports(1);
    server.clock.advanceTime(20 * MINUTE_MS);
    await postReports(19);
    server.clock.advanceTime(40 * MINUTE_MS);

    expect([(await sendReport()).status, (await sendReport()).status]).toEqual([201, 429]);
  });
});
