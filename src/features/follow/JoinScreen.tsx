import type { PlanPreview } from '@core/plans/plan';
import { normalizeShareCode } from '@core/plans/shareCode';
import { EmptyState, LoadingState } from '@ui/components/EmptyState';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';

import { ScrollScreen } from '../common/Screen';
import { useServices } from '../common/services';
import { getErrorMessage } from '../common/useAsyncAction';
import { JOIN_TITLE, JoinForm } from './JoinForm';

function PlanLookup({ shareCode }: { shareCode: string }): ReactNode {
  const { follow } = useServices();
  const [result, setResult] = useState<{ preview?: PlanPreview; error?: unknown } | null>(null);

  useEffect(() => {
    if (result !== null) return;
    follow.previewPlan(shareCode).then(
      (preview) => setResult({ preview }),
      (error) => setResult({ error }),
    );
  }, [follow, shareCode, result]);

  if (result?.preview) return <JoinForm shareCode={shareCode} preview={result.preview} />;
  return (
    <ScrollScreen title={JOIN_TITLE}>
      {result === null ? (
        <LoadingState />
      ) : (
        <EmptyState
          icon="magnify-close"
          tone="warning"
          title="Could not open the plan"
          message={getErrorMessage(result.error)}
          action={{ label: 'Try again', onPress: () => setResult(null) }}
        />
      )}
    </ScrollScreen>
  );
}

export function JoinScreen(): ReactNode {
  const { code } = useLocalSearchParams<{ code: string }>();
  return <PlanLookup key={code} shareCode={normalizeShareCode(code)} />;
}
