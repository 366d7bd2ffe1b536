import { buildAlert } from '@dev/fakes/fakeAlert';

import { HOUR_MS, MINUTE_MS, toIsoTime } from '../time/time';
import { summarizeAlerts, unwrapAlertText } from './alertDescription';

const NOW = new Date(2027, 0, 9, 9).getTime();
const EMPTY_STATUS = { kind: 'available', items: [], fetchedAt: toIsoTime(NOW - 25 * MINUTE_MS) };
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
      { title: 'Alerts not up to date', detail: 'Stale · 25 min ago' },
    ],
    ['a failure', { kind: 'unavailable' }, { title: 'Alerts unavailable' }],
    ['no coverage', { kind: 'outside_coverage' }, { title: 'Outside alert coverage' }],
  ])('%s has its own text', (_name, overrides, expected) => {
    expect(summarizeAlerts({ ...EMPTY_STATUS, ...overrides }, NOW)).toEqual(expected);
  });

  test.each([
    ['Until 3:00 PM', { items: [ADVISORY] }],
    ['From 11:00 AM', { items: [{ ...ADVISORY, startsAt: toIsoTime(NOW + 2 * HOUR_MS) }] }],
    ['Stale · 25 min ago', { items: [ADVISORY], isStale: true }],
  ])('an alert has the detail "%s"', (detail, overrides) => {
    expect(summarizeAlerts({ ...EMPTY_STATUS, ...overrides }, NOW)).toEqual({
      title: 'Small Craft Advisory',
      detail,
    });
  });
});

describe('unwrapAlertText', () => {
  test('it joins wrapped lines and keeps paragraphs', () => {
    expect(unwrapAlertText('Winds to\n30 kt.\n\nSteep\nseas.\n')).toBe(
      'Winds to 30 kt.\n\nSteep seas.',
    );
  });

  test('it keeps list items on their own lines', () => {
    expect(unwrapAlertText('Areas:\n- North\nbay\n- South bay')).toBe(
      'Areas:\n- North bay\n- South bay',
    );
  });
});
