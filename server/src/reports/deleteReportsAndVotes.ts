import { isExpired } from '@core/reports/reportRules';
import { eq, inArray, type SQL } from 'drizzle-orm';

import type { ServerContext } from '../context';
import type { Transaction } from '../database/connection';
import { reports, reportVotes } from './tables';
import { recountVotes } from './votes';

/** Deletes the reports that match `condition`, and removes their pins from subscribers' charts. */
export async function deleteReports(
  { eventBus, clock }: ServerContext,
  transaction: Transaction,
  condition: SQL,
): Promise<void> {
  const deletedReports = await transaction
    .delete(reports)
    .where(condition)
    .returning({ id: reports.id, cellId: reports.cellId, expiresAt: reports.expiresAt });
  const now = clock.getTime();
  for (const { id, cellId } of deletedReports.filter((report) => !isExpired(report, now))) {
    await eventBus.publishOnCommit(transaction, { type: 'report_changed', id, cellId });
  }
}

/** Deletes the user's reports and votes, and recounts the reports that they voted on. */
export async function deleteReportsAndVotes(
  context: ServerContext,
  transaction: Transaction,
  userId: string,
): Promise<void> {
  const isOwnVote = eq(reportVotes.userId, userId);
  const isOwnReport = eq(reports.authorId, userId);
  const affectedReportIds = transaction
    .select({ id: reportVotes.reportId })
    .from(reportVotes)
    .where(isOwnVote)
    .unionAll(transaction.select({ id: reports.id }).from(reports).where(isOwnReport));
  // One ordered lock prevents a deadlock between users who voted on each other's reports.
  const affectedReports = await transaction
    .select()
    .from(reports)
    .where(inArray(reports.id, affectedReportIds))
    .orderBy(reports.id)
    .for('update');
  await transaction.delete(reportVotes).where(isOwnVote);
  for (const report of affectedReports.filter(({ authorId }) => authorId !== userId)) {
    await recountVotes(context, transaction, report);
  }
  await deleteReports(context, transaction, isOwnReport);
}
