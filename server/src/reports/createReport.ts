import { buildReport } from '@core/reports/buildReport';
import type { Report } from '@core/reports/report';
import { MAX_REPORTS_PER_HOUR } from '@core/reports/reportRules';
import { reportSchema } from '@core/reports/reportSchema';
import { HOUR_MS, toIsoTime } from '@core/time/time';
import { parseInput } from '@core/validation/parseInput';
import { and, eq, lte } from 'drizzle-orm';

import { lockUser } from '../accounts/users';
import type { ServerContext } from '../context';
import { runTransaction, type Transaction } from '../database/connection';
import { createIdConflictError } from '../http/HttpError';
import { createRateLimitError } from '../http/rateLimit';
import { parseNewRecordId } from '../http/requestInput';
import { getCellId } from './gridCells';
import { findReports } from './reportQueries';
import { reportReceipts, reports } from './tables';

/** Counts a report in a sliding hour, in the report's transaction. Throws 429 over the limit. */
async function addReceipt(transaction: Transaction, userId: string, now: number): Promise<void> {
  const belongsToUser = eq(reportReceipts.userId, userId);
  await transaction
    .delete(reportReceipts)
    .where(and(belongsToUser, lte(reportReceipts.receivedAt, toIsoTime(now - HOUR_MS))));
  const receipts = await transaction.select().from(reportReceipts).where(belongsToUser);
  if (receipts.length >= MAX_REPORTS_PER_HOUR) {
    const oldestReceivedAt = Math.min(...receipts.map(({ receivedAt }) => Date.parse(receivedAt)));
    const reason = `You can post at most ${MAX_REPORTS_PER_HOUR} reports an hour`;
    throw createRateLimitError(reason, oldestReceivedAt + HOUR_MS - now);
  }
  await transaction.insert(reportReceipts).values({ userId, receivedAt: toIsoTime(now) });
}

export function createReport(
  { database, eventBus, clock }: ServerContext,
  authorId: string,
  body: unknown,
): Promise<{ report: Report; isCreated: boolean }> {
  const id = parseNewRecordId(body);
  const input = parseInput(reportSchema, body);

  return runTransaction(database, async (transaction) => {
    await lockUser(transaction, authorId);
    const [existing] = await findReports(transaction, authorId, eq(reports.id, id));
    if (existing?.isOwn) return { report: existing, isCreated: false };

    const now = clock.getTime();
    const report = buildReport(id, input, now);
    const cellId = getCellId(report);
    await addReceipt(transaction, authorId, now);
    const { rowCount } = await transaction
      .insert(reports)
      .values({ ...report, authorId, cellId })
      .onConflictDoNothing();
    if (rowCount === 0) throw createIdConflictError();
    await eventBus.publishOnCommit(transaction, { type: 'report_changed', id, cellId });
    return { report: { ...report, isOwn: true, ownVote: null }, isCreated: true };
  });
}
