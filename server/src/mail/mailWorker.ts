import type { Infrastructure } from '../context';
import { startRecurringJob, type RecurringJob } from '../jobs/recurringJob';
import type { MailJob } from './mailQueue';
import { isPermanentRejection } from './mailSender';

const POLL_INTERVAL_MS = 500;
const MAX_CONCURRENT_DELIVERY_COUNT = 20;

async function deliverMail(
  { mailQueue, mailSender, logger }: Infrastructure,
  job: MailJob,
): Promise<void> {
  if (await mailQueue.hasEarlierJob(job)) return mailQueue.postponeJob(job);
  try {
    await mailSender.sendMail(job.data.mail);
  } catch (error) {
    const isPermanent = isPermanentRejection(error);
    logger.error({ error, isPermanent, planId: job.data.planId }, 'SMTP delivery failed');
    if (!isPermanent) return mailQueue.failJob(job);
  }
  await mailQueue.removeJob(job);
}

/** Delivers queued mail. Polling does not wait for deliveries, so a slow address delays no other. */
export function startMailWorker(infrastructure: Infrastructure): RecurringJob {
  const { mailQueue, logger } = infrastructure;
  const deliveries = new Set<Promise<unknown>>();
  let isStopping = false;

  function startDelivery(job: MailJob): void {
    const delivery: Promise<unknown> = deliverMail(infrastructure, job)
      .catch((error) => logger.error({ error }, 'Mail job update failed; it retries on expiry'))
      .finally(() => deliveries.delete(delivery));
    deliveries.add(delivery);
  }

  async function startDueDeliveries(): Promise<void> {
    while (!isStopping) {
      if (deliveries.size === MAX_CONCURRENT_DELIVERY_COUNT) await Promise.race(deliveries);
      const jobs = await mailQueue.claimJobs(MAX_CONCURRENT_DELIVERY_COUNT - deliveries.size);
      if (jobs.length === 0) return;
      jobs.forEach(startDelivery);
    }
  }

  const polling = startRecurringJob('Mail polling', POLL_INTERVAL_MS, logger, startDueDeliveries);
  return {
    async stop() {
      isStopping = true;
      await polling.stop();
      await Promise.all(deliveries);
    },
  };
}
