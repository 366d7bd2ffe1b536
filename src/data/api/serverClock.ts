import { SECOND_MS, type Clock } from '@core/time/time';

import type { JsonStorage } from '../storage/jsonStorage';
import { createPersistentStore } from '../storage/persistentStore';
import { logFailure } from '../tasks';

/** The phone's clock, corrected by its offset from the server's clock. */
export interface ServerClock extends Clock {
  /** Returns the server's time minus the phone's time. */
  getOffsetMs(): number;
  loadOffset(): Promise<void>;
  /** `requestedAt` is when the request started, on the phone's clock. */
  applyDateHeader(dateHeader: string, requestedAt: number): Promise<void>;
}

export function createServerClock(phoneClock: Clock, deviceStorage: JsonStorage): ServerClock {
  const offset = createPersistentStore(deviceStorage, 'clockOffsetMs', 0);
  return {
    getTime: () => phoneClock.getTime() + offset.getState(),
    getOffsetMs: offset.getState,
    loadOffset: offset.loadState,
    async applyDateHeader(dateHeader, requestedAt) {
      const serverTime = Date.parse(dateHeader);
      if (Number.isNaN(serverTime)) return;
      // The header is truncated to a second and was written during the request, so it bounds the
      // offset. An offset within the bounds is kept, and a slow response cannot disturb it.
      const minOffsetMs = serverTime - phoneClock.getTime();
      const maxOffsetMs = serverTime + SECOND_MS - requestedAt;
      await offset
        .updateState((offsetMs) => Math.min(Math.max(offsetMs, minOffsetMs), maxOffsetMs))
        .catch(logFailure);
    },
  };
}
