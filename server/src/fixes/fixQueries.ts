import type { Fix, FixInput } from '@core/fixes/fix';
import { FIX_TIME_TOLERANCE_MIN } from '@core/fixes/parseFix';
import type { PlanStatus } from '@core/plans/plan';
import type { IsoTime } from '@core/time/time';
import { and, eq, gt, sql } from 'drizzle-orm';

import type { Database } from '../database/connection';
import { floatPlans } from '../plans/tables';
import { fixColumns, positionFixes } from './tables';

export interface FixInsertion {
  ownerId: string;
  status: PlanStatus;
  startedAt: IsoTime | null;
  /** The number of fixes recorded during the trip, duplicates included. */
  inTripCount: number;
  insertedCount: number;
  firstInsertedId: number | null;
}

type InsertFixes = (
  planId: string,
  userId: string,
  fixes: FixInput[],
) => Promise<FixInsertion | undefined>;

/**
 * Prepares the statement that locks a plan and inserts those of its owner's fixes that were
 * recorded during the trip. It is one statement because this is the server's most frequent write.
 * The lock makes each plan's fix ids commit in ascending order, which `afterId` depends on.
 */
export function prepareFixInsertion(database: Database): InsertFixes {
  const { id, ownerId, status, startedAt, endedAt } = floatPlans;
  const plan = database.$with('plan').as(
    database
      .select({ id, ownerId, status, startedAt, endedAt })
      .from(floatPlans)
      .where(eq(id, sql.placeholder('planId')))
      .for('no key update'),
  );
  const inTrip = database.$with('in_trip', {}).as(sql`
    select plan.id as plan_id, fix.*
    from plan, json_to_recordset(${sql.placeholder('fixesJson')}) as fix(
      lat float8, lon float8, "recordedAt" timestamptz,
      "sogKn" float8, "cogDeg" float8, "accuracyM" float8, "batteryPct" float8
    )
    where plan.owner_id = ${sql.placeholder('userId')}
      and "recordedAt" >= plan.started_at - make_interval(mins => ${FIX_TIME_TOLERANCE_MIN})
      and "recordedAt" <= coalesce(plan.ended_at, 'infinity')`);
  const inserted = database.$with('inserted', {}).as(sql`
    insert into ${positionFixes}
      (plan_id, lat, lon, recorded_at, sog_kn, cog_deg, accuracy_m, battery_pct)
    select * from in_trip
    on conflict (plan_id, recorded_at) do nothing
    returning id`);

  const statement = database
    .with(plan, inTrip, inserted)
    .select({
      ownerId: plan.ownerId,
      status: plan.status,
      startedAt: plan.startedAt,
      inTripCount: sql`(select count(*) from in_trip)`.mapWith(Number),
      insertedCount: sql`(select count(*) from inserted)`.mapWith(Number),
      firstInsertedId: sql`(select min(id) from inserted)`.mapWith(Number),
    })
    .from(plan)
    .prepare('insert_fixes');

  return async (planId, userId, fixes) =>
    (await statement.execute({ planId, userId, fixesJson: JSON.stringify(fixes) }))[0];
}

/** Prepares the query for at most `limit` fixes after `afterId`, in insertion order. */
export function prepareFixQuery(
  database: Database,
): (planId: string, afterId: number, limit: number) => Promise<Fix[]> {
  const query = database
    .select(fixColumns)
    .from(positionFixes)
    .where(
      and(
        eq(positionFixes.planId, sql.placeholder('planId')),
        gt(positionFixes.id, sql.placeholder('afterId')),
      ),
    )
    .orderBy(positionFixes.id)
    .limit(sql.placeholder('limit'))
    .prepare('find_fixes');
  return (planId, afterId, limit) => query.execute({ planId, afterId, limit });
}
