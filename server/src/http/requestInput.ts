import { randomUUID } from 'node:crypto';

import { createNumberInRange, createOptionalId } from '@core/validation/fields';
import { parseInput } from '@core/validation/parseInput';
import { object } from 'yup';

const newRecordIdSchema = object({ id: createOptionalId('Id') });

const cursorSchema = object({
  afterId: createNumberInRange('afterId', 0, Number.MAX_SAFE_INTEGER)
    .integer('afterId must be a whole number')
    .default(0),
});

/** Returns the client-generated `id` of a create request, or a new UUID when it has none. */
export function parseNewRecordId(body: unknown): string {
  return parseInput(newRecordIdSchema, body).id ?? randomUUID();
}

export function parseAfterId(query: unknown): number {
  return parseInput(cursorSchema, query).afterId;
}
