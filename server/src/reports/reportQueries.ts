import { sortByDistance } from '@core/geo/distance';
import type { Area } from '@core/live/messages';
import type { Report } from '@core/reports/report';
import { isInArea } from '@core/reports/reportRules';
import { toIsoTime } from '@core/time/time';
import { and, eq, gt, inArray, not, sql, type SQL } from 'drizzle-orm';

import type { Queryable } from '../database/connection';
import { HttpError } from '../http/HttpError';
import { listCellIds } from './gridCells';
import { publicReportColumns, reports, reportVotes } from './tables';

const MAX_NEARBY_REPORT_COUNT = 500;

function isVisible(now: number): SQL | undefined {
  return and(gt(reports.expiresAt, toIsoTime(now)), not(reports.hidden));
}

export function createReportGoneError(): HttpError {
  return new HttpError(404, 'not_found', 'This report has expired or been removed');
}

/** Loads the reports that match `condition`, as `readerId` sees them. */
export function findReports(
  database: Queryable,
  readerId: string,
  condition: SQL | undefined,
): Promise<Report[]> {
  return database
    .select({
      ...publicReportColumns,
      isOwn: sql<boolean>`${reports.authorId} = ${readerId}`,
      ownVote: reportVotes.kind,
    })
    .from(reports)
    .leftJoin(
      reportVotes,
      and(eq(reportVotes.reportId, reports.id), eq(reportVotes.userId, readerId)),
    )
    .where(condition);
}

/** Throws 404 when the report does not exist, is hidden or has expired. */
export async function readVisibleReport(
  database: Queryable,
  readerId: string,
  reportId: string,
  now: number,
): Promise<Report> {
  const [report] = await findReports(
    database,
    readerId,
    and(eq(reports.id, reportId), isVisible(now)),
  );
  if (!report) throw createReportGoneError();
  return report;
}

export async function findNearbyReports(
  database: Queryable,
  readerId: string,
  area: Area,
  now: number,
): Promise<Report[]> {
  const isCandidate = and(inArray(reports.cellId, listCellIds(area)), isVisible(now));
  const candidates = await findReports(database, readerId, isCandidate);
  const reportsInArea = candidates.filter((report) => isInArea(report, area));
  return sortByDistance(reportsInArea, area).slice(0, MAX_NEARBY_REPORT_COUNT);
}
