import { unwrapPath, type Position } from '@core/geo/position';
import type { OverlayLayer } from '@ui/map/mapProps';
import { usePlatformComponents } from '@ui/platformComponents';
import { useColors } from '@ui/theme';
import { useMemo, type ReactNode } from 'react';
import { useStore, type StoreApi } from 'zustand';

/** The line under a moving finger. It is empty between gestures. */
export type GesturePath = StoreApi<readonly Position[]>;

/** The only component that renders during a gesture, so a long route does not slow a drag. */
export function GestureLine({ path }: { path: GesturePath }): ReactNode {
  const { MapOverlay } = usePlatformComponents();
  const color = useColors().chart.route;
  const positions = useStore(path);
  const layers = useMemo<OverlayLayer[]>(
    () => [
      {
        id: 'gesture-line',
        type: 'line',
        layout: { 'line-join': 'round' },
        paint: { 'line-color': color, 'line-width': 3, 'line-dasharray': [2, 1] },
      },
    ],
    [color],
  );
  const coordinates = positions.length > 1 ? [unwrapPath(positions)] : [];
  return (
    <MapOverlay
      id="gesture"
      level="report-level"
      data={{ type: 'MultiLineString', coordinates }}
      layers={layers}
    />
  );
}
