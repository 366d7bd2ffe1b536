/** Returns the number of responses with each status, for example `{ 201: 20, 429: 5 }`. */
export function countStatuses(responses: { status: number }[]): Record<number, number> {
  const counts: Record<number, number> = {};
  for (const { status } of responses) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

/** Calls `runOperation` with each index from 0 to `count - 1`, without waiting between calls. */
export function runConcurrently<Result>(
  count: number,
  runOperation: (index: number) => Promise<Result>,
): Promise<Result[]> {
  return Promise.all(Array.from({ length: count }, (_, index) => runOperation(index)));
}

/** Builds the argument of `toMatchObject` for an error response. */
export function buildErrorResponse(status: number, code: string): object {
  return { status, data: { error: { code } } };
}
