import { SECOND_MS } from '@core/time/time';
import { createLiveUpdates } from '@data/live/liveUpdates';
import { createJsonStorage } from '@data/storage/jsonStorage';
import { createEmitter } from '@data/subscriptions';
import { createFakeClock } from '@dev/fakes/fakeClock';
import { createFakeStorage } from '@dev/fakes/fakeStorage';
import { createStore } from 'zustand/vanilla';

import { createReportFeed } from './reportFeed';

jest.useFakeTimers();

test('the feed polls every 10 s while the socket is down', async () => {
  // A token that cannot be read keeps the socket from opening.
  const live = createLiveUpdates('', () => Promise.reject(new Error('The keychain is locked')));
  const sendRequest = jest.fn(async () => ({ items: [] }));
  createReportFeed({
    live,
    api: { sendRequest },
    account: createStore(() => ({ radiusNm: 25 })),
    chart: { focus: createStore(() => ({ lat: 37.8, lon: -122.4 })) },
    queue: { subscribeToStoredReports: createEmitter().subscribe },
    cache: createJsonStorage(createFakeStorage(), ''),
    clock: createFakeClock(),
  }).start();
  live.connect();
  await jest.advanceTimersByTimeAsync(0);
  sendRequest.mockClear();

  await jest.advanceTimersByTimeAsync(30 * SECOND_MS);

  expect(sendRequest).toHaveBeenCalledTimes(3);
});
