import { createFakeClock } from '@dev/fakes/fakeClock';
import { createFakeStorage } from '@dev/fakes/fakeStorage';

import { createJsonStorage } from '../storage/jsonStorage';
import { createReportCache } from './reportCache';

const AREA = { lat: 37.8, lon: -122.4, radiusNm: 50 };
const REPORT = { id: 'a', confirms: 0, isOwn: false, ownVote: null };

function createCache(sendRequest, area = AREA) {
  return createReportCache({
    api: { sendRequest },
    cache: createJsonStorage(createFakeStorage(), ''),
    clock: createFakeClock(0),
    getArea: () => area,
  });
}

/** Calls `changeCache` during a fetch that returns `items`, and resolves to the cached reports. */
async function fetchDuringChange(items, changeCache) {
  const cache = createCache(async () => {
    changeCache(cache);
    return { items };
  });
  await cache.refreshData();
  return cache.getState().data;
}

test('a slow response does not restore a report that was removed meanwhile', async () => {
  expect(await fetchDuringChange([REPORT], (cache) => cache.removeReport('a'))).toEqual([]);
});

test('a slow response does not drop a report that arrived meanwhile', async () => {
  expect(await fetchDuringChange([], (cache) => cache.upsertReport(REPORT))).toEqual([REPORT]);
});

test('a slow response adds the own vote to newer counts', async () => {
  const reports = await fetchDuringChange(
    [{ ...REPORT, confirms: 1, ownVote: 'confirm' }],
    (cache) => cache.upsertReport({ ...REPORT, confirms: 2 }),
  );
  expect(reports).toMatchObject([{ confirms: 2, ownVote: 'confirm' }]);
});

test('nothing is requested without an area', async () => {
  const sendRequest = jest.fn();
  await createCache(sendRequest, null).refreshData();
  expect(sendRequest).not.toHaveBeenCalled();
});
