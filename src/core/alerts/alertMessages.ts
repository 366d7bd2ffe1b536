import type { IsoTime } from '../time/time';
import { hasEnded, hasStarted, listActiveAlerts, type WeatherAlert } from './alert';

/** One issue of an alert. The provider can list several messages about the same hazard. */
export interface AlertMessage {
  alert: WeatherAlert;
  sentAt: IsoTime;
  zoneIds: string[];
  /** The ids of the alerts that this message updates. */
  replacedIds: string[];
  /** True when the alert applies to one storm's polygon instead of whole zones. */
  hasPolygon: boolean;
}

function isReissue(newer: AlertMessage, older: AlertMessage, now: number): boolean {
  const doPeriodsOverlap =
    newer.alert.startsAt < older.alert.endsAt && older.alert.startsAt < newer.alert.endsAt;
  const wouldHideCurrentHazard = hasStarted(older.alert, now) && !hasStarted(newer.alert, now);
  return (
    newer.alert.event === older.alert.event &&
    newer.sentAt > older.sentAt &&
    !newer.hasPolygon &&
    !older.hasPolygon &&
    doPeriodsOverlap &&
    !wouldHideCurrentHazard
  );
}

function isSuperseded(message: AlertMessage, messages: AlertMessage[], now: number): boolean {
  const successors = messages.filter(
    (other) => other.replacedIds.includes(message.alert.id) || isReissue(other, message, now),
  );
  const successorZoneIds = successors.flatMap(({ zoneIds }) => zoneIds);
  return successors.length > 0 && message.zoneIds.every((id) => successorZoneIds.includes(id));
}

/** Returns the active alerts of `messages`, without those that newer messages replace in every zone. */
export function mergeAlertMessages(messages: readonly AlertMessage[], now: number): WeatherAlert[] {
  const activeMessages = messages.filter(({ alert }) => !hasEnded(alert, now));
  const alerts = activeMessages
    .filter((message) => !isSuperseded(message, activeMessages, now))
    .map(({ alert }) => alert);
  return listActiveAlerts(alerts, now);
}
