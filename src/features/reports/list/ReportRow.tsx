import { formatAge } from '@core/format/times';
import type { Position } from '@core/geo/position';
import type { DisplayedReport } from '@core/reports/displayedReports';
import { describeMode, formatOffset, summarizeReport } from '@core/reports/reportDescription';
import { ListRow } from '@ui/components/ListRow';
import { MutedText } from '@ui/components/MutedText';
import { StatusChip } from '@ui/components/StatusChip';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Text } from 'react-native-paper';

import { useUnits } from '../../common/services';
import { useNow } from '../../common/useNow';
import { ReportBadge } from '../ReportBadge';
import { useAreReportsStale } from '../reportHooks';

interface ReportRowProps {
  report: DisplayedReport;
  /** With an origin, the row shows the report's distance and bearing. */
  origin?: Position | null;
}

export function ReportRow({ report, origin }: ReportRowProps): ReactNode {
  const units = useUnits();
  const isStale = useAreReportsStale();
  const now = useNow();
  return (
    <ListRow
      leading={<ReportBadge report={report} isStale={isStale || report.isUnsent} />}
      title={summarizeReport(report, units)}
      onPress={() => router.navigate(`/reports/${report.id}`)}
    >
      {origin && <Text variant="bodyMedium">{formatOffset(origin, report, units)}</Text>}
      <MutedText>{`${describeMode(report)} · ${formatAge(report.createdAt, now)}`}</MutedText>
      {report.isUnsent && (
        <StatusChip tone="warning" icon="cloud-upload-outline" label="Not sent yet" />
      )}
    </ListRow>
  );
}
