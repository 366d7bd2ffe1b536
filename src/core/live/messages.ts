import type { Fix } from '../fixes/fix';
import type { Position } from '../geo/position';
import type { PlanNotification } from '../notifications/planNotification';
import type { Plan } from '../plans/plan';
import type { PublicReport } from '../reports/report';

export interface Area extends Position {
  radiusNm: number;
}

export type ClientMessage =
  | { type: 'authenticate'; token: string }
  | ({ type: 'subscribe_area' } & Area)
  | { type: 'subscribe_plan'; planId: string }
  | { type: 'unsubscribe_plan'; planId: string }
  | { type: 'ping' };

export type ServerMessage =
  | { type: 'authenticated' }
  | { type: 'subscribed'; planId?: string }
  | { type: 'error'; planId?: string; code: string; message: string }
  | { type: 'pong' }
  | { type: 'report_updated'; report: PublicReport }
  | { type: 'report_removed'; reportId: string }
  | { type: 'fixes_added'; planId: string; fixes: Fix[] }
  | { type: 'plan_updated'; plan: Plan }
  | { type: 'plan_access_revoked'; planId: string }
  | { type: 'notification'; notification: PlanNotification }
  | { type: 'resync_required' };
