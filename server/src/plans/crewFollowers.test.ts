import { requireSuccess } from '@dev/testing/apiUser';
import { createFollowedTrip } from '@dev/testing/followedTrip';
import { createDraftPlan, createFiledPlan, followPlan } from '@dev/testing/planRequests';
import { startTestServer } from '@dev/testing/testServer';

let server, skipper, linkedUser, crewIds;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

beforeEach(async () => {
  ({ skipper, follower: linkedUser } = await createFollowedTrip(server, 'filed'));
  const member = await requireSuccess(
    skipper.http.post('/crew', { name: 'Ana', userId: linkedUser.user.id }),
  );
  crewIds = [member.id];
});

const filePlan = (options = { crewIds }) =>
  createFiledPlan(skipper, server.clock.getTime(), options);
const editPlan = (plan, update) =>
  requireSuccess(skipper.http.put(`/plans/${plan.id}`, { ...plan, ...update }));

test('linked crew have no access to a draft', async () => {
  const { id } = await createDraftPlan(skipper, server.clock.getTime(), { crewIds });

  expect((await linkedUser.http.get(`/plans/${id}`)).status).toBe(403);
});

test('File makes linked crew followers', async () => {
  const { followers } = await filePlan();

  expect(followers).toEqual([
    { userId: linkedUser.user.id, displayName: 'Ana Silva', isCrew: true },
  ]);
});

test('File ignores linked crew who are not on the plan', async () => {
  expect((await filePlan({})).followers).toEqual([]);
});

test('adding linked crew to a filed plan makes them followers', async () => {
  const plan = await filePlan({});

  expect((await editPlan(plan, { crewIds })).followerCount).toBe(1);
});

test('removing linked crew from a filed plan removes them as followers', async () => {
  const plan = await filePlan();

  expect((await editPlan(plan, { crewIds: [] })).followers).toEqual([]);
});

test('a removed crew member who also joined by code stays a follower', async () => {
  const plan = await filePlan();
  await followPlan(linkedUser, plan);

  expect((await editPlan(plan, { crewIds: [] })).followers).toMatchObject([{ isCrew: false }]);
});

test('a crew member whose saved record is deleted stays a follower through an edit', async () => {
  const plan = await filePlan();
  await skipper.http.delete(`/crew/${crewIds[0]}`);

  expect((await editPlan(plan, { notes: 'EPIRB aboard' })).followers).toMatchObject([
    { isCrew: true },
  ]);
});

test('a filed plan can be edited after a linked account is deleted', async () => {
  const plan = await filePlan();
  await linkedUser.http.delete('/me');

  expect(await editPlan(plan, {})).toMatchObject({ crew: [{ name: 'Ana' }], followers: [] });
});

test.each([
  [true, 0],
  [false, 1],
])(
  'after revoking with shouldUnlinkCrew %s, the next plan has %i followers',
  async (shouldUnlinkCrew, followerCount) => {
    const { id } = await filePlan();

    await skipper.http.post(`/plans/${id}/revoke-code`, { shouldUnlinkCrew });

    expect((await filePlan()).followerCount).toBe(followerCount);
  },
);
