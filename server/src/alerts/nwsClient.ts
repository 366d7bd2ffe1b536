import type { AlertMessage } from '@core/alerts/alertMessages';
import type { Position } from '@core/geo/position';
import { SECOND_MS } from '@core/time/time';
import { array, object, string } from 'yup';

import {
  createProviderHttp,
  type ProviderClientOptions,
  type ProviderResponse,
} from '../providers/providerHttp';
import type { AlertProvider } from './alertProvider';
import { alertCollectionSchema, isActualHazard, toAlertMessage } from './nwsAlerts';

/** The NWS rate limit usually clears after this long. */
const SUSPENSION_MS = 5 * SECOND_MS;

interface NwsClientOptions extends ProviderClientOptions {
  /** The operator's mailbox, as `name@example.com` or `Name <name@example.com>`. */
  contact: string;
}

const zoneSchema = object({
  properties: object({ id: string().required(), type: string() }).required(),
});
const zoneCollectionSchema = object({ features: array(zoneSchema).required() }).required();
const problemSchema = object({ type: string(), detail: string() }).required().strict();

/** NWS requires an application name and a contact. A display name may be invalid in a header. */
function buildUserAgent(contact: string): string {
  return `Dueback (${contact.match(/<(.+)>/)?.[1] ?? contact})`;
}

/** NWS accepts at most four decimals. */
function formatPoint({ lat, lon }: Position): string {
  return [lat, lon].map((angleDeg) => Number(angleDeg.toFixed(4))).join(',');
}

function isOutsideCoverage({ status, data }: ProviderResponse): boolean {
  if (!problemSchema.isValidSync(data)) return false;
  const { type = '', detail = '' } = data;
  return (
    (status === 400 && detail.includes('out of bounds')) ||
    (status === 404 && type.endsWith('/InvalidPoint'))
  );
}

/** Creates a client of the National Weather Service API. */
export function createNwsClient({ contact, ...options }: NwsClientOptions): AlertProvider {
  const http = createProviderHttp({
    ...options,
    providerName: 'NWS',
    suspensionMs: SUSPENSION_MS,
    headers: { 'User-Agent': buildUserAgent(contact), Accept: 'application/geo+json' },
  });

  function requestAlerts(filter: { point: string } | { zone: string }): Promise<ProviderResponse> {
    return http.sendRequest('/alerts/active', { status: 'actual', ...filter });
  }

  function parseMessages(response: ProviderResponse): AlertMessage[] {
    const { features } = http.parseBody(alertCollectionSchema, response);
    return features.filter(isActualHazard).map(toAlertMessage);
  }

  return {
    async fetchPointAlerts(point) {
      const response = await requestAlerts({ point: formatPoint(point) });
      return isOutsideCoverage(response)
        ? { messages: [], isInCoverageArea: false }
        : { messages: parseMessages(response), isInCoverageArea: true };
    },
    async fetchMarineZones(point) {
      const response = await http.sendRequest('/zones', {
        type: 'marine',
        point: formatPoint(point),
      });
      if (isOutsideCoverage(response)) return [];
      return http.parseBody(zoneCollectionSchema, response).features.map(({ properties }) => ({
        id: properties.id,
        isOffshore: properties.type === 'offshore',
      }));
    },
    async fetchZoneAlerts(zoneIds) {
      return parseMessages(await requestAlerts({ zone: zoneIds.join(',') }));
    },
  };
}
