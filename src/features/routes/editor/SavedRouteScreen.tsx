import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ResourceFallback } from '../../common/ResourceStatus';
import { ScrollScreen } from '../../common/Screen';
import { useServices } from '../../common/services';
import { useResource } from '../../common/useResource';
import { RouteEditor } from './RouteEditor';

export function SavedRouteScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const resource = useServices().routes.getRoute(id);
  const { data: route, fetchStatus } = useResource(resource);
  if (route) return <RouteEditor key={id} savedRoute={route} isStale={fetchStatus === 'failed'} />;
  return (
    <ScrollScreen title="Edit route">
      <ResourceFallback
        resource={resource}
        emptyState={{
          icon: 'map-marker-off-outline',
          title: 'Route not found',
          message: 'It may have been deleted on another phone. Go back to see your routes.',
        }}
      />
    </ScrollScreen>
  );
}
