import type { PublicReport, Report, VoteKind } from '@core/reports/report';
import { getExpiryTime, isHidden } from '@core/reports/reportRules';
import { toIsoTime } from '@core/time/time';
import { and, eq } from 'drizzle-orm';

import { lockUser } from '../accounts/users';
import type { ServerContext } from '../context';
import { runTransaction, type Transaction } from '../database/connection';
import { HttpError } from '../http/HttpError';
import { getCellId } from './gridCells';
import { findReports, readVisibleReport } from './reportQueries';
import { reports, reportVotes } from './tables';

type DerivedFields = Pick<PublicReport, 'confirms' | 'flags' | 'expiresAt'>;

/** Derives the counts, the expiry and the visibility of a locked report from its votes. */
export async function recountVotes(
  { eventBus }: ServerContext,
  transaction: Transaction,
  report: PublicReport,
): Promise<DerivedFields> {
  const { id } = report;
  function countVotes(kind: VoteKind): Promise<number> {
    return transaction.$count(
      reportVotes,
      and(eq(reportVotes.reportId, id), eq(reportVotes.kind, kind)),
    );
  }

  const confirms = await countVotes('confirm');
  const flags = await countVotes('flag');
  const derivedFields = { confirms, flags, expiresAt: getExpiryTime({ ...report, confirms }) };
  await transaction
    .update(reports)
    .set({ ...derivedFields, hidden: isHidden(derivedFields) })
    .where(eq(reports.id, id));
  await eventBus.publishOnCommit(transaction, {
    type: 'report_changed',
    id,
    cellId: getCellId(report),
  });
  return derivedFields;
}

export function castVote(
  context: ServerContext,
  userId: string,
  reportId: string,
  kind: VoteKind,
): Promise<Report> {
  return runTransaction(context.database, async (transaction) => {
    const hasId = eq(reports.id, reportId);
    await lockUser(transaction, userId);
    await transaction.select({ id: reports.id }).from(reports).where(hasId).for('update');
    // A repeated vote succeeds even when its first attempt hid the report.
    const [votedReport] = await findReports(
      transaction,
      userId,
      and(hasId, eq(reportVotes.kind, kind)),
    );
    if (votedReport) return votedReport;

    const now = context.clock.getTime();
    const report = await readVisibleReport(transaction, userId, reportId, now);
    if (report.isOwn) throw new HttpError(403, 'own_report', 'You cannot vote on your own report');
    if (report.ownVote)
      throw new HttpError(409, 'already_voted', 'You have already voted on this report');
    await transaction
      .insert(reportVotes)
      .values({ reportId, userId, kind, createdAt: toIsoTime(now) });
    return { ...report, ...(await recountVotes(context, transaction, report)), ownVote: kind };
  });
}
