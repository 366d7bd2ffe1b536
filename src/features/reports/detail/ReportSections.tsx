import { formatPosition } from '@core/format/positions';
import { formatCount } from '@core/format/quantities';
import { formatAge, formatDayAndTime } from '@core/format/times';
import { getDistanceNm } from '@core/geo/distance';
import type { DisplayedReport } from '@core/reports/displayedReports';
import {
  describeBearing,
  describeMode,
  describePositionSource,
  describeTimeLeft,
  describeValue,
  formatReportDistance,
  REPORT_TYPE_LABELS,
} from '@core/reports/reportDescription';
import { DetailRow } from '@ui/components/DetailRow';
import { MutedText } from '@ui/components/MutedText';
import { StatusChip } from '@ui/components/StatusChip';
import { useColors } from '@ui/theme';
import { spacing } from '@ui/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { useUnits } from '../../common/services';
import { useNow } from '../../common/useNow';
import { ReportBadge } from '../ReportBadge';
import { useAreReportsStale } from '../reportHooks';
import { useDistanceOrigin } from '../useDistanceOrigin';

/** A longer note is body text. */
const MAX_HEADLINE_LENGTH = 40;

interface SectionProps {
  report: DisplayedReport;
}

export function ReportHeadline({ report }: SectionProps): ReactNode {
  const { note, confirms, flags, isUnsent } = report;
  const isStale = useAreReportsStale();
  const now = useNow();
  const shortNote = note && note.length <= MAX_HEADLINE_LENGTH ? note : null;
  const headline =
    describeValue(report, useUnits()) ?? shortNote ?? REPORT_TYPE_LABELS[report.type];
  return (
    <>
      <View style={styles.headline}>
        <ReportBadge report={report} isStale={isStale || isUnsent} size={60} />
        <View style={styles.headlineText}>
          <Text variant="headlineMedium">{headline}</Text>
          <MutedText>{`${describeMode(report)} · ${formatAge(report.createdAt, now)}`}</MutedText>
        </View>
      </View>
      {note !== null && note !== headline && (
        <Text selectable variant="bodyLarge">
          {note}
        </Text>
      )}
      {!isUnsent && (
        <View style={styles.wrappingRow}>
          <StatusChip tone="neutral" icon="check" label={formatCount(confirms, 'confirm')} />
          <StatusChip tone="neutral" icon="flag-outline" label={formatCount(flags, 'flag')} />
        </View>
      )}
    </>
  );
}

function Figure({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.figure}>
      <Text variant="titleLarge">{value}</Text>
      <MutedText variant="labelMedium">{label}</MutedText>
    </View>
  );
}

export function ReportFigures({ report }: SectionProps): ReactNode {
  const { divider } = useColors();
  const origin = useDistanceOrigin();
  const units = useUnits();
  const now = useNow();
  return (
    <View style={[styles.figures, { borderColor: divider }]}>
      <View style={styles.wrappingRow}>
        {origin && (
          <>
            <Figure
              label="Distance"
              value={formatReportDistance(getDistanceNm(origin, report), units)}
            />
            <Figure label="Bearing" value={describeBearing(origin, report) ?? '–'} />
          </>
        )}
        <Figure label="Time left" value={describeTimeLeft(report, now)} />
      </View>
      {origin && <MutedText variant="bodySmall">{`Measured from ${origin.name}`}</MutedText>}
    </View>
  );
}

export function ReportFacts({ report }: SectionProps): ReactNode {
  const units = useUnits();
  const now = useNow();
  return (
    <View style={styles.facts}>
      <MutedText>{describePositionSource(report, units)}</MutedText>
      <DetailRow label="Position" value={formatPosition(report, '\n')} />
      <DetailRow label="Seen" value={formatDayAndTime(report.createdAt, now)} />
      <DetailRow label="Expires" value={formatDayAndTime(report.expiresAt, now)} />
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  headlineText: { flex: 1 },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  figures: { gap: spacing.xs, paddingTop: spacing.md, borderTopWidth: 1 },
  figure: { flexGrow: 1 },
  facts: { gap: spacing.sm },
});
