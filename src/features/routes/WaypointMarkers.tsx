import { toCoordinate, type Position } from '@core/geo/position';
import { MAP_FONTS } from '@ui/map/chartStyle';
import type { OverlayLayer } from '@ui/map/mapProps';
import { usePlatformComponents } from '@ui/platformComponents';
import { useColors } from '@ui/theme';
import type { ColorTokens } from '@ui/tokens';
import type { FeatureCollection } from 'geojson';
import { memo, type ReactNode } from 'react';

/** With more points than this, full-size markers would hide the line. */
const MAX_SPARSE_POINT_COUNT = 30;

function buildData(points: readonly Position[]): FeatureCollection {
  const isSparse = points.length <= MAX_SPARSE_POINT_COUNT;
  return {
    type: 'FeatureCollection',
    features: points.map((point, index) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: toCoordinate(point) },
      properties: {
        number: index + 1,
        isLarge: isSparse || index === 0 || index === points.length - 1,
      },
    })),
  };
}

function buildLayers({ chart, text }: ColorTokens): OverlayLayer[] {
  return [
    {
      id: 'waypoint-small',
      type: 'circle',
      filter: ['==', ['get', 'isLarge'], false],
      paint: { 'circle-radius': 3, 'circle-color': chart.route },
    },
    {
      id: 'waypoint-large',
      type: 'circle',
      filter: ['==', ['get', 'isLarge'], true],
      paint: {
        'circle-radius': 5,
        'circle-color': ['case', ['==', ['get', 'number'], 1], chart.route, chart.halo],
        'circle-stroke-color': chart.route,
        'circle-stroke-width': 3,
      },
    },
    {
      id: 'waypoint-number',
      type: 'symbol',
      layout: {
        'text-field': ['to-string', ['get', 'number']],
        'text-font': [MAP_FONTS.regular],
        'text-size': 14,
        'text-offset': [0, -1.3],
        'text-padding': 10,
        'symbol-sort-key': ['case', ['==', ['get', 'isLarge'], true], 0, 1],
      },
      paint: { 'text-color': text, 'text-halo-color': chart.halo, 'text-halo-width': 2 },
    },
  ];
}

export const WaypointMarkers = memo(function WaypointMarkers({
  points,
}: {
  points: readonly Position[];
}): ReactNode {
  const { MapOverlay } = usePlatformComponents();
  const layers = buildLayers(useColors());
  return <MapOverlay id="waypoints" level="trail-level" data={buildData(points)} layers={layers} />;
});
