import { formatTimeInSentence } from '@core/format/times';
import { getDeadline } from '@core/plans/plan';
import { HOUR_MS, MINUTE_MS, toIsoTime } from '@core/time/time';
import { waitUntil } from '@dev/testing/waitUntil';

import { renderApp, renderApps } from './support/appDriver';
import { setUpTripHarness } from './support/tripScenarios';

const harness = setUpTripHarness();

async function openStartSheet(app) {
  for (const name of ['Plans tab', /^Petrel/, 'Start trip']) await app.pressControl(name);
}

async function renderUnderwayChart() {
  const trip = await harness.startTrip();
  const app = renderApp(trip.phone);
  await app.findControl('Extend ETA');
  return { trip, app };
}

function waitForServerPlan(trip, expected) {
  return waitUntil(async () => expect(await trip.readServerPlan()).toMatchObject(expected));
}

test("acceptance check 8: fixes from 3 minutes in airplane mode fill in the follower's trail", async () => {
  const trip = await harness.fileTrip();
  const [skipperApp, followerApp] = renderApps(
    trip.phone,
    await harness.createPhone(trip.follower),
  );
  await openStartSheet(skipperApp);
  await skipperApp.pressControl('Start and share');
  await skipperApp.findControl('Go to my position');
  await trip.phone.deliverReading({ lat: 37.82 });
  await skipperApp.findText('Sharing with 1');
  for (const name of ['Follow tab', /^Petrel/]) await followerApp.pressControl(name);

  trip.phone.setAirplaneMode(true);
  for (const lat of [37.821, 37.822, 37.823]) {
    harness.server.clock.advanceTime(MINUTE_MS);
    await trip.phone.deliverReading({ lat });
  }
  await skipperApp.findText(/3 positions not sent/);
  trip.phone.setAirplaneMode(false);

  const expectedLats = [37.82, 37.821, 37.822, 37.823];
  const getTrailLats = () =>
    followerApp
      .getOverlayData('recent-trail')
      .features[0].geometry.coordinates.map(([, lat]) => lat);
  await waitUntil(() => expect(getTrailLats()).toEqual(expectedLats));
  expect((await trip.readServerFixes()).map(({ lat }) => lat)).toEqual(expectedLats);
});

describe('the readiness check', () => {
  test('asks for notification permission', async () => {
    const { phone } = await harness.fileTrip();
    phone.notifications.permissions.areNotificationsAllowed = false;

    await openStartSheet(renderApp(phone));

    expect(phone.notifications.permissions.areNotificationsAllowed).toBe(true);
  });

  test('opens the system settings for exact alarms and battery optimisation', async () => {
    const { phone } = await harness.fileTrip();
    phone.notifications.permissions.areExactAlarmsAllowed = false;
    phone.device.hasBatteryOptimization = true;
    const app = renderApp(phone);
    await openStartSheet(app);

    await app.pressControl('Allow alarms');
    await app.pressControl('Open battery settings');

    expect(phone.device.openedSettings).toEqual(['alarms', 'battery']);
  });

  test('requests background location after foreground location, and only once', async () => {
    const { phone } = await harness.fileTrip();
    phone.location.permission.scope = 'undetermined';
    phone.location.promptAnswer = 'foreground';
    const app = renderApp(phone);
    await app.findControl('Go to my position');
    await openStartSheet(app);

    await app.pressControl('Allow all the time');
    await waitUntil(() => expect(phone.location.calls).toHaveLength(2));
    await app.pressControl('Allow all the time');

    expect(phone.location.calls).toEqual(['requestForeground', 'requestBackground']);
    expect(phone.device.openedSettings).toEqual(['app']);
  });

  test('starts the trip unshared when location is denied', async () => {
    const trip = await harness.fileTrip();
    trip.phone.location.permission.scope = 'denied';
    const app = renderApp(trip.phone);
    await openStartSheet(app);

    await app.pressControl('Start without sharing');

    await app.findText('Not sharing: location is off');
    await waitForServerPlan(trip, { status: 'active', isSharing: false });
  });

  test('offers a new ETA, counted from now, when the ETA has passed', async () => {
    const trip = await harness.fileTrip();
    harness.server.clock.advanceTime(4.5 * HOUR_MS);
    const app = renderApp(trip.phone);
    await openStartSheet(app);

    await app.pressControl(/^\+2 h/);
    await app.pressControl('Start and share');

    await waitForServerPlan(trip, {
      status: 'active',
      eta: toIsoTime(harness.server.clock.getTime() + 2 * HOUR_MS),
    });
  });
});

