import { formatCount } from '@core/format/quantities';
import { isMonitored, isUnderway } from '@core/plans/plan';
import { Button } from '@ui/components/Button';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { ConfirmSheet } from '../common/ConfirmSheet';
import { useAppServices, useServices } from '../common/services';
import { useAsyncAction } from '../common/useAsyncAction';

function useSignOutWarnings(): string[] {
  const { ownPlans, queue } = useServices();
  const plans = useStore(ownPlans, ({ data }) => data) ?? [];
  const actionCount = useStore(queue.actions, ({ unsent }) => unsent.length);
  const reportCount = useStore(queue.reports, ({ unsent }) => unsent.length);
  const unsentCount = actionCount + reportCount + useStore(queue.fixes.count);
  return [
    plans.some(isUnderway) &&
      'You have a trip underway. This phone will stop sharing its position.',
    plans.some(isMonitored) &&
      'Your reminders will stop, and your followers will still be alerted if your float plan runs late.',
    unsentCount > 0 &&
      `${formatCount(unsentCount, 'item has', 'items have')} not been sent, and will not be until you sign in again on this phone.`,
  ].filter((warning) => warning !== false);
}

export function SignOutButton(): ReactNode {
  const { session } = useAppServices();
  const warnings = useSignOutWarnings();
  const [confirmMessage, setConfirmMessage] = useState<string | null>(null);
  const [signOut, isLoading] = useAsyncAction(session.signOut);
  return (
    <>
      <Button
        label="Sign out"
        variant="outlined"
        isLoading={isLoading}
        onPress={warnings.length > 0 ? () => setConfirmMessage(warnings.join('\n\n')) : signOut}
      />
      {confirmMessage !== null && (
        <ConfirmSheet
          title="Sign out?"
          message={confirmMessage}
          confirmLabel="Sign out anyway"
          dismissLabel="Stay signed in"
          onConfirm={session.signOut}
          onDismiss={() => setConfirmMessage(null)}
        />
      )}
    </>
  );
}
