import { buildPlan } from '@dev/builders/buildPlan';

import { buildNewPlanInput, buildRepeatedPlanInput } from './planDefaults';

const NOW = Date.parse('2027-02-01T10:02:00Z');
const plan = buildPlan();

test("a new plan has the last filed plan's boat and rescue contact", () => {
  const { boatId, rescueName, rescuePhone } = plan;
  expect(buildNewPlanInput([plan], [], NOW)).toMatchObject({
    boatId,
    rescueName,
    rescuePhone,
    destination: null,
    graceMin: 60,
  });
});

test('a repeated plan departs now and keeps its duration', () => {
  expect(buildRepeatedPlanInput(plan, NOW)).toMatchObject({
    crewIds: plan.crewIds,
    departAt: '2027-02-01T10:05:00.000Z',
    eta: '2027-02-01T16:05:00.000Z',
  });
});
