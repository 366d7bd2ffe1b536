import { waitUntil } from '@dev/testing/waitUntil';
import { fireEvent } from '@testing-library/react-native';
import * as chartStyle from '@ui/map/chartStyle';

import { renderApp } from './support/appDriver';
import { setUpTripHarness } from './support/tripScenarios';

const harness = setUpTripHarness();

test("marks the user's position, and centres on it", async () => {
  const app = renderApp((await harness.fileTrip()).phone);
  await app.findControl('Go to my position');

  await app.phone.deliverReading();

  await waitUntil(() =>
    expect(app.getOverlayData('own-position').features[0].geometry.coordinates).toEqual([
      -122.4, 37.82,
    ]),
  );
  expect(app.getMapElement('map-camera').props.stop.center).toEqual([-122.4, 37.82]);
});

test('opens on the last view when location is denied', async () => {
  const { phone } = await harness.fileTrip();
  phone.location.permission.scope = 'denied';
  const view = { center: [-70.9, 42.3], zoom: 9 };
  const firstLaunch = renderApp(phone);
  fireEvent(await waitUntil(() => firstLaunch.getMapElement('map')), 'regionDidChange', {
    nativeEvent: view,
  });
  await waitUntil(() => expect([...phone.storage.values.keys()].join()).toContain('chartView'));
  firstLaunch.unmount();
  phone.relaunchApp();

  const app = renderApp(phone);

  await waitUntil(() =>
    expect(app.getMapElement('map-camera').props.initialViewState).toEqual(view),
  );
});

test('does not rebuild the map style for a new fix', async () => {
  const trip = await harness.startTrip();
  const buildChartStyle = jest.spyOn(chartStyle, 'buildChartStyle');
  const app = renderApp(trip.phone);
  await waitUntil(() => app.getMapElement('map'));

  await trip.recordMinutes(3);

  await app.findText('Sharing with 1');
  expect(buildChartStyle).toHaveBeenCalledTimes(1);
});
