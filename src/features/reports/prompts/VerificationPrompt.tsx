import type { Report, VoteKind } from '@core/reports/report';
import { REPORT_TYPE_LABELS } from '@core/reports/reportDescription';
import { Button } from '@ui/components/Button';
import { IconButton } from '@ui/components/IconButton';
import { showToast } from '@ui/components/toasts';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useServices } from '../../common/services';
import { showErrorToast } from '../../common/useAsyncAction';
import { PromptStrip } from './PromptStrip';

const SUCCESS_MESSAGES: Record<VoteKind, string> = {
  confirm: 'Thanks. You confirmed the report.',
  flag: 'Thanks. You flagged the report.',
};

export function VerificationPrompt({ report }: { report: Report }): ReactNode {
  const { changes, verificationPrompt } = useServices().reports;

  function castVote(kind: VoteKind): void {
    changes.castVote(report, kind).then(() => showToast(SUCCESS_MESSAGES[kind]), showErrorToast);
  }

  return (
    <PromptStrip
      tone="action"
      title="Still there?"
      message={report.note ?? REPORT_TYPE_LABELS[report.type]}
      maxMessageLineCount={1}
      onPress={() => router.navigate(`/reports/${report.id}`)}
    >
      <Button label="Yes" aria-label="Yes, still there" onPress={() => castVote('confirm')} />
      <Button
        label="No"
        aria-label="No, it is gone"
        variant="outlined"
        onPress={() => castVote('flag')}
      />
      <IconButton icon="close" label="Not sure" onPress={verificationPrompt.dismissPrompt} />
    </PromptStrip>
  );
}
