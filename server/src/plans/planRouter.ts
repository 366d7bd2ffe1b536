import type { TripAction } from '@core/plans/planActions';
import { draftPlanSchema } from '@core/plans/planSchema';
import { toIsoTime } from '@core/time/time';
import { createFlag, createOptionalTime } from '@core/validation/fields';
import { parseInput } from '@core/validation/parseInput';
import { eq } from 'drizzle-orm';
import { Router, type Request, type RequestHandler } from 'express';
import { object } from 'yup';

import type { ServerContext } from '../context';
import { runTransaction } from '../database/connection';
import { createIdConflictError } from '../http/HttpError';
import { parseNewRecordId } from '../http/requestInput';
import { parsePlanId, requireOwnedPlan } from './planAccess';
import {
  applyTripAction,
  deletePlan,
  editPlan,
  filePlan,
  revokeShareCode,
  type LockedPlan,
} from './planCommands';
import { findPlanRecord, findPlanRecords, lockPlanRecord } from './planRecords';
import { resolveSnapshot } from './planSnapshots';
import { readFullPlan, serializePlan } from './serializePlan';
import { floatPlans } from './tables';

type PlanCommand = (plan: LockedPlan, body: unknown) => Promise<void>;

const endSchema = object({ occurredAt: createOptionalTime('The time of the action') });
const extendSchema = endSchema.shape({ eta: createOptionalTime('ETA').required('Choose an ETA') });
const startSchema = endSchema.shape({
  eta: createOptionalTime('ETA'),
  isSharing: createFlag('Sharing', true),
});
const sharingSchema = object({
  isSharing: createFlag('Sharing', true)
    .default(undefined)
    .required('Sharing must be true or false'),
});
const revokeSchema = object({ shouldUnlinkCrew: createFlag('Unlink crew', false) });

/** Returns whether it created the draft; false means that `ownerId` already has the plan `id`. */
async function createDraft(
  { database, clock }: ServerContext,
  id: string,
  ownerId: string,
  body: unknown,
): Promise<boolean> {
  const existing = await findPlanRecord(database, id);
  if (existing && existing.ownerId !== ownerId) throw createIdConflictError();
  if (existing) return false;
  const input = parseInput(draftPlanSchema, body);
  await resolveSnapshot(database, ownerId, input);
  const { rowCount } = await database
    .insert(floatPlans)
    .values({ ...input, id, ownerId, createdAt: toIsoTime(clock.getTime()) })
    .onConflictDoNothing();
  return rowCount === 1;
}

/** The routes of a plan's owner, and `GET /:id`, which followers also use. */
export function createPlanRouter(context: ServerContext): Router {
  const { database } = context;
  const router = Router();

  async function runCommand(request: Request<{ id: string }>, command: PlanCommand): Promise<void> {
    const planId = parsePlanId(request.params.id);
    await runTransaction(database, async (transaction) => {
      const record = requireOwnedPlan(await lockPlanRecord(transaction, planId), request.userId);
      await command({ context, transaction, record }, request.body);
    });
  }

  function handleCommand(command: PlanCommand): RequestHandler<{ id: string }> {
    return async (request, response) => {
      await runCommand(request, command);
      response.json(await readFullPlan(database, request.params.id, request.userId));
    };
  }

  function handleTripAction(
    parseAction: (body: unknown) => TripAction,
  ): RequestHandler<{ id: string }> {
    return handleCommand((plan, body) => applyTripAction(plan, parseAction(body)));
  }

  router.get('/', async ({ userId }, response) => {
    const records = await findPlanRecords(database, eq(floatPlans.ownerId, userId));
    response.json({ items: records.map((record) => serializePlan(record, userId)) });
  });

  router.post('/', async ({ body, userId }, response) => {
    const id = parseNewRecordId(body);
    const isCreated = await createDraft(context, id, userId, body);
    response.status(isCreated ? 201 : 200).json(await readFullPlan(database, id, userId));
  });

  router.get('/:id', async ({ params, userId }, response) => {
    response.json(await readFullPlan(database, parsePlanId(params.id), userId));
  });

  router.delete('/:id', async (request, response) => {
    await runCommand(request, deletePlan);
    response.sendStatus(204);
  });

  router.put('/:id', handleCommand(editPlan));
  router.post('/:id/file', handleCommand(filePlan));
  router.post(
    '/:id/revoke-code',
    handleCommand((plan, body) =>
      revokeShareCode(plan, parseInput(revokeSchema, body).shouldUnlinkCrew),
    ),
  );
  router.post(
    '/:id/cancel',
    handleTripAction(() => ({ type: 'cancel' })),
  );
  router.post(
    '/:id/start',
    handleTripAction((body) => ({ type: 'start', ...parseInput(startSchema, body) })),
  );
  router.post(
    '/:id/extend',
    handleTripAction((body) => ({ type: 'extend', ...parseInput(extendSchema, body) })),
  );
  router.post(
    '/:id/end',
    handleTripAction((body) => ({ type: 'end', ...parseInput(endSchema, body) })),
  );
  router.put(
    '/:id/sharing',
    handleTripAction((body) => ({ type: 'set_sharing', ...parseInput(sharingSchema, body) })),
  );

  return router;
}
