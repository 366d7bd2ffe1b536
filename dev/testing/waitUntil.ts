import { setTimeout as sleep } from 'node:timers/promises';

const RETRY_INTERVAL_MS = 20;

/** Calls `assertCondition` until it does not throw, and rethrows its error after `timeoutMs`. */
export async function waitUntil<Result>(
  assertCondition: () => Result | Promise<Result>,
  timeoutMs = 55_000,
): Promise<Result> {
  const deadline = performance.now() + timeoutMs;
  while (performance.now() < deadline) {
    try {
      return await assertCondition();
    } catch {
      await sleep(RETRY_INTERVAL_MS);
    }
  }
  return assertCondition();
}
