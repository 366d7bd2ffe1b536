import { applyVote, type PendingChange, type ReportSources } from '@core/reports/displayedReports';
import { mergeResponse } from '@core/reports/mergeReports';
import type { Report, VoteKind } from '@core/reports/report';
import { isHidden } from '@core/reports/reportRules';
import { isNotFoundError } from '@data/api/ApiError';
import type { ApiClient } from '@data/api/apiClient';
import type { ReportCache } from '@data/reports/reportCache';
import { requestDeletion, requestVote } from '@data/reports/reportRequests';
import type { ReadonlyStore } from '@data/subscriptions';
import { createStore } from 'zustand/vanilla';

type PendingChanges = ReportSources['pendingChangesById'];

/** Optimistic changes to sent reports. A change that fails is undone, and its promise rejects. */
export interface ReportChanges extends ReadonlyStore<PendingChanges> {
  castVote(report: Report, kind: VoteKind): Promise<void>;
  deleteReport(reportId: string): Promise<void>;
}

export function createReportChanges(api: ApiClient, cache: ReportCache): ReportChanges {
  const { setState, ...store } = createStore<PendingChanges>(() => ({}));

  async function runChange(
    reportId: string,
    change: PendingChange,
    sendChange: () => Promise<void>,
  ): Promise<void> {
    if (store.getState()[reportId]) return;
    setState({ [reportId]: change });
    try {
      await sendChange();
    } catch (error) {
      if (isNotFoundError(error)) cache.removeReport(reportId);
      throw error;
    } finally {
      setState({ [reportId]: undefined });
    }
  }

  return {
    ...store,
    castVote: (report, kind) =>
      runChange(report.id, applyVote(report, kind), async () => {
        const response = await requestVote(api, report.id, kind);
        const cached = cache.findReport(report.id);
        if (isHidden(response)) cache.removeReport(report.id);
        else if (cached) cache.upsertReport(mergeResponse(cached, response));
      }),
    deleteReport: (reportId) =>
      runChange(reportId, 'deleted', async () => {
        await requestDeletion(api, reportId);
        cache.removeReport(reportId);
      }),
  };
}
