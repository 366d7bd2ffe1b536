import { requireSuccess } from '@dev/testing/apiUser';
import { createFollowedTrip, passDeadline } from '@dev/testing/followedTrip';
import { startTestServer } from '@dev/testing/testServer';
import { connectSocket } from '@dev/testing/testSocket';

let server, otherInstance, skipper, follower, plan, planPath;
beforeAll(async () => {
  server = await startTestServer();
  otherInstance = await server.startInstance();
});
afterAll(() => otherInstance.close().then(server.close));
beforeEach(async () => ({ skipper, follower, plan, planPath } = await createFollowedTrip(server)));

async function listNotifications({ http }, afterId) {
  return (await requireSuccess(http.get('/notifications', { params: { afterId } }))).items;
}

test('stores a notification for a follower whose app is closed', async () => {
  await passDeadline(server, plan);

  expect(await listNotifications(follower)).toEqual([
    {
      id: expect.any(Number),
      planId: plan.id,
      kind: 'overdue',
      title: 'Petrel is overdue',
      body: expect.stringContaining('Maya Okafor'),
      createdAt: expect.stringMatching(/Z$/),
    },
  ]);
});

test("delivers the notification to the follower's devices on every instance", async () => {
  const sockets = [
    await connectSocket(server, follower),
    await connectSocket(otherInstance, follower),
  ];

  await passDeadline(server, plan);

  const [notification] = await listNotifications(follower);
  for (const socket of sockets) {
    expect((await socket.waitForMessage('notification')).notification).toEqual(notification);
  }
});

test('does not notify the skipper', async () => {
  await passDeadline(server, plan);

  expect(await listNotifications(skipper)).toEqual([]);
});

describe('after an alert and its all-clear', () => {
  beforeEach(async () => {
    await passDeadline(server, plan);
    await skipper.http.post(`${planPath}/end`);
  });

  test('lists the oldest first', async () => {
    expect(await listNotifications(follower)).toMatchObject([
      { kind: 'overdue' },
      { kind: 'resolved' },
    ]);
  });

  test('lists only those after afterId', async () => {
    const [alert, allClear] = await listNotifications(follower);

    expect(await listNotifications(follower, alert.id)).toEqual([allClear]);
  });

  test('lists none for a revoked follower', async () => {
    await skipper.http.post(`${planPath}/revoke-code`);

    expect(await listNotifications(follower)).toEqual([]);
  });
});
