import { formatCount } from '@core/format/quantities';
import { Icon } from '@ui/components/Icon';
import { MapButton } from '@ui/components/MapButton';
import { Touchable } from '@ui/components/Touchable';
import { useColors } from '@ui/theme';
import { MAX_MAP_FONT_SCALE, radii, spacing } from '@ui/tokens';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useStore } from 'zustand';

import { useServices } from '../common/services';
import { NearbyReportsSheet } from './list/NearbyReportsSheet';
import { OverlappingReportsSheet } from './list/OverlappingReportsSheet';
import { useFilteredReports } from './reportHooks';
import { useStartReport } from './useStartReport';

const SCALE_BAR_WIDTH = 90;

export function ReportControls(): ReactNode {
  const { action, chart } = useColors();
  const startReport = useStartReport();
  const isFiltered = useStore(useServices().reports.typeFilter, (types) => types.length > 0);
  const reportCount = useFilteredReports().length;
  const [isListOpen, setIsListOpen] = useState(false);

  return (
    <View style={styles.row}>
      <MapButton
        isLabelVisible
        icon={isFiltered ? 'filter' : 'format-list-bulleted'}
        label={isFiltered ? 'Filtered' : 'Nearby'}
        colorName={isFiltered ? 'activeText' : 'text'}
        aria-label={isFiltered ? 'Nearby reports, filtered' : 'Nearby reports'}
        accessibilityHint={formatCount(reportCount, 'report')}
        onPress={() => setIsListOpen(true)}
      />
      <Touchable
        aria-label="Report"
        onPress={() => startReport()}
        style={[styles.reportButton, { backgroundColor: action.main, borderColor: chart.halo }]}
      >
        <Icon name="map-marker-plus" color={action.onMain} size={26} />
        <Text
          variant="titleLarge"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_MAP_FONT_SCALE}
          style={[styles.reportLabel, { color: action.onMain }]}
        >
          Report
        </Text>
      </Touchable>
      {isListOpen && <NearbyReportsSheet onDismiss={() => setIsListOpen(false)} />}
      <OverlappingReportsSheet />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingLeft: SCALE_BAR_WIDTH,
    pointerEvents: 'box-none',
  },
  reportButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: 164,
    minHeight: 60,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    borderWidth: 2,
  },
  reportLabel: { flexShrink: 1 },
});
