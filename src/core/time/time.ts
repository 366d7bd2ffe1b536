export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** An ISO 8601 time in UTC, as `Date.toISOString` writes it. */
export type IsoTime = string;

export interface Clock {
  /** Returns the current time in epoch milliseconds, the unit of every `now` parameter. */
  getTime(): number;
}

export function toIsoTime(epochMs: number): IsoTime {
  return new Date(epochMs).toISOString();
}

/** Returns `time`, or `now` when `time` is absent or in the future. */
export function clampToNow(time: IsoTime | null | undefined, now: number): IsoTime {
  return toIsoTime(time ? Math.min(Date.parse(time), now) : now);
}
