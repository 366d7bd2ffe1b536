import { useColors } from '@ui/theme';
import { radii } from '@ui/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChartMap } from '../../chart/ChartMap';
import { OwnPositionMarker } from '../../chart/OwnPositionMarker';
import { SinglePin, type SinglePinProps } from './SinglePin';

const PREVIEW_ZOOM = 10;

interface PinPreviewMapProps extends SinglePinProps {
  pin: NonNullable<SinglePinProps['pin']>;
}

/** A small chart centred on one pin. It ignores touches, so the screen around it scrolls. */
export function PinPreviewMap({ pin, isStale }: PinPreviewMapProps): ReactNode {
  const { divider } = useColors();
  const view = { center: { lat: pin.lat, lon: pin.lon }, zoom: PREVIEW_ZOOM };
  return (
    <View style={[styles.frame, { borderColor: divider }]}>
      <ChartMap initialView={view} cameraTarget={view} isPanEnabled={false}>
        <SinglePin pin={pin} isStale={isStale} />
        <OwnPositionMarker />
      </ChartMap>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: 160,
    overflow: 'hidden',
    borderRadius: radii.md,
    borderWidth: 1,
    pointerEvents: 'none',
  },
});
