import { getAlertStatus, type AlertStatus } from '@core/alerts/alertStatus';
import { useStore } from 'zustand';

import { useIsOffline, useServices } from '../common/services';

export function useAlertStatus(now: number): AlertStatus {
  const { weather, chart } = useServices();
  const { data: alerts, fetchStatus } = useStore(weather.alerts);
  const focus = useStore(chart.focus);
  // No new warning can reach an offline phone, so its list is stale before a request fails.
  const hasFetchFailed = useIsOffline() || fetchStatus === 'failed';
  return getAlertStatus({ alerts, focus, hasFetchFailed, now });
}
