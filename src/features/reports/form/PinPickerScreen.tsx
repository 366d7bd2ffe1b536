import type { MapView } from '@core/geo/mapView';
import type { ReportType } from '@core/reports/report';
import { describePin, describePinLimit } from '@core/reports/reportDescription';
import { findPinProblem, type ReportDraft } from '@core/reports/reportDraft';
import { Button } from '@ui/components/Button';
import { Field } from '@ui/components/Field';
import { MapButton } from '@ui/components/MapButton';
import { StatusChip } from '@ui/components/StatusChip';
import { spacing } from '@ui/tokens';
import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChartMap } from '../../chart/ChartMap';
import { UNITED_STATES_VIEW } from '../../chart/HomeMap';
import { OwnPositionMarker } from '../../chart/OwnPositionMarker';
import { goBack } from '../../common/navigation';
import { Screen } from '../../common/Screen';
import { useServices, useUnits } from '../../common/services';
import { SinglePin } from '../pins/SinglePin';
import { PinRangeRing } from './PinRangeRing';
import { useDraft, useTypeParameter } from './useDraft';

const MIN_INITIAL_ZOOM = 10;

function getInitialView(draft: ReportDraft, chartView: MapView): MapView {
  const center = findPinProblem(draft) ? draft.fix : draft.pin;
  return center ? { center, zoom: Math.max(MIN_INITIAL_ZOOM, chartView.zoom) } : chartView;
}

function PinPicker({ draft, type }: { draft: ReportDraft; type: ReportType }): ReactNode {
  const { fix } = draft;
  const { chart, reports } = useServices();
  const units = useUnits();
  const [pin, setPin] = useState(draft.pin);
  const [view, setView] = useState(() =>
    getInitialView(draft, chart.lastView.getState() ?? UNITED_STATES_VIEW),
  );
  const problem = findPinProblem({ pin, fix });
  const limitText = describePinLimit(fix, units);

  function confirmPin(): void {
    if (pin) reports.draft.setPin(pin);
    goBack();
  }

  return (
    <Screen
      title="Pin on chart"
      footer={
        <>
          <Field
            label={pin ? describePin(pin, fix, units) : 'No pin yet'}
            hint={limitText}
            errorMessage={problem === 'pin_too_far' ? limitText : undefined}
          />
          <Button label="Use this pin" disabled={problem !== null} onPress={confirmPin} />
        </>
      }
    >
      <ChartMap initialView={view} onViewChange={setView} onLongPress={setPin}>
        {fix && <PinRangeRing center={fix} />}
        <SinglePin pin={pin && { ...pin, type, mode: 'pinned' }} isStale={problem !== null} />
        <OwnPositionMarker />
      </ChartMap>
      <View style={styles.controls}>
        <View style={styles.instruction}>
          <StatusChip
            tone="neutral"
            icon="gesture-tap-hold"
            label={pin ? 'Press and hold to move the pin' : 'Press and hold to place the pin'}
          />
        </View>
        {/* A screen reader cannot aim a long press. */}
        <MapButton
          isLabelVisible
          icon="image-filter-center-focus"
          label="Pin centre"
          onPress={() => setPin({ lat: view.center.lat, lon: view.center.lon })}
        />
      </View>
    </Screen>
  );
}

export function PinPickerScreen(): ReactNode {
  const draft = useDraft();
  const type = useTypeParameter();
  return draft && type ? <PinPicker draft={draft} type={type} /> : <Redirect href="/" />;
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    padding: spacing.sm,
    pointerEvents: 'box-none',
  },
  instruction: { flex: 1, pointerEvents: 'none' },
});
