import { convertReading, type LocationReading } from '@core/fixes/locationReading';
import { isUnderway, type Plan } from '@core/plans/plan';
import { toIsoTime } from '@core/time/time';
import { addSample, shouldSample, type Recording } from '@core/trips/recording';
import { projectPlan } from '@core/trips/unsentActions';
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import type { Adapters } from '../adapters';
import type { ServerClock } from '../api/serverClock';
import type { Collection } from '../cache/collection';
import type { SettledFixBatch, UploadQueue } from '../queue/uploadQueue';
import type { JsonStorage } from '../storage/jsonStorage';
import { createPersistentStore } from '../storage/persistentStore';
import type { ReadonlyStore } from '../subscriptions';
import { logFailure } from '../tasks';

/** Turns location readings into queued fixes. It needs no screen and no state in memory. */
export interface TripRecorder {
  recording: ReadonlyStore<Recording | null>;
  /** True while the last sample could not be stored. */
  hasStorageFailure: ReadonlyStore<boolean>;
  /** Loads the recording, the plans and the queue. The other methods require it. */
  loadTrip(): Promise<void>;
  /** Returns the recording while its trip is underway and shared, unsent actions included. */
  findActiveRecording(): Recording | null;
  /** Makes this the phone that records `planId`. */
  enableRecording(planId: string): Promise<void>;
  /** Never rejects: a failure sets `hasStorageFailure`. */
  recordReadings(readings: LocationReading[]): Promise<void>;
}

interface TripRecorderOptions {
  adapters: Adapters;
  storage: JsonStorage;
  clock: ServerClock;
  queue: UploadQueue;
  ownPlans: Collection<Plan>;
}

export function createTripRecorder({
  adapters,
  storage,
  clock,
  queue,
  ownPlans,
}: TripRecorderOptions): TripRecorder {
  const { device, location, phoneClock } = adapters;
  const recording = createPersistentStore<Recording | null>(storage, 'recording', null);
  const hasStorageFailure = createStore(() => false);
  // The foreground watch and the background task deliver the same readings concurrently.
  const mutex = new Mutex();

  async function loadTrip(): Promise<void> {
    await Promise.all([recording.loadState(), ownPlans.loadStoredData(), queue.loadItems()]);
  }

  function findActiveRecording(): Recording | null {
    const state = recording.getState();
    const acknowledgedPlan = state && ownPlans.findItem(state.planId);
    if (!acknowledgedPlan) return null;
    const plan = projectPlan(acknowledgedPlan, queue.actions.getState().unsent, clock.getTime());
    return isUnderway(plan) && plan.isSharing ? state : null;
  }

  async function recordReading(reading: LocationReading): Promise<void> {
    const state = findActiveRecording();
    if (!state || !shouldSample(state, reading, phoneClock.getTime())) return;
    if (!device.isForeground() && (await location.getPermission()).scope !== 'always') return;
    const batteryPct = await device.getBatteryPct().catch(() => null);
    await queue.fixes.appendFix(state.planId, {
      ...convertReading(reading, clock.getOffsetMs()),
      batteryPct,
    });
    await recording.updateState((current) => current && addSample(current, reading));
    hasStorageFailure.setState(false);
  }

  function recordUpload({ planId, fixes, rejectedCount }: SettledFixBatch): Promise<void> {
    const newestFix = rejectedCount < fixes.length ? fixes.at(-1) : undefined;
    const upload = newestFix && {
      uploadedAt: toIsoTime(clock.getTime()),
      recordedAt: newestFix.recordedAt,
    };
    return recording.updateState((state) =>
      state?.planId === planId
        ? { ...state, rejectedCount, lastUpload: upload ?? state.lastUpload }
        : state,
    );
  }

  queue.subscribeToSettledFixes((batch) => void recordUpload(batch).catch(logFailure));

  return {
    recording,
    hasStorageFailure,
    loadTrip,
    findActiveRecording,
    enableRecording: (planId) =>
      recording.updateState((state) => ({
        planId,
        enabledAt: phoneClock.getTime(),
        lastSample: null,
        distanceNm: state?.planId === planId ? state.distanceNm : 0,
        lastUpload: null,
        rejectedCount: 0,
      })),
    recordReadings: (readings) =>
      mutex.runExclusive(async () => {
        try {
          const sortedReadings = [...readings].sort(
            (first, second) => first.timestamp - second.timestamp,
          );
          for (const reading of sortedReadings) await recordReading(reading);
        } catch (error) {
          logFailure(error);
          hasStorageFailure.setState(true);
        }
      }),
  };
}
