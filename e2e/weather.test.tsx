import { getDestination } from '@core/geo/distance';
import { HOUR_MS, MINUTE_MS } from '@core/time/time';
import { createCoopsHandler } from '@dev/fakes/coopsReplies';
import { createFakeClock } from '@dev/fakes/fakeClock';
import { replyWithOutage } from '@dev/fakes/fakeProviderServer';
import { startLoopbackProviders } from '@dev/fakes/loopbackProviders';
import {
  buildAlertFeature,
  createNwsHandler,
  DOCK_POSITION,
  OUT_OF_BOUNDS_REPLY,
} from '@dev/fakes/nwsReplies';
import { switchInstance } from '@dev/testing/apiUser';
import { createActivePlan } from '@dev/testing/planRequests';
import { createTestPhone } from '@dev/testing/testPhone';
import { waitUntil } from '@dev/testing/waitUntil';
import * as tideCurveModule from '@features/weather/TideCurve';
import * as tidePanelModule from '@features/weather/TidePanel';
import { act, fireEvent } from '@testing-library/react-native';
import { Polyline, Text as SvgText } from 'react-native-svg';

import { renderApp } from './support/appDriver';
import { setUpHarness } from './support/harness';

/** The tide is at 2 ft and falling. */
const NOW = Date.parse('2027-01-09T15:00Z');
const STATIONS = [
  { id: '1000001', name: 'Harbour', lat: 47.62, lng: -122.338, type: 'R' },
  { id: '1000002', name: 'Creek', lat: 48.5, lng: -122.338, type: 'S' },
];
const CREEK_POSITION = { lat: 48.5, lon: -122.338 };
const ADVISORY = buildAlertFeature(NOW);
const GALE = buildAlertFeature(NOW, { id: 'gale', event: 'Gale Warning', severity: 'Moderate' });

const harness = setUpHarness(() => ({ clock: createFakeClock(NOW) }));
const renderSpies = [
  jest.spyOn(tidePanelModule, 'TidePanel'),
  jest.spyOn(tideCurveModule, 'TideCurve'),
];
let clock, providers, instance;

// Each test has its own server instance, because an instance also caches in memory.
beforeEach(async () => {
  await harness.server.database.runQuery('delete from provider_cache');
  clock = createFakeClock(NOW);
  providers = await startLoopbackProviders(clock);
  providers.coops.setHandler(createCoopsHandler(STATIONS));
  providers.nws.setHandler(createNwsHandler({ marine: [ADVISORY] }));
  instance = await harness.server.startInstance({ ...providers.clients, clock });
});

afterEach(async () => {
  await instance.close();
  providers.close();
});

async function openChart(apiUser) {
  const phone = await createTestPhone(
    { ...instance, clock },
    apiUser ?? (await harness.server.createUser()),
  );
  harness.addCleanup(phone.network.close);
  const app = renderApp(phone);
  await app.findControl('Go to my position');
  return app;
}

/** Repeats the reading until the app's position watch has started and received it. */
function moveBoat({ phone }, position) {
  return waitUntil(async () => {
    await phone.deliverReading(position);
    expect(phone.services.session.getState().userServices.position.getState()).toMatchObject(
      position,
    );
  });
}

async function openChartAtDock(apiUser) {
  const app = await openChart(apiUser);
  await moveBoat(app, DOCK_POSITION);
  return app;
}

async function openLoadedChart() {
  const app = await openChartAtDock();
  await app.findText(/^Harbour/);
  await app.findText('Small Craft Advisory');
  return app;
}

describe('tide panel', () => {
  test('acceptance check 10: an unreachable tide service with no cache shows "Tide data unavailable" and the chart stays usable', async () => {
    providers.coops.setHandler(() => (response) => response.destroy());
    const app = await openChartAtDock();
    expect(await app.findText('Tide data unavailable')).toBeOnTheScreen();
    expect(await app.findText('Small Craft Advisory')).toBeOnTheScreen();

    await app.touchMap('longPress', DOCK_POSITION);
    expect(await app.findText('New report')).toBeOnTheScreen();
  });

  test('Retry loads the tides after the service has recovered', async () => {
    providers.coops.setHandler(replyWithOutage);
    const app = await openChartAtDock();
    await app.findText('Tide data unavailable');
    providers.coops.setHandler(createCoopsHandler(STATIONS));
    await app.pressControl('Retry loading tides');
    expect(await app.findText(/^Harbour/)).toBeOnTheScreen();
  });

  test.each([
    ['imperial', ['Harbour · 1.1 nm away', 'Tide 2 ft · Falling', 'Low -1 ft', 'High 5 ft']],
    ['metric', ['Harbour · 2.0 km away', 'Tide 0.6 m · Falling', 'Low -0.3 m', 'High 1.5 m']],
  ])('it shows the station and the next high and low in %s units', async (units, texts) => {
    const app = await openChartAtDock(await harness.server.createUser({ units }));
    for (const text of texts) expect(await app.findText(text)).toBeOnTheScreen();
  });

  test('a station with only highs and lows has a 24-hour curve that is labelled as an estimate', async () => {
    const app = await openChart();
    await moveBoat(app, CREEK_POSITION);
    await app.findText(/^Curve estimated from highs and lows/);
    const curve = app.view.getByLabelText('24-hour tide curve');
    fireEvent(curve, 'layout', { nativeEvent: { layout: { width: 240 } } });
    expect(curve.findByType(Polyline).props.points).toMatch(/^0\.0,.* 240\.0,[\d.]+$/);
    expect(curve.findAllByType(SvgText).map(({ props }) => props.children)).toContain('Now');
  });

  test('a press collapses it to one line', async () => {
    const app = await openLoadedChart();
    await app.pressControl(/^Tide 2 ft/);
    expect(await app.findText(/^Tide 2 ft · Low/)).toBeOnTheScreen();
    expect(app.view.queryByText(/^Harbour/)).toBeNull();
  });

  test('during a trip it starts collapsed, and a press expands it', async () => {
    const skipper = await harness.server.createUser();
    await createActivePlan(switchInstance(skipper, instance), NOW);
    const app = await openChartAtDock(skipper);
    fireEvent.press(await app.findText(/^Tide 2 ft · Low/));
    expect(await app.findText(/^Harbour/)).toBeOnTheScreen();
  });

  test('it says when no station is within 50 nm', async () => {
    const app = await openLoadedChart();
    await moveBoat(app, { lat: 41.88, lon: -87.6 });
    expect(await app.findText('No tide station nearby')).toBeOnTheScreen();
  });

  test('a new GPS fix does not render it', async () => {
    const app = await openLoadedChart();
    const countRenders = () => renderSpies.map((spy) => spy.mock.calls.length);
    const renderCounts = countRenders();
    for (const distanceNm of [0.1, 0.2, 0.3, 0.4]) {
      await act(() => moveBoat(app, getDestination(DOCK_POSITION, 270, distanceNm)));
    }
    expect(renderCounts).not.toContain(0);
    expect(countRenders()).toEqual(renderCounts);
  });
});

