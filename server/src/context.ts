import type { Clock } from '@core/time/time';
import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

import type { AlertProvider } from './alerts/alertProvider';
import type { Database } from './database/connection';
import type { EventBus } from './live/eventBus';
import type { MailQueue } from './mail/mailQueue';
import type { MailSender } from './mail/mailSender';
import type { PushGateway } from './notifications/pushGateway';
import type { TideProvider } from './tides/tideProvider';

/** The settings and dependencies that an entry point chooses. */
export interface ServerOptions {
  port: number;
  /** Defaults to every interface. */
  host?: string;
  databaseUrl: string;
  authSecret: string;
  trustProxyHops: number;
  mailSender: MailSender;
  createPushGateway: (infrastructure: Infrastructure) => PushGateway;
  tideProvider: TideProvider;
  alertProvider: AlertProvider;
  clock: Clock;
  logger: Logger;
  /** Runs before every route. */
  middleware?: RequestHandler[];
}

export interface Infrastructure extends ServerOptions {
  database: Database;
  eventBus: EventBus;
  mailQueue: MailQueue;
}

export interface ServerContext extends Infrastructure {
  pushGateway: PushGateway;
}
