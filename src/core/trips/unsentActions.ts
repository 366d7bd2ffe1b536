import { formatTimeInSentence } from '../format/times';
import {
  getDeadline,
  isMonitored,
  isUnderway,
  wasFiled,
  type FiledPlan,
  type Plan,
} from '../plans/plan';
import { applyPlanAction, createTripUnderwayError, type TripAction } from '../plans/planActions';
import { toIsoTime } from '../time/time';
import { RuleError } from '../validation/RuleError';

export interface QueuedAction {
  id: string;
  planId: string;
  action: TripAction;
}

export function listUnsentActions(queuedActions: QueuedAction[], planId: string): TripAction[] {
  return queuedActions.filter((item) => item.planId === planId).map(({ action }) => action);
}

/** Returns `acknowledgedPlan` as it will be when the server has applied `queuedActions`. */
export function projectPlan(
  acknowledgedPlan: Plan,
  queuedActions: QueuedAction[],
  now: number,
): Plan {
  return listUnsentActions(queuedActions, acknowledgedPlan.id).reduce((plan, action) => {
    try {
      return applyPlanAction(plan, action, now);
    } catch (error) {
      // Another phone changed the plan. The server refuses this action when it arrives.
      if (error instanceof RuleError) return plan;
      throw error;
    }
  }, acknowledgedPlan);
}

/**
 * Adds `occurredAt` to an action that the skipper performs now, and throws the `RuleError` that
 * the server would answer. `projectedPlans` are all the skipper's plans, from `projectPlan`.
 */
export function prepareAction(
  projectedPlans: Plan[],
  planId: string,
  action: TripAction,
  now: number,
): TripAction {
  const plan = projectedPlans.find(({ id }) => id === planId);
  if (!plan) throw new RuleError('conflict', 'not_found', 'Float plan not found');
  const hasOtherTrip = projectedPlans.some((other) => other !== plan && isUnderway(other));
  if (action.type === 'start' && hasOtherTrip) throw createTripUnderwayError();
  applyPlanAction(plan, action, now);
  const isTimed = action.type === 'start' || action.type === 'extend' || action.type === 'end';
  return isTimed ? { ...action, occurredAt: toIsoTime(now) } : action;
}

function getActionLabel(action: TripAction): string {
  if (action.type === 'set_sharing') return action.isSharing ? 'Resume sharing' : 'Pause sharing';
  const labels = {
    start: 'Start trip',
    extend: 'Extend ETA',
    end: 'End trip',
    cancel: 'Cancel plan',
  };
  return labels[action.type];
}

export function getRefusalTitle(action: TripAction): string {
  return `${getActionLabel(action)} did not go through`;
}

export function formatActionLabels(actions: TripAction[]): string {
  return [...new Set(actions.map(getActionLabel))].join(', ');
}

export function changesDeadline(action: TripAction): boolean {
  return action.type === 'start' ? Boolean(action.eta) : action.type !== 'set_sharing';
}

/** Describes the deadline of a stored plan without followers. Someone may have joined since. */
export function describeUnfollowedDeadline(plan: FiledPlan, now: number): string {
  const time = formatTimeInSentence(getDeadline(plan), now);
  return `Nobody was following when last checked, so the alert due at ${time} may reach nobody.`;
}

/** States what followers see, or will be told, while `actions` have not reached the server. */
export function describeUnsentConsequence(
  acknowledgedPlan: Plan,
  actions: TripAction[],
  now: number,
): string {
  if (!wasFiled(acknowledgedPlan) || !isMonitored(acknowledgedPlan)) {
    return 'It will be sent when you have signal.';
  }
  if (!actions.some(changesDeadline)) {
    return 'Your followers will not see this change until you get signal.';
  }
  if (acknowledgedPlan.followerCount === 0)
    return describeUnfollowedDeadline(acknowledgedPlan, now);
  const deadline = getDeadline(acknowledgedPlan);
  const time = formatTimeInSentence(deadline, now);
  return now > deadline
    ? `Your followers were due to be alerted at ${time}. Reach them another way if you can.`
    : `Unless you get signal, your followers will be alerted at ${time}.`;
}
