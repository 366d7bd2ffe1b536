import { toCoordinate, toPosition } from '@core/geo/position';
import { Camera, Map } from '@maplibre/maplibre-react-native';
import type { ChartAssetUrls } from '@ui/map/chartStyle';
import { CAMERA_ANIMATION_MS, MAX_ZOOM, type MapSurfaceProps } from '@ui/map/mapProps';
import { useEffect, useMemo, useState, type ReactNode } from 'react';

import { loadChartAssets } from './chartAssets';

export function NativeMapSurface({
  buildStyle,
  initialView,
  cameraTarget,
  isPanEnabled = true,
  onPress,
  onLongPress,
  onUserMove,
  onViewChange,
  onLoadFailure,
  children,
}: MapSurfaceProps): ReactNode {
  const [assetUrls, setAssetUrls] = useState<ChartAssetUrls>();
  useEffect(() => void loadChartAssets().then(setAssetUrls, onLoadFailure), [onLoadFailure]);
  // `Map` would serialize a style object on every render.
  const styleJson = useMemo(
    () => assetUrls && JSON.stringify(buildStyle(assetUrls)),
    [assetUrls, buildStyle],
  );
  if (!styleJson) return null;

  const cameraStop = cameraTarget && {
    center: toCoordinate(cameraTarget.center),
    zoom: cameraTarget.zoom,
    duration: CAMERA_ANIMATION_MS,
    easing: 'ease' as const,
  };
  return (
    <Map
      testID="map"
      mapStyle={styleJson}
      // A SurfaceView ignores the clipping and transitions of the screens that contain it.
      androidView="texture"
      attribution={false}
      logo={false}
      compass={false}
      touchRotate={false}
      touchPitch={false}
      dragPan={isPanEnabled}
      onPress={({ nativeEvent }) => onPress?.(toPosition(nativeEvent.lngLat))}
      onLongPress={({ nativeEvent }) => onLongPress?.(toPosition(nativeEvent.lngLat))}
      onRegionWillChange={({ nativeEvent }) => nativeEvent.userInteraction && onUserMove?.()}
      onRegionDidChange={({ nativeEvent }) =>
        onViewChange?.({ center: toPosition(nativeEvent.center), zoom: nativeEvent.zoom })
      }
      onDidFailLoadingMap={onLoadFailure}
    >
      <Camera
        testID="map-camera"
        maxZoom={MAX_ZOOM}
        initialViewState={{ center: toCoordinate(initialView.center), zoom: initialView.zoom }}
        {...cameraStop}
      />
      {children}
    </Map>
  );
}
