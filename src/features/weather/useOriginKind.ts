import { getOriginKind, type OriginKind } from '@core/reports/distanceOrigin';
import { useStore } from 'zustand';

import { useServices } from '../common/services';

/** Returns which point tides and alerts describe. A new fix renders only if the kind changes. */
export function useOriginKind(now: number): OriginKind {
  return useStore(useServices().position, (fix) => getOriginKind(fix, now));
}
