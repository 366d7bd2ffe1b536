import { once } from 'node:events';
import { request } from 'node:http';

import { HOUR_MS, SECOND_MS } from '@core/time/time';
import { startDatabaseOutage } from '@dev/testing/databaseFaults';
import { buildFixInput, createFollowedTrip, uploadFixes } from '@dev/testing/followedTrip';
import { buildErrorResponse } from '@dev/testing/responses';
import { startTestServer } from '@dev/testing/testServer';
import { connectSocket, openSocket, subscribeToPlan } from '@dev/testing/testSocket';
import { waitUntil } from '@dev/testing/waitUntil';

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

describe('during a database outage', () => {
  let trip, endOutage;
  beforeAll(async () => {
    trip = await createFollowedTrip(server);
    const socket = await connectSocket(server, trip.follower);
    const allowConnections = await startDatabaseOutage(server.database);
    endOutage = () => allowConnections().then(() => socket.waitForMessage('resync_required'));
  });
  afterAll(() => endOutage());

  test.each([
    ['get', '/health'],
    ['get', '/plans'],
    ['post', '/auth/code'],
    ['post', '/auth/verify'],
  ])('%s %s answers 503', async (method, url) => {
    const data = { email: 'maya@example.com', code: '123456' };

    const response = await trip.skipper.http.request({ method, url, data });

    expect(response).toMatchObject(buildErrorResponse(503, 'database_unavailable'));
  });

  test('a new socket is closed as a server error, not as signed out', async () => {
    const socket = await openSocket(server);

    socket.sendMessage({ type: 'authenticate', token: trip.follower.token });

    expect(await socket.closeCode).toBe(1011);
  });
});

describe('after a database outage that spans a deadline', () => {
  let trip, socket, signedOutSocket;
  beforeAll(async () => {
    trip = await createFollowedTrip(server);
    socket = await subscribeToPlan(server, trip.follower, trip.plan);
    const signedOutUser = await server.createUser();
    signedOutSocket = await connectSocket(server, signedOutUser);
    await server.database.runQuery('delete from auth_tokens where user_id = $1', [
      signedOutUser.user.id,
    ]);

    const allowConnections = await startDatabaseOutage(server.database);
    server.clock.advanceTime(6 * HOUR_MS);
    await allowConnections();
    await socket.waitForMessage('resync_required');
  });

  test('requests succeed', async () => {
    expect((await trip.skipper.http.get('/health')).status).toBe(200);
  });

  test('a socket that got resync_required receives events again', async () => {
    await uploadFixes(trip, [buildFixInput(server.clock.getTime())]);

    expect((await socket.waitForMessage('fixes_added')).fixes).toHaveLength(1);
  });

  test('a socket whose sign-out event was lost is closed', async () => {
    expect(await signedOutSocket.closeCode).toBe(1008);
  });

  test('the scheduled check sends the alert', async () => {
    await waitUntil(() =>
      expect(server.mailSender.listMailsTo(trip.follower.user.email)).toMatchObject([
        { subject: 'Petrel is overdue' },
      ]),
    );
  });
});

test('close drops a request that is still incomplete after 20 s', async () => {
  const instance = await server.startInstance();
  const headers = {
    'Content-Type': 'application/json',
    'Content-Length': 100,
    Expect: '100-continue',
  };
  const stalledRequest = request(`${instance.url}/auth/code`, { method: 'POST', headers });
  await once(stalledRequest, 'continue');
  const failure = once(stalledRequest, 'error');

  jest.useFakeTimers({ doNotFake: ['nextTick', 'setInterval', 'clearInterval'] });
  const closing = instance.close();
  jest.advanceTimersByTime(20 * SECOND_MS);
  jest.useRealTimers();
  await closing;

  expect(await failure).toMatchObject([{ code: 'ECONNRESET' }]);
});
