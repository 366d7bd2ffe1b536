import type { NotificationKind } from '@core/notifications/planNotification';
import { wasFiled } from '@core/plans/plan';

import type { ServerContext } from '../context';
import type { Transaction } from '../database/connection';
import type { PlanRecord } from '../plans/planRecords';
import {
  buildNotStartedMessage,
  buildOverdueMessage,
  renderMailText,
  type FollowerMessage,
} from './followerMessages';

/** Sends an alert or an all-clear through the push gateway. */
export async function pushToFollowers(
  { pushGateway }: ServerContext,
  transaction: Transaction,
  { plan, followers }: PlanRecord,
  kind: NotificationKind,
  message: FollowerMessage,
): Promise<void> {
  const userIds = followers.map(({ userId }) => userId);
  const details = { planId: plan.id, kind, mailText: renderMailText(message), transaction };
  await pushGateway.send(userIds, message.title, message.summary, details);
}

/** Sends `record.followers` the alert for a plan that is past its deadline. */
export async function sendAlert(
  context: ServerContext,
  transaction: Transaction,
  record: PlanRecord,
): Promise<void> {
  const { plan } = record;
  if (!wasFiled(plan)) return;
  const now = context.clock.getTime();
  if (plan.startedAt === null) {
    await pushToFollowers(
      context,
      transaction,
      record,
      'not_started',
      buildNotStartedMessage(plan, now),
    );
  } else {
    await pushToFollowers(context, transaction, record, 'overdue', buildOverdueMessage(plan, now));
  }
}

/** Queues an ordinary e-mail to each follower. */
export async function mailFollowers(
  { mailQueue }: ServerContext,
  transaction: Transaction,
  { plan, followers }: PlanRecord,
  message: FollowerMessage,
): Promise<void> {
  const content = { subject: message.title, text: renderMailText(message) };
  const mails = followers.map(({ email }) => ({ to: email, ...content }));
  await mailQueue.enqueueMails(transaction, plan.id, mails);
}
