import type { LocationPermission, LocationReading } from '@core/fixes/locationReading';
import type { LocationAdapter } from '@data/adapters';
import * as Location from 'expo-location';
import { isTaskRegisteredAsync } from 'expo-task-manager';

export const LOCATION_TASK_NAME = 'dueback-location';

// iOS ignores `timeInterval`, and a distance filter suppresses every update at anchor, so the
// providers deliver often and `shouldSample` applies the rule.
const PROVIDER_OPTIONS = {
  accuracy: Location.Accuracy.Highest,
  timeInterval: 2000,
  distanceInterval: 0,
};

const TASK_OPTIONS: Location.LocationTaskOptions = {
  ...PROVIDER_OPTIONS,
  activityType: Location.ActivityType.OtherNavigation,
  // iOS classifies a slow boat as stationary, and would pause the updates.
  pausesUpdatesAutomatically: false,
  // In the background, readings arrive in batches, so the app wakes less often.
  deferredUpdatesInterval: 5000,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: 'Dueback is running for your trip',
    notificationBody: 'Tap to see what has been sent.',
    killServiceOnDestroy: false,
  },
};

export function toLocationReading({ coords, timestamp }: Location.LocationObject): LocationReading {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy,
    speedMps: coords.speed,
    headingDeg: coords.heading,
    timestamp: Math.round(timestamp),
  };
}

async function getPermission(): Promise<LocationPermission> {
  const { granted, status, ios, android } = await Location.getForegroundPermissionsAsync();
  const isPrecise = ios?.accuracy !== 'reduced' && android?.accuracy !== 'coarse';
  if (!(await Location.hasServicesEnabledAsync())) return { scope: 'services_off', isPrecise };
  if (!granted) return { scope: status === 'undetermined' ? 'undetermined' : 'denied', isPrecise };
  const background = await Location.getBackgroundPermissionsAsync();
  return { scope: background.granted ? 'always' : 'foreground', isPrecise };
}

export const locationAdapter: LocationAdapter = {
  getPermission,
  async requestForegroundPermission() {
    await Location.requestForegroundPermissionsAsync();
  },
  async requestBackgroundPermission() {
    await Location.requestBackgroundPermissionsAsync();
  },
  async watchPosition(onReading) {
    const subscription = await Location.watchPositionAsync(
      // Android's dialog would pause the app, and so restart the watch and reopen itself.
      { ...PROVIDER_OPTIONS, mayShowUserSettingsDialog: false },
      (location) => onReading(toLocationReading(location)),
    );
    return () => subscription.remove();
  },
  isTaskRegistered: () => isTaskRegisteredAsync(LOCATION_TASK_NAME),
  startTask: () => Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, TASK_OPTIONS),
  stopTask: () => Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME),
};
