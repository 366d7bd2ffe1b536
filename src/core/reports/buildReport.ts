import type { Position } from '../geo/position';
import { clampToNow } from '../time/time';
import { RuleError } from '../validation/RuleError';
import type { PublicReport } from './report';
import { findFixProblem, getExpiryTime, isExpired, isPinInRange } from './reportRules';
import type { ReportInput } from './reportSchema';

const ERROR_MESSAGES = {
  no_fix: 'A report at your position needs a GPS fix. Pin it on the chart instead.',
  old_fix: 'Your GPS fix is more than 60 seconds old. Pin the report on the chart instead.',
  poor_accuracy: 'Your GPS fix is not accurate to 100 m. Pin the report on the chart instead.',
  pin_too_far: 'A pinned report must be within 25 nm of your position',
  report_expired: 'This report expired before it could be sent',
};

function createReportError(code: keyof typeof ERROR_MESSAGES): RuleError {
  return new RuleError('invalid', code, ERROR_MESSAGES[code]);
}

function resolvePosition(input: ReportInput, observedAt: number): Position {
  const { reporterFix } = input;
  if (input.mode === 'pinned') {
    if (reporterFix && !isPinInRange(input, reporterFix)) throw createReportError('pin_too_far');
    return input;
  }
  if (!reporterFix) throw createReportError('no_fix');
  const problem = findFixProblem(reporterFix, observedAt);
  if (problem) throw createReportError(problem);
  return reporterFix;
}

/** Builds the report that `input` creates, or throws a `RuleError`. It omits `reporterFix`. */
export function buildReport(id: string, input: ReportInput, now: number): PublicReport {
  const { type, mode, note, reporterFix } = input;
  const createdAt = clampToNow(input.observedAt, now);
  const expiresAt = getExpiryTime({ type, createdAt, confirms: 0 });
  if (isExpired({ expiresAt }, now)) throw createReportError('report_expired');
  const { lat, lon } = resolvePosition(input, Date.parse(createdAt));
  return {
    id,
    type,
    mode,
    lat,
    lon,
    gpsAccuracyM: mode === 'at_position' ? (reporterFix?.accuracyM ?? null) : null,
    waveFt: type === 'wave' ? input.waveFt : null,
    weather: type === 'weather' ? input.weather : null,
    note,
    confirms: 0,
    flags: 0,
    createdAt,
    expiresAt,
    isUnverified: !reporterFix,
  };
}
