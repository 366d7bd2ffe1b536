import type { Position } from '@core/geo/position';
import { findNearestStations } from '@core/tides/nearestStations';
import {
  TIDE_MAX_AGE_MS,
  type NearestTides,
  type TideSeries,
  type TideStation,
} from '@core/tides/tide';
import { getTideLevel, interpolateCurve } from '@core/tides/tideCurve';
import { DAY_MS, HOUR_MS, toIsoTime } from '@core/time/time';

import type { ServerContext } from '../context';
import { createProviderCache, type CacheEntry } from '../providers/providerCache';
import { ignoreProviderError, NoPredictionsError } from '../providers/ProviderError';
import type { TideProvider } from './tideProvider';

const CURVE_PAST_MS = 12 * HOUR_MS;
/** The curve covers a provider outage, or a trip without signal, of more than two days. */
const CURVE_FUTURE_MS = 3 * DAY_MS;
/** Interpolation needs an extreme beyond each end of the curve, and they can be 17 h apart. */
const EXTREMES_MARGIN_MS = 2 * DAY_MS;
const MAX_STATION_ATTEMPT_COUNT = 3;
const EMPTY_SERIES: TideSeries = { predictions: [], extremes: [], isInterpolated: false };

export interface TideService {
  /** Rejects with a `ProviderError` when the provider fails and nothing is cached. */
  getNearestTides(position: Position): Promise<NearestTides>;
}

async function fetchSeries(
  provider: TideProvider,
  station: TideStation,
  now: number,
): Promise<TideSeries> {
  const hourStart = Math.floor(now / HOUR_MS) * HOUR_MS;
  const range = { start: hourStart - CURVE_PAST_MS, end: hourStart + CURVE_FUTURE_MS };
  const extremes = await provider.fetchExtremes(station.id, {
    start: range.start - EXTREMES_MARGIN_MS,
    end: range.end + EXTREMES_MARGIN_MS,
  });
  const curve = station.isSubordinate
    ? null
    : await provider.fetchCurve(station.id, range).catch(ignoreProviderError);
  const predictions = curve ?? interpolateCurve(extremes, range);
  if (!getTideLevel(predictions, now)) {
    throw new NoPredictionsError('The predictions do not cover the current time');
  }
  return { predictions, extremes, isInterpolated: curve === null };
}

export function createTideService(context: ServerContext): TideService {
  const { tideProvider, clock } = context;
  const stationCache = createProviderCache<void, TideStation[]>(context, {
    cacheName: 'tide_stations',
    maxAgeMs: 7 * DAY_MS,
    retentionMs: 365 * DAY_MS,
    maxMemoryEntryCount: 1,
    getKey: () => 'all',
    fetchValue: () => tideProvider.fetchStations(),
  });
  const seriesCache = createProviderCache<TideStation, TideSeries>(context, {
    cacheName: 'tide_series',
    maxAgeMs: TIDE_MAX_AGE_MS,
    // The curve is measured from the start of the hour of its fetch.
    retentionMs: CURVE_FUTURE_MS - HOUR_MS,
    maxMemoryEntryCount: 200,
    getKey: (station) => station.id,
    fetchValue: (station) => fetchSeries(tideProvider, station, clock.getTime()),
  });

  const idsWithoutPredictions = new Set<string>();

  /**
   * Resolves to null when the provider's last answer for `station` had no predictions. This also
   * holds during a later outage, which must not hide the cached series of the next station.
   */
  async function findSeriesEntry(station: TideStation): Promise<CacheEntry<TideSeries> | null> {
    try {
      const entry = await seriesCache.getEntry(station);
      idsWithoutPredictions.delete(station.id);
      return entry;
    } catch (error) {
      if (error instanceof NoPredictionsError) idsWithoutPredictions.add(station.id);
      if (!idsWithoutPredictions.has(station.id)) throw error;
      return ignoreProviderError(error);
    }
  }

  return {
    async getNearestTides(position) {
      const stations = findNearestStations((await stationCache.getEntry()).value, position);
      if (stations.length === 0) {
        return {
          station: null,
          ...EMPTY_SERIES,
          fetchedAt: toIsoTime(clock.getTime()),
          isStale: false,
        };
      }
      for (const candidate of stations.slice(0, MAX_STATION_ATTEMPT_COUNT)) {
        const entry = await findSeriesEntry(candidate);
        if (!entry) continue;
        const { isSubordinate, ...station } = candidate;
        return { station, ...entry.value, fetchedAt: entry.fetchedAt, isStale: entry.isStale };
      }
      throw new NoPredictionsError('None of the nearest stations has predictions');
    },
  };
}
