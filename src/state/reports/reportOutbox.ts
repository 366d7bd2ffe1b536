import { buildReport } from '@core/reports/buildReport';
import { previewQueuedReport } from '@core/reports/displayedReports';
import type { ReportInput } from '@core/reports/reportSchema';
import { SECOND_MS } from '@core/time/time';
import { RuleError } from '@core/validation/RuleError';
import type { ReportCache } from '@data/reports/reportCache';
import { createPersistentStore } from '@data/storage/persistentStore';
import { combineSubscriptions, startInterval, type Unsubscribe } from '@data/subscriptions';
import { coalesceRuns } from '@data/tasks';

import { isOffline } from '../connectionStore';
import type { UserContext } from '../contexts';
import type { ReportChanges } from './reportChanges';

/** How long Submit waits for the server before it leaves the report to the queue. */
const SUBMIT_TIMEOUT_MS = 3 * SECOND_MS;
const MAX_DISCARDED_ID_COUNT = 50;

export interface SubmitResult {
  isSent: boolean;
  /** Why the server deferred the report, for example a rate limit. */
  serverMessage: string | null;
}

/** Adds the user's reports to the upload queue, and removes discarded and expired ones. */
export interface ReportOutbox {
  /** Rejects, and leaves nothing queued, when the report is invalid or is refused at once. */
  submitReport(input: ReportInput): Promise<SubmitResult>;
  discardReport(reportId: string): Promise<void>;
  start(): Unsubscribe;
}

export function createReportOutbox(
  { adapters, clock, connection, queue, storage }: UserContext,
  cache: ReportCache,
  changes: ReportChanges,
): ReportOutbox {
  const discardedIds = createPersistentStore<string[]>(storage, 'discardedReportIds', []);

  function flushWithTimeout(): Promise<void> {
    return new Promise((resolve) => {
      const timer = setTimeout(resolve, isOffline(connection.getState()) ? 0 : SUBMIT_TIMEOUT_MS);
      void queue.flushAllItems().then(() => {
        clearTimeout(timer);
        resolve();
      });
    });
  }

  /** Tells the user about an expired report also while the server cannot be reached. */
  const refuseExpiredReports = coalesceRuns(async () => {
    await queue.reports.loadState();
    for (const item of queue.reports.getState().unsent) {
      const preview = previewQueuedReport(item.id, item.input, clock.getTime());
      if (preview instanceof RuleError) {
        await queue.reports.settleItem(item, { refusalMessage: preview.message });
      }
    }
  });

  /** The server has a discarded report if its upload was in flight, or the response was lost. */
  const deleteDiscardedReports = coalesceRuns(async () => {
    await discardedIds.loadState();
    await Promise.all(discardedIds.getState().filter(cache.findReport).map(changes.deleteReport));
  });

  return {
    async submitReport(input) {
      const { id } = buildReport(adapters.device.createUuid(), input, clock.getTime());
      await queue.reports.appendItem({ id, input });
      await flushWithTimeout();

      const { unsent, refused } = queue.reports.getState();
      const refusal = refused.find((item) => item.id === id);
      if (refusal) {
        await queue.reports.dismissRefusal(id);
        throw new RuleError('invalid', 'report_refused', refusal.refusalMessage);
      }
      return {
        isSent: !unsent.some((item) => item.id === id),
        serverMessage: queue.reports.retry.getState()?.serverMessage ?? null,
      };
    },
    async discardReport(reportId) {
      await discardedIds.updateState((ids) => [...ids, reportId].slice(-MAX_DISCARDED_ID_COUNT));
      const item = queue.reports.getState().unsent.find(({ id }) => id === reportId);
      if (item) await queue.reports.settleItem(item, { result: null });
      void deleteDiscardedReports();
    },
    start: () =>
      combineSubscriptions(
        startInterval(refuseExpiredReports, SECOND_MS),
        cache.subscribe(deleteDiscardedReports),
      ),
  };
}
