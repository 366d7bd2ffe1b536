/**
 * A violated product rule. `message` is user-facing text.
 * The API maps `invalid` to status 400 and `conflict` to status 409.
 */
export class RuleError extends Error {
  readonly kind: 'invalid' | 'conflict';
  readonly code: string;

  constructor(kind: RuleError['kind'], code: string, message: string) {
    super(message);
    this.kind = kind;
    this.code = code;
  }
}
