import { formatCount } from '@core/format/quantities';
import { REPORT_TYPE_LABELS } from '@core/reports/reportDescription';
import type { Refused } from '@data/queue/itemQueue';
import type { QueuedReport } from '@data/queue/uploadRequests';
import { Button } from '@ui/components/Button';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../common/services';
import { useAsyncAction } from '../../common/useAsyncAction';
import { PromptStrip } from './PromptStrip';

export function UnsentPrompt({ reportCount }: { reportCount: number }): ReactNode {
  const { queue } = useServices();
  const serverMessage = useStore(queue.reports.retry, (retry) => retry?.serverMessage);
  const [retryUpload, isLoading] = useAsyncAction(queue.flushAllItems);
  return (
    <PromptStrip
      tone="warning"
      title="Not sent yet"
      message={serverMessage ?? `${formatCount(reportCount, 'report')} waiting for signal`}
    >
      <Button
        label="Retry"
        aria-label="Retry sending reports"
        variant="text"
        tone="warning"
        isLoading={isLoading}
        onPress={retryUpload}
      />
    </PromptStrip>
  );
}

export function RefusalPrompt({ item }: { item: Refused<QueuedReport> }): ReactNode {
  const [dismissRefusal] = useAsyncAction(useServices().queue.reports.dismissRefusal);
  return (
    <PromptStrip
      tone="warning"
      title={`${REPORT_TYPE_LABELS[item.input.type]} report not posted`}
      message={item.refusalMessage}
    >
      <Button label="OK" variant="text" tone="warning" onPress={() => dismissRefusal(item.id)} />
    </PromptStrip>
  );
}
