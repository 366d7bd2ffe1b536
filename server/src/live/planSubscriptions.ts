import type { WebSocket } from 'ws';

import type { ServerContext } from '../context';
import { prepareFixQuery } from '../fixes/fixQueries';
import { assertIsReader, listReaderIds, prepareReaderQuery } from '../plans/planAccess';
import { findPlanRecord } from '../plans/planRecords';
import { serializePlan } from '../plans/serializePlan';
import { MultiMap } from './MultiMap';
import { sendMessage } from './sendMessage';

export interface Subscriber {
  socket: WebSocket;
  userId: string;
  planIds: Set<string>;
}

export interface PlanSubscriptions {
  /** Throws an `HttpError` unless the subscriber owns or follows the plan. */
  subscribe(subscriber: Subscriber, planId: string): Promise<void>;
  unsubscribe(subscriber: Subscriber, planId: string): void;
}

export function createPlanSubscriptions({ database, eventBus }: ServerContext): PlanSubscriptions {
  const subscribersByPlanId = new MultiMap<Subscriber>();
  const findReaderIds = prepareReaderQuery(database);
  const findFixes = prepareFixQuery(database);

  function unsubscribe(subscriber: Subscriber, planId: string): void {
    subscribersByPlanId.delete(planId, subscriber);
    subscriber.planIds.delete(planId);
  }

  /**
   * Returns the `subscribers` who may read the plan, and unsubscribes the others. It runs before
   * every delivery, so that a missed event cannot leave a removed follower with access.
   * `subscribers` must be listed before `readerIds` is loaded, or a new follower could be removed.
   */
  function retainReaders(
    planId: string,
    subscribers: Subscriber[],
    readerIds: string[],
  ): Subscriber[] {
    for (const subscriber of subscribers.filter(({ userId }) => !readerIds.includes(userId))) {
      unsubscribe(subscriber, planId);
      sendMessage([subscriber.socket], { type: 'plan_access_revoked', planId });
    }
    return subscribers.filter(({ planIds }) => planIds.has(planId));
  }

  eventBus.subscribe('plan_changed', async ({ id: planId }) => {
    const subscribers = subscribersByPlanId.get(planId);
    if (subscribers.length === 0) return;
    const record = await findPlanRecord(database, planId);
    const readers = retainReaders(planId, subscribers, listReaderIds(record));
    if (!record) return;
    for (const { socket, userId } of readers) {
      sendMessage([socket], { type: 'plan_updated', plan: serializePlan(record, userId) });
    }
  });

  eventBus.subscribe('fixes_added', async ({ id: planId, afterId, fixCount }) => {
    const subscribers = subscribersByPlanId.get(planId);
    if (subscribers.length === 0) return;
    const [fixes, readerIds] = await Promise.all([
      findFixes(planId, afterId, fixCount),
      findReaderIds(planId),
    ]);
    const sockets = retainReaders(planId, subscribers, readerIds).map(({ socket }) => socket);
    sendMessage(sockets, { type: 'fixes_added', planId, fixes });
  });

  return {
    async subscribe(subscriber, planId) {
      assertIsReader(await findReaderIds(planId), subscriber.userId);
      subscribersByPlanId.add(planId, subscriber);
      subscriber.planIds.add(planId);
    },
    unsubscribe,
  };
}
