import { getDeadline, isMonitored, wasFiled, type FiledPlan, type Plan } from '@core/plans/plan';
import { toIsoTime } from '@core/time/time';
import { and, eq, sql } from 'drizzle-orm';

import type { ServerContext } from '../context';
import { runTransaction, type Transaction } from '../database/connection';
import { buildAllClearMessage, buildTripUpdateMessage } from '../overdue/followerMessages';
import { mailFollowers, pushToFollowers } from '../overdue/notifyFollowers';
import { isMonitoredPlan, type PlanRecord } from './planRecords';
import { floatPlans, type PlanRowUpdate } from './tables';

/** Writes `update`, increases the revision, and publishes the change to subscribers on commit. */
export async function updatePlanRow(
  { eventBus }: ServerContext,
  transaction: Transaction,
  planId: string,
  update: PlanRowUpdate,
): Promise<void> {
  await transaction
    .update(floatPlans)
    .set({ ...update, revision: sql`${floatPlans.revision} + 1` })
    .where(eq(floatPlans.id, planId));
  await eventBus.publishOnCommit(transaction, { type: 'plan_changed', id: planId });
}

/** Returns `alertDueAt` when the change needs a new alert or none, and no field otherwise. */
function scheduleAlert(previous: Plan, plan: FiledPlan): PlanRowUpdate {
  if (plan.status !== 'filed' && plan.status !== 'active') return { alertDueAt: null };
  const deadline = getDeadline(plan);
  const isSameAlert =
    wasFiled(previous) && previous.status === plan.status && getDeadline(previous) === deadline;
  return isSameAlert ? {} : { alertDueAt: toIsoTime(deadline) };
}

/**
 * Saves the owner's change to a locked plan. In the same transaction, it reschedules the alert and
 * sends followers the all-clear or the ordinary e-mail that the change requires.
 */
export async function savePlanChange(
  context: ServerContext,
  transaction: Transaction,
  record: PlanRecord,
  update: PlanRowUpdate,
): Promise<void> {
  const plan = { ...record.plan, ...update };
  if (!wasFiled(plan)) return updatePlanRow(context, transaction, record.plan.id, update);

  // The status counts too, because the instance that set it can have a clock ahead of this one.
  const isLate =
    plan.status === 'overdue' || (isMonitored(plan) && context.clock.getTime() > getDeadline(plan));
  await updatePlanRow(context, transaction, plan.id, {
    ...update,
    ...scheduleAlert(record.plan, plan),
    hasOpenAlert: record.hasOpenAlert && isLate,
  });

  // Both messages reassure the reader, so a plan that is still late sends neither.
  if (isLate) return;
  if (record.hasOpenAlert) {
    await pushToFollowers(context, transaction, record, 'resolved', buildAllClearMessage(plan));
  } else {
    const message = buildTripUpdateMessage(record.plan, plan);
    if (message) await mailFollowers(context, transaction, record, message);
  }
}

/** Sends the followers of the owner's monitored plans the owner's current name and phone. */
export async function publishSkipperChange(context: ServerContext, ownerId: string): Promise<void> {
  await runTransaction(context.database, async (transaction) => {
    const plans = await transaction
      .select({ id: floatPlans.id })
      .from(floatPlans)
      .where(and(eq(floatPlans.ownerId, ownerId), isMonitoredPlan))
      .orderBy(floatPlans.id);
    for (const { id } of plans) await updatePlanRow(context, transaction, id, {});
  });
}
