import { buildPlan } from '@dev/builders/buildPlan';

import { listDeadlineReminders } from './skipperReminders';

const plan = buildPlan({ status: 'active', followerCount: 1 });

test.each([
  ['pause', plan, { type: 'set_sharing', isSharing: false }],
  ['Start trip', { ...plan, status: 'filed' }, { type: 'start', isSharing: true }],
])(
  'with an unsent %s, a reminder still says to end the trip',
  (_name, acknowledgedPlan, action) => {
    const [reminder] = listDeadlineReminders(acknowledgedPlan, [action]);

    expect(reminder.body).toMatch(/^Not sent yet: .* End the trip or extend the ETA, or /);
  },
);

test('no reminder promises an alert when nobody follows', () => {
  const reminders = listDeadlineReminders({ ...plan, followerCount: 0 }, []);

  expect(JSON.stringify(reminders)).not.toMatch(/followers will be alerted/);
});

test('a reminder names the day of a deadline on another day', () => {
  const [reminder] = listDeadlineReminders({ ...plan, graceMin: 1440 }, []);

  expect(reminder.body).toMatch(/alerted at .* on \w+, Jan \d+\.$/);
});
