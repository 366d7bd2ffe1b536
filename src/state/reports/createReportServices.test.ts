import { getDestination } from '@core/geo/distance';
import { buildDraftInput } from '@core/reports/reportDraft';
import { HOUR_MS, MINUTE_MS, toIsoTime } from '@core/time/time';
import { createFakeClock } from '@dev/fakes/fakeClock';
import { postReport, postVote } from '@dev/testing/reportRequests';
import { BAY_POSITION } from '@dev/testing/testPhone';
import { waitUntil } from '@dev/testing/waitUntil';

import { setUpHarness } from '../../../e2e/support/harness';

const clock = createFakeClock(Date.now());
const harness = setUpHarness(() => ({ clock }));

// Every report of the previous test expires.
beforeEach(() => clock.advanceTime(13 * HOUR_MS));

async function launchApp(phone) {
  const stopApp = phone.services.start();
  harness.addCleanup(stopApp);
  const services = await phone.restoreUserServices();
  const listReports = () => services.reports.display.getState().reports;
  return {
    ...services,
    phone,
    stopApp,
    listReports,
    waitForReports: (expected) => waitUntil(() => expect(listReports()).toMatchObject(expected)),
    waitForStaleness: (expected) =>
      waitUntil(() => expect(services.reports.display.getState().isStale).toBe(expected)),
    submitDebris(pin?) {
      services.reports.draft.startDraft(pin);
      const values = { type: 'debris', note: 'Log' };
      return services.reports.submitReport(
        buildDraftInput(services.reports.draft.getState(), values),
      );
    },
  };
}

/** Resolves when the app has a fix, current reports and a subscription to its area. */
async function launchLiveApp(profile?) {
  const user = await harness.server.createUser(profile);
  const app = await launchApp(await harness.createPhone(user));
  const subscription = new Promise((resolve) =>
    app.live.subscribeToMessages('subscribed', resolve),
  );
  await waitUntil(async () => {
    await app.phone.deliverReading();
    expect(app.position.getState()).not.toBeNull();
  });
  await subscription;
  await app.reports.feed.refreshData();
  return { ...app, user };
}

function restartApp({ phone, stopApp }) {
  stopApp();
  phone.relaunchApp();
  return launchApp(phone);
}

async function postOtherReport(overrides?) {
  return postReport(await harness.server.createUser(), { ...BAY_POSITION, ...overrides });
}

async function fetchStoredReports({ http }) {
  return (await http.get('/reports', { params: BAY_POSITION })).data.items;
}

describe('reading', () => {
  test('new, changed and deleted reports arrive without a request', async () => {
    const app = await launchLiveApp();
    const author = await harness.server.createUser();
    app.phone.network.requests.length = 0;

    const report = await postReport(author);
    await app.waitForReports([{ id: report.id }]);
    await postVote(await harness.server.createUser(), report, 'confirm');
    await app.waitForReports([{ confirms: 1 }]);
    await author.http.delete(`/reports/${report.id}`);
    await app.waitForReports([]);

    expect(app.phone.network.requests.filter((line) => line.includes('/reports'))).toEqual([]);
  });

  test('a report leaves at its expiry while the phone is offline', async () => {
    await postOtherReport();
    const app = await launchLiveApp();
    app.phone.setAirplaneMode(true);
    expect(app.listReports()).toHaveLength(1);

    clock.advanceTime(6 * HOUR_MS);

    await app.waitForReports([]);
  });

  test('the area follows the position', async () => {
    const destination = getDestination(BAY_POSITION, 180, 60);
    await postOtherReport();
    const { id } = await postOtherReport(destination);
    const app = await launchLiveApp();

    await app.phone.deliverReading(destination);

    await app.waitForReports([{ id }]);
  });

  test('without a fix, the area follows the map centre, also across the antimeridian', async () => {
    const { id } = await postOtherReport({ lat: 52, lon: -179.9 });
    const app = await launchApp(await harness.createPhone(await harness.server.createUser()));

    await app.chart.lastView.updateState(() => ({ center: { lat: 52, lon: 179.9 }, zoom: 9 }));

    await app.waitForReports([{ id }]);
  });

  test('the area follows the radius setting', async () => {
    const { id } = await postOtherReport(getDestination(BAY_POSITION, 270, 20));
    const app = await launchLiveApp({ radiusNm: 10 });
    expect(app.listReports()).toEqual([]);

    await app.account.updateAccount({ radiusNm: 25 });

    await app.waitForReports([{ id }]);
  });

  test.each([
    ['reconnecting', (phone, isPaused) => phone.setAirplaneMode(isPaused)],
    ['returning to the foreground', (phone, isPaused) => phone.device.setForeground(!isPaused)],
  ])('a missed report is fetched on %s', async (_name, setPaused) => {
    const app = await launchLiveApp();
    setPaused(app.phone, true);
    const { id } = await postOtherReport();

    setPaused(app.phone, false);

    await app.waitForReports([{ id }]);
  });

  test('reports are stale after some minutes in the background', async () => {
    const app = await launchLiveApp();
    await app.waitForStaleness(false);

    app.phone.device.setForeground(false);
    clock.advanceTime(3 * MINUTE_MS);

    await app.waitForStaleness(true);
  });

  test('reports are stale from a move out of the fetched area until the next fetch', async () => {
    const app = await launchLiveApp();
    await app.waitForStaleness(false);

    const delivery = app.phone.deliverReading(getDestination(BAY_POSITION, 180, 60));

    expect(app.reports.display.getState().isStale).toBe(true);
    await delivery;
    await app.waitForStaleness(false);
  });

  test('a captive portal leaves the cached reports, marked stale', async () => {
    const { id } = await postOtherReport();
    const app = await launchLiveApp();

    app.phone.network.setMode('captive_portal');
    await app.reports.feed.refreshData();

    expect(app.reports.display.getState()).toMatchObject({ reports: [{ id }], isStale: true });
  });
});

