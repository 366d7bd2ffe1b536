import type { ViewportSize } from '@core/geo/mapView';
import { StatusChip } from '@ui/components/StatusChip';
import { spacing } from '@ui/tokens';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { useIsOffline } from '../common/services';

interface MapAreaProps {
  /** Called once the area's size is known. */
  renderMap: (size: ViewportSize) => ReactNode;
  isStale?: boolean;
}

/** Holds a route's map. Its warnings float, so a lost connection does not resize the map. */
export function MapArea({ renderMap, isStale = false }: MapAreaProps): ReactNode {
  const isOffline = useIsOffline();
  const [size, setSize] = useState<ViewportSize | null>(null);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    if (width > 0 && height > 0) setSize({ width, height });
  }

  return (
    <View testID="route-map-area" style={styles.area} onLayout={handleLayout}>
      {size && renderMap(size)}
      <View style={styles.warnings}>
        {isOffline && (
          <StatusChip
            tone="warning"
            icon="cloud-off-outline"
            label="Offline. Saving needs a connection."
          />
        )}
        {isStale && (
          <StatusChip tone="warning" icon="history" label="This copy may be out of date." />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, overflow: 'hidden' },
  warnings: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    right: spacing.sm,
    gap: spacing.xs,
    pointerEvents: 'none',
  },
});
