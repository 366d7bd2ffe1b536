import { formatTimeInSentence } from '@core/format/times';
import type { FiledPlan } from '@core/plans/plan';
import { ETA_PASSED_MESSAGE, hasEtaPassed } from '@core/plans/planSchema';
import type { IsoTime } from '@core/time/time';
import { logFailure } from '@data/tasks';
import { hasLocationPermission } from '@state/phoneSettingsStore';
import { Button } from '@ui/components/Button';
import { Sheet } from '@ui/components/Sheet';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Text } from 'react-native-paper';
import { useStore } from 'zustand';

import { useServices } from '../common/services';
import { useAsyncAction } from '../common/useAsyncAction';
import { useNow } from '../common/useNow';
import { FollowersNotice } from '../plans/FollowersNotice';
import { EtaChoices } from './EtaChoices';
import { ReadinessNotices } from './ReadinessNotices';

function StartTripSheet({
  plan,
  onDismiss,
}: {
  plan: FiledPlan;
  onDismiss: () => void;
}): ReactNode {
  const { trips, phoneSettings } = useServices();
  const isSharing = useStore(phoneSettings, hasLocationPermission);
  const [newEta, setNewEta] = useState<IsoTime>();
  const now = useNow();
  const eta = newEta ?? plan.eta;
  const [startTrip, isLoading] = useAsyncAction(async () => {
    await trips.performAction(plan.id, { type: 'start', eta: newEta, isSharing });
    router.dismissTo('/');
  });

  if (hasEtaPassed(eta, now)) {
    return (
      <Sheet title={ETA_PASSED_MESSAGE} onDismiss={onDismiss}>
        <Text variant="bodyLarge">Choose when you will be back, counted from now.</Text>
        <EtaChoices currentEta={eta} onChoose={setNewEta} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title="Ready to go?"
      onDismiss={onDismiss}
      footer={
        <Button
          label={isSharing ? 'Start and share' : 'Start without sharing'}
          icon="sail-boat"
          isLoading={isLoading}
          onPress={startTrip}
        />
      }
    >
      <Text variant="bodyLarge">You are due back at {formatTimeInSentence(eta, now)}.</Text>
      <FollowersNotice plan={{ ...plan, eta }} />
      <ReadinessNotices />
    </Sheet>
  );
}

export function StartTripButton({ plan }: { plan: FiledPlan }): ReactNode {
  const { phoneSettings } = useServices();
  const [isOpen, setIsOpen] = useState(false);

  function openSheet(): void {
    setIsOpen(true);
    phoneSettings.requestNotifications().catch(logFailure);
  }

  return (
    <>
      <Button label="Start trip" icon="sail-boat" onPress={openSheet} />
      {isOpen && <StartTripSheet plan={plan} onDismiss={() => setIsOpen(false)} />}
    </>
  );
}
