import { index, json, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

import { isoTimestamp } from '../database/columns';

export const providerCache = pgTable(
  'provider_cache',
  {
    cacheName: text().notNull(),
    key: text().notNull(),
    /** Not `jsonb`, which rejects NUL and unpaired surrogates in a provider's text. */
    value: json().notNull(),
    fetchedAt: isoTimestamp().notNull(),
    /** After this time the row is not served, even as stale data. */
    expiresAt: isoTimestamp().notNull(),
  },
  (table) => [primaryKey({ columns: [table.cacheName, table.key] }), index().on(table.expiresAt)],
);
