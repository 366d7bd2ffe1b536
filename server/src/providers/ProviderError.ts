/** A failed provider request. `message` is logged, so it holds no URL, position or response text. */
export class ProviderError extends Error {}

/** The provider answered, and has no predictions for the requested station. */
export class NoPredictionsError extends ProviderError {}

/** A `catch` handler that returns null for a `ProviderError` and rethrows any other error. */
export function ignoreProviderError(error: unknown): null {
  if (error instanceof ProviderError) return null;
  throw error;
}
