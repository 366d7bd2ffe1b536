import { isMonitored, type Plan } from '@core/plans/plan';
import { MapButton } from '@ui/components/MapButton';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { ConfirmSheet } from '../common/ConfirmSheet';
import { useOwnPlans, useUnderwayPlan } from '../plans/useOwnPlans';
import { useSharingStatus, useSharingSwitch } from './useSharing';

interface LabelProps {
  isLabelVisible: boolean;
}

function SharingSwitchButton({ plan, ...props }: LabelProps & { plan: Plan }): ReactNode {
  const { isOn, toggleSharing } = useSharingSwitch(plan);
  const isLive = useSharingStatus(plan) === 'live';
  const colorWhenOn = isLive ? 'activeText' : 'warningText';
  return (
    <MapButton
      {...props}
      role="switch"
      aria-checked={isOn}
      label="Share live"
      icon={isLive ? 'access-point' : 'access-point-off'}
      colorName={isOn ? colorWhenOn : 'text'}
      onPress={() => toggleSharing()}
    />
  );
}

function NoTripSharingButton({
  onOpenPlan,
  ...props
}: LabelProps & { onOpenPlan: () => void }): ReactNode {
  const [isExplaining, setIsExplaining] = useState(false);
  return (
    <>
      <MapButton
        {...props}
        label="Share live"
        icon="access-point-off"
        onPress={() => setIsExplaining(true)}
      />
      {isExplaining && (
        <ConfirmSheet
          title="Start a trip to share live"
          message="Your position is shared only during a trip, and only with the people who follow its float plan."
          confirmLabel="Go to the float plan"
          dismissLabel="Not now"
          tone="action"
          onConfirm={onOpenPlan}
          onDismiss={() => setIsExplaining(false)}
        />
      )}
    </>
  );
}

/** The chart's Float plan and Share live buttons. */
export function TripMapButtons(props: LabelProps): ReactNode {
  const underwayPlan = useUnderwayPlan();
  const monitoredPlan = useOwnPlans().find(isMonitored);
  const openPlan = (): void =>
    router.push(`/plans/${(underwayPlan ?? monitoredPlan)?.id ?? 'new'}`);
  return (
    <>
      <MapButton
        {...props}
        label="Float plan"
        icon="clipboard-text-clock-outline"
        onPress={openPlan}
      />
      {underwayPlan ? (
        <SharingSwitchButton {...props} plan={underwayPlan} />
      ) : (
        <NoTripSharingButton {...props} onOpenPlan={openPlan} />
      )}
    </>
  );
}
