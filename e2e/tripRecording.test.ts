import { HOUR_MS, MINUTE_MS } from '@core/time/time';
import { waitUntil } from '@dev/testing/waitUntil';

import { setUpTripHarness } from './support/tripScenarios';

const harness = setUpTripHarness();

test('a headless launch reads the trip from storage and uploads the fix', async () => {
  const trip = await harness.startTrip();
  trip.phone.device.setForeground(false);
  trip.phone.relaunchApp();

  await trip.recordMinutes(1);

  expect(await trip.readServerFixes()).toMatchObject([{ lat: 37.82, battery_pct: 76 }]);
});

test('a locked keychain keeps the session, and the fixes upload when it unlocks', async () => {
  const trip = await harness.startTrip();
  trip.phone.secretStorage.shouldFail = () => true;
  trip.phone.relaunchApp();
  await trip.recordMinutes(2);

  trip.phone.secretStorage.shouldFail = () => false;
  await trip.recordMinutes(1);

  expect(await trip.readServerFixes()).toHaveLength(3);
});

test('a reading from both the foreground watch and the task is queued once', async () => {
  const trip = await harness.startTrip();
  const services = await harness.openApp(trip.phone);
  trip.phone.setAirplaneMode(true);

  await trip.recordMinutes(1);

  expect(services.queue.fixes.count.getState()).toBe(1);
});

test('the foreground watch uploads fixes when the task never delivers', async () => {
  const trip = await harness.startTrip();
  await harness.openApp(trip.phone);
  trip.phone.services.backgroundTasks.handleLocationReadings = async () => {};

  await trip.recordMinutes(1);

  await waitUntil(async () => expect(await trip.readServerFixes()).toHaveLength(1));
});

test('five returns to the foreground start a delivering task once and never stop it', async () => {
  const trip = await harness.startTrip();
  await harness.openApp(trip.phone);

  for (let count = 0; count < 5; count++) {
    trip.phone.device.setForeground(false);
    await trip.recordMinutes(1);
    trip.phone.device.setForeground(true);
    await trip.recordMinutes(1);
  }

  expect(trip.phone.location.calls).toEqual(['startTask']);
});

test('Start trip starts the task without waiting for the server', async () => {
  const trip = await harness.fileTrip();
  const services = await harness.openApp(trip.phone);
  trip.phone.setAirplaneMode(true);

  await services.trips.performAction(trip.plan.id, { type: 'start', isSharing: true });

  expect(trip.phone.location.isTaskRunning).toBe(true);
});

test('a launch with no trip underway stops a task that is still registered', async () => {
  const { phone } = await harness.fileTrip();
  phone.location.isTaskRunning = true;

  await harness.openApp(phone);

  await waitUntil(() => expect(phone.location.isTaskRunning).toBe(false));
});

test('with foreground-only permission, a reading in the background is not recorded', async () => {
  const trip = await harness.startTrip();
  trip.phone.location.permission.scope = 'foreground';
  trip.phone.device.setForeground(false);

  await trip.recordMinutes(1);

  expect(await trip.readServerFixes()).toEqual([]);
});

test('a two-day-old cached position is not recorded', async () => {
  const trip = await harness.startTrip();

  await trip.phone.deliverReading({ timestamp: harness.server.clock.getTime() - 48 * HOUR_MS });

  expect(trip.phone.network.requests).not.toContain(`POST /plans/${trip.plan.id}/fixes`);
});

test('pausing without signal stops recording at once', async () => {
  const trip = await harness.startTrip();
  trip.phone.setAirplaneMode(true);
  await trip.performAction({ type: 'set_sharing', isSharing: false });

  await trip.recordMinutes(2);

  expect(trip.services.queue.fixes.count.getState()).toBe(0);
});

test("the skipper's second phone does not record the trip", async () => {
  const trip = await harness.startTrip();
  const secondPhone = await harness.createPhone(trip.skipper);
  const services = await harness.openApp(secondPhone);

  expect(services.trips.recorder.findActiveRecording()).toBeNull();
});

test('a phone whose clock is 10 minutes fast uploads fixes with the corrected time', async () => {
  const trip = await harness.fileTrip();
  trip.phone.clockErrorMs = 10 * MINUTE_MS;
  await harness.openApp(trip.phone);
  await trip.performAction({ type: 'start', isSharing: true });

  await trip.recordMinutes(1);

  const [fix] = await trip.readServerFixes();
  expect(Math.abs(fix.recorded_at - harness.server.clock.getTime())).toBeLessThanOrEqual(1000);
});

test('a phone in the background stops its task when an upload says that the trip has ended', async () => {
  const trip = await harness.startTrip();
  trip.phone.device.setForeground(false);
  await trip.skipper.http.post(`/plans/${trip.plan.id}/end`);

  await trip.recordMinutes(1);

  expect(trip.phone.location.isTaskRunning).toBe(false);
});

describe('with location services off', () => {
  async function openAppWithoutServices() {
    const { phone } = await harness.fileTrip();
    phone.location.permission.scope = 'services_off';
    return { phone, services: await harness.openApp(phone) };
  }

  test("the readiness fix opens the system's location settings", async () => {
    const { phone, services } = await openAppWithoutServices();

    await services.trips.resolveProblem('location_off');

    expect(phone.device.openedSettings).toEqual(['location']);
  });

  test('turning them on in Quick Settings updates the phone settings', async () => {
    const { phone, services } = await openAppWithoutServices();

    phone.location.permission.scope = 'always';
    phone.device.emitFocus();

    await waitUntil(() => expect(services.phoneSettings.getState().location.scope).toBe('always'));
  });
});
