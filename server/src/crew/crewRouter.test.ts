import { randomUUID } from 'node:crypto';

import { requireSuccess } from '@dev/testing/apiUser';
import { createFollowedTrip } from '@dev/testing/followedTrip';
import { buildErrorResponse } from '@dev/testing/responses';
import { startTestServer } from '@dev/testing/testServer';

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

describe("a crew member's account link", () => {
  const postLink = (client, userId) => client.post('/crew', { name: 'Ana', userId });

  test("accepts a follower of one of the owner's plans", async () => {
    const { skipper, follower } = await createFollowedTrip(server);

    expect((await postLink(skipper.http, follower.user.id)).data.userId).toBe(follower.user.id);
  });

  test("refuses someone else's follower exactly as it refuses an unknown id", async () => {
    const { http } = await server.createUser();
    const { follower } = await createFollowedTrip(server);

    const response = await postLink(http, follower.user.id);

    expect(response).toMatchObject(buildErrorResponse(400, 'invalid_link'));
    expect((await postLink(http, randomUUID())).data).toEqual(response.data);
  });

  test('survives an edit after the linked user unfollows', async () => {
    const { skipper, follower, planPath } = await createFollowedTrip(server);
    const member = await requireSuccess(postLink(skipper.http, follower.user.id));
    await follower.http.delete(`${planPath}/follow`);

    const { data } = await skipper.http.put(`/crew/${member.id}`, { ...member, name: 'Ana Silva' });

    expect(data).toEqual({ ...member, name: 'Ana Silva' });
  });
});
