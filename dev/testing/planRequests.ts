import type { Boat, BoatInput } from '@core/boats/boat';
import type { FiledPlan, Plan } from '@core/plans/plan';
import type { PlanInput } from '@core/plans/planSchema';
import { HOUR_MS, toIsoTime } from '@core/time/time';

import { buildPlan } from '../builders/buildPlan';
import { requireSuccess, type ApiUser } from './apiUser';

export interface PlanOptions extends Partial<PlanInput> {
  boat?: Partial<BoatInput>;
}

/** Creates a boat and a solo draft that departs at `now` and is due 4 hours later. */
export async function createDraftPlan(
  { http }: ApiUser,
  now: number,
  { boat: boatOverrides, ...overrides }: PlanOptions = {},
): Promise<Plan> {
  const template = buildPlan();
  const boatInput = { ...template.boat, id: undefined, ...boatOverrides };
  const boatId =
    overrides.boatId ?? (await requireSuccess<Boat>(http.post('/boats', boatInput))).id;
  const times = { departAt: toIsoTime(now), eta: toIsoTime(now + 4 * HOUR_MS) };
  const input = {
    ...template,
    id: undefined,
    boatId,
    crewIds: [],
    isSolo: true,
    ...times,
    ...overrides,
  };
  return requireSuccess(http.post('/plans', input));
}

export async function createFiledPlan(
  skipper: ApiUser,
  now: number,
  options?: PlanOptions,
): Promise<FiledPlan> {
  const { id } = await createDraftPlan(skipper, now, options);
  return requireSuccess(skipper.http.post(`/plans/${id}/file`));
}

export async function createActivePlan(
  skipper: ApiUser,
  now: number,
  options?: PlanOptions,
): Promise<FiledPlan> {
  const { id } = await createFiledPlan(skipper, now, options);
  return requireSuccess(skipper.http.post(`/plans/${id}/start`));
}

export function followPlan({ http }: ApiUser, plan: FiledPlan): Promise<FiledPlan> {
  return requireSuccess(http.post(`/plans/by-code/${plan.shareCode}/follow`));
}
