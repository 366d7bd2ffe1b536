import { useIsFocused } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../common/services';
import { RefusalPrompt, UnsentPrompt } from './prompts/UploadPrompts';
import { VerificationPrompt } from './prompts/VerificationPrompt';
import { useAreReportsStale, useReports } from './reportHooks';

/** Shows one strip at a time: a refused report, then unsent reports, then "Still there?". */
export function ReportPrompts(): ReactNode {
  const services = useServices();
  const { verificationPrompt } = services.reports;
  const reports = useReports();
  const refusedItem = useStore(services.queue.reports, ({ refused }) => refused[0]);
  const unsentCount = reports.filter(({ isUnsent }) => isUnsent).length;
  const promptedId = useStore(verificationPrompt);
  const isStale = useAreReportsStale();
  const isFocused = useIsFocused();
  // Votes are not queued, so the question waits until its answer can be sent.
  const canPrompt = isFocused && !isStale && !refusedItem && unsentCount === 0;

  useEffect(
    () => (canPrompt ? verificationPrompt.watchReports() : undefined),
    [canPrompt, verificationPrompt],
  );

  if (refusedItem) return <RefusalPrompt item={refusedItem} />;
  if (unsentCount > 0) return <UnsentPrompt reportCount={unsentCount} />;
  const promptedReport = reports.find(({ id }) => id === promptedId);
  return promptedReport && !isStale && <VerificationPrompt report={promptedReport} />;
}
