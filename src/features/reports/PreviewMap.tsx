import type { Position } from '@core/geo/position';
import { useColors } from '@ui/theme';
import { spacing } from '@ui/tokens';
import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChartMap } from '../chart/ChartMap';

const PREVIEW_ZOOM = 10;

interface PreviewMapProps {
  center: Position;
  children: ReactNode;
}

/** A strip of chart that spans a padded screen. It ignores touches, so the screen scrolls. */
export function PreviewMap({ center, children }: PreviewMapProps): ReactNode {
  const { chart, divider } = useColors();
  // Each map holds a graphics context, which a screen lower in the stack does not need.
  const isFocused = useIsFocused();
  const view = { center, zoom: PREVIEW_ZOOM };
  return (
    <View style={[styles.frame, { backgroundColor: chart.water, borderColor: divider }]}>
      {isFocused && (
        <ChartMap initialView={view} cameraTarget={view} isPanEnabled={false}>
          {children}
        </ChartMap>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    minHeight: 160,
    marginHorizontal: -spacing.lg,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    pointerEvents: 'none',
  },
});
