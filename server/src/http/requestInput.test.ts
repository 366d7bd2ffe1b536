import { draftPlanSchema } from '@core/plans/planSchema';
import { buildPlan } from '@dev/builders/buildPlan';
import { buildRouteInput } from '@dev/builders/buildRouteInput';
import { createFakeClock } from '@dev/fakes/fakeClock';
import { requireSuccess } from '@dev/testing/apiUser';
import { PROPERTY_OPTIONS } from '@dev/testing/arbitraries';
import { buildFixInput } from '@dev/testing/followedTrip';
import { buildReportInput, postReport } from '@dev/testing/reportRequests';
import { startTestServer } from '@dev/testing/testServer';
import { assert, asyncProperty, constantFrom, jsonValue, oneof } from 'fast-check';

const NOW = Date.parse('2027-01-09T17:00:00Z');
const PLAN = buildPlan({ crewIds: [], isSolo: true });
const FIX = buildFixInput(NOW);
const POSITION = { lat: 37.8, lon: -122.4 };
const PLAN_INPUT = draftPlanSchema.cast(PLAN, { stripUnknown: true });
const ACTION_INPUT = { occurredAt: PLAN.departAt, eta: PLAN.eta, isSharing: true };
const REPORT_INPUT = buildReportInput({
  type: 'wave',
  mode: 'at_position',
  waveFt: 3,
  weather: null,
  note: null,
  observedAt: null,
  reporterFix: { ...POSITION, accuracyM: 8, recordedAt: FIX.recordedAt },
});

/** Excludes yup's default type errors, which repeat the value between backticks. */
const SHORT_MESSAGE = /^[^`]{10,120}$/;

/** Values that JSON allows and that PostgreSQL, `Date` or a cast can fail on. */
const BOUNDARY_VALUES = [
  ...[undefined, null, true, '', [], {}, [null], [[1]], { toString: 1 }, { length: 1e9 }],
  ...[-1, 0.5, 5e-324, 2 ** 31, 2 ** 63, 1e308, 'NaN', 'Infinity'],
  ...['a\u0000', 'a\ud800', "'; --", '${path}', 'x'.repeat(2001), PLAN.id],
  ...['0000-01-01T00:00Z', '2027-02-30T00:00Z', '2027-01-09T24:00Z', '2999-12-31T23:59Z'],
  ...['2027-01-09T17:00+99:00', '2000-01-01T00:00+14:00', '+275760-09-13T00:00:00.000Z'],
];

function listFieldPaths(value) {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, field]) => [
    [key],
    ...listFieldPaths(field).map((path) => [key, ...path]),
  ]);
}

function replaceField(input, fieldPath, value) {
  const copy = structuredClone(input);
  fieldPath.slice(0, -1).reduce((parent, key) => parent[key], copy)[fieldPath.at(-1)] = value;
  return copy;
}

let server, http, report;
beforeAll(async () => {
  server = await startTestServer({ clock: createFakeClock(NOW) });
  ({ http } = await server.createUser());
  await requireSuccess(http.post('/boats', PLAN.boat));
  report = await postReport(await server.createUser());
});
afterAll(() => server.close());

/** Recreates the plan and applies `actions`, so that a request is not a repeat that does nothing. */
async function resetPlan(...actions) {
  await server.database.runQuery('delete from float_plans');
  await requireSuccess(http.post('/plans', PLAN));
  for (const action of actions) await requireSuccess(http.post(`/plans/${PLAN.id}/${action}`));
}

const resetActivePlan = () => resetPlan('file', 'start');
const resetRateLimits = () =>
  server.database.runQuery('delete from rate_limits; delete from report_receipts');

const ROUTES = [
  ['POST /auth/code', { email: 'maya@example.com' }],
  ['POST /auth/verify', { email: 'maya@example.com', code: '123456' }],
  [
    'PATCH /me',
    { displayName: 'Maya', phone: null, disclaimerVersion: 1, units: 'metric', radiusNm: 10 },
  ],
  ['POST /boats', { ...PLAN.boat, id: null }],
  ['POST /crew', { name: 'Tom', phone: null, email: null, emergencyContact: null, userId: null }],
  ['POST /routes', buildRouteInput({ points: [{ ...POSITION, name: 'Dock' }, POSITION] })],
  ['POST /plans', { ...PLAN_INPUT, id: null }],
  ['PUT /plans/:planId', PLAN_INPUT, () => resetPlan('file')],
  ['POST /plans/:planId/start', ACTION_INPUT, () => resetPlan('file')],
  [
    'POST /plans/:planId/extend',
    { occurredAt: PLAN.departAt, eta: '2027-01-10T00:00Z' },
    resetActivePlan,
  ],
  ['POST /plans/:planId/end', { occurredAt: PLAN.departAt }, resetActivePlan],
  ['PUT /plans/:planId/sharing', { isSharing: false }, resetActivePlan],
  ['POST /plans/:planId/revoke-code', { shouldUnlinkCrew: true }, resetActivePlan],
  ['POST /plans/:planId/fixes', { fixes: [FIX] }, resetActivePlan],
  ['GET /plans/:planId/fixes', { afterId: 0 }, resetActivePlan],
  ['GET /notifications', { afterId: 0 }],
  ['GET /reports', { ...POSITION, radius: 10 }],
  ['POST /reports', REPORT_INPUT, resetRateLimits],
  ['POST /reports/:reportId/vote', { kind: 'confirm' }],
  ['GET /tides/nearest', POSITION],
  ['GET /alerts', POSITION],
].map(([route, validInput, resetState]) => ({ route, validInput, resetState }));

function sendRequest(route, input) {
  const [method, path] = route
    .replace(':planId', PLAN.id)
    .replace(':reportId', report.id)
    .split(' ');
  if (method !== 'GET') {
    const headers = { 'Content-Type': 'application/json' };
    return http.request({ method, url: path, headers, data: JSON.stringify(input) });
  }
  const query = Object.entries(input).map(([name, value]) => [
    name,
    typeof value === 'string' ? value : JSON.stringify(value),
  ]);
  return http.get(`${path}?${new URLSearchParams(query)}`);
}

test.each(ROUTES)(
  '$route accepts or explains any value of any field',
  async ({ route, validInput, resetState }) => {
    const fieldPathArbitrary = constantFrom(...listFieldPaths(validInput));
    const valueArbitrary = oneof(
      { arbitrary: constantFrom(...BOUNDARY_VALUES), weight: 3 },
      jsonValue({ stringUnit: 'binary' }),
    );
    await resetState?.();

    await assert(
      asyncProperty(fieldPathArbitrary, valueArbitrary, async (fieldPath, value) => {
        const { status, data } = await sendRequest(
          route,
          replaceField(validInput, fieldPath, value),
        );

        expect([200, 201, 204, 400, 401]).toContain(status);
        if (status < 300) await resetState?.();
        else expect(data.error.message).toMatch(SHORT_MESSAGE);
      }),
      { ...PROPERTY_OPTIONS, numRuns: 40, unbiased: true },
    );
  },
);
