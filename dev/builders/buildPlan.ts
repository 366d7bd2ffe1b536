import type { FiledPlan } from '@core/plans/plan';

const BOAT_ID = '00000000-0000-4000-8000-0000000000b1';
const CREW_ID = '00000000-0000-4000-8000-0000000000c1';

/** Builds a filed plan that departs at 17:00 UTC on 2027-01-09 and is due at 23:00 UTC. */
export function buildPlan(overrides: Partial<FiledPlan> = {}): FiledPlan {
  return {
    id: '00000000-0000-4000-8000-0000000000a1',
    status: 'filed',
    revision: 1,
    shareCode: 'ABCD2345',
    createdAt: '2027-01-09T16:00:00.000Z',
    startedAt: null,
    endedAt: null,
    extendedAt: null,
    skipper: { displayName: 'Maya Okafor', phone: '415 555 0142' },
    boatId: BOAT_ID,
    boat: {
      id: BOAT_ID,
      name: 'Petrel',
      type: 'sloop',
      lengthFt: 32,
      hullColour: 'White',
      registration: 'CF 4821 KM',
      callSign: 'WDK4821',
      mmsi: '338123456',
    },
    crewIds: [CREW_ID],
    crew: [{ id: CREW_ID, name: 'Tom Reyes', phone: '415 555 0177', emergencyContact: null }],
    isSolo: false,
    routeId: null,
    route: null,
    departurePoint: 'Berkeley Marina',
    destination: 'Angel Island',
    departAt: '2027-01-09T17:00:00.000Z',
    eta: '2027-01-09T23:00:00.000Z',
    graceMin: 60,
    timeZone: 'America/Los_Angeles',
    rescueName: 'Coast Guard Sector San Francisco',
    rescuePhone: '415 555 0100',
    notes: null,
    isSharing: false,
    lastFix: null,
    followerCount: 0,
    ...overrides,
  };
}
