import { formatClockTime } from '@core/format/times';
import type { Units } from '@core/geo/units';
import {
  describePin,
  describePinLimit,
  describePositionProblem,
  formatAccuracy,
} from '@core/reports/reportDescription';
import type { ReportDraft, ReportValues } from '@core/reports/reportDraft';
import { Field } from '@ui/components/Field';
import { MapButton } from '@ui/components/MapButton';
import { SelectionRow } from '@ui/components/SelectionRow';
import { spacing } from '@ui/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { OwnPositionMarker } from '../../chart/OwnPositionMarker';
import { useServices, useUnits } from '../../common/services';
import { SinglePin } from '../pins/SinglePin';
import { PreviewMap } from '../PreviewMap';

interface ModeInputProps {
  draft: ReportDraft;
  values: ReportValues;
  onOpenPinPicker: () => void;
}

function describeFix(
  { fix, positionProblem, observedAt }: ReportDraft,
  units: Units,
): string | null {
  if (positionProblem || !fix || fix.accuracyM === null) return null;
  return `At ${formatClockTime(observedAt)}, within ${formatAccuracy(fix.accuracyM, units)}`;
}

export function ModeInput({ draft, values, onOpenPinPicker }: ModeInputProps): ReactNode {
  const { mode, pin, fix, positionProblem } = draft;
  const { setMode } = useServices().reports.draft;
  const units = useUnits();
  const isPinned = mode === 'pinned';
  return (
    <Field label="Where" hint={isPinned ? describePinLimit(fix, units) : undefined}>
      {positionProblem && (
        <Text variant="bodyMedium">{describePositionProblem(positionProblem, units)}</Text>
      )}
      <SelectionRow
        role="radio"
        label="At my position"
        description={describeFix(draft, units)}
        isSelected={!isPinned}
        disabled={positionProblem !== null}
        onPress={() => setMode('at_position')}
      />
      <SelectionRow
        role="radio"
        label="Pin on chart"
        description={pin && describePin(pin, fix, units)}
        isSelected={isPinned}
        onPress={pin && !isPinned ? () => setMode('pinned') : onOpenPinPicker}
      />
      {isPinned && pin && (
        <View>
          <PreviewMap center={pin}>
            <SinglePin pin={{ ...values, ...pin, mode }} />
            <OwnPositionMarker />
          </PreviewMap>
          <View style={styles.moveButton}>
            <MapButton
              isLabelVisible
              icon="cursor-move"
              label="Move pin"
              onPress={onOpenPinPicker}
            />
          </View>
        </View>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  moveButton: { position: 'absolute', top: spacing.sm, right: 0 },
});
