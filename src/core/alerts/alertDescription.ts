import { formatTimeInSentence } from '../format/times';
import { hasStarted, type AlertSeverity, type WeatherAlert } from './alert';
import type { AlertStatus, AvailableAlerts } from './alertStatus';

export const SEVERITY_LABELS: Record<AlertSeverity, string> = {
  Extreme: 'Rated extreme',
  Severe: 'Rated severe',
  Moderate: 'Rated moderate',
  Minor: 'Rated minor',
  Unknown: 'Not rated',
};

export interface AlertSummary {
  title: string;
  detail?: string;
}

const FIXED_SUMMARIES: Record<Exclude<AlertStatus['kind'], 'available'>, AlertSummary> = {
  no_position: { title: 'Alerts need a position', detail: 'Move the chart to your area' },
  loading: { title: 'Checking for alerts…' },
  unavailable: { title: 'Alerts unavailable' },
  outside_coverage: { title: 'Outside alert coverage' },
};

function describePeriod(alert: WeatherAlert, now: number): string {
  return hasStarted(alert, now)
    ? `Until ${formatTimeInSentence(alert.endsAt, now)}`
    : `From ${formatTimeInSentence(alert.startsAt, now)}`;
}

function summarizeAvailableAlerts(alerts: AvailableAlerts, now: number): AlertSummary {
  const [mostSevere] = alerts.items;
  if (alerts.isStale) {
    const lastCheck =
      alerts.distanceNm === null ? formatTimeInSentence(alerts.fetchedAt, now) : 'elsewhere';
    const detail = `Stale · checked ${lastCheck}`;
    return { title: mostSevere?.event ?? 'Alerts not up to date', detail };
  }
  if (mostSevere) return { title: mostSevere.event, detail: describePeriod(mostSevere, now) };
  return {
    title: 'No active alerts',
    detail: alerts.isOffshore ? 'May omit offshore warnings' : undefined,
  };
}

export function summarizeAlerts(status: AlertStatus, now: number): AlertSummary {
  return status.kind === 'available'
    ? summarizeAvailableAlerts(status, now)
    : FIXED_SUMMARIES[status.kind];
}
