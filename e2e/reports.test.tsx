import { formatClockTime } from '@core/format/times';
import { getDestination } from '@core/geo/distance';
import { toCoordinate } from '@core/geo/position';
import { HOUR_MS, MINUTE_MS, toIsoTime } from '@core/time/time';
import { createFakeClock } from '@dev/fakes/fakeClock';
import { createActivePlan } from '@dev/testing/planRequests';
import { postReport, postVote } from '@dev/testing/reportRequests';
import { BAY_POSITION } from '@dev/testing/testPhone';
import { waitUntil } from '@dev/testing/waitUntil';
import { deviceComponents } from '@lib/deviceComponents';
import { act, fireEvent } from '@testing-library/react-native';

import { renderApp, renderApps } from './support/appDriver';
import { loadAppModules } from './support/appModules';
import { setUpHarness } from './support/harness';

const PIN_POSITION = getDestination(BAY_POSITION, 90, 2);

const clock = createFakeClock(new Date().setHours(12, 0, 0, 0));
const harness = setUpHarness(() => ({ clock }));

// Loading two copies of the app is slow, and must not count against the first test's timeout.
[0, 1].forEach(loadAppModules);

// Every report of the previous test expires.
beforeEach(() => clock.advanceTime(24 * HOUR_MS));
afterEach(() => jest.restoreAllMocks());

async function createPhone(profile?) {
  return harness.createPhone(await harness.server.createUser(profile));
}

/** Resolves when the app has the fix, and the reports around it. */
async function deliverFirstFix({ phone }, reading?) {
  const { position, reports } = await phone.restoreUserServices();
  await waitUntil(async () => {
    await phone.deliverReading(reading);
    expect(position.getState()).not.toBeNull();
  });
  await reports.feed.refreshData();
}

async function openChart(profile?) {
  const app = renderApp(await createPhone(profile));
  await deliverFirstFix(app);
  return app;
}

/** The second app is `distanceNm` south of the first. */
async function openTwoCharts(distanceNm) {
  const apps = renderApps(await createPhone(), await createPhone());
  await deliverFirstFix(apps[0], { accuracyM: 30 });
  await deliverFirstFix(apps[1], getDestination(BAY_POSITION, 180, distanceNm));
  return apps;
}

async function postOtherReport(overrides?) {
  return postReport(await harness.server.createUser(), { ...PIN_POSITION, ...overrides });
}

async function waitForStoredReports(expected) {
  const { http } = await harness.server.createUser();
  await waitUntil(async () => {
    const { data } = await http.get('/reports', { params: BAY_POSITION });
    expect(data.items).toMatchObject(expected);
  });
}

async function pressControls(app, ...names) {
  for (const name of names) await app.pressControl(name);
}

function listPinFeatures(app) {
  return ['reports', 'new-own-reports'].flatMap((id) => app.getOverlayData(id).features);
}

function waitForPins(app, expected) {
  return waitUntil(() =>
    expect(listPinFeatures(app).map(({ properties }) => properties)).toMatchObject(expected),
  );
}

function pressFeatures(app, features) {
  fireEvent(app.getMapElement('map-source-reports'), 'press', {
    nativeEvent: { features },
    stopPropagation() {},
  });
}

async function openOnlyPin(app) {
  await waitForPins(app, [{}]);
  pressFeatures(app, listPinFeatures(app));
}

async function placePin(app, position) {
  await app.findText(/^Press and hold/);
  await app.touchMap('longPress', position);
}

test('acceptance check 2: a 3.5 ft wave report shows a solid pin, also on a second phone', async () => {
  const [reporter, reader] = await openTwoCharts(49);
  const liveReports = [];
  const { live } = await reader.phone.restoreUserServices();
  live.subscribeToMessages('report_updated', ({ report }) => liveReports.push(report));

  await pressControls(reporter, 'Report', 'Wave height', '3 ft');
  await reporter.findText('Slight');
  await reporter.pressControl('Higher waves');
  await reporter.findText('3.5 ft');
  expect(await reporter.findControl('At my position')).toBeChecked();
  await reporter.pressControl('Submit');

  const expectedPin = { sprite: 'light/wave_solid', heightLabel: '3.5 ft' };
  await waitForPins(reporter, [expectedPin]);
  await waitForPins(reader, [expectedPin]);
  // The report was pushed to the reader, who therefore did not wait for a poll.
  expect(liveReports).toMatchObject([{ waveFt: 3.5, gpsAccuracyM: 30 }]);
});

