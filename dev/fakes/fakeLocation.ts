import {
  isLocationAllowed,
  type LocationPermission,
  type LocationReading,
} from '@core/fixes/locationReading';
import type { LocationAdapter } from '@data/adapters';
import { createEmitter } from '@data/subscriptions';

export interface FakeLocation extends LocationAdapter {
  permission: LocationPermission;
  /** The most that the user grants at a prompt. */
  promptAnswer: 'denied' | 'foreground' | 'always';
  isTaskRunning: boolean;
  /** The permission requests, task starts and task stops, in order. */
  calls: string[];
  /** Delivers `reading` to the foreground watches. */
  emitReading(reading: LocationReading): void;
}

export function createFakeLocation(): FakeLocation {
  const readings = createEmitter<LocationReading>();
  const location: FakeLocation = {
    permission: { scope: 'always', isPrecise: true },
    promptAnswer: 'always',
    isTaskRunning: false,
    calls: [],
    emitReading: readings.emit,
    getPermission: async () => ({ ...location.permission }),
    async requestForegroundPermission() {
      location.calls.push('requestForeground');
      if (location.permission.scope !== 'undetermined') return;
      location.permission.scope = location.promptAnswer === 'denied' ? 'denied' : 'foreground';
    },
    async requestBackgroundPermission() {
      location.calls.push('requestBackground');
      if (isLocationAllowed(location.permission) && location.promptAnswer === 'always') {
        location.permission.scope = 'always';
      }
    },
    watchPosition: async (onReading) => readings.subscribe(onReading),
    isTaskRegistered: async () => location.isTaskRunning,
    async startTask() {
      location.calls.push('startTask');
      location.isTaskRunning = true;
    },
    async stopTask() {
      location.calls.push('stopTask');
      location.isTaskRunning = false;
    },
  };
  return location;
}
