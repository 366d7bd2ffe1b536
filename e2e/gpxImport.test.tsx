import { waitUntil } from '@dev/testing/waitUntil';
import { fireEvent } from '@testing-library/react-native';

import { renderApp } from './support/appDriver';
import { setUpHarness } from './support/harness';

const harness = setUpHarness();

/** Writes a northward route whose legs are 6.004 nm each. */
function writeRoute(name, pointCount) {
  const points = Array.from(
    { length: pointCount },
    (_, index) => `<rtept lat="${37 + index / 10}" lon="-123"/>`,
  );
  return `<rte><name>${name}</name>${points.join('')}</rte>`;
}

async function importFile(text, fileOverrides = {}) {
  const skipper = await harness.server.createUser();
  const phone = await harness.createPhone(skipper);
  phone.device.fileToPick = {
    name: 'export.gpx',
    byteCount: text.length,
    readText: async () => text,
    ...fileOverrides,
  };
  const app = renderApp(phone);
  await app.pressControl('Routes');
  await app.pressControl('Import GPX');
  return { ...app, http: skipper.http };
}

/** Lays out the map of the current screen, and returns the waypoints that it draws. */
function findDrawnWaypoints(app) {
  const nativeEvent = { layout: { width: 390, height: 500 } };
  return waitUntil(() => {
    fireEvent(app.view.getByTestId('route-map-area'), 'layout', { nativeEvent });
    return app.getOverlayData('waypoints').features;
  });
}

async function saveAndListRoutes(app) {
  await app.pressControl('Save');
  await app.findControl('Import GPX');
  return (await app.http.get('/routes')).data.items;
}

test('acceptance check 6: a <rte> of 12 points previews 12 waypoints and saves as gpx', async () => {
  const app = await importFile(`<gpx>${writeRoute('Coast', 12)}</gpx>`);

  expect(await app.findText('12 waypoints')).toBeOnTheScreen();
  expect(await app.findText('66.04 nm')).toBeOnTheScreen();
  expect(await findDrawnWaypoints(app)).toHaveLength(12);
  expect(await saveAndListRoutes(app)).toMatchObject([
    { name: 'Coast', source: 'gpx', pointCount: 12 },
  ]);
});

test('the user chooses one of several routes in a file', async () => {
  const app = await importFile(`<gpx>${writeRoute('Out', 2)}${writeRoute('Home', 3)}</gpx>`);
  await app.pressControl('Home');

  expect(await saveAndListRoutes(app)).toMatchObject([{ name: 'Home', pointCount: 3 }]);
});

test('an imported route can be edited', async () => {
  const app = await importFile(`<gpx>${writeRoute('Coast', 2)}</gpx>`);
  await saveAndListRoutes(app);
  await app.pressControl('Coast');
  await findDrawnWaypoints(app);
  await app.touchMap('press', { lat: 37.5, lon: -123 });

  expect(await saveAndListRoutes(app)).toMatchObject([{ source: 'gpx', pointCount: 3 }]);
});

test('a file over 5 MB is refused before it is read', async () => {
  const readText = jest.fn();
  const app = await importFile('', { byteCount: 5 * 1024 * 1024 + 1, readText });

  expect(await app.findText('File too large')).toBeOnTheScreen();
  expect(readText).not.toHaveBeenCalled();
});

test('a file without points shows "No route found in file"', async () => {
  const app = await importFile('<gpx></gpx>');

  expect(await app.findText('No route found in file')).toBeOnTheScreen();
});

test('a file that cannot be read shows the cause', async () => {
  const app = await importFile('', { readText: () => Promise.reject(new Error('EACCES')) });

  expect(await app.findText(/Could not read this file/)).toBeOnTheScreen();
});
