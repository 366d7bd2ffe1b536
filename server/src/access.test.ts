import { buildRouteInput } from '@dev/builders/buildRouteInput';
import { createHttpClient, requireSuccess } from '@dev/testing/apiUser';
import { createFollowedTrip } from '@dev/testing/followedTrip';
import { followPlan } from '@dev/testing/planRequests';
import { buildReportInput } from '@dev/testing/reportRequests';
import { startTestServer } from '@dev/testing/testServer';
import { connectSocket, openSocket } from '@dev/testing/testSocket';

const REFUSED = 'not_a_follower';

/** The results for: the owner, a follower, a revoked follower, a stranger, and no token. */
const ACCESS_TABLE = {
  'GET /health': [200, 200, 200, 200, 200],
  'POST /auth/code': [204, 204, 204, 204, 204],
  // The body has no code, so 400 shows that the route was reached.
  'POST /auth/verify': [400, 400, 400, 400, 400],
  'DELETE /auth/token': [204, 204, 204, 204, 401],
  'GET /me': [200, 200, 200, 200, 401],
  'PATCH /me': [200, 200, 200, 200, 401],
  'DELETE /me': [204, 204, 204, 204, 401],
  ...Object.fromEntries(
    ['boats', 'crew', 'routes'].flatMap((resource) => [
      [`GET /${resource}`, [200, 200, 200, 200, 401]],
      [`POST /${resource}`, [201, 201, 201, 201, 401]],
      [`GET /${resource}/:id`, [200, 404, 404, 404, 401]],
      [`PUT /${resource}/:id`, [200, 404, 404, 404, 401]],
      [`DELETE /${resource}/:id`, [204, 404, 404, 404, 401]],
    ]),
  ),
  'GET /plans': [200, 200, 200, 200, 401],
  'GET /plans/following': [200, 200, 200, 200, 401],
  // The body refers to the owner's boat.
  'POST /plans': [201, 400, 400, 400, 401],
  'GET /plans/:id': [200, 200, 403, 403, 401],
  'PUT /plans/:id': [200, 403, 403, 403, 401],
  'DELETE /plans/:id after cancel': [204, 403, 403, 403, 401],
  'POST /plans/:id/file': [200, 403, 403, 403, 401],
  'POST /plans/:id/cancel': [200, 403, 403, 403, 401],
  'POST /plans/:id/start': [200, 403, 403, 403, 401],
  'POST /plans/:id/extend after start': [200, 403, 403, 403, 401],
  'POST /plans/:id/end after start': [200, 403, 403, 403, 401],
  'PUT /plans/:id/sharing after start': [200, 403, 403, 403, 401],
  'POST /plans/:id/revoke-code': [200, 403, 403, 403, 401],
  'GET /plans/by-code/:code': [200, 200, 200, 200, 401],
  'GET /plans/by-code/:revokedCode': [404, 404, 404, 404, 401],
  'POST /plans/by-code/:code/follow': [409, 200, 200, 200, 401],
  'POST /plans/by-code/:revokedCode/follow': [404, 404, 404, 404, 401],
  'DELETE /plans/:id/follow': [204, 204, 204, 204, 401],
  'POST /plans/:id/fixes after start': [200, 403, 403, 403, 401],
  'GET /plans/:id/fixes after start': [200, 200, 403, 403, 401],
  'GET /notifications': [200, 200, 200, 200, 401],
  'GET /reports?lat=37.8&lon=-122.4&radius=10': [200, 200, 200, 200, 401],
  'POST /reports': [201, 201, 201, 201, 401],
  'GET /reports/:id': [200, 200, 200, 200, 401],
  'DELETE /reports/:id': [204, 403, 403, 403, 401],
  'POST /reports/:id/vote': [403, 200, 200, 200, 401],
  'GET /tides/nearest?lat=37.8&lon=-122.4': [200, 200, 200, 200, 401],
  'GET /alerts?lat=37.8&lon=-122.4': [200, 200, 200, 200, 401],
  'SOCKET subscribe_plan': ['subscribed', 'subscribed', REFUSED, REFUSED, 1008],
  'SOCKET subscribe_area': ['subscribed', 'subscribed', 'subscribed', 'subscribed', 1008],
};

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

/** Creates a filed plan, applies `planAction` to it, and lists the callers in the table's order. */
async function createScenario(planAction) {
  const trip = await createFollowedTrip(server, 'filed');
  const { skipper: owner, follower: revokedFollower, planPath } = trip;
  const plan = await requireSuccess(owner.http.post(`${planPath}/revoke-code`));
  const [follower, stranger] = [await server.createUser(), await server.createUser()];
  await followPlan(follower, plan);
  if (planAction) await requireSuccess(owner.http.post(`${planPath}/${planAction}`));
  const callers = [
    owner,
    follower,
    revokedFollower,
    stranger,
    { http: createHttpClient(server.url) },
  ];
  return { owner, callers, plan, revokedCode: trip.plan.shareCode };
}

async function buildRequest(method, pathPattern, { owner, plan, revokedCode }) {
  const resource = pathPattern.split('/')[1];
  const data = {
    auth: { email: owner.user.email },
    boats: { ...plan.boat, id: undefined },
    crew: { name: 'Tom Reyes' },
    routes: buildRouteInput(),
    plans: { ...plan, id: undefined, fixes: [] },
    reports: { ...buildReportInput(), kind: 'confirm' },
  }[resource];
  const needsRecord = pathPattern.includes(':id') && resource !== 'plans';
  const { id } = needsRecord ? await requireSuccess(owner.http.post(resource, data)) : plan;
  const parameters = { id, code: plan.shareCode, revokedCode };
  return { method, data, url: pathPattern.replace(/:(\w+)/, (_match, name) => parameters[name]) };
}

/** Returns the reply's error code or type, or the close code for a caller without a token. */
async function sendSubscription(caller, type, plan) {
  const message = { type, planId: plan.id, lat: 37.8, lon: -122.4, radiusNm: 10 };
  if (!caller.token) {
    const socket = await openSocket(server);
    socket.sendMessage(message);
    return socket.closeCode;
  }
  const reply = await (await connectSocket(server, caller)).requestReply(message);
  return reply.code ?? reply.type;
}

test.each(Object.entries(ACCESS_TABLE))('%s gives %j', async (operation, expectedResults) => {
  const [method, target, , planAction] = operation.split(' ');
  const scenario = await createScenario(planAction);
  const request = method !== 'SOCKET' && (await buildRequest(method, target, scenario));

  // The owner calls last, because only the owner's call can change the record.
  const results = [];
  for (const caller of scenario.callers.toReversed()) {
    results.unshift(
      request
        ? (await caller.http.request(request)).status
        : await sendSubscription(caller, target, scenario.plan),
    );
  }

  expect(results).toEqual(expectedResults);
});
