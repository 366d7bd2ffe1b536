import { buildAlert } from '@dev/builders/buildAlert';

import { HOUR_MS, toIsoTime } from '../time/time';
import { mergeAlertMessages } from './alertMessages';

const NOW = Date.UTC(2027, 0, 9);
const addHours = (hours) => toIsoTime(NOW + hours * HOUR_MS);

function buildMessage(id, sentAt, { alert, ...overrides } = {}) {
  return {
    alert: buildAlert(NOW, { id, ...alert }),
    sentAt,
    zoneIds: ['A', 'B'],
    replacedIds: [],
    hasPolygon: false,
    ...overrides,
  };
}

function listMergedIds(newerOverrides, olderOverrides) {
  const messages = [
    buildMessage('older', addHours(-2), olderOverrides),
    buildMessage('newer', addHours(-1), newerOverrides),
  ];
  return mergeAlertMessages(messages, NOW).map(({ id }) => id);
}

test('a reissue for the same event and zones replaces the older message', () => {
  expect(listMergedIds()).toEqual(['newer']);
});

test('an update replaces the message that it references', () => {
  expect(listMergedIds({ hasPolygon: true, replacedIds: ['older'] })).toEqual(['newer']);
});

test.each([
  ['is about another event', { alert: { event: 'Gale Watch' } }],
  ['covers only some of its zones', { zoneIds: ['A'] }],
  ['was sent at the same time', { sentAt: addHours(-2) }],
  ['is about one storm', { hasPolygon: true }],
  ['has not started', { alert: { startsAt: addHours(2) } }],
  ['has ended', { alert: { endsAt: addHours(0) } }],
])('an alert in effect stays when the newer message %s', (_name, overrides) => {
  expect(listMergedIds(overrides)).toContain('older');
});

test("tomorrow's advisory stays when a newer one is issued for today", () => {
  const tomorrow = { alert: { startsAt: addHours(24), endsAt: addHours(30) } };
  expect(listMergedIds({}, tomorrow)).toEqual(['newer', 'older']);
});

test('a message without zones is kept', () => {
  expect(
    mergeAlertMessages([buildMessage('only', addHours(0), { zoneIds: [] })], NOW),
  ).toHaveLength(1);
});
