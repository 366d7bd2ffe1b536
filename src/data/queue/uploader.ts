import { SECOND_MS, type Clock } from '@core/time/time';
import { createStore } from 'zustand/vanilla';

import { ApiError } from '../api/ApiError';
import type { JsonStorage } from '../storage/jsonStorage';
import { createPersistentStore } from '../storage/persistentStore';
import type { ReadonlyStore } from '../subscriptions';
import { coalesceRuns, logFailure } from '../tasks';

const FIRST_RETRY_DELAY_MS = 5 * SECOND_MS;

export interface RetryState {
  failureCount: number;
  /** Epoch milliseconds on the phone's clock. */
  nextAttemptAt: number;
  /** The server's message when it answered the last attempt, for example with a rate limit. */
  serverMessage: string | null;
}

/** Uploads one kind of queued item, in order and with its own retry schedule. */
export interface Uploader {
  /** Null unless the last attempt failed. */
  retry: ReadonlyStore<RetryState | null>;
  /** Uploads until nothing is left or a request fails, if an attempt is due. Never rejects. */
  flushItems(): Promise<void>;
  /** Makes the next flush attempt an upload whatever the retry schedule says. */
  skipRetryDelay(): void;
}

interface UploaderOptions {
  storage: JsonStorage;
  phoneClock: Clock;
  kind: string;
  maxRetryDelayMs: number;
  /** Uploads and removes the next item. Resolves to false when there is none. */
  uploadNextItem: () => Promise<boolean>;
}

export function createUploader({
  storage,
  phoneClock,
  kind,
  maxRetryDelayMs,
  uploadNextItem,
}: UploaderOptions): Uploader {
  const storedRetry = createPersistentStore<RetryState | null>(
    storage,
    `queue/retry/${kind}`,
    null,
  );
  const retry = createStore<RetryState | null>(() => null);
  storedRetry.subscribe((state) => retry.setState(state, true));
  let shouldSkipDelay = false;

  function isAttemptDue(): boolean {
    const remainingMs = (retry.getState()?.nextAttemptAt ?? 0) - phoneClock.getTime();
    // More than the maximum remains when the phone's clock has been set back.
    return shouldSkipDelay || remainingMs <= 0 || remainingMs > maxRetryDelayMs;
  }

  /** Changes memory first, so that the retry delay also applies when storage is full. */
  function setRetry(state: RetryState | null): Promise<void> {
    retry.setState(state, true);
    return storedRetry.updateState(() => state);
  }

  function scheduleRetry(error: unknown): Promise<void> {
    const failureCount = retry.getState()?.failureCount ?? 0;
    const delayMs = Math.min(maxRetryDelayMs, FIRST_RETRY_DELAY_MS * 2 ** failureCount);
    return setRetry({
      failureCount: failureCount + 1,
      nextAttemptAt: phoneClock.getTime() + delayMs,
      serverMessage: error instanceof ApiError && error.status !== null ? error.message : null,
    });
  }

  return {
    retry,
    flushItems: coalesceRuns(async () => {
      await storedRetry.loadState();
      if (!isAttemptDue()) return;
      shouldSkipDelay = false;
      try {
        while (await uploadNextItem());
      } catch (error) {
        logFailure(error);
        return scheduleRetry(error);
      }
      await setRetry(null);
    }),
    skipRetryDelay() {
      shouldSkipDelay = true;
    },
  };
}
