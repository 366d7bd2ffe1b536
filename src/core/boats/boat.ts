import { object, type InferType } from 'yup';

import { createNumberInRange, createOptionalText, createRequiredText } from '../validation/fields';

export const boatSchema = object({
  name: createRequiredText('Boat name', 80),
  type: createRequiredText('Type', 40),
  lengthFt: createNumberInRange('Length', 1, 1000),
  hullColour: createRequiredText('Hull colour', 40),
  registration: createOptionalText('Registration', 40),
  callSign: createOptionalText('Radio call sign', 20),
  mmsi: createOptionalText('MMSI', 40)
    .transform((value) => (typeof value === 'string' ? value.replace(/[\s-]/g, '') : value))
    .matches(/^\d{9}$/, 'MMSI must be exactly 9 digits'),
});

export type BoatInput = InferType<typeof boatSchema>;

export interface Boat extends BoatInput {
  id: string;
}
