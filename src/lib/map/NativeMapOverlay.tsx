import { GeoJSONSource, Layer, type GeoJSONSourceProps } from '@maplibre/maplibre-react-native';
import type { MapOverlayProps } from '@ui/map/mapProps';
import { MIN_TOUCH_SIZE } from '@ui/tokens';
import { memo, type ReactNode } from 'react';

const HIT_RADIUS = MIN_TOUCH_SIZE / 2;
const HITBOX = { top: HIT_RADIUS, right: HIT_RADIUS, bottom: HIT_RADIUS, left: HIT_RADIUS };

/** Memoized, because each render serializes `data`. */
export const NativeMapOverlay = memo(function NativeMapOverlay({
  id,
  level,
  data,
  layers,
  cluster,
  onPress,
}: MapOverlayProps): ReactNode {
  const handlePress: GeoJSONSourceProps['onPress'] = (event) => {
    event.stopPropagation();
    onPress?.(event.nativeEvent.features);
  };
  return (
    <GeoJSONSource
      id={id}
      testID={`map-source-${id}`}
      data={data}
      cluster={cluster !== undefined}
      clusterRadius={cluster?.radius}
      clusterMaxZoom={cluster?.maxZoom}
      clusterMinPoints={cluster?.minPointCount}
      hitbox={HITBOX}
      onPress={onPress && handlePress}
    >
      {layers.map((layer) => (
        <Layer key={layer.id} {...layer} beforeId={level} />
      ))}
    </GeoJSONSource>
  );
});
