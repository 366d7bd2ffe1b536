const PERMANENT_REFUSAL_STATUSES = [400, 403, 404, 409];

/** A failed API request. `message` is user-facing text. */
export class ApiError extends Error {
  /** Null when no valid API response arrived. The request may still have taken effect. */
  readonly status: number | null;
  readonly code: string;

  constructor(status: number | null, code: string, message: string) {
    super(message);
    this.status = status;
    this.code = code;
  }
}

export function createUnreachableError(): ApiError {
  return new ApiError(
    null,
    'unreachable',
    'Could not reach Dueback. Check your connection and try again.',
  );
}

/** Returns whether the server refused the request for a reason that a retry does not change. */
export function isPermanentRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && PERMANENT_REFUSAL_STATUSES.includes(error.status ?? 0);
}

export function isNotFoundError(error: unknown): boolean {
  return error instanceof ApiError && error.status === 404;
}
