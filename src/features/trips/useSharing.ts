import type { Plan } from '@core/plans/plan';
import { getSharingStatus, type SharingStatus } from '@core/trips/sharingStatus';
import { hasLocationPermission } from '@state/phoneSettingsStore';
import { showToast } from '@ui/components/toasts';
import { useStore } from 'zustand';

import { useIsOffline, useServices } from '../common/services';
import { useAsyncAction } from '../common/useAsyncAction';
import { useNow } from '../common/useNow';

export function useSharingStatus(plan: Plan): SharingStatus {
  const { trips, queue, phoneSettings, clock } = useServices();
  const hasUploadFailed = useStore(queue.fixes.retry, (retry) => retry !== null);
  return getSharingStatus({
    plan,
    recording: useStore(trips.recorder.recording),
    isLocationAllowed: useStore(phoneSettings, hasLocationPermission),
    isUploadBlocked: useIsOffline() || hasUploadFailed,
    now: useNow(),
    clockOffsetMs: clock.getOffsetMs(),
  });
}

/** The skipper's choice on this phone. `useSharingStatus` says whether positions arrive. */
export function useSharingSwitch(plan: Plan): { isOn: boolean; toggleSharing: () => void } {
  const { trips, phoneSettings } = useServices();
  const isOn =
    useStore(trips.recorder.recording, (recording) => recording?.planId === plan.id) &&
    plan.isSharing;
  const [toggleSharing] = useAsyncAction(async () => {
    if (!isOn && !hasLocationPermission(phoneSettings.getState())) {
      return showToast('Live sharing is unavailable while location is off', 'error');
    }
    await trips.performAction(plan.id, { type: 'set_sharing', isSharing: !isOn });
  });
  return { isOn, toggleSharing };
}
