import type { AlertMessage } from '@core/alerts/alertMessages';
import { getDistanceNm } from '@core/geo/distance';
import type { Position } from '@core/geo/position';
import { HOUR_MS, toIsoTime, type Clock } from '@core/time/time';
import type { AlertProvider } from '@server/alerts/alertProvider';

const SAMPLE_ZONE = { id: 'SAMPLE', center: { lat: 37.82, lon: -122.4 }, radiusNm: 15 };

function isNearUnitedStates({ lat, lon }: Position): boolean {
  return lat > 17 && lat < 72 && lon < -64;
}

function buildSampleAdvisory(now: number): AlertMessage {
  const hourStart = Math.floor(now / HOUR_MS) * HOUR_MS;
  return {
    alert: {
      id: `sample-advisory-${hourStart}`,
      event: 'Sample Wind Advisory',
      severity: 'Minor',
      headline: 'This is a sample, not a real forecast',
      description:
        '* WHAT...West winds 15 to 25 kt with steep\nchop on the ebb.\n\n' +
        '* IMPACTS...None. The development server\nsimulates this alert.',
      instruction: 'Check an official forecast before you leave.',
      areaDescription: 'Sample waters of San Francisco Bay',
      startsAt: toIsoTime(hourStart),
      endsAt: toIsoTime(hourStart + 6 * HOUR_MS),
    },
    sentAt: toIsoTime(hourStart),
    zoneIds: [SAMPLE_ZONE.id],
    replacedIds: [],
    hasPolygon: false,
  };
}

/** Simulates one marine zone, on San Francisco Bay, that always has an advisory. */
export function createSimulatedAlertProvider(clock: Clock): AlertProvider {
  return {
    fetchPointAlerts: async (point) => ({
      messages: [],
      isInCoverageArea: isNearUnitedStates(point),
    }),
    fetchMarineZones: async (point) =>
      getDistanceNm(point, SAMPLE_ZONE.center) <= SAMPLE_ZONE.radiusNm
        ? [{ id: SAMPLE_ZONE.id, isOffshore: false }]
        : [],
    fetchZoneAlerts: async () => [buildSampleAdvisory(clock.getTime())],
  };
}
