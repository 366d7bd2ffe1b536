import { fitView, type MapView, type ViewportSize } from '@core/geo/mapView';
import type { Position } from '@core/geo/position';
import type { RouteEdit } from '@core/routes/routeEdits';
import { useState, type ReactNode } from 'react';
import { createStore } from 'zustand';

import { ChartMap } from '../../chart/ChartMap';
import { UNITED_STATES_VIEW } from '../../chart/HomeMap';
import { OwnPositionMarker } from '../../chart/OwnPositionMarker';
import { RouteLine } from '../../chart/RouteLine';
import { useServices } from '../../common/services';
import { WaypointMarkers } from '../WaypointMarkers';
import { DrawingSurface } from './DrawingSurface';
import { GestureLine } from './GestureLine';
import type { EditorMode } from './ModeBar';
import { WaypointTargets } from './WaypointTargets';

interface EditorMapProps {
  size: ViewportSize;
  mode: EditorMode;
  points: readonly Position[];
  onEdit: (edit: RouteEdit) => void;
}

/** Opens on the route, or for a new route where the user left the chart. */
export function EditorMap({ size, mode, points, onEdit }: EditorMapProps): ReactNode {
  const { lastView } = useServices().chart;
  const [view, setView] = useState(() =>
    points.length > 0 ? fitView(points, size) : (lastView.getState() ?? UNITED_STATES_VIEW),
  );
  const [isCameraMoving, setIsCameraMoving] = useState(false);
  const [gesturePath] = useState(() => createStore<readonly Position[]>(() => []));
  const gestureProps = { viewport: { ...view, ...size }, gesturePath, onEdit };
  const isTapMode = mode === 'tap';

  function handleViewChange(nextView: MapView): void {
    setView(nextView);
    setIsCameraMoving(false);
  }

  return (
    <>
      <DrawingSurface isEnabled={!isTapMode} {...gestureProps}>
        <ChartMap
          initialView={view}
          isPanEnabled={isTapMode}
          onUserMove={() => setIsCameraMoving(true)}
          onViewChange={handleViewChange}
          onPress={isTapMode ? (position) => onEdit({ type: 'add', position }) : undefined}
        >
          <RouteLine points={points} />
          <WaypointMarkers points={points} />
          <GestureLine path={gesturePath} />
          <OwnPositionMarker />
        </ChartMap>
      </DrawingSurface>
      {/* `view` is outdated until the camera stops, so the targets would be misplaced. */}
      {isTapMode && !isCameraMoving && <WaypointTargets points={points} {...gestureProps} />}
    </>
  );
}
