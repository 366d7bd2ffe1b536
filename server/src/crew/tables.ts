import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { users } from '../accounts/tables';
import { savedRecordColumns } from '../savedRecords/savedRecordColumns';

export const crewMembers = pgTable(
  'crew_members',
  {
    ...savedRecordColumns,
    name: text().notNull(),
    phone: text(),
    email: text(),
    emergencyContact: text(),
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
  },
  (table) => [index().on(table.ownerId), index().on(table.userId)],
);

const { id, name, phone, email, emergencyContact, userId } = crewMembers;

/** Selects a `CrewMember`. */
export const crewMemberColumns = { id, name, phone, email, emergencyContact, userId };
