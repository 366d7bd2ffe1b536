import { randomUUID } from 'node:crypto';

import { buildRouteInput } from '@dev/builders/buildRouteInput';

import { setUpHarness } from '../../../e2e/support/harness';

const ROUTE = buildRouteInput();

const harness = setUpHarness();

async function setUpSavedRoute() {
  const skipper = await harness.server.createUser();
  const phone = await harness.createPhone(skipper);
  const { routes, cache } = await phone.restoreUserServices();
  const { id } = await routes.savedRoutes.saveRecord(randomUUID(), ROUTE);
  return { skipper, phone, routes, cache, id };
}

test('the list holds a saved route without its points', async () => {
  const { routes } = await setUpSavedRoute();
  expect(routes.savedRoutes.getState().data[0]).not.toHaveProperty('points');
});

test('a saved route opens offline after a relaunch', async () => {
  const { phone, id } = await setUpSavedRoute();
  phone.setAirplaneMode(true);
  phone.relaunchApp();
  const route = (await phone.restoreUserServices()).routes.getRoute(id);
  await route.refreshData();

  expect(route.getState()).toMatchObject({ data: ROUTE, fetchStatus: 'failed' });
});

test('deleting a route removes its stored points', async () => {
  const { routes, cache, id } = await setUpSavedRoute();
  await routes.savedRoutes.deleteRecord(id);
  expect((await cache.listKeys()).filter((key) => key.includes(id))).toEqual([]);
});

test('saving a route that was opened without the list updates it', async () => {
  const { skipper, id } = await setUpSavedRoute();
  const { routes } = await (await harness.createPhone(skipper)).restoreUserServices();
  await routes.getRoute(id).refreshData();
  await routes.savedRoutes.saveRecord(id, { ...ROUTE, name: 'Renamed' });

  expect((await skipper.http.get(`/routes/${id}`)).data.name).toBe('Renamed');
});
