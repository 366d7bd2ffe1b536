// The fixtures are data as a release stored it. Never edit them: a change of format needs a migration.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createEmptyDatabase, MIGRATIONS_DIRECTORY } from '@dev/database/manageDatabase';
import { createFakeClock } from '@dev/fakes/fakeClock';
import { createFakeMailSender } from '@dev/fakes/fakeMailSender';
import { createHttpClient } from '@dev/testing/apiUser';
import { createTestPhone } from '@dev/testing/testPhone';
import { startServerInstance } from '@dev/testing/testServer';
import { waitUntil } from '@dev/testing/waitUntil';
import { migrateDatabase } from '@server/database/migrateDatabase';

import followerPhoneData from './fixtures/format-1/followerPhone.json';
import skipperPhoneData from './fixtures/format-1/skipperPhone.json';

const FIXTURE_TIME = Date.parse('2027-01-09T22:05:00Z');
let database;
let server;
let phone;

beforeEach(async () => {
  database = await createEmptyDatabase();
  await database.runQuery(
    readFileSync(path.join(__dirname, 'fixtures/format-1/database.sql'), 'utf8'),
  );
  await migrateDatabase(database.url, MIGRATIONS_DIRECTORY);
  const fakes = { clock: createFakeClock(FIXTURE_TIME), mailSender: createFakeMailSender() };
  server = { ...fakes, ...(await startServerInstance({ ...fakes, databaseUrl: database.url })) };
  phone = await createTestPhone(server);
});

afterEach(async () => {
  phone.network.close();
  await server.close();
  await database.drop();
});

async function readApi(phoneData, apiPath) {
  const [token] = Object.values(phoneData.secretStorage);
  return (await createHttpClient(server.url, token).get(apiPath)).data;
}

function restorePhone(phoneData) {
  for (const name of ['storage', 'secretStorage']) {
    for (const [key, value] of Object.entries(phoneData[name])) phone[name].values.set(key, value);
  }
  return phone.restoreUserServices();
}

describe('a format 1 database', () => {
  test.each([
    ['/me', { displayName: 'Maya Okafor', phone: '415 555 0142' }],
    ['/boats', { items: [{ name: 'Petrel', lengthFt: 32, mmsi: '338123456' }] }],
    ['/crew', { items: [{ name: 'Tom Reyes' }] }],
    ['/routes', { items: [{ name: 'North run', pointCount: 2 }] }],
    [
      '/plans',
      {
        items: [
          { status: 'draft' },
          {
            status: 'overdue',
            crew: [{ name: 'Tom Reyes' }],
            route: { name: 'North run' },
            lastFix: { lat: 37.82 },
            followerCount: 1,
          },
        ],
      },
    ],
    ['/reports?lat=37.8&lon=-122.4', { items: [{ note: 'Log', confirms: 1, ownVote: 'confirm' }] }],
  ])("keeps the skipper's %s", async (apiPath, expected) => {
    expect(await readApi(skipperPhoneData, apiPath)).toMatchObject(expected);
  });

  test("keeps the follower's notification", async () => {
    expect(await readApi(followerPhoneData, '/notifications')).toMatchObject({
      items: [{ kind: 'overdue' }],
    });
  });

  test('delivers its queued e-mail', async () => {
    await database.runQuery('update pgboss.job set start_after = now()');

    await waitUntil(() =>
      expect(server.mailSender.mails).toMatchObject([{ subject: 'Petrel is overdue' }]),
    );
  });
});

describe("a phone's format 1 storage", () => {
  test('sends its queued action, report and fixes', async () => {
    const { queue, trips } = await restorePhone(skipperPhoneData);
    const planPath = `/plans/${trips.recorder.findActiveRecording().planId}`;

    await queue.flushAllItems();

    expect(await readApi(skipperPhoneData, planPath)).toMatchObject({
      status: 'active',
      eta: '2027-01-10T00:00:00.000Z',
    });
    expect((await readApi(skipperPhoneData, '/reports?lat=37.8&lon=-122.4')).items).toHaveLength(2);
    expect((await readApi(skipperPhoneData, `${planPath}/fixes`)).items).toHaveLength(5);
  });

  test('keeps the preferences and the chart view', async () => {
    const { preferences, chart } = await restorePhone(skipperPhoneData);

    expect(preferences.getState().hasRequestedBackgroundLocation).toBe(true);
    expect(chart.lastView.getState()).toEqual({ center: { lat: 37.82, lon: -122.4 }, zoom: 11 });
  });

  test('keeps a followed plan and its trail for offline use', async () => {
    const { follow, planGeometries } = await restorePhone(followerPhoneData);
    await follow.followedPlans.loadStoredData();
    const [plan] = follow.followedPlans.getState().data;
    const { trail } = planGeometries.getGeometry(plan.id);

    await trail.loadStoredData();

    expect(plan).toMatchObject({ status: 'overdue', rescuePhone: '415 555 0100' });
    expect(trail.getState().data.trail.recent).toHaveLength(3);
  });
});

test("a phone's storage in a later format is refused and left unchanged", async () => {
  phone.storage.values.set('dueback/device/formatVersion', '999');
  jest.spyOn(console, 'warn').mockImplementation();

  await phone.services.session.restoreSession();

  expect(phone.services.session.getState().status).toBe('unreadable');
  expect([...phone.storage.values.values()]).toEqual(['999']);
});
