import type { Boat } from '../boats/boat';
import type { CrewMember } from '../crew/crewMember';
import type { Fix } from '../fixes/fix';
import type { RoutePoint, RouteSummary } from '../routes/route';
import { MINUTE_MS, type IsoTime } from '../time/time';
import type { PlanInput } from './planSchema';

export const PLAN_STATUSES = [
  'draft',
  'filed',
  'active',
  'overdue',
  'completed',
  'cancelled',
] as const;
export type PlanStatus = (typeof PLAN_STATUSES)[number];

/** Only the plan's owner receives `email` and `userId`. */
export type PlanCrewMember = Omit<CrewMember, 'email' | 'userId'> & Partial<CrewMember>;

export interface PlanRoute extends RouteSummary {
  /** Omitted from lists and from `plan_updated`. */
  points?: RoutePoint[];
}

export interface PlanFollower {
  userId: string;
  displayName: string | null;
  isCrew: boolean;
}

export interface Plan extends PlanInput {
  id: string;
  status: PlanStatus;
  /** Increases with each change to the plan, so that a client can discard an outdated copy. */
  revision: number;
  shareCode: string | null;
  createdAt: IsoTime;
  startedAt: IsoTime | null;
  endedAt: IsoTime | null;
  /** The `occurredAt` of the last applied extension. */
  extendedAt: IsoTime | null;
  skipper: { displayName: string | null; phone: string | null };
  boat: Boat | null;
  crew: PlanCrewMember[];
  route: PlanRoute | null;
  isSharing: boolean;
  lastFix: Fix | null;
  followerCount: number;
  /** Only the plan's owner receives this. */
  followers?: PlanFollower[];
}

/** A plan that has passed the validation of File, whatever its status is now. */
export interface FiledPlan extends Plan {
  shareCode: string;
  boat: Boat;
  departAt: IsoTime;
  eta: IsoTime;
  rescuePhone: string;
}

/** What a share code reveals before the user follows the plan. */
export interface PlanPreview {
  id: string;
  status: PlanStatus;
  skipperName: string | null;
  boatName: string;
  destination: string | null;
  eta: IsoTime;
}

export interface FixUploadResult {
  acceptedCount: number;
  duplicateCount: number;
  rejectedCount: number;
  status: PlanStatus;
}

export function wasFiled(plan: Plan): plan is FiledPlan {
  return plan.shareCode !== null;
}

export function isUnderway({ status }: Pick<Plan, 'status'>): boolean {
  return status === 'active' || status === 'overdue';
}

/** Returns whether the server alerts this plan's followers at its deadline. */
export function isMonitored(plan: Pick<Plan, 'status'>): boolean {
  return plan.status === 'filed' || isUnderway(plan);
}

/** Returns the time, in epoch milliseconds, after which followers are alerted. */
export function getDeadline({ eta, graceMin }: Pick<FiledPlan, 'eta' | 'graceMin'>): number {
  return Date.parse(eta) + graceMin * MINUTE_MS;
}

/** Returns whether the plan is open and late, even if this copy predates the status change. */
export function isPastDeadline(plan: Plan, now: number): boolean {
  if (plan.status === 'overdue') return true;
  return isMonitored(plan) && wasFiled(plan) && now > getDeadline(plan);
}
