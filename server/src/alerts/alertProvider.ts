import type { AlertMessage } from '@core/alerts/alertMessages';
import type { Position } from '@core/geo/position';

export interface PointAlerts {
  messages: AlertMessage[];
  isInCoverageArea: boolean;
}

export interface MarineZone {
  id: string;
  isOffshore: boolean;
}

/** Results omit tests and cancellations. Every method rejects with a `ProviderError`. */
export interface AlertProvider {
  /** Fetches either the land alerts or the marine alerts, depending on where `point` lies. */
  fetchPointAlerts(point: Position): Promise<PointAlerts>;
  /** Fetches the marine zones that contain `point`. */
  fetchMarineZones(point: Position): Promise<MarineZone[]>;
  fetchZoneAlerts(zoneIds: string[]): Promise<AlertMessage[]>;
}
