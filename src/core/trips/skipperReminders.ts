import { LOST_FIX_AGE_MS } from '../fixes/fixDescription';
import { formatTimeInSentence } from '../format/times';
import type { Reminder } from '../notifications/localNotification';
import { getDeadline, type FiledPlan } from '../plans/plan';
import type { TripAction } from '../plans/planActions';
import { MINUTE_MS } from '../time/time';
import type { Recording } from './recording';
import { changesDeadline, describeUnfollowedDeadline, formatActionLabels } from './unsentActions';

export const SKIPPER_REMINDER_PREFIX = 'skipper:';

function describeNextStep(plan: FiledPlan, unsentActions: TripAction[], now: number): string {
  if (plan.followerCount === 0) return describeUnfollowedDeadline(plan, now);
  const alert = `your followers will be alerted at ${formatTimeInSentence(getDeadline(plan), now)}`;
  if (unsentActions.some(changesDeadline)) return `Unless you get signal, ${alert}.`;
  const isStarted = plan.status !== 'filed' || unsentActions.some(({ type }) => type === 'start');
  return isStarted
    ? `End the trip or extend the ETA, or ${alert}.`
    : `The trip was not started. If you stayed ashore, cancel the plan, or ${alert}.`;
}

/** Lists the reminders for the ETA and deadline that the server last acknowledged. */
export function listDeadlineReminders(
  acknowledgedPlan: FiledPlan,
  unsentActions: TripAction[],
): Reminder[] {
  const { id, boat, followerCount } = acknowledgedPlan;
  const eta = Date.parse(acknowledgedPlan.eta);
  const unsentNotice =
    unsentActions.length > 0 ? `Not sent yet: ${formatActionLabels(unsentActions)}. ` : '';
  return [
    { name: 'before-eta', time: eta - 15 * MINUTE_MS, title: `${boat.name} is due back in 15 min` },
    { name: 'eta', time: eta, title: `${boat.name} is due back now` },
    {
      name: 'before-alert',
      time: getDeadline(acknowledgedPlan) - 10 * MINUTE_MS,
      title:
        followerCount > 0
          ? 'Your followers will be alerted in 10 min'
          : `${boat.name} will be overdue in 10 min`,
    },
  ].map(({ name, time, title }) => ({
    id: `${SKIPPER_REMINDER_PREFIX}${id}:${name}`,
    time,
    title,
    body: unsentNotice + describeNextStep(acknowledgedPlan, unsentActions, time),
    path: `/plans/${id}`,
  }));
}

/** Builds the reminder that each sample postpones, because a stopped process cannot warn anyone. */
export function buildRecordingStoppedReminder(
  recording: Recording,
  clockOffsetMs: number,
): Reminder {
  const lastActivityAt = Math.max(recording.enabledAt, recording.lastSample?.timestamp ?? 0);
  return {
    id: `${SKIPPER_REMINDER_PREFIX}${recording.planId}:recording-stopped`,
    time: lastActivityAt + clockOffsetMs + LOST_FIX_AGE_MS,
    title: 'Your position is not being shared',
    body: 'Dueback has had no position for 15 min. Open the app to start sharing again.',
    path: `/plans/${recording.planId}`,
  };
}