test('acceptance check 3: without location permission, a long press creates a hollow pin', async () => {
  const phone = await createPhone();
  phone.location.permission.scope = 'denied';
  const [reporter, reader] = renderApps(phone, await createPhone());
  await deliverFirstFix(reader);

  await pressControls(reporter, 'Report', 'Debris');
  await reporter.findText('Location permission is off.');
  expect(reporter.view.getByRole('radio', { name: 'At my position' })).toBeDisabled();
  await reporter.pressControl('Pin on chart');
  await placePin(reporter, PIN_POSITION);
  await pressControls(reporter, 'Use this pin', 'Submit');

  await waitForPins(reporter, [{ sprite: 'light/debris_hollow' }]);
  await openOnlyPin(reader);
  expect(await reader.findText('Pinned, unverified · just now')).toBeOnTheScreen();
});

test('acceptance check 4: three flags remove the pin for everyone', async () => {
  const [reporter, reader] = await openTwoCharts(2);
  await pressControls(reporter, 'Report', 'Debris', 'Submit');
  await waitForPins(reporter, [{ isUnsent: false }]);
  const report = { id: listPinFeatures(reporter)[0].properties.reportId };
  await openOnlyPin(reader);

  await postVote(await harness.server.createUser(), report, 'flag');
  await postVote(await harness.server.createUser(), report, 'flag');
  await reader.findText('2 flags');
  await pressControls(reader, 'Flag', 'Go back');

  await waitForPins(reporter, []);
  await waitForPins(reader, []);
});

test.each([
  ['Wave height', '6 ft', '6 ft · Moderate', 'light/wave_solid'],
  ['Weather', 'Squall', 'Squall', 'light/squall_solid'],
  ['Debris', 'Crab pots', 'Crab pots', 'light/debris_solid'],
  ['Wildlife', 'Whale', 'Whale', 'light/wildlife_solid'],
  ['Coast guard', 'Patrol', 'Patrol', 'light/coast_guard_solid'],
])("%s goes from its form to another user's detail screen", async (type, choice, value, sprite) => {
  const [reporter, reader] = await openTwoCharts(2);

  await pressControls(reporter, 'Report', type, choice, 'Submit');
  await waitForPins(reader, [{ sprite }]);
  await openOnlyPin(reader);

  await reader.findText(`${type} report`);
  expect(await reader.findText(value)).toBeOnTheScreen();
  expect(await reader.findText('At position · just now')).toBeOnTheScreen();
});

