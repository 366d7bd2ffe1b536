import type { Unsubscribe } from '@data/subscriptions';

import type { UserContext } from '../contexts';

export interface ReportServices {
  start(): Unsubscribe;
}

export function createReportServices(_context: UserContext): ReportServices {
  return { start: () => () => {} };
}
