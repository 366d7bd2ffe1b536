import type { FixInput } from '@core/fixes/fix';
import { getDestination } from '@core/geo/distance';
import { toCoordinate, unwrapPath } from '@core/geo/position';
import type { OverlayLayer } from '@ui/map/mapProps';
import { usePlatformComponents } from '@ui/platformComponents';
import { useColors } from '@ui/theme';
import type { FeatureCollection, Geometry } from 'geojson';
import { memo, type ReactNode } from 'react';

/** The course line ends where the boat will be after this time at its present speed. */
const COURSE_LINE_HOURS = 0.1;

interface PositionMarkerProps {
  id: string;
  fix: FixInput;
  color: string;
  /** An outdated position is hollow, and has no halo or course line. */
  isCurrent: boolean;
}

function buildData(fix: FixInput, isCurrent: boolean): FeatureCollection {
  const geometries: Geometry[] = [{ type: 'Point', coordinates: toCoordinate(fix) }];
  if (isCurrent && fix.cogDeg !== null && fix.sogKn) {
    const end = getDestination(fix, fix.cogDeg, fix.sogKn * COURSE_LINE_HOURS);
    geometries.push({ type: 'LineString', coordinates: unwrapPath([fix, end]) });
  }
  return {
    type: 'FeatureCollection',
    features: geometries.map((geometry) => ({ type: 'Feature', geometry, properties: {} })),
  };
}

export const PositionMarker = memo(function PositionMarker({
  id,
  fix,
  color,
  isCurrent,
}: PositionMarkerProps): ReactNode {
  const { MapOverlay } = usePlatformComponents();
  const { halo } = useColors().chart;
  const filter: OverlayLayer['filter'] = ['==', ['geometry-type'], 'Point'];
  const layers: OverlayLayer[] = [
    {
      id: `${id}-halo`,
      type: 'circle',
      filter,
      paint: { 'circle-radius': 18, 'circle-color': color, 'circle-opacity': isCurrent ? 0.2 : 0 },
    },
    { id: `${id}-course`, type: 'line', paint: { 'line-color': color, 'line-width': 2 } },
    {
      id: `${id}-dot`,
      type: 'circle',
      filter,
      paint: {
        'circle-radius': 7,
        'circle-color': isCurrent ? color : halo,
        'circle-stroke-color': isCurrent ? halo : color,
        'circle-stroke-width': 3,
      },
    },
  ];
  return (
    <MapOverlay id={id} level="position-level" data={buildData(fix, isCurrent)} layers={layers} />
  );
});
