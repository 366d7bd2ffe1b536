import type { Unsubscribe } from '@data/subscriptions';

import type { UserContext } from '../contexts';

export interface WeatherServices {
  start(): Unsubscribe;
}

export function createWeatherServices(_context: UserContext): WeatherServices {
  return { start: () => () => {} };
}
