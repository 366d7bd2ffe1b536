import { setTimeout as sleep } from 'node:timers/promises';

import type { Logger } from 'pino';

export interface RecurringJob {
  /** Resolves when the run in progress has finished. */
  stop(): Promise<void>;
}

/** Calls `runJob` now, and `intervalMs` after each run ends. A failed run is logged. */
export function startRecurringJob(
  jobName: string,
  intervalMs: number,
  logger: Logger,
  runJob: () => Promise<void>,
): RecurringJob {
  const controller = new AbortController();

  async function runUntilStopped(): Promise<void> {
    while (!controller.signal.aborted) {
      await runJob().catch((error) => logger.error({ error }, `${jobName} failed`));
      // The timer rejects only when `stop` aborts it.
      await sleep(intervalMs, undefined, { signal: controller.signal }).catch(() => {});
    }
  }

  const completion = runUntilStopped();
  return {
    stop() {
      controller.abort();
      return completion;
    },
  };
}
