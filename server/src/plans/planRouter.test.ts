import { randomUUID } from 'node:crypto';

import { HOUR_MS, toIsoTime } from '@core/time/time';
import { createFakeClock } from '@dev/fakes/fakeClock';
import { requireSuccess } from '@dev/testing/apiUser';
import { createActivePlan, createDraftPlan, createFiledPlan } from '@dev/testing/planRequests';
import { buildErrorResponse, countStatuses, runConcurrently } from '@dev/testing/responses';
import { startTestServer } from '@dev/testing/testServer';

let server, skipper, departureTime;
beforeAll(async () => (server = await startTestServer({ clock: createFakeClock(Date.now()) })));
afterAll(() => server.close());
beforeEach(async () => {
  skipper = await server.createUser();
  departureTime = server.clock.getTime();
});

/** Plans in this file depart at hour 0 and are due at hour 4. */
const getTimeAtHour = (hour) => toIsoTime(departureTime + hour * HOUR_MS);
const postAction = (plan, action, body) => skipper.http.post(`/plans/${plan.id}/${action}`, body);

async function createPlanAfter(actions) {
  let plan = await createDraftPlan(skipper, departureTime);
  for (const action of actions) plan = await requireSuccess(postAction(plan, action));
  return plan;
}

describe('a draft', () => {
  test('may omit every field', async () => {
    expect(await skipper.http.post('/plans', {})).toMatchObject({
      status: 201,
      data: { status: 'draft', shareCode: null, graceMin: 60, boat: null, crew: [], followers: [] },
    });
  });

  test('is created once when its id is repeated concurrently', async () => {
    const id = randomUUID();

    const responses = await runConcurrently(3, () => skipper.http.post('/plans', { id }));

    expect(countStatuses(responses)).toEqual({ 201: 1, 200: 2 });
    expect((await skipper.http.get('/plans')).data.items).toMatchObject([{ id }]);
  });

  test("cannot take the id of another user's plan", async () => {
    const { id } = await createDraftPlan(await server.createUser(), departureTime);

    expect(await skipper.http.post('/plans', { id })).toMatchObject(
      buildErrorResponse(409, 'id_in_use'),
    );
  });

  test('stores an edited time in UTC', async () => {
    const { id } = await createDraftPlan(skipper, departureTime);

    const { data } = await skipper.http.put(`/plans/${id}`, { eta: '2030-06-01T18:30:00-07:00' });

    expect(data.eta).toBe('2030-06-02T01:30:00.000Z');
  });
});

describe('File', () => {
  test('assigns a share code without look-alike characters', async () => {
    expect(await createFiledPlan(skipper, departureTime)).toMatchObject({
      status: 'filed',
      shareCode: expect.stringMatching(/^[2-9A-HJKMNP-Z]{8}$/),
    });
  });

  test.each([
    ['ETA must be after departure', 'eta_before_departure', () => ({ departAt: getTimeAtHour(5) })],
    [
      'The ETA has passed',
      'eta_passed',
      () => ({ departAt: getTimeAtHour(-2), eta: getTimeAtHour(-1) }),
    ],
    ['Rescue phone must have 7–15 digits', 'invalid_input', () => ({ rescuePhone: '911' })],
    ['Add at least one crew member, or tick Solo', 'invalid_input', () => ({ isSolo: false })],
  ])('is refused with "%s"', async (message, code, getOverrides) => {
    const draft = await createDraftPlan(skipper, departureTime, getOverrides());

    expect(await postAction(draft, 'file')).toMatchObject({
      status: 400,
      data: { error: { code, message } },
    });
  });

  test('repeats its validation when a filed plan is edited', async () => {
    const plan = await createFiledPlan(skipper, departureTime);

    const response = await skipper.http.put(`/plans/${plan.id}`, { ...plan, rescuePhone: null });

    expect(response.status).toBe(400);
  });

  test('keeps the share code when a filed plan is edited', async () => {
    const plan = await createFiledPlan(skipper, departureTime);

    const { data } = await skipper.http.put(`/plans/${plan.id}`, {
      ...plan,
      destination: 'Tiburon',
    });

    expect(data).toMatchObject({
      status: 'filed',
      shareCode: plan.shareCode,
      destination: 'Tiburon',
    });
  });
});

