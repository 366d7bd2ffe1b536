import { selectPromptReportId } from '@core/reports/verificationPrompt';
import { createPersistentStore } from '@data/storage/persistentStore';
import { combineSubscriptions, type ReadonlyStore, type Unsubscribe } from '@data/subscriptions';
import { coalesceRuns } from '@data/tasks';
import { createStore } from 'zustand/vanilla';

import type { UserContext } from '../contexts';
import type { DisplayStore } from './displayStore';

const MAX_PROMPTED_ID_COUNT = 200;

/** The id of the report that "Still there?" asks about, or null. */
export interface VerificationPromptStore extends ReadonlyStore<string | null> {
  /** Call this only while the prompt can be seen, because each report is prompted for once. */
  watchReports(): Unsubscribe;
  dismissPrompt(): void;
}

export function createVerificationPromptStore(
  { clock, position, storage }: UserContext,
  display: DisplayStore,
): VerificationPromptStore {
  const { setState, ...store } = createStore<string | null>(() => null);
  const promptedIds = createPersistentStore<string[]>(storage, 'promptedReportIds', []);

  const updatePrompt = coalesceRuns(async () => {
    await promptedIds.loadState();
    const currentId = store.getState();
    const inputs = {
      reports: display.getState().reports,
      fix: position.getState(),
      currentId,
      promptedIds: promptedIds.getState(),
    };
    const nextId = selectPromptReportId(inputs, clock.getTime());
    setState(nextId);
    if (nextId === null || nextId === currentId) return;
    await promptedIds.updateState((ids) => [...ids, nextId].slice(-MAX_PROMPTED_ID_COUNT));
  });

  return {
    ...store,
    watchReports() {
      void updatePrompt();
      return combineSubscriptions(
        position.subscribe(updatePrompt),
        display.subscribe(updatePrompt),
      );
    },
    dismissPrompt: () => setState(null),
  };
}
