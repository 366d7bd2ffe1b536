import { formatClockTime } from '../format/times';
import type { LocalNotification, Reminder } from '../notifications/localNotification';
import type { PlanNotification } from '../notifications/planNotification';
import { getDeadline, isPastDeadline, type FiledPlan, type Plan } from '../plans/plan';

export const FOLLOWER_REMINDER_PREFIX = 'alert:';

/** The deadline reminder and the alert share this id, so that the alert replaces the reminder. */
export function getAlertId(planId: string): string {
  return `${FOLLOWER_REMINDER_PREFIX}${planId}`;
}

export function getAllClearId(planId: string): string {
  return `all-clear:${planId}`;
}

/** Builds the reminder that needs no server. It cannot know whether the boat is back. */
export function buildDeadlineReminder(plan: FiledPlan): Reminder {
  return {
    id: getAlertId(plan.id),
    time: getDeadline(plan),
    title: `Check that ${plan.boat.name} is back`,
    body: `It was due at ${formatClockTime(plan.eta)}. Open Dueback for the latest.`,
    path: `/following/${plan.id}`,
  };
}

export function toLocalNotification({
  planId,
  kind,
  title,
  body,
}: PlanNotification): LocalNotification {
  const id = kind === 'resolved' ? getAllClearId(planId) : getAlertId(planId);
  return { id, title, body, path: `/following/${planId}` };
}

/** Keeps the last notification of each plan, so that an alert is not shown after its all-clear. */
export function selectLatestPerPlan(notifications: PlanNotification[]): PlanNotification[] {
  return [...new Map(notifications.map((item) => [item.planId, item])).values()];
}

/** Returns whether a displayed reminder or alert no longer applies. `plan` is undefined when removed. */
export function isAlertObsolete(previousPlan: Plan, plan: Plan | undefined, now: number): boolean {
  return !plan || (isPastDeadline(previousPlan, now) && !isPastDeadline(plan, now));
}
