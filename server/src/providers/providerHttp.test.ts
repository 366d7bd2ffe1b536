import { createFakeClock } from '@dev/fakes/fakeClock';
import { replyWithOutage, startFakeProviderServer } from '@dev/fakes/fakeProviderServer';

import { ProviderError } from './ProviderError';
import { createProviderHttp } from './providerHttp';

let provider;
beforeEach(async () => (provider = await startFakeProviderServer()));
afterEach(() => provider.close());

function createHttp(overrides) {
  return createProviderHttp({
    providerName: 'Provider',
    baseUrl: provider.url,
    clock: createFakeClock(0),
    suspensionMs: 1000,
    ...overrides,
  });
}

test('a 5xx status is retried', async () => {
  provider.setHandler(() => (provider.requests.length === 1 ? replyWithOutage() : { body: [1] }));
  expect(await createHttp().sendRequest('/', {})).toEqual({ status: 200, data: [1] });
});

test.each([
  ['a 5xx status', replyWithOutage],
  ['a reset connection', () => (response) => response.destroy()],
])('%s fails after two attempts', async (_name, handler) => {
  provider.setHandler(handler);
  await expect(createHttp().sendRequest('/', {})).rejects.toThrow(ProviderError);
  expect(provider.requests).toHaveLength(2);
});

test.each([
  ['never starts', () => {}],
  ['never ends', (response) => response.write('{')],
])('a response that %s times out', async (_name, writeResponse) => {
  provider.setHandler(() => writeResponse);
  await expect(createHttp({ timeoutMs: 50 }).sendRequest('/', {})).rejects.toThrow('timed out');
});

test('a redirect is followed', async () => {
  provider.setHandler(({ path }) =>
    path === '/new'
      ? { body: [1] }
      : (response) => response.writeHead(301, { Location: '/new' }).end(),
  );
  expect((await createHttp().sendRequest('/old', {})).data).toEqual([1]);
});

test.each([403, 429])('status %d suspends requests for suspensionMs', async (status) => {
  const clock = createFakeClock(0);
  const http = createHttp({ clock });
  provider.setHandler(() => ({ status, body: { message: 'Forbidden' } }));
  await expect(http.sendRequest('/', {})).rejects.toThrow('throttled');

  clock.advanceTime(999);
  await expect(http.sendRequest('/', {})).rejects.toThrow('suspended');
  expect(provider.requests).toHaveLength(1);

  clock.advanceTime(1);
  provider.setHandler(() => ({ body: [] }));
  expect((await http.sendRequest('/', {})).status).toBe(200);
});
