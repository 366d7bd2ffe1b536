import { Notice } from '@ui/components/Notice';
import { Section } from '@ui/components/Section';
import { SwitchRow } from '@ui/components/SwitchRow';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../common/services';
import { useAsyncAction } from '../common/useAsyncAction';

export function NotificationSettings(): ReactNode {
  const { preferences, phoneSettings, trips } = useServices();
  const isOn = useStore(preferences, (state) => state.areNotificationsEnabled);
  const isBlocked = useStore(
    phoneSettings,
    (settings) => settings?.areNotificationsAllowed === false,
  );
  const [toggleNotifications] = useAsyncAction(() =>
    preferences.updateState((state) => ({ ...state, areNotificationsEnabled: !isOn })),
  );
  const [allowNotifications] = useAsyncAction(() => trips.resolveProblem('notifications_off'));
  return (
    <Section title="Notifications">
      <SwitchRow
        label="Notifications on this phone"
        description="Reminders and overdue alerts. Overdue e-mails are always sent."
        isOn={isOn}
        onToggle={toggleNotifications}
      />
      {isOn && isBlocked && (
        <Notice
          tone="warning"
          icon="bell-off-outline"
          message="Your phone does not allow Dueback to show notifications."
          action={{ label: 'Allow notifications', onPress: allowNotifications }}
        />
      )}
    </Section>
  );
}
