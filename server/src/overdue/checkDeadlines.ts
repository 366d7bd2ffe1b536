import { applyPlanAction } from '@core/plans/planActions';
import { toIsoTime } from '@core/time/time';
import { and, eq, lt, type SQL } from 'drizzle-orm';

import type { ServerContext } from '../context';
import { runTransaction } from '../database/connection';
import { updatePlanRow } from '../plans/planChanges';
import { findPlanRecord } from '../plans/planRecords';
import { floatPlans } from '../plans/tables';
import { sendAlert } from './notifyFollowers';

const CONCURRENT_TRANSACTION_COUNT = 8;

function isAlertDue(now: number): SQL {
  return lt(floatPlans.alertDueAt, toIsoTime(now));
}

async function processDuePlan(context: ServerContext, planId: string): Promise<void> {
  await runTransaction(context.database, async (transaction) => {
    const now = context.clock.getTime();
    // No row matches when the skipper or another instance changed the plan before this lock.
    const [lockedPlan] = await transaction
      .select({ id: floatPlans.id })
      .from(floatPlans)
      .where(and(eq(floatPlans.id, planId), isAlertDue(now)))
      .for('update');
    const record = lockedPlan && (await findPlanRecord(transaction, planId));
    if (!record) return;

    const { status } = applyPlanAction(record.plan, { type: 'check_deadline' }, now);
    await updatePlanRow(context, transaction, planId, {
      status,
      alertDueAt: null,
      hasOpenAlert: true,
    });
    await sendAlert(context, transaction, record);
  });
}

/** Alerts the followers of each plan that is past its deadline, in one transaction per plan. */
export async function checkDeadlines(context: ServerContext): Promise<void> {
  const duePlans = await context.database
    .select({ id: floatPlans.id })
    .from(floatPlans)
    .where(isAlertDue(context.clock.getTime()))
    .orderBy(floatPlans.alertDueAt);

  // The workers share one iterator, so each plan goes to exactly one of them.
  const remainingPlans = duePlans.values();
  async function runWorker(): Promise<void> {
    for (const { id } of remainingPlans) {
      await processDuePlan(context, id).catch((error) =>
        context.logger.error({ error, planId: id }, 'Alert failed; the next check retries it'),
      );
    }
  }
  await Promise.all(Array.from({ length: CONCURRENT_TRANSACTION_COUNT }, runWorker));
}
