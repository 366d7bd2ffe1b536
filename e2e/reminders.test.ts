import { getDeadline } from '@core/plans/plan';
import { HOUR_MS, MINUTE_MS, toIsoTime } from '@core/time/time';
import { passDeadline } from '@dev/testing/followedTrip';
import { waitUntil } from '@dev/testing/waitUntil';

import { setUpTripHarness } from './support/tripScenarios';

const harness = setUpTripHarness();

const listScheduled = ({ notifications }) => [...notifications.scheduled.values()];
const listDisplayedTitles = ({ notifications }) =>
  [...notifications.displayed.values()].map(({ title }) => title);
const findEtaReminder = (phone) => listScheduled(phone).find(({ id }) => id.endsWith(':eta'));

describe('the skipper', () => {
  test('has three reminders as soon as the plan is filed', async () => {
    const { phone, plan } = await harness.fileTrip();

    await harness.openApp(phone);

    const getOffsetsMin = () =>
      listScheduled(phone).map(({ time }) => (time - Date.parse(plan.eta)) / MINUTE_MS);
    await waitUntil(() => expect(getOffsetsMin()).toEqual([-15, 0, 50]));
  });

  test('keeps the acknowledged ETA, and is told of an unsent extension', async () => {
    const trip = await harness.startTrip();
    trip.phone.setAirplaneMode(true);

    await trip.performAction({
      type: 'extend',
      eta: toIsoTime(Date.parse(trip.plan.eta) + HOUR_MS),
    });

    expect(findEtaReminder(trip.phone)).toMatchObject({
      time: Date.parse(trip.plan.eta),
      body: expect.stringContaining('Not sent yet: Extend ETA'),
    });
  });

  test('has the reminders moved when the background task sends an extension', async () => {
    const trip = await harness.startTrip();
    const eta = Date.parse(trip.plan.eta) + HOUR_MS;
    trip.phone.setAirplaneMode(true);
    await trip.performAction({ type: 'extend', eta: toIsoTime(eta) });

    trip.phone.setAirplaneMode(false);
    await trip.recordMinutes(1);

    expect(findEtaReminder(trip.phone).time).toBe(eta);
  });

  test('is notified once when fixes stop for 15 minutes', async () => {
    const trip = await harness.startTrip();
    await trip.recordMinutes(20);
    trip.phone.notifications.showDueReminders();

    harness.server.clock.advanceTime(15 * MINUTE_MS);
    trip.phone.notifications.showDueReminders();

    expect(trip.phone.notifications.history).toMatchObject([
      { title: 'Your position is not being shared', path: `/plans/${trip.plan.id}` },
    ]);
  });

  test('has the notification of stopped fixes dismissed when they resume', async () => {
    const trip = await harness.startTrip();
    harness.server.clock.advanceTime(15 * MINUTE_MS);
    trip.phone.notifications.showDueReminders();
    expect(listDisplayedTitles(trip.phone)).toEqual(['Your position is not being shared']);

    await trip.recordMinutes(1);

    expect(listDisplayedTitles(trip.phone)).toEqual([]);
  });

  test('has a "Not sent yet" reminder dismissed when a headless launch sends End trip', async () => {
    const trip = await harness.startTrip();
    trip.phone.setAirplaneMode(true);
    await trip.performAction({ type: 'end' });
    harness.server.clock.advanceTime(4 * HOUR_MS);
    trip.phone.notifications.showDueReminders();
    expect(listDisplayedTitles(trip.phone)).toContain('Petrel is due back now');
    trip.phone.relaunchApp();

    trip.phone.setAirplaneMode(false);
    await trip.recordMinutes(1);

    expect(listDisplayedTitles(trip.phone)).toEqual([]);
  });

  test('is notified when Start trip is refused in the background, which stops sharing', async () => {
    const trip = await harness.fileTrip();
    await (await trip.phone.restoreUserServices()).ownPlans.refreshData();
    trip.phone.setAirplaneMode(true);
    await trip.performAction({ type: 'start', isSharing: true });
    await trip.skipper.http.post(`/plans/${trip.plan.id}/cancel`);
    trip.phone.device.setForeground(false);

    trip.phone.setAirplaneMode(false);
    await trip.recordMinutes(1);

    expect(listDisplayedTitles(trip.phone)).toEqual(['Start trip did not go through']);
  });

  test('has no reminders after End trip is acknowledged', async () => {
    const trip = await harness.startTrip();
    await harness.openApp(trip.phone);

    await trip.performAction({ type: 'end' });

    await waitUntil(() => expect(listScheduled(trip.phone)).toEqual([]));
  });
});

