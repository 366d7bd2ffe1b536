import { buildTrailLines, EMPTY_TRAIL, type TrailPoint } from '@core/fixes/trail';
import type { Plan } from '@core/plans/plan';
import type { PlanGeometry } from '@data/plans/planGeometry';
import type { OverlayLayer } from '@ui/map/mapProps';
import { usePlatformComponents } from '@ui/platformComponents';
import { useColors } from '@ui/theme';
import { memo, useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../common/services';
import { useResource } from '../common/useResource';
import { RouteLine } from './RouteLine';

const TrailLines = memo(function TrailLines({
  id,
  points,
}: {
  id: string;
  points: TrailPoint[];
}): ReactNode {
  const { MapOverlay } = usePlatformComponents();
  const color = useColors().chart.trail;
  const layers: OverlayLayer[] = [
    {
      id: `${id}-solid`,
      type: 'line',
      filter: ['==', ['get', 'isGap'], false],
      layout: { 'line-join': 'round', 'line-cap': 'round' },
      paint: { 'line-color': color, 'line-width': 3 },
    },
    {
      id: `${id}-gap`,
      type: 'line',
      filter: ['==', ['get', 'isGap'], true],
      paint: { 'line-color': color, 'line-width': 2, 'line-dasharray': [2, 2] },
    },
  ];
  return <MapOverlay id={id} level="trail-level" data={buildTrailLines(points)} layers={layers} />;
});

function PlanTrail({ geometry }: { geometry: PlanGeometry }): ReactNode {
  useEffect(() => geometry.watchTrail(), [geometry]);
  const { older, recent } = useStore(geometry.trail, ({ data }) => data?.trail ?? EMPTY_TRAIL);
  return (
    <>
      <TrailLines id="older-trail" points={older} />
      <TrailLines id="recent-trail" points={recent} />
    </>
  );
}

function PlannedRoute({
  geometry,
  routeId,
}: {
  geometry: PlanGeometry;
  routeId: string;
}): ReactNode {
  const route = useResource(geometry.route).data;
  return route?.id === routeId && route.points && <RouteLine points={route.points} />;
}

/** Draws the planned route and the trail of `plan`. */
export function PlanOverlays({ plan: { id, routeId } }: { plan: Plan }): ReactNode {
  const geometry = useServices().planGeometries.getGeometry(id);
  return (
    <>
      {routeId !== null && <PlannedRoute key={routeId} geometry={geometry} routeId={routeId} />}
      <PlanTrail geometry={geometry} />
    </>
  );
}