describe('the underway panel', () => {
  test('says "Sharing with" only after the server has accepted a fix', async () => {
    const { trip, app } = await renderUnderwayChart();
    await app.findText('Not sharing: waiting for GPS');

    await trip.recordMinutes(1);

    expect(await app.findText('Sharing with 1')).toBeOnTheScreen();
  });

  test('stops saying "Sharing with" when uploads fail', async () => {
    const { trip, app } = await renderUnderwayChart();
    await trip.recordMinutes(1);
    trip.phone.network.setMode('captive_portal');

    await trip.recordMinutes(1);

    expect(await app.findText('Not live: waiting to upload')).toBeOnTheScreen();
  });

  test('shows the speed and the distance run', async () => {
    const { trip, app } = await renderUnderwayChart();
    await trip.phone.deliverReading({ lat: 37.8 });
    harness.server.clock.advanceTime(2 * MINUTE_MS);

    await trip.phone.deliverReading({ lat: 37.81, speedMps: 5.144 });

    await waitUntil(() =>
      expect(app.view.getByLabelText('Distance run: 0.6 nm')).toBeOnTheScreen(),
    );
    expect(app.view.getByLabelText('Speed: 10.0 kn')).toBeOnTheScreen();
  });

  test('returns after a launch without signal', async () => {
    const trip = await harness.startTrip();
    trip.phone.setAirplaneMode(true);
    await trip.recordMinutes(2);
    trip.phone.relaunchApp();

    const app = renderApp(trip.phone);

    expect(await app.findText(/2 positions not sent/)).toBeOnTheScreen();
  });

  test('warns that sharing stops in the background with foreground-only permission', async () => {
    const trip = await harness.startTrip();
    trip.phone.location.permission.scope = 'foreground';

    expect(
      await renderApp(trip.phone).findText('Sharing stops in the background'),
    ).toBeOnTheScreen();
  });

  test('warns when the background task delivers nothing', async () => {
    const { trip, app } = await renderUnderwayChart();
    trip.phone.device.setForeground(false);
    harness.server.clock.advanceTime(3 * MINUTE_MS);

    trip.phone.device.setForeground(true);

    expect(await app.findText('Background location is not working')).toBeOnTheScreen();
  });

  test('asks for precise location at an accuracy of 2,000 m', async () => {
    const { trip, app } = await renderUnderwayChart();

    await trip.phone.deliverReading({ accuracyM: 2000 });

    expect(await app.findControl('Turn on precise location')).toBeOnTheScreen();
  });

  test('warns when the server rejects a fix', async () => {
    const trip = await harness.startTrip();
    await trip.phone.deliverReading({ lat: 91 });

    expect(await renderApp(trip.phone).findText('1 position was refused')).toBeOnTheScreen();
  });

  test('pauses sharing with the Share live button', async () => {
    const { trip, app } = await renderUnderwayChart();

    await app.pressControl('Share live');

    await app.findText('Sharing paused');
    await waitForServerPlan(trip, { isSharing: false });
  });

  test('extends the ETA by an hour', async () => {
    const { trip, app } = await renderUnderwayChart();

    await app.pressControl('Extend ETA');
    await app.pressControl(/^\+1 h/);

    await waitForServerPlan(trip, { eta: toIsoTime(Date.parse(trip.plan.eta) + HOUR_MS) });
  });

  test('extends the ETA to a picked time', async () => {
    const { trip, app } = await renderUnderwayChart();
    const eta = Date.parse(trip.plan.eta) + 5 * HOUR_MS;

    await app.pressControl('Extend ETA');
    await app.pickTime('Pick a time', eta);

    await waitForServerPlan(trip, { eta: toIsoTime(eta) });
  });

  test('does not end the trip on taps alone', async () => {
    const { trip, app } = await renderUnderwayChart();

    await app.pressControl('End trip');
    await app.pressControl('Hold to end the trip');

    await app.findText(/Keep holding/);
    expect((await trip.readServerPlan()).status).toBe('active');
    expect(trip.services.queue.actions.getState().unsent).toEqual([]);
  });

  test('states the consequence of an unsent End trip until it is acknowledged', async () => {
    const { trip, app } = await renderUnderwayChart();
    const deadline = formatTimeInSentence(getDeadline(trip.plan), harness.server.clock.getTime());
    trip.phone.setAirplaneMode(true);

    await app.pressControl('End trip');
    await app.holdControl('Hold to end the trip');

    expect(
      await app.findText(`Unless you get signal, your followers will be alerted at ${deadline}.`),
    ).toBeOnTheScreen();
    trip.phone.setAirplaneMode(false);
    await app.waitForRemoval(/Not sent yet/);
    await waitForServerPlan(trip, { status: 'completed' });
  });

  test('does not promise the deadline of an unsent extension', async () => {
    const trip = await harness.startTrip();
    trip.phone.setAirplaneMode(true);
    await trip.performAction({
      type: 'extend',
      eta: toIsoTime(Date.parse(trip.plan.eta) + HOUR_MS),
    });
    harness.server.clock.advanceTime(5.5 * HOUR_MS);

    const app = renderApp(trip.phone);

    await app.findText('You are past your ETA');
    expect(app.view.queryAllByText(/will be alerted at/)).toHaveLength(0);
  });

  test('says to keep the app open when the task cannot send an action', async () => {
    const trip = await harness.startTrip();
    trip.phone.location.permission.scope = 'foreground';
    trip.phone.setAirplaneMode(true);
    await trip.performAction({ type: 'end' });

    expect(
      await renderApp(trip.phone).findText(/Keep Dueback open until this is sent/),
    ).toBeOnTheScreen();
  });

  test('shows a refused action until it is dismissed', async () => {
    const trip = await harness.startTrip();
    await trip.skipper.http.post(`/plans/${trip.plan.id}/end`);
    await trip.performAction({ type: 'extend', eta: toIsoTime(getDeadline(trip.plan)) });
    const app = renderApp(trip.phone);
    expect(await app.findText('Extend ETA did not go through')).toBeOnTheScreen();

    await app.pressControl('Dismiss');

    await app.waitForRemoval('Extend ETA did not go through');
  });

  test('offers a conditions report after End trip', async () => {
    const { app } = await renderUnderwayChart();

    await app.pressControl('End trip');
    await app.holdControl('Hold to end the trip');

    expect(await app.findControl('Report conditions')).toBeOnTheScreen();
  });
});

test('a tap on a reminder opens the plan', async () => {
  const { trip, app } = await renderUnderwayChart();

  trip.phone.notifications.tapNotification([...trip.phone.notifications.scheduled.values()][0]);

  expect(await app.findText('Live position')).toBeOnTheScreen();
});

test('a sheet does not cover the screen that a notification opens', async () => {
  const { trip, app } = await renderUnderwayChart();
  await app.pressControl('End trip');
  await app.findText('End this trip?');

  trip.phone.notifications.tapNotification([...trip.phone.notifications.scheduled.values()][0]);

  await app.waitForRemoval('End this trip?');
  expect(await app.findText('Live position')).toBeOnTheScreen();
});
