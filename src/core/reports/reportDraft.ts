import type { Position } from '../geo/position';
import { toIsoTime, type IsoTime } from '../time/time';
import { parseInput } from '../validation/parseInput';
import type { ReportMode, ReportType, WeatherCondition } from './report';
import { findFixProblem, isPinInRange, type ReporterFix } from './reportRules';
import { reportSchema, type ReportInput } from './reportSchema';

export type PositionProblem = 'permission_off' | 'no_fix' | 'old_fix' | 'poor_accuracy';

/** The time and position of a new report, captured when the user starts it. */
export interface ReportDraft {
  observedAt: IsoTime;
  /** Null when the fix is absent or old, because an old fix cannot verify a pin. */
  fix: ReporterFix | null;
  /** Why `at_position` is unavailable. */
  positionProblem: PositionProblem | null;
  mode: ReportMode;
  pin: Position | null;
}

export interface ReportValues {
  type: ReportType;
  waveFt: number | null;
  weather: WeatherCondition | null;
  note: string;
}

interface DraftOptions {
  fix: ReporterFix | null;
  hasPermission: boolean;
  pin?: Position;
}

function findPositionProblem(
  { fix, hasPermission }: DraftOptions,
  now: number,
): PositionProblem | null {
  if (!hasPermission) return 'permission_off';
  return fix ? findFixProblem(fix, now) : 'no_fix';
}

export function createReportDraft(options: DraftOptions, now: number): ReportDraft {
  const { fix, pin = null } = options;
  const positionProblem = findPositionProblem(options, now);
  const isFixCurrent = positionProblem === null || positionProblem === 'poor_accuracy';
  return {
    observedAt: toIsoTime(now),
    fix: isFixCurrent ? fix : null,
    positionProblem,
    mode: pin || positionProblem ? 'pinned' : 'at_position',
    pin,
  };
}

export function findPinProblem({
  pin,
  fix,
}: Pick<ReportDraft, 'pin' | 'fix'>): 'no_pin' | 'pin_too_far' | null {
  if (!pin) return 'no_pin';
  return fix && !isPinInRange(pin, fix) ? 'pin_too_far' : null;
}

export function getDraftPosition({ mode, pin, fix }: ReportDraft): Position | null {
  return mode === 'pinned' ? pin : fix;
}

/** Throws a `RuleError` when a value that the type requires is missing. */
export function buildDraftInput(draft: ReportDraft, values: ReportValues): ReportInput {
  const { mode, observedAt, fix } = draft;
  const position = getDraftPosition(draft);
  return parseInput(reportSchema, {
    ...values,
    mode,
    lat: position?.lat,
    lon: position?.lon,
    observedAt,
    reporterFix: fix,
  });
}
