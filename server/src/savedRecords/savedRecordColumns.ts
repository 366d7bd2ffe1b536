import { uuid } from 'drizzle-orm/pg-core';

import { users } from '../accounts/tables';
import { isoTimestamp } from '../database/columns';

/** The columns that boats, crew members and routes have in common. */
export const savedRecordColumns = {
  id: uuid().primaryKey(),
  ownerId: uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
  createdAt: isoTimestamp().notNull(),
  updatedAt: isoTimestamp().notNull(),
};
