import { isLocationAllowed } from '@core/fixes/locationReading';
import type { PhoneSettings } from '@core/trips/readiness';
import type { Adapters } from '@data/adapters';
import type { ReadonlyStore } from '@data/subscriptions';
import { coalesceRuns } from '@data/tasks';
import { createStore } from 'zustand/vanilla';

/** The phone's permissions for this app. The state is null until they have been read. */
export interface PhoneSettingsStore extends ReadonlyStore<PhoneSettings | null> {
  refreshSettings(): Promise<void>;
  requestForegroundLocation(): Promise<void>;
  requestBackgroundLocation(): Promise<void>;
  requestNotifications(): Promise<void>;
}

export function hasLocationPermission(settings: PhoneSettings | null): boolean {
  return settings !== null && isLocationAllowed(settings.location);
}

export function createPhoneSettingsStore({
  location,
  notifications,
  device,
}: Adapters): PhoneSettingsStore {
  const { setState, ...store } = createStore<PhoneSettings | null>(() => null);

  const refreshSettings = coalesceRuns(async () => {
    const [locationPermission, notificationPermissions, isBatteryOptimized] = await Promise.all([
      location.getPermission(),
      notifications.getPermissions(),
      device.isBatteryOptimized(),
    ]);
    setState(
      { location: locationPermission, ...notificationPermissions, isBatteryOptimized },
      true,
    );
  });

  return {
    ...store,
    refreshSettings,
    requestForegroundLocation: () => location.requestForegroundPermission().then(refreshSettings),
    requestBackgroundLocation: () => location.requestBackgroundPermission().then(refreshSettings),
    requestNotifications: () => notifications.requestPermission().then(refreshSettings),
  };
}
