import { requireSuccess } from '@dev/testing/apiUser';
import { createFollowedTrip } from '@dev/testing/followedTrip';
import { followPlan } from '@dev/testing/planRequests';
import { buildErrorResponse, countStatuses, runConcurrently } from '@dev/testing/responses';
import { startTestServer } from '@dev/testing/testServer';

const UNKNOWN_CODE = '00000000';

let server, skipper, follower, stranger, plan, planPath;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());
beforeEach(async () => {
  ({ skipper, follower, plan, planPath } = await createFollowedTrip(server, 'filed'));
  stranger = await server.createUser();
});

const lookUpCode = (code) => stranger.http.get(`/plans/by-code/${encodeURIComponent(code)}`);

describe('looking up a code', () => {
  test('returns only the preview', async () => {
    expect((await lookUpCode(plan.shareCode)).data).toEqual({
      id: plan.id,
      status: 'filed',
      skipperName: 'Maya Okafor',
      boatName: 'Petrel',
      destination: 'Angel Island',
      eta: plan.eta,
    });
  });

  test('grants no access', async () => {
    await requireSuccess(lookUpCode(plan.shareCode));

    expect((await stranger.http.get(planPath)).status).toBe(403);
  });

  test('ignores case, spaces and hyphens', async () => {
    const typedCode = ` ${[...plan.shareCode.toLowerCase()].join('- ')}`;

    expect((await lookUpCode(typedCode)).data.id).toBe(plan.id);
  });

  test('allows 10 unknown codes under concurrent requests', async () => {
    const responses = await runConcurrently(14, () => lookUpCode(UNKNOWN_CODE));

    expect(countStatuses(responses)).toEqual({ 404: 10, 429: 4 });
  });

  test('refuses a valid code after 10 attempts to follow unknown ones', async () => {
    await runConcurrently(10, () => stranger.http.post(`/plans/by-code/${UNKNOWN_CODE}/follow`));

    expect(await lookUpCode(plan.shareCode)).toMatchObject({
      status: 429,
      headers: { 'retry-after': expect.stringMatching(/^\d+$/) },
    });
  });

  test('does not count valid codes', async () => {
    for (let index = 0; index < 10; index++) await lookUpCode(plan.shareCode);

    expect((await lookUpCode(plan.shareCode)).status).toBe(200);
  });
});

describe('following', () => {
  test('shows the skipper who follows', async () => {
    expect((await skipper.http.get(planPath)).data).toMatchObject({
      followerCount: 1,
      followers: [{ userId: follower.user.id, displayName: 'Ana Silva', isCrew: false }],
    });
  });

  test("does not show the skipper a follower's e-mail address", async () => {
    const ownerView = await requireSuccess(skipper.http.get(planPath));

    expect(JSON.stringify(ownerView)).not.toContain(follower.user.email);
  });

  test('lists the plan as followed, not as owned', async () => {
    expect((await follower.http.get('/plans/following')).data.items).toMatchObject([
      { id: plan.id },
    ]);
    expect((await follower.http.get('/plans')).data.items).toEqual([]);
  });

  test('changes nothing when it is repeated', async () => {
    const { data } = await follower.http.get(planPath);

    expect(await followPlan(follower, plan)).toEqual(data);
  });

  test("is refused for the plan's owner", async () => {
    const response = await skipper.http.post(`/plans/by-code/${plan.shareCode}/follow`);

    expect(response).toMatchObject(buildErrorResponse(409, 'own_plan'));
  });

  test('ends for only the user who unfollows', async () => {
    await followPlan(stranger, plan);

    await follower.http.delete(`${planPath}/follow`);

    expect((await follower.http.get(planPath)).status).toBe(403);
    expect((await stranger.http.get(planPath)).status).toBe(200);
  });
});

describe.each([
  ['completed', ['start', 'end']],
  ['cancelled', ['cancel']],
])('a %s plan', (status, actions) => {
  beforeEach(async () => {
    for (const action of actions) await requireSuccess(skipper.http.post(`${planPath}/${action}`));
  });

  test('is not found by its code', async () => {
    expect(await lookUpCode(plan.shareCode)).toMatchObject(buildErrorResponse(404, 'unknown_code'));
  });

  test('stays readable for its followers', async () => {
    expect((await follower.http.get(planPath)).data.status).toBe(status);
  });
});

describe('revoking the code', () => {
  const revokeCode = () => requireSuccess(skipper.http.post(`${planPath}/revoke-code`));

  test('replaces the code', async () => {
    const { shareCode } = await revokeCode();

    expect((await lookUpCode(plan.shareCode)).status).toBe(404);
    expect((await lookUpCode(shareCode)).status).toBe(200);
  });

  test('removes the followers', async () => {
    expect((await revokeCode()).followers).toEqual([]);
    expect((await follower.http.get('/plans/following')).data.items).toEqual([]);
  });

  test('is a conflict for a draft', async () => {
    const draft = await requireSuccess(skipper.http.post('/plans', {}));

    expect((await skipper.http.post(`/plans/${draft.id}/revoke-code`)).status).toBe(409);
  });
});
