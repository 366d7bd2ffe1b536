import { SECOND_MS } from '@core/time/time';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useIsOffline, useServices } from '../common/services';

/** A slow connection must not keep a worried follower from the rescue steps. */
const CHECK_TIMEOUT_MS = 5 * SECOND_MS;

/** `rechecking`: an earlier check has ended for the same value of `isLate`. */
export type PlanCheck = 'checking' | 'rechecking' | 'current' | 'unconfirmed';

interface CheckResult {
  isLate: boolean;
  outcome: 'settled' | 'timed_out' | 'expired';
}

/**
 * Fetches the followed plans on mount, on returning to the foreground and when `isLate` changes,
 * and returns whether the copy on screen reflects that fetch.
 */
export function usePlanCheck(isLate: boolean): PlanCheck {
  const { follow, connection } = useServices();
  const isForeground = useStore(connection, (state) => state.isForeground);
  const hasSucceeded = useStore(
    follow.followedPlans,
    ({ fetchStatus }) => fetchStatus === 'succeeded',
  );
  const isOffline = useIsOffline();
  const [result, setResult] = useState<CheckResult | null>(null);

  useEffect(() => {
    if (!isForeground) return;
    let isActive = true;
    const timer = setTimeout(() => setResult({ isLate, outcome: 'timed_out' }), CHECK_TIMEOUT_MS);
    void follow.followedPlans.refreshData().then(() => {
      clearTimeout(timer);
      if (isActive) setResult({ isLate, outcome: 'settled' });
    });
    return () => {
      isActive = false;
      clearTimeout(timer);
      setResult((previous) => previous && { ...previous, outcome: 'expired' });
    };
  }, [follow, isForeground, isLate]);

  if (result?.isLate !== isLate) return 'checking';
  if (result.outcome === 'expired') return 'rechecking';
  return hasSucceeded && !isOffline && result.outcome === 'settled' ? 'current' : 'unconfirmed';
}
