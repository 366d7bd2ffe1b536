import { readFileSync } from 'node:fs';
import path from 'node:path';

import { HOUR_MS } from '@core/time/time';
import { getDatabaseName, replaceDatabaseName } from '@dev/database/databaseUrl';
import { createEmptyDatabase } from '@dev/database/manageDatabase';
import { requireSuccess, signInApiUser, switchInstance } from '@dev/testing/apiUser';
import { lockTable } from '@dev/testing/databaseFaults';
import { buildFixInput, uploadFixes } from '@dev/testing/followedTrip';
import { startLoopbackSmtpServer } from '@dev/testing/loopbackSmtpServer';
import { expireClaimedJobs, skipRetryDelay } from '@dev/testing/mailJobs';
import { createActivePlan, followPlan } from '@dev/testing/planRequests';
import {
  buildProductionServer,
  spawnEntryPoint,
  spawnProductionServer,
  startProductionServer,
} from '@dev/testing/productionServer';
import { buildReportInput } from '@dev/testing/reportRequests';
import { runConcurrently } from '@dev/testing/responses';
import { connectSocket } from '@dev/testing/testSocket';
import { waitUntil } from '@dev/testing/waitUntil';

import { dependencies } from '../package.json';

let database, smtp, variables;
beforeAll(async () => {
  await buildProductionServer();
  database = await createEmptyDatabase();
  smtp = await startLoopbackSmtpServer();
  variables = { DATABASE_URL: database.url, SMTP_URL: smtp.url };
  await spawnEntryPoint('migrate', { DATABASE_URL: database.url }).exitCode;
});
afterAll(() => smtp.close().then(database.drop));

test("the build requires only the server's own dependencies", () => {
  const bundle = readFileSync(path.join(__dirname, '../dist/main.js'), 'utf8');

  const packageNames = [...bundle.matchAll(/require\("(?!node:)([^"/]+)/g)].map(([, name]) => name);

  expect(packageNames).toContain('express');
  expect(Object.keys(dependencies)).toEqual(expect.arrayContaining(packageNames));
});

test('migrating an up-to-date database succeeds with only DATABASE_URL', async () => {
  expect(await spawnEntryPoint('migrate', { DATABASE_URL: database.url }).exitCode).toBe(0);
});

describe('the server refuses to start', () => {
  async function runUntilExit(overrides) {
    const { exitCode, getOutput } = await spawnProductionServer({ ...variables, ...overrides });
    return { exitCode: await exitCode, lines: getOutput().trim().split('\n').sort() };
  }

  test('and names each missing or invalid variable', async () => {
    expect(await runUntilExit({ AUTH_SECRET: 'short', SMTP_URL: undefined })).toEqual({
      exitCode: 1,
      lines: ['AUTH_SECRET must have at least 32 characters', 'SMTP_URL is not set'],
    });
  });

  test('and names DATABASE_URL when it cannot connect', async () => {
    const DATABASE_URL = replaceDatabaseName(
      database.url,
      `${getDatabaseName(database.url)}_missing`,
    );

    expect(await runUntilExit({ DATABASE_URL })).toEqual({
      exitCode: 1,
      lines: [expect.stringMatching(/^Cannot connect to PostgreSQL at DATABASE_URL/)],
    });
  });

  test('on a database that is not migrated', async () => {
    const emptyDatabase = await createEmptyDatabase();

    const result = await runUntilExit({ DATABASE_URL: emptyDatabase.url });
    await emptyDatabase.drop();

    expect(result).toEqual({ exitCode: 1, lines: [expect.stringContaining('npm run db:migrate')] });
  });
});

