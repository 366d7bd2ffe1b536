import { buildRouteInput } from '@dev/builders/buildRouteInput';
import { createFakeClock } from '@dev/fakes/fakeClock';
import { buildErrorResponse } from '@dev/testing/responses';
import { startTestServer } from '@dev/testing/testServer';

let server, http;
beforeAll(async () => {
  server = await startTestServer({ clock: createFakeClock(Date.parse('2030-06-01T12:00:00Z')) });
  ({ http } = await server.createUser());
});
afterAll(() => server.close());

const postJsonText = (path, text) =>
  http.post(path, Buffer.from(text), { headers: { 'Content-Type': 'application/json' } });

test.each(['/me', '/unknown'])("the Date header of %s is the server's clock", async (path) => {
  expect((await http.get(path)).headers.date).toBe('Sat, 01 Jun 2030 12:00:00 GMT');
});

test.each([
  '/unknown',
  '/plans/7',
  '/boats/null',
  '/plans/00000000-0000-4000-8000-000000000000/fixes',
])('%s is 404 with an error body', async (path) => {
  expect(await http.get(path)).toMatchObject(buildErrorResponse(404, 'not_found'));
});

test.each(['Bearer unknown', 'Bearer', 'Basic YTpi'])('Authorization: %s is 401', async (value) => {
  const response = await http.get('/me', { headers: { Authorization: value } });

  expect(response).toMatchObject(buildErrorResponse(401, 'not_signed_in'));
});

test('a path with invalid percent-encoding is 400', async () => {
  expect(await http.get('/plans/by-code/%E0')).toMatchObject(
    buildErrorResponse(400, 'malformed_request'),
  );
});

test('malformed JSON is 400', async () => {
  expect(await postJsonText('/boats', '{"name":')).toMatchObject(
    buildErrorResponse(400, 'malformed_request'),
  );
});

test('a body over 1 MB is 413', async () => {
  const response = await http.post('/boats', { name: 'x'.repeat(1024 * 1024) });

  expect(response).toMatchObject(buildErrorResponse(413, 'body_too_large'));
});

test('a deeply nested body is refused without exhausting the heap', async () => {
  const text = `${'['.repeat(2000)}${Array(400_000).fill(1)}${']'.repeat(2000)}`;

  expect(await postJsonText('/auth/code', text)).toMatchObject(
    buildErrorResponse(400, 'invalid_input'),
  );
});

test('300,000 invalid waypoints are refused without exhausting the heap', async () => {
  const response = await http.post('/routes', buildRouteInput({ points: Array(300_000).fill({}) }));

  expect(response).toMatchObject(buildErrorResponse(400, 'invalid_input'));
});

test('an oversized list is refused with its limit instead of being truncated', async () => {
  const points = Array(50_000).fill({ lat: 1, lon: 1 });

  const { data } = await http.post('/routes', buildRouteInput({ points }));

  expect(data.error.message).toBe('A route can have at most 5,000 points');
});
