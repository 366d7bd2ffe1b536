import { wasFiled } from '@core/plans/plan';
import { and, eq, inArray } from 'drizzle-orm';

import type { ServerContext } from '../context';
import { runTransaction } from '../database/connection';
import { buildAccountDeletedMessage } from '../overdue/followerMessages';
import { mailFollowers } from '../overdue/notifyFollowers';
import { updatePlanRow } from '../plans/planChanges';
import { findPlanRecords, isMonitoredPlan } from '../plans/planRecords';
import { floatPlans, followers } from '../plans/tables';
import { deleteReportsAndVotes } from '../reports/deleteReportsAndVotes';
import { users } from './tables';
import { lockUser } from './users';

/** Deletes the user and, by cascade, every record that they own. */
export async function deleteAccount(context: ServerContext, userId: string): Promise<void> {
  await runTransaction(context.database, async (transaction) => {
    const isOwned = eq(floatPlans.ownerId, userId);
    const affectedPlanIds = transaction
      .select({ id: followers.planId })
      .from(followers)
      .where(eq(followers.userId, userId))
      .unionAll(transaction.select({ id: floatPlans.id }).from(floatPlans).where(isOwned));
    // Every transaction locks plans before users, which prevents deadlocks.
    const affectedPlans = await transaction
      .select({ id: floatPlans.id })
      .from(floatPlans)
      .where(inArray(floatPlans.id, affectedPlanIds))
      .orderBy(floatPlans.id)
      .for('update');

    for (const record of await findPlanRecords(transaction, and(isOwned, isMonitoredPlan))) {
      if (!wasFiled(record.plan)) continue;
      const message = buildAccountDeletedMessage(record.plan, context.clock.getTime());
      await mailFollowers(context, transaction, record, message);
    }
    for (const { id } of affectedPlans) await updatePlanRow(context, transaction, id, {});

    await lockUser(transaction, userId);
    await deleteReportsAndVotes(context, transaction, userId);
    await transaction.delete(users).where(eq(users.id, userId));
    await context.eventBus.publishOnCommit(transaction, { type: 'signed_out', id: userId });
  });
}
