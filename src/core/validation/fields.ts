import {
  boolean,
  number,
  string,
  type AnyObject,
  type BooleanSchema,
  type NumberSchema,
  type StringSchema,
} from 'yup';
import { parseISO } from 'date-fns/parseISO';

/** An absent, null or blank value casts to null. */
export type OptionalText = StringSchema<string | null, AnyObject, null, 'd'>;

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;
const ISO_TIME_PATTERN = /^2\d{3}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-]\d\d:\d\d)$/;
const PHONE_PATTERN = /^\(?\+?[\d\s().\-\u2010-\u2015/]+$/;
// PostgreSQL rejects NUL in text and unpaired surrogates in jsonb.
const UNSTORABLE_CHARACTERS = /[\0\p{Surrogate}]/gu;
// Contact apps add zero-width and direction marks to copied text.
const INVISIBLE_CHARACTERS = /[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;

export function isUuid(text: string): boolean {
  return UUID_PATTERN.test(text);
}

export function isIsoTime(text: string): boolean {
  return ISO_TIME_PATTERN.test(text) && !Number.isNaN(parseISO(text).getTime());
}

function isPhoneNumber(text: string): boolean {
  const digitCount = text.replace(/\D/g, '').length;
  return PHONE_PATTERN.test(text) && digitCount >= 7 && digitCount <= 15;
}

function removeCharacters(value: unknown, pattern: RegExp): unknown {
  return typeof value === 'string' ? value.replace(pattern, '').trim() || null : value;
}

export function createOptionalText(label: string, maxLength: number): OptionalText {
  return string()
    .typeError(`${label} must be text`)
    .transform((value) => removeCharacters(value, UNSTORABLE_CHARACTERS))
    .max(maxLength, `${label} can have at most ${maxLength} characters`)
    .defined()
    .nullable()
    .default(null);
}

export function createRequiredText(label: string, maxLength: number): StringSchema<string> {
  return createOptionalText(label, maxLength).default(undefined).required(`${label} is required`);
}

export function createOptionalPhone(label: string): OptionalText {
  return createOptionalText(label, 40)
    .transform((value) => removeCharacters(value, INVISIBLE_CHARACTERS))
    .test('phone', `${label} must have 7–15 digits`, (text) => !text || isPhoneNumber(text));
}

export function createOptionalEmail(): OptionalText {
  return createOptionalText('E-mail', 254)
    .transform((value) => removeCharacters(value, INVISIBLE_CHARACTERS))
    .lowercase()
    .email('Enter an e-mail address like name@example.com');
}

export function createOptionalId(label: string): OptionalText {
  return createOptionalText(label, 36).lowercase().matches(UUID_PATTERN, `${label} is not valid`);
}

/** Accepts an ISO 8601 time with an offset, and casts it to UTC. */
export function createOptionalTime(label: string): OptionalText {
  return createOptionalText(label, 40)
    .transform((value) =>
      typeof value === 'string' && isIsoTime(value) ? parseISO(value).toISOString() : value,
    )
    .test('time', `${label} is not a valid time`, (text) => !text || isIsoTime(text));
}

export function createNumberInRange(label: string, min: number, max: number): NumberSchema<number> {
  const message = `${label} must be a number from ${min} to ${max}`;
  return number().typeError(message).min(min, message).max(max, message).required(message);
}

export function createChoice<Choice extends string>(
  label: string,
  choices: readonly Choice[],
): StringSchema<Choice> {
  const message = `${label} must be one of: ${choices.join(', ')}`;
  return string<Choice>().typeError(message).oneOf(choices, message).required(message);
}

export function createFlag(
  label: string,
  defaultValue: boolean,
): BooleanSchema<boolean, AnyObject, boolean, 'd'> {
  const message = `${label} must be true or false`;
  return boolean().typeError(message).required(message).default(defaultValue);
}

export const positionFields = {
  lat: createNumberInRange('Latitude', -90, 90),
  lon: createNumberInRange('Longitude', -180, 180),
};
