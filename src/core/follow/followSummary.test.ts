import { buildPlan } from '@dev/builders/buildPlan';

import { describeFollowState, getFollowState } from './followSummary';

const AFTER_DEADLINE = Date.parse('2027-01-10T00:30:00Z');

test.each([
  ['active', true, 'Overdue by 1 h 30 min'],
  ['active', false, 'Check that Petrel is back'],
  ['overdue', false, 'Overdue by 1 h 30 min'],
  ['filed', true, 'Due back, but never started'],
])(
  'after the deadline, status %s with isCurrent %s has the title "%s"',
  (status, isCurrent, expected) => {
    const plan = buildPlan({ status });
    expect(
      describeFollowState(plan, getFollowState(plan, AFTER_DEADLINE, isCurrent), AFTER_DEADLINE)
        .title,
    ).toBe(expected);
  },
);

test('the overdue title has no duration in the first minute', () => {
  const plan = buildPlan({ status: 'overdue', graceMin: 0 });

  expect(describeFollowState(plan, 'overdue', Date.parse(plan.eta) + 59_000).title).toBe('Overdue');
});
