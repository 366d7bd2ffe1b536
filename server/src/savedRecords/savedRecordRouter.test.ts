import { randomUUID } from 'node:crypto';

import { requireSuccess } from '@dev/testing/apiUser';
import { createFollowedTrip } from '@dev/testing/followedTrip';
import { buildRouteInput } from '@dev/testing/planRequests';
import { buildErrorResponse, countStatuses, runConcurrently } from '@dev/testing/responses';
import { startTestServer } from '@dev/testing/testServer';

let server, http;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());
beforeEach(async () => ({ http } = await server.createUser()));

describe.each([
  [
    '/boats',
    { name: 'Petrel', type: 'sloop', lengthFt: 32.5, hullColour: 'White', mmsi: '003381234' },
  ],
  ['/crew', { name: 'Tom Reyes', phone: '415 555 0177', email: 'tom@example.com' }],
  ['/routes', buildRouteInput()],
])('%s', (path, input) => {
  const createRecord = () => requireSuccess(http.post(path, input));

  test('creates a record that its own path returns', async () => {
    const response = await http.post(path, input);

    expect(response).toMatchObject({ status: 201, data: input });
    expect((await http.get(`${path}/${response.data.id}`)).data).toEqual(response.data);
  });

  test("lists only the caller's records", async () => {
    const { id } = await createRecord();
    const otherUser = await server.createUser();

    expect((await http.get(path)).data.items).toMatchObject([{ id, name: input.name }]);
    expect((await otherUser.http.get(path)).data).toEqual({ items: [] });
  });

  test('updates a record', async () => {
    const { id } = await createRecord();

    await http.put(`${path}/${id}`, { ...input, name: 'Renamed' });

    expect((await http.get(`${path}/${id}`)).data.name).toBe('Renamed');
  });

  test('deletes a record', async () => {
    const { id } = await createRecord();

    await http.delete(`${path}/${id}`);

    expect((await http.get(`${path}/${id}`)).status).toBe(404);
  });

  test('refuses a blank name', async () => {
    const response = await http.post(path, { ...input, name: '  ' });

    expect(response).toMatchObject(buildErrorResponse(400, 'invalid_input'));
  });

  test('creates one record when an id is repeated concurrently', async () => {
    const id = randomUUID();

    const responses = await runConcurrently(3, () => http.post(path, { ...input, id }));

    expect(countStatuses(responses)).toEqual({ 201: 1, 200: 2 });
    expect((await http.get(path)).data.items).toMatchObject([{ id }]);
  });

  test('returns the stored record when a repeated id has other values', async () => {
    const record = await createRecord();

    const { data } = await http.post(path, { ...input, id: record.id, name: 'Renamed' });

    expect(data).toEqual(record);
  });

  test("refuses the id of another user's record", async () => {
    const { id } = await createRecord();
    const otherUser = await server.createUser();

    const response = await otherUser.http.post(path, { ...input, id });

    expect(response).toMatchObject(buildErrorResponse(409, 'id_in_use'));
  });
});

test("computes a route's distance instead of trusting the client", async () => {
  const { data } = await http.post('/routes', { ...buildRouteInput(), distanceNm: 99 });

  expect(data.distanceNm).toBeCloseTo(6, 2);
});

describe("a crew member's account link", () => {
  const postLink = (client, userId) => client.post('/crew', { name: 'Ana', userId });

  test("accepts a follower of one of the owner's plans", async () => {
    const { skipper, follower } = await createFollowedTrip(server);

    expect((await postLink(skipper.http, follower.user.id)).data.userId).toBe(follower.user.id);
  });

  test("refuses someone else's follower exactly as it refuses an unknown id", async () => {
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
