import type { FixInput } from '@core/fixes/fix';
import type { Plan } from '@core/plans/plan';
import type { Report } from '@core/reports/report';
import { MINUTE_MS, SECOND_MS, type Clock } from '@core/time/time';
import type { QueuedAction } from '@core/trips/unsentActions';

import type { ApiClient } from '../api/apiClient';
import type { Collection } from '../cache/collection';
import type { JsonStorage } from '../storage/jsonStorage';
import { createEmitter, type Emitter, type ReadonlyStore } from '../subscriptions';
import { createFixBacklog, type FixBatch } from './fixBacklog';
import { createItemQueue, type ItemQueue } from './itemQueue';
import { createUploader, type Uploader } from './uploader';
import { uploadAction, uploadFixes, uploadReport, type QueuedReport } from './uploadRequests';

export interface SettledFixBatch extends FixBatch {
  rejectedCount: number;
}

/** The phone's one upload queue. An item is stored first, and leaves only on the server's answer. */
export interface UploadQueue {
  actions: ItemQueue<QueuedAction> & Pick<Uploader, 'retry'>;
  reports: ItemQueue<QueuedReport> & Pick<Uploader, 'retry'>;
  fixes: Pick<Uploader, 'retry'> & {
    count: ReadonlyStore<number>;
    appendFix(planId: string, fix: FixInput): Promise<void>;
  };
  loadItems(): Promise<void>;
  /** Sends each kind whose next attempt is due: trip actions, reports, then fixes. Never rejects. */
  flushDueItems(): Promise<void>;
  /** Like `flushDueItems`, but ignores the retry schedule. */
  flushAllItems(): Promise<void>;
  /** Reports each stored report, before it leaves `reports`. */
  subscribeToStoredReports: Emitter<Report>['subscribe'];
  subscribeToSettledFixes: Emitter<SettledFixBatch>['subscribe'];
}

interface UploadQueueOptions {
  api: ApiClient;
  storage: JsonStorage;
  phoneClock: Clock;
  ownPlans: Collection<Plan>;
}

export function createUploadQueue({
  api,
  storage,
  phoneClock,
  ownPlans,
}: UploadQueueOptions): UploadQueue {
  const actions = createItemQueue<QueuedAction>(storage, 'queue/actions');
  const reports = createItemQueue<QueuedReport>(storage, 'queue/reports');
  const backlog = createFixBacklog(storage);
  const storedReports = createEmitter<Report>();
  const settledFixes = createEmitter<SettledFixBatch>();

  async function uploadNextAction(): Promise<boolean> {
    const item = await actions.peekItem();
    if (!item) return false;
    const outcome = await uploadAction(api, item);
    // The plan is stored first, so that no restart can find the action gone and the plan unchanged.
    await ('result' in outcome ? ownPlans.upsertItem(outcome.result) : ownPlans.refreshData());
    await actions.settleItem(item, outcome);
    return true;
  }

  async function uploadNextReport(): Promise<boolean> {
    const item = await reports.peekItem();
    if (!item) return false;
    const outcome = await uploadReport(api, item);
    if ('result' in outcome) storedReports.emit(outcome.result);
    await reports.settleItem(item, outcome);
    return true;
  }

  async function uploadNextFixes(): Promise<boolean> {
    await actions.loadState();
    const unsentStarts = actions.getState().unsent.filter(({ action }) => action.type === 'start');
    const batch = await backlog.peekBatch(unsentStarts.map(({ planId }) => planId));
    if (!batch) return false;
    const outcome = await uploadFixes(api, batch);
    const result = 'result' in outcome ? outcome.result : undefined;
    settledFixes.emit({ ...batch, rejectedCount: result?.rejectedCount ?? batch.fixes.length });
    await backlog.removeBatch(batch);
    // A phone in the background has no socket, and learns of a status change only here.
    if (result?.status !== ownPlans.findItem(batch.planId)?.status) await ownPlans.refreshData();
    return true;
  }

  const common = { storage, phoneClock, maxRetryDelayMs: MINUTE_MS };
  const actionUploader = createUploader({
    ...common,
    kind: 'actions',
    maxRetryDelayMs: 15 * SECOND_MS,
    uploadNextItem: uploadNextAction,
  });
  const reportUploader = createUploader({
    ...common,
    kind: 'reports',
    uploadNextItem: uploadNextReport,
  });
  const fixUploader = createUploader({ ...common, kind: 'fixes', uploadNextItem: uploadNextFixes });
  const uploaders = [actionUploader, reportUploader, fixUploader];

  async function flushDueItems(): Promise<void> {
    for (const uploader of uploaders) await uploader.flushItems();
  }

  return {
    actions: { ...actions, retry: actionUploader.retry },
    reports: { ...reports, retry: reportUploader.retry },
    fixes: { count: backlog.fixCount, appendFix: backlog.appendFix, retry: fixUploader.retry },
    async loadItems() {
      await Promise.all([actions.loadState(), reports.loadState(), backlog.loadFixes()]);
    },
    flushDueItems,
    flushAllItems() {
      uploaders.forEach((uploader) => uploader.skipRetryDelay());
      return flushDueItems();
    },
    subscribeToStoredReports: storedReports.subscribe,
    subscribeToSettledFixes: settledFixes.subscribe,
  };
}
