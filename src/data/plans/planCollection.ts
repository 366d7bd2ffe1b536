import { isMonitored, type Plan } from '@core/plans/plan';
import { mergePlanCopies, selectLatestFix, selectStoredPlans } from '@core/plans/planCopies';

import { createCollection, type Collection, type CollectionOptions } from '../cache/collection';
import type { LiveUpdates } from '../live/liveUpdates';
import { combineSubscriptions, watchValue, type Unsubscribe } from '../subscriptions';
import { logFailure } from '../tasks';

export function createPlanCollection(options: CollectionOptions<Plan>): Collection<Plan> {
  return createCollection({
    ...options,
    mergeItem: mergePlanCopies,
    selectStoredData: selectStoredPlans,
  });
}

function subscribeToMonitoredPlans(plans: Collection<Plan>, live: LiveUpdates): Unsubscribe {
  const subscriptionsByPlanId = new Map<string, Unsubscribe>();

  function setPlanIds(planIds: string[]): void {
    for (const [planId, unsubscribe] of subscriptionsByPlanId) {
      if (planIds.includes(planId)) continue;
      unsubscribe();
      subscriptionsByPlanId.delete(planId);
    }
    for (const planId of planIds.filter((id) => !subscriptionsByPlanId.has(id))) {
      subscriptionsByPlanId.set(planId, live.subscribeToPlan(planId));
    }
  }

  return combineSubscriptions(
    watchValue(
      plans,
      ({ data }) => data,
      (items) => setPlanIds(items?.filter(isMonitored).map(({ id }) => id) ?? []),
    ),
    () => setPlanIds([]),
  );
}

/** Keeps `plans` current from socket events, and by fetching when events may have been missed. */
export function syncPlanCollection(plans: Collection<Plan>, live: LiveUpdates): Unsubscribe {
  return combineSubscriptions(
    subscribeToMonitoredPlans(plans, live),
    live.subscribeToResync(plans.refreshData),
    live.subscribeToMessages('plan_updated', ({ plan }) => {
      if (plans.findItem(plan.id)) plans.upsertItem(plan).catch(logFailure);
    }),
    live.subscribeToMessages('plan_access_revoked', ({ planId }) => {
      if (plans.findItem(planId)) plans.removeItem(planId).catch(logFailure);
    }),
    live.subscribeToMessages('fixes_added', ({ planId, fixes }) => {
      const plan = plans.findItem(planId);
      if (plan) plans.upsertItem({ ...plan, lastFix: selectLatestFix(fixes) }).catch(logFailure);
    }),
  );
}