describe('alert banner', () => {
  test('at a dock without alerts, it shows the advisory of the adjacent water and opens its text', async () => {
    const app = await openChartAtDock();
    await app.pressControl(/^1 weather alert\. Small Craft Advisory/);
    expect(await app.findText('WHAT: South winds 20 to 30 kt.')).toBeOnTheScreen();
    expect(await app.findText('Stay in port.')).toBeOnTheScreen();
  });

  test('after 10 minutes it shows a new, more severe alert and the count', async () => {
    const app = await openLoadedChart();
    providers.nws.setHandler(createNwsHandler({ marine: [ADVISORY, GALE] }));
    clock.advanceTime(10 * MINUTE_MS);
    expect(await app.findControl(/^2 weather alerts\. Gale Warning/)).toBeOnTheScreen();
  });

  test.each([
    ['No active alerts', createNwsHandler()],
    ['Alerts unavailable', replyWithOutage],
    ['Outside alert coverage', () => OUT_OF_BOUNDS_REPLY],
  ])('it shows "%s"', async (text, handler) => {
    providers.nws.setHandler(handler);
    const app = await openChartAtDock();
    expect(await app.findText(text)).toBeOnTheScreen();
  });

  test('a provider failure keeps the last list with a stale label', async () => {
    const app = await openLoadedChart();
    providers.nws.setHandler(replyWithOutage);
    clock.advanceTime(10 * MINUTE_MS);
    await app.pressControl(/Small Craft Advisory\. Stale/);
    expect(await app.findText('Alerts are stale')).toBeOnTheScreen();
  });

  test('"No active alerts" names the last known position when the fix is old', async () => {
    providers.nws.setHandler(createNwsHandler());
    const app = await openChartAtDock();
    await app.findText('No active alerts');

    clock.advanceTime(2 * MINUTE_MS);

    await app.pressControl(/No active alerts\. At your last known position/);
    expect(await app.findText(/for your last known position/)).toBeOnTheScreen();
  });

  test('an offline phone stops showing "No active alerts"', async () => {
    providers.nws.setHandler(createNwsHandler());
    const app = await openChartAtDock();
    await app.findText('No active alerts');
    app.phone.setAirplaneMode(true);
    expect(await app.findText('Alerts not up to date')).toBeOnTheScreen();
  });
});

test('without a fix, tides and alerts use the map centre', async () => {
  const app = await openChart();
  fireEvent(await waitUntil(() => app.getMapElement('map')), 'regionDidChange', {
    nativeEvent: { center: [DOCK_POSITION.lon, DOCK_POSITION.lat], zoom: 11 },
  });
  expect(await app.findText('Harbour · 1.1 nm from chart centre')).toBeOnTheScreen();
  expect(await app.findText('Small Craft Advisory')).toBeOnTheScreen();
});

test('an offline relaunch shows the stored tides, and the stored alerts as stale', async () => {
  const { phone, unmount } = await openLoadedChart();
  unmount();
  phone.setAirplaneMode(true);
  clock.advanceTime(HOUR_MS);
  phone.relaunchApp();
  const app = renderApp(phone);
  await app.findControl('Go to my position');
  await moveBoat(app, DOCK_POSITION);
  expect(await app.findText('Tide 0.5 ft · Falling')).toBeOnTheScreen();
  expect(await app.findControl(/Small Craft Advisory\. Stale/)).toBeOnTheScreen();
});

test('tides and alerts are not shown far from where they were fetched', async () => {
  const app = await openLoadedChart();
  app.phone.setAirplaneMode(true);
  await moveBoat(app, CREEK_POSITION);
  expect(await app.findText('Tide data unavailable')).toBeOnTheScreen();
  expect(await app.findText('Alerts unavailable')).toBeOnTheScreen();
});
