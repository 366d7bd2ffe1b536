import { HOUR_MS, MINUTE_MS, SECOND_MS, toIsoTime } from '@core/time/time';
import { waitUntil } from '@dev/testing/waitUntil';

import { setUpTripHarness } from './support/tripScenarios';

const harness = setUpTripHarness();

async function queueFixes({ services, plan }, fixCount, overrides = {}) {
  for (let index = 0; index < fixCount; index++) {
    harness.server.clock.advanceTime(100);
    const recordedAt = toIsoTime(harness.server.clock.getTime());
    const measurements = { sogKn: 5.1, cogDeg: 245.5, accuracyM: 10.5, batteryPct: 76 };
    await services.queue.fixes.appendFix(plan.id, {
      lat: 37.821234567891,
      lon: -122.401234567891,
      recordedAt,
      ...measurements,
      ...overrides,
    });
  }
}

function listPostedPaths({ phone }) {
  return phone.network.requests
    .filter((request) => request.startsWith('POST'))
    .map((request) => request.split('/').at(-1));
}

async function signIn(phone, { user }) {
  await phone.services.session.requestCode(user.email);
  await phone.services.session.verifyCode(
    user.email,
    harness.server.mailSender.getSignInCode(user.email),
  );
  return phone.restoreUserServices();
}

describe('fixes', () => {
  test('one invalid fix does not block the others', async () => {
    const trip = await harness.startTrip();
    await queueFixes(trip, 1, { lat: 91 });
    await queueFixes(trip, 9);

    await trip.services.queue.flushAllItems();

    expect(await trip.readServerFixes()).toHaveLength(9);
    expect(trip.services.queue.fixes.count.getState()).toBe(0);
  });

  test.each(['offline', 'captive_portal', 'lost_responses'])(
    'stay queued in network mode %s',
    async (mode) => {
      const trip = await harness.startTrip();
      trip.phone.network.setMode(mode);

      await trip.recordMinutes(3);

      expect(trip.services.queue.fixes.count.getState()).toBe(3);
    },
  );

  test('a backlog of 5,000 uploads in order in 10 requests', async () => {
    const trip = await harness.startTrip();
    await queueFixes(trip, 5000);

    await trip.services.queue.flushDueItems();

    const times = (await trip.readServerFixes()).map((fix) => fix.recorded_at.toISOString());
    expect(times).toEqual([...times].sort());
    expect(times).toHaveLength(5000);
    expect(listPostedPaths(trip).filter((path) => path === 'fixes')).toHaveLength(10);
  });

  test("a backlog of 20,000 survives a restart within Android's storage limits", async () => {
    const trip = await harness.startTrip();
    for (let index = 0; index < 6; index++)
      await trip.services.cache.writeValue(`large/${index}`, 'x'.repeat(800_000));
    await queueFixes(trip, 20_000);

    trip.phone.relaunchApp();
    await trip.phone.services.backgroundTasks.runPeriodicSync();

    expect(await trip.readServerFixes()).toHaveLength(20_000);
  });

  test("wait for their plan's Start trip", async () => {
    const trip = await harness.fileTrip();
    const services = await harness.openApp(trip.phone);
    trip.phone.network.setMode('lost_responses');
    await trip.performAction({ type: 'start', isSharing: true });

    await trip.recordMinutes(1);

    expect(listPostedPaths(trip)).not.toContain('fixes');
    expect(services.queue.fixes.count.getState()).toBe(1);
  });
});

