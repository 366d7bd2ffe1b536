import type { IsoTime } from '../time/time';

export const NOTIFICATION_KINDS = ['overdue', 'not_started', 'resolved'] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

/** An alert or all-clear that the server stores for one follower. */
export interface PlanNotification {
  id: number;
  planId: string;
  kind: NotificationKind;
  title: string;
  body: string;
  createdAt: IsoTime;
}
