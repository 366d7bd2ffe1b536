import 'maplibre-gl/dist/maplibre-gl.css';

import { toCoordinate, toPosition } from '@core/geo/position';
import { MAX_ZOOM, type MapOverlayProps, type MapSurfaceProps } from '@ui/map/mapProps';
import { MIN_TOUCH_SIZE } from '@ui/tokens';
import {
  addProtocol,
  Map as MapLibreMap,
  setWorkerUrl,
  type MapMouseEvent,
  type StyleSpecification,
} from 'maplibre-gl';
import { Protocol } from 'pmtiles';
import { createContext, useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';

setWorkerUrl('/maplibre-gl-worker.mjs');
addProtocol('pmtiles', new Protocol().tile);

const ASSET_URLS = {
  tilesUrl: `pmtiles://${window.location.origin}/chart/chart.pmtiles`,
  glyphsUrl: `${window.location.origin}/chart/glyphs/{fontstack}/{range}.pbf`,
};

export interface LoadedMap {
  map: MapLibreMap;
  pressHandlersBySourceId: Map<string, MapOverlayProps['onPress']>;
}

export const LoadedMapContext = createContext<LoadedMap | null>(null);

/** Returns whether an overlay handled the click. */
function pressOverlay(
  { map, pressHandlersBySourceId }: LoadedMap,
  { point }: MapMouseEvent,
): boolean {
  const radius = MIN_TOUCH_SIZE / 2;
  const features = map
    .queryRenderedFeatures([
      [point.x - radius, point.y - radius],
      [point.x + radius, point.y + radius],
    ])
    .filter(({ source }) => pressHandlersBySourceId.get(source));
  const sourceId = features[0]?.source;
  if (sourceId)
    pressHandlersBySourceId.get(sourceId)?.(features.filter(({ source }) => source === sourceId));
  return sourceId !== undefined;
}

/** A right click stands in for a long press. */
export function WebMapSurface(props: MapSurfaceProps): ReactNode {
  const { buildStyle, cameraTarget, isPanEnabled = true, children } = props;
  const container = useRef<HTMLDivElement>(null);
  const [loadedMap, setLoadedMap] = useState<LoadedMap | null>(null);
  const getProps = useEffectEvent(() => props);

  useEffect(() => {
    if (!container.current) return;
    const { center, zoom } = getProps().initialView;
    const map = new MapLibreMap({
      container: container.current,
      style: buildStyle(ASSET_URLS) as StyleSpecification,
      center: toCoordinate(center),
      zoom,
      maxZoom: MAX_ZOOM,
      attributionControl: false,
      dragRotate: false,
    });
    const loaded: LoadedMap = { map, pressHandlersBySourceId: new Map() };
    map.on('style.load', () => setLoadedMap(loaded));
    map.on(
      'click',
      (event) =>
        pressOverlay(loaded, event) || getProps().onPress?.(toPosition(event.lngLat.toArray())),
    );
    map.on('contextmenu', ({ lngLat }) => getProps().onLongPress?.(toPosition(lngLat.toArray())));
    map.on('movestart', ({ originalEvent }) => originalEvent && getProps().onUserMove?.());
    map.on('moveend', () =>
      getProps().onViewChange?.({
        center: toPosition(map.getCenter().toArray()),
        zoom: map.getZoom(),
      }),
    );
    return () => {
      setLoadedMap(null);
      // The overlays remove their layers first.
      setTimeout(() => map.remove(), 100);
    };
  }, [buildStyle]);

  const { lat, lon } = cameraTarget?.center ?? {};
  const zoom = cameraTarget?.zoom;
  useEffect(() => {
    if (!loadedMap || lat === undefined || lon === undefined) return;
    loadedMap.map.jumpTo({ center: [lon, lat], zoom: zoom ?? loadedMap.map.getZoom() });
  }, [loadedMap, lat, lon, zoom]);

  useEffect(() => {
    if (isPanEnabled) loadedMap?.map.dragPan.enable();
    else loadedMap?.map.dragPan.disable();
  }, [loadedMap, isPanEnabled]);

  return (
    <div ref={container} data-testid="map" style={{ flex: 1 }}>
      {loadedMap && <LoadedMapContext value={loadedMap}>{children}</LoadedMapContext>}
    </div>
  );
}
