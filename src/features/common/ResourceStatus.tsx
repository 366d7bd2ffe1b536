import { formatTimeInSentence } from '@core/format/times';
import type { Resource } from '@data/cache/resource';
import { EmptyState, LoadingState, type EmptyStateProps } from '@ui/components/EmptyState';
import { Notice } from '@ui/components/Notice';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useIsOffline } from './services';
import { getErrorMessage, useAsyncAction } from './useAsyncAction';
import { useNow } from './useNow';

interface ResourceFallbackProps<Data> {
  resource: Resource<Data>;
  /** Shown only after a successful fetch. */
  emptyState: EmptyStateProps;
}

/** Explains why `resource` has nothing to show: it is loading, it failed, or it is empty. */
export function ResourceFallback<Data>({
  resource,
  emptyState,
}: ResourceFallbackProps<Data>): ReactNode {
  const { fetchStatus, error } = useStore(resource);
  const [retryFetch, isLoading] = useAsyncAction(resource.refreshData);
  if (fetchStatus === 'pending') return <LoadingState />;
  if (fetchStatus === 'succeeded') return <EmptyState {...emptyState} />;
  return (
    <EmptyState
      icon="cloud-off-outline"
      tone="warning"
      title="Could not load this"
      message={getErrorMessage(error)}
      action={{ label: 'Try again', onPress: retryFetch, isLoading }}
    />
  );
}

/** Says that the data on screen is a stored copy. Renders nothing while it is current. */
export function StaleDataNotice<Data>({ resource }: { resource: Resource<Data> }): ReactNode {
  const { fetchStatus, fetchedAt } = useStore(resource);
  const isOffline = useIsOffline();
  const now = useNow();
  if (!isOffline && fetchStatus !== 'failed') return null;
  return (
    <Notice
      tone="warning"
      icon="cloud-off-outline"
      title={isOffline ? 'Your phone is offline' : 'Dueback is not answering'}
      message={
        fetchedAt === null
          ? 'This may be out of date.'
          : `This is as of ${formatTimeInSentence(fetchedAt, now)}, and may be out of date.`
      }
    />
  );
}
