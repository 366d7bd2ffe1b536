import { MINUTE_MS } from '@core/time/time';
import { createFakeClock } from '@dev/fakes/fakeClock';
import { createFiledPlan, followPlan } from '@dev/testing/planRequests';

import { setUpHarness } from './harness';

/** Extends the harness with trips. Time passes only when a test advances it. */
export function setUpTripHarness() {
  const harness = setUpHarness(() => ({
    clock: createFakeClock(Date.parse('2027-01-09T17:00:00Z')),
  }));

  /** Files a plan that is due in 4 hours and has one follower. No app is running. */
  async function fileTrip(planOptions?) {
    const { server } = harness;
    const skipper = await server.createUser();
    const follower = await server.createUser({ displayName: 'Ben Lindqvist' });
    const plan = await createFiledPlan(skipper, server.clock.getTime(), planOptions);
    await followPlan(follower, plan);
    const phone = await harness.createPhone(skipper);

    return {
      skipper,
      follower,
      plan,
      phone,
      /** Performs `action` on the phone, and waits for the first attempt to send it. */
      async performAction(action) {
        const services = await phone.restoreUserServices();
        await services.trips.performAction(plan.id, action);
        await services.queue.flushDueItems();
      },
      /** Delivers one reading per minute. */
      async recordMinutes(minuteCount) {
        for (let minute = 0; minute < minuteCount; minute++) {
          server.clock.advanceTime(MINUTE_MS);
          await phone.deliverReading();
        }
      },
      readServerPlan: async () => (await skipper.http.get(`/plans/${plan.id}`)).data,
      readServerFixes: () =>
        server.database.runQuery('select * from position_fixes where plan_id = $1 order by id', [
          plan.id,
        ]),
    };
  }

  /** Like `fileTrip`, and the skipper's phone has started the trip with sharing on. */
  async function startTrip(planOptions?) {
    const trip = await fileTrip(planOptions);
    const services = await trip.phone.restoreUserServices();
    await services.ownPlans.refreshData();
    await trip.performAction({ type: 'start', isSharing: true });
    return { ...trip, services };
  }

  /** Runs the phone's services as an open app does, without rendering screens. */
  async function openApp(phone) {
    harness.addCleanup(phone.services.start());
    const services = await phone.restoreUserServices();
    await Promise.all([
      services.phoneSettings.refreshSettings(),
      services.ownPlans.refreshData(),
      services.follow.syncInBackground(),
    ]);
    return services;
  }

  return Object.assign(harness, { fileTrip, startTrip, openApp });
}
