import type { BackgroundTasks } from '@data/backgroundTasks';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import type { LocationObject } from 'expo-location';
import { defineTask } from 'expo-task-manager';

import { LOCATION_TASK_NAME, toLocationReading } from './location';

const SYNC_TASK_NAME = 'dueback-sync';
/** The shortest interval that Android accepts. iOS treats it as a lower bound. */
const SYNC_INTERVAL_MIN = 15;

export function defineBackgroundTasks(tasks: BackgroundTasks): void {
  // A callback with an error has no locations, but is still a chance to send the upload queue.
  defineTask<{ locations?: LocationObject[] } | null>(LOCATION_TASK_NAME, ({ data }) =>
    tasks.handleLocationReadings(data?.locations?.map(toLocationReading) ?? []),
  );
  defineTask(SYNC_TASK_NAME, async () => {
    await tasks.runPeriodicSync();
    return BackgroundTaskResult.Success;
  });
}

export function schedulePeriodicSync(): Promise<void> {
  return registerTaskAsync(SYNC_TASK_NAME, { minimumInterval: SYNC_INTERVAL_MIN });
}
