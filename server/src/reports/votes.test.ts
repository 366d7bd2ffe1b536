import { HOUR_MS } from '@core/time/time';
import { requireSuccess, switchInstance } from '@dev/testing/apiUser';
import { createUsers } from '@dev/testing/followedTrip';
import { postReport, postVote } from '@dev/testing/reportRequests';
import { buildErrorResponse, countStatuses } from '@dev/testing/responses';
import { startTestServer } from '@dev/testing/testServer';

let server, otherInstance, author, report;
beforeAll(async () => {
  server = await startTestServer();
  otherInstance = await server.startInstance();
});
afterAll(() => otherInstance.close().then(server.close));
beforeEach(async () => {
  author = await server.createUser();
  report = await postReport(author, { type: 'debris' });
});

const readReport = () => author.http.get(`/reports/${report.id}`);

/** Casts the votes of new users concurrently, alternating between the two instances. */
async function castVotes(kind, voteCount) {
  const voters = (await createUsers(server, voteCount)).map((voter, index) =>
    index % 2 === 0 ? voter : switchInstance(voter, otherInstance),
  );
  await Promise.all(voters.map((voter) => requireSuccess(postVote(voter, report, kind))));
  return voters;
}

async function voteOnBothInstances(firstKind, secondKind) {
  const voter = await server.createUser();
  return Promise.all([
    postVote(voter, report, firstKind),
    postVote(switchInstance(voter, otherInstance), report, secondKind),
  ]);
}

test("a vote returns the report with the caller's vote", async () => {
  const voter = await server.createUser();

  const { data } = await postVote(voter, report, 'confirm');

  expect(data).toMatchObject({ confirms: 1, flags: 0, isOwn: false, ownVote: 'confirm' });
  expect((await voter.http.get(`/reports/${report.id}`)).data).toEqual(data);
});

test.each([
  [4, 10],
  [9, 12],
])('%i concurrent confirms give a debris report %i hours', async (confirmCount, lifetimeHours) => {
  await castVotes('confirm', confirmCount);

  const { confirms, createdAt, expiresAt } = (await readReport()).data;
  expect(confirms).toBe(confirmCount);
  expect(Date.parse(expiresAt) - Date.parse(createdAt)).toBe(lifetimeHours * HOUR_MS);
});

test.each([
  [0, 2, 200],
  [0, 3, 404],
  [3, 3, 200],
  [3, 4, 404],
])(
  'after %i confirms and %i concurrent flags, reading answers %i',
  async (confirmCount, flagCount, status) => {
    await castVotes('confirm', confirmCount);
    await castVotes('flag', flagCount);

    expect((await readReport()).status).toBe(status);
  },
);

test('the same vote on two instances counts once', async () => {
  const responses = await voteOnBothInstances('confirm', 'confirm');

  expect(countStatuses(responses)).toEqual({ 200: 2 });
  expect((await readReport()).data.confirms).toBe(1);
});

test('of two opposite votes by one user, the second is a conflict', async () => {
  const responses = await voteOnBothInstances('confirm', 'flag');

  const { confirms, flags } = (await readReport()).data;
  expect(countStatuses(responses)).toEqual({ 200: 1, 409: 1 });
  expect(confirms + flags).toBe(1);
});

test('the flag that hid a report can be repeated', async () => {
  const [voter] = await castVotes('flag', 3);

  expect(await postVote(voter, report, 'flag')).toMatchObject({ status: 200, data: { flags: 3 } });
});

test('the author cannot vote', async () => {
  expect(await postVote(author, report, 'confirm')).toMatchObject(
    buildErrorResponse(403, 'own_report'),
  );
});

test('a confirm cannot extend an expired report', async () => {
  server.clock.advanceTime(6 * HOUR_MS);

  expect((await postVote(await server.createUser(), report, 'confirm')).status).toBe(404);
});
