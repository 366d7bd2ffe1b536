import { once } from 'node:events';

import { HOUR_MS } from '@core/time/time';
import { createFakeClock } from '@dev/fakes/fakeClock';
import { requireSuccess } from '@dev/testing/apiUser';
import { lockTable } from '@dev/testing/databaseFaults';
import { createFollowedTrip, passDeadline } from '@dev/testing/followedTrip';
import { createSmtpError, startLoopbackSmtpServer } from '@dev/testing/loopbackSmtpServer';
import { skipRetryDelay, waitForEmptyMailQueue } from '@dev/testing/mailJobs';
import { followPlan } from '@dev/testing/planRequests';
import { startTestServer } from '@dev/testing/testServer';
import { waitUntil } from '@dev/testing/waitUntil';

import { createSmtpMailSender } from './mailSender';

const ALERT_SUBJECT = 'Petrel is overdue';

let server, smtp, skipper, follower, plan, planPath, email;
beforeAll(async () => {
  smtp = await startLoopbackSmtpServer();
  const mailSender = createSmtpMailSender(smtp.url, 'dueback@example.com');
  server = await startTestServer({ clock: createFakeClock(Date.now()), mailSender });
});
afterAll(() => server.close().then(smtp.close));
beforeEach(async () => {
  ({ skipper, follower, plan, planPath } = await createFollowedTrip(server));
  ({ email } = follower.user);
});
afterEach(async () => {
  acceptAllMail();
  await server.database.runQuery('delete from pgboss.job; delete from pending_mails');
});

const acceptAllMail = () =>
  Object.assign(smtp.hooks, { onRecipient: undefined, onMail: undefined });
const listNotifications = async () => (await follower.http.get('/notifications')).data.items;

function refuseFollower(responseCode) {
  smtp.hooks.onRecipient = (address) => {
    if (address === email) throw createSmtpError(responseCode);
  };
}

async function listDeliveredSubjects() {
  await waitForEmptyMailQueue(server.database);
  return smtp.listMailsTo(email).map(({ subject }) => subject);
}

function waitForJob(condition) {
  return waitUntil(async () => {
    const [job] = await server.database.runQuery(`select * from pgboss.job where ${condition}`);
    expect(job).toBeDefined();
    return job;
  });
}

async function addFollower() {
  const otherFollower = await server.createUser();
  await followPlan(otherFollower, plan);
  return otherFollower.user.email;
}

describe('when the e-mail job cannot be stored', () => {
  const alterJobTable = (action) => server.database.runQuery(`alter table pgboss.job ${action}`);
  const allowJobs = () => alterJobTable('drop constraint if exists refuse_jobs');
  beforeEach(async () => {
    await alterJobTable('add constraint refuse_jobs check (false) not valid');
    await passDeadline(server, plan);
  });
  afterEach(() => allowJobs().then(server.checkDeadlines));

  test('the status change and the notification roll back with it', async () => {
    expect((await follower.http.get(planPath)).data.status).toBe('active');
    expect(await listNotifications()).toEqual([]);
  });

  test('a later check sends the alert', async () => {
    await allowJobs();

    await server.checkDeadlines();

    expect(await listDeliveredSubjects()).toEqual([ALERT_SUBJECT]);
  });
});

test('two instances that find the same overdue plan alert once', async () => {
  const otherInstance = await server.startInstance();
  const lock = await lockTable(server.database, 'float_plans');
  server.clock.advanceTime(6 * HOUR_MS);

  const checks = Promise.all([server.checkDeadlines(), otherInstance.checkDeadlines()]);
  await lock.waitForBlockedQueries(2);
  await lock.release();
  await checks;
  const subjects = await listDeliveredSubjects();
  await otherInstance.close();

  expect(subjects).toEqual([ALERT_SUBJECT]);
  expect(await listNotifications()).toHaveLength(1);
});

test('an alert that is raised during an SMTP outage arrives after it', async () => {
  smtp.setOutage(true);
  await passDeadline(server, plan);
  // pg-boss's default limit is 2 retries.
  for (let retry = 0; retry < 3; retry++) await skipRetryDelay(server.database, email);
  await waitForJob(`state = 'retry' and retry_count = 3`);

  smtp.setOutage(false);
  await skipRetryDelay(server.database, email);

  expect(await listDeliveredSubjects()).toEqual([ALERT_SUBJECT]);
});

test('a retry keeps the Message-ID', async () => {
  const messageIds = [];
  smtp.hooks.onMail = ({ parsed }) => {
    messageIds.push(parsed.messageId);
    if (messageIds.length === 1) throw createSmtpError(451);
  };

  await passDeadline(server, plan);
  await skipRetryDelay(server.database, email);
  await waitForEmptyMailQueue(server.database);

  expect(messageIds).toEqual([expect.stringMatching(/^<.+@.+>$/), messageIds[0]]);
});

test('an all-clear waits for the delayed alert before it', async () => {
  refuseFollower(451);
  await passDeadline(server, plan);
  await waitForJob(`state = 'retry'`);
  acceptAllMail();

  await requireSuccess(skipper.http.post(`${planPath}/end`));
  await waitForJob(`state = 'created' and start_after > created_on and retry_limit > 1000000`);
  await skipRetryDelay(server.database, email);

  expect(await listDeliveredSubjects()).toEqual([
    ALERT_SUBJECT,
    expect.stringMatching(/^All clear/),
  ]);
});

test('a refused address does not delay the others', async () => {
  const otherEmail = await addFollower();
  refuseFollower(451);

  await passDeadline(server, plan);
  await waitForJob(`state = 'retry'`);
  await skipper.http.post(`${planPath}/end`);

  await waitUntil(() => expect(smtp.listMailsTo(otherEmail)).toHaveLength(2));
});

test('an address that SMTP never answers for does not delay the others', async () => {
  const otherEmail = await addFollower();
  const stall = new AbortController();
  const stallEnd = once(stall.signal, 'abort');
  smtp.hooks.onRecipient = (address) => (address === email ? stallEnd : undefined);

  await passDeadline(server, plan);

  await waitUntil(() => expect(smtp.listMailsTo(otherEmail)).toHaveLength(1));
  stall.abort();
  expect(await listDeliveredSubjects()).toEqual([ALERT_SUBJECT]);
});

test('a permanently rejected e-mail is not retried', async () => {
  refuseFollower(550);

  await passDeadline(server, plan);

  expect(await listDeliveredSubjects()).toEqual([]);
});

test('an e-mail that is refused for missing SMTP credentials is retried', async () => {
  refuseFollower(530);
  await passDeadline(server, plan);
  await waitForJob(`state = 'retry'`);

  acceptAllMail();
  await skipRetryDelay(server.database, email);

  expect(await listDeliveredSubjects()).toEqual([ALERT_SUBJECT]);
});
