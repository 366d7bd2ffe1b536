import { randomUUID } from 'node:crypto';

import { createNumberInRange, createOptionalId, isUuid } from '@core/validation/fields';
import { parseInput } from '@core/validation/parseInput';
import { object } from 'yup';

import { createNotFoundError } from './HttpError';

const newRecordIdSchema = object({ id: createOptionalId('Id') });

const cursorSchema = object({
  afterId: createNumberInRange('afterId', 0, Number.MAX_SAFE_INTEGER)
    .integer('afterId must be a whole number')
    .default(0),
});

/** Returns the path parameter `id` in lower case, or throws 404 when it is not a UUID. */
export function parseRecordId(id: string, recordName: string): string {
  if (!isUuid(id)) throw createNotFoundError(recordName);
  return id.toLowerCase();
}

/** Returns the client-generated `id` of a create request, or a new UUID when it has none. */
export function parseNewRecordId(body: unknown): string {
  return parseInput(newRecordIdSchema, body).id ?? randomUUID();
}

export function parseAfterId(query: unknown): number {
  return parseInput(cursorSchema, query).afterId;
}
