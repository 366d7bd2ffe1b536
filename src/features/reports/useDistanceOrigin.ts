import { getDistanceOrigin, type DistanceOrigin } from '@core/reports/distanceOrigin';
import { useStore } from 'zustand';

import { useServices } from '../common/services';
import { useNow } from '../common/useNow';

/** Renders again on each fix. */
export function useDistanceOrigin(): DistanceOrigin | null {
  const { position, chart } = useServices();
  return getDistanceOrigin(useStore(position), useStore(chart.lastView)?.center, useNow());
}
