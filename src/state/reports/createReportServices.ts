import type { MapView } from '@core/geo/mapView';
import type { DisplayedReport } from '@core/reports/displayedReports';
import { getRevealingView } from '@core/reports/pinLayout';
import type { ReportInput } from '@core/reports/reportSchema';
import {
  combineSubscriptions,
  createEmitter,
  type Emitter,
  type Unsubscribe,
} from '@data/subscriptions';
import { logFailure } from '@data/tasks';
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
  /** Emits the view that the chart must move to when a submitted report is out of view. */
  subscribeToRevealingViews: Emitter<MapView>['subscribe'];
  deleteReport(report: DisplayedReport): Promise<void>;
  start(): Unsubscribe;
}

export function createReportServices(context: UserContext): ReportServices {
  const { chart, position } = context;
  const feed = createReportFeed(context);
  const changes = createReportChanges(context.api, feed);
  const outbox = createReportOutbox(context, feed, changes);
  const display = createDisplayStore(context, feed, changes);
  const typeFilter = createTypeFilterStore();
  const revealingViews = createEmitter<MapView>();

  function revealReport(input: ReportInput): void {
    typeFilter.revealType(input.type);
    const view = getRevealingView(input, position.getState(), chart.lastView.getState());
    if (!view) return;
    revealingViews.emit(view);
    // Without a fix this sets the report area, which must not wait for a covered map to move.
    chart.lastView.updateState(() => view).catch(logFailure);
  }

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
      revealReport(input);
      return result;
    },
    subscribeToRevealingViews: revealingViews.subscribe,
    deleteReport: ({ id, isUnsent }) =>
      isUnsent ? outbox.discardReport(id) : changes.deleteReport(id),
    start: () => combineSubscriptions(feed.start(), outbox.start(), display.start()),
  };
}
