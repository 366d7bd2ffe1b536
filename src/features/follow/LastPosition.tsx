import { describePoorAccuracy } from '@core/fixes/fixDescription';
import { formatBearing, formatPosition } from '@core/format/positions';
import { formatSpeed } from '@core/format/quantities';
import type { Plan } from '@core/plans/plan';
import { DetailRow } from '@ui/components/DetailRow';
import { IconButton } from '@ui/components/IconButton';
import { Section } from '@ui/components/Section';
import { showToast } from '@ui/components/toasts';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { useServices, useUnits } from '../common/services';
import { showErrorToast } from '../common/useAsyncAction';

export function LastPosition({ plan, now }: { plan: Plan; now: number }): ReactNode {
  const { device } = useServices().adapters;
  const units = useUnits();
  const fix = plan.lastFix;
  if (!fix) return null;

  const position = formatPosition(fix);
  return (
    <Section title="Last position">
      <View style={styles.positionRow}>
        <Text selectable variant="titleLarge" style={styles.position}>
          {formatPosition(fix, '\n')}
        </Text>
        <IconButton
          icon="content-copy"
          label="Copy position"
          onPress={() =>
            device.copyText(position).then(() => showToast('Position copied'), showErrorToast)
          }
        />
      </View>
      <DetailRow label="Accuracy" value={describePoorAccuracy(fix, units)} />
      <DetailRow
        label="Speed"
        value={fix.sogKn === null ? 'Unknown' : formatSpeed(fix.sogKn, units)}
      />
      <DetailRow
        label="Course"
        value={fix.cogDeg === null ? 'Unknown' : formatBearing(fix.cogDeg)}
      />
      <DetailRow
        label="Phone battery"
        value={fix.batteryPct === null ? 'Unknown' : `${Math.round(fix.batteryPct)}%`}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  positionRow: { flexDirection: 'row', alignItems: 'center' },
  position: { flex: 1 },
});
