import { toPosition, type Coordinate } from '@core/geo/position';
import { listOverlappingReports } from '@core/reports/pinLayout';
import { MAX_ZOOM, type CameraTarget } from '@ui/map/mapProps';
import { usePlatformComponents } from '@ui/platformComponents';
import { router } from 'expo-router';
import type { Feature } from 'geojson';
import { memo, useCallback, useEffect, type ReactNode } from 'react';

import { useServices } from '../common/services';
import { PinSprites } from './pins/PinSprites';
import { usePinOverlays } from './pins/usePinOverlays';
import { useFilteredReports } from './reportHooks';

const CLUSTER_ZOOM_STEP = 2;

interface ReportPinsProps {
  onMoveCamera: (target: CameraTarget) => void;
}

/** The report layers of the Chart tab. A press opens a pin, zooms to a cluster or lists a stack. */
export const ReportPins = memo(function ReportPins({ onMoveCamera }: ReportPinsProps): ReactNode {
  const { MapOverlay } = usePlatformComponents();
  const { chart, reports } = useServices();
  const filteredReports = useFilteredReports();
  const overlays = usePinOverlays(filteredReports);

  useEffect(() => reports.subscribeToRevealingViews(onMoveCamera), [onMoveCamera, reports]);

  const handlePress = useCallback(
    (features: Feature[]) => {
      const zoom = chart.lastView.getState()?.zoom ?? MAX_ZOOM;
      const cluster = features.find(({ properties }) => properties?.point_count)?.geometry;
      if (cluster?.type === 'Point') {
        const center = toPosition(cluster.coordinates as Coordinate);
        return onMoveCamera({ center, zoom: Math.min(MAX_ZOOM, zoom + CLUSTER_ZOOM_STEP) });
      }
      const pressedIds = features.map(({ properties }) => properties?.reportId);
      const ids = listOverlappingReports(filteredReports, pressedIds, zoom).map(({ id }) => id);
      if (ids.length === 1) router.navigate(`/reports/${ids[0]}`);
      else reports.overlappingIds.setState(ids, true);
    },
    [chart, filteredReports, onMoveCamera, reports],
  );

  return (
    <>
      <PinSprites />
      {overlays.map((overlay) => (
        <MapOverlay key={overlay.id} {...overlay} onPress={handlePress} />
      ))}
    </>
  );
});
