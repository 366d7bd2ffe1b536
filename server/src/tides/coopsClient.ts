import type { TidePrediction, TimeRange } from '@core/tides/tide';
import { MINUTE_MS, toIsoTime, type IsoTime } from '@core/time/time';
import { isIsoTime, positionFields } from '@core/validation/fields';
import { array, object, string, type InferType } from 'yup';

import { NoPredictionsError, ProviderError } from '../providers/ProviderError';
import {
  createProviderHttp,
  type ProviderClientOptions,
  type ProviderResponse,
} from '../providers/providerHttp';
import type { TideProvider } from './tideProvider';

/** CO-OPS blocks a throttled address for about this long. */
const SUSPENSION_MS = 2 * MINUTE_MS;

/** Converts `YYYY-MM-DD HH:mm` in GMT. `Date` would read that format as local time. */
function parseGmtTime(text: string): IsoTime {
  return `${text.replace(' ', 'T')}:00.000Z`;
}

/** Formats `yyyyMMdd HH:mm` in GMT. */
function formatGmtTime(epochMs: number): string {
  return toIsoTime(epochMs).slice(0, 16).replaceAll('-', '').replace('T', ' ');
}

const stationListSchema = object({ stations: array().required() }).required();

const stationSchema = object({
  id: string().required(),
  name: string().required(),
  lat: positionFields.lat,
  lng: positionFields.lon,
  type: string().required(),
}).required();

const predictionSchema = object({
  t: string()
    .required()
    .test('time', (text) => isIsoTime(parseGmtTime(text ?? ''))),
  v: string()
    .required()
    .matches(/^-?\d+(\.\d+)?$/),
});

const extremeSchema = predictionSchema.shape({ type: string().required().oneOf(['H', 'L']) });
const curveSchema = object({ predictions: array(predictionSchema).required().min(1) }).required();
const extremesSchema = object({ predictions: array(extremeSchema).required().min(1) }).required();
const errorSchema = object({ error: object().required() }).required().strict();

function toPrediction({ t, v }: InferType<typeof predictionSchema>): TidePrediction {
  return { t: parseGmtTime(t), vFt: Number(v) };
}

/** Creates a client of NOAA's Center for Operational Oceanographic Products and Services. */
export function createCoopsClient(options: ProviderClientOptions): TideProvider {
  const http = createProviderHttp({
    ...options,
    providerName: 'CO-OPS',
    suspensionMs: SUSPENSION_MS,
  });

  async function requestPredictions(
    stationId: string,
    range: TimeRange,
    interval: 'hilo' | '6',
  ): Promise<ProviderResponse> {
    const response = await http.sendRequest('/api/prod/datagetter', {
      product: 'predictions',
      format: 'json',
      application: 'Dueback',
      station: stationId,
      datum: 'MLLW',
      units: 'english',
      time_zone: 'gmt',
      interval,
      begin_date: formatGmtTime(range.start),
      end_date: formatGmtTime(range.end),
    });
    // A station without the datum and a provider outage both give this body with status 200.
    if (errorSchema.isValidSync(response.data)) {
      throw new NoPredictionsError(`CO-OPS returned an error body with status ${response.status}`);
    }
    return response;
  }

  return {
    async fetchStations() {
      const response = await http.sendRequest('/mdapi/prod/webapi/stations.json', {
        type: 'tidepredictions',
      });
      const entries: unknown[] = http.parseBody(stationListSchema, response).stations;
      const stations = entries.filter((entry) =>
        stationSchema.isValidSync(entry, { strict: true }),
      );
      if (stations.length === 0) throw new ProviderError('CO-OPS returned no valid station');
      return stations.map(({ id, name, lat, lng, type }) => ({
        id,
        name,
        lat,
        lon: lng,
        isSubordinate: type !== 'R',
      }));
    },
    async fetchExtremes(stationId, range) {
      const response = await requestPredictions(stationId, range, 'hilo');
      return http.parseBody(extremesSchema, response).predictions.map((extreme) => ({
        ...toPrediction(extreme),
        type: extreme.type === 'H' ? 'high' : 'low',
      }));
    },
    async fetchCurve(stationId, range) {
      const response = await requestPredictions(stationId, range, '6');
      return http.parseBody(curveSchema, response).predictions.map(toPrediction);
    },
  };
}
