import { HOUR_MS, toIsoTime } from '@core/time/time';

import type { ProviderReply, RequestHandler } from './fakeProviderServer';

/** The shore runs along this meridian, with the marine zone to its west. */
const SHORE_LON = -122.34;
const MARINE_ZONE_ID = 'PZZ135';

/** On land, 150 m from the shore. */
export const DOCK_POSITION = { lat: 47.602, lon: -122.338 };

export const OUT_OF_BOUNDS_REPLY: ProviderReply = {
  status: 400,
  body: { type: 'problems/InvalidParameter', detail: 'The point is out of bounds' },
};

/** Builds a Small Craft Advisory that is in effect for 6 h from `now`. */
export function buildAlertFeature(now: number, overrides: object = {}): object {
  return {
    geometry: null,
    properties: {
      id: 'advisory',
      event: 'Small Craft Advisory',
      status: 'Actual',
      messageType: 'Alert',
      urgency: 'Expected',
      severity: 'Minor',
      headline: null,
      description: '* WHAT...South winds\n20 to 30 kt.',
      instruction: 'Stay in port.',
      areaDesc: 'Puget Sound',
      geocode: { UGC: [MARINE_ZONE_ID] },
      references: [],
      sent: toIsoTime(now - HOUR_MS),
      onset: null,
      expires: toIsoTime(now + HOUR_MS),
      ends: toIsoTime(now + 6 * HOUR_MS),
      ...overrides,
    },
  };
}

/** Answers like NWS: a point has either the `land` alerts or the `marine` alerts, never both. */
export function createNwsHandler({
  land = [],
  marine = [],
  zoneType = 'coastal',
}: { land?: object[]; marine?: object[]; zoneType?: string } = {}): RequestHandler {
  return ({ path, query }) => {
    const isMarine =
      query.zone === MARINE_ZONE_ID || Number(query.point?.split(',')[1]) < SHORE_LON;
    const zones = isMarine ? [{ properties: { id: MARINE_ZONE_ID, type: zoneType } }] : [];
    const alerts = isMarine ? marine : land;
    return { body: { features: path === '/zones' ? zones : alerts } };
  };
}
