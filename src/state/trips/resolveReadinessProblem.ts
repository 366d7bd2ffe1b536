import type { ReadinessProblem } from '@core/trips/readiness';

import type { UserContext } from '../contexts';

/** Shows the system's prompt for `problem` if it has not been shown, and otherwise its settings. */
export async function resolveReadinessProblem(
  { adapters: { device }, phoneSettings, preferences }: UserContext,
  problem: ReadinessProblem,
): Promise<void> {
  switch (problem) {
    case 'location_off': {
      const scope = phoneSettings.getState()?.location.scope;
      if (scope === 'undetermined') return phoneSettings.requestForegroundLocation();
      return device.openSettings(scope === 'services_off' ? 'location' : 'app');
    }
    // Android 11 and later accept the background request only after the foreground grant.
    case 'foreground_only':
      if (preferences.getState().hasRequestedBackgroundLocation) return device.openSettings('app');
      await preferences.updateState((state) => ({
        ...state,
        hasRequestedBackgroundLocation: true,
      }));
      return phoneSettings.requestBackgroundLocation();
    case 'notifications_off':
      await preferences.updateState((state) => ({ ...state, areNotificationsEnabled: true }));
      await phoneSettings.requestNotifications();
      if (!phoneSettings.getState()?.areNotificationsAllowed) await device.openSettings('app');
      return;
    case 'approximate_location':
      return device.openSettings('app');
    case 'exact_alarms_off':
      return device.openSettings('alarms');
    case 'battery_optimized':
      return device.openSettings('battery');
  }
}
