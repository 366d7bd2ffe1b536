import PgBoss from 'pg-boss';

import type { TemporaryDatabase } from '../database/manageDatabase';
import { waitUntil } from './waitUntil';

/** Resolves when every queued e-mail is delivered, so that a test can assert an absence. */
export function waitForEmptyMailQueue(database: TemporaryDatabase): Promise<void> {
  return waitUntil(async () => {
    const { length: jobCount } = await database.runQuery('select from pending_mails');
    if (jobCount > 0) throw new Error(`${jobCount} mail jobs are pending`);
  });
}

/**
 * Waits until a delivery to `email` has failed, then moves its retry one minute earlier.
 * pg-boss reads PostgreSQL's clock, so the fake clock cannot do this.
 */
export function skipRetryDelay(database: TemporaryDatabase, email: string): Promise<void> {
  return waitUntil(async () => {
    const jobs = await database.runQuery(
      `update pgboss.job set start_after = start_after - interval '1 minute'
       where state = 'retry' and start_after > now() and data -> 'mail' ->> 'to' = $1
       returning id`,
      [email],
    );
    if (jobs.length === 0) throw new Error(`No mail job for ${email} is waiting for a retry`);
  });
}

/** Makes every claim one minute older, and runs the maintenance that a server runs every 30 s. */
export async function expireClaimedJobs(database: TemporaryDatabase): Promise<void> {
  await database.runQuery(`update pgboss.job set started_on = started_on - interval '1 minute'`);
  const boss = new PgBoss({
    connectionString: database.url,
    migrate: false,
    supervise: false,
    schedule: false,
  });
  await boss.start();
  await boss.maintain();
  await boss.stop({ graceful: false });
}
