import { sortByDistance } from '@core/geo/distance';
import type { Position } from '@core/geo/position';
import type { DisplayedReport } from '@core/reports/displayedReports';
import { FlashList } from '@shopify/flash-list';
import { spacing } from '@ui/tokens';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { ReportRow } from './ReportRow';

interface ReportListProps {
  reports: DisplayedReport[];
  origin: Position | null;
  header: ReactElement;
  /** Shown when `reports` is empty. */
  fallback: ReactElement;
}

/** Lists `reports` by their distance from `origin`. */
export function ReportList({ reports, origin, header, fallback }: ReportListProps): ReactNode {
  return (
    <FlashList
      data={origin ? sortByDistance(reports, origin) : reports}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <View style={styles.row}>
          <Divider bold />
          <ReportRow report={item} origin={origin} />
        </View>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={fallback}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  row: { gap: spacing.sm, paddingBottom: spacing.sm },
});
