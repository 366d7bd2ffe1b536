import { getFixFreshness } from '../fixes/fixDescription';
import { formatDuration, formatTimeInSentence } from '../format/times';
import { getDeadline, isPastDeadline, type FiledPlan } from '../plans/plan';
import { getPlanPhase, type PlanPhase } from '../plans/planPhase';
import { MINUTE_MS } from '../time/time';

export type FollowState =
  | PlanPhase
  | 'waiting_for_fix'
  | 'sharing_paused'
  | 'no_recent_fix'
  | 'unconfirmed_underway'
  | 'unconfirmed_late';

/** `isCurrent` is false for a stored copy, which cannot tell whether the boat is silent or late. */
export function getFollowState(plan: FiledPlan, now: number, isCurrent: boolean): FollowState {
  if (!isCurrent && plan.status !== 'overdue' && isPastDeadline(plan, now))
    return 'unconfirmed_late';
  const phase = getPlanPhase(plan, now);
  if (phase !== 'underway') return phase;
  if (!isCurrent) return 'unconfirmed_underway';
  if (!plan.isSharing) return 'sharing_paused';
  if (plan.lastFix === null) return 'waiting_for_fix';
  return getFixFreshness(plan.lastFix, now) === 'fresh' ? 'underway' : 'no_recent_fix';
}

/** Tells a follower what `state` means, and what happens next. */
export function describeFollowState(
  plan: FiledPlan,
  state: FollowState,
  now: number,
): { title: string; message: string } {
  const eta = formatTimeInSentence(plan.eta, now);
  const alert = `You will be alerted at ${formatTimeInSentence(getDeadline(plan), now)} if the trip has not ended.`;
  const schedule = `Due back at ${eta}. ${alert}`;
  const overdueMs = now - Date.parse(plan.eta);
  switch (state) {
    case 'draft':
    case 'filed':
      return {
        title: 'Not started',
        message: `Departure is planned for ${formatTimeInSentence(plan.departAt, now)}. ${schedule}`,
      };
    case 'waiting_for_fix':
      return { title: 'Underway, waiting for the first position', message: schedule };
    case 'underway':
      return { title: 'Underway', message: schedule };
    case 'no_recent_fix':
      return {
        title: 'No word from the boat',
        message: `Boats often lose signal on the water. ${schedule}`,
      };
    case 'sharing_paused':
      return {
        title: 'Sharing paused',
        message: `The skipper is not sharing a position. ${schedule}`,
      };
    case 'in_grace':
      return { title: 'Past the ETA', message: `The boat was due back at ${eta}. ${alert}` };
    case 'overdue':
      return {
        title: overdueMs < MINUTE_MS ? 'Overdue' : `Overdue by ${formatDuration(overdueMs)}`,
        message: `${plan.boat.name} was due back at ${eta}, and the trip has not been ended.`,
      };
    case 'never_started':
      return {
        title: 'Due back, but never started',
        message: `${plan.boat.name} was due back at ${eta}. They may have stayed ashore, or left without signal and be overdue.`,
      };
    case 'unconfirmed_underway':
      return { title: 'Underway when last checked', message: `Due back at ${eta}.` };
    case 'unconfirmed_late':
      return {
        title: `Check that ${plan.boat.name} is back`,
        message: `It was due back at ${eta}. Dueback could not check whether the trip has ended or been extended.`,
      };
    case 'completed':
      return {
        title: 'Trip completed',
        message: `The skipper ended the trip at ${formatTimeInSentence(plan.endedAt ?? now, now)}. If you reported the boat overdue, call again to say so.`,
      };
    case 'cancelled':
      return {
        title: 'Trip cancelled',
        message: 'The skipper cancelled this plan. You will not be alerted.',
      };
  }
}
