import { MINUTE_MS, type IsoTime } from '../time/time';

export const ALERT_MAX_AGE_MS = 10 * MINUTE_MS;

/** Most severe first. */
export const ALERT_SEVERITIES = ['Extreme', 'Severe', 'Moderate', 'Minor', 'Unknown'] as const;
export type AlertSeverity = (typeof ALERT_SEVERITIES)[number];

export interface WeatherAlert {
  id: string;
  event: string;
  severity: AlertSeverity;
  headline: string | null;
  description: string;
  instruction: string | null;
  areaDescription: string;
  /** The start of the hazard, which can be in the future. */
  startsAt: IsoTime;
  endsAt: IsoTime;
}

/** The body of `GET /alerts`. */
export interface AlertList {
  items: WeatherAlert[];
  isInCoverageArea: boolean;
  /** True near an offshore zone, whose warnings the provider may omit. */
  isOffshore: boolean;
  fetchedAt: IsoTime;
  /** True when a provider request failed, so `items` can be out of date or incomplete. */
  isStale: boolean;
}

export function hasStarted(alert: WeatherAlert, now: number): boolean {
  return Date.parse(alert.startsAt) <= now;
}

export function hasEnded(alert: WeatherAlert, now: number): boolean {
  return Date.parse(alert.endsAt) <= now;
}

/** Every warning counts, because the provider rates a Gale Warning only `Moderate`. */
export function isDangerous({ severity, event }: WeatherAlert): boolean {
  return severity === 'Extreme' || severity === 'Severe' || /\bWarning\b/.test(event);
}

function compareAlerts(first: WeatherAlert, second: WeatherAlert): number {
  return (
    ALERT_SEVERITIES.indexOf(first.severity) - ALERT_SEVERITIES.indexOf(second.severity) ||
    Number(isDangerous(second)) - Number(isDangerous(first)) ||
    Date.parse(first.startsAt) - Date.parse(second.startsAt)
  );
}

/** Returns the `alerts` that have not ended, once per id, most severe first. */
export function listActiveAlerts(alerts: readonly WeatherAlert[], now: number): WeatherAlert[] {
  const alertsById = new Map(alerts.map((alert) => [alert.id, alert]));
  return [...alertsById.values()].filter((alert) => !hasEnded(alert, now)).sort(compareAlerts);
}
