import { buildShareText } from '@core/plans/shareText';
import { HOUR_MS, MINUTE_MS } from '@core/time/time';
import { waitUntil } from '@dev/testing/waitUntil';
import { fireEvent } from '@testing-library/react-native';
import { lightColors } from '@ui/tokens';

import { renderApp } from './support/appDriver';
import { setUpTripHarness } from './support/tripScenarios';

const harness = setUpTripHarness();

async function openFollowedPlan({ follower }) {
  const app = renderApp(await harness.createPhone(follower));
  for (const name of [/^Follow tab/, /^Petrel/]) await app.pressControl(name);
  await app.findControl('Unfollow');
  await app.waitForRemoval(/^Checking/);
  return app;
}

async function submitCode(user, text) {
  const app = renderApp(await harness.createPhone(user));
  await app.pressControl('Follow tab');
  await app.enterText('Share code', text);
  await app.pressControl('Find plan');
  return app;
}

async function passDeadline() {
  harness.server.clock.advanceTime(5 * HOUR_MS + MINUTE_MS);
  await harness.server.checkDeadlines();
}

describe('joining', () => {
  test('a pasted share text previews the plan, asks for a name, and joins', async () => {
    const trip = await harness.fileTrip();
    const app = await submitCode(
      await harness.server.createUser({ displayName: null }),
      buildShareText(trip.plan),
    );

    await app.enterText('Your name', 'Ana Reyes');
    await app.pressControl('Follow this plan');

    await app.findControl('Unfollow');
    expect((await trip.readServerPlan()).followers).toContainEqual(
      expect.objectContaining({ displayName: 'Ana Reyes' }),
    );
  });

  test('names the e-mail address for alerts, and asks for notification permission', async () => {
    const { plan } = await harness.fileTrip();
    const apiUser = await harness.server.createUser();
    const app = await submitCode(apiUser, plan.shareCode.toLowerCase());
    app.phone.notifications.permissions.areNotificationsAllowed = false;
    await app.findText(new RegExp(`by e-mail to ${apiUser.user.email}`));

    await app.pressControl('Follow this plan');

    await app.findControl('Unfollow');
    expect(app.phone.notifications.permissions.areNotificationsAllowed).toBe(true);
  });

  test("an unknown code shows the server's message, and stays in the field", async () => {
    const app = await submitCode(await harness.server.createUser(), 'zzzz-zzzz');
    await app.findText(/No open float plan has that code/);

    await app.pressControl('Back');

    await waitUntil(() =>
      expect(app.view.getByLabelText('Share code')).toHaveDisplayValue('zzzz-zzzz'),
    );
  });

  test('unfollowing removes the plan', async () => {
    const app = await openFollowedPlan(await harness.fileTrip());

    for (const name of ['Unfollow', 'Stop following']) await app.pressControl(name);

    expect(await app.findText('You are not following anyone')).toBeOnTheScreen();
  });
});

describe('the plan screen', () => {
  test.each([
    ['Underway, waiting for the first position', () => {}],
    ['Underway', (trip) => trip.recordMinutes(1)],
    ['Sharing paused', (trip) => trip.performAction({ type: 'set_sharing', isSharing: false })],
    ['Past the ETA', () => harness.server.clock.advanceTime(4.5 * HOUR_MS)],
    ['Trip completed', (trip) => trip.performAction({ type: 'end' })],
    [
      'You no longer follow this plan',
      ({ skipper, plan }) => skipper.http.post(`/plans/${plan.id}/revoke-code`),
    ],
  ])('changes to "%s"', async (expectedText, changeTrip) => {
    const trip = await harness.startTrip();
    const app = await openFollowedPlan(trip);

    await changeTrip(trip);

    expect(await app.findText(expectedText)).toBeOnTheScreen();
  });

  test('changes from "Not started" to "Trip cancelled"', async () => {
    const trip = await harness.fileTrip();
    const app = await openFollowedPlan(trip);
    await app.findText('Not started');

    await trip.skipper.http.post(`/plans/${trip.plan.id}/cancel`);

    expect(await app.findText('Trip cancelled')).toBeOnTheScreen();
  });

  test.each([
    [6, 'warning'],
    [16, 'danger'],
  ])('shows an age of %i minutes in the %s colour, without a message', async (ageMin, tone) => {
    const trip = await harness.startTrip();
    await trip.recordMinutes(1);
    const app = await openFollowedPlan(trip);

    harness.server.clock.advanceTime(ageMin * MINUTE_MS);

    expect(await app.findText(`Last fix ${ageMin} min ago`)).toHaveStyle({
      color: lightColors[tone].main,
    });
  });

  test("measures the age by the server's clock when the phone is 10 minutes slow", async () => {
    const trip = await harness.startTrip();
    await trip.recordMinutes(1);
    harness.server.clock.advanceTime(7 * MINUTE_MS);
    const phone = await harness.createPhone(trip.follower);
    phone.clockErrorMs = -10 * MINUTE_MS;
    const app = renderApp(phone);

    for (const name of ['Follow tab', /^Petrel/]) await app.pressControl(name);

    expect(await app.findText('Last fix 7 min ago')).toBeOnTheScreen();
  });

  test("does not blame the boat when the follower's phone is offline", async () => {
    const trip = await harness.startTrip();
    await trip.recordMinutes(1);
    harness.server.clock.advanceTime(10 * MINUTE_MS);
    const app = await openFollowedPlan(trip);
    await app.findText('No word from the boat');

    app.phone.setAirplaneMode(true);

    await app.findText('Your phone is offline');
    expect(app.view.queryByText('No word from the boat')).toBeNull();
  });

  test('copies the position in degrees and decimal minutes', async () => {
    const trip = await harness.startTrip();
    await trip.recordMinutes(1);
    const app = await openFollowedPlan(trip);

    await app.pressControl('Copy position');

    expect(app.phone.device.copiedTexts).toEqual(["37° 49.200' N, 122° 24.000' W"]);
  });

  test('keeps the camera on the boat until the user pans', async () => {
    const trip = await harness.startTrip();
    const app = await openFollowedPlan(trip);
    const getCameraCenter = () => app.getMapElement('map-camera').props.stop.center;
    await trip.recordMinutes(1);
    await waitUntil(() => expect(getCameraCenter()).toEqual([-122.4, 37.82]));

    fireEvent(app.getMapElement('map'), 'regionWillChange', {
      nativeEvent: { userInteraction: true },
    });

    expect(getCameraCenter()).toBeUndefined();
  });
});

