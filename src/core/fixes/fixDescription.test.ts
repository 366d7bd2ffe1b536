import { MINUTE_MS, toIsoTime } from '../time/time';
import { describeMotion, describePoorAccuracy, getFixFreshness } from './fixDescription';

test.each([
  [5 * MINUTE_MS, 'fresh'],
  [5 * MINUTE_MS + 1, 'stale'],
  [15 * MINUTE_MS, 'stale'],
  [15 * MINUTE_MS + 1, 'lost'],
])('a fix that is %i ms old is %s', (ageMs, freshness) => {
  expect(getFixFreshness({ recordedAt: toIsoTime(0) }, ageMs)).toBe(freshness);
});

test.each([
  [{ sogKn: 0, cogDeg: 0 }, 'speed 0.0 kn, course 000°T'],
  [{ sogKn: null, cogDeg: null }, 'speed unknown, course unknown'],
])('describeMotion(%j) is "%s"', (fix, expected) => {
  expect(describeMotion(fix, 'imperial')).toBe(expected);
});

test.each([
  [null, null],
  [499, null],
  [2000, 'This position may be off by 1.1 nm.'],
])('the warning for an accuracy of %s m is %j', (accuracyM, expected) => {
  expect(describePoorAccuracy({ accuracyM }, 'imperial')).toBe(expected);
});
