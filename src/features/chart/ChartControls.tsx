import { MapButton } from '@ui/components/MapButton';
import { spacing } from '@ui/tokens';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OfflineChip } from '../reports/OfflineChip';
import { ReportControls } from '../reports/ReportControls';
import { TripMapButtons } from '../trips/TripMapButtons';
import { AlertBanner } from '../weather/AlertBanner';
import { LocateButton, type LocateButtonProps } from './LocateButton';
import { ATTRIBUTION_HEIGHT } from './MapCaptions';

const SIDE_BUTTON_HEIGHT = 56;
const SIDE_COLUMN_HEIGHT = 3 * SIDE_BUTTON_HEIGHT + 2 * spacing.sm;

/** The controls that float on the chart. On a short map, the side buttons are a row of icons. */
export function ChartControls(props: LocateButtonProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [isShort, setIsShort] = useState(false);
  return (
    <View style={[styles.controls, { paddingTop: insets.top + spacing.sm }]}>
      <View style={styles.row}>
        <View style={styles.filler}>
          <AlertBanner />
        </View>
        <LocateButton {...props} />
      </View>
      <View
        style={styles.middle}
        onLayout={({ nativeEvent }) => setIsShort(nativeEvent.layout.height < SIDE_COLUMN_HEIGHT)}
      >
        <View style={[StyleSheet.absoluteFill, styles.row]}>
          <View style={styles.filler}>
            <OfflineChip />
          </View>
          <View style={[styles.sideButtons, isShort && styles.row]}>
            <MapButton
              isLabelVisible={!isShort}
              icon="vector-polyline"
              label="Routes"
              onPress={() => router.push('/routes')}
            />
            <TripMapButtons isLabelVisible={!isShort} />
          </View>
        </View>
      </View>
      <ReportControls />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingBottom: ATTRIBUTION_HEIGHT,
    pointerEvents: 'box-none',
  },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  middle: { flexGrow: 1, minHeight: SIDE_BUTTON_HEIGHT, pointerEvents: 'box-none' },
  filler: { flex: 1, pointerEvents: 'box-none' },
  sideButtons: { gap: spacing.sm, pointerEvents: 'box-none' },
});
