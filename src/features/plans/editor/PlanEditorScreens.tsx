import { buildNewPlanInput, buildRepeatedPlanInput, toPlanInput } from '@core/plans/planDefaults';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { RecordGate } from '../../common/RecordGate';
import { useServices } from '../../common/services';
import { useNewRecordId } from '../../common/useNewRecordId';
import { PlanEditor } from './PlanEditor';

export function NewPlanScreen(): ReactNode {
  const { repeatId = '' } = useLocalSearchParams<{ repeatId?: string }>();
  const { ownPlans, plans, clock } = useServices();
  const [initialInput] = useState(() => {
    const repeatedPlan = ownPlans.findItem(repeatId);
    if (repeatedPlan) return buildRepeatedPlanInput(repeatedPlan, clock.getTime());
    const boatIds = plans.boats.getState().data?.map(({ id }) => id) ?? [];
    return buildNewPlanInput(ownPlans.getState().data ?? [], boatIds, clock.getTime());
  });
  return <PlanEditor planId={useNewRecordId()} initialInput={initialInput} />;
}

export function EditPlanScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordGate
      collection={useServices().ownPlans}
      id={id}
      recordName="Float plan"
      renderScreen={(plan) => (
        <PlanEditor planId={id} plan={plan} initialInput={toPlanInput(plan)} />
      )}
    />
  );
}
