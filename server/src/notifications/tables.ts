import { NOTIFICATION_KINDS } from '@core/notifications/planNotification';
import { bigint, index, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { users } from '../accounts/tables';
import { isoTimestamp } from '../database/columns';
import { floatPlans } from '../plans/tables';

export const notificationKindEnum = pgEnum('notification_kind', NOTIFICATION_KINDS);

export const notifications = pgTable(
  'notifications',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    planId: uuid()
      .notNull()
      .references(() => floatPlans.id, { onDelete: 'cascade' }),
    kind: notificationKindEnum().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    createdAt: isoTimestamp().notNull(),
  },
  (table) => [index().on(table.userId, table.id), index().on(table.planId)],
);

const { id, planId, kind, title, body, createdAt } = notifications;

/** Selects a `PlanNotification`. */
export const notificationColumns = { id, planId, kind, title, body, createdAt };
