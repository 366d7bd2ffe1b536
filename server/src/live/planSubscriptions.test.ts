import { buildRouteInput } from '@dev/builders/buildRouteInput';
import { lockTable } from '@dev/testing/databaseFaults';
import {
  buildFixInput,
  createFollowedTrip,
  passDeadline,
  uploadFixes,
} from '@dev/testing/followedTrip';
import { startTestServer } from '@dev/testing/testServer';
import { subscribeToPlan } from '@dev/testing/testSocket';
import { waitUntil } from '@dev/testing/waitUntil';

// Requests go to `server` and sockets to `socketInstance`, so every event crosses instances.
let server, socketInstance, trip, skipperSocket, followerSocket;
beforeAll(async () => {
  server = await startTestServer();
  socketInstance = await server.startInstance();
});
afterAll(() => socketInstance.close().then(server.close));

async function subscribeToNewTrip(status) {
  trip = await createFollowedTrip(server, status);
  skipperSocket = await subscribeToPlan(socketInstance, trip.skipper, trip.plan);
  followerSocket = await subscribeToPlan(socketInstance, trip.follower, trip.plan);
}

function waitForPlan(socket, expectedFields) {
  return waitUntil(() => {
    const { plan } = socket.listMessages('plan_updated').at(-1);
    expect(plan).toMatchObject(expectedFields);
    return plan;
  });
}

const uploadFix = () => uploadFixes(trip, [buildFixInput(server.clock.getTime())]);

/** Waits until a new fix has been delivered, and returns the follower's fix messages. */
async function uploadAndListFollowerFixes() {
  await uploadFix();
  await skipperSocket.waitForMessage('fixes_added');
  await followerSocket.requestReply({ type: 'ping' });
  return followerSocket.listMessages('fixes_added');
}

describe('a subscriber to a trip underway', () => {
  beforeEach(() => subscribeToNewTrip('active'));

  test('receives each new fix once, as it is stored', async () => {
    const fixes = [2, 1, 0].map((ageMs) => buildFixInput(Date.parse(trip.plan.startedAt) - ageMs));

    await uploadFixes(trip, [fixes[1]]);
    await uploadFixes(trip, fixes);

    const { items } = (await trip.follower.http.get(`${trip.planPath}/fixes`)).data;
    await waitUntil(() =>
      expect(followerSocket.listMessages('fixes_added')).toEqual([
        { type: 'fixes_added', planId: trip.plan.id, fixes: items.slice(0, 1) },
        { type: 'fixes_added', planId: trip.plan.id, fixes: items.slice(1) },
      ]),
    );
  });

  test('receives the overdue status with a higher revision', async () => {
    await passDeadline(server, trip.plan);

    const { revision } = await waitForPlan(followerSocket, { status: 'overdue' });
    expect(revision).toBeGreaterThan(trip.plan.revision);
  });

  test('receives no fixes after unsubscribing', async () => {
    followerSocket.sendMessage({ type: 'unsubscribe_plan', planId: trip.plan.id });
    await followerSocket.requestReply({ type: 'ping' });

    expect(await uploadAndListFollowerFixes()).toEqual([]);
  });

  test('is told when the code is revoked', async () => {
    await trip.skipper.http.post(`${trip.planPath}/revoke-code`);

    expect((await followerSocket.waitForMessage('plan_access_revoked')).planId).toBe(trip.plan.id);
  });

  test('receives neither fixes nor the new code after the code is revoked', async () => {
    const { data } = await trip.skipper.http.post(`${trip.planPath}/revoke-code`);

    expect(await uploadAndListFollowerFixes()).toEqual([]);
    expect(JSON.stringify(followerSocket.listMessages('plan_updated'))).not.toContain(
      data.shareCode,
    );
  });

  test('loses access even when the event for the revocation was lost', async () => {
    await server.database.runQuery('delete from followers where plan_id = $1', [trip.plan.id]);

    expect(await uploadAndListFollowerFixes()).toEqual([]);
  });
});

test("plan_updated has the fields of each role's list", async () => {
  await subscribeToNewTrip('filed');
  const { skipper, follower, plan, planPath } = trip;
  const route = await skipper.http.post('/routes', buildRouteInput());
  const member = await skipper.http.post('/crew', { name: 'Tom', email: 'tom@example.com' });
  const update = { routeId: route.data.id, crewIds: [member.data.id] };

  await skipper.http.put(planPath, { ...plan, ...update });

  const [ownerView] = (await skipper.http.get('/plans')).data.items;
  const [followerView] = (await follower.http.get('/plans/following')).data.items;
  expect(await waitForPlan(skipperSocket, update)).toEqual(ownerView);
  expect(await waitForPlan(followerSocket, update)).toEqual(followerView);
});

test('a subscriber is told to fetch again when the delivery of an event fails', async () => {
  await subscribeToNewTrip('active');
  const lock = await lockTable(server.database, 'followers', 'access exclusive');

  await uploadFix();
  await lock.waitForBlockedQueries(1);
  await lock.terminateBlockedQueries();
  await lock.release();

  expect(await followerSocket.waitForMessage('resync_required')).toEqual({
    type: 'resync_required',
  });
});