describe('the form', () => {
  test('uses the position and time at which Report was tapped', async () => {
    const app = await openChart();
    const createdAt = toIsoTime(clock.getTime());
    await app.pressControl('Report');

    clock.advanceTime(5 * MINUTE_MS);
    await app.phone.deliverReading(PIN_POSITION);
    await pressControls(app, 'Wildlife', 'Submit');

    await waitForStoredReports([{ ...BAY_POSITION, createdAt, mode: 'at_position' }]);
  });

  test.each([
    ['There was no GPS fix when you started this report.', () => null],
    [
      'Your last GPS fix was more than a minute old.',
      () => ({ timestamp: clock.getTime() - 48 * HOUR_MS }),
    ],
    ['Your GPS fix was not accurate to 328 ft.', () => ({ accuracyM: 101 })],
  ])('disables "At my position" with the reason "%s"', async (reason, buildReading) => {
    const app = renderApp(await createPhone());
    await app.findControl('Go to my position');
    const reading = buildReading();
    if (reading) await deliverFirstFix(app, reading);

    await pressControls(app, 'Report', 'Debris');

    await app.findText(reason);
    expect(app.view.getByRole('radio', { name: 'At my position' })).toBeDisabled();
  });

  test('starts pinned after a long press on the chart', async () => {
    const app = await openChart();

    await app.touchMap('longPress', PIN_POSITION);
    await pressControls(app, 'Debris', 'Submit');

    await waitForStoredReports([{ ...PIN_POSITION, mode: 'pinned', isUnverified: false }]);
  });

  test('shows a moved pin before Submit', async () => {
    const app = await openChart();
    await app.touchMap('longPress', BAY_POSITION);
    await pressControls(app, 'Debris', 'Move pin');

    await placePin(app, PIN_POSITION);
    await app.findText('2.0 nm, 090°T from you');
    await app.pressControl('Use this pin');

    await app.findControl('Submit');
    const { features } = await waitUntil(() => app.getOverlayData('single-report'));
    expect(features).toMatchObject([{ geometry: { coordinates: toCoordinate(PIN_POSITION) } }]);
  });

  test('refuses a pin beyond 25 nm, and explains the limit', async () => {
    const app = await openChart();

    await app.touchMap('longPress', getDestination(BAY_POSITION, 270, 26));
    await pressControls(app, 'Debris', 'Move the pin closer');

    await app.findText(/^Press and hold/);
    expect(app.view.getByRole('alert')).toHaveTextContent(/within 25 nm of your position/);
    expect(app.view.getByRole('button', { name: 'Use this pin' })).toBeDisabled();
  });

  test('stores metres as the nearest 0.5 ft, and shows metres on the pin', async () => {
    const app = await openChart({ units: 'metric' });

    await pressControls(app, 'Report', 'Wave height', '1 m', 'Submit');

    await waitForStoredReports([{ waveFt: 3.5 }]);
    await waitForPins(app, [{ heightLabel: '1 m' }]);
  });

  test('asks for a missing value', async () => {
    const app = await openChart();
    await pressControls(app, 'Report', 'Weather', 'Submit');
    expect(await app.findText('Choose the weather')).toBeOnTheScreen();
  });

  test('counts the characters of the note', async () => {
    const app = await openChart();
    await pressControls(app, 'Report', 'Wildlife', 'Seals');
    expect(await app.findText('5 of 280 characters')).toBeOnTheScreen();
  });

  test('says that a coast guard report does not call for help', async () => {
    const app = await openChart();
    await pressControls(app, 'Report', 'Coast guard');
    await app.findText('A report does not call for help');
    expect(await app.findText(/VHF channel 16/)).toBeOnTheScreen();
  });

  test('asks before Back discards a note', async () => {
    const app = await openChart();
    await pressControls(app, 'Report', 'Debris', 'Log', 'Back');
    expect(await app.findText('Discard your changes?')).toBeOnTheScreen();
  });

  test('keeps the note when the server refuses the report', async () => {
    const { id: takenId } = await postOtherReport();
    const app = await openChart();
    app.phone.device.createUuid = () => takenId;
    await pressControls(app, 'Report', 'Debris');
    await app.enterText('Note (optional)', 'Dock section');

    await app.pressControl('Submit');
    await waitUntil(() => expect(app.phone.network.requests).toContain('POST /reports'));
    await (await app.phone.restoreUserServices()).queue.flushDueItems();

    await app.findText('That id is already in use');
    expect(app.view.getByLabelText('Note (optional)')).toHaveDisplayValue('Dock section');
  });

  test('returns to Chart when the plan screen offered it after End trip', async () => {
    const skipper = await harness.server.createUser();
    const plan = await createActivePlan(skipper, clock.getTime());
    await skipper.http.post(`/plans/${plan.id}/end`);
    const app = renderApp(await harness.createPhone(skipper));
    await deliverFirstFix(app);
    await pressControls(app, /^Plans/, new RegExp(plan.destination));
    (await app.phone.restoreUserServices()).trips.isReportOffered.setState(true);

    await pressControls(app, 'Report conditions', 'Weather', 'Calm', 'Submit');

    await waitForPins(app, [{ sprite: 'light/calm_solid' }]);
    expect(await app.findControl(/^Chart/)).toBeSelected();
  });
});

