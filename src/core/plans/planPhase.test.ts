import { buildPlan } from '@dev/builders/buildPlan';

import { getPlanPhase, sortByUrgency } from './planPhase';

test.each([
  ['active', '2027-01-09T22:59:00Z', 'underway'],
  ['active', '2027-01-09T23:30:00Z', 'in_grace'],
  ['active', '2027-01-10T00:01:00Z', 'overdue'],
  ['filed', '2027-01-10T00:01:00Z', 'never_started'],
  ['completed', '2027-01-10T00:01:00Z', 'completed'],
])('status %s at %s is the phase %s', (status, time, expected) => {
  expect(getPlanPhase(buildPlan({ status }), Date.parse(time))).toBe(expected);
});

test('an overdue plan sorts first, and a closed plan last', () => {
  const plans = ['completed', 'filed', 'overdue', 'active'].map((status) => buildPlan({ status }));
  expect(sortByUrgency(plans, 0).map(({ status }) => status)).toEqual([
    'overdue',
    'active',
    'filed',
    'completed',
  ]);
});
