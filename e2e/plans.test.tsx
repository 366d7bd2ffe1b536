import { HOUR_MS } from '@core/time/time';
import { createDraftPlan } from '@dev/testing/planRequests';
import { waitUntil } from '@dev/testing/waitUntil';

import { renderApp } from './support/appDriver';
import { setUpTripHarness } from './support/tripScenarios';

const harness = setUpTripHarness();

async function openPlansTab(user) {
  const app = renderApp(await harness.createPhone(user));
  await app.pressControl('Plans tab');
  return app;
}

async function openPlan(user) {
  const app = await openPlansTab(user);
  await app.pressControl(/^Petrel/);
  return app;
}

async function createSkipperWithDraft() {
  const skipper = await harness.server.createUser();
  await createDraftPlan(skipper, harness.server.clock.getTime());
  return skipper;
}

async function fillBoatForm(app) {
  await app.enterText('Boat name', 'Tern');
  await app.enterText('Type', 'skiff');
  await app.enterText(/^Length/, '16');
  await app.enterText('Hull colour', 'Green');
}

const readItems = async ({ http }, path) => (await http.get(path)).data.items;

describe('the editor', () => {
  test('files a first plan, with a boat and a crew member added on the way', async () => {
    const skipper = await harness.server.createUser({ displayName: null, phone: null });
    const app = await openPlansTab(skipper);
    await app.pressControl('New float plan');
    await app.enterText('Destination', 'Tomales Bay');
    await app.pressControl('Add a boat');
    await fillBoatForm(app);
    await app.pressControl('Save boat');
    await app.pressControl('Add a crew member');
    await app.enterText('Name', 'Tom Reyes');
    await app.pressControl('Save crew member');
    await app.enterText('Your name', 'Maya');
    await app.enterText('Your phone', '(415) 555-0142');
    await app.enterText('Rescue phone', '+1 415 555 0100');

    await app.pressControl('File');

    await app.findText('Nobody will be alerted');
    expect(await readItems(skipper, '/plans')).toMatchObject([
      {
        status: 'filed',
        destination: 'Tomales Bay',
        boat: { name: 'Tern' },
        crew: [{ name: 'Tom Reyes' }],
        skipper: { displayName: 'Maya', phone: '(415) 555-0142' },
      },
    ]);
  });

  test('shows the error of each missing field', async () => {
    const app = await openPlansTab(await harness.server.createUser({ phone: null }));
    await app.pressControl('New float plan');

    await app.pressControl('File');

    await waitUntil(() =>
      expect(app.view.getAllByRole('alert').map(({ children }) => children.join())).toEqual([
        'Choose a boat',
        'Enter your phone number',
        'Add at least one crew member, or tick Solo',
        'Rescue phone must have 7–15 digits',
      ]),
    );
  });

  test('acceptance check 7: an ETA before departure blocks File', async () => {
    const skipper = await createSkipperWithDraft();
    const app = await openPlan(skipper);
    await app.pressControl('Edit');
    await app.pickTime('Departure', harness.server.clock.getTime() + 5 * HOUR_MS);

    await app.pressControl('File');

    expect(await app.findText('ETA must be after departure')).toBeOnTheScreen();
    expect(await readItems(skipper, '/plans')).toMatchObject([{ status: 'draft' }]);
  });

  test('saves an incomplete draft', async () => {
    const skipper = await harness.server.createUser();
    const app = await openPlansTab(skipper);
    await app.pressControl('New float plan');

    await app.pressControl('Save draft');

    await app.findText('Draft');
    expect(await readItems(skipper, '/plans')).toMatchObject([{ status: 'draft', boatId: null }]);
  });

  test('saves one plan, with later edits, after a response is lost', async () => {
    const skipper = await harness.server.createUser();
    const app = await openPlansTab(skipper);
    await app.pressControl('New float plan');
    app.phone.network.setMode('lost_responses');
    await app.pressControl('Save draft');
    await app.findText(/Could not reach Dueback/);
    app.phone.network.setMode('online');

    await app.enterText('Destination', 'Tomales Bay');
    await app.pressControl('Save draft');

    await app.findText('Draft');
    expect(await readItems(skipper, '/plans')).toMatchObject([{ destination: 'Tomales Bay' }]);
  });

  test("shows the server's refusal and keeps what was typed", async () => {
    const { skipper, plan } = await harness.fileTrip();
    const app = await openPlan(skipper);
    await app.pressControl('Edit');
    await app.enterText('Destination', 'Tomales Bay');
    await skipper.http.post(`/plans/${plan.id}/start`);

    await app.pressControl('Save changes');

    await app.findText('Only a draft or filed plan can be edited');
    expect(app.view.getByLabelText('Destination')).toHaveDisplayValue('Tomales Bay');
  });

  test('asks before it discards changes', async () => {
    const app = await openPlansTab(await harness.server.createUser());
    await app.pressControl('New float plan');
    await app.enterText('Destination', 'Tomales Bay');

    await app.pressControl('Back');
    await app.pressControl('Discard');

    expect(await app.findText('No float plans yet')).toBeOnTheScreen();
  });

  test('adds a route, which the chart draws during the trip', async () => {
    const { skipper } = await harness.fileTrip();
    const points = [
      { lat: 37.8, lon: -122.4 },
      { lat: 37.9, lon: -122.4 },
    ];
    await skipper.http.post('/routes', { name: 'North run', source: 'tapped', points });
    const app = await openPlan(skipper);

    for (const name of [
      'Edit',
      'Route (optional)',
      'North run',
      'Save changes',
      'Start trip',
      'Start and share',
    ])
      await app.pressControl(name);

    await waitUntil(() =>
      expect(app.getOverlayData('route').coordinates).toEqual([
        points.map(({ lat, lon }) => [lon, lat]),
      ]),
    );
  });
});

