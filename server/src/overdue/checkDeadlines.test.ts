import { HOUR_MS, MINUTE_MS, toIsoTime } from '@core/time/time';
import { createActivePlan, followPlan } from '@dev/testing/planRequests';
import { startTestServer } from '@dev/testing/testServer';
import { waitUntil } from '@dev/testing/waitUntil';

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

test('e-mails a follower the last position when the deadline passes', async () => {
  const [skipper, follower] = [await server.createUser(), await server.createUser()];
  const plan = await createActivePlan(skipper, server.clock.getTime());
  await followPlan(follower, plan);
  const fix = { lat: 37.8, lon: -122.4, recordedAt: toIsoTime(server.clock.getTime()) };
  await skipper.http.post(`/plans/${plan.id}/fixes`, { fixes: [fix] });

  server.clock.advanceTime(5 * HOUR_MS + MINUTE_MS);
  await server.checkDeadlines();

  await waitUntil(() =>
    expect(server.mailSender.mails).toMatchObject([
      { to: follower.user.email, text: expect.stringContaining("37° 48.000' N, 122° 24.000' W") },
    ]),
  );
});
