import { LOST_FIX_AGE_MS } from '../fixes/fixDescription';
import { formatClockTime } from '../format/times';
import type { Reminder } from '../notifications/localNotification';
import { getDeadline, type FiledPlan } from '../plans/plan';
import type { TripAction } from '../plans/planActions';
import { MINUTE_MS } from '../time/time';
import type { Recording } from './recording';
import { formatActionLabels } from './unsentActions';

export const SKIPPER_REMINDER_PREFIX = 'skipper:';

function describeNextStep(plan: FiledPlan, unsentActions: TripAction[]): string {
  const alert = `your followers will be alerted at ${formatClockTime(getDeadline(plan))}`;
  if (unsentActions.length > 0) {
    return `Not sent yet: ${formatActionLabels(unsentActions)}. Unless you get signal, ${alert}.`;
  }
  return plan.status === 'filed'
    ? `The trip was not started. If you stayed ashore, cancel the plan, or ${alert}.`
    : `End the trip or extend the ETA, or ${alert}.`;
}

/** Lists the reminders for the ETA and deadline that the server last acknowledged. */
export function listDeadlineReminders(
  acknowledgedPlan: FiledPlan,
  unsentActions: TripAction[],
): Reminder[] {
  const { id, boat } = acknowledgedPlan;
  const eta = Date.parse(acknowledgedPlan.eta);
  const body = describeNextStep(acknowledgedPlan, unsentActions);
  return [
    { name: 'before-eta', time: eta - 15 * MINUTE_MS, title: `${boat.name} is due back in 15 min` },
    { name: 'eta', time: eta, title: `${boat.name} is due back now` },
    {
      name: 'before-alert',
      time: getDeadline(acknowledgedPlan) - 10 * MINUTE_MS,
      title: 'Your followers will be alerted in 10 min',
    },
  ].map(({ name, time, title }) => ({
    id: `${SKIPPER_REMINDER_PREFIX}${id}:${name}`,
    time,
    title,
    body,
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
