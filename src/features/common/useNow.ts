import { SECOND_MS } from '@core/time/time';
import { startInterval, type Unsubscribe } from '@data/subscriptions';
import { useSyncExternalStore } from 'react';

import { useAppServices } from './services';

function subscribeToSeconds(onTick: () => void): Unsubscribe {
  return startInterval(onTick, SECOND_MS);
}

/** Returns the server's time rounded down to `stepMs`, and renders again when that changes. */
export function useNow(stepMs = 5 * SECOND_MS): number {
  const { clock } = useAppServices();
  return useSyncExternalStore(
    subscribeToSeconds,
    () => Math.floor(clock.getTime() / stepMs) * stepMs,
  );
}
