/** An error response. `message` is user-facing text. */
export class HttpError extends Error {
  readonly status: number;
  readonly code: string;
  readonly retryAfterMs?: number;

  constructor(status: number, code: string, message: string, retryAfterMs?: number) {
    super(message);
    this.status = status;
    this.code = code;
    this.retryAfterMs = retryAfterMs;
  }
}

export function createNotFoundError(recordName: string): HttpError {
  return new HttpError(404, 'not_found', `${recordName} not found`);
}

export function createUnauthenticatedError(): HttpError {
  return new HttpError(401, 'not_signed_in', 'Sign in to continue');
}

export function createIdConflictError(): HttpError {
  return new HttpError(409, 'id_in_use', 'That id is already in use');
}
