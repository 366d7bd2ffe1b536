import { HOUR_MS, toIsoTime } from '@core/time/time';
import { createTemporaryDatabase } from '@dev/database/manageDatabase';
import { createFakeClock } from '@dev/fakes/fakeClock';
import { runConcurrently } from '@dev/testing/responses';

import { connectDatabase } from '../database/connection';
import { createLogger } from '../logging';
import { createProviderCache, STALE_RETRY_DELAY_MS } from './providerCache';
import { ProviderError } from './ProviderError';
import { providerCache } from './tables';

let temporaryDatabase, database, clock, fetchValue, cache;

function createCache() {
  return createProviderCache(
    { database, clock, logger: createLogger('silent') },
    {
      cacheName: 'test',
      maxAgeMs: HOUR_MS,
      retentionMs: 5 * HOUR_MS,
      maxMemoryEntryCount: 2,
      getKey: (key) => key,
      fetchValue,
    },
  );
}

beforeAll(async () => {
  temporaryDatabase = await createTemporaryDatabase();
  database = await connectDatabase(temporaryDatabase.url);
});

beforeEach(async () => {
  await database.delete(providerCache);
  clock = createFakeClock(0);
  fetchValue = jest.fn(async () => ({ version: fetchValue.mock.calls.length }));
  cache = createCache();
});

afterAll(async () => {
  await database.$client.end();
  await temporaryDatabase.drop();
});

test('concurrent calls share one fetch', async () => {
  await runConcurrently(20, () => cache.getEntry('a'));
  expect(fetchValue).toHaveBeenCalledTimes(1);
});

test.each([
  [HOUR_MS - 1, 1],
  [HOUR_MS, 2],
])('after %d ms the entry has version %d', async (elapsedMs, version) => {
  await cache.getEntry('a');
  clock.advanceTime(elapsedMs);
  expect((await cache.getEntry('a')).value).toEqual({ version });
});

test('another instance reads the entry from PostgreSQL', async () => {
  const entry = await cache.getEntry('a');
  expect(await createCache().getEntry('a')).toEqual(entry);
});

test('text with NUL and an unpaired surrogate is stored', async () => {
  fetchValue.mockResolvedValueOnce({ text: 'a\0\ud800' });
  await cache.getEntry('a');
  expect((await createCache().getEntry('a')).value).toEqual({ text: 'a\0\ud800' });
});

test('memory holds at most maxMemoryEntryCount entries', async () => {
  for (const key of ['a', 'b', 'c']) await cache.getEntry(key);
  await database.delete(providerCache);
  expect((await cache.getEntry('a')).value).toEqual({ version: 4 });
});

test('a write deletes the rows whose retention has ended', async () => {
  await cache.getEntry('a');
  clock.advanceTime(5 * HOUR_MS);
  await cache.getEntry('b');
  expect(await database.select().from(providerCache)).toMatchObject([{ key: 'b' }]);
});

describe('when the provider fails after the maximum age', () => {
  beforeEach(async () => {
    await cache.getEntry('a');
    clock.advanceTime(HOUR_MS);
    fetchValue.mockRejectedValueOnce(new ProviderError('Outage'));
  });

  test('the previous entry is returned as stale', async () => {
    expect(await cache.getEntry('a')).toEqual({
      value: { version: 1 },
      fetchedAt: toIsoTime(0),
      isStale: true,
    });
  });

  test.each([
    [STALE_RETRY_DELAY_MS - 1, true],
    [STALE_RETRY_DELAY_MS, false],
  ])('%d ms later, isStale is %s', async (elapsedMs, isStale) => {
    await cache.getEntry('a');
    clock.advanceTime(elapsedMs);
    expect(await cache.getEntry('a')).toMatchObject({ isStale });
  });

  test('an entry is not returned after its retention', async () => {
    clock.advanceTime(4 * HOUR_MS);
    await expect(cache.getEntry('a')).rejects.toThrow(ProviderError);
  });

  test('a failure without an entry is not cached', async () => {
    await expect(cache.getEntry('b')).rejects.toThrow(ProviderError);
    expect(await cache.getEntry('b')).toMatchObject({ isStale: false });
  });
});
