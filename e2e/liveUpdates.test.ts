import { waitUntil } from '@dev/testing/waitUntil';

import { setUpTripHarness } from './support/tripScenarios';

const harness = setUpTripHarness();

test.each([
  ['over the socket', 'online'],
  ['by polling when the socket is half-open', 'silent_sockets'],
])("a follower's trail gets new fixes %s", async (_description, networkMode) => {
  const trip = await harness.startTrip();
  const phone = await harness.createPhone(trip.follower);
  const services = await harness.openApp(phone);
  const { trail, watchTrail } = services.planGeometries.getGeometry(trip.plan.id);
  harness.addCleanup(watchTrail());
  await new Promise((resolve) => services.live.subscribeToMessages('subscribed', resolve));
  phone.network.setMode(networkMode);
  await trail.refreshData();

  await trip.recordMinutes(2);

  await waitUntil(() => expect(trail.getState().data.trail.recent).toHaveLength(2));
});
