import { randomInt } from 'node:crypto';

import { isMonitored } from '@core/plans/plan';
import { applyPlanAction, createTripUnderwayError, type TripAction } from '@core/plans/planActions';
import { draftPlanSchema, filedPlanSchema } from '@core/plans/planSchema';
import { SHARE_CODE_ALPHABET, SHARE_CODE_LENGTH } from '@core/plans/shareCode';
import { toIsoTime } from '@core/time/time';
import { parseInput } from '@core/validation/parseInput';
import { eq } from 'drizzle-orm';

import type { ServerContext } from '../context';
import { isConstraintViolation, type Transaction } from '../database/connection';
import { HttpError } from '../http/HttpError';
import { syncCrewFollowers, unlinkFollowers } from './crewFollowers';
import { savePlanChange, updatePlanRow } from './planChanges';
import type { PlanRecord } from './planRecords';
import { findSavedRoutePoints, resolveSnapshot } from './planSnapshots';
import { floatPlans, followers, ONE_PLAN_UNDERWAY_INDEX, type PlanRowUpdate } from './tables';

/** A plan whose row `transaction` has locked on behalf of its owner. */
export interface LockedPlan {
  context: ServerContext;
  transaction: Transaction;
  record: PlanRecord;
}

function generateShareCode(): string {
  const characters = Array.from({ length: SHARE_CODE_LENGTH }, () =>
    SHARE_CODE_ALPHABET.charAt(randomInt(SHARE_CODE_ALPHABET.length)),
  );
  return characters.join('');
}

/** Validates `values` for filing, copies the newly selected records, and adds the linked crew. */
async function saveFiledPlan(
  { context, transaction, record }: LockedPlan,
  values: unknown,
): Promise<void> {
  const { plan, ownerId } = record;
  const now = context.clock.getTime();
  const input = parseInput(filedPlanSchema, values, { now });
  const filedPlan = plan.status === 'filed' ? plan : undefined;
  const snapshot = await resolveSnapshot(transaction, ownerId, input, filedPlan);

  const shareCode = plan.shareCode ?? generateShareCode();
  const update: PlanRowUpdate = { ...input, snapshot, status: 'filed', shareCode };
  if (input.routeId !== filedPlan?.routeId) {
    update.routePoints = await findSavedRoutePoints(transaction, input.routeId);
  }
  await savePlanChange(context, transaction, record, update);
  await syncCrewFollowers(transaction, plan.id, snapshot.crew, toIsoTime(now));
}

export async function filePlan(lockedPlan: LockedPlan): Promise<void> {
  const { plan } = lockedPlan.record;
  const filedPlan = applyPlanAction(plan, { type: 'file' }, lockedPlan.context.clock.getTime());
  if (filedPlan !== plan) await saveFiledPlan(lockedPlan, plan);
}

export async function editPlan(lockedPlan: LockedPlan, body: unknown): Promise<void> {
  const { context, transaction, record } = lockedPlan;
  if (record.plan.status === 'filed') return saveFiledPlan(lockedPlan, body);
  if (record.plan.status !== 'draft') {
    throw new HttpError(409, 'plan_not_editable', 'Only a draft or filed plan can be edited');
  }
  const input = parseInput(draftPlanSchema, body);
  await resolveSnapshot(transaction, record.ownerId, input);
  await savePlanChange(context, transaction, record, input);
}

export async function applyTripAction(
  { context, transaction, record }: LockedPlan,
  action: TripAction,
): Promise<void> {
  const plan = applyPlanAction(record.plan, action, context.clock.getTime());
  if (plan === record.plan) return;
  const { status, eta, startedAt, extendedAt, endedAt, isSharing } = plan;
  try {
    const update = { status, eta, startedAt, extendedAt, endedAt, isSharing };
    await savePlanChange(context, transaction, record, update);
  } catch (error) {
    throw isConstraintViolation(error, ONE_PLAN_UNDERWAY_INDEX) ? createTripUnderwayError() : error;
  }
}

export async function revokeShareCode(
  { context, transaction, record }: LockedPlan,
  shouldUnlinkCrew: boolean,
): Promise<void> {
  const { id, shareCode } = record.plan;
  if (shareCode === null) throw new HttpError(409, 'plan_not_filed', 'This plan has no share code');
  if (shouldUnlinkCrew) await unlinkFollowers(transaction, record);
  await transaction.delete(followers).where(eq(followers.planId, id));
  await updatePlanRow(context, transaction, id, { shareCode: generateShareCode() });
}

export async function deletePlan({ context, transaction, record }: LockedPlan): Promise<void> {
  const { id } = record.plan;
  if (isMonitored(record.plan)) {
    throw new HttpError(409, 'plan_is_monitored', 'End or cancel this plan before you delete it');
  }
  await transaction.delete(floatPlans).where(eq(floatPlans.id, id));
  await context.eventBus.publishOnCommit(transaction, { type: 'plan_changed', id });
}
