import { ApiError } from './api/ApiError';
import { StorageError } from './storage/jsonStorage';

/**
 * Handles the failure of work that no screen awaits and that a later trigger repeats.
 * API and storage failures are expected, and the stores already expose them.
 */
export function logFailure(error: unknown): void {
  if (error instanceof ApiError || error instanceof StorageError) return;
  console.warn('Background operation failed', error);
}

/**
 * Returns a function that runs `runTask` without overlap. Calls during a run share one further
 * run, so each caller's promise covers a run that started after its call.
 */
export function coalesceRuns(runTask: () => Promise<void>): () => Promise<void> {
  let lastRun: Promise<unknown> = Promise.resolve();
  let queuedRun: Promise<void> | null = null;
  return () => {
    if (queuedRun) return queuedRun;
    queuedRun = lastRun.then(() => {
      queuedRun = null;
      return runTask().catch(logFailure);
    });
    lastRun = queuedRun;
    return queuedRun;
  };
}
