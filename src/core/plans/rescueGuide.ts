import { describeMotion, describePoorAccuracy } from '../fixes/fixDescription';
import { formatPosition } from '../format/positions';
import { formatCount } from '../format/quantities';
import { formatAge, formatZonedTime } from '../format/times';
import type { FiledPlan } from './plan';
import {
  describeBoat,
  describePerson,
  getRescueName,
  getSkipperName,
  listBoatIdentifiers,
  listPeopleAboard,
} from './planDescription';

export const DANGER_ADVICE = 'If you think they are in danger, call now.';

/** Rescue authorities work in feet, knots and nautical miles, whatever the reader's setting. */
export const RESCUE_UNITS = 'imperial';

export interface Contact {
  name: string;
  phone: string;
}

export interface RescueStep {
  title: string;
  instruction: string;
  contacts: Contact[];
}

function listContacts(people: { name: string; phone: string | null }[]): Contact[] {
  return people.flatMap(({ name, phone }) => (phone === null ? [] : [{ name, phone }]));
}

export function getRescueContact(plan: FiledPlan): Contact {
  return { name: getRescueName(plan), phone: plan.rescuePhone };
}

/** Lists what a follower does when the plan is past its deadline. The last step uses the script. */
export function listRescueSteps(plan: FiledPlan): RescueStep[] {
  const skipperContacts = listContacts([{ name: getSkipperName(plan), phone: plan.skipper.phone }]);
  const crewContacts = listContacts(plan.crew);
  const noPhoneInstruction = 'The plan has no number for them. Use any number you have.';
  const skipperStep = {
    title: 'Call the skipper',
    instruction:
      skipperContacts.length > 0
        ? 'If there is no answer, send a text too. A text can get through on a weak signal.'
        : noPhoneInstruction,
    contacts: skipperContacts,
  };
  const crewStep = {
    title: 'Call the others aboard',
    instruction: crewContacts.length > 0 ? 'One of them may have signal.' : noPhoneInstruction,
    contacts: crewContacts,
  };
  return [
    skipperStep,
    ...(plan.crew.length > 0 ? [crewStep] : []),
    {
      title: 'If you reach them and they are safe, stop here',
      instruction: 'Ask the skipper to update the plan in Dueback, so that everyone is told.',
      contacts: [],
    },
    {
      title: `Otherwise, call ${getRescueName(plan)}`,
      instruction: 'Dueback has not contacted them. Read out the report below.',
      contacts: [getRescueContact(plan)],
    },
  ];
}

function describeDeparture({ startedAt, departAt, departurePoint, timeZone }: FiledPlan): string {
  const origin = departurePoint === null ? '' : ` ${departurePoint}`;
  return startedAt === null
    ? `It was due to leave${origin} on ${formatZonedTime(departAt, timeZone)}. The skipper did not confirm leaving.`
    : `It left${origin} on ${formatZonedTime(startedAt, timeZone)}.`;
}

export function describeLastPosition({ lastFix, timeZone }: FiledPlan, now: number): string {
  if (lastFix === null) return 'No position was received from the boat.';
  const time = `${formatZonedTime(lastFix.recordedAt, timeZone)} (${formatAge(lastFix.recordedAt, now)})`;
  const position = `Last known position: ${formatPosition(lastFix)} on ${time}, ${describeMotion(lastFix, RESCUE_UNITS)}.`;
  return [position, describePoorAccuracy(lastFix, RESCUE_UNITS)].filter(Boolean).join(' ');
}

/** Builds the paragraphs that a follower reads to the rescue authority. */
export function buildRescueScript(plan: FiledPlan, now: number): string[] {
  const people = listPeopleAboard(plan);
  const boatDetails = [describeBoat(plan.boat, RESCUE_UNITS), ...listBoatIdentifiers(plan.boat)];
  return [
    `I am reporting an overdue boat named ${plan.boat.name}.`,
    `Description: ${boatDetails.join('. ')}.`,
    `${formatCount(people.length, 'person is', 'people are')} aboard: ${people.map(describePerson).join('; ')}.`,
    describeDeparture(plan),
    plan.destination && `Its destination was ${plan.destination}.`,
    `It was due back on ${formatZonedTime(plan.eta, plan.timeZone)}.`,
    describeLastPosition(plan, now),
    plan.notes && `The skipper's notes: ${plan.notes}`,
  ].filter((paragraph) => paragraph !== null);
}
