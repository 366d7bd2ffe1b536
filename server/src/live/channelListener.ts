import { Client } from 'pg';
import type { Logger } from 'pino';

import { CONNECTION_TIMEOUT_MS } from '../database/connection';
import { startRecurringJob, type RecurringJob } from '../jobs/recurringJob';

export const CHANNEL_NAME = 'dueback_events';
const HEALTH_CHECK_INTERVAL_MS = 1000;

interface ListenerCallbacks {
  onPayload: (payload: string) => void;
  /** Called after reconnecting. Payloads sent while the connection was down are lost. */
  onReconnect: () => void;
}

/** Holds a LISTEN connection, and replaces it when it fails or stops answering. */
export async function startChannelListener(
  databaseUrl: string,
  logger: Logger,
  { onPayload, onReconnect }: ListenerCallbacks,
): Promise<RecurringJob> {
  async function connectClient(): Promise<Client> {
    const newClient = new Client({
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      query_timeout: CONNECTION_TIMEOUT_MS,
    });
    newClient.on('error', (error) => logger.warn({ error }, 'LISTEN connection failed'));
    newClient.on('notification', ({ payload }) => payload && onPayload(payload));
    await newClient.connect();
    await newClient.query(`LISTEN ${CHANNEL_NAME}`);
    return newClient;
  }

  let client = await connectClient();
  const healthCheck = startRecurringJob(
    'LISTEN reconnection',
    HEALTH_CHECK_INTERVAL_MS,
    logger,
    async () => {
      try {
        // Repeating LISTEN has no effect on a working connection, and detects a half-open one.
        await client.query(`LISTEN ${CHANNEL_NAME}`);
      } catch {
        void client.end();
        client = await connectClient();
        onReconnect();
      }
    },
  );

  return {
    async stop() {
      await healthCheck.stop();
      await client.end();
    },
  };
}
