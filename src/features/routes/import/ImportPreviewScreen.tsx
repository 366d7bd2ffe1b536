import { fitView } from '@core/geo/mapView';
import type { ImportedRoute } from '@core/gpx/importedRoute';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { ChartMap } from '../../chart/ChartMap';
import { RouteLine } from '../../chart/RouteLine';
import { useServices } from '../../common/services';
import { MapArea } from '../MapArea';
import { RouteForm } from '../RouteForm';
import { WaypointMarkers } from '../WaypointMarkers';

function PreviewMap({ points }: Pick<ImportedRoute, 'points'>): ReactNode {
  return (
    <MapArea
      renderMap={(size) => (
        <ChartMap initialView={fitView(points, size)}>
          <RouteLine points={points} />
          <WaypointMarkers points={points} />
        </ChartMap>
      )}
    />
  );
}

export function ImportPreviewScreen(): ReactNode {
  const { candidateIndex } = useLocalSearchParams<{ candidateIndex: string }>();
  const route = useStore(useServices().routes.gpxImport)[Number(candidateIndex)];
  if (!route) return <Redirect href="/routes" />;
  return (
    <RouteForm title="Import preview" initialName={route.name} draft={route} hasEdits={false}>
      <PreviewMap points={route.points} />
    </RouteForm>
  );
}
