import { logFailure } from '@data/tasks';
import { hasLocationPermission } from '@state/phoneSettingsStore';
import { MapButton } from '@ui/components/MapButton';
import { showToast } from '@ui/components/toasts';
import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { ConfirmSheet } from '../common/ConfirmSheet';
import { useServices } from '../common/services';

export interface LocateButtonProps {
  isFollowing: boolean;
  onFollow: () => void;
}

/** Centres the chart on the user. It also makes the first request for location permission. */
export function LocateButton({ isFollowing, onFollow }: LocateButtonProps): ReactNode {
  const { phoneSettings, position, trips } = useServices();
  const isAllowed = useStore(phoneSettings, hasLocationPermission);
  const isUndetermined = useStore(
    phoneSettings,
    (settings) => settings?.location.scope === 'undetermined',
  );
  const hasFix = useStore(position, (fix) => fix !== null);
  const isFocused = useIsFocused();
  const [isExplaining, setIsExplaining] = useState(false);

  useEffect(() => {
    if (isFocused && isUndetermined) phoneSettings.requestForegroundLocation().catch(logFailure);
  }, [isFocused, isUndetermined, phoneSettings]);

  function handlePress(): void {
    onFollow();
    if (!isAllowed) setIsExplaining(true);
    else if (!hasFix) showToast('Waiting for a GPS position');
  }

  return (
    <>
      <MapButton
        icon={isAllowed ? 'crosshairs-gps' : 'crosshairs-off'}
        label={isAllowed ? 'Go to my position' : 'Location is off'}
        colorName={isFollowing && hasFix ? 'activeText' : 'text'}
        aria-selected={isFollowing && hasFix}
        onPress={handlePress}
      />
      {isExplaining && (
        <ConfirmSheet
          title="Location is off"
          message="Dueback needs your location to show you on the chart, to report at your position and to share live."
          confirmLabel="Open phone settings"
          dismissLabel="Not now"
          tone="action"
          onConfirm={() => trips.resolveProblem('location_off')}
          onDismiss={() => setIsExplaining(false)}
        />
      )}
    </>
  );
}