describe('without signal', () => {
  test('a report shows as not sent until the server has it', async () => {
    const app = await openChart();
    app.phone.setAirplaneMode(true);

    await pressControls(app, 'Report', 'Debris', 'Submit');
    await app.findText('Not sent yet');
    await waitForPins(app, [{ isUnsent: true }]);
    app.phone.setAirplaneMode(false);

    await waitForPins(app, [{ isUnsent: false }]);
    await app.waitForRemoval('Not sent yet');
  });

  test('the user is told when a report expires before it is sent', async () => {
    const app = await openChart();
    app.phone.setAirplaneMode(true);
    await pressControls(app, 'Report', 'Weather', 'Fog', 'Submit');
    await app.findText('Not sent yet');

    clock.advanceTime(3 * HOUR_MS);

    await app.findText('Weather report not posted');
    expect(await app.findText('This report expired before it could be sent')).toBeOnTheScreen();
  });

  test('a cold start shows the cached reports in grey, with their time', async () => {
    await postOtherReport();
    const { phone, unmount } = await openChart();
    const fetchedAt = clock.getTime();
    phone.setAirplaneMode(true);
    unmount();
    phone.relaunchApp();

    const app = renderApp(phone);
    await waitForPins(app, [{ sprite: 'light/debris_hollow_stale' }]);
    clock.advanceTime(HOUR_MS);

    await app.findText('Offline');
    expect(await app.findText(`as of ${formatClockTime(fetchedAt)}`)).toBeOnTheScreen();
  });

  test('a failed vote is undone with a toast', async () => {
    await postOtherReport();
    const app = await openChart();
    await openOnlyPin(app);
    app.phone.setAirplaneMode(true);

    await app.pressControl('Confirm');

    await app.findText(/^Could not reach Dueback/);
    expect(await app.findText('0 confirms')).toBeOnTheScreen();
  });
});

test("a report over the hourly limit stays unsent, with the server's message", async () => {
  const user = await harness.server.createUser();
  await Promise.all(Array.from({ length: 20 }, () => postReport(user)));
  const app = renderApp(await harness.createPhone(user));
  await deliverFirstFix(app);

  await pressControls(app, 'Report', 'Debris', 'Submit');

  await app.findText('Not sent yet');
  expect(await app.findText(/^You can post at most 20 reports an hour/)).toBeOnTheScreen();
});

describe('the chart', () => {
  test('does not render the pins again for a new fix', async () => {
    // `ReportPins` renders `MapImages` on each of its own renders.
    const renderImages = jest.spyOn(deviceComponents, 'MapImages');
    await postOtherReport();
    const app = await openChart();
    await waitForPins(app, [{ sprite: 'light/debris_hollow' }]);
    expect(renderImages).toHaveBeenCalled();
    const nextPosition = getDestination(BAY_POSITION, 0, 0.05);

    renderImages.mockClear();
    act(() => void app.phone.deliverReading(nextPosition));

    const [marker] = app.getOverlayData('own-position').features;
    expect(marker.geometry.coordinates).toEqual(toCoordinate(nextPosition));
    expect(renderImages).not.toHaveBeenCalled();
  });

  test('fades a pin with age', async () => {
    await postOtherReport();
    const app = await openChart();
    await waitForPins(app, [{ opacity: 1 }]);

    clock.advanceTime(3 * HOUR_MS);

    await waitForPins(app, [{ opacity: 0.8 }]);
  });

  test('zooms in on a pressed cluster', async () => {
    const app = await openChart();
    const center = toCoordinate(PIN_POSITION);
    const { chart } = await app.phone.restoreUserServices();
    await chart.lastView.updateState(() => ({ center: BAY_POSITION, zoom: 9 }));
    await waitForPins(app, []);

    pressFeatures(app, [
      { geometry: { type: 'Point', coordinates: center }, properties: { point_count: 7 } },
    ]);

    await waitUntil(() =>
      expect(app.getMapElement('map-camera').props.stop).toMatchObject({ center, zoom: 11 }),
    );
  });

  test('moves to a submitted pin that is out of view', async () => {
    const app = await openChart();
    await app.touchMap('longPress', PIN_POSITION);

    await pressControls(app, 'Debris', 'Submit');

    await waitUntil(() =>
      expect(app.getMapElement('map-camera').props.stop.center).toEqual(toCoordinate(PIN_POSITION)),
    );
  });

  test('reaches a pin that another pin covers', async () => {
    await postOtherReport({ note: 'Log' });
    await postOtherReport({ type: 'wildlife', note: 'Seals' });
    const app = await openChart();
    await waitForPins(app, [{}, {}]);

    pressFeatures(app, listPinFeatures(app).slice(0, 1));
    await pressControls(app, /Wildlife: Seals/, 'Back', /Debris: Log/);

    expect(await app.findText('Debris report')).toBeOnTheScreen();
  });

  test.each([
    ['Yes, still there', { confirms: 1, flags: 0 }],
    ['No, it is gone', { confirms: 0, flags: 1 }],
    ['Not sure', { confirms: 0, flags: 0 }],
  ])('closes "Still there?" after "%s", with the votes %j', async (answer, expectedVotes) => {
    await postOtherReport(getDestination(BAY_POSITION, 0, 0.1));
    const app = await openChart();
    await app.findText('Still there?');

    await app.pressControl(answer);

    await app.waitForRemoval('Still there?');
    await waitForStoredReports([expectedVotes]);
  });
});

