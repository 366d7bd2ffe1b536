import { randomUUID } from 'node:crypto';

import { buildPlan } from '@dev/builders/buildPlan';

import { parseInput } from '../validation/parseInput';
import { draftPlanSchema, filedPlanSchema } from './planSchema';

const PLAN = buildPlan();
const parseForFiling = (overrides, now = Date.parse(PLAN.departAt)) =>
  parseInput(filedPlanSchema, { ...PLAN, ...overrides }, { now });

describe('a draft', () => {
  test('has defaults for absent fields', () => {
    expect(parseInput(draftPlanSchema, { crewIds: null, timeZone: '' })).toMatchObject({
      crewIds: [],
      isSolo: false,
      graceMin: 60,
      timeZone: 'UTC',
      eta: null,
    });
  });

  test('may hold values that File refuses', () => {
    const values = { departAt: PLAN.eta, eta: PLAN.departAt, rescuePhone: '415' };

    expect(parseInput(draftPlanSchema, values)).toMatchObject(values);
  });

  test('has at most 50 crew members', () => {
    const crewIds = Array.from({ length: 51 }, () => randomUUID());

    expect(() => parseInput(draftPlanSchema, { crewIds })).toThrow('at most 50 crew members');
  });
});

describe('File', () => {
  test.each([
    [{ boatId: null }, 'Choose a boat'],
    [{ crewIds: [] }, 'Add at least one crew member, or tick Solo'],
    [{ departAt: null }, 'Choose a departure time'],
    [{ eta: null }, 'Choose an ETA'],
    [{ eta: PLAN.departAt }, 'ETA must be after departure'],
    [{ rescuePhone: '' }, 'Rescue phone must have 7–15 digits'],
    [{ graceMin: 1441 }, 'Grace must be a number from 0 to 1440'],
    [{ graceMin: 0.5 }, 'Grace must be a whole number of minutes'],
    [{ timeZone: 'Pacific/Atlantis' }, 'Time zone must be a name like America/New_York'],
  ])('refuses %j', (overrides, message) => {
    expect(() => parseForFiling(overrides)).toThrow(message);
  });

  test('refuses an ETA that is now', () => {
    expect(() => parseForFiling({}, Date.parse(PLAN.eta))).toThrow('The ETA has passed');
  });

  test('accepts a departure that has passed', () => {
    expect(parseForFiling({}, Date.parse(PLAN.eta) - 1).departAt).toBe(PLAN.departAt);
  });

  test('accepts a solo plan without crew', () => {
    expect(parseForFiling({ crewIds: [], isSolo: true }).crewIds).toEqual([]);
  });
});
