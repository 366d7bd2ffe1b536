import type { DisplayedReport } from '@core/reports/displayedReports';
import type { VoteKind } from '@core/reports/report';
import { Button } from '@ui/components/Button';
import { ButtonRow } from '@ui/components/ButtonRow';
import { MutedText } from '@ui/components/MutedText';
import { Notice } from '@ui/components/Notice';
import { showToast } from '@ui/components/toasts';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { ConfirmButton } from '../../common/ConfirmButton';
import { goBack } from '../../common/navigation';
import { useServices } from '../../common/services';
import { showErrorToast } from '../../common/useAsyncAction';

const OWN_VOTE_NOTICES = {
  confirm: { icon: 'check', title: 'You confirmed this report' },
  flag: { icon: 'flag', title: 'You flagged this report' },
} as const;

export function VoteButtons({ report }: { report: DisplayedReport }): ReactNode {
  const { changes } = useServices().reports;
  const isPending = useStore(changes, (changesById) => changesById[report.id] !== undefined);

  function castVote(kind: VoteKind): void {
    changes.castVote(report, kind).catch(showErrorToast);
  }

  if (report.ownVote) {
    return (
      <Notice
        {...OWN_VOTE_NOTICES[report.ownVote]}
        tone={isPending ? 'warning' : 'action'}
        message={isPending ? 'Sending…' : undefined}
      />
    );
  }
  return (
    <>
      <MutedText variant="bodySmall">Confirm if you see it. Flag if wrong or gone.</MutedText>
      <ButtonRow>
        <Button
          label="Flag"
          icon="flag-outline"
          variant="outlined"
          tone="neutral"
          onPress={() => castVote('flag')}
        />
        <Button label="Confirm" icon="check" onPress={() => castVote('confirm')} />
      </ButtonRow>
    </>
  );
}

export function DeleteButton({ report }: { report: DisplayedReport }): ReactNode {
  const { reports } = useServices();

  function deleteReport(): void {
    goBack();
    reports.deleteReport(report).then(() => showToast('Report deleted'), showErrorToast);
  }

  return (
    <ConfirmButton
      label="Delete"
      icon="trash-can-outline"
      title="Delete your report?"
      message="Other boaters will not see it. This cannot be undone."
      confirmLabel="Delete report"
      onConfirm={deleteReport}
    />
  );
}
