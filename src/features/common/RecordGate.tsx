import type { Collection, Identified } from '@data/cache/collection';
import type { EmptyStateProps } from '@ui/components/EmptyState';
import type { ReactNode } from 'react';

import { ResourceFallback } from './ResourceStatus';
import { ScrollScreen } from './Screen';
import { useResource } from './useResource';

interface RecordGateProps<Item> {
  collection: Collection<Item>;
  id: string;
  recordName: string;
  /** Replaces the default not-found text. */
  missingState?: EmptyStateProps;
  renderScreen: (item: Item) => ReactNode;
}

/** Renders the screen of the record `id`, or a loading, error or not-found screen without it. */
export function RecordGate<Item extends Identified>({
  collection,
  id,
  recordName,
  missingState,
  renderScreen,
}: RecordGateProps<Item>): ReactNode {
  const item = useResource(collection).data?.find((candidate) => candidate.id === id);
  if (item) return renderScreen(item);
  return (
    <ScrollScreen title={recordName}>
      <ResourceFallback
        resource={collection}
        emptyState={
          missingState ?? {
            icon: 'file-question-outline',
            title: `${recordName} not found`,
            message: 'It may have been deleted.',
          }
        }
      />
    </ScrollScreen>
  );
}
