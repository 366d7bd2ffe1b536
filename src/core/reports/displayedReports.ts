import type { Area } from '../live/messages';
import { MINUTE_MS } from '../time/time';
import { RuleError } from '../validation/RuleError';
import { buildReport } from './buildReport';
import type { Report, ReportType, VoteKind } from './report';
import { getExpiryTime, isExpired, isInArea } from './reportRules';
import type { ReportInput } from './reportSchema';

const NEW_REPORT_AGE_MS = 5 * MINUTE_MS;

export interface DisplayedReport extends Report {
  /** True while the report exists only in this phone's upload queue. */
  isUnsent: boolean;
}

/**
 * The expected result of a vote or a deletion that the server has not answered. It replaces the
 * fetched report, which counts the vote already when the live event precedes the response.
 */
export type PendingChange = Report | 'deleted';

export interface ReportSources {
  fetchedReports: Report[];
  unsentItems: { id: string; input: ReportInput }[];
  pendingChangesById: Partial<Record<string, PendingChange>>;
  area: Area | null;
}

/** The author must see a report after Submit, so a new one is exempt from radius and clustering. */
export function isNewOwnReport(report: Report, now: number): boolean {
  return report.isOwn && now - Date.parse(report.createdAt) < NEW_REPORT_AGE_MS;
}

/** Returns the report that the server would store at `now`, or the error that it would answer. */
export function previewQueuedReport(
  id: string,
  input: ReportInput,
  now: number,
): DisplayedReport | RuleError {
  // A clock correction can move `now` before `observedAt`, which must not invalidate the fix.
  const previewTime = input.observedAt ? Math.max(now, Date.parse(input.observedAt)) : now;
  try {
    return { ...buildReport(id, input, previewTime), isOwn: true, ownVote: null, isUnsent: true };
  } catch (error) {
    if (error instanceof RuleError) return error;
    throw error;
  }
}

export function applyVote(report: Report, kind: VoteKind): Report {
  const confirms = report.confirms + (kind === 'confirm' ? 1 : 0);
  const flags = report.flags + (kind === 'flag' ? 1 : 0);
  const expiresAt = getExpiryTime({ ...report, confirms });
  return { ...report, confirms, flags, expiresAt, ownVote: kind };
}

/** Combines the server's reports with the user's changes that it has not acknowledged. */
export function listDisplayedReports(sources: ReportSources, now: number): DisplayedReport[] {
  const { fetchedReports, unsentItems, pendingChangesById, area } = sources;
  const sentReports = fetchedReports
    .filter((report) => !area || isInArea(report, area) || isNewOwnReport(report, now))
    .flatMap((report) => {
      const change = pendingChangesById[report.id];
      return change === 'deleted' ? [] : [{ ...(change ?? report), isUnsent: false }];
    });
  // A report whose acknowledgement was lost is both queued and fetched.
  const unsentReports = unsentItems
    .filter(({ id }) => !fetchedReports.some((report) => report.id === id))
    .map(({ id, input }) => previewQueuedReport(id, input, now))
    .flatMap((preview) => (preview instanceof RuleError ? [] : [preview]));
  return [...sentReports, ...unsentReports].filter((report) => !isExpired(report, now));
}

/** An empty `types` selects every report. */
export function filterByType(reports: DisplayedReport[], types: ReportType[]): DisplayedReport[] {
  return types.length === 0 ? reports : reports.filter(({ type }) => types.includes(type));
}
