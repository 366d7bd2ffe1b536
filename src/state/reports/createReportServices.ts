import type { DisplayedReport } from '@core/reports/displayedReports';
import type { ReportInput } from '@core/reports/reportSchema';
import {
  combineSubscriptions,
  createEmitter,
  type Emitter,
  type Unsubscribe,
} from '@data/subscriptions';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { UserContext } from '../contexts';
import { createDisplayStore, type DisplayStore } from './displayStore';
import { createDraftStore, type DraftStore } from './draftStore';
import { createReportChanges, type ReportChanges } from './reportChanges';
import { createReportFeed, type ReportFeed } from './reportFeed';
import { createReportOutbox, type SubmitResult } from './reportOutbox';
import { createTypeFilterStore, type TypeFilterStore } from './typeFilterStore';
import {
  createVerificationPromptStore,
  type VerificationPromptStore,
} from './verificationPromptStore';

export interface ReportServices {
  feed: ReportFeed;
  changes: ReportChanges;
  display: DisplayStore;
  draft: DraftStore;
  typeFilter: TypeFilterStore;
  verificationPrompt: VerificationPromptStore;
  /** The reports under the last press on overlapping pins, until their sheet is dismissed. */
  overlappingIds: StoreApi<string[]>;
  submitReport(input: ReportInput): Promise<SubmitResult>;
  /** Emits each submitted report, whether it is sent or queued. */
  subscribeToSubmissions: Emitter<ReportInput>['subscribe'];
  deleteReport(report: DisplayedReport): Promise<void>;
  start(): Unsubscribe;
}

export function createReportServices(context: UserContext): ReportServices {
  const feed = createReportFeed(context);
  const changes = createReportChanges(context.api, feed);
  const outbox = createReportOutbox(context, feed, changes);
  const display = createDisplayStore(context, feed, changes);
  const typeFilter = createTypeFilterStore();
  const submissions = createEmitter<ReportInput>();

  return {
    feed,
    changes,
    display,
    typeFilter,
    draft: createDraftStore(context),
    verificationPrompt: createVerificationPromptStore(context, display),
    overlappingIds: createStore<string[]>(() => []),
    async submitReport(input) {
      const result = await outbox.submitReport(input);
      typeFilter.revealType(input.type);
      submissions.emit(input);
      return result;
    },
    subscribeToSubmissions: submissions.subscribe,
    deleteReport: ({ id, isUnsent }) =>
      isUnsent ? outbox.discardReport(id) : changes.deleteReport(id),
    start: () => combineSubscriptions(feed.start(), outbox.start(), display.start()),
  };
}
