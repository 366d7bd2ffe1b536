import type { TideExtreme, TidePrediction, TideStation, TimeRange } from '@core/tides/tide';

/** Every method resolves to a non-empty list, or rejects with a `ProviderError`. */
export interface TideProvider {
  fetchStations(): Promise<TideStation[]>;
  fetchExtremes(stationId: string, range: TimeRange): Promise<TideExtreme[]>;
  /** Fetches heights at 6 min intervals, which a subordinate station does not have. */
  fetchCurve(stationId: string, range: TimeRange): Promise<TidePrediction[]>;
}
