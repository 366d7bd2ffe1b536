import { getDeadline } from '@core/plans/plan';
import { HOUR_MS, SECOND_MS, toIsoTime } from '@core/time/time';
import { createFakeClock } from '@dev/fakes/fakeClock';
import { createFakePushGateway } from '@dev/fakes/fakePushGateway';
import { requireSuccess, switchInstance } from '@dev/testing/apiUser';
import { createFollowedTrip, passDeadline } from '@dev/testing/followedTrip';
import { waitForEmptyMailQueue } from '@dev/testing/mailJobs';
import { createDraftPlan, followPlan } from '@dev/testing/planRequests';
import { startTestServer } from '@dev/testing/testServer';

const pushGateway = createFakePushGateway();
let server, skipper, follower, plan, planPath;
beforeAll(async () => {
  const clock = createFakeClock(Date.now());
  server = await startTestServer({ clock, createPushGateway: () => pushGateway });
});
afterAll(() => server.close());

/** Plans in this file depart at hour 0, are due at hour 4, and have their deadline at hour 5. */
const getTimeAtHour = (hour) => toIsoTime(Date.parse(plan.departAt) + hour * HOUR_MS);
const postAction = (action, body) =>
  requireSuccess(skipper.http.post(`${planPath}/${action}`, body));
const editPlan = (update) => requireSuccess(skipper.http.put(planPath, { ...plan, ...update }));
const readStatus = async () => (await follower.http.get(planPath)).data.status;
const listPushes = () => pushGateway.pushes.filter(({ planId }) => planId === plan.id);
const listPushKinds = () => listPushes().map(({ kind }) => kind);

async function listOrdinaryMailSubjects() {
  await waitForEmptyMailQueue(server.database);
  return server.mailSender.listMailsTo(follower.user.email).map(({ subject }) => subject);
}

describe('an active plan', () => {
  beforeEach(
    async () => ({ skipper, follower, plan, planPath } = await createFollowedTrip(server)),
  );

  test('stays active until its deadline has passed', async () => {
    server.clock.advanceTime(5 * HOUR_MS);

    await server.checkDeadlines();

    expect(await readStatus()).toBe('active');
    expect(listPushes()).toEqual([]);
  });

  test('becomes overdue with one send to all of its followers', async () => {
    server.clock.advanceTime(SECOND_MS);
    const laterFollower = await server.createUser();
    await followPlan(laterFollower, plan);

    await passDeadline(server, plan);
    server.clock.advanceTime(HOUR_MS);
    await server.checkDeadlines();

    expect(await readStatus()).toBe('overdue');
    const userIds = [follower.user.id, laterFollower.user.id];
    expect(listPushes()).toMatchObject([{ kind: 'overdue', userIds, title: 'Petrel is overdue' }]);
  });

  test('still alerts while sharing is paused', async () => {
    await requireSuccess(skipper.http.put(`${planPath}/sharing`, { isSharing: false }));

    await passDeadline(server, plan);

    expect(listPushKinds()).toEqual(['overdue']);
  });

  test.each([
    ['end', 'Petrel has ended its trip'],
    ['extend', 'Petrel has a new ETA'],
  ])('sends one ordinary e-mail and no push after a repeated %s', async (action, subject) => {
    await postAction(action, { eta: getTimeAtHour(8) });
    await postAction(action, { eta: getTimeAtHour(8) });

    await passDeadline(server, plan);

    expect(listPushes()).toEqual([]);
    expect(await listOrdinaryMailSubjects()).toEqual([subject]);
  });

  test('sends only the alert for a queued extension whose own deadline has passed', async () => {
    server.clock.advanceTime(4.5 * HOUR_MS);

    await postAction('extend', { eta: getTimeAtHour(3), occurredAt: getTimeAtHour(2) });
    await server.checkDeadlines();

    expect(listPushKinds()).toEqual(['overdue']);
    expect(await listOrdinaryMailSubjects()).toEqual([]);
  });
});

