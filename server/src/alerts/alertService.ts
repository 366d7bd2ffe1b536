import { ALERT_MAX_AGE_MS, type AlertList } from '@core/alerts/alert';
import { mergeAlertMessages, type AlertMessage } from '@core/alerts/alertMessages';
import { getAlertPoint, listZonePoints } from '@core/alerts/queryPoints';
import type { Position } from '@core/geo/position';
import { DAY_MS, toIsoTime } from '@core/time/time';

import type { ServerContext } from '../context';
import { createProviderCache, type CacheEntry } from '../providers/providerCache';
import { ignoreProviderError, ProviderError } from '../providers/ProviderError';
import type { MarineZone, PointAlerts } from './alertProvider';

const ZONE_MAX_AGE_MS = 30 * DAY_MS;
const ALERT_CACHE_LIMITS = {
  maxAgeMs: ALERT_MAX_AGE_MS,
  retentionMs: 2 * DAY_MS,
  maxMemoryEntryCount: 2000,
};

export interface AlertService {
  /** Rejects with a `ProviderError` when the provider fails and nothing is cached. */
  getAlerts(position: Position): Promise<AlertList>;
}

interface MarineAlerts {
  /** Null when no zone was found, or when the request for the zones' alerts failed. */
  entry: CacheEntry<AlertMessage[]> | null;
  isOffshore: boolean;
  /** False when a request failed and had no cache entry. */
  isComplete: boolean;
}

function getPointKey({ lat, lon }: Position): string {
  return `${lat},${lon}`;
}

export function createAlertService(context: ServerContext): AlertService {
  const { alertProvider, clock } = context;
  const pointAlertCache = createProviderCache<Position, PointAlerts>(context, {
    ...ALERT_CACHE_LIMITS,
    cacheName: 'point_alerts',
    getKey: getPointKey,
    fetchValue: (point) => alertProvider.fetchPointAlerts(point),
  });
  const zoneAlertCache = createProviderCache<string[], AlertMessage[]>(context, {
    ...ALERT_CACHE_LIMITS,
    cacheName: 'zone_alerts',
    getKey: (zoneIds) => zoneIds.join(','),
    fetchValue: (zoneIds) => alertProvider.fetchZoneAlerts(zoneIds),
  });
  const zoneCache = createProviderCache<Position, MarineZone[]>(context, {
    cacheName: 'marine_zones',
    maxAgeMs: ZONE_MAX_AGE_MS,
    retentionMs: 3 * ZONE_MAX_AGE_MS,
    maxMemoryEntryCount: 20_000,
    getKey: getPointKey,
    fetchValue: (point) => alertProvider.fetchMarineZones(point),
  });

  async function getMarineAlerts(position: Position): Promise<MarineAlerts> {
    const zoneEntries = await Promise.all(
      listZonePoints(position).map((point) => zoneCache.getEntry(point).catch(ignoreProviderError)),
    );
    const hasAllZones = !zoneEntries.includes(null);
    const zones = zoneEntries.flatMap((zoneEntry) => zoneEntry?.value ?? []);
    if (zones.length === 0) return { entry: null, isOffshore: false, isComplete: hasAllZones };

    const zoneIds = [...new Set(zones.map(({ id }) => id))].sort();
    const entry = await zoneAlertCache.getEntry(zoneIds).catch(ignoreProviderError);
    return {
      entry,
      isOffshore: zones.some(({ isOffshore }) => isOffshore),
      isComplete: hasAllZones && entry !== null,
    };
  }

  return {
    async getAlerts(position) {
      const [pointEntry, marine] = await Promise.all([
        pointAlertCache.getEntry(getAlertPoint(position)).catch(ignoreProviderError),
        getMarineAlerts(position),
      ]);
      const now = clock.getTime();
      const messages = [...(pointEntry?.value.messages ?? []), ...(marine.entry?.value ?? [])];
      const items = mergeAlertMessages(messages, now);
      const isInCoverageArea = pointEntry?.value.isInCoverageArea ?? true;
      const isComplete = pointEntry !== null && (marine.isComplete || !isInCoverageArea);
      // A known alert is served from an incomplete result, but an empty list would claim too much.
      if (!isComplete && items.length === 0) {
        throw new ProviderError('The alert list is empty and incomplete');
      }

      const entries = [pointEntry, marine.entry].filter((entry) => entry !== null);
      return {
        items,
        isInCoverageArea,
        isOffshore: marine.isOffshore,
        fetchedAt: toIsoTime(Math.min(...entries.map(({ fetchedAt }) => Date.parse(fetchedAt)))),
        isStale: !isComplete || entries.some(({ isStale }) => isStale),
      };
    },
  };
}
