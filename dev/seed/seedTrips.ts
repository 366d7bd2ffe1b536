import { convertReading } from '@core/fixes/locationReading';
import { HOUR_MS, MINUTE_MS, SECOND_MS, toIsoTime } from '@core/time/time';
import { startInterval, type Unsubscribe } from '@data/subscriptions';

import { simulateReading, type SimulatedTrack } from '../fakes/simulatedTrack';
import { requireSuccess, type ApiUser } from '../testing/apiUser';
import { createFiledPlan, followPlan, type PlanOptions } from '../testing/planRequests';

const FIX_INTERVAL_MS = 5 * SECOND_MS;
const HISTORY_MIN = 25;

interface SampleTrip {
  plan: PlanOptions;
  track: SimulatedTrack;
  startedAt: number;
  eta: number;
}

type PostFixes = (timestamps: number[]) => Promise<unknown>;

/** Starts the trip in the past, and posts the first `HISTORY_MIN` minutes of its track. */
async function seedTrip(
  skipper: ApiUser,
  followers: ApiUser[],
  trip: SampleTrip,
): Promise<PostFixes> {
  const occurredAt = toIsoTime(trip.startedAt);
  const plan = await createFiledPlan(skipper, Date.now(), { ...trip.plan, departAt: occurredAt });
  for (const follower of followers) await followPlan(follower, plan);
  await requireSuccess(
    skipper.http.post(`/plans/${plan.id}/start`, { occurredAt, eta: toIsoTime(trip.eta) }),
  );

  const postFixes: PostFixes = (timestamps) => {
    const fixes = timestamps.map((time) => ({
      ...convertReading(simulateReading(trip.track, time), 0),
      batteryPct: 64,
    }));
    return requireSuccess(skipper.http.post(`/plans/${plan.id}/fixes`, { fixes }));
  };
  await postFixes(
    Array.from({ length: HISTORY_MIN + 1 }, (_, minute) => trip.startedAt + minute * MINUTE_MS),
  );
  return postFixes;
}

export async function seedOverdueTrip(skipper: ApiUser, followers: ApiUser[]): Promise<void> {
  const crewMember = await requireSuccess<{ id: string }>(
    skipper.http.post('/crew', { name: 'Dana Whitfield', phone: '415 555 0191' }),
  );
  await seedTrip(skipper, followers, {
    plan: {
      boat: {
        name: 'Second Wind',
        type: 'cuddy cabin',
        lengthFt: 24,
        hullColour: 'Blue',
        registration: 'CF 7730 RT',
        callSign: null,
        mmsi: null,
      },
      crewIds: [crewMember.id],
      isSolo: false,
      departurePoint: 'Sausalito',
      destination: 'Point Bonita and back',
      notes: 'VHF, flares and two life jackets. Grey pickup and trailer at the Clipper ramp.',
    },
    track: { center: { lat: 37.8, lon: -122.55 }, radiusNm: 0.9, speedKn: 6 },
    startedAt: Date.now() - 3 * HOUR_MS,
    eta: Date.now() - 80 * MINUTE_MS,
  });
}

export async function startSimulatedTrip(
  skipper: ApiUser,
  followers: ApiUser[],
): Promise<Unsubscribe> {
  const postFixes = await seedTrip(skipper, followers, {
    plan: {
      boat: {
        name: 'Halcyon',
        type: 'trawler',
        lengthFt: 36,
        registration: 'CF 2094 LB',
        callSign: 'WDH2094',
        mmsi: '338204917',
      },
      destination: 'Around the central bay',
    },
    track: { center: { lat: 37.862, lon: -122.378 }, radiusNm: 1.3, speedKn: 10 },
    startedAt: Date.now() - HISTORY_MIN * MINUTE_MS,
    eta: Date.now() + 8 * HOUR_MS,
  });
  return startInterval(
    () =>
      postFixes([Date.now()]).catch((error) =>
        console.error(`Simulated fix failed: ${error.message}`),
      ),
    FIX_INTERVAL_MS,
  );
}
