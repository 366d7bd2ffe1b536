import { SECOND_MS } from '@core/time/time';
import type { Logger } from 'pino';

import type { Database, Transaction } from '../database/connection';
import { startRecurringJob } from '../jobs/recurringJob';
import { CHANNEL_NAME, startChannelListener } from './channelListener';

/** Events carry ids only. `id` is the plan, report or user; events with one `id` stay in order. */
export type BusEvent =
  | { type: 'plan_changed'; id: string }
  | { type: 'fixes_added'; id: string; afterId: number; fixCount: number }
  | { type: 'report_changed'; id: string; cellId: number }
  | { type: 'notification_created'; id: string; notificationId: number }
  /** Without `tokenId`, every device of the user is signed out. */
  | { type: 'signed_out'; id: string; tokenId?: string }
  /** The LISTEN connection was down, or the publication or delivery of an event failed. */
  | { type: 'events_lost'; id: 'instance' };

type EventHandler<Type> = (event: Extract<BusEvent, { type: Type }>) => void | Promise<void>;

/** Delivers events to every server instance, this one included, through LISTEN/NOTIFY. */
export interface EventBus {
  publishOnCommit(transaction: Transaction, event: BusEvent): Promise<void>;
  /** Publishes a change that has already committed. A failure leads to `events_lost`. */
  publish(event: BusEvent): void;
  subscribe<Type extends BusEvent['type']>(type: Type, handler: EventHandler<Type>): void;
  stop(): Promise<void>;
}

/** Keeps a payload under NOTIFY's limit of 8,000 bytes. */
const MAX_EVENTS_PER_PAYLOAD = 50;
/** Limits how often failures make every client fetch again. */
const LOSS_REPORT_INTERVAL_MS = 5 * SECOND_MS;
const EVENTS_LOST: BusEvent = { type: 'events_lost', id: 'instance' };

async function sendEvents({ $client }: Database | Transaction, events: BusEvent[]): Promise<void> {
  await $client.query('select pg_notify($1, $2)', [CHANNEL_NAME, JSON.stringify(events)]);
}

export async function startEventBus(
  databaseUrl: string,
  database: Database,
  logger: Logger,
): Promise<EventBus> {
  const handlers: ((event: BusEvent) => void | Promise<void>)[] = [];
  const dispatchesById = new Map<string, Promise<void>>();
  const unsentEvents: BusEvent[] = [];
  let flush: Promise<void> | null = null;
  let hasUnreportedLoss = false;

  function recordLoss(error: unknown, message: string): void {
    logger.error({ error }, message);
    hasUnreportedLoss = true;
  }

  function dispatchEvent(event: BusEvent): void {
    const dispatch = Promise.resolve(dispatchesById.get(event.id))
      .then(() => Promise.all(handlers.map((handleEvent) => handleEvent(event))))
      .catch((error) => recordLoss(error, `Delivery of ${event.type} failed`))
      .then(() => {
        if (dispatchesById.get(event.id) === dispatch) dispatchesById.delete(event.id);
      });
    dispatchesById.set(event.id, dispatch);
  }

  // PostgreSQL serializes the commits that notify, so events that arrive during one NOTIFY share
  // the next.
  async function flushEvents(): Promise<void> {
    while (unsentEvents.length > 0) {
      await sendEvents(database, unsentEvents.splice(0, MAX_EVENTS_PER_PAYLOAD)).catch((error) =>
        recordLoss(error, 'Event publication failed'),
      );
    }
    flush = null;
  }

  function publish(event: BusEvent): void {
    unsentEvents.push(event);
    flush ??= flushEvents();
  }

  const listener = await startChannelListener(databaseUrl, logger, {
    onPayload: (payload) => (JSON.parse(payload) as BusEvent[]).forEach(dispatchEvent),
    onReconnect: () => dispatchEvent(EVENTS_LOST),
  });
  const lossReport = startRecurringJob('Loss report', LOSS_REPORT_INTERVAL_MS, logger, async () => {
    if (hasUnreportedLoss) publish(EVENTS_LOST);
    hasUnreportedLoss = false;
  });

  return {
    publishOnCommit: (transaction, event) => sendEvents(transaction, [event]),
    publish,
    subscribe(type, handler) {
      handlers.push((event) =>
        event.type === type ? handler(event as Parameters<typeof handler>[0]) : undefined,
      );
    },
    async stop() {
      await lossReport.stop();
      await flush;
      await listener.stop();
      await Promise.all(dispatchesById.values());
    },
  };
}
