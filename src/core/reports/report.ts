import type { Position } from '../geo/position';
import type { IsoTime } from '../time/time';

export const REPORT_TYPES = ['wave', 'weather', 'debris', 'wildlife', 'coast_guard'] as const;
export const REPORT_MODES = ['at_position', 'pinned'] as const;
export const WEATHER_CONDITIONS = ['calm', 'rain', 'fog', 'squall', 'thunderstorm'] as const;
export const VOTE_KINDS = ['confirm', 'flag'] as const;

export type ReportType = (typeof REPORT_TYPES)[number];
export type ReportMode = (typeof REPORT_MODES)[number];
export type WeatherCondition = (typeof WEATHER_CONDITIONS)[number];
export type VoteKind = (typeof VOTE_KINDS)[number];

/** The fields of a report that are the same for every reader. */
export interface PublicReport extends Position {
  id: string;
  type: ReportType;
  mode: ReportMode;
  gpsAccuracyM: number | null;
  waveFt: number | null;
  weather: WeatherCondition | null;
  note: string | null;
  confirms: number;
  flags: number;
  createdAt: IsoTime;
  expiresAt: IsoTime;
  isUnverified: boolean;
}

export interface Report extends PublicReport {
  isOwn: boolean;
  ownVote: VoteKind | null;
}
