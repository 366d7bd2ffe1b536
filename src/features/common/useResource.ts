import type { Resource, ResourceState } from '@data/cache/resource';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useServices } from './services';

/** Returns the state of `resource`. It fetches on mount, and retries a failed fetch on resync. */
export function useResource<Data>(resource: Resource<Data>): ResourceState<Data> {
  const { live } = useServices();
  useEffect(() => {
    void resource.refreshData();
    return live.subscribeToResync(() => {
      if (resource.getState().fetchStatus === 'failed') void resource.refreshData();
    });
  }, [live, resource]);
  return useStore(resource);
}
