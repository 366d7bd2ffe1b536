import { isPastDeadline, type Plan } from './plan';
import { sortNewestFirst } from './planCopies';
import { hasEtaPassed } from './planSchema';

/** In order of urgency. A phase refines the status with the current time. */
const PLAN_PHASES = [
  'overdue',
  'never_started',
  'in_grace',
  'underway',
  'filed',
  'draft',
  'completed',
  'cancelled',
] as const;
export type PlanPhase = (typeof PLAN_PHASES)[number];

export function getPlanPhase(plan: Plan, now: number): PlanPhase {
  if (isPastDeadline(plan, now)) return plan.status === 'filed' ? 'never_started' : 'overdue';
  if (plan.status !== 'active') return plan.status;
  return plan.eta !== null && hasEtaPassed(plan.eta, now) ? 'in_grace' : 'underway';
}

/** Sorts open plans by urgency, then closed ones. Ties keep the newest first. */
export function sortByUrgency(plans: Plan[], now: number): Plan[] {
  const getRank = (plan: Plan): number =>
    Math.min(PLAN_PHASES.indexOf(getPlanPhase(plan, now)), PLAN_PHASES.indexOf('completed'));
  return sortNewestFirst(plans).sort((first, second) => getRank(first) - getRank(second));
}
