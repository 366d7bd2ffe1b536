import { isUnderway, wasFiled, type FiledPlan, type Plan } from '@core/plans/plan';
import { projectPlan } from '@core/trips/unsentActions';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../common/services';

/** Returns the user's plans with their unsent actions applied. */
export function useOwnPlans(): Plan[] {
  const { ownPlans, queue, clock } = useServices();
  const acknowledgedPlans = useStore(ownPlans, ({ data }) => data);
  const queuedActions = useStore(queue.actions, ({ unsent }) => unsent);
  return useMemo(
    () => acknowledgedPlans?.map((plan) => projectPlan(plan, queuedActions, clock.getTime())) ?? [],
    [acknowledgedPlans, queuedActions, clock],
  );
}

export function useUnderwayPlan(): FiledPlan | undefined {
  return useOwnPlans().filter(isUnderway).find(wasFiled);
}

export function useHasUnsentActions(planId: string): boolean {
  return useStore(useServices().queue.actions, ({ unsent }) =>
    unsent.some((item) => item.planId === planId),
  );
}
