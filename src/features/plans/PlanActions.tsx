import { contactDetailsSchema } from '@core/accounts/user';
import { isMonitored, isUnderway, wasFiled, type Plan } from '@core/plans/plan';
import { filedPlanSchema } from '@core/plans/planSchema';
import { parseInput } from '@core/validation/parseInput';
import { Button } from '@ui/components/Button';
import { ButtonRow } from '@ui/components/ButtonRow';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ConfirmButton } from '../common/ConfirmButton';
import { goBack } from '../common/navigation';
import { useServices } from '../common/services';
import { useAsyncAction } from '../common/useAsyncAction';
import { StartTripButton } from '../trips/StartTripButton';
import { UnderwayActions } from '../trips/UnderwayActions';
import { useHasUnsentActions } from './useOwnPlans';

function openEditor({ id }: Plan): void {
  router.push(`/plans/${id}/edit`);
}

/** Files a complete draft, and opens the editor for an incomplete one. */
function FileButton({ plan }: { plan: Plan }): ReactNode {
  const { plans, account, clock } = useServices();
  const [filePlan, isLoading] = useAsyncAction(async () => {
    try {
      parseInput(filedPlanSchema, plan, { now: clock.getTime() });
      parseInput(contactDetailsSchema, account.getState());
    } catch (error) {
      openEditor(plan);
      throw error;
    }
    await plans.filePlan(plan.id);
  });
  return <Button label="File" isLoading={isLoading} onPress={filePlan} />;
}

/** The next step of the trip. */
export function PrimaryPlanActions({ plan }: { plan: Plan }): ReactNode {
  if (wasFiled(plan) && isUnderway(plan)) return <UnderwayActions plan={plan} />;
  if (plan.status === 'completed' || plan.status === 'cancelled') {
    return (
      <Button
        label="Repeat this trip"
        icon="repeat"
        onPress={() => router.push(`/plans/new?repeatId=${plan.id}`)}
      />
    );
  }
  return (
    <ButtonRow>
      <Button label="Edit" variant="outlined" onPress={() => openEditor(plan)} />
      {wasFiled(plan) ? <StartTripButton plan={plan} /> : <FileButton plan={plan} />}
    </ButtonRow>
  );
}

export function SecondaryPlanActions({ plan }: { plan: Plan }): ReactNode {
  const { plans, trips } = useServices();
  const hasUnsentActions = useHasUnsentActions(plan.id);
  return (
    <ButtonRow>
      {(plan.status === 'draft' || plan.status === 'filed') && (
        <ConfirmButton
          label="Cancel plan"
          tone="neutral"
          title="Cancel this plan?"
          message="Cancel only if you are not going out. Once the cancellation is sent, nobody is alerted about this trip."
          confirmLabel="Yes, cancel the plan"
          dismissLabel="Keep the plan"
          onConfirm={() => trips.performAction(plan.id, { type: 'cancel' })}
        />
      )}
      {!isMonitored(plan) && !hasUnsentActions && (
        <ConfirmButton
          label="Delete plan"
          icon="trash-can-outline"
          title="Delete this plan?"
          message="The plan and its track are deleted for you and for its followers."
          confirmLabel="Delete"
          onConfirm={() => plans.deletePlan(plan.id).then(goBack)}
        />
      )}
    </ButtonRow>
  );
}
