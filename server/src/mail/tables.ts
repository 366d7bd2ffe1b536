import { bigint, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

/**
 * One row per unsent mail job, which orders the e-mails to one recipient about one plan.
 * `planId` has no foreign key, because the e-mail about a deleted account outlives its plan.
 */
export const pendingMails = pgTable(
  'pending_mails',
  {
    jobId: uuid().primaryKey(),
    sequence: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    planId: uuid().notNull(),
    recipient: text().notNull(),
  },
  (table) => [index().on(table.planId, table.recipient, table.sequence)],
);
