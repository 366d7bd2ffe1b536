import { buildAlert } from '@dev/builders/buildAlert';

import { HOUR_MS, toIsoTime } from '../time/time';
import { isDangerous, listActiveAlerts } from './alert';

const NOW = Date.UTC(2027, 0, 9);

test('alerts are ordered by severity, then warnings first, then by start', () => {
  const expected = [
    buildAlert(NOW, { id: '1', severity: 'Severe', event: 'Special Marine Warning' }),
    buildAlert(NOW, { id: '2', severity: 'Moderate', event: 'Gale Warning' }),
    buildAlert(NOW, { id: '3', severity: 'Moderate', event: 'Heat Advisory' }),
    buildAlert(NOW, { id: '4' }),
    buildAlert(NOW, { id: '5', startsAt: toIsoTime(NOW + HOUR_MS) }),
    buildAlert(NOW, { id: '6', severity: 'Unknown' }),
  ];
  expect(listActiveAlerts([...expected].reverse(), NOW)).toEqual(expected);
});

test('an alert that has ended is not active', () => {
  expect(listActiveAlerts([buildAlert(NOW, { endsAt: toIsoTime(NOW) })], NOW)).toEqual([]);
});

test('a repeated id is listed once', () => {
  expect(listActiveAlerts([buildAlert(NOW), buildAlert(NOW)], NOW)).toHaveLength(1);
});

test.each([
  ['Hurricane Watch', 'Extreme', true],
  ['Storm Watch', 'Severe', true],
  ['Gale Warning', 'Moderate', true],
  ['Small Craft Advisory', 'Minor', false],
])('isDangerous for a %s rated %s is %s', (event, severity, expected) => {
  expect(isDangerous(buildAlert(NOW, { event, severity }))).toBe(expected);
});