describe('Start trip', () => {
  let plan;
  beforeEach(async () => (plan = await createFiledPlan(skipper, departureTime)));

  test('starts now, with sharing on', async () => {
    const { data } = await postAction(plan, 'start');

    expect(data).toMatchObject({ status: 'active', startedAt: getTimeAtHour(0), isSharing: true });
  });

  test('can start with sharing off', async () => {
    expect((await postAction(plan, 'start', { isSharing: false })).data.isSharing).toBe(false);
  });

  test('clamps a future occurredAt to now', async () => {
    const { data } = await postAction(plan, 'start', { occurredAt: getTimeAtHour(2) });

    expect(data.startedAt).toBe(getTimeAtHour(0));
  });

  test('refuses an ETA that has passed', async () => {
    server.clock.advanceTime(4.5 * HOUR_MS);

    expect(await postAction(plan, 'start')).toMatchObject(buildErrorResponse(400, 'eta_passed'));
  });

  test('accepts a new ETA in place of one that has passed', async () => {
    server.clock.advanceTime(4.5 * HOUR_MS);

    const { data } = await postAction(plan, 'start', { eta: getTimeAtHour(8) });

    expect(data).toMatchObject({ status: 'active', eta: getTimeAtHour(8) });
  });

  test('validates the ETA at occurredAt for a request that waited offline', async () => {
    server.clock.advanceTime(4.5 * HOUR_MS);

    const { data } = await postAction(plan, 'start', { occurredAt: getTimeAtHour(1) });

    expect(data).toMatchObject({ status: 'active', startedAt: getTimeAtHour(1) });
  });

  test('starts one of two plans that are started concurrently', async () => {
    const otherPlan = await createFiledPlan(skipper, departureTime);

    const responses = await Promise.all([
      postAction(plan, 'start'),
      postAction(otherPlan, 'start'),
    ]);

    const outcomes = responses.map(({ data }) => data.status ?? data.error.code);
    expect(outcomes.sort()).toEqual(['active', 'trip_underway']);
  });

  test('is allowed after the previous trip has ended', async () => {
    await createPlanAfter(['file', 'start', 'end']);

    expect((await postAction(plan, 'start')).data.status).toBe('active');
  });
});

describe('a trip underway', () => {
  let plan;
  beforeEach(async () => {
    plan = await createActivePlan(skipper, departureTime);
    server.clock.advanceTime(3 * HOUR_MS);
  });

  test('takes a new ETA', async () => {
    expect((await postAction(plan, 'extend', { eta: getTimeAtHour(6) })).data.eta).toBe(
      getTimeAtHour(6),
    );
  });

  test('refuses a new ETA that has passed', async () => {
    const response = await postAction(plan, 'extend', { eta: getTimeAtHour(2) });

    expect(response).toMatchObject(buildErrorResponse(400, 'eta_passed'));
  });

  test('ignores an extension that is older than the last applied one', async () => {
    const { data } = await postAction(plan, 'extend', {
      eta: getTimeAtHour(6),
      occurredAt: getTimeAtHour(2),
    });

    const response = await postAction(plan, 'extend', {
      eta: getTimeAtHour(9),
      occurredAt: getTimeAtHour(1),
    });

    expect(response).toMatchObject({ status: 200, data });
  });

  test('pauses sharing', async () => {
    const { data } = await skipper.http.put(`/plans/${plan.id}/sharing`, { isSharing: false });

    expect(data).toMatchObject({ status: 'active', isSharing: false });
  });

  test('refuses a sharing request without isSharing', async () => {
    expect((await skipper.http.put(`/plans/${plan.id}/sharing`, {})).status).toBe(400);
  });

  test('ends at occurredAt, and stops sharing', async () => {
    const { data } = await postAction(plan, 'end', { occurredAt: getTimeAtHour(2) });

    expect(data).toMatchObject({
      status: 'completed',
      endedAt: getTimeAtHour(2),
      isSharing: false,
    });
  });

  test('cannot be edited', async () => {
    const response = await skipper.http.put(`/plans/${plan.id}`, plan);

    expect(response).toMatchObject(buildErrorResponse(409, 'plan_not_editable'));
  });
});

test.each([
  ['file', []],
  ['cancel', ['file']],
  ['start', ['file']],
  ['extend', ['file', 'start']],
  ['end', ['file', 'start']],
])('repeating %s returns 200 and changes nothing', async (action, earlierActions) => {
  const plan = await createPlanAfter(earlierActions);
  const body = { eta: getTimeAtHour(6) };
  const data = await requireSuccess(postAction(plan, action, body));
  server.clock.advanceTime(HOUR_MS);

  expect(await postAction(plan, action, body)).toMatchObject({ status: 200, data });
});

test.each([
  ['start', []],
  ['end', ['file']],
  ['extend', ['file']],
  ['cancel', ['file', 'start']],
  ['extend', ['file', 'start', 'end']],
  ['cancel', ['file', 'start', 'end']],
  ['file', ['cancel']],
  ['start', ['file', 'cancel']],
])('%s after %j is a conflict', async (action, earlierActions) => {
  const plan = await createPlanAfter(earlierActions);

  const response = await postAction(plan, action, { eta: getTimeAtHour(6) });

  expect(response).toMatchObject(buildErrorResponse(409, 'invalid_transition'));
});

test.each([
  [[], 204],
  [['file'], 409],
  [['file', 'start'], 409],
  [['file', 'start', 'end'], 204],
  [['file', 'cancel'], 204],
])('deleting a plan after %j answers %i', async (earlierActions, status) => {
  const { id } = await createPlanAfter(earlierActions);

  expect((await skipper.http.delete(`/plans/${id}`)).status).toBe(status);
  expect((await skipper.http.get('/plans')).data.items).toHaveLength(status === 204 ? 0 : 1);
});
