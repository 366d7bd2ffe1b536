import { waitUntil } from '@dev/testing/waitUntil';

import { renderApp } from './support/appDriver';
import { setUpTripHarness } from './support/tripScenarios';

const harness = setUpTripHarness();

async function openSettings(phone) {
  const app = renderApp(phone);
  await app.pressControl('Settings tab');
  return app;
}

test('metric units apply on the plan screen', async () => {
  const app = await openSettings((await harness.fileTrip()).phone);

  for (const name of ['Metres, km', 'Plans tab', /^Petrel/]) await app.pressControl(name);

  expect(await app.findText('9.8 m sloop, white hull')).toBeOnTheScreen();
});

test('the report radius is saved to the account', async () => {
  const { phone, skipper } = await harness.fileTrip();
  const app = await openSettings(phone);

  await app.pressControl('10 nm');

  await waitUntil(async () => expect((await skipper.http.get('/me')).data.radiusNm).toBe(10));
});

test('the name and phone can be changed', async () => {
  const app = await openSettings((await harness.fileTrip()).phone);
  await app.pressControl('Name and phone');
  await app.enterText('Your name', 'Maya O.');

  await app.pressControl('Save');

  expect(await app.findText('Maya O. · 415 555 0142')).toBeOnTheScreen();
});

test("turning notifications off cancels this phone's reminders", async () => {
  const { phone } = await harness.startTrip();
  const app = await openSettings(phone);
  expect(phone.notifications.scheduled.size).toBe(4);

  await app.pressControl('Notifications on this phone');

  await waitUntil(() => expect(phone.notifications.scheduled.size).toBe(0));
});

test.each([
  ['Safety disclaimer', 'Not a rescue service'],
  ['Chart and data credits', /GeoNames/],
])('"%s" opens its screen', async (name, expectedText) => {
  const app = await openSettings((await harness.fileTrip()).phone);

  await app.pressControl(name);

  expect(await app.findText(expectedText)).toBeOnTheScreen();
});

test('signing out revokes the token', async () => {
  const apiUser = await harness.server.createUser();
  const app = await openSettings(await harness.createPhone(apiUser));

  await app.pressControl('Sign out');

  await app.findControl('Send code');
  expect((await apiUser.http.get('/me')).status).toBe(401);
});

test('signing out with a trip underway and unsent items asks first', async () => {
  const trip = await harness.startTrip();
  trip.phone.setAirplaneMode(true);
  await trip.recordMinutes(2);
  const app = await openSettings(trip.phone);

  await app.pressControl('Sign out');

  expect(
    await app.findText(/You have a trip underway.*2 items have not been sent/s),
  ).toBeOnTheScreen();
});

test('deleting the account stops sharing and clears the phone', async () => {
  const { phone, skipper } = await harness.startTrip();
  const app = await openSettings(phone);

  for (const name of ['Delete account', 'Delete everything']) await app.pressControl(name);

  await app.findControl('Send code');
  await waitUntil(() =>
    expect([...phone.storage.values, ...phone.secretStorage.values].join()).not.toContain(
      skipper.user.id,
    ),
  );
  expect([phone.location.isTaskRunning, phone.notifications.scheduled.size]).toEqual([false, 0]);
  expect(
    await harness.server.database.runQuery('select id from users where id = $1', [skipper.user.id]),
  ).toEqual([]);
});