describe('trip actions', () => {
  test('End trip without signal survives a restart, and is sent before the fixes', async () => {
    const trip = await harness.startTrip();
    trip.phone.setAirplaneMode(true);
    await trip.recordMinutes(3);
    await trip.performAction({ type: 'end' });

    trip.phone.relaunchApp();
    trip.phone.setAirplaneMode(false);
    await trip.recordMinutes(1);

    expect(listPostedPaths(trip)).toEqual(['start', 'end', 'fixes']);
    expect(await trip.readServerFixes()).toHaveLength(3);
  });

  test('a queued End trip carries the time of the tap', async () => {
    const trip = await harness.startTrip();
    trip.phone.setAirplaneMode(true);
    const endedAt = toIsoTime(harness.server.clock.getTime());
    await trip.performAction({ type: 'end' });
    harness.server.clock.advanceTime(HOUR_MS);

    trip.phone.setAirplaneMode(false);
    await trip.phone.services.backgroundTasks.runPeriodicSync();

    expect(await trip.readServerPlan()).toMatchObject({ status: 'completed', endedAt });
  });

  test('the task runs until an unsent End trip is acknowledged', async () => {
    const trip = await harness.startTrip();
    trip.phone.setAirplaneMode(true);
    await trip.performAction({ type: 'end' });
    await trip.recordMinutes(5);
    expect(trip.phone.location.isTaskRunning).toBe(true);

    trip.phone.setAirplaneMode(false);
    await trip.recordMinutes(1);

    expect(trip.phone.location.isTaskRunning).toBe(false);
  });

  test('the retry delay is at most 15 s', async () => {
    const trip = await harness.startTrip();
    trip.phone.setAirplaneMode(true);
    await trip.performAction({ type: 'end' });
    await trip.recordMinutes(10);
    trip.phone.setAirplaneMode(false);

    harness.server.clock.advanceTime(15 * SECOND_MS);
    await trip.phone.deliverReading();

    expect((await trip.readServerPlan()).status).toBe('completed');
  });

  test('the retry delay applies when it cannot be stored', async () => {
    const trip = await harness.startTrip();
    trip.phone.network.setMode('lost_responses');
    await trip.performAction({ type: 'end' });
    trip.phone.storage.shouldFail = (operation) => operation === 'write';
    harness.server.clock.advanceTime(MINUTE_MS);

    for (let count = 0; count < 3; count++) await trip.services.queue.flushDueItems();

    expect(listPostedPaths(trip)).toEqual(['start', 'end', 'end']);
  });

  test('a refusal survives a restart', async () => {
    const trip = await harness.startTrip();
    await trip.skipper.http.post(`/plans/${trip.plan.id}/end`);
    await trip.performAction({
      type: 'extend',
      eta: toIsoTime(Date.parse(trip.plan.eta) + HOUR_MS),
    });

    trip.phone.relaunchApp();

    const { queue } = await trip.phone.restoreUserServices();
    expect(queue.actions.getState()).toMatchObject({
      unsent: [],
      refused: [{ refusalMessage: 'This trip has already ended' }],
    });
  });

  test('an action that cannot be stored fails and has no effect', async () => {
    const trip = await harness.startTrip();
    trip.phone.storage.shouldFail = (operation) => operation === 'write';

    await expect(trip.performAction({ type: 'end' })).rejects.toThrow(
      'Could not save on this phone',
    );

    expect(trip.services.trips.recorder.findActiveRecording()).not.toBeNull();
  });
});

describe('accounts', () => {
  test("a 401 keeps the queue for the same user's next sign-in", async () => {
    const trip = await harness.startTrip();
    await trip.skipper.http.delete('/auth/token');
    await trip.recordMinutes(1);
    await waitUntil(() => expect(trip.phone.services.session.getState().status).toBe('expired'));

    const services = await signIn(trip.phone, trip.skipper);
    await services.queue.flushAllItems();

    expect(await trip.readServerFixes()).toHaveLength(1);
  });

  test('a 401 in the background tells the user that sharing has stopped', async () => {
    const trip = await harness.startTrip();
    await trip.skipper.http.delete('/auth/token');

    await trip.recordMinutes(1);

    await waitUntil(() =>
      expect([...trip.phone.notifications.displayed.keys()]).toEqual(['session-expired']),
    );
  });

  test('a deletion whose response is lost clears the phone at the next request', async () => {
    const { phone, skipper, services } = await harness.startTrip();
    phone.network.setMode('lost_responses');
    await expect(phone.services.session.deleteAccount()).rejects.toThrow('Could not reach');
    phone.network.setMode('online');

    await services.ownPlans.refreshData();

    await waitUntil(() => expect([...phone.storage.values].join()).not.toContain(skipper.user.id));
  });

  test('another account on the phone neither sees nor sends the queue', async () => {
    const trip = await harness.startTrip();
    trip.phone.setAirplaneMode(true);
    await trip.recordMinutes(1);
    await trip.performAction({ type: 'end' });
    await trip.phone.services.session.signOut();
    trip.phone.setAirplaneMode(false);
    harness.server.clock.advanceTime(MINUTE_MS);

    const { queue } = await signIn(trip.phone, trip.follower);
    await Promise.all([queue.flushAllItems(), trip.services.queue.flushAllItems()]);

    expect([queue.fixes.count.getState(), queue.actions.getState().unsent]).toEqual([0, []]);
    expect(listPostedPaths(trip)).toEqual(['start', 'code', 'verify']);
  });
});

test("a captive portal's Date header does not change the clock offset", async () => {
  const trip = await harness.startTrip();
  trip.phone.network.setMode('captive_portal');

  await trip.services.ownPlans.refreshData();

  expect(trip.services.clock.getOffsetMs()).toBe(0);
});
