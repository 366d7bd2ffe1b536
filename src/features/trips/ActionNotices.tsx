import type { Plan } from '@core/plans/plan';
import type { TripAction } from '@core/plans/planActions';
import {
  describeUnsentConsequence,
  formatActionLabels,
  getRefusalTitle,
  listUnsentActions,
} from '@core/trips/unsentActions';
import { Notice } from '@ui/components/Notice';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../common/services';
import { showErrorToast } from '../common/useAsyncAction';
import { useNow } from '../common/useNow';

function UnsentActionsNotice({
  acknowledgedPlan,
  actions,
}: {
  acknowledgedPlan: Plan;
  actions: TripAction[];
}): ReactNode {
  const taskStatus = useStore(useServices().trips.taskStatus);
  const consequence = describeUnsentConsequence(acknowledgedPlan, actions, useNow());
  return (
    <Notice
      tone="warning"
      icon="cloud-upload-outline"
      title={`Not sent yet: ${formatActionLabels(actions)}`}
      message={
        taskStatus === 'running'
          ? consequence
          : `${consequence} Keep Dueback open until this is sent.`
      }
    />
  );
}

/** Shows the refused and the unsent trip actions of the plan `planId`, or of every plan. */
export function ActionNotices({ planId }: { planId?: string }): ReactNode {
  const { queue, ownPlans } = useServices();
  const { unsent, refused } = useStore(queue.actions);
  const plans = useStore(ownPlans, ({ data }) => data) ?? [];
  const isIncluded = (id: string): boolean => planId === undefined || planId === id;

  return (
    <>
      {refused
        .filter((item) => isIncluded(item.planId))
        .map(({ id, action, refusalMessage }) => (
          <Notice
            key={id}
            tone="warning"
            icon="cloud-alert-outline"
            title={getRefusalTitle(action)}
            message={refusalMessage}
            action={{
              label: 'Dismiss',
              onPress: () => queue.actions.dismissRefusal(id).catch(showErrorToast),
            }}
          />
        ))}
      {plans
        .filter(({ id }) => isIncluded(id))
        .map((plan) => {
          const actions = listUnsentActions(unsent, plan.id);
          return (
            actions.length > 0 && (
              <UnsentActionsNotice key={plan.id} acknowledgedPlan={plan} actions={actions} />
            )
          );
        })}
    </>
  );
}
