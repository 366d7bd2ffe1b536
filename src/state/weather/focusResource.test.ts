import { MINUTE_MS, SECOND_MS } from '@core/time/time';
import { createJsonStorage } from '@data/storage/jsonStorage';
import { createFakeStorage } from '@dev/fakes/fakeStorage';
import { createStore } from 'zustand/vanilla';

import { createFocusResource, RETRY_DELAY_MS } from './focusResource';

const FOCUS = { lat: 47, lon: -122 };
const OTHER_FOCUS = { lat: 48, lon: -122 };

let context, fetchData;

beforeEach(() => {
  jest.useFakeTimers();
  fetchData = jest.fn(async (focus) => ({ lat: focus.lat, time: Date.now() }));
  context = {
    cache: createJsonStorage(createFakeStorage(), 'cache/'),
    chart: { focus: createStore(() => FOCUS) },
    clock: { getTime: () => Date.now() },
    connection: createStore(() => ({ isForeground: true, isNetworkConnected: true })),
  };
});

afterEach(() => jest.clearAllTimers());

const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

async function startResource(isRefreshedOnOpen = false) {
  const resource = createFocusResource(context, {
    key: 'test',
    fetchData,
    isRefreshDue: (data, focus, now) => data.lat !== focus.lat || now - data.time >= 10 * MINUTE_MS,
    isRefreshedOnOpen,
  });
  const stopResource = resource.start();
  await advanceTime();
  return { resource, stopResource };
}

async function interruptConnection(field) {
  for (const value of [false, true]) {
    context.connection.setState({ [field]: value });
    await advanceTime();
  }
}

test('data is fetched again only when it is due', async () => {
  await startResource();
  await advanceTime(10 * MINUTE_MS - SECOND_MS);
  expect(fetchData).toHaveBeenCalledTimes(1);
  await advanceTime(SECOND_MS);
  expect(fetchData).toHaveBeenCalledTimes(2);
});

test('nothing is fetched without a focus', async () => {
  context.chart.focus.setState(null, true);
  const { resource } = await startResource();
  expect(resource.getState().fetchStatus).toBe('pending');
});

test('nothing is fetched in the background', async () => {
  await startResource(true);
  context.connection.setState({ isForeground: false });
  await advanceTime(11 * MINUTE_MS);
  expect(fetchData).toHaveBeenCalledTimes(1);
});

test.each([
  [true, 2],
  [false, 1],
])(
  'with isRefreshedOnOpen %s, opening the app twice gives a fetch count of %d',
  async (isRefreshedOnOpen, fetchCount) => {
    await startResource(isRefreshedOnOpen);
    await interruptConnection('isForeground');
    expect(fetchData).toHaveBeenCalledTimes(fetchCount);
  },
);

test('a focus that changes during a fetch is fetched next', async () => {
  fetchData.mockImplementationOnce(async ({ lat }) => {
    context.chart.focus.setState(OTHER_FOCUS, true);
    return { lat, time: Date.now() };
  });
  const { resource } = await startResource();
  expect(resource.getState().data.lat).toBe(OTHER_FOCUS.lat);
});

test('a failed fetch is repeated once per RETRY_DELAY_MS', async () => {
  fetchData.mockRejectedValue(new Error('Outage'));
  await startResource();
  await advanceTime(2 * RETRY_DELAY_MS);
  expect(fetchData).toHaveBeenCalledTimes(3);
});

test('a failed fetch is repeated as soon as the network returns', async () => {
  context.connection.setState({ isNetworkConnected: false });
  fetchData.mockRejectedValueOnce(new Error('Offline'));
  const { resource } = await startResource();
  await interruptConnection('isNetworkConnected');
  expect(resource.getState().fetchStatus).toBe('succeeded');
});

test('a relaunch uses a stored copy that is not due', async () => {
  (await startResource()).stopResource();
  const { resource } = await startResource();
  expect(resource.getState().data.lat).toBe(FOCUS.lat);
  expect(fetchData).toHaveBeenCalledTimes(1);
});