describe('submitting', () => {
  test('a queued report survives a restart, and is stored with its observation time', async () => {
    const app = await launchLiveApp();
    const createdAt = toIsoTime(clock.getTime());
    app.phone.setAirplaneMode(true);
    await app.submitDebris();
    clock.advanceTime(30 * MINUTE_MS);

    const restartedApp = await restartApp(app);
    await restartedApp.waitForReports([{ isUnsent: true }]);
    app.phone.setAirplaneMode(false);
    await restartedApp.waitForReports([{ isUnsent: false, isOwn: true }]);

    expect(await fetchStoredReports(app.user)).toMatchObject([{ createdAt, mode: 'at_position' }]);
  });

  test('a report whose response was lost is stored once', async () => {
    const app = await launchLiveApp();
    app.phone.network.setMode('lost_responses');
    expect(await app.submitDebris()).toMatchObject({ isSent: false });

    app.phone.network.setMode('online');
    await app.queue.flushAllItems();

    expect(await fetchStoredReports(app.user)).toHaveLength(1);
  });

  test('deleting an unsent report also deletes a copy that reached the server', async () => {
    const app = await launchLiveApp();
    app.phone.network.setMode('lost_responses');
    await app.submitDebris();
    await waitUntil(async () => expect(await fetchStoredReports(app.user)).toHaveLength(1));

    await app.reports.deleteReport(app.listReports()[0]);
    app.phone.network.setMode('online');
    await app.reports.feed.refreshData();

    await waitUntil(async () => expect(await fetchStoredReports(app.user)).toEqual([]));
  });

  test('a report that cannot be saved on the phone is rejected', async () => {
    const app = await launchLiveApp();
    app.phone.storage.shouldFail = (operation) => operation === 'write';

    await expect(app.submitDebris()).rejects.toThrow('Could not save on this phone');
  });

  test('a new own report outside the radius is kept after the next fetch', async () => {
    const app = await launchLiveApp({ radiusNm: 10 });
    await app.submitDebris(getDestination(BAY_POSITION, 270, 20));
    await app.waitForReports([{ isUnsent: false }]);

    await app.reports.feed.refreshData();

    expect(app.listReports()).toHaveLength(1);
  });

  test('submitting clears a filter that would hide the new pin', async () => {
    const app = await launchLiveApp();
    app.reports.typeFilter.toggleType('wave');

    await app.submitDebris();

    expect(app.reports.typeFilter.getState()).toEqual([]);
  });
});

describe('changing', () => {
  test('a vote is counted before the server answers', async () => {
    await postOtherReport();
    const app = await launchLiveApp();

    const vote = app.reports.changes.castVote(app.listReports()[0], 'confirm');

    expect(app.listReports()).toMatchObject([{ confirms: 1, ownVote: 'confirm' }]);
    await vote;
  });

  test('the own vote is kept after the live event of another vote', async () => {
    const report = await postOtherReport();
    const app = await launchLiveApp();
    await app.reports.changes.castVote(app.listReports()[0], 'confirm');

    await postVote(await harness.server.createUser(), report, 'flag');

    await app.waitForReports([{ confirms: 1, flags: 1, ownVote: 'confirm' }]);
  });

  test('a deletion applies at once, and is undone when it fails', async () => {
    const app = await launchLiveApp();
    await app.submitDebris();
    await app.waitForReports([{ isUnsent: false }]);
    app.phone.setAirplaneMode(true);

    const deletion = app.reports.deleteReport(app.listReports()[0]);
    expect(app.listReports()).toEqual([]);

    await expect(deletion).rejects.toThrow('Could not reach Dueback');
    expect(app.listReports()).toHaveLength(1);
  });
});

test('a report that has had its prompt has none after a restart', async () => {
  const nearest = await postOtherReport();
  const next = await postOtherReport(getDestination(BAY_POSITION, 0, 0.1));
  const app = await launchLiveApp();
  const stopWatching = app.reports.verificationPrompt.watchReports();
  await waitUntil(() => expect(app.reports.verificationPrompt.getState()).toBe(nearest.id));
  stopWatching();

  const { reports, phone } = await restartApp(app);
  harness.addCleanup(reports.verificationPrompt.watchReports());

  await waitUntil(async () => {
    await phone.deliverReading();
    expect(reports.verificationPrompt.getState()).toBe(next.id);
  });
});
