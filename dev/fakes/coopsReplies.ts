import { HOUR_MS, MINUTE_MS, toIsoTime } from '@core/time/time';

import type { ProviderReply, RequestHandler } from './fakeProviderServer';

const EXTREME_INTERVAL_MS = 6 * HOUR_MS;

interface CoopsStation {
  id: string;
  name: string;
  lat: number;
  lng: number;
  type: 'R' | 'S';
}

/** CO-OPS sends this with status 200. */
export const NO_PREDICTIONS_REPLY: ProviderReply = {
  body: { error: { message: 'No predictions found' } },
};

function parseQueryTime(text = ''): number {
  return Date.parse(text.replace(/^(\d{4})(\d\d)(\d\d) (\d\d:\d\d)$/, '$1-$2-$3T$4Z'));
}

/** Answers like CO-OPS, with highs of 5 ft at 00:00 and 12:00 GMT and lows of -1 ft between them. */
export function createCoopsHandler(stations: CoopsStation[]): RequestHandler {
  return ({ path, query }) => {
    if (path.endsWith('/stations.json')) return { body: { stations } };
    const isHighLow = query.interval === 'hilo';
    const station = stations.find(({ id }) => id === query.station);
    if (!station || (station.type === 'S' && !isHighLow)) return NO_PREDICTIONS_REPLY;

    const intervalMs = isHighLow ? EXTREME_INTERVAL_MS : 6 * MINUTE_MS;
    const start = Math.ceil(parseQueryTime(query.begin_date) / intervalMs) * intervalMs;
    const end = parseQueryTime(query.end_date);
    const predictions = [];
    for (let time = start; time <= end; time += intervalMs) {
      const cosine = Math.cos((Math.PI * time) / EXTREME_INTERVAL_MS);
      predictions.push({
        t: toIsoTime(time).slice(0, 16).replace('T', ' '),
        v: (2 + 3 * cosine).toFixed(3),
        ...(isHighLow && { type: cosine > 0 ? 'H' : 'L' }),
      });
    }
    return { body: { predictions } };
  };
}