describe('the plan screen', () => {
  test('files a complete draft', async () => {
    const app = await openPlan(await createSkipperWithDraft());

    await app.pressControl('File');

    expect(await app.findText('Filed, not started')).toBeOnTheScreen();
  });

  test('asks for notification permission at File, which schedules the reminders', async () => {
    const app = await openPlan(await createSkipperWithDraft());
    const { permissions } = app.phone.notifications;
    permissions.areNotificationsAllowed = false;

    await app.pressControl('File');

    await waitUntil(() => expect(permissions.areNotificationsAllowed).toBe(true));
  });

  test('says that a filed plan has no reminders while notifications are off', async () => {
    const { phone } = await harness.fileTrip();
    phone.notifications.permissions.areNotificationsAllowed = false;
    const app = renderApp(phone);

    for (const name of ['Plans tab', /^Petrel/]) await app.pressControl(name);

    expect(await app.findText('Notifications are off')).toBeOnTheScreen();
  });

  test('shares text that ends with the follow link', async () => {
    const { skipper, plan } = await harness.fileTrip();
    const app = await openPlan(skipper);

    await app.pressControl('Share');

    expect(app.phone.device.sharedTexts).toEqual([
      expect.stringMatching(`dueback://follow/${plan.shareCode}$`),
    ]);
  });

  test('revokes the code, and says that nobody follows', async () => {
    const app = await openPlan((await harness.fileTrip()).skipper);
    await app.findText('Followed by Ben Lindqvist');

    await app.pressControl('Revoke code');
    await app.findText(/This removes Ben Lindqvist/);
    await app.pressControl('Revoke and get a new code');

    expect(await app.findText('Nobody will be alerted')).toBeOnTheScreen();
  });

  test('cancels a plan, and then deletes it', async () => {
    const { skipper } = await harness.fileTrip();
    const app = await openPlan(skipper);

    for (const name of ['Cancel plan', 'Yes, cancel the plan', 'Delete plan', 'Delete'])
      await app.pressControl(name);

    await app.findText('No float plans yet');
    expect(await readItems(skipper, '/plans')).toEqual([]);
  });

  test('repeats a past trip, which is underway after five taps', async () => {
    const trip = await harness.startTrip();
    await trip.performAction({ type: 'end' });
    harness.server.clock.advanceTime(24 * HOUR_MS);
    const app = await openPlansTab(trip.skipper);

    for (const name of [/^Petrel/, 'Repeat this trip', 'File', 'Start trip', 'Start and share'])
      await app.pressControl(name);

    await waitUntil(async () =>
      expect(await readItems(trip.skipper, '/plans')).toMatchObject([
        { status: 'active', destination: 'Angel Island' },
        { status: 'completed' },
      ]),
    );
  });
});

describe('boats and crew', () => {
  test("acceptance check 11: deleting a draft's boat warns, and the draft then needs a boat", async () => {
    const app = await openPlansTab(await createSkipperWithDraft());
    for (const name of ['Boats', 'Petrel', 'Delete boat']) await app.pressControl(name);
    expect(await app.findText(/1 draft plan uses this boat/)).toBeOnTheScreen();

    await app.pressControl('Delete');
    await app.findText('No boats yet');
    for (const name of ['Back', /^No boat chosen/, 'File']) await app.pressControl(name);

    expect(await app.findText('Choose a boat')).toBeOnTheScreen();
  });

  test('an MMSI must have 9 digits', async () => {
    const app = await openPlansTab(await harness.server.createUser());
    for (const name of ['Boats', 'Add a boat']) await app.pressControl(name);
    await app.enterText('MMSI (optional)', '12345');

    await app.pressControl('Save boat');

    expect(await app.findText('MMSI must be exactly 9 digits')).toBeOnTheScreen();
  });

  test('a length typed in metres is stored in feet', async () => {
    const skipper = await harness.server.createUser({ units: 'metric' });
    const app = await openPlansTab(skipper);
    for (const name of ['Boats', 'Add a boat']) await app.pressControl(name);
    await fillBoatForm(app);

    await app.pressControl('Save boat');

    await app.findText('16 m skiff, green hull');
    expect(await readItems(skipper, '/boats')).toMatchObject([{ lengthFt: 52.49 }]);
  });

  test("a crew member can be linked to a follower's account", async () => {
    const { skipper, follower } = await harness.fileTrip();
    const app = await openPlansTab(skipper);
    for (const name of ['Crew', 'Add a crew member', 'Ben Lindqvist']) await app.pressControl(name);
    await app.enterText('Name', 'Ben');

    await app.pressControl('Save crew member');

    await app.findText('Linked account');
    expect(await readItems(skipper, '/crew')).toMatchObject([{ userId: follower.user.id }]);
  });

  test('a crew member can be deleted', async () => {
    const skipper = await harness.server.createUser();
    await skipper.http.post('/crew', { name: 'Tom Reyes' });
    const app = await openPlansTab(skipper);

    for (const name of ['Crew', 'Tom Reyes', 'Delete crew member', 'Delete'])
      await app.pressControl(name);

    expect(await app.findText('No crew yet')).toBeOnTheScreen();
  });
});
