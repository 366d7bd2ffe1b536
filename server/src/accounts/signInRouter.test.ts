import { randomUUID } from 'node:crypto';

import { MINUTE_MS } from '@core/time/time';
import { createFakeClock } from '@dev/fakes/fakeClock';
import { createHttpClient, requireSuccess, signInApiUser } from '@dev/testing/apiUser';
import { buildErrorResponse, countStatuses, runConcurrently } from '@dev/testing/responses';
import { startTestServer } from '@dev/testing/testServer';

let server, http, email;
beforeAll(async () => {
  server = await startTestServer({ clock: createFakeClock(Date.now()) });
  http = createHttpClient(server.url);
});
afterAll(() => server.close());
beforeEach(async () => {
  email = `${randomUUID()}@example.com`;
  await server.database.runQuery('delete from rate_limits');
});
afterEach(() => jest.restoreAllMocks());

async function requestCode() {
  await requireSuccess(http.post('/auth/code', { email }));
  return server.mailSender.getSignInCode(email);
}

const verifyCode = (code) => http.post('/auth/verify', { email, code });
const signIn = () => signInApiUser(server.url, email, server.mailSender.getSignInCode);
const getWrongCode = (code) => (code === '000000' ? '000001' : '000000');
const failMailSender = () =>
  jest.spyOn(server.mailSender, 'sendMail').mockRejectedValue(new Error('ECONNREFUSED'));

describe('POST /auth/verify', () => {
  test('creates an account with the default settings on the first sign-in', async () => {
    const { status, data } = await verifyCode(await requestCode());

    expect(status).toBe(200);
    expect(data.user).toMatchObject({
      email,
      disclaimerVersion: 0,
      units: 'imperial',
      radiusNm: 50,
    });
  });

  test('gives each device its own token for the same account', async () => {
    const [phone, tablet] = [await signIn(), await signIn()];

    expect(tablet.token).not.toBe(phone.token);
    expect((await phone.http.get('/me')).data).toEqual(tablet.user);
  });

  test('refuses a wrong code', async () => {
    const response = await verifyCode(getWrongCode(await requestCode()));

    expect(response).toMatchObject(buildErrorResponse(401, 'invalid_code'));
  });

  test('refuses the code of another address', async () => {
    const code = await requestCode();

    const response = await http.post('/auth/verify', { email: `other-${email}`, code });

    expect(response.status).toBe(401);
  });

  test('accepts a code once under concurrent requests', async () => {
    const code = await requestCode();

    const responses = await runConcurrently(4, () => verifyCode(code));

    expect(countStatuses(responses)).toEqual({ 200: 1, 401: 3 });
  });

  test.each([
    [4, 200],
    [5, 401],
  ])('after %i wrong attempts, answers the right code with %i', async (attemptCount, status) => {
    const code = await requestCode();
    await runConcurrently(attemptCount, () => verifyCode(getWrongCode(code)));

    expect((await verifyCode(code)).status).toBe(status);
  });

  test.each([
    [10 * MINUTE_MS - 1, 200],
    [10 * MINUTE_MS, 401],
  ])('answers a code that is %i ms old with %i', async (ageMs, status) => {
    const code = await requestCode();
    server.clock.advanceTime(ageMs);

    expect((await verifyCode(code)).status).toBe(status);
  });

  test('accepts a new code after wrong attempts voided the first', async () => {
    const wrongCode = getWrongCode(await requestCode());
    await runConcurrently(5, () => verifyCode(wrongCode));

    expect((await verifyCode(await requestCode())).status).toBe(200);
  });

  test('does not store the token', async () => {
    const { token, user } = await signIn();

    const rows = JSON.stringify(await server.database.runQuery('table auth_tokens'));

    expect(rows).toContain(user.id);
    expect(rows).not.toContain(token);
  });
});

test('the cleanup job deletes an expired code with its address', async () => {
  await requestCode();
  server.clock.advanceTime(10 * MINUTE_MS);

  // An instance runs its jobs when it starts, and `close` waits for them.
  await (await server.startInstance()).close();

  expect(await server.database.runQuery('table sign_in_codes')).toEqual([]);
});

describe('POST /auth/code', () => {
  function requestCodeFrom(client, clientAddress) {
    const headers = { 'X-Forwarded-For': clientAddress };
    return client.post('/auth/code', { email: `${randomUUID()}@example.com` }, { headers });
  }

  test('e-mails 6 digits to the trimmed, lower-cased address', async () => {
    const response = await http.post('/auth/code', { email: `  ${email.toUpperCase()} ` });

    expect(response.status).toBe(204);
    expect(server.mailSender.getSignInCode(email)).toMatch(/^\d{6}$/);
  });

  test.each(['', 'maya', 'a@example.com, b@example.com', 'a@example.com\r\nBcc: b@example.com'])(
    'refuses the address %j',
    async (address) => {
      expect((await http.post('/auth/code', { email: address })).status).toBe(400);
    },
  );

  test('does not store the code', async () => {
    const code = await requestCode();

    const rows = JSON.stringify(await server.database.runQuery('table sign_in_codes'));

    expect(rows).toContain(email);
    expect(rows).not.toContain(`"${code}"`);
  });

  test('sends at most 5 codes to one address under concurrent requests', async () => {
    const responses = await runConcurrently(8, () => http.post('/auth/code', { email }));

    expect(countStatuses(responses)).toEqual({ 204: 5, 429: 3 });
    expect(server.mailSender.listMailsTo(email)).toHaveLength(5);
  });

  test('says when to retry after the limit', async () => {
    await runConcurrently(5, requestCode);

    const { headers, data } = await http.post('/auth/code', { email });

    expect(Number(headers['retry-after'])).toBeGreaterThan(10 * 60);
    expect(Number(headers['retry-after'])).toBeLessThanOrEqual(15 * 60);
    expect(data.error.message).toMatch(/Try again in 1\d min\.$/);
  });

  test('limits a client to 100 codes, whatever it claims in X-Forwarded-For', async () => {
    for (let index = 0; index < 100; index++) {
      await requireSuccess(requestCodeFrom(http, `192.0.2.${index}`));
    }

    expect((await requestCodeFrom(http, '192.0.2.200')).status).toBe(429);
  });

  test('limits each client separately behind a trusted proxy', async () => {
    const instance = await server.startInstance({ trustProxyHops: 1 });
    const proxy = createHttpClient(instance.url);
    await requestCodeFrom(proxy, '192.0.2.1');
    await server.database.runQuery('update rate_limits set points = 100');

    const responses = [
      await requestCodeFrom(proxy, '192.0.2.1'),
      await requestCodeFrom(proxy, '192.0.2.2'),
    ];
    await instance.close();

    expect(responses.map(({ status }) => status)).toEqual([429, 204]);
  });

  test('answers 503 when the e-mail cannot be sent', async () => {
    failMailSender();

    const response = await http.post('/auth/code', { email });

    expect(response).toMatchObject(buildErrorResponse(503, 'mail_unavailable'));
  });

  test('keeps the delivered code valid when a resend fails', async () => {
    const code = await requestCode();
    failMailSender();
    await http.post('/auth/code', { email });

    expect((await verifyCode(code)).status).toBe(200);
  });

  test('does not count unsent codes against the address', async () => {
    const sendMail = failMailSender();
    await runConcurrently(5, () => http.post('/auth/code', { email }));
    sendMail.mockRestore();

    expect((await http.post('/auth/code', { email })).status).toBe(204);
  });
});
