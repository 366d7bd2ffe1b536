import type { Area } from '@core/live/messages';
import { mergeReaderFields, mergeResponse } from '@core/reports/mergeReports';
import type { PublicReport } from '@core/reports/report';
import { createReportCache, type ReportCache } from '@data/reports/reportCache';
import { combineSubscriptions, watchValue, type Unsubscribe } from '@data/subscriptions';

import type { UserContext } from '../contexts';

/** Synchronizes the report cache with the server, for the area around the chart's focus. */
export interface ReportFeed extends ReportCache {
  getArea(): Area | null;
  start(): Unsubscribe;
}

export function createReportFeed(context: UserContext): ReportFeed {
  const { account, chart, live, queue } = context;
  const cache = createReportCache({ ...context, getArea });

  function getArea(): Area | null {
    const focus = chart.focus.getState();
    return focus && { ...focus, radiusNm: account.getState().radiusNm };
  }

  function handleAreaChange(): void {
    const area = getArea();
    if (area) live.setArea(area);
    void cache.refreshData();
  }

  function handleLiveReport(report: PublicReport): void {
    // The event for the user's own report can precede the response to its upload.
    const isOwn = queue.reports.getState().unsent.some(({ id }) => id === report.id);
    cache.upsertReport(
      mergeReaderFields({ ...report, isOwn, ownVote: null }, cache.findReport(report.id)),
    );
  }

  return {
    ...cache,
    getArea,
    start: () =>
      combineSubscriptions(
        watchValue(account, (user) => user.radiusNm, handleAreaChange),
        chart.focus.subscribe(handleAreaChange),
        live.subscribeToResync(cache.refreshData),
        live.subscribeToMessages('report_updated', ({ report }) => handleLiveReport(report)),
        live.subscribeToMessages('report_removed', ({ reportId }) => cache.removeReport(reportId)),
        queue.subscribeToStoredReports((report) =>
          cache.upsertReport(mergeResponse(cache.findReport(report.id), report)),
        ),
      ),
  };
}
