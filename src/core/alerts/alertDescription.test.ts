import { buildAlert } from '@dev/builders/buildAlert';

import { HOUR_MS, MINUTE_MS, toIsoTime } from '../time/time';
import { summarizeAlerts } from './alertDescription';

const NOW = new Date(2027, 0, 9, 9).getTime();
const EMPTY_STATUS = {
  kind: 'available',
  items: [],
  distanceNm: null,
  fetchedAt: toIsoTime(NOW - 25 * MINUTE_MS),
};
const ADVISORY = buildAlert(NOW);

describe('summarizeAlerts', () => {
  test.each([
    ['no alerts', {}, { title: 'No active alerts' }],
    [
      'no alerts offshore',
      { isOffshore: true },
      { title: 'No active alerts', detail: 'May omit offshore warnings' },
    ],
    [
      'a stale empty list',
      { isStale: true },
      { title: 'Alerts not up to date', detail: 'Stale · checked 8:35 AM' },
    ],
    ['a failure', { kind: 'unavailable' }, { title: 'Alerts unavailable' }],
    ['no coverage', { kind: 'outside_coverage' }, { title: 'Outside alert coverage' }],
  ])('%s has its own text', (_name, overrides, expected) => {
    expect(summarizeAlerts({ ...EMPTY_STATUS, ...overrides }, NOW)).toEqual(expected);
  });

  test.each([
    ['Until 3:00 PM', { items: [ADVISORY] }],
    ['From 11:00 AM', { items: [{ ...ADVISORY, startsAt: toIsoTime(NOW + 2 * HOUR_MS) }] }],
    ['Stale · checked 8:35 AM', { items: [ADVISORY], isStale: true }],
    ['Stale · checked elsewhere', { items: [ADVISORY], isStale: true, distanceNm: 3 }],
  ])('an alert has the detail "%s"', (detail, overrides) => {
    expect(summarizeAlerts({ ...EMPTY_STATUS, ...overrides }, NOW)).toEqual({
      title: 'Small Craft Advisory',
      detail,
    });
  });
});
