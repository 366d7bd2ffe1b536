import { getDistanceNm } from '../geo/distance';
import type { Position } from '../geo/position';
import type { Area } from '../live/messages';
import { HOUR_MS, SECOND_MS, toIsoTime, type IsoTime } from '../time/time';
import type { PublicReport, ReportType } from './report';

export const MAX_REPORTS_PER_HOUR = 20;
export const MAX_REPORT_RADIUS_NM = 50;
export const MAX_PIN_DISTANCE_NM = 25;
const MAX_REPORTER_FIX_AGE_MS = 60 * SECOND_MS;
export const MAX_REPORTER_FIX_ACCURACY_M = 100;

const MAX_LIFETIME_HOURS = 12;
const LIFETIME_HOURS: Record<ReportType, number> = {
  wave: 3,
  weather: 3,
  debris: 6,
  wildlife: 6,
  coast_guard: 6,
};

export interface ReporterFix extends Position {
  accuracyM: number | null;
  recordedAt: IsoTime;
}

export function getExpiryTime(
  report: Pick<PublicReport, 'type' | 'createdAt' | 'confirms'>,
): IsoTime {
  const hours = Math.min(MAX_LIFETIME_HOURS, LIFETIME_HOURS[report.type] + report.confirms);
  return toIsoTime(Date.parse(report.createdAt) + hours * HOUR_MS);
}

export function isExpired({ expiresAt }: Pick<PublicReport, 'expiresAt'>, now: number): boolean {
  return Date.parse(expiresAt) <= now;
}

export function isHidden({ confirms, flags }: Pick<PublicReport, 'confirms' | 'flags'>): boolean {
  return flags >= 3 && flags > confirms;
}

/** Returns why `fix` cannot place an at-position report observed at `observedAt`, or null. */
export function findFixProblem(
  fix: ReporterFix,
  observedAt: number,
): 'old_fix' | 'poor_accuracy' | null {
  if (Math.abs(observedAt - Date.parse(fix.recordedAt)) > MAX_REPORTER_FIX_AGE_MS) return 'old_fix';
  const { accuracyM } = fix;
  const isAccurate =
    accuracyM !== null && accuracyM >= 0 && accuracyM <= MAX_REPORTER_FIX_ACCURACY_M;
  return isAccurate ? null : 'poor_accuracy';
}

export function isPinInRange(pin: Position, reporterPosition: Position): boolean {
  return getDistanceNm(pin, reporterPosition) <= MAX_PIN_DISTANCE_NM;
}

export function isInArea(position: Position, area: Area): boolean {
  return getDistanceNm(area, position) <= area.radiusNm;
}
