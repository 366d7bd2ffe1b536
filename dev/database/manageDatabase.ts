import { randomBytes } from 'node:crypto';
import path from 'node:path';

import { connectDatabase } from '@server/database/connection';
import { migrateDatabase } from '@server/database/migrateDatabase';
import { getRootCause } from '@server/logging';
import { escapeIdentifier, type QueryResultRow } from 'pg';

import { getDatabaseName, getDevelopmentDatabaseUrl, replaceDatabaseName } from './databaseUrl';

export const MIGRATIONS_DIRECTORY = path.join(__dirname, '../../server/migrations');
const UNKNOWN_DATABASE_SQLSTATE = '3D000';

export interface TemporaryDatabase {
  url: string;
  runQuery(text: string, values?: unknown[]): Promise<QueryResultRow[]>;
  drop(): Promise<void>;
}

export async function runQuery(
  databaseUrl: string,
  text: string,
  values?: unknown[],
): Promise<QueryResultRow[]> {
  const { $client: pool } = await connectDatabase(databaseUrl);
  try {
    return (await pool.query(text, values)).rows;
  } finally {
    await pool.end();
  }
}

function quoteDatabaseName(databaseUrl: string): string {
  return escapeIdentifier(getDatabaseName(databaseUrl));
}

async function createDatabase(databaseUrl: string): Promise<void> {
  await runQuery(
    replaceDatabaseName(databaseUrl, 'postgres'),
    `create database ${quoteDatabaseName(databaseUrl)}`,
  );
}

/** Creates the database if it does not exist, and migrates it. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  try {
    await runQuery(databaseUrl, 'select 1');
  } catch (error) {
    if (getRootCause(error).code !== UNKNOWN_DATABASE_SQLSTATE) throw error;
    await createDatabase(databaseUrl);
  }
  await migrateDatabase(databaseUrl, MIGRATIONS_DIRECTORY);
}

/** Creates an unmigrated database with a random name on the development database's server. */
export async function createEmptyDatabase(): Promise<TemporaryDatabase> {
  const url = replaceDatabaseName(
    getDevelopmentDatabaseUrl(),
    `dueback_test_${randomBytes(8).toString('hex')}`,
  );
  await createDatabase(url);
  return {
    url,
    runQuery: (text, values) => runQuery(url, text, values),
    async drop() {
      await runQuery(
        replaceDatabaseName(url, 'postgres'),
        `drop database ${quoteDatabaseName(url)} with (force)`,
      );
    },
  };
}

export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const database = await createEmptyDatabase();
  await migrateDatabase(database.url, MIGRATIONS_DIRECTORY);
  return database;
}
