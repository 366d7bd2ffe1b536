import { HOUR_MS, SECOND_MS, toIsoTime } from '../time/time';
import { findFixProblem, getExpiryTime, isHidden } from './reportRules';

test.each([
  ['wave', 0, 3],
  ['weather', 0, 3],
  ['debris', 0, 6],
  ['wildlife', 0, 6],
  ['coast_guard', 0, 6],
  ['wave', 2, 5],
  ['wave', 10, 12],
])('a %s report with %i confirms expires after %i h', (type, confirms, hours) => {
  expect(getExpiryTime({ type, confirms, createdAt: toIsoTime(0) })).toBe(
    toIsoTime(hours * HOUR_MS),
  );
});

test.each([
  [2, 0, false],
  [3, 2, true],
  [3, 3, false],
])('isHidden with %i flags and %i confirms is %s', (flags, confirms, expected) => {
  expect(isHidden({ flags, confirms })).toBe(expected);
});

test.each([
  [60, 100, null],
  [61, 5, 'old_fix'],
  [-61, 5, 'old_fix'],
  [0, 101, 'poor_accuracy'],
  [0, -1, 'poor_accuracy'],
  [0, null, 'poor_accuracy'],
])(
  'a fix that is %i s old with an accuracy of %s m has the problem %s',
  (ageSeconds, accuracyM, problem) => {
    expect(findFixProblem({ accuracyM, recordedAt: toIsoTime(0) }, ageSeconds * SECOND_MS)).toBe(
      problem,
    );
  },
);
