import type { MapView } from '@core/geo/mapView';
import { logFailure } from '@data/tasks';
import type { CameraTarget } from '@ui/map/mapProps';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../common/services';
import { ChartMap, type ChartMapProps } from './ChartMap';

export const UNITED_STATES_VIEW: MapView = { center: { lat: 38, lon: -96 }, zoom: 2.2 };
const LOCAL_ZOOM = 11;
/** Following the position from a wider view than this also zooms to `LOCAL_ZOOM`. */
const MIN_FOLLOWING_ZOOM = 8;

/** `following` tracks the user's position, and `manual` leaves the camera to the user. */
export type CameraMode = 'following' | 'manual' | CameraTarget;

interface HomeMapProps extends Pick<ChartMapProps, 'onUserMove' | 'onLongPress' | 'children'> {
  cameraMode: CameraMode;
}

/** The map of the Chart tab. A new fix renders this component, but not its `children`. */
export function HomeMap({ cameraMode, ...props }: HomeMapProps): ReactNode {
  const { position, chart } = useServices();
  const fix = useStore(position);
  const isZoomedOut = useStore(chart.lastView, (view) => (view?.zoom ?? 0) < MIN_FOLLOWING_ZOOM);

  function getCameraTarget(): CameraTarget | null {
    if (cameraMode === 'manual') return null;
    if (cameraMode !== 'following') return cameraMode;
    return fix && { center: fix, zoom: isZoomedOut ? LOCAL_ZOOM : undefined };
  }

  return (
    <ChartMap
      {...props}
      initialView={chart.lastView.getState() ?? UNITED_STATES_VIEW}
      cameraTarget={getCameraTarget()}
      onViewChange={(view) => chart.lastView.updateState(() => view).catch(logFailure)}
    />
  );
}
