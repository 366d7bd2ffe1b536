import { formatPosition } from '@core/format/positions';
import { formatClockTime } from '@core/format/times';
import { REPORT_TYPES } from '@core/reports/report';
import { describePositionProblem, REPORT_TYPE_LABELS } from '@core/reports/reportDescription';
import type { ReportDraft } from '@core/reports/reportDraft';
import { Notice } from '@ui/components/Notice';
import { spacing } from '@ui/tokens';
import { Redirect, router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import { Screen } from '../../common/Screen';
import { useUnits } from '../../common/services';
import { ReportBadge } from '../ReportBadge';
import { ChoiceTile, TileGrid } from './ChoiceTile';
import { useDraft } from './useDraft';

function CapturedPositionNotice({ draft }: { draft: ReportDraft }): ReactNode {
  const { mode, pin, fix, positionProblem, observedAt } = draft;
  const units = useUnits();
  const position = mode === 'pinned' ? pin : fix;
  if (position) {
    const source = mode === 'pinned' ? 'Pinned on the chart' : 'Your position';
    return (
      <Notice
        tone="neutral"
        icon={mode === 'pinned' ? 'map-marker-outline' : 'crosshairs-gps'}
        title={`${source} at ${formatClockTime(observedAt)}`}
        message={formatPosition(position)}
      />
    );
  }
  return (
    positionProblem && (
      <Notice
        tone="neutral"
        icon="crosshairs-off"
        message={`${describePositionProblem(positionProblem, units)} You can pin the report on the chart.`}
      />
    )
  );
}

export function ReportTypeScreen(): ReactNode {
  const draft = useDraft();
  if (!draft) return <Redirect href="/" />;
  return (
    <Screen title="New report">
      <ScrollView contentContainerStyle={styles.content}>
        <CapturedPositionNotice draft={draft} />
        <Text role="heading" variant="titleLarge" style={styles.question}>
          What do you see?
        </Text>
        <TileGrid>
          {REPORT_TYPES.map((type) => (
            <ChoiceTile
              key={type}
              label={REPORT_TYPE_LABELS[type]}
              columnCount={2}
              onPress={() => router.navigate(`/reports/new/details?type=${type}`)}
            >
              <ReportBadge report={{ type, mode: draft.mode, weather: null }} size={60} />
            </ChoiceTile>
          ))}
        </TileGrid>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg, paddingTop: 0 },
  // The tiles stay at the bottom of a tall screen, within reach of the thumb.
  question: { marginTop: 'auto' },
});
