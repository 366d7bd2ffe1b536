import type { MapView } from '@core/geo/mapView';
import { StatusChip } from '@ui/components/StatusChip';
import { buildChartStyle, type ChartAssetUrls } from '@ui/map/chartStyle';
import type { MapSurfaceProps } from '@ui/map/mapProps';
import { usePlatformComponents } from '@ui/platformComponents';
import { useColors } from '@ui/theme';
import { spacing } from '@ui/tokens';
import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MapAttribution, ScaleBar } from './MapCaptions';

export type ChartMapProps = Omit<MapSurfaceProps, 'buildStyle' | 'onLoadFailure'>;

/** The bundled chart with its scale bar and attribution. It fills its parent. */
export function ChartMap({ onViewChange, ...props }: ChartMapProps): ReactNode {
  const { MapSurface } = usePlatformComponents();
  const colors = useColors();
  const [initialView] = useState(props.initialView);
  const [view, setView] = useState(initialView);
  const [hasFailed, setHasFailed] = useState(false);
  const buildStyle = useCallback(
    (urls: ChartAssetUrls) => buildChartStyle(colors.chart, urls),
    [colors],
  );
  const handleLoadFailure = useCallback(() => setHasFailed(true), []);

  function handleViewChange(nextView: MapView): void {
    setView(nextView);
    onViewChange?.(nextView);
  }

  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.neutral.container }]}>
      <MapSurface
        {...props}
        initialView={initialView}
        buildStyle={buildStyle}
        onViewChange={handleViewChange}
        onLoadFailure={handleLoadFailure}
      />
      <View style={styles.captions}>
        {hasFailed && (
          <StatusChip
            tone="warning"
            icon="map-marker-off-outline"
            label="The chart could not load"
          />
        )}
        <ScaleBar view={view} />
        <MapAttribution />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  captions: {
    position: 'absolute',
    left: spacing.xs,
    right: spacing.xs,
    bottom: spacing.xs,
    alignItems: 'flex-start',
    gap: spacing.xs,
    pointerEvents: 'none',
  },
});
