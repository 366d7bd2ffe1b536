import type { Position } from '@core/geo/position';
import { SECOND_MS } from '@core/time/time';
import { createResource, type Resource } from '@data/cache/resource';
import {
  combineSubscriptions,
  startInterval,
  watchValue,
  type Unsubscribe,
} from '@data/subscriptions';
import { coalesceRuns, logFailure } from '@data/tasks';

import type { UserContext } from '../contexts';

const DUE_CHECK_INTERVAL_MS = SECOND_MS;
/** The minimum time between automatic requests for the same focus. */
export const RETRY_DELAY_MS = 30 * SECOND_MS;

interface FocusResourceOptions<Data> {
  key: string;
  fetchData: (focus: Position, currentData: Data | null) => Promise<Data>;
  isRefreshDue: (data: Data, focus: Position, now: number) => boolean;
  /** Whether opening the app fetches even when no refresh is due. */
  isRefreshedOnOpen: boolean;
}

/** Server data about the chart's focus. */
export interface FocusResource<Data> extends Resource<Data> {
  /** Keeps the data current while the app is in the foreground. */
  start(): Unsubscribe;
}

export function createFocusResource<Data>(
  { cache, chart, clock, connection }: UserContext,
  { key, fetchData, isRefreshDue, isRefreshedOnOpen }: FocusResourceOptions<Data>,
): FocusResource<Data> {
  let lastAttempt: { focus: Position; time: number } | null = null;
  let hasFetchedSinceOpen = false;

  const resource = createResource<Data>({
    storage: cache,
    key,
    clock,
    async fetchData(currentData) {
      const focus = chart.focus.getState();
      if (!focus) throw new Error(`Cannot fetch ${key} while chart.focus is null`);
      lastAttempt = { focus, time: clock.getTime() };
      hasFetchedSinceOpen = true;
      return fetchData(focus, currentData);
    },
  });

  function isFetchNeeded(): boolean {
    const focus = chart.focus.getState();
    const now = clock.getTime();
    if (!focus || !connection.getState().isForeground) return false;
    if (lastAttempt?.focus === focus && now - lastAttempt.time < RETRY_DELAY_MS) return false;
    if (isRefreshedOnOpen && !hasFetchedSinceOpen) return true;
    const { data, fetchStatus } = resource.getState();
    return data === null || fetchStatus === 'failed' || isRefreshDue(data, focus, now);
  }

  const refreshIfNeeded = coalesceRuns(async () => {
    if (!isFetchNeeded()) return;
    // The stored copy can make the fetch unnecessary.
    await resource.loadStoredData().catch(logFailure);
    if (isFetchNeeded()) await resource.refreshData();
  });

  function refreshWithoutDelay(): void {
    lastAttempt = null;
    void refreshIfNeeded();
  }

  function handleForegroundChange(): void {
    hasFetchedSinceOpen = false;
    refreshWithoutDelay();
  }

  return {
    ...resource,
    start: () =>
      combineSubscriptions(
        watchValue(connection, (state) => state.isForeground, handleForegroundChange),
        watchValue(connection, (state) => state.isNetworkConnected, refreshWithoutDelay),
        chart.focus.subscribe(refreshIfNeeded),
        startInterval(refreshIfNeeded, DUE_CHECK_INTERVAL_MS),
      ),
  };
}
