import type { Plan } from '@core/plans/plan';
import { eq } from 'drizzle-orm';

import type { Queryable } from '../database/connection';
import { assertIsReader, listReaderIds, requirePlan } from './planAccess';
import { findPlanRecord, type PlanRecord } from './planRecords';
import { findSavedRoutePoints } from './planSnapshots';
import { floatPlans } from './tables';

/** Returns the fields that `readerId` may see, without the route's points. */
export function serializePlan({ plan, ownerId, followers }: PlanRecord, readerId: string): Plan {
  if (readerId === ownerId) {
    return { ...plan, followers: followers.map(({ email, ...follower }) => follower) };
  }
  return { ...plan, crew: plan.crew.map(({ email, userId, ...member }) => member) };
}

/** Loads the plan with its route's points. Throws 403 unless `readerId` owns or follows it. */
export async function readFullPlan(
  database: Queryable,
  planId: string,
  readerId: string,
): Promise<Plan> {
  const record = requirePlan(await findPlanRecord(database, planId));
  assertIsReader(listReaderIds(record), readerId);
  const plan = serializePlan(record, readerId);
  if (plan.route === null) return plan;

  const [copy] = await database
    .select({ points: floatPlans.routePoints })
    .from(floatPlans)
    .where(eq(floatPlans.id, planId));
  const points = copy?.points ?? (await findSavedRoutePoints(database, plan.routeId)) ?? [];
  return { ...plan, route: { ...plan.route, points } };
}
