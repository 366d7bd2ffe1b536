import { buildPlan } from '@dev/builders/buildPlan';

import { describeUnsentConsequence, prepareAction, projectPlan } from './unsentActions';

const NOW = Date.parse('2027-01-09T18:00:00Z');
const START = { type: 'start', isSharing: true };
const plan = buildPlan({ followerCount: 1 });
const queueActions = (...actions) => actions.map((action) => ({ planId: plan.id, action }));

test('queued actions apply in order', () => {
  expect(projectPlan(plan, queueActions(START, { type: 'end' }), NOW).status).toBe('completed');
});

test('a queued action that no longer applies is skipped', () => {
  expect(projectPlan({ ...plan, status: 'cancelled' }, queueActions(START), NOW).status).toBe(
    'cancelled',
  );
});

test('Start trip is refused while another trip is underway', () => {
  const plans = [plan, buildPlan({ id: 'other', status: 'active' })];
  expect(() => prepareAction(plans, plan.id, START, NOW)).toThrow(
    'You already have a trip underway',
  );
});

test('an unsent pause does not threaten an alert', () => {
  expect(describeUnsentConsequence(plan, [{ type: 'set_sharing', isSharing: false }], NOW)).toBe(
    'Your followers will not see this change until you get signal.',
  );
});

test('an End trip that is unsent after the deadline says to reach the followers', () => {
  expect(
    describeUnsentConsequence(plan, [{ type: 'end' }], Date.parse('2027-01-10T01:00:00Z')),
  ).toContain('Reach them another way');
});

test('an unsent extension promises no alert when nobody follows', () => {
  expect(
    describeUnsentConsequence({ ...plan, followerCount: 0 }, [{ type: 'extend' }], NOW),
  ).toContain('Nobody was following');
});
