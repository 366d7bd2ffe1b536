import { Client, escapeIdentifier } from 'pg';

import { getDatabaseName, replaceDatabaseName } from '../database/databaseUrl';
import { runQuery, type TemporaryDatabase } from '../database/manageDatabase';
import { waitUntil } from './waitUntil';

export interface TableLock {
  /** Resolves when `queryCount` queries in the database are waiting for any lock. */
  waitForBlockedQueries(queryCount: number): Promise<void>;
  /** Fails each blocked query by terminating its connection. */
  terminateBlockedQueries(): Promise<void>;
  release(): Promise<void>;
}

const BLOCKED_QUERIES = `pg_stat_activity
  where datname = current_database() and backend_type = 'client backend' and wait_event_type = 'Lock'`;

/** Suspends the queries that use `tableName`. Mode `exclusive` still allows plain reads. */
export async function lockTable(
  database: TemporaryDatabase,
  tableName: string,
  mode: 'exclusive' | 'access exclusive' = 'exclusive',
): Promise<TableLock> {
  const client = new Client(database.url);
  await client.connect();
  await client.query(`begin; lock table ${tableName} in ${mode} mode`);
  return {
    waitForBlockedQueries: (queryCount) =>
      waitUntil(async () => {
        const { length } = await database.runQuery(`select from ${BLOCKED_QUERIES}`);
        if (length < queryCount) throw new Error(`${length} of ${queryCount} queries are blocked`);
      }),
    async terminateBlockedQueries() {
      await database.runQuery(`select pg_terminate_backend(pid) from ${BLOCKED_QUERIES}`);
    },
    release: () => client.end(),
  };
}

/** Drops and refuses every connection to `database`, until the returned function is called. */
export async function startDatabaseOutage({
  url,
}: TemporaryDatabase): Promise<() => Promise<unknown>> {
  const databaseName = getDatabaseName(url);
  const maintenanceUrl = replaceDatabaseName(url, 'postgres');
  const alterStatement = `alter database ${escapeIdentifier(databaseName)} allow_connections`;
  await runQuery(maintenanceUrl, `${alterStatement} false`);
  await runQuery(
    maintenanceUrl,
    `select pg_terminate_backend(pid, 10000) from pg_stat_activity
     where datname = $1 and backend_type = 'client backend'`,
    [databaseName],
  );
  return () => runQuery(maintenanceUrl, `${alterStatement} true`);
}
