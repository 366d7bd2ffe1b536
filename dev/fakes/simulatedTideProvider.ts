import type { TidePrediction, TideStation, TimeRange } from '@core/tides/tide';
import { MINUTE_MS, toIsoTime } from '@core/time/time';
import type { TideProvider } from '@server/tides/tideProvider';

/** A quarter of a lunar day, rounded to the curve's interval. */
const EXTREME_INTERVAL_MS = 372 * MINUTE_MS;
const CURVE_INTERVAL_MS = 6 * MINUTE_MS;

const SAMPLE_STATIONS: TideStation[] = [
  { id: 'SAMPLE1', name: 'Sample Harbour', lat: 37.806, lon: -122.42, isSubordinate: false },
  { id: 'SAMPLE2', name: 'Sample Cove', lat: 37.865, lon: -122.49, isSubordinate: true },
  { id: 'SAMPLE3', name: 'Sample Sound', lat: 47.602, lon: -122.339, isSubordinate: false },
  { id: 'SAMPLE4', name: 'Sample Inlet', lat: 25.77, lon: -80.13, isSubordinate: true },
  { id: 'SAMPLE5', name: 'Sample Point', lat: 41.505, lon: -71.326, isSubordinate: false },
];

/** Returns the multiples of `intervalMs` within `range`. */
function listTimes({ start, end }: TimeRange, intervalMs: number): number[] {
  const firstIndex = Math.ceil(start / intervalMs);
  const length = Math.floor(end / intervalMs) - firstIndex + 1;
  return Array.from({ length }, (_, index) => (firstIndex + index) * intervalMs);
}

/** Simulates a semidiurnal tide with unequal highs. Each extreme is at a multiple of its interval. */
function simulatePrediction(time: number): TidePrediction {
  const phase = (Math.PI * time) / EXTREME_INTERVAL_MS;
  const heightFt = 2.2 + 2.5 * Math.cos(phase) + 0.8 * Math.cos(phase / 2) ** 3;
  return { t: toIsoTime(time), vFt: Number(heightFt.toFixed(3)) };
}

export const simulatedTideProvider: TideProvider = {
  fetchStations: async () => SAMPLE_STATIONS,
  fetchExtremes: async (_stationId, range) =>
    listTimes(range, EXTREME_INTERVAL_MS).map((time) => ({
      ...simulatePrediction(time),
      type: (time / EXTREME_INTERVAL_MS) % 2 === 0 ? 'high' : 'low',
    })),
  fetchCurve: async (_stationId, range) =>
    listTimes(range, CURVE_INTERVAL_MS).map(simulatePrediction),
};
