import { MAX_LIVE_AGE_MS } from '@core/trips/sharingStatus';
import { createStore } from 'zustand/vanilla';

import type { Adapters, LocationAdapter } from '../adapters';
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

export async function stopRegisteredTask(location: LocationAdapter): Promise<void> {
  if (await location.isTaskRegistered()) await location.stopTask();
}

export function createLocationTask(
  { location, device, phoneClock }: Adapters,
  isNeeded: () => boolean,
): LocationTask {
  const status = createStore<LocationTaskStatus>(() => 'stopped');
  /** The last delivery, or when the task became necessary. */
  let lastActivityAt: number | null = null;
  // The registration outlives a killed process, but Android's foreground service does not, so each
  // process starts the task once. Further starts make failures more frequent.
  let isStartRequired = true;

  function resetState(nextStatus: LocationTaskStatus): void {
    lastActivityAt = null;
    isStartRequired = true;
    status.setState(nextStatus);
  }

  async function stopTask(nextStatus: LocationTaskStatus): Promise<void> {
    await stopRegisteredTask(location);
    resetState(nextStatus);
  }

  const syncTask = coalesceRuns(async () => {
    if (!isNeeded()) return stopTask('stopped');
    const { scope } = await location.getPermission();
    // A running task resumes with the services. On Android, one started without them never delivers.
    if (scope === 'services_off') return resetState('no_permission');
    if (scope !== 'always') return stopTask('no_permission');

    lastActivityAt ??= phoneClock.getTime();
    const isSilent = phoneClock.getTime() - lastActivityAt > MAX_LIVE_AGE_MS;
    if (isSilent && status.getState() !== 'silent') isStartRequired = true;
    if (isStartRequired && device.isForeground()) {
      try {
        await location.startTask();
        isStartRequired = false;
      } catch {
        return status.setState('failed');
      }
    }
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
