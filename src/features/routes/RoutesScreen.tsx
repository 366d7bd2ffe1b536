import type { RouteSummary } from '@core/routes/route';
import { describeRoute } from '@core/routes/routeDescription';
import { Button } from '@ui/components/Button';
import { ButtonRow } from '@ui/components/ButtonRow';
import type { IconName } from '@ui/components/Icon';
import { IconButton } from '@ui/components/IconButton';
import { IconTile } from '@ui/components/IconTile';
import { ListRow } from '@ui/components/ListRow';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { ConfirmSheet } from '../common/ConfirmSheet';
import { ResourceList } from '../common/ResourceList';
import { Screen } from '../common/Screen';
import { useServices, useUnits } from '../common/services';
import { useResource } from '../common/useResource';
import { ImportGpxButton } from './import/ImportGpxButton';

const SOURCE_ICONS: Record<RouteSummary['source'], IconName> = {
  tapped: 'vector-polyline',
  drawn: 'gesture',
  gpx: 'file-import-outline',
};

export function RoutesScreen(): ReactNode {
  const { savedRoutes } = useServices().routes;
  const { data } = useResource(savedRoutes);
  const units = useUnits();
  const [routeToDelete, setRouteToDelete] = useState<RouteSummary | null>(null);
  const newestFirst = [...(data ?? [])].reverse();

  return (
    <Screen
      title="Routes"
      footer={
        <ButtonRow>
          <ImportGpxButton />
          <Button label="New route" onPress={() => router.navigate('/routes/new')} />
        </ButtonRow>
      }
    >
      <ResourceList
        resource={savedRoutes}
        items={newestFirst}
        emptyState={{
          icon: 'vector-polyline',
          title: 'No routes yet',
          message: 'Tap or draw a new route on the chart, or import a GPX file from another app.',
        }}
        renderRow={(route) => (
          <ListRow
            leading={<IconTile icon={SOURCE_ICONS[route.source]} />}
            title={route.name}
            description={describeRoute(route, units)}
            onPress={() => router.navigate(`/routes/${route.id}`)}
            trailing={
              <IconButton
                icon="trash-can-outline"
                label={`Delete ${route.name}`}
                onPress={() => setRouteToDelete(route)}
              />
            }
          />
        )}
      />
      {routeToDelete && (
        <ConfirmSheet
          title="Delete this route?"
          message={`“${routeToDelete.name}” is removed from your routes and your draft plans. Filed plans keep their copy.`}
          confirmLabel="Delete route"
          onConfirm={() => savedRoutes.deleteRecord(routeToDelete.id)}
          onDismiss={() => setRouteToDelete(null)}
        />
      )}
    </Screen>
  );
}
