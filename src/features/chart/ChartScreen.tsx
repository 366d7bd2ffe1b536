import { MapButton } from '@ui/components/MapButton';
import { spacing } from '@ui/tokens';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OfflineChip } from '../reports/OfflineChip';
import { ReportControls } from '../reports/ReportControls';
import { ReportPins } from '../reports/ReportPins';
import { ReportPrompts } from '../reports/ReportPrompts';
import { useStartReport } from '../reports/useStartReport';
import { AlertBanner } from '../weather/AlertBanner';
import { TidePanel } from '../weather/TidePanel';
import { HomeMap, type CameraMode } from './HomeMap';
import { LocateButton } from './LocateButton';
import { ATTRIBUTION_HEIGHT } from './MapCaptions';
import { OwnPositionMarker } from './OwnPositionMarker';

export function ChartScreen(): ReactNode {
  const insets = useSafeAreaInsets();
  const startReport = useStartReport();
  const [cameraMode, setCameraMode] = useState<CameraMode>('following');

  return (
    <View style={styles.screen}>
      <View style={styles.mapArea}>
        <HomeMap
          cameraMode={cameraMode}
          onUserMove={() => setCameraMode('manual')}
          onLongPress={startReport}
        >
          <ReportPins onMoveCamera={setCameraMode} />
          <OwnPositionMarker />
        </HomeMap>
        <View style={[styles.controls, { paddingTop: insets.top + spacing.sm }]}>
          <View style={styles.topRow}>
            <View style={styles.banner}>
              <AlertBanner />
            </View>
            <LocateButton
              isFollowing={cameraMode === 'following'}
              onFollow={() => setCameraMode('following')}
            />
          </View>
          <View style={styles.middleRow}>
            <View style={styles.banner}>
              <OfflineChip />
            </View>
            <View style={styles.sideControls}>
              <MapButton
                isLabelVisible
                icon="vector-polyline"
                label="Routes"
                onPress={() => router.push('/routes')}
              />
            </View>
          </View>
          <ReportControls />
        </View>
      </View>
      <ReportPrompts />
      <TidePanel isCompact={false} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  mapArea: { flex: 1 },
  controls: {
    flex: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingBottom: ATTRIBUTION_HEIGHT,
    pointerEvents: 'box-none',
  },
  topRow: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  middleRow: { flex: 1, flexDirection: 'row', gap: spacing.sm, pointerEvents: 'box-none' },
  banner: { flex: 1, pointerEvents: 'box-none' },
  sideControls: { gap: spacing.sm, pointerEvents: 'box-none' },
});
