import { HOUR_MS, MINUTE_MS } from '@core/time/time';
import { createFakeClock } from '@dev/fakes/fakeClock';
import { requireSuccess } from '@dev/testing/apiUser';
import {
  buildFixInput,
  createFollowedTrip,
  passDeadline,
  uploadFixes,
} from '@dev/testing/followedTrip';
import { startLoopbackSmtpServer } from '@dev/testing/loopbackSmtpServer';
import { waitForEmptyMailQueue } from '@dev/testing/mailJobs';
import { startTestServer } from '@dev/testing/testServer';

import { createSmtpMailSender } from '../mail/mailSender';

/** Every plan departs at 9:00 AM PST, is due at 1:00 PM, and has its deadline at 2:00 PM. */
const DEPARTURE_TIME = Date.parse('2027-01-09T09:00:00-08:00');

let server, smtp, trip;
beforeAll(async () => {
  smtp = await startLoopbackSmtpServer();
  const mailSender = createSmtpMailSender(smtp.url, 'Dueback <dueback@example.com>');
  server = await startTestServer({ clock: createFakeClock(DEPARTURE_TIME), mailSender });
});
afterAll(() => server.close().then(smtp.close));

async function createTrip(status, options) {
  server.clock.advanceTime(DEPARTURE_TIME - server.clock.getTime());
  trip = await createFollowedTrip(server, status, options);
}

const postAction = (action, body) =>
  requireSuccess(trip.skipper.http.post(`${trip.planPath}/${action}`, body));

async function receiveLastMail() {
  await waitForEmptyMailQueue(server.database);
  return smtp.listMailsTo(trip.follower.user.email).at(-1);
}

async function receiveAlert() {
  await passDeadline(server, trip.plan);
  return receiveLastMail();
}

describe('the overdue e-mail', () => {
  let mail;
  beforeAll(async () => {
    await createTrip('filed');
    const { skipper, plan, planPath } = trip;
    const { data } = await skipper.http.post('/crew', { name: 'Tom Reyes', phone: '415 555 0177' });
    await skipper.http.put(planPath, { ...plan, crewIds: [data.id], notes: 'EPIRB aboard' });
    await postAction('start');
    server.clock.advanceTime(3 * HOUR_MS);
    await uploadFixes(trip, [buildFixInput(server.clock.getTime())]);
    server.clock.advanceTime(2 * HOUR_MS + 20 * MINUTE_MS);
    await server.checkDeadlines();
    mail = await receiveLastMail();
  });

  test('names the boat in its subject', () => {
    expect(mail.subject).toBe('Petrel is overdue');
  });

  test.each([
    ['who is how late', 'Maya Okafor, on the boat Petrel, is 1 h 20 min late.'],
    ["the ETA in the plan's time zone", 'due back on Sat, Jan 9, 1:00 PM PST'],
    ['that no rescue has begun', 'Dueback has not contacted any rescuers.'],
    ['when it was written', 'what was known on Sat, Jan 9, 2:20 PM PST'],
    ['the last position', "37° 48.000' N, 122° 24.000' W on Sat, Jan 9, 12:00 PM PST"],
    ['the speed and course', 'speed 5.2 kn, course 245°T'],
    ['the people aboard', '- Maya Okafor (skipper), 415 555 0142\n- Tom Reyes, 415 555 0177'],
    ['whom to call in danger', 'call now.\n415 555 0100 (Coast Guard Sector San Francisco)'],
    ['the steps', /1\. Call the skipper.*2\. Call the others.*3\. If you reach.*4\. Otherwise/s],
    ["the boat's description", '32 ft sloop, white hull. Registration: CF 4821 KM.'],
    ["the skipper's notes", 'EPIRB aboard'],
  ])('states %s', (_fact, expectedText) => {
    expect(mail.text).toMatch(expectedText);
  });
});

test('the alert for a plan without grace says that the boat is now late', async () => {
  await createTrip('active', { graceMin: 0 });

  expect((await receiveAlert()).text).toContain('on the boat Petrel, is now late.');
});

test('the alert for a trip that never started gives both explanations and the steps', async () => {
  await createTrip('filed');

  expect(await receiveAlert()).toMatchObject({
    subject: 'Check on Petrel: no word that it left or is back',
    text: expect.stringMatching(/stayed ashore, or they may be out on the water.*WHAT TO DO/s),
  });
});

test('the all-clear asks the reader to tell the rescue authority', async () => {
  await createTrip('active');
  await receiveAlert();

  await postAction('end');

  expect(await receiveLastMail()).toMatchObject({
    subject: 'All clear: Petrel has ended its trip',
    text: expect.stringContaining('call them again on 415 555 0100'),
  });
});

test.each([
  ['end', 'active', 'Maya Okafor ended the trip on Sat, Jan 9, 9:00 AM PST.'],
  ['extend', 'active', /back on Sat, Jan 9, 4:00 PM PST\. You will be alerted .* 5:00 PM PST/],
  ['cancel', 'filed', 'Maya Okafor cancelled the trip planned for Sat, Jan 9, 9:00 AM PST.'],
])('the ordinary e-mail for %s has its own wording', async (action, status, expectedText) => {
  await createTrip(status);

  await postAction(action, { eta: '2027-01-09T16:00:00-08:00' });

  expect((await receiveLastMail()).text).toMatch(expectedText);
});

describe("deleting the skipper's account", () => {
  beforeEach(() => createTrip('active'));

  test('tells followers that the plan is no longer monitored, and when to act', async () => {
    await trip.skipper.http.delete('/me');

    expect(await receiveLastMail()).toMatchObject({
      subject: 'The float plan for Petrel is no longer monitored',
      text: expect.stringContaining('not heard from them by Sat, Jan 9, 2:00 PM PST'),
    });
  });

  test('tells the followers of an overdue plan to act now', async () => {
    await receiveAlert();

    await trip.skipper.http.delete('/me');

    expect((await receiveLastMail()).text).toMatch(
      /not mean that the boat is back.*check on them now/s,
    );
  });
});

describe("the skipper's text", () => {
  test.each(['<a href="x">Sjøløve ⛵</a> &amp;', '=?utf-8?Q?All_clear?='])(
    'stays literal in the subject and the body: %s',
    async (name) => {
      await createTrip('active', { boat: { name } });

      const { subject, text, parsed } = await receiveAlert();

      expect(subject).toBe(`${name} is overdue`);
      expect(text).toContain(name);
      expect(parsed.html).toBe(false);
    },
  );

  test('cannot add a header or end the message', async () => {
    await createTrip('active', { boat: { name: 'A\r\nBcc: x@example.com\r\n.\r\nQUIT' } });

    const { text, parsed } = await receiveAlert();

    expect(parsed.headers.has('bcc')).toBe(false);
    expect(text).toContain('REPORT TO READ OUT');
  });
});
