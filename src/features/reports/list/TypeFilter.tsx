import { REPORT_TYPES } from '@core/reports/report';
import { REPORT_TYPE_LABELS } from '@core/reports/reportDescription';
import { spacing } from '@ui/tokens';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '../../common/services';
import { SYMBOL_ICONS } from '../pins/pinDesign';
import { useReports } from '../reportHooks';
import { ToggleChip } from '../ToggleChip';

/** Selects the types that both the list and the pins show. */
export function TypeFilter(): ReactNode {
  const { typeFilter } = useServices().reports;
  const selectedTypes = useStore(typeFilter);
  const reports = useReports();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      <ToggleChip
        label="All"
        icon="format-list-bulleted"
        count={reports.length}
        isSelected={selectedTypes.length === 0}
        onPress={typeFilter.clearFilter}
      />
      {REPORT_TYPES.map((type) => (
        <ToggleChip
          key={type}
          label={REPORT_TYPE_LABELS[type]}
          icon={SYMBOL_ICONS[type]}
          count={reports.filter((report) => report.type === type).length}
          isSelected={selectedTypes.includes(type)}
          onPress={() => typeFilter.toggleType(type)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
