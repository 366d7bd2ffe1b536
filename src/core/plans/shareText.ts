import { formatDistance } from '../format/quantities';
import { formatZonedTime } from '../format/times';
import { getDeadline, type FiledPlan } from './plan';
import {
  describeBoat,
  describePerson,
  getRescueName,
  listBoatIdentifiers,
  listPeopleAboard,
} from './planDescription';
import { RESCUE_UNITS } from './rescueGuide';
import { buildFollowLink, formatShareCode } from './shareCode';

/** Builds text from which a reader without the app can start a search. */
export function buildShareText(plan: FiledPlan): string {
  const { boat, route, timeZone } = plan;
  const people = listPeopleAboard(plan);
  const paragraphs = [
    [`Float plan for ${boat.name}`],
    ['BOAT', `${boat.name}: ${describeBoat(boat, RESCUE_UNITS)}`, ...listBoatIdentifiers(boat)],
    [`PEOPLE ABOARD: ${people.length}`, ...people.map(describePerson)],
    [
      'TRIP',
      `Departure: ${formatZonedTime(plan.startedAt ?? plan.departAt, timeZone)}`,
      plan.departurePoint && `From: ${plan.departurePoint}`,
      plan.destination && `Destination: ${plan.destination}`,
      route && `Route: ${route.name}, ${formatDistance(route.distanceNm, RESCUE_UNITS)}`,
      `Due back (ETA): ${formatZonedTime(plan.eta, timeZone)}`,
      plan.notes && `Notes: ${plan.notes}`,
    ],
    [
      'WHEN TO WORRY',
      `If you have not heard from us by ${formatZonedTime(getDeadline(plan), timeZone)}, call the people aboard.`,
      `If you cannot reach anyone, call ${getRescueName(plan)} on ${plan.rescuePhone} and read them this plan. They have not been sent it.`,
    ],
    [
      'Follow in Dueback to see our position and be alerted if we are overdue.',
      `Share code: ${formatShareCode(plan.shareCode)}`,
      buildFollowLink(plan.shareCode),
    ],
  ];
  return paragraphs.map((lines) => lines.filter(Boolean).join('\n')).join('\n\n');
}
