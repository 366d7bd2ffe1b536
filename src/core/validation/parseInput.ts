import { ValidationError, type AnySchema, type InferType } from 'yup';

import { RuleError } from './RuleError';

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
    return schema.validateSync(input ?? {}, { abortEarly: false, stripUnknown: true, context });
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
