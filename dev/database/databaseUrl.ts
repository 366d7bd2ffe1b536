import { userInfo } from 'node:os';

/** Returns `DATABASE_URL`, or the database `dueback` on a local server. */
export function getDevelopmentDatabaseUrl(): string {
  // pg's default user comes from $USER, which can be unset.
  const username = encodeURIComponent(userInfo().username);
  return process.env.DATABASE_URL ?? `postgres://${username}@127.0.0.1:5432/dueback`;
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.toString();
}
