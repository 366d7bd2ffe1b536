import { ValidationError, type AnySchema, type InferType } from 'yup';

import { RuleError } from './RuleError';

const MAX_NESTING_DEPTH = 8;
/** One more than the longest list that a schema accepts, so that the schema still refuses it. */
const TRUNCATED_LIST_LENGTH = 5001;

/**
 * Truncates oversized lists, and throws for deep nesting. yup creates an error for each invalid
 * element and pretty-prints invalid values, so 1 MB of either kind of input exhausts the heap.
 */
function limitSize(value: unknown, depth = 0): unknown {
  if (typeof value !== 'object' || value === null) return value;
  if (depth === MAX_NESTING_DEPTH)
    throw new RangeError(`Input is nested over ${MAX_NESTING_DEPTH} levels`);
  if (Array.isArray(value)) {
    return value.slice(0, TRUNCATED_LIST_LENGTH).map((element) => limitSize(element, depth + 1));
  }
  return Object.fromEntries(
    Object.entries(value).map(([key, field]) => [key, limitSize(field, depth + 1)]),
  );
}

/**
 * Casts and validates `input`, and drops unknown fields.
 * Throws a `RuleError` for the first invalid field. A test sets the error code in `params.code`.
 */
export function parseInput<Schema extends AnySchema>(
  schema: Schema,
  input: unknown,
  context?: object,
): InferType<Schema> {
  try {
    const options = { abortEarly: false, stripUnknown: true, disableStackTrace: true, context };
    return schema.validateSync(limitSize(input ?? {}), options);
  } catch (error) {
    // yup's casts throw a TypeError for JSON such as {"toString": 1}.
    const fieldError = error instanceof ValidationError ? error.inner[0] : undefined;
    if (!fieldError?.path) {
      throw new RuleError('invalid', 'invalid_input', 'The request is not in the expected format');
    }
    const code = String(fieldError.params?.code ?? 'invalid_input');
    throw new RuleError('invalid', code, fieldError.message);
  }
}
