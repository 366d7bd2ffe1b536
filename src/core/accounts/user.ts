import { number, object, string, type InferType } from 'yup';

import { UNIT_SYSTEMS, type Units } from '../geo/units';
import {
  createChoice,
  createNumberInRange,
  createOptionalEmail,
  createOptionalPhone,
  createOptionalText,
} from '../validation/fields';

/** Increasing this makes every user accept the disclaimer again. */
export const CURRENT_DISCLAIMER_VERSION = 1;

export const REPORT_RADII_NM = [10, 25, 50] as const;

export interface User {
  id: string;
  email: string;
  displayName: string | null;
  phone: string | null;
  disclaimerVersion: number;
  units: Units;
  radiusNm: number;
}

export function hasAcceptedDisclaimer(user: User): boolean {
  return user.disclaimerVersion >= CURRENT_DISCLAIMER_VERSION;
}

export const codeRequestSchema = object({
  email: createOptionalEmail().required('Enter your e-mail address'),
});

export const codeVerificationSchema = codeRequestSchema.shape({
  code: string()
    .typeError('Enter the 6-digit code')
    .transform((value) => (typeof value === 'string' ? value.replace(/[\s-]/g, '') : value))
    .max(32, 'Enter the 6-digit code')
    .required('Enter the 6-digit code'),
});

const RADIUS_MESSAGE = 'Report radius must be 10, 25 or 50 nm';

const displayNameField = createOptionalText('Name', 80);
const phoneField = createOptionalPhone('Phone');

/** An absent field stays absent, so that an update changes only the fields that it names. */
export const userUpdateSchema = object({
  displayName: displayNameField.optional().default(undefined),
  phone: phoneField.optional().default(undefined),
  disclaimerVersion: createNumberInRange('Disclaimer version', 0, 1000)
    .integer('Disclaimer version must be a whole number')
    .optional(),
  units: createChoice('Units', UNIT_SYSTEMS).optional(),
  radiusNm: number()
    .typeError(RADIUS_MESSAGE)
    .nonNullable(RADIUS_MESSAGE)
    .oneOf<number>(REPORT_RADII_NM, RADIUS_MESSAGE),
});

export type UserUpdate = Partial<InferType<typeof userUpdateSchema>>;

/** File requires both of these of a skipper, and Follow requires the name of a follower. */
export const contactDetailsSchema = object({
  displayName: displayNameField.required('Enter your name'),
  phone: phoneField.required('Enter your phone number'),
});
