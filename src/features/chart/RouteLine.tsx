import { unwrapPath, type Position } from '@core/geo/position';
import type { OverlayLayer } from '@ui/map/mapProps';
import { usePlatformComponents } from '@ui/platformComponents';
import { useColors } from '@ui/theme';
import type { ColorTokens } from '@ui/tokens';
import type { MultiLineString } from 'geojson';
import { memo, type ReactNode } from 'react';

function buildLayers({ chart }: ColorTokens): OverlayLayer[] {
  const layout = { 'line-join': 'round', 'line-cap': 'round' } as const;
  return [
    {
      id: 'route-casing',
      type: 'line',
      layout,
      paint: { 'line-color': chart.halo, 'line-width': 6 },
    },
    {
      id: 'route-line',
      type: 'line',
      layout,
      paint: { 'line-color': chart.route, 'line-width': 3 },
    },
  ];
}

export const RouteLine = memo(function RouteLine({
  points,
}: {
  points: readonly Position[];
}): ReactNode {
  const { MapOverlay } = usePlatformComponents();
  const coordinates = points.length < 2 ? [] : [unwrapPath(points)];
  const data: MultiLineString = { type: 'MultiLineString', coordinates };
  return (
    <MapOverlay id="route" level="route-level" data={data} layers={buildLayers(useColors())} />
  );
});
