import type { MapImagesProps, MapOverlayProps, OverlayLayer } from '@ui/map/mapProps';
import { Asset } from 'expo-asset';
import type { GeoJSONSource, LayerSpecification } from 'maplibre-gl';
import { use, useEffect, type ReactNode } from 'react';

import { LoadedMapContext, type LoadedMap } from './WebMapSurface';

function useLoadedMap(): LoadedMap {
  const loadedMap = use(LoadedMapContext);
  if (!loadedMap) throw new Error('useLoadedMap requires a WebMapSurface ancestor');
  return loadedMap;
}

export function WebMapOverlay({
  id,
  level,
  data,
  layers,
  cluster,
  onPress,
}: MapOverlayProps): ReactNode {
  const { map, pressHandlersBySourceId } = useLoadedMap();
  const layersJson = JSON.stringify(layers);
  const {
    radius: clusterRadius,
    maxZoom: clusterMaxZoom,
    minPointCount: clusterMinPoints,
  } = cluster ?? {};

  useEffect(() => {
    const addedLayers: OverlayLayer[] = JSON.parse(layersJson);
    const clusterOptions =
      clusterRadius === undefined
        ? {}
        : { cluster: true, clusterRadius, clusterMaxZoom, clusterMinPoints };
    map.addSource(id, {
      type: 'geojson',
      data: { type: 'FeatureCollection', features: [] },
      ...clusterOptions,
    });
    addedLayers.forEach((layer) =>
      map.addLayer({ ...layer, source: id } as LayerSpecification, level),
    );
    return () => {
      addedLayers.forEach((layer) => map.removeLayer(layer.id));
      map.removeSource(id);
    };
  }, [map, id, level, layersJson, clusterRadius, clusterMaxZoom, clusterMinPoints]);

  useEffect(
    () => void map.getSource<GeoJSONSource>(id)?.setData(data),
    [map, id, data, layersJson],
  );

  useEffect(() => {
    pressHandlersBySourceId.set(id, onPress);
    return () => void pressHandlersBySourceId.delete(id);
  }, [pressHandlersBySourceId, id, onPress]);
  return null;
}

export function WebMapImages({ images }: MapImagesProps): ReactNode {
  const { map } = useLoadedMap();
  useEffect(() => {
    let isMounted = true;
    Object.entries(images).forEach(async ([name, moduleId]) => {
      // A web bundle always resolves to the 1x file, whereas a phone selects the 3x file.
      const pixelRatio = window.devicePixelRatio > 1 ? 3 : 1;
      const { uri } = Asset.fromModule(moduleId);
      const { data } = await map.loadImage(pixelRatio > 1 ? uri.replace('.png', '@3x.png') : uri);
      if (isMounted && !map.hasImage(name)) map.addImage(name, data, { pixelRatio });
    });
    return () => void (isMounted = false);
  }, [map, images]);
  return null;
}
