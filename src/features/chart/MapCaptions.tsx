import { getScaleBar, type MapView } from '@core/geo/mapView';
import { useColors } from '@ui/theme';
import { radii, spacing } from '@ui/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { useUnits } from '../common/services';

const MAX_SCALE_BAR_WIDTH = 72;

/** The space at the bottom of a map that controls leave free for the attribution. */
export const ATTRIBUTION_HEIGHT = 30;

export function ScaleBar({ view }: { view: MapView }): ReactNode {
  const colors = useColors();
  const { label, widthDp } = getScaleBar(view, MAX_SCALE_BAR_WIDTH, useUnits());
  return (
    <View
      accessible
      aria-label={`Scale: ${label}`}
      style={[styles.chip, { backgroundColor: colors.mapControl.chipFill }]}
    >
      <Text variant="labelSmall" allowFontScaling={false}>
        {label}
      </Text>
      <View style={[styles.bar, { width: widthDp, borderColor: colors.text }]} />
    </View>
  );
}

export function MapAttribution(): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.chip, { backgroundColor: colors.mapControl.chipFill }]}>
      <Text variant="bodySmall" allowFontScaling={false} style={styles.attribution}>
        <Text variant="labelSmall">Not for navigation</Text> · © OpenStreetMap contributors
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { paddingHorizontal: 6, paddingVertical: 2, borderRadius: radii.sm },
  bar: { height: 6, marginBottom: spacing.xs, borderWidth: 2, borderTopWidth: 0 },
  attribution: { fontSize: 12, lineHeight: 16 },
});
