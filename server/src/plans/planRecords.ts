import { isMonitored, PLAN_STATUSES, type Plan, type PlanFollower } from '@core/plans/plan';
import { desc, eq, getTableColumns, inArray, sql, type SQL } from 'drizzle-orm';

import { users } from '../accounts/tables';
import type { Queryable, Transaction } from '../database/connection';
import { fixColumns, positionFixes } from '../fixes/tables';
import { findSavedRecords, selectSnapshot } from './planSnapshots';
import { floatPlans, followers, type PlanSnapshot } from './tables';

/** A plan with the data that only the server sees. `serializePlan` makes a response from it. */
export interface PlanRecord {
  plan: Plan & PlanSnapshot;
  ownerId: string;
  followers: (PlanFollower & { email: string })[];
  hasOpenAlert: boolean;
}

export const isMonitoredPlan = inArray(
  floatPlans.status,
  PLAN_STATUSES.filter((status) => isMonitored({ status })),
);

export function isFollowedBy(userId: string): SQL {
  return sql`${floatPlans.id} in (select plan_id from ${followers} where user_id = ${userId})`;
}

const { routePoints, alertDueAt, snapshot, ownerId, hasOpenAlert, ...planColumns } =
  getTableColumns(floatPlans);

const followerList = sql<PlanRecord['followers']>`(
  select coalesce(json_agg(json_build_object(
    'userId', account.id, 'displayName', account.display_name, 'email', account.email,
    'isCrew', follower.is_crew
  ) order by follower.added_at, account.id), '[]')
  from ${followers} follower join ${users} account on account.id = follower.user_id
  where follower.plan_id = ${floatPlans.id}
)`;

/** Loads the plans that match `condition`, newest first and without their route points. */
export async function findPlanRecords(
  database: Queryable,
  condition: SQL | undefined,
): Promise<PlanRecord[]> {
  const lastFixId = database
    .select({ id: positionFixes.id })
    .from(positionFixes)
    .where(eq(positionFixes.planId, floatPlans.id))
    .orderBy(desc(positionFixes.recordedAt))
    .limit(1);
  const rows = await database
    .select({
      fields: planColumns,
      skipper: { displayName: users.displayName, phone: users.phone },
      lastFix: fixColumns,
      followers: followerList,
      snapshot,
      ownerId,
      hasOpenAlert,
    })
    .from(floatPlans)
    .innerJoin(users, eq(users.id, floatPlans.ownerId))
    .leftJoin(
      positionFixes,
      sql`${positionFixes.planId} = ${floatPlans.id} and ${positionFixes.id} = ${lastFixId}`,
    )
    .where(condition)
    .orderBy(desc(floatPlans.createdAt));

  const drafts = rows.filter((row) => row.snapshot === null).map((row) => row.fields);
  const savedRecords = await findSavedRecords(database, drafts);
  return rows.map(({ fields, skipper, lastFix, snapshot, ...serverFields }) => {
    const { boat, crew, route } = snapshot ?? selectSnapshot(savedRecords, fields);
    const plan = {
      ...fields,
      // Deriving the ids removes a deleted record from the drafts that referred to it.
      boatId: boat?.id ?? null,
      crewIds: crew.map((member) => member.id),
      routeId: route?.id ?? null,
      boat,
      crew,
      route,
      skipper,
      lastFix,
      followerCount: serverFields.followers.length,
    };
    return { plan, ...serverFields };
  });
}

export async function findPlanRecord(
  database: Queryable,
  planId: string,
): Promise<PlanRecord | undefined> {
  return (await findPlanRecords(database, eq(floatPlans.id, planId)))[0];
}

export async function lockPlanRecord(
  transaction: Transaction,
  planId: string,
): Promise<PlanRecord | undefined> {
  // The read is a separate statement, so that it sees what the lock's previous holder committed.
  await transaction
    .select({ id: floatPlans.id })
    .from(floatPlans)
    .where(eq(floatPlans.id, planId))
    .for('update');
  return findPlanRecord(transaction, planId);
}
