import { APPROXIMATE_ACCURACY_M } from '../fixes/fixDescription';
import { isLocationAllowed, type LocationPermission } from '../fixes/locationReading';

export interface PhoneSettings {
  location: LocationPermission;
  areNotificationsAllowed: boolean;
  areExactAlarmsAllowed: boolean;
  isBatteryOptimized: boolean;
}

export interface ReadinessFacts extends PhoneSettings {
  /** The notifications switch in Settings. */
  areNotificationsEnabled: boolean;
  accuracyM: number | null;
}

export type ReadinessProblem =
  | 'location_off'
  | 'foreground_only'
  | 'approximate_location'
  | 'notifications_off'
  | 'exact_alarms_off'
  | 'battery_optimized';

export function listReadinessProblems(facts: ReadinessFacts): ReadinessProblem[] {
  const { location, accuracyM } = facts;
  const isApproximate = !location.isPrecise || (accuracyM ?? 0) >= APPROXIMATE_ACCURACY_M;
  const checks: [ReadinessProblem, boolean][] = [
    ['location_off', !isLocationAllowed(location)],
    ['foreground_only', location.scope === 'foreground'],
    ['approximate_location', isLocationAllowed(location) && isApproximate],
    ['notifications_off', !facts.areNotificationsAllowed || !facts.areNotificationsEnabled],
    ['exact_alarms_off', !facts.areExactAlarmsAllowed],
    ['battery_optimized', facts.isBatteryOptimized],
  ];
  return checks.filter(([, isPresent]) => isPresent).map(([problem]) => problem);
}
