import { listReadinessProblems } from './readiness';

const READY_FACTS = {
  location: { scope: 'always', isPrecise: true },
  areNotificationsAllowed: true,
  areNotificationsEnabled: true,
  areExactAlarmsAllowed: true,
  isBatteryOptimized: false,
  accuracyM: 10,
};

test.each([
  [{}, []],
  [{ location: { scope: 'denied', isPrecise: false } }, ['location_off']],
  [{ location: { scope: 'always', isPrecise: false } }, ['approximate_location']],
  [{ areNotificationsEnabled: false }, ['notifications_off']],
])('the settings %j have the problems %j', (facts, expected) => {
  expect(listReadinessProblems({ ...READY_FACTS, ...facts })).toEqual(expected);
});
