import { formatDuration, formatZonedTime } from '@core/format/times';
import { getDeadline, isUnderway, type FiledPlan, type Plan } from '@core/plans/plan';
import { describePerson, getSkipperName, listPeopleAboard } from '@core/plans/planDescription';
import {
  buildRescueScript,
  DANGER_ADVICE,
  describeLastPosition,
  getRescueContact,
  listRescueSteps,
  type Contact,
} from '@core/plans/rescueGuide';

export interface FollowerMessage {
  /** The notification's title and the e-mail's subject. */
  title: string;
  /** The notification's body and the e-mail's first paragraph. */
  summary: string;
  /** The e-mail's other paragraphs. */
  details: string[];
}

const FOOTER = 'You get this e-mail because you follow this float plan in Dueback.';

export function renderMailText({ summary, details }: FollowerMessage): string {
  return `${[summary, ...details, FOOTER].join('\n\n')}\n`;
}

function getSentenceSubject(plan: FiledPlan): string {
  return plan.skipper.displayName ?? 'The skipper';
}

function formatContact({ name, phone }: Contact): string {
  return `Phone for ${name}: ${phone}`;
}

function buildRescueDetails(plan: FiledPlan, now: number): string[] {
  const people = listPeopleAboard(plan).map((person) => `- ${describePerson(person)}`);
  const steps = listRescueSteps(plan).map(({ title, instruction, contacts }, index) =>
    [`${index + 1}. ${title}.`, ...contacts.map(formatContact), instruction].join('\n   '),
  );
  return [
    `${DANGER_ADVICE}\n${formatContact(getRescueContact(plan))}`,
    describeLastPosition(plan, now),
    [`People aboard: ${people.length}`, ...people].join('\n'),
    'WHAT TO DO',
    ...steps,
    'REPORT TO READ OUT',
    buildRescueScript(plan, now).join('\n'),
  ];
}

export function buildOverdueMessage(plan: FiledPlan, now: number): FollowerMessage {
  const eta = formatZonedTime(plan.eta, plan.timeZone);
  const delay = formatDuration(now - Date.parse(plan.eta));
  return {
    title: `${plan.boat.name} is overdue`,
    summary: `${getSentenceSubject(plan)}, aboard ${plan.boat.name}, was due back on ${eta}, is ${delay} late, and has not ended the trip.`,
    details: buildRescueDetails(plan, now),
  };
}

export function buildNotStartedMessage(plan: FiledPlan, now: number): FollowerMessage {
  const eta = formatZonedTime(plan.eta, plan.timeZone);
  return {
    title: `Check on ${plan.boat.name}: the trip was never started`,
    summary: `${getSentenceSubject(plan)} planned to be back on ${eta}, and never tapped Start trip. They may have stayed ashore, or left without signal and be overdue.`,
    details: buildRescueDetails(plan, now),
  };
}

/** Describes the end, the cancellation or the current ETA of `plan`. */
function describeOutcome(plan: FiledPlan): Omit<FollowerMessage, 'details'> {
  const { boat, timeZone } = plan;
  const skipper = getSentenceSubject(plan);
  if (plan.endedAt !== null) {
    return {
      title: `${boat.name} has ended its trip`,
      summary: `${skipper} ended the trip on ${formatZonedTime(plan.endedAt, timeZone)}. The float plan is closed.`,
    };
  }
  if (plan.status === 'cancelled') {
    return {
      title: `The trip on ${boat.name} is cancelled`,
      summary: `${skipper} cancelled the trip planned for ${formatZonedTime(plan.departAt, timeZone)}. The float plan is closed.`,
    };
  }
  return {
    title: `${boat.name} has a new ETA`,
    summary: `${skipper} now expects to be back on ${formatZonedTime(plan.eta, timeZone)}. You will be alerted if the trip has not ended by ${formatZonedTime(getDeadline(plan), timeZone)}.`,
  };
}

export function buildAllClearMessage(plan: FiledPlan): FollowerMessage {
  const { title, summary } = describeOutcome(plan);
  const { name, phone } = getRescueContact(plan);
  return {
    title: `All clear: ${title}`,
    summary,
    details: [
      `The earlier alert no longer applies. If you called ${name}, call them again on ${phone} and tell them.`,
    ],
  };
}

/** Builds the ordinary e-mail for End trip, Extend ETA or Cancel. Other changes give null. */
export function buildTripUpdateMessage(previous: Plan, plan: FiledPlan): FollowerMessage | null {
  const isClosed = plan.status === 'completed' || plan.status === 'cancelled';
  const isExtended = isUnderway(previous) && previous.eta !== plan.eta;
  if (!isClosed && !isExtended) return null;
  return { ...describeOutcome(plan), details: ['You do not need to do anything.'] };
}

export function buildAccountDeletedMessage(plan: FiledPlan, now: number): FollowerMessage {
  const deadline = formatZonedTime(getDeadline(plan), plan.timeZone);
  return {
    title: `The float plan for ${plan.boat.name} is no longer monitored`,
    summary: `${getSentenceSubject(plan)} deleted their Dueback account while this plan was open. You will get no more positions or alerts. This does not mean that the boat is back.`,
    details: [
      `Contact ${getSkipperName(plan)} directly. Keep the rest of this e-mail, and use it only if you have not heard from them by ${deadline}.`,
      ...buildRescueDetails(plan, now),
    ],
  };
}
