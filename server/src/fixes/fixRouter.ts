import { MAX_FIX_BATCH_SIZE, type FixPage } from '@core/fixes/fix';
import { parseFix } from '@core/fixes/parseFix';
import type { FixUploadResult } from '@core/plans/plan';
import { Router } from 'express';

import type { ServerContext } from '../context';
import { HttpError } from '../http/HttpError';
import { parseAfterId } from '../http/requestInput';
import {
  assertIsReader,
  parsePlanId,
  prepareReaderQuery,
  requireOwnedPlan,
} from '../plans/planAccess';
import { prepareFixInsertion, prepareFixQuery } from './fixQueries';

const PAGE_SIZE = 1000;

function parseBatch(body: unknown): unknown[] {
  const { fixes }: { fixes?: unknown } = Object(body);
  if (!Array.isArray(fixes) || fixes.length > MAX_FIX_BATCH_SIZE) {
    throw new HttpError(400, 'invalid_batch', `Send a list of at most ${MAX_FIX_BATCH_SIZE} fixes`);
  }
  return fixes;
}

export function createFixRouter({ database, clock, eventBus }: ServerContext): Router {
  const insertFixes = prepareFixInsertion(database);
  const findFixes = prepareFixQuery(database);
  const findReaderIds = prepareReaderQuery(database);
  const router = Router();

  router.post('/:id/fixes', async ({ params, body, userId }, response) => {
    const planId = parsePlanId(params.id);
    const batch = parseBatch(body);
    const now = clock.getTime();
    const validFixes = batch.flatMap((value) => parseFix(value, now) ?? []);

    const insertion = requireOwnedPlan(await insertFixes(planId, userId, validFixes), userId);
    const { status, startedAt, inTripCount, insertedCount, firstInsertedId } = insertion;
    if (startedAt === null)
      throw new HttpError(409, 'trip_not_started', 'This trip has not started');
    if (firstInsertedId !== null) {
      eventBus.publish({
        type: 'fixes_added',
        id: planId,
        afterId: firstInsertedId - 1,
        fixCount: insertedCount,
      });
    }
    response.json({
      acceptedCount: insertedCount,
      duplicateCount: inTripCount - insertedCount,
      rejectedCount: batch.length - inTripCount,
      status,
    } satisfies FixUploadResult);
  });

  router.get('/:id/fixes', async ({ params, query, userId }, response) => {
    const planId = parsePlanId(params.id);
    assertIsReader(await findReaderIds(planId), userId);
    const fixes = await findFixes(planId, parseAfterId(query), PAGE_SIZE + 1);
    response.json({
      items: fixes.slice(0, PAGE_SIZE),
      hasMore: fixes.length > PAGE_SIZE,
    } satisfies FixPage);
  });

  return router;
}
