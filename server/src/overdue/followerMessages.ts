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
import { MINUTE_MS } from '@core/time/time';

export interface FollowerMessage {
  /** The notification's title and the e-mail's subject. */
  title: string;
  /** The notification's body and the e-mail's first paragraph. */
  summary: string;
  /** The e-mail's other paragraphs. */
  details: string[];
}

const CALL_TO_ACTION =
  'Please check on them now, with the steps below. Dueback has not contacted any rescuers.';
const FOOTER = 'You get this e-mail because you follow this float plan in Dueback.';

export function renderMailText({ summary, details }: FollowerMessage): string {
  return `${[summary, ...details, FOOTER].join('\n\n')}\n`;
}

function getSentenceSubject(plan: FiledPlan): string {
  return plan.skipper.displayName ?? 'The skipper';
}

function formatContact({ name, phone }: Contact): string {
  return `${phone} (${name})`;
}

function buildRescueDetails(plan: FiledPlan, now: number): string[] {
  const people = listPeopleAboard(plan).map((person) => `- ${describePerson(person)}`);
  const steps = listRescueSteps(plan).map(({ title, instruction, contacts }, index) =>
    [`${index + 1}. ${title}.`, ...contacts.map(formatContact), instruction].join('\n   '),
  );
  return [
    `${DANGER_ADVICE}\n${formatContact(getRescueContact(plan))}`,
    // SMTP can delay an e-mail, and its reader can open it hours later.
    `This e-mail shows what was known on ${formatZonedTime(now, plan.timeZone)}.`,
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
  const delayMs = now - Date.parse(plan.eta);
  const delayText = delayMs < MINUTE_MS ? 'now late' : `${formatDuration(delayMs)} late`;
  return {
    title: `${plan.boat.name} is overdue`,
    summary: `${getSentenceSubject(plan)}, on the boat ${plan.boat.name}, is ${delayText}. They were due back on ${eta}, and have not ended the trip.`,
    details: [
      `They may only be delayed or out of signal. ${CALL_TO_ACTION}`,
      ...buildRescueDetails(plan, now),
    ],
  };
}

export function buildNotStartedMessage(plan: FiledPlan, now: number): FollowerMessage {
  const eta = formatZonedTime(plan.eta, plan.timeZone);
  return {
    title: `Check on ${plan.boat.name}: no word that it left or is back`,
    summary: `${getSentenceSubject(plan)} planned to be back with the boat ${plan.boat.name} on ${eta}, but the trip was never started in Dueback. They may have stayed ashore, or they may be out on the water and late.`,
    details: [CALL_TO_ACTION, ...buildRescueDetails(plan, now)],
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
      `The earlier alert no longer applies. If you called ${name}, call them again on ${phone} with this news.`,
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
  const deadline = getDeadline(plan);
  const advice =
    now > deadline
      ? `They were due back on ${formatZonedTime(plan.eta, plan.timeZone)}. ${CALL_TO_ACTION}`
      : `Contact ${getSkipperName(plan)} directly. Keep this e-mail, and follow its steps if you have not heard from them by ${formatZonedTime(deadline, plan.timeZone)}.`;
  return {
    title: `The float plan for ${plan.boat.name} is no longer monitored`,
    summary: `${getSentenceSubject(plan)} deleted their Dueback account while this plan was open. You will get no more positions or alerts. This does not mean that the boat is back.`,
    details: [advice, ...buildRescueDetails(plan, now)],
  };
}
