import { pino, type DestinationStream, type Logger } from 'pino';

/** Unwraps Drizzle's query errors, whose messages contain the query's parameters. */
export function getRootCause(error: unknown): Error & { code?: string } {
  if (typeof error !== 'object' || error === null) return new Error(String(error));
  const { cause } = error as Error;
  return cause ? getRootCause(cause) : (error as Error);
}

/** Keeps only fields without request data: library errors also carry URLs, rows and recipients. */
function serializeError(error: unknown): object {
  const { name, code, message, stack } = getRootCause(error);
  return { name, code, message, stack };
}

/** Creates a logger that serializes the `error` field of each entry. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}

/** Prints the cause of a failed start on one line, and exits with status 1. */
export function exitWithError(error: unknown): never {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
