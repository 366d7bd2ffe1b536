import type { Boat } from '../boats/boat';
import { formatLength } from '../format/quantities';
import type { Units } from '../geo/units';
import type { Plan, PlanFollower } from './plan';

export interface PersonAboard {
  name: string;
  phone: string | null;
  isSkipper: boolean;
}

export function getSkipperName(plan: Pick<Plan, 'skipper'>): string {
  return plan.skipper.displayName ?? 'the skipper';
}

export function getRescueName(plan: Pick<Plan, 'rescueName'>): string {
  return plan.rescueName ?? 'the rescue authority';
}

/** Returns, for example, `32 ft sloop, white hull`. */
export function describeBoat(boat: Boat, units: Units): string {
  return `${formatLength(boat.lengthFt, units)} ${boat.type}, ${boat.hullColour.toLowerCase()} hull`;
}

export function listBoatIdentifiers({ registration, callSign, mmsi }: Boat): string[] {
  return [
    registration && `Registration: ${registration}`,
    callSign && `Radio call sign: ${callSign}`,
    mmsi && `MMSI: ${mmsi}`,
  ].filter((identifier) => identifier !== null);
}

/** Lists the skipper, then the crew. */
export function listPeopleAboard({
  skipper,
  crew,
}: Pick<Plan, 'skipper' | 'crew'>): PersonAboard[] {
  return [
    { name: skipper.displayName ?? 'Name not given', phone: skipper.phone, isSkipper: true },
    ...crew.map(({ name, phone }) => ({ name, phone, isSkipper: false })),
  ];
}

export function describePerson({ name, phone, isSkipper }: PersonAboard): string {
  return `${name}${isSkipper ? ' (skipper)' : ''}, ${phone ?? 'no phone given'}`;
}

export function getFollowerName({ displayName }: PlanFollower): string {
  return displayName ?? 'Someone without a name';
}

/** Returns, for example, `Ben Lindqvist, Tom Reyes (crew)`. */
export function formatFollowerNames({ followers = [] }: Pick<Plan, 'followers'>): string {
  return followers
    .map((follower) => getFollowerName(follower) + (follower.isCrew ? ' (crew)' : ''))
    .join(', ');
}