describe('a follower whose app is closed', () => {
  async function followTrip() {
    const trip = await harness.startTrip();
    const phone = await harness.createPhone(trip.follower);
    async function runPeriodicSync() {
      phone.relaunchApp();
      await phone.services.backgroundTasks.runPeriodicSync();
    }
    await runPeriodicSync();
    return { trip, phone, runPeriodicSync };
  }

  test('holds a reminder at the deadline', async () => {
    const { trip, phone } = await followTrip();

    expect(listScheduled(phone)).toMatchObject([
      { title: 'Check that Petrel is back', time: getDeadline(trip.plan) },
    ]);
  });

  test('has the reminder replaced by the alert', async () => {
    const { trip, phone, runPeriodicSync } = await followTrip();
    await passDeadline(harness.server, trip.plan);
    phone.notifications.showDueReminders();

    await runPeriodicSync();

    expect(listDisplayedTitles(phone)).toEqual(['Petrel is overdue']);
  });

  test('is shown the alert once across launches', async () => {
    const { trip, phone, runPeriodicSync } = await followTrip();
    await passDeadline(harness.server, trip.plan);

    await runPeriodicSync();
    await runPeriodicSync();

    expect(phone.notifications.history).toHaveLength(1);
  });

  test('is shown only the all-clear of an alert that is already resolved', async () => {
    const { trip, phone, runPeriodicSync } = await followTrip();
    await passDeadline(harness.server, trip.plan);
    await trip.performAction({ type: 'end' });

    await runPeriodicSync();

    expect(phone.notifications.history).toMatchObject([
      { title: expect.stringMatching(/^All clear/) },
    ]);
  });

  test('is not shown an alert whose response arrives after sign-out', async () => {
    const { trip, phone } = await followTrip();
    await passDeadline(harness.server, trip.plan);
    const { api, follow } = await phone.restoreUserServices();
    const { sendRequest } = api;
    api.sendRequest = async (request) => {
      const result = await sendRequest(request);
      if (request.path === '/notifications') await phone.services.session.signOut();
      return result;
    };

    await follow.syncInBackground();

    expect(listDisplayedTitles(phone)).toEqual([]);
  });

  test('has the reminder rescheduled after an extension', async () => {
    const { trip, phone, runPeriodicSync } = await followTrip();
    await trip.performAction({
      type: 'extend',
      eta: toIsoTime(Date.parse(trip.plan.eta) + HOUR_MS),
    });

    await runPeriodicSync();

    expect(listScheduled(phone)).toMatchObject([{ time: getDeadline(trip.plan) + HOUR_MS }]);
  });

  test('has a displayed reminder dismissed when the trip turns out to have ended', async () => {
    const { trip, phone, runPeriodicSync } = await followTrip();
    await trip.performAction({ type: 'end' });
    await passDeadline(harness.server, trip.plan);
    phone.notifications.showDueReminders();

    await runPeriodicSync();

    expect(phone.notifications.history).toHaveLength(1);
    expect(listDisplayedTitles(phone)).toEqual([]);
  });

  test('has the plan and its reminder cleared after the code is revoked', async () => {
    const { trip, phone, runPeriodicSync } = await followTrip();
    await trip.skipper.http.post(`/plans/${trip.plan.id}/revoke-code`);

    await runPeriodicSync();

    expect(listScheduled(phone)).toEqual([]);
    expect([...phone.storage.values].join()).not.toContain(trip.plan.id);
  });
});
