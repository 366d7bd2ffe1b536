import { isOwnFixCurrent } from '@core/fixes/fixDescription';
import { convertDistance, convertSpeed, type Quantity } from '@core/format/quantities';
import { formatClockTime, formatDay } from '@core/format/times';
import type { FiledPlan } from '@core/plans/plan';
import { MutedText } from '@ui/components/MutedText';
import { useColors } from '@ui/theme';
import { MAX_MAP_FONT_SCALE } from '@ui/tokens';
import { isSameDay } from 'date-fns/isSameDay';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useStore } from 'zustand';

import { useServices, useUnits } from '../common/services';
import { useNow } from '../common/useNow';

function Figure({ label, quantity }: { label: string; quantity: Quantity | null }): ReactNode {
  return (
    <View
      accessible
      aria-label={`${label}: ${quantity ? `${quantity.value} ${quantity.unit}` : 'unknown'}`}
      style={styles.figure}
    >
      <Text
        variant="headlineMedium"
        maxFontSizeMultiplier={MAX_MAP_FONT_SCALE}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {quantity?.value ?? '–'}
        {quantity && <Text variant="labelMedium"> {quantity.unit}</Text>}
      </Text>
      <MutedText variant="labelSmall" maxFontSizeMultiplier={MAX_MAP_FONT_SCALE}>
        {label}
      </MutedText>
    </View>
  );
}

export function TripFigures({ plan }: { plan: FiledPlan }): ReactNode {
  const { position, trips } = useServices();
  const fix = useStore(position);
  const distanceNm = useStore(trips.recorder.recording, (recording) =>
    recording?.planId === plan.id ? recording.distanceNm : null,
  );
  const units = useUnits();
  const now = useNow();
  const speedKn = fix && isOwnFixCurrent(fix, now) ? fix.sogKn : null;
  const [time = '', dayPeriod = ''] = formatClockTime(plan.eta).split(' ');
  const divider = <View style={[styles.divider, { backgroundColor: useColors().divider }]} />;

  return (
    <View style={styles.row}>
      <Figure label="Speed" quantity={speedKn === null ? null : convertSpeed(speedKn, units)} />
      {divider}
      <Figure
        label="Distance run"
        quantity={distanceNm === null ? null : convertDistance(distanceNm, units)}
      />
      {divider}
      <Figure
        label={isSameDay(plan.eta, now) ? 'Due back' : `Due: ${formatDay(plan.eta, now)}`}
        quantity={{ value: time, unit: dayPeriod }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  figure: { flexGrow: 1, flexShrink: 1, alignItems: 'center' },
  divider: { width: 1 },
});
