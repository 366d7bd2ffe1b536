import { getDistanceNm } from '../geo/distance';
import type { Position } from '../geo/position';
import type { Area } from '../live/messages';
import { MINUTE_MS } from '../time/time';
import { buildReport } from './buildReport';
import type { Report, ReportType, VoteKind } from './report';
import { getExpiryTime, isExpired } from './reportRules';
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

export function isInArea(position: Position, area: Area): boolean {
  return getDistanceNm(area, position) <= area.radiusNm;
}

/** The author must see a report after Submit, so a new one is exempt from radius and clustering. */
export function isNewOwnReport(report: Report, now: number): boolean {
  return report.isOwn && now - Date.parse(report.createdAt) < NEW_REPORT_AGE_MS;
}

/** Builds a queued report as of its observation time, so it also builds one that has expired. */
export function buildUnsentReport(id: string, input: ReportInput, now: number): DisplayedReport {
  const observedAt = input.observedAt ? Date.parse(input.observedAt) : now;
  return { ...buildReport(id, input, observedAt), isOwn: true, ownVote: null, isUnsent: true };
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
    .map(({ id, input }) => buildUnsentReport(id, input, now));
  return [...sentReports, ...unsentReports].filter((report) => !isExpired(report, now));
}

/** An empty `types` selects every report. */
export function filterByType(reports: DisplayedReport[], types: ReportType[]): DisplayedReport[] {
  return types.length === 0 ? reports : reports.filter(({ type }) => types.includes(type));
}

export function sortByDistance<Item extends Position>(items: Item[], origin: Position): Item[] {
  return items
    .map((item) => ({ item, distanceNm: getDistanceNm(origin, item) }))
    .sort((first, second) => first.distanceNm - second.distanceNm)
    .map(({ item }) => item);
}
