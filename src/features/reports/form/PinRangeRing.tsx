import { getDestination } from '@core/geo/distance';
import { unwrapPath, type Position } from '@core/geo/position';
import { MAX_PIN_DISTANCE_NM } from '@core/reports/reportRules';
import type { OverlayLayer } from '@ui/map/mapProps';
import { usePlatformComponents } from '@ui/platformComponents';
import { useColors } from '@ui/theme';
import type { LineString } from 'geojson';
import { memo, type ReactNode } from 'react';

const SEGMENT_COUNT = 180;

/** The circle around `center` within which a pin is accepted. */
export const PinRangeRing = memo(function PinRangeRing({
  center,
}: {
  center: Position;
}): ReactNode {
  const { MapOverlay } = usePlatformComponents();
  const { action } = useColors();
  const points = Array.from({ length: SEGMENT_COUNT + 1 }, (_, index) =>
    getDestination(center, (index * 360) / SEGMENT_COUNT, MAX_PIN_DISTANCE_NM),
  );
  const data: LineString = { type: 'LineString', coordinates: unwrapPath(points) };
  const layer: OverlayLayer = {
    id: 'pin-range-line',
    type: 'line',
    paint: { 'line-color': action.main, 'line-width': 2, 'line-dasharray': [3, 2] },
  };
  return <MapOverlay id="pin-range" level="route-level" data={data} layers={[layer]} />;
});
