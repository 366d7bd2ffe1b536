import type { NotificationKind, PlanNotification } from '@core/notifications/planNotification';
import { toIsoTime } from '@core/time/time';
import { eq, inArray } from 'drizzle-orm';

import { users } from '../accounts/tables';
import type { Infrastructure } from '../context';
import type { Transaction } from '../database/connection';
import { MultiMap } from '../live/MultiMap';
import { notificationColumns, notifications } from './tables';

export type PushTarget = (notification: PlanNotification) => void;

export interface PushDetails {
  planId: string;
  kind: NotificationKind;
  mailText: string;
  /** The transaction of the status change. The push takes effect when it commits. */
  transaction: Transaction;
}

export interface PushGateway {
  /** Adds a signed-in device as a delivery target, and returns a function that removes it. */
  register(userId: string, target: PushTarget): () => void;
  send(userIds: string[], title: string, body: string, details: PushDetails): Promise<void>;
}

/** Creates the gateway that stores a notification, delivers it to open sockets and e-mails it. */
export function createPushGateway({
  database,
  eventBus,
  mailQueue,
  clock,
}: Infrastructure): PushGateway {
  const targetsByUserId = new MultiMap<PushTarget>();

  eventBus.subscribe('notification_created', async ({ id: userId, notificationId }) => {
    if (!targetsByUserId.has(userId)) return;
    const [notification] = await database
      .select(notificationColumns)
      .from(notifications)
      .where(eq(notifications.id, notificationId));
    if (notification) targetsByUserId.get(userId).forEach((deliver) => deliver(notification));
  });

  return {
    register(userId, target) {
      targetsByUserId.add(userId, target);
      return () => targetsByUserId.delete(userId, target);
    },

    async send(userIds, title, body, { planId, kind, mailText, transaction }) {
      // The locks make each user's notification ids commit in ascending order, for `afterId`.
      const recipients = await transaction
        .select({ userId: users.id, email: users.email })
        .from(users)
        .where(inArray(users.id, userIds))
        .orderBy(users.id)
        .for('no key update');
      if (recipients.length === 0) return;

      const createdAt = toIsoTime(clock.getTime());
      const rows = await transaction
        .insert(notifications)
        .values(recipients.map(({ userId }) => ({ userId, planId, kind, title, body, createdAt })))
        .returning({ id: notifications.userId, notificationId: notifications.id });
      for (const row of rows) {
        await eventBus.publishOnCommit(transaction, { type: 'notification_created', ...row });
      }
      const mails = recipients.map(({ email }) => ({ to: email, subject: title, text: mailText }));
      await mailQueue.enqueueMails(transaction, planId, mails);
    },
  };
}
