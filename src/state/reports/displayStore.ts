import { listDisplayedReports, type DisplayedReport } from '@core/reports/displayedReports';
import { isExpired } from '@core/reports/reportRules';
import { MINUTE_MS, SECOND_MS } from '@core/time/time';
import {
  combineSubscriptions,
  startInterval,
  type ReadonlyStore,
  type Unsubscribe,
} from '@data/subscriptions';
import { createStore } from 'zustand/vanilla';

import { isOffline } from '../connectionStore';
import type { UserContext } from '../contexts';
import type { ReportChanges } from './reportChanges';
import type { ReportFeed } from './reportFeed';

/** A connected app fetches every minute. Older data follows a period in the background. */
const MAX_CURRENT_AGE_MS = 2 * MINUTE_MS;

export interface DisplayState {
  reports: DisplayedReport[];
  /** Whether `reports` may lack changes that the server has. */
  isStale: boolean;
}

/** The reports that the screens show. A report leaves at its expiry, without a request. */
export interface DisplayStore extends ReadonlyStore<DisplayState> {
  start(): Unsubscribe;
}

export function createDisplayStore(
  { chart, clock, connection, queue }: UserContext,
  feed: ReportFeed,
  changes: ReportChanges,
): DisplayStore {
  const { setState, ...store } = createStore<DisplayState>(() => ({ reports: [], isStale: true }));

  function isFeedStale(): boolean {
    const { fetchStatus, fetchedAt } = feed.getState();
    const isOld = clock.getTime() - (fetchedAt ?? 0) > MAX_CURRENT_AGE_MS;
    const isFetched = fetchStatus === 'succeeded' && feed.isAreaFetched();
    return isOffline(connection.getState()) || !isFetched || isOld;
  }

  function rebuildState(): void {
    const sources = {
      fetchedReports: feed.getState().data ?? [],
      unsentItems: queue.reports.getState().unsent,
      pendingChangesById: changes.getState(),
      area: feed.getArea(),
    };
    setState({ reports: listDisplayedReports(sources, clock.getTime()), isStale: isFeedStale() });
  }

  function rebuildOutdatedState(): void {
    const { reports, isStale } = store.getState();
    const now = clock.getTime();
    if (isStale !== isFeedStale() || reports.some((report) => isExpired(report, now))) {
      rebuildState();
    }
  }

  return {
    ...store,
    start() {
      rebuildState();
      return combineSubscriptions(
        feed.subscribe(rebuildState),
        changes.subscribe(rebuildState),
        queue.reports.subscribe(rebuildState),
        connection.subscribe(rebuildOutdatedState),
        chart.focus.subscribe(rebuildOutdatedState),
        startInterval(rebuildOutdatedState, SECOND_MS),
      );
    },
  };
}
