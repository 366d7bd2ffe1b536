import type { ReportType } from '@core/reports/report';
import { describePinLimit, REPORT_TYPE_LABELS } from '@core/reports/reportDescription';
import { findPinProblem, type ReportDraft } from '@core/reports/reportDraft';
import { Button } from '@ui/components/Button';
import { Field } from '@ui/components/Field';
import { Notice } from '@ui/components/Notice';
import { radii } from '@ui/tokens';
import { Redirect, router } from 'expo-router';
import type { ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { ScrollScreen } from '../../common/Screen';
import { useUnits } from '../../common/services';
import { ModeInput } from './ModeInput';
import { NoteField } from './NoteInputs';
import { TypeInput } from './TypeInput';
import { useDraft, useTypeParameter } from './useDraft';
import { useReportForm } from './useReportForm';

const PIN_ACTION_LABELS = { no_pin: 'Place the pin', pin_too_far: 'Move the pin closer' };

function ReportForm({ draft, type }: { draft: ReportDraft; type: ReportType }): ReactNode {
  const { values, changeValues, errorMessage, submitReport, isSubmitting, discardSheet } =
    useReportForm(draft, type);
  const units = useUnits();
  const pinProblem = draft.mode === 'pinned' ? findPinProblem(draft) : null;
  const footerMessage =
    pinProblem === 'pin_too_far' ? describePinLimit(draft.fix, units) : errorMessage;
  const isNoteMainInput = type !== 'wave' && type !== 'weather';
  const noteField = <NoteField note={values.note} onChange={(note) => changeValues({ note })} />;

  function openPinPicker(): void {
    Keyboard.dismiss();
    router.navigate(`/reports/new/pin?type=${type}`);
  }

  return (
    <ScrollScreen
      title={REPORT_TYPE_LABELS[type]}
      footer={
        <>
          {footerMessage !== undefined && <Field errorMessage={footerMessage} />}
          <Button
            label={pinProblem ? PIN_ACTION_LABELS[pinProblem] : 'Submit'}
            icon={pinProblem ? 'map-marker-plus-outline' : 'send'}
            isLoading={isSubmitting}
            onPress={pinProblem ? openPinPicker : submitReport}
            style={styles.mainButton}
          />
        </>
      }
    >
      {type === 'coast_guard' && (
        <Notice
          tone="danger"
          icon="radio-handheld"
          title="A report does not call for help"
          message="In an emergency, call the Coast Guard on VHF channel 16."
        />
      )}
      <TypeInput values={values} onChange={changeValues} />
      {isNoteMainInput && noteField}
      <ModeInput draft={draft} values={values} onOpenPinPicker={openPinPicker} />
      {!isNoteMainInput && noteField}
      {discardSheet}
    </ScrollScreen>
  );
}

export function ReportFormScreen(): ReactNode {
  const draft = useDraft();
  const type = useTypeParameter();
  return draft && type ? (
    <ReportForm key={type} draft={draft} type={type} />
  ) : (
    <Redirect href="/" />
  );
}

const styles = StyleSheet.create({ mainButton: { minHeight: 56, borderRadius: radii.full } });
