import { MAX_LIVE_AGE_MS } from '@core/trips/sharingStatus';
import { createStore } from 'zustand/vanilla';

import type { Adapters } from '../adapters';
import type { ReadonlyStore } from '../subscriptions';
import { coalesceRuns } from '../tasks';

/** `failed`: it did not start. `silent`: it started, but delivers nothing. */
export type LocationTaskStatus = 'stopped' | 'running' | 'no_permission' | 'failed' | 'silent';

export interface LocationTask {
  status: ReadonlyStore<LocationTaskStatus>;
  /** Starts or stops the task to match `isNeeded`. Runs never overlap, and never reject. */
  syncTask(): Promise<void>;
  recordDelivery(): void;
}

export function createLocationTask(
  { location, device, phoneClock }: Adapters,
  isNeeded: () => boolean,
): LocationTask {
  const status = createStore<LocationTaskStatus>(() => 'stopped');
  /** The last delivery, or when this process first saw the task registered. */
  let lastActivityAt: number | null = null;

  async function stopTask(nextStatus: LocationTaskStatus): Promise<void> {
    if (await location.isTaskRegistered()) await location.stopTask();
    lastActivityAt = null;
    status.setState(nextStatus);
  }

  async function startTask(): Promise<boolean> {
    if (!device.isForeground()) return false;
    return location.startTask().then(
      () => true,
      () => false,
    );
  }

  const syncTask = coalesceRuns(async () => {
    if (!isNeeded()) return stopTask('stopped');
    if ((await location.getPermission()).scope !== 'always') return stopTask('no_permission');
    // Restarting a task that delivers makes failures more frequent, so a registered one is left.
    if (!(await location.isTaskRegistered()) && !(await startTask())) return stopTask('failed');

    lastActivityAt ??= phoneClock.getTime();
    const isSilent = phoneClock.getTime() - lastActivityAt > MAX_LIVE_AGE_MS;
    // The registration outlives a killed process, so a task that falls silent is started once more.
    if (isSilent && status.getState() !== 'silent') await startTask();
    status.setState(isSilent ? 'silent' : 'running');
  });

  return {
    status,
    syncTask,
    recordDelivery() {
      lastActivityAt = phoneClock.getTime();
    },
  };
}
