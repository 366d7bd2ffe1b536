import { array, object, type InferType } from 'yup';

import type { IsoTime } from '../time/time';
import {
  createFlag,
  createNumberInRange,
  createOptionalId,
  createOptionalPhone,
  createOptionalText,
  createOptionalTime,
} from '../validation/fields';

const DEFAULT_GRACE_MIN = 60;
const MAX_CREW_COUNT = 50;
export const ETA_PASSED_MESSAGE = 'The ETA has passed';

export function hasEtaPassed(eta: IsoTime, now: number): boolean {
  return Date.parse(eta) <= now;
}

export function isTimeZone(timeZone: string): boolean {
  try {
    new Date().toLocaleString('en-US', { timeZone });
    return true;
  } catch {
    return false;
  }
}

const crewIdField = createOptionalId('Crew member').required('Crew member is not valid');

function removeDuplicateIds(ids: unknown[]): unknown[] {
  return [...new Set(ids.map((id) => crewIdField.cast(id, { assert: false })))];
}

const crewIdsField = array(crewIdField)
  .typeError('Crew must be a list')
  .transform((value) => (Array.isArray(value) ? removeDuplicateIds(value) : (value ?? [])))
  .max(MAX_CREW_COUNT, `A plan can have at most ${MAX_CREW_COUNT} crew members`)
  .default([]);

/** A draft may omit any field, and may hold values that File would refuse. */
export const draftPlanSchema = object({
  boatId: createOptionalId('Boat'),
  routeId: createOptionalId('Route'),
  crewIds: crewIdsField,
  isSolo: createFlag('Solo', false),
  departurePoint: createOptionalText('Departure point', 200),
  destination: createOptionalText('Destination', 200),
  departAt: createOptionalTime('Departure'),
  eta: createOptionalTime('ETA'),
  graceMin: createNumberInRange('Grace', 0, 1440)
    .integer('Grace must be a whole number of minutes')
    .default(DEFAULT_GRACE_MIN),
  timeZone: createOptionalText('Time zone', 64)
    .transform((value) => value ?? 'UTC')
    .nonNullable()
    .default('UTC')
    .test('time_zone', 'Time zone must be a name like America/New_York', isTimeZone),
  rescueName: createOptionalText('Rescue authority', 120),
  rescuePhone: createOptionalText('Rescue phone', 40),
  notes: createOptionalText('Notes', 2000),
});

export type PlanInput = InferType<typeof draftPlanSchema>;

/** The validation of File. Requires the context `{ now }`. */
export const filedPlanSchema = draftPlanSchema.shape({
  boatId: createOptionalId('Boat').required('Choose a boat'),
  crewIds: crewIdsField.test(
    'crew_required',
    'Add at least one crew member, or tick Solo',
    (crewIds, { parent }) => parent.isSolo === true || crewIds.length > 0,
  ),
  departAt: createOptionalTime('Departure').required('Choose a departure time'),
  eta: createOptionalTime('ETA')
    .required('Choose an ETA')
    .test('eta', (eta, { parent, options, createError }) => {
      if (Date.parse(eta) <= Date.parse(parent.departAt)) {
        const params = { code: 'eta_before_departure' };
        return createError({ message: 'ETA must be after departure', params });
      }
      if (hasEtaPassed(eta, options.context?.now)) {
        return createError({ message: ETA_PASSED_MESSAGE, params: { code: 'eta_passed' } });
      }
      return true;
    }),
  rescuePhone: createOptionalPhone('Rescue phone').required('Rescue phone must have 7–15 digits'),
});
