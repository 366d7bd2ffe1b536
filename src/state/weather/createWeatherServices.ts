import type { AlertList } from '@core/alerts/alert';
import {
  applyAlertResponse,
  isAlertRefreshDue,
  type LocatedAlerts,
} from '@core/alerts/alertStatus';
import type { NearestTides } from '@core/tides/tide';
import { isTideRefreshDue, type LocatedTides } from '@core/tides/tideStatus';
import { SECOND_MS } from '@core/time/time';
import { combineSubscriptions, type Unsubscribe } from '@data/subscriptions';

import type { UserContext } from '../contexts';
import { createFocusResource, type FocusResource } from './focusResource';

/** Longer than the default, because the server can wait for consecutive provider timeouts. */
const REQUEST_TIMEOUT_MS = 30 * SECOND_MS;

export interface WeatherServices {
  tides: FocusResource<LocatedTides>;
  alerts: FocusResource<LocatedAlerts>;
  start(): Unsubscribe;
}

export function createWeatherServices(context: UserContext): WeatherServices {
  const { api, clock } = context;

  const tides = createFocusResource<LocatedTides>(context, {
    key: 'tides',
    isRefreshDue: isTideRefreshDue,
    isRefreshedOnOpen: false,
    async fetchData(position) {
      const response = await api.sendRequest<NearestTides>({
        path: '/tides/nearest',
        query: { ...position },
        timeoutMs: REQUEST_TIMEOUT_MS,
        isValidResult: (result) => Array.isArray(result.predictions),
      });
      return { ...response, position };
    },
  });

  const alerts = createFocusResource<LocatedAlerts>(context, {
    key: 'alerts',
    isRefreshDue: isAlertRefreshDue,
    isRefreshedOnOpen: true,
    async fetchData(position, currentAlerts) {
      const response = await api.sendRequest<AlertList>({
        path: '/alerts',
        query: { ...position },
        timeoutMs: REQUEST_TIMEOUT_MS,
        isValidResult: (result) => Array.isArray(result.items) && result.fetchedAt !== undefined,
      });
      return applyAlertResponse(currentAlerts, { ...response, position }, clock.getTime());
    },
  });

  return { tides, alerts, start: () => combineSubscriptions(tides.start(), alerts.start()) };
}
