import { isMonitored, wasFiled, type FiledPlan, type PlanPreview } from '@core/plans/plan';
import { normalizeShareCode } from '@core/plans/shareCode';
import { MINUTE_MS, toIsoTime } from '@core/time/time';
import { and, eq } from 'drizzle-orm';
import { Router } from 'express';

import type { ServerContext } from '../context';
import { runTransaction } from '../database/connection';
import { HttpError } from '../http/HttpError';
import { createRateLimit } from '../http/rateLimit';
import { listReaderIds, parsePlanId } from './planAccess';
import { updatePlanRow } from './planChanges';
import { findPlanRecords, isFollowedBy, isMonitoredPlan, lockPlanRecord } from './planRecords';
import { readFullPlan, serializePlan } from './serializePlan';
import { floatPlans, followers } from './tables';

function createUnknownCodeError(): HttpError {
  return new HttpError(
    404,
    'unknown_code',
    'No open float plan has that code. Check it with the skipper.',
  );
}

async function addFollower(context: ServerContext, plan: FiledPlan, userId: string): Promise<void> {
  await runTransaction(context.database, async (transaction) => {
    // The code is checked again under the lock, because the owner may have just revoked it.
    const record = await lockPlanRecord(transaction, plan.id);
    if (record?.plan.shareCode !== plan.shareCode || !isMonitored(record.plan)) {
      throw createUnknownCodeError();
    }
    if (record.ownerId === userId) {
      throw new HttpError(
        409,
        'own_plan',
        'This is your own plan. Send its code to someone ashore.',
      );
    }
    const addedAt = toIsoTime(context.clock.getTime());
    await transaction
      .insert(followers)
      .values({ planId: plan.id, userId, hasJoinedByCode: true, addedAt })
      .onConflictDoUpdate({
        target: [followers.planId, followers.userId],
        set: { hasJoinedByCode: true },
      });
    const isNewFollower = !listReaderIds(record).includes(userId);
    if (isNewFollower) await updatePlanRow(context, transaction, plan.id, {});
  });
}

async function removeFollower(
  context: ServerContext,
  planId: string,
  userId: string,
): Promise<void> {
  await runTransaction(context.database, async (transaction) => {
    await lockPlanRecord(transaction, planId);
    const { rowCount } = await transaction
      .delete(followers)
      .where(and(eq(followers.planId, planId), eq(followers.userId, userId)));
    if (rowCount === 1) await updatePlanRow(context, transaction, planId, {});
  });
}

export function createFollowRouter(context: ServerContext): Router {
  const { database } = context;
  const unknownCodeLimit = createRateLimit(database, {
    name: 'unknown_share_codes',
    maxCount: 10,
    windowMs: 15 * MINUTE_MS,
    reason: 'Too many wrong codes',
  });
  const router = Router();

  async function findPlanByCode(code: string, userId: string): Promise<FiledPlan> {
    // Counting first and refunding a match keeps concurrent guesses within the limit.
    await unknownCodeLimit.countAttempt(userId);
    const hasCode = eq(floatPlans.shareCode, normalizeShareCode(code));
    const [record] = await findPlanRecords(database, and(hasCode, isMonitoredPlan));
    if (!record || !wasFiled(record.plan)) throw createUnknownCodeError();
    await unknownCodeLimit.refundAttempt(userId);
    return record.plan;
  }

  router.get('/following', async ({ userId }, response) => {
    const records = await findPlanRecords(database, isFollowedBy(userId));
    response.json({ items: records.map((record) => serializePlan(record, userId)) });
  });

  router.get('/by-code/:code', async ({ params, userId }, response) => {
    const { id, status, skipper, boat, destination, eta } = await findPlanByCode(
      params.code,
      userId,
    );
    const names = { skipperName: skipper.displayName, boatName: boat.name };
    response.json({ id, status, ...names, destination, eta } satisfies PlanPreview);
  });

  router.post('/by-code/:code/follow', async ({ params, userId }, response) => {
    const plan = await findPlanByCode(params.code, userId);
    await addFollower(context, plan, userId);
    response.json(await readFullPlan(database, plan.id, userId));
  });

  router.delete('/:id/follow', async ({ params, userId }, response) => {
    await removeFollower(context, parsePlanId(params.id), userId);
    response.sendStatus(204);
  });

  return router;
}
