import { SECOND_MS } from '@core/time/time';
import {
  combineSubscriptions,
  startInterval,
  watchValue,
  type Unsubscribe,
} from '@data/subscriptions';

import type { UserContext } from './contexts';
import { createFollowServices, type FollowServices } from './follow/createFollowServices';
import { createPlanServices, type PlanServices } from './plans/createPlanServices';
import { createReportServices, type ReportServices } from './reports/createReportServices';
import { createRouteServices, type RouteServices } from './routes/createRouteServices';
import { createTripServices, type TripServices } from './trips/createTripServices';
import { createWeatherServices, type WeatherServices } from './weather/createWeatherServices';

const QUEUE_CHECK_INTERVAL_MS = SECOND_MS;

export interface UserServices extends UserContext {
  plans: PlanServices;
  trips: TripServices;
  follow: FollowServices;
  reports: ReportServices;
  routes: RouteServices;
  weather: WeatherServices;
  /** Starts the sockets, timers and watches of an app with screens. A headless launch has none. */
  start(): Unsubscribe;
}

/** Holds a socket while the app is in the foreground, and replaces it when the network changes. */
function maintainLiveConnection({ connection, live, queue }: UserContext): Unsubscribe {
  let disconnect: Unsubscribe | undefined;

  function reconnect(): void {
    const { isForeground, isNetworkConnected } = connection.getState();
    disconnect?.();
    disconnect = isForeground ? live.connect() : undefined;
    if (isNetworkConnected) void queue.flushAllItems();
  }

  return combineSubscriptions(
    watchValue(
      connection,
      (state) => `${state.isForeground} ${state.isNetworkConnected}`,
      reconnect,
    ),
    () => disconnect?.(),
  );
}

export function createUserServices(context: UserContext): UserServices {
  const { account, chart, connection, live, position, queue } = context;
  const features = {
    plans: createPlanServices(context),
    trips: createTripServices(context),
    follow: createFollowServices(context),
    reports: createReportServices(context),
    weather: createWeatherServices(context),
  };

  return {
    ...context,
    ...features,
    routes: createRouteServices(context),
    start: () =>
      combineSubscriptions(
        position.start(),
        chart.start(),
        ...Object.values(features).map((feature) => feature.start()),
        live.subscribeToMessages('authenticated', account.refreshAccount),
        // One failed request must not leave the app offline while its socket works.
        live.subscribeToMessages('pong', () => connection.setServerReachable(true)),
        startInterval(queue.flushDueItems, QUEUE_CHECK_INTERVAL_MS),
        maintainLiveConnection(context),
      ),
  };
}
