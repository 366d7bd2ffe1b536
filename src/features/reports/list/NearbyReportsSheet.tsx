import { formatDistance } from '@core/format/quantities';
import { EmptyState, LoadingState } from '@ui/components/EmptyState';
import { MutedText } from '@ui/components/MutedText';
import { Sheet } from '@ui/components/Sheet';
import { spacing } from '@ui/tokens';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ResourceFallback } from '../../common/ResourceStatus';
import { useIsOffline, useServices } from '../../common/services';
import { OfflineChip } from '../OfflineChip';
import { useAreReportsStale, useFilteredReports, useReports } from '../reportHooks';
import { useDistanceOrigin } from '../useDistanceOrigin';
import { useStartReport } from '../useStartReport';
import { ModeLegend } from './ModeLegend';
import { ReportList } from './ReportList';
import { TypeFilter } from './TypeFilter';

export function NearbyReportsSheet({ onDismiss }: { onDismiss: () => void }): ReactNode {
  const { account, reports } = useServices();
  const { radiusNm, units } = useStore(account);
  const hasReports = useReports().length > 0;
  const filteredReports = useFilteredReports();
  const isStale = useAreReportsStale();
  const isOffline = useIsOffline();
  const hasFetchFailed = useStore(reports.feed, ({ fetchStatus }) => fetchStatus === 'failed');
  const origin = useDistanceOrigin();
  const startReport = useStartReport();

  function renderFallback(): ReactElement {
    if (hasReports) {
      return (
        <EmptyState
          icon="filter-outline"
          title="None of this type"
          message="The filter hides the other reports, here and on the chart."
          action={{ label: 'Show all reports', onPress: reports.typeFilter.clearFilter }}
        />
      );
    }
    if (!origin) {
      return (
        <EmptyState
          icon="map-search-outline"
          title="Where are you boating?"
          message="There is no GPS position yet. Move the chart to see the reports for an area."
          action={{ label: 'Back to the chart', onPress: onDismiss }}
        />
      );
    }
    if (isStale && !isOffline && !hasFetchFailed) return <LoadingState />;
    return (
      <ResourceFallback
        resource={reports.feed}
        emptyState={{
          icon: 'map-marker-plus-outline',
          title: 'No reports nearby',
          message: 'That does not mean all is clear. Tell other boaters what you see.',
          action: { label: 'Report conditions', onPress: startFirstReport },
        }}
      />
    );
  }

  function startFirstReport(): void {
    onDismiss();
    startReport();
  }

  return (
    <Sheet hasList title="Nearby reports" onDismiss={onDismiss}>
      <TypeFilter />
      <ReportList
        reports={filteredReports}
        origin={origin}
        fallback={renderFallback()}
        header={
          <View style={styles.header}>
            <OfflineChip />
            <ModeLegend />
            {origin && (
              <MutedText variant="bodySmall">
                {`Within ${formatDistance(radiusNm, units, 0)} of ${origin.name}, nearest first`}
              </MutedText>
            )}
          </View>
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.sm, paddingVertical: spacing.sm } });
