import { IconTile } from '@ui/components/IconTile';
import { ListRow } from '@ui/components/ListRow';
import { MutedText } from '@ui/components/MutedText';
import { Section } from '@ui/components/Section';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { ConfirmButton } from '../common/ConfirmButton';
import { ScrollScreen } from '../common/Screen';
import { useAppServices, useServices } from '../common/services';
import { ChartSettings } from './ChartSettings';
import { NotificationSettings } from './NotificationSettings';
import { SignOutButton } from './SignOutButton';

export function SettingsScreen(): ReactNode {
  const { session } = useAppServices();
  const { email, displayName, phone } = useStore(useServices().account);
  return (
    <ScrollScreen kind="tab" title="Settings">
      <ListRow
        leading={<IconTile icon="account-outline" tone="action" />}
        title="Name and phone"
        description={[displayName, phone].filter(Boolean).join(' · ') || 'Not set'}
        onPress={() => router.push('/profile')}
      />
      <ChartSettings />
      <NotificationSettings />
      <Section title="About">
        <ListRow
          leading={<IconTile icon="lifebuoy" />}
          title="Safety disclaimer"
          onPress={() => router.push('/disclaimer')}
        />
        <ListRow
          leading={<IconTile icon="map-legend" />}
          title="Chart and data credits"
          onPress={() => router.push('/credits')}
        />
      </Section>
      <Section title="Account">
        <MutedText>Signed in as {email}</MutedText>
        <SignOutButton />
        <ConfirmButton
          label="Delete account"
          title="Delete your account?"
          message="This permanently deletes your plans, tracks, boats, crew, routes, reports and votes, and clears them from this phone. Sharing stops. The followers of an open plan are told that it is no longer monitored, and you are no longer alerted about boats that you follow."
          confirmLabel="Delete everything"
          onConfirm={session.deleteAccount}
        />
      </Section>
    </ScrollScreen>
  );
}
