import type { Clock } from '@core/time/time';

export interface FakeClock extends Clock {
  advanceTime(durationMs: number): void;
}

/** Creates a clock that stands still at `startTime`, or that follows real time without one. */
export function createFakeClock(startTime?: number): FakeClock {
  let offsetMs = 0;
  return {
    getTime: () => (startTime ?? Date.now()) + offsetMs,
    advanceTime(durationMs) {
      offsetMs += durationMs;
    },
  };
}
