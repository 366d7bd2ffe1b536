import { eq, sql } from 'drizzle-orm';

import type { Database } from '../database/connection';
import { createNotFoundError, HttpError } from '../http/HttpError';
import { parseRecordId } from '../http/requestInput';
import type { PlanRecord } from './planRecords';
import { floatPlans, followers } from './tables';

export function parsePlanId(id: string): string {
  return parseRecordId(id, 'Float plan');
}

/** Returns the ids of the owner and the followers, or none when the plan does not exist. */
export function listReaderIds(record: PlanRecord | undefined): string[] {
  return record ? [record.ownerId, ...record.followers.map(({ userId }) => userId)] : [];
}

/** Prepares the equivalent of `listReaderIds` for callers that do not need the plan itself. */
export function prepareReaderQuery(database: Database): (planId: string) => Promise<string[]> {
  const planId = sql.placeholder('planId');
  const query = database
    .select({ userId: floatPlans.ownerId })
    .from(floatPlans)
    .where(eq(floatPlans.id, planId))
    .unionAll(
      database
        .select({ userId: followers.userId })
        .from(followers)
        .where(eq(followers.planId, planId)),
    )
    .prepare('find_plan_readers');
  return async (id) => (await query.execute({ planId: id })).map(({ userId }) => userId);
}

export function assertIsReader(readerIds: string[], userId: string): void {
  if (readerIds.length === 0) throw createNotFoundError('Float plan');
  if (!readerIds.includes(userId)) {
    throw new HttpError(403, 'not_a_follower', 'You do not have access to this float plan');
  }
}

export function requirePlan<Found>(plan: Found | undefined): Found {
  if (plan === undefined) throw createNotFoundError('Float plan');
  return plan;
}

export function requireOwnedPlan<Found extends { ownerId: string }>(
  found: Found | undefined,
  userId: string,
): Found {
  const plan = requirePlan(found);
  if (plan.ownerId !== userId) {
    throw new HttpError(403, 'not_the_owner', 'Only the skipper can change this float plan');
  }
  return plan;
}