describe('during a trip', () => {
  let server, skipper, follower, plan, planPath;
  const signIn = () =>
    signInApiUser(server.url, `${crypto.randomUUID()}@example.com`, smtp.getSignInCode);

  beforeEach(async () => {
    server = await startProductionServer(variables);
    [skipper, follower] = await runConcurrently(2, signIn);
    plan = await createActivePlan(skipper, Date.now());
    planPath = `/plans/${plan.id}`;
    await followPlan(follower, plan);
  });
  afterEach(() => server.stop('SIGKILL'));

  // The production entry point has the real clock, so the plan moves instead.
  function moveDeadlineIntoPast() {
    return database.runQuery('update float_plans set eta = $2, alert_due_at = $3 where id = $1', [
      plan.id,
      new Date(Date.now() - 2 * HOUR_MS),
      new Date(Date.now() - HOUR_MS),
    ]);
  }

  function waitForAlert() {
    return waitUntil(() => {
      const mail = smtp.listMailsTo(follower.user.email).at(-1);
      expect(mail.subject).toBe('Petrel is overdue');
      return mail;
    });
  }

  test('SIGKILL during uploads loses no acknowledged fix', async () => {
    const acknowledgedTimes = [];
    let nextTime = Date.parse(plan.startedAt);
    async function uploadUntilFailure() {
      for (;;) {
        const times = [nextTime++, nextTime++];
        await uploadFixes(
          { skipper, planPath },
          times.map((time) => buildFixInput(time)),
        );
        acknowledgedTimes.push(...times);
        if (acknowledgedTimes.length === 200) void server.stop('SIGKILL');
      }
    }

    await runConcurrently(4, () => uploadUntilFailure().catch(() => {}));

    const rows = await database.runQuery(
      'select recorded_at from position_fixes where plan_id = $1',
      [plan.id],
    );
    expect(acknowledgedTimes.length).toBeGreaterThanOrEqual(200);
    expect(rows.map((row) => row.recorded_at.getTime())).toEqual(
      expect.arrayContaining(acknowledgedTimes),
    );
  });

  test('SIGTERM finishes a request in flight, then exits', async () => {
    const socket = await connectSocket(server, follower);
    const lock = await lockTable(database, 'position_fixes');
    const upload = uploadFixes({ skipper, planPath }, [buildFixInput(Date.now())]);
    await lock.waitForBlockedQueries(1);

    const exitCode = server.stop('SIGTERM');
    await socket.closeCode;
    await lock.release();

    expect((await upload).acceptedCount).toBe(1);
    expect(await exitCode).toBe(0);
  });

  test('a server that was down at the deadline alerts when it starts', async () => {
    await server.stop('SIGKILL');
    await moveDeadlineIntoPast();

    server = await startProductionServer(variables);

    await waitForAlert();
    const { status } = await requireSuccess(switchInstance(follower, server).http.get(planPath));
    expect(status).toBe('overdue');
  });

  test('a crash after the commit, during delivery, only delays the alert', async () => {
    const interruptedMail = new Promise((resolve) => {
      smtp.hooks.onMail = (mail) => new Promise(() => resolve(mail));
    });
    await moveDeadlineIntoPast();
    const { messageId } = (await interruptedMail).parsed;
    await server.stop('SIGKILL');
    smtp.hooks.onMail = undefined;

    server = await startProductionServer(variables);
    await expireClaimedJobs(database);
    await skipRetryDelay(database, follower.user.email);

    expect((await waitForAlert()).parsed.messageId).toBe(messageId);
  });

  test('logs of failed requests contain no token, sign-in code, share code or position', async () => {
    const position = { lat: 37.812345, lon: -122.456789 };
    const { email } = skipper.user;
    const code = smtp.getSignInCode(email);
    for (const [tableName, method, url, data] of [
      ['auth_tokens', 'get', '/me'],
      ['sign_in_codes', 'post', '/auth/verify', { email, code }],
      ['followers', 'get', `/plans/by-code/${plan.shareCode}`],
      [
        'position_fixes',
        'post',
        `${planPath}/fixes`,
        { fixes: [buildFixInput(Date.now(), position)] },
      ],
      ['reports', 'post', '/reports', buildReportInput(position)],
      ['reports', 'get', `/reports?${new URLSearchParams(position)}`],
    ]) {
      const lock = await lockTable(database, tableName, 'access exclusive');
      const response = skipper.http.request({ method, url, data });
      await lock.waitForBlockedQueries(1);
      await lock.terminateBlockedQueries();
      await response;
      await lock.release();
    }
    await server.stop();

    expect(server.getOutput().match(/Request failed/g)).toHaveLength(6);
    for (const secret of [skipper.token, plan.shareCode, '37.8123', '122.4567']) {
      expect(server.getOutput()).not.toContain(secret);
    }
    expect(server.getOutput()).not.toMatch(new RegExp(`\\b${code}\\b`));
  });
});
