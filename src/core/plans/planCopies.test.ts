import { buildPlan } from '@dev/builders/buildPlan';

import { mergePlanCopies, selectStoredPlans } from './planCopies';

test('a late copy with a lower revision does not undo a change', () => {
  const cached = buildPlan({ status: 'overdue', revision: 5 });
  expect(mergePlanCopies(cached, buildPlan({ status: 'active', revision: 4 })).status).toBe(
    'overdue',
  );
});

test('a backfilled fix does not replace a later last fix', () => {
  const lastFix = { recordedAt: '2027-01-09T18:00:00.000Z' };
  const received = buildPlan({ lastFix: { recordedAt: '2027-01-09T17:00:00.000Z' } });
  expect(mergePlanCopies(buildPlan({ lastFix }), received).lastFix).toBe(lastFix);
});

test('the stored list keeps every monitored plan and 50 others', () => {
  const plans = [
    ...Array(80).fill(buildPlan({ status: 'completed' })),
    buildPlan({ status: 'active' }),
  ];
  expect(selectStoredPlans(plans).map(({ status }) => status)).toEqual([
    'active',
    ...Array(50).fill('completed'),
  ]);
});
