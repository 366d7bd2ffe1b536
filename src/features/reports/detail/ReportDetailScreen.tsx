import { REPORT_TYPE_LABELS } from '@core/reports/reportDescription';
import { EmptyState } from '@ui/components/EmptyState';
import { Notice } from '@ui/components/Notice';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { OwnPositionMarker } from '../../chart/OwnPositionMarker';
import { goBack } from '../../common/navigation';
import { ResourceFallback } from '../../common/ResourceStatus';
import { ScrollScreen } from '../../common/Screen';
import { useServices } from '../../common/services';
import { OfflineChip } from '../OfflineChip';
import { SinglePin } from '../pins/SinglePin';
import { PreviewMap } from '../PreviewMap';
import { useAreReportsStale, useReports } from '../reportHooks';
import { DeleteButton, VoteButtons } from './ReportActions';
import { ReportFacts, ReportFigures, ReportHeadline } from './ReportSections';

const GONE_STATE = {
  icon: 'map-marker-off-outline',
  tone: 'neutral',
  title: 'No longer on the chart',
  message: 'This report has expired, has been removed, or is outside your report radius.',
  action: { label: 'Go back', onPress: goBack },
} as const;

export function ReportDetailScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { feed } = useServices().reports;
  const report = useReports().find((candidate) => candidate.id === id);
  const isLoaded = useStore(feed, ({ data }) => data !== null);
  const isStale = useAreReportsStale();

  if (!report) {
    return (
      <ScrollScreen title="Report">
        {isLoaded ? (
          <EmptyState {...GONE_STATE} />
        ) : (
          <ResourceFallback resource={feed} emptyState={GONE_STATE} />
        )}
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen
      title={`${REPORT_TYPE_LABELS[report.type]} report`}
      footer={report.isOwn ? <DeleteButton report={report} /> : <VoteButtons report={report} />}
    >
      {report.isUnsent ? (
        <Notice
          tone="warning"
          icon="cloud-upload-outline"
          title="Not sent yet"
          message="This report is saved on your phone. Dueback keeps trying to send it."
        />
      ) : (
        <OfflineChip />
      )}
      <ReportHeadline report={report} />
      <ReportFigures report={report} />
      <PreviewMap center={report}>
        <SinglePin pin={report} isStale={isStale} />
        <OwnPositionMarker />
      </PreviewMap>
      <ReportFacts report={report} />
    </ScrollScreen>
  );
}
