import { HOUR_MS, toIsoTime } from '@core/time/time';
import { buildRouteInput } from '@dev/builders/buildRouteInput';
import { requireSuccess } from '@dev/testing/apiUser';
import { lockTable } from '@dev/testing/databaseFaults';
import {
  buildFixInput,
  createFollowedTrip,
  createUsers,
  passDeadline,
  uploadFixes,
} from '@dev/testing/followedTrip';
import { createActivePlan } from '@dev/testing/planRequests';
import { postReport, postVote } from '@dev/testing/reportRequests';
import { countStatuses } from '@dev/testing/responses';
import { startTestServer } from '@dev/testing/testServer';
import { connectSocket, subscribeToPlan } from '@dev/testing/testSocket';
import { waitUntil } from '@dev/testing/waitUntil';

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

describe('PATCH /me', () => {
  test('changes only the fields that it names', async () => {
    const { http, user } = await server.createUser();
    const update = { units: 'metric', radiusNm: 10, phone: null };

    const { data } = await http.patch('/me', update);

    expect(data).toEqual({ ...user, ...update });
    expect((await http.get('/me')).data).toEqual(data);
  });

  test('ignores the id and the e-mail address', async () => {
    const { http, user } = await server.createUser();

    const { data } = await http.patch('/me', { id: crypto.randomUUID(), email: 'new@example.com' });

    expect(data).toEqual(user);
  });

  test("sends followers the skipper's new phone", async () => {
    const { skipper, follower, plan } = await createFollowedTrip(server);
    const socket = await subscribeToPlan(server, follower, plan);

    await skipper.http.patch('/me', { phone: '510 555 0199' });

    await waitUntil(() =>
      expect(socket.listMessages('plan_updated').at(-1).plan.skipper.phone).toBe('510 555 0199'),
    );
  });
});

describe('DELETE /auth/token', () => {
  let phone, tablet;
  beforeEach(async () => {
    phone = await server.createUser();
    tablet = await server.createUser({ email: phone.user.email });
  });

  test("invalidates only this device's token", async () => {
    expect((await phone.http.delete('/auth/token')).status).toBe(204);

    expect((await phone.http.get('/me')).status).toBe(401);
    expect((await tablet.http.get('/me')).status).toBe(200);
  });

  test("closes only this device's socket", async () => {
    const phoneSocket = await connectSocket(server, phone);
    const tabletSocket = await connectSocket(server, tablet);

    await phone.http.delete('/auth/token');

    expect(await phoneSocket.closeCode).toBe(1008);
    expect(await tabletSocket.requestReply({ type: 'ping' })).toEqual({ type: 'pong' });
  });
});

describe('DELETE /me', () => {
  async function listTablesContaining(text) {
    const tables = await server.database.runQuery(
      `select tablename from pg_tables where schemaname = 'public'
       and strpos(table_to_xml(format('%I.%I', schemaname, tablename)::regclass, false, false, '')::text, $1) > 0`,
      [text],
    );
    return tables.map(({ tablename }) => tablename);
  }

  test('leaves no row that refers to the user', async () => {
    const trip = await createFollowedTrip(server);
    const { follower: owner } = trip;
    await passDeadline(server, trip.plan);
    const ownPlan = await createActivePlan(owner, server.clock.getTime());
    await uploadFixes({ skipper: owner, planPath: `/plans/${ownPlan.id}` }, [
      buildFixInput(server.clock.getTime()),
    ]);
    await owner.http.post('/crew', { name: 'Tom Reyes' });
    await owner.http.post('/routes', buildRouteInput());
    await postReport(owner);
    await postVote(owner, await postReport(trip.skipper), 'confirm');
    expect(await listTablesContaining(owner.user.id)).toHaveLength(11);

    expect((await owner.http.delete('/me')).status).toBe(204);

    expect(await listTablesContaining(owner.user.id)).toEqual([]);
    expect(await listTablesContaining(ownPlan.id)).toEqual([]);
  });

  test("closes the user's sockets", async () => {
    const user = await server.createUser();
    const socket = await connectSocket(server, user);

    await user.http.delete('/me');

    expect(await socket.closeCode).toBe(1008);
  });

  test("removes the hour that the user's confirm added to a report", async () => {
    const [author, voter] = [await server.createUser(), await server.createUser()];
    const report = await postReport(author);
    await requireSuccess(postVote(voter, report, 'confirm'));

    await voter.http.delete('/me');

    expect((await author.http.get(`/reports/${report.id}`)).data).toMatchObject({
      confirms: 0,
      expiresAt: toIsoTime(Date.parse(report.createdAt) + 6 * HOUR_MS),
    });
  });

  test("shows a report again that the user's flag had hidden", async () => {
    const author = await server.createUser();
    const report = await postReport(author);
    const voters = await createUsers(server, 3);
    for (const voter of voters) await requireSuccess(postVote(voter, report, 'flag'));

    await voters[0].http.delete('/me');

    expect((await author.http.get(`/reports/${report.id}`)).data.flags).toBe(2);
  });

  test("concurrently deletes users who voted on each other's reports", async () => {
    const users = await createUsers(server, 2);
    for (const [index, user] of users.entries()) {
      await requireSuccess(postVote(users.at(index - 1), await postReport(user), 'confirm'));
    }

    const lock = await lockTable(server.database, 'report_votes');
    const responses = Promise.all(users.map(({ http }) => http.delete('/me')));
    await lock.waitForBlockedQueries(2);
    await lock.release();

    expect(countStatuses(await responses)).toEqual({ 204: 2 });
  });

  test("ends followers' subscriptions to a completed plan", async () => {
    const { skipper, follower, plan, planPath } = await createFollowedTrip(server);
    await skipper.http.post(`${planPath}/end`);
    const socket = await subscribeToPlan(server, follower, plan);

    await skipper.http.delete('/me');

    expect((await socket.waitForMessage('plan_access_revoked')).planId).toBe(plan.id);
  });

  test('shows the skipper that a deleted follower is gone', async () => {
    const { skipper, follower, plan } = await createFollowedTrip(server);
    const socket = await subscribeToPlan(server, skipper, plan);

    await follower.http.delete('/me');

    await waitUntil(() =>
      expect(socket.listMessages('plan_updated').at(-1).plan.followers).toEqual([]),
    );
  });
});
