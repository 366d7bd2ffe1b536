import { once } from 'node:events';
import { createServer as createHttpServer, type Server as HttpServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { HOUR_MS, SECOND_MS } from '@core/time/time';

import { deleteExpiredCodes } from './accounts/signInCodes';
import type { ServerOptions } from './context';
import { createApp } from './createApp';
import { connectDatabase } from './database/connection';
import { startRecurringJob } from './jobs/recurringJob';
import { startEventBus } from './live/eventBus';
import { startSocketServer } from './live/socketServer';
import { startMailQueue } from './mail/mailQueue';
import { startMailWorker } from './mail/mailWorker';
import { checkDeadlines } from './overdue/checkDeadlines';

const DEADLINE_CHECK_INTERVAL_MS = SECOND_MS;
const DATABASE_STALL_TIMEOUT_MS = 30 * SECOND_MS;
const DRAIN_TIMEOUT_MS = 20 * SECOND_MS;

export interface Server {
  port: number;
  /** Runs the deadline check now, in addition to its schedule. */
  checkDeadlines(): Promise<void>;
  /** Finishes the requests and jobs in flight, then releases every connection. */
  close(): Promise<void>;
}

async function drainHttpServer(httpServer: HttpServer): Promise<void> {
  // `close` leaves a keep-alive connection open if it was serving a request at that moment.
  const idleTimer = setInterval(() => httpServer.closeIdleConnections(), 50);
  // A phone that loses signal never finishes its request, and `close` disables Node's own timeouts.
  const drainTimer = setTimeout(() => httpServer.closeAllConnections(), DRAIN_TIMEOUT_MS);
  await once(httpServer.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(drainTimer);
}

export async function createServer(options: ServerOptions): Promise<Server> {
  const { logger } = options;
  const database = await connectDatabase(options.databaseUrl, DATABASE_STALL_TIMEOUT_MS);
  const mailQueue = await startMailQueue(database, logger);
  const eventBus = await startEventBus(options.databaseUrl, database, logger);
  const infrastructure = { ...options, database, eventBus, mailQueue };
  const context = { ...infrastructure, pushGateway: options.createPushGateway(infrastructure) };

  const httpServer = createHttpServer(createApp(context));
  await once(httpServer.listen(options.port, options.host), 'listening');
  const socketServer = startSocketServer(httpServer, context);
  const jobs = [
    startRecurringJob('Deadline check', DEADLINE_CHECK_INTERVAL_MS, logger, () =>
      checkDeadlines(context),
    ),
    startRecurringJob('Sign-in code cleanup', HOUR_MS, logger, () => deleteExpiredCodes(context)),
    startMailWorker(context),
  ];

  return {
    port: (httpServer.address() as AddressInfo).port,
    checkDeadlines: () => checkDeadlines(context),
    async close() {
      socketServer.close();
      await Promise.all([drainHttpServer(httpServer), ...jobs.map((job) => job.stop())]);
      await eventBus.stop();
      await mailQueue.stop();
      await database.$client.end();
    },
  };
}
