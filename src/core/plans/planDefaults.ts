import { HOUR_MS, MINUTE_MS, toIsoTime } from '../time/time';
import { parseInput } from '../validation/parseInput';
import { wasFiled, type Plan } from './plan';
import { sortNewestFirst } from './planCopies';
import { draftPlanSchema, type PlanInput } from './planSchema';

const DEPARTURE_STEP_MS = 5 * MINUTE_MS;
const DEFAULT_DURATION_MS = 4 * HOUR_MS;

function buildTimes(now: number, durationMs: number): Pick<PlanInput, 'departAt' | 'eta'> {
  const departAt = Math.ceil(now / DEPARTURE_STEP_MS) * DEPARTURE_STEP_MS;
  return { departAt: toIsoTime(departAt), eta: toIsoTime(departAt + durationMs) };
}

export function toPlanInput(values: Partial<PlanInput>): PlanInput {
  return parseInput(draftPlanSchema, values);
}

/** Prefills a plan that departs now with the boat and rescue contact of the last filed plan. */
export function buildNewPlanInput(
  previousPlans: Plan[],
  savedBoatIds: string[],
  now: number,
): PlanInput {
  const lastPlan = sortNewestFirst(previousPlans).find(wasFiled);
  return toPlanInput({
    boatId: savedBoatIds.length === 1 ? savedBoatIds[0] : lastPlan?.boatId,
    rescueName: lastPlan?.rescueName,
    rescuePhone: lastPlan?.rescuePhone,
    ...buildTimes(now, DEFAULT_DURATION_MS),
  });
}

/** Copies `plan` into a trip of the same duration that departs now. */
export function buildRepeatedPlanInput(plan: Plan, now: number): PlanInput {
  const durationMs =
    plan.eta && plan.departAt ? Date.parse(plan.eta) - Date.parse(plan.departAt) : 0;
  return toPlanInput({
    ...plan,
    ...buildTimes(now, durationMs > 0 ? durationMs : DEFAULT_DURATION_MS),
  });
}
