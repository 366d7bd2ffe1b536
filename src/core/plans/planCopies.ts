import type { Fix } from '../fixes/fix';
import { isMonitored, type Plan } from './plan';

const STORED_CLOSED_PLAN_COUNT = 50;

export function selectLatestFix(fixes: (Fix | null)[]): Fix | null {
  return fixes.reduce(
    (latest, fix) => (fix && (!latest || fix.recordedAt > latest.recordedAt) ? fix : latest),
    null,
  );
}

/** Combines two copies of a plan. Responses and events can arrive in any order. */
export function mergePlanCopies(cached: Plan, received: Plan): Plan {
  const newer = received.revision >= cached.revision ? received : cached;
  return { ...newer, lastFix: selectLatestFix([cached.lastFix, received.lastFix]) };
}

export function sortNewestFirst(plans: Plan[]): Plan[] {
  return [...plans].sort(
    (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
}

/** Bounds the stored copy of a plan list: every monitored plan, recent others, no route points. */
export function selectStoredPlans(plans: Plan[]): Plan[] {
  const otherPlans = sortNewestFirst(plans.filter((plan) => !isMonitored(plan)));
  return [...plans.filter(isMonitored), ...otherPlans.slice(0, STORED_CLOSED_PLAN_COUNT)].map(
    (plan) => ({ ...plan, route: plan.route && { ...plan.route, points: undefined } }),
  );
}
