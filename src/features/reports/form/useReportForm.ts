import type { ReportType } from '@core/reports/report';
import { buildDraftInput, type ReportDraft, type ReportValues } from '@core/reports/reportDraft';
import type { ReportInput } from '@core/reports/reportSchema';
import { showToast } from '@ui/components/toasts';
import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';

import { useServices } from '../../common/services';
import { getErrorMessage, useAsyncAction } from '../../common/useAsyncAction';
import { useUnsavedChangesGuard } from '../../common/useUnsavedChangesGuard';

const QUEUED_MESSAGE = 'It is saved, and will be sent when you have signal.';

interface ReportForm {
  values: ReportValues;
  changeValues: (changes: Partial<ReportValues>) => void;
  /** Names the value that was missing at the last Submit. */
  errorMessage: string | undefined;
  /** Returns to Chart once the report is sent or queued. A refusal shows a toast instead. */
  submitReport: () => void;
  isSubmitting: boolean;
  discardSheet: ReactNode;
}

export function useReportForm(draft: ReportDraft, type: ReportType): ReportForm {
  const { reports } = useServices();
  const [values, setValues] = useState<ReportValues>({
    type,
    waveFt: null,
    weather: null,
    note: '',
  });
  const [errorMessage, setErrorMessage] = useState<string>();
  // This keeps Submit disabled while the screen animates out.
  const [isSubmitted, setIsSubmitted] = useState(false);

  const [sendInput, isSending] = useAsyncAction(async (input: ReportInput) => {
    const { isSent, serverMessage } = await reports.submitReport(input);
    showToast(isSent ? 'Report sent' : `Not sent yet. ${serverMessage ?? QUEUED_MESSAGE}`);
    setIsSubmitted(true);
  });
  const isSubmitting = isSending || isSubmitted;
  const { discardSheet } = useUnsavedChangesGuard(values.note.trim() !== '' && !isSubmitting);

  useEffect(() => {
    if (isSubmitted) router.dismissTo('/');
  }, [isSubmitted]);

  return {
    values,
    errorMessage,
    isSubmitting,
    discardSheet,
    changeValues(changes) {
      setValues((current) => ({ ...current, ...changes }));
      setErrorMessage(undefined);
    },
    submitReport() {
      try {
        void sendInput(buildDraftInput(draft, values));
      } catch (error) {
        setErrorMessage(getErrorMessage(error));
      }
    },
  };
}
