import { randomUUID } from 'node:crypto';

import { and, eq } from 'drizzle-orm';
import PgBoss from 'pg-boss';
import type { Logger } from 'pino';

import { runTransaction, type Database, type Transaction } from '../database/connection';
import type { Mail } from './mailSender';
import { pendingMails } from './tables';

const QUEUE_NAME = 'mail';
const MINUTES_IN_TEN_YEARS = 10 * 365 * 24 * 60;
const POSTPONEMENT_SECONDS = 2;

export type MailJob = PgBoss.Job<{ planId: string; mail: Mail }>;

export interface MailQueue {
  /** Adds one job per mail. The jobs exist only if `transaction` commits. */
  enqueueMails(transaction: Transaction, planId: string, mails: Mail[]): Promise<void>;
  claimJobs(maxCount: number): Promise<MailJob[]>;
  /** Returns whether an earlier e-mail to the same recipient about the same plan is unsent. */
  hasEarlierJob(job: MailJob): Promise<boolean>;
  /** Returns `job` to the queue for `POSTPONEMENT_SECONDS`. */
  postponeJob(job: MailJob): Promise<void>;
  /** Returns `job` to the queue for the retry delay. */
  failJob(job: MailJob): Promise<void>;
  removeJob(job: MailJob): Promise<void>;
  stop(): Promise<void>;
}

function toConnectionOptions({ $client }: Database | Transaction): PgBoss.ConnectionOptions {
  return { db: { executeSql: (text, values) => $client.query(text, values) } };
}

/** Creates or upgrades pg-boss's schema, and creates the queue. */
export async function installMailQueue(database: Database): Promise<void> {
  const boss = new PgBoss({ ...toConnectionOptions(database), supervise: false, schedule: false });
  await boss.start();
  await boss.createQueue(QUEUE_NAME, {
    name: QUEUE_NAME,
    retryDelay: 60,
    // pg-boss has no setting for unlimited retries.
    retryLimit: MINUTES_IN_TEN_YEARS,
    retentionMinutes: MINUTES_IN_TEN_YEARS,
    // A job that a crashed instance had claimed returns to the queue after this time.
    expireInSeconds: 60,
  });
  await boss.stop({ graceful: false });
}

export async function startMailQueue(database: Database, logger: Logger): Promise<MailQueue> {
  const boss = new PgBoss({
    ...toConnectionOptions(database),
    migrate: false,
    schedule: false,
    maintenanceIntervalSeconds: 30,
  });
  boss.on('error', (error) => logger.error({ error }, 'Mail queue maintenance failed'));
  await boss.start().catch((cause) => {
    throw new Error('The database is not migrated. Run `npm run db:migrate`.', { cause });
  });

  return {
    async enqueueMails(transaction, planId, mails) {
      if (mails.length === 0) return;
      const jobs = mails.map((mail) => {
        const id = randomUUID();
        const messageId = `<${id}@dueback.invalid>`;
        return { id, name: QUEUE_NAME, data: { planId, mail: { ...mail, messageId } } };
      });
      await transaction
        .insert(pendingMails)
        .values(jobs.map(({ id, data }) => ({ jobId: id, planId, recipient: data.mail.to })));
      await boss.insert(jobs, toConnectionOptions(transaction));
    },

    claimJobs: (maxCount) => boss.fetch(QUEUE_NAME, { batchSize: maxCount }),

    async hasEarlierJob({ id, data }) {
      const [earliest] = await database
        .select({ jobId: pendingMails.jobId })
        .from(pendingMails)
        .where(and(eq(pendingMails.planId, data.planId), eq(pendingMails.recipient, data.mail.to)))
        .orderBy(pendingMails.sequence)
        .limit(1);
      return earliest !== undefined && earliest.jobId !== id;
    },

    postponeJob: ({ id, name, data }) =>
      runTransaction(database, async (transaction) => {
        const options = toConnectionOptions(transaction);
        await boss.deleteJob(name, id, options);
        await boss.send(name, data, { ...options, id, startAfter: POSTPONEMENT_SECONDS });
      }),

    failJob: ({ id, name }) => boss.fail(name, id),

    // Deleting instead of completing keeps positions and addresses out of pg-boss's archive.
    removeJob: ({ id, name }) =>
      runTransaction(database, async (transaction) => {
        await boss.deleteJob(name, id, toConnectionOptions(transaction));
        await transaction.delete(pendingMails).where(eq(pendingMails.jobId, id));
      }),

    stop: () => boss.stop({ graceful: false }),
  };
}
