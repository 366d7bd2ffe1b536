import { getDestination } from '@core/geo/distance';
import { createUsers } from '@dev/testing/followedTrip';
import { postReport, postVote } from '@dev/testing/reportRequests';
import { startTestServer } from '@dev/testing/testServer';
import { connectSocket } from '@dev/testing/testSocket';
import { waitUntil } from '@dev/testing/waitUntil';

const AREA = { lat: 37.8, lon: -122.4, radiusNm: 10 };

// Requests go to `server` and sockets to `socketInstance`, so every event crosses instances.
let server, socketInstance, author, socket;
beforeAll(async () => {
  server = await startTestServer();
  socketInstance = await server.startInstance();
});
afterAll(() => socketInstance.close().then(server.close));
beforeEach(async () => {
  author = await server.createUser();
  socket = await subscribeToArea(AREA);
});

async function subscribeToArea(area) {
  return connectSocket(socketInstance, await server.createUser(), {
    type: 'subscribe_area',
    ...area,
  });
}

const waitForEvent = (receiver, event) =>
  waitUntil(() => expect(receiver.listMessages(event.type)).toContainEqual(event));
const buildUpdateEvent = ({ isOwn, ownVote, ...report }) => ({ type: 'report_updated', report });

/** Posts a report at `position`, waits for its delivery, and returns whether `socket` got it. */
async function isDeliveredFrom(position) {
  const nearbySocket = await subscribeToArea({ ...position, radiusNm: 10 });
  const postedReport = await postReport(author, position);
  await waitForEvent(nearbySocket, buildUpdateEvent(postedReport));
  await socket.requestReply({ type: 'ping' });
  return socket.listMessages('report_updated').some(({ report }) => report.id === postedReport.id);
}

test('delivers a new report without its author', async () => {
  await waitForEvent(socket, buildUpdateEvent(await postReport(author)));

  expect(JSON.stringify(socket.listMessages('report_updated'))).not.toContain(author.user.id);
});

test('delivers the counts and the expiry after a vote', async () => {
  const { data } = await postVote(await server.createUser(), await postReport(author), 'confirm');

  await waitForEvent(socket, buildUpdateEvent({ ...data, confirms: 1 }));
});

test('removes a deleted report', async () => {
  const { id } = await postReport(author);

  await author.http.delete(`/reports/${id}`);

  await waitForEvent(socket, { type: 'report_removed', reportId: id });
});

test('removes a hidden report', async () => {
  const report = await postReport(author);

  for (const voter of await createUsers(server, 3)) await postVote(voter, report, 'flag');

  await waitForEvent(socket, { type: 'report_removed', reportId: report.id });
});

test('removes the reports of a deleted account', async () => {
  const { id } = await postReport(author);

  await author.http.delete('/me');

  await waitForEvent(socket, { type: 'report_removed', reportId: id });
});

test.each([
  [9.9, true],
  [10.1, false],
])('with a radius of 10 nm, delivery from %d nm is %s', async (distanceNm, isDelivered) => {
  expect(await isDeliveredFrom(getDestination(AREA, 90, distanceNm))).toBe(isDelivered);
});

describe('after subscribing to an area at the antimeridian', () => {
  beforeEach(() =>
    socket.requestReply({ type: 'subscribe_area', lat: 0, lon: 179.9, radiusNm: 25 }),
  );

  test('delivers a report from its other side', async () => {
    expect(await isDeliveredFrom({ lat: 0, lon: -179.9 })).toBe(true);
  });

  test('does not deliver a report from the previous area', async () => {
    expect(await isDeliveredFrom(AREA)).toBe(false);
  });
});

test('refuses a radius over 50 nm', async () => {
  const reply = await socket.requestReply({ type: 'subscribe_area', ...AREA, radiusNm: 51 });

  expect(reply).toMatchObject({ type: 'error', message: 'Radius must be a number from 0 to 50' });
});
