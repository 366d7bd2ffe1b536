import { randomUUID } from 'node:crypto';

import { buildRouteInput } from '@dev/builders/buildRouteInput';
import { requireSuccess } from '@dev/testing/apiUser';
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