describe('an overdue boat', () => {
  test('acceptance check 9: the plan becomes overdue, and the follower gets one notification', async () => {
    const trip = await harness.startTrip();
    const app = await openFollowedPlan(trip);

    await passDeadline();
    await harness.server.checkDeadlines();

    await app.findText('Overdue by 1 h 1 min');
    await waitUntil(() => expect(app.phone.notifications.history).not.toEqual([]));
    await app.phone.services.backgroundTasks.runPeriodicSync();
    expect(app.phone.notifications.history).toMatchObject([{ title: 'Petrel is overdue' }]);
    expect((await trip.readServerPlan()).status).toBe('overdue');
  });

  test('leads from the notification to the rescue call, and on to the all-clear', async () => {
    const trip = await harness.startTrip();
    await trip.recordMinutes(1);
    const app = renderApp(await harness.createPhone(trip.follower));
    const { notifications, device } = app.phone;
    await passDeadline();
    await waitUntil(() => expect(notifications.history).toHaveLength(1));

    notifications.tapNotification(notifications.history[0]);
    await app.pressControl(/^Call Maya Okafor/);
    await app.pressControl(/^Call Coast Guard/);
    expect(device.openedUrls).toEqual(['tel:4155550142', 'tel:4155550100']);
    expect(await app.findText(/Last known position: 37° 49.200' N/)).toBeOnTheScreen();

    await trip.performAction({ type: 'end' });
    await app.findText('Trip completed');
    await waitUntil(() =>
      expect([...notifications.displayed.values()]).toMatchObject([
        { title: expect.stringMatching(/^All clear/) },
      ]),
    );
    expect(app.view.queryByText('Call the skipper')).toBeNull();
  });

  test('keeps the script on screen while the follower leaves the app to call', async () => {
    const trip = await harness.startTrip();
    await passDeadline();
    const app = await openFollowedPlan(trip);

    app.phone.device.setForeground(false);

    await app.findText(/^Checking/);
    expect(app.view.queryByText('Report to read out')).toBeOnTheScreen();
  });

  test('has rescue steps that open from the cache after a launch without signal', async () => {
    const trip = await harness.startTrip();
    const phone = await harness.createPhone(trip.follower);
    await phone.services.backgroundTasks.runPeriodicSync();
    phone.setAirplaneMode(true);
    await passDeadline();
    phone.notifications.showDueReminders();
    phone.relaunchApp();
    const app = renderApp(phone);

    phone.notifications.tapNotification(phone.notifications.history[0]);

    await app.findText('Check that Petrel is back');
    expect(await app.findControl(/^Call Coast Guard/)).toBeOnTheScreen();
  });

  test("has a script in UTC when the follower's phone lacks the plan's time zone", async () => {
    const trip = await harness.startTrip();
    await passDeadline();
    await harness.server.database.runQuery('update float_plans set time_zone = $1 where id = $2', [
      'America/Future_Zone',
      trip.plan.id,
    ]);

    const app = await openFollowedPlan(trip);

    expect(await app.findText(/^It was due back on .* UTC\.$/)).toBeOnTheScreen();
  });

  test('never shows rescue steps for a reminder whose trip has ended', async () => {
    const trip = await harness.startTrip();
    const phone = await harness.createPhone(trip.follower);
    await phone.services.backgroundTasks.runPeriodicSync();
    await trip.performAction({ type: 'end' });
    await passDeadline();
    phone.notifications.showDueReminders();
    // Nothing is fetched in the background, so the screen first renders the outdated copy.
    phone.device.setForeground(false);
    const app = renderApp(phone);

    phone.notifications.tapNotification(phone.notifications.history[0]);

    await app.findText(/^Checking/);
    expect(app.view.queryByText('Call the skipper')).toBeNull();
    phone.device.setForeground(true);
    expect(await app.findText('Trip completed')).toBeOnTheScreen();
  });
});

test('the list does not call a boat overdue from a copy that predates the deadline', async () => {
  const trip = await harness.startTrip();
  const app = renderApp(await harness.createPhone(trip.follower));
  await app.pressControl('Follow tab');
  await app.findText('Underway, no position yet');
  app.phone.device.setForeground(false);

  await trip.performAction({ type: 'end' });
  await passDeadline();

  expect(await app.findText('Check that it is back')).toBeOnTheScreen();
});
