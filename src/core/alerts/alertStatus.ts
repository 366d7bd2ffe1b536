import { getDistanceNm } from '../geo/distance';
import type { Position } from '../geo/position';
import { MINUTE_MS } from '../time/time';
import { ALERT_MAX_AGE_MS, listActiveAlerts, type AlertList } from './alert';

const REFRESH_DISTANCE_NM = 0.5;
/** The stale limits exceed the refresh limits, so a routine refresh shows no stale label. */
const STALE_DISTANCE_NM = 2;
const STALE_AGE_MS = ALERT_MAX_AGE_MS + MINUTE_MS;
/** Alerts that were fetched farther away than this are not shown. */
const MAX_DISTANCE_NM = 25;

export interface LocatedAlerts extends AlertList {
  /** The position for which the alerts were fetched. */
  position: Position;
}

export interface AvailableAlerts extends AlertList {
  kind: 'available';
  /** How far from the focus the alerts were fetched, or null when that is negligible. */
  distanceNm: number | null;
}

export type AlertStatus =
  AvailableAlerts | { kind: 'no_position' | 'loading' | 'unavailable' | 'outside_coverage' };

interface AlertStatusInput {
  alerts: LocatedAlerts | null;
  focus: Position | null;
  hasFetchFailed: boolean;
  now: number;
}

/** The age counts from the server's fetch, so the server's cache adds no delay to the phone's. */
export function isAlertRefreshDue(alerts: LocatedAlerts, focus: Position, now: number): boolean {
  return (
    alerts.isStale ||
    now - Date.parse(alerts.fetchedAt) >= ALERT_MAX_AGE_MS ||
    getDistanceNm(alerts.position, focus) >= REFRESH_DISTANCE_NM
  );
}

/** A stale `next` can be incomplete, so it does not remove the alerts of a nearby `previous`. */
export function applyAlertResponse(
  previous: LocatedAlerts | null,
  next: LocatedAlerts,
  now: number,
): LocatedAlerts {
  if (!previous || !next.isStale) return next;
  if (getDistanceNm(previous.position, next.position) > MAX_DISTANCE_NM) return next;
  const items = listActiveAlerts([...previous.items, ...next.items], now);
  const hasOmissions = items.some((alert) => !next.items.includes(alert));
  return hasOmissions ? { ...previous, items, isStale: true } : next;
}

/** Decides what the last fetched `alerts` say about `focus` at `now`. */
export function getAlertStatus({
  alerts,
  focus,
  hasFetchFailed,
  now,
}: AlertStatusInput): AlertStatus {
  if (!focus) return { kind: 'no_position' };
  const missingStatus: AlertStatus = { kind: hasFetchFailed ? 'unavailable' : 'loading' };
  if (!alerts) return missingStatus;

  const movedNm = getDistanceNm(alerts.position, focus);
  if (movedNm > MAX_DISTANCE_NM) return missingStatus;
  const hasMoved = movedNm > STALE_DISTANCE_NM;
  const items = listActiveAlerts(alerts.items, now);
  if (!alerts.isInCoverageArea && items.length === 0) {
    return hasMoved ? missingStatus : { kind: 'outside_coverage' };
  }
  const isOld = now - Date.parse(alerts.fetchedAt) > STALE_AGE_MS;
  return {
    ...alerts,
    kind: 'available',
    items,
    distanceNm: hasMoved ? movedNm : null,
    isStale: alerts.isStale || hasFetchFailed || hasMoved || isOld,
  };
}