describe('the nearby sheet', () => {
  test('lists the nearest report first', async () => {
    await postOtherReport({ note: 'Far', ...getDestination(BAY_POSITION, 0, 9) });
    const app = await openChart();
    await postOtherReport({ note: 'Near' });
    await waitForPins(app, [{}, {}]);

    await app.pressControl('Nearby reports');

    await waitUntil(() => {
      const titles = app.view.getAllByText(/^Debris: /).map(({ props }) => props.children);
      expect(titles).toEqual(['Debris: Near', 'Debris: Far']);
    });
  });

  test('filters the list and the pins by type', async () => {
    await postOtherReport({ note: 'Log' });
    await postOtherReport({ type: 'wildlife', note: 'Seals' });
    const app = await openChart();
    await app.pressControl('Nearby reports');
    await app.findText('Debris: Log');

    await app.pressControl('Wildlife, 1');

    await app.waitForRemoval('Debris: Log');
    await app.pressControl('Close');
    await waitForPins(app, [{ sprite: 'light/wildlife_hollow' }]);
  });

  test('does not claim that there are no reports in an area that it has not fetched', async () => {
    const app = await openChart();
    await app.pressControl('Nearby reports');
    await app.findText('No reports nearby');

    act(() => void app.phone.deliverReading(getDestination(BAY_POSITION, 180, 60)));

    expect(app.view.queryAllByText('No reports nearby').length).toBe(0);
    expect(app.view.getByLabelText('Loading')).toBeOnTheScreen();
  });

  test('does not claim that there are no reports when it could not fetch them', async () => {
    const phone = await createPhone();
    phone.setAirplaneMode(true);
    const app = renderApp(phone);
    await deliverFirstFix(app);

    await app.pressControl('Nearby reports');

    expect(await app.findText('Could not load this')).toBeOnTheScreen();
  });
});

describe('the detail screen', () => {
  test('shows the age, time left, distance and bearing', async () => {
    await postOtherReport({ observedAt: toIsoTime(clock.getTime() - 25 * MINUTE_MS) });
    const app = await openChart();

    await openOnlyPin(app);

    await app.findText(/25 min ago/);
    for (const label of ['Time left: 5 h 35 min', 'Distance: 2.0 nm', 'Bearing: 090°T']) {
      expect(app.view.getByLabelText(label)).toBeOnTheScreen();
    }
  });

  test('confirms a report, which extends its time by 1 h', async () => {
    await postOtherReport();
    const app = await openChart();
    await openOnlyPin(app);

    await app.pressControl('Confirm');

    await app.findText('You confirmed this report');
    expect(app.view.getByLabelText('Time left: 7 h')).toBeOnTheScreen();
    await waitForStoredReports([{ confirms: 1 }]);
  });

  test('lets the author delete, but not vote', async () => {
    const user = await harness.server.createUser();
    await postReport(user);
    const app = renderApp(await harness.createPhone(user));
    await deliverFirstFix(app);
    await openOnlyPin(app);
    await app.findControl('Delete');
    expect(app.view.queryByRole('button', { name: 'Confirm' })).toBeNull();

    await pressControls(app, 'Delete', 'Delete report');

    await waitForPins(app, []);
    await waitForStoredReports([]);
  });
});
