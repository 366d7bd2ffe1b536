import { randomUUID } from 'node:crypto';

import { renderApp } from './support/appDriver';
import { setUpHarness } from './support/harness';

const ROUTE = {
  name: 'Bay loop',
  source: 'tapped',
  points: [
    { lat: 37, lon: -123 },
    { lat: 38, lon: -123 },
  ],
};

const harness = setUpHarness();

async function openRoutes(...savedRoutes) {
  const skipper = await harness.server.createUser();
  for (const route of savedRoutes) await skipper.http.post('/routes', route);
  const app = renderApp(await harness.createPhone(skipper));
  await app.pressControl('Routes');
  return { ...app, http: skipper.http };
}

test('acceptance check 1: a new account has no routes, and a prompt to create one', async () => {
  const app = await openRoutes();

  expect(await app.findText('No routes yet')).toBeOnTheScreen();
  expect(await app.findControl('New route')).toBeOnTheScreen();
});

test('shows the distance and waypoint count of a route', async () => {
  const app = await openRoutes(ROUTE);
  expect(await app.findText('60.04 nm · 2 waypoints')).toBeOnTheScreen();
});

test('deletes a route after confirmation', async () => {
  const app = await openRoutes(ROUTE);
  await app.pressControl('Delete Bay loop');
  await app.pressControl('Delete route');
  await app.findText('No routes yet');

  expect((await app.http.get('/routes')).data.items).toEqual([]);
});

test('explains that a route was deleted on another phone', async () => {
  const id = randomUUID();
  const app = await openRoutes({ ...ROUTE, id });
  await app.findText('Bay loop');
  await app.http.delete(`/routes/${id}`);
  await app.pressControl('Bay loop');

  expect(await app.findText('Route not found')).toBeOnTheScreen();
});

test('says that the list may be out of date while the phone is offline', async () => {
  const app = await openRoutes(ROUTE);
  await app.findText('Bay loop');
  app.phone.setAirplaneMode(true);

  expect(await app.findText(/may be out of date/)).toBeOnTheScreen();
});
