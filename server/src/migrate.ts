import path from 'node:path';

import { databaseConfigSchema, readConfig } from './config';
import { migrateDatabase } from './database/migrateDatabase';
import { exitWithError } from './logging';

async function runMigrations(): Promise<void> {
  const { DATABASE_URL } = readConfig(databaseConfigSchema, process.env);
  await migrateDatabase(DATABASE_URL, path.join(__dirname, '../migrations'));
  console.log('The database is up to date.');
}

runMigrations().catch(exitWithError);