describe('an overdue plan', () => {
  beforeEach(async () => {
    ({ skipper, follower, plan, planPath } = await createFollowedTrip(server));
    await passDeadline(server, plan);
  });

  test.each([
    ['end', 'completed'],
    ['extend', 'active'],
  ])('sends one all-clear and no ordinary e-mail after a repeated %s', async (action, status) => {
    await postAction(action, { eta: getTimeAtHour(8) });
    await postAction(action, { eta: getTimeAtHour(8) });

    expect(await readStatus()).toBe(status);
    expect(listPushKinds()).toEqual(['overdue', 'resolved']);
    expect(await listOrdinaryMailSubjects()).toEqual([]);
  });

  test('alerts again when it is extended and runs late again', async () => {
    await passDeadline(server, await postAction('extend', { eta: getTimeAtHour(8) }));

    expect(listPushKinds()).toEqual(['overdue', 'resolved', 'overdue']);
  });

  test('sends an ordinary e-mail when it ends after its all-clear', async () => {
    await postAction('extend', { eta: getTimeAtHour(8) });

    await postAction('end');

    expect(listPushKinds()).toEqual(['overdue', 'resolved']);
    expect(await listOrdinaryMailSubjects()).toEqual(['Petrel has ended its trip']);
  });

  test('stays overdue after a queued extension whose own deadline has passed', async () => {
    server.clock.advanceTime(3 * HOUR_MS);

    await postAction('extend', { eta: getTimeAtHour(6), occurredAt: getTimeAtHour(3) });
    await server.checkDeadlines();

    expect(await readStatus()).toBe('overdue');
    expect(listPushKinds()).toEqual(['overdue']);
  });

  test('sends no all-clear when sharing is paused on an instance whose clock is behind', async () => {
    const instance = await server.startInstance({
      clock: createFakeClock(getDeadline(plan) - SECOND_MS),
    });

    const response = await switchInstance(skipper, instance).http.put(`${planPath}/sharing`, {
      isSharing: false,
    });
    await instance.close();

    expect(response.data.status).toBe('overdue');
    expect(listPushKinds()).toEqual(['overdue']);
  });
});

describe('a filed plan', () => {
  beforeEach(async () => {
    ({ skipper, follower, plan, planPath } = await createFollowedTrip(server, 'filed'));
  });

  test('alerts once at its deadline, and stays filed', async () => {
    await passDeadline(server, plan);
    await server.checkDeadlines();

    expect(await readStatus()).toBe('filed');
    expect(listPushKinds()).toEqual(['not_started']);
  });

  test('alerts at the deadline that an edit gave it', async () => {
    await passDeadline(server, await editPlan({ graceMin: 0 }));

    expect(listPushKinds()).toEqual(['not_started']);
  });

  test('sends an ordinary e-mail and no push when it is cancelled', async () => {
    await postAction('cancel');

    await passDeadline(server, plan);

    expect(listPushes()).toEqual([]);
    expect(await listOrdinaryMailSubjects()).toEqual(['The trip on Petrel is cancelled']);
  });

  test.each([
    ['is cancelled', () => postAction('cancel')],
    ['is edited to a later ETA', () => editPlan({ eta: getTimeAtHour(8) })],
    ['starts with a later ETA', () => postAction('start', { eta: getTimeAtHour(8) })],
  ])('sends an all-clear when it %s after its alert', async (_change, changePlan) => {
    await passDeadline(server, plan);

    await changePlan();

    expect(listPushKinds()).toEqual(['not_started', 'resolved']);
  });

  test('sends its own overdue alert when a queued Start trip arrives late', async () => {
    await passDeadline(server, plan);

    await postAction('start', { occurredAt: getTimeAtHour(0) });
    await server.checkDeadlines();

    expect(await readStatus()).toBe('overdue');
    expect(listPushKinds()).toEqual(['not_started', 'overdue']);
  });
});

test('a draft never alerts', async () => {
  plan = await createDraftPlan(await server.createUser(), server.clock.getTime());

  await passDeadline(server, plan);

  expect(listPushes()).toEqual([]);
});
