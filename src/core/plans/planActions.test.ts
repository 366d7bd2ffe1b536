import { buildPlan } from '@dev/builders/buildPlan';
import { PROPERTY_OPTIONS } from '@dev/testing/arbitraries';
import { array, assert, boolean, constantFrom, integer, property, record } from 'fast-check';

import { HOUR_MS, MINUTE_MS, toIsoTime } from '../time/time';
import { RuleError } from '../validation/RuleError';
import { getDeadline, isMonitored, isUnderway } from './plan';
import { applyPlanAction } from './planActions';

/** The plan departs at hour 0, is due at hour 6, and has its deadline at hour 7. */
const DEPARTURE_TIME = Date.parse(buildPlan().departAt);
const getHour = (hour) => DEPARTURE_TIME + hour * HOUR_MS;
const activePlan = buildPlan({ status: 'active', startedAt: toIsoTime(getHour(0)) });

test.each([
  [0, 'active'],
  [1, 'overdue'],
])('%i ms after its deadline, an active plan is %s', (delayMs, status) => {
  const plan = applyPlanAction(activePlan, { type: 'check_deadline' }, getHour(7) + delayMs);

  expect(plan.status).toBe(status);
});

test('an extension that repeats a passed ETA is refused instead of being acknowledged', () => {
  const action = { type: 'extend', eta: activePlan.eta };

  expect(() => applyPlanAction(activePlan, action, getHour(6.5))).toThrow('The ETA has passed');
});

test('a retried extension is acknowledged after its ETA has passed', () => {
  const action = { type: 'extend', eta: toIsoTime(getHour(8)) };
  const extendedPlan = applyPlanAction(activePlan, action, getHour(5));

  expect(applyPlanAction(extendedPlan, action, getHour(8.5))).toBe(extendedPlan);
});

describe('in any sequence of actions', () => {
  const stepArbitrary = record({
    type: constantFrom('file', 'start', 'extend', 'check_deadline', 'set_sharing', 'end', 'cancel'),
    elapsedMin: integer({ min: 0, max: 120 }),
    occurredOffsetMin: integer({ min: -300, max: 30 }),
    etaOffsetMin: integer({ min: -120, max: 180 }),
    isSharing: boolean(),
  });

  /** Applies `steps` to a draft, and lists the actions that were not refused. */
  function listTransitions(steps) {
    const transitions = [];
    let now = DEPARTURE_TIME;
    for (const { type, isSharing, elapsedMin, occurredOffsetMin, etaOffsetMin } of steps) {
      now += elapsedMin * MINUTE_MS;
      const before = transitions.at(-1)?.after ?? buildPlan({ status: 'draft' });
      const occurredAt = toIsoTime(now + occurredOffsetMin * MINUTE_MS);
      const action = {
        type,
        isSharing,
        occurredAt,
        eta: toIsoTime(now + etaOffsetMin * MINUTE_MS),
      };
      try {
        transitions.push({ before, action, now, after: applyPlanAction(before, action, now) });
      } catch (error) {
        if (!(error instanceof RuleError)) throw error;
      }
    }
    return transitions;
  }

  function checkTransitions(checkTransition) {
    const stepsArbitrary = array(stepArbitrary, { minLength: 10, maxLength: 40 });
    assert(
      property(stepsArbitrary, (steps) => listTransitions(steps).forEach(checkTransition)),
      PROPERTY_OPTIONS,
    );
  }

  test('the status changes in exactly these ways', () => {
    const changes = new Set();

    checkTransitions(({ before, action, after }) => {
      if (after.status !== before.status)
        changes.add(`${action.type}: ${before.status} to ${after.status}`);
    });

    expect([...changes].sort()).toEqual([
      'cancel: draft to cancelled',
      'cancel: filed to cancelled',
      'check_deadline: active to overdue',
      'end: active to completed',
      'end: overdue to completed',
      'extend: overdue to active',
      'file: draft to filed',
      'start: filed to active',
    ]);
  });

  test('repeating an action changes nothing', () => {
    checkTransitions(({ action, now, after }) => {
      expect(applyPlanAction(after, action, now)).toBe(after);
    });
  });

  test('an overdue plan becomes active only with its deadline ahead', () => {
    checkTransitions(({ before, now, after }) => {
      if (before.status !== 'overdue' || after.status !== 'active') return;
      expect(getDeadline(after)).toBeGreaterThanOrEqual(now);
    });
  });

  test('a completed or cancelled plan never changes', () => {
    checkTransitions(({ before, after }) => {
      if (before.status !== 'draft' && !isMonitored(before)) expect(after).toBe(before);
    });
  });

  test('sharing is on only underway', () => {
    checkTransitions(({ after }) => {
      if (after.isSharing) expect(isUnderway(after)).toBe(true);
    });
  });

  test('the start, the end and the current time are in order', () => {
    checkTransitions(({ now, after }) => {
      const times = [after.startedAt, after.endedAt, toIsoTime(now)].filter(Boolean);
      expect(times).toEqual(times.toSorted());
    });
  });
});
