import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import { SECOND_MS } from '@core/time/time';
import { createFakePushGateway } from '@dev/fakes/fakePushGateway';
import { startTestServer } from '@dev/testing/testServer';
import { connectSocket, openSocket } from '@dev/testing/testSocket';
import { waitUntil } from '@dev/testing/waitUntil';

const CLOSE_CODE_TERMINATED = 1006;
const CLOSE_CODE_POLICY_VIOLATION = 1008;
const CLOSE_CODE_MESSAGE_TOO_BIG = 1009;

const pushTargetsByUserId = new Map();
function register(userId, target) {
  pushTargetsByUserId.set(userId, target);
  return () => pushTargetsByUserId.delete(userId);
}

let server, user;
beforeAll(async () => {
  server = await startTestServer({
    createPushGateway: () => ({ ...createFakePushGateway(), register }),
  });
});
afterAll(() => server.close());
beforeEach(async () => (user = await server.createUser()));

describe('before authentication', () => {
  test.each([
    { type: 'authenticate', token: 'unknown' },
    { type: 'authenticate' },
    { type: 'ping' },
  ])('%j closes the socket', async (message) => {
    const socket = await openSocket(server);

    socket.sendMessage(message);

    expect(await socket.closeCode).toBe(CLOSE_CODE_POLICY_VIOLATION);
  });

  test('a message that follows authenticate waits for its result', async () => {
    const socket = await openSocket(server);

    socket.sendMessage({ type: 'authenticate', token: user.token });
    socket.sendMessage({ type: 'ping' });

    expect(await socket.waitForMessage('pong')).toEqual({ type: 'pong' });
  });
});

describe('an authenticated socket', () => {
  let socket;
  beforeEach(async () => (socket = await connectSocket(server, user)));

  test.each(['{', 'null', '[]', '{"type":"unknown"}', '{"type":"subscribe_plan","planId":7}'])(
    'gets an error for %s and stays open',
    async (text) => {
      socket.webSocket.send(text);
      await socket.waitForMessage('error');

      expect(await socket.requestReply({ type: 'ping' })).toEqual({ type: 'pong' });
    },
  );

  test('gets an error that names an unknown plan', async () => {
    const planId = randomUUID();

    const reply = await socket.requestReply({ type: 'subscribe_plan', planId });

    expect(reply).toEqual({
      type: 'error',
      planId,
      code: 'not_found',
      message: 'Float plan not found',
    });
  });

  test('is closed for a message over 4 KB', async () => {
    socket.webSocket.send('x'.repeat(4097));

    expect(await socket.closeCode).toBe(CLOSE_CODE_MESSAGE_TOO_BIG);
  });

  test.each(['send', 'ping', 'pong'])('is terminated for a flood of %s calls', async (method) => {
    for (let index = 0; index < 1000; index++) socket.webSocket[method]('{"type":"ping"}');

    await waitUntil(() => expect(socket.webSocket.readyState).toBe(socket.webSocket.CLOSED));
  });

  test('is terminated when it stops reading', async () => {
    const notification = { body: 'x'.repeat(1024 * 1024) };
    socket.webSocket.pause();

    // The total exceeds what the kernel's socket buffers hold.
    for (let index = 0; index < 64; index++) pushTargetsByUserId.get(user.user.id)(notification);

    await waitUntil(() => expect(pushTargetsByUserId.has(user.user.id)).toBe(false));
    socket.webSocket.terminate();
  });
});

describe('timeouts', () => {
  beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'performance'] }));
  afterEach(() => jest.useRealTimers());

  test('a socket that has not authenticated after 10 s is closed', async () => {
    const socket = await openSocket(server);

    jest.advanceTimersByTime(10 * SECOND_MS);

    expect(await socket.closeCode).toBe(CLOSE_CODE_POLICY_VIOLATION);
  });

  test('a socket that has not answered a ping after 30 s is terminated', async () => {
    const socket = await connectSocket(server, user);

    jest.advanceTimersByTime(2 * 30 * SECOND_MS);

    expect(await socket.closeCode).toBe(CLOSE_CODE_TERMINATED);
  });

  test('a socket that answers pings stays open', async () => {
    const socket = await connectSocket(server, user);

    for (let index = 0; index < 3; index++) {
      jest.advanceTimersByTime(30 * SECOND_MS);
      await once(socket.webSocket, 'ping');

      expect(await socket.requestReply({ type: 'ping' })).toEqual({ type: 'pong' });
    }
  });
});
