import { EmptyState } from '@ui/components/EmptyState';
import type { ReactNode } from 'react';

import { ScrollScreen } from '../common/Screen';
import { useAppServices } from '../common/services';

export function StorageErrorScreen(): ReactNode {
  const { session } = useAppServices();
  return (
    <ScrollScreen kind="gate" title="Dueback">
      <EmptyState
        icon="database-alert-outline"
        tone="warning"
        title="Could not open your data"
        message="Nothing has been deleted, but this phone is not sharing its position. Free some storage, make sure that Dueback is up to date, and try again."
        action={{ label: 'Try again', onPress: session.restoreSession }}
      />
    </ScrollScreen>
  );
}
