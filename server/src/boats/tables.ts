import { char, index, numeric, pgTable, text } from 'drizzle-orm/pg-core';

import { savedRecordColumns } from '../savedRecords/savedRecordColumns';

export const boats = pgTable(
  'boats',
  {
    ...savedRecordColumns,
    name: text().notNull(),
    type: text().notNull(),
    lengthFt: numeric({ mode: 'number' }).notNull(),
    hullColour: text().notNull(),
    registration: text(),
    callSign: text(),
    mmsi: char({ length: 9 }),
  },
  (table) => [index().on(table.ownerId)],
);

const { id, name, type, lengthFt, hullColour, registration, callSign, mmsi } = boats;

/** Selects a `Boat`. */
export const boatColumns = { id, name, type, lengthFt, hullColour, registration, callSign, mmsi };
