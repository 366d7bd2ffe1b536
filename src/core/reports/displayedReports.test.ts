import { getDestination } from '../geo/distance';
import { HOUR_MS, MINUTE_MS, toIsoTime } from '../time/time';
import { buildReport } from './buildReport';
import {
  applyVote,
  filterByType,
  listDisplayedReports,
  previewQueuedReport,
} from './displayedReports';

const NOW = Date.parse('2026-06-01T12:00:00Z');
const CENTER = { lat: 37.8, lon: -122.4 };
const INPUT = { ...CENTER, type: 'debris', mode: 'pinned', observedAt: toIsoTime(NOW) };
const REPORT = { ...buildReport('a', INPUT, NOW), isOwn: false, ownVote: null };
const DISTANT_REPORT = { ...REPORT, ...getDestination(CENTER, 0, 11) };

function listReports(sources, now = NOW) {
  const defaults = { fetchedReports: [], unsentItems: [], pendingChangesById: {} };
  return listDisplayedReports({ ...defaults, area: { ...CENTER, radiusNm: 10 }, ...sources }, now);
}

test('a report is listed until the instant of its expiry', () => {
  expect(listReports({ fetchedReports: [REPORT] }, NOW + 6 * HOUR_MS - 1)).toHaveLength(1);
  expect(listReports({ fetchedReports: [REPORT] }, NOW + 6 * HOUR_MS)).toEqual([]);
});

test('a cached report outside the radius is omitted', () => {
  expect(listReports({ fetchedReports: [DISTANT_REPORT] })).toEqual([]);
});

test('an own report outside the radius is listed for its first 5 min', () => {
  const sources = { fetchedReports: [{ ...DISTANT_REPORT, isOwn: true }] };
  expect(listReports(sources, NOW + 4 * MINUTE_MS)).toHaveLength(1);
  expect(listReports(sources, NOW + 5 * MINUTE_MS)).toEqual([]);
});

test('a queued report is listed as own and unsent', () => {
  const reports = listReports({ unsentItems: [{ id: 'a', input: INPUT }] });
  expect(reports).toMatchObject([{ id: 'a', isOwn: true, isUnsent: true }]);
});

test('a report that is both queued and fetched is listed once, as sent', () => {
  const reports = listReports({
    fetchedReports: [REPORT],
    unsentItems: [{ id: 'a', input: INPUT }],
  });
  expect(reports).toMatchObject([{ id: 'a', isUnsent: false }]);
});

test('an expired queued report is omitted', () => {
  expect(listReports({ unsentItems: [{ id: 'a', input: INPUT }] }, NOW + 6 * HOUR_MS)).toEqual([]);
});

test('a queued at-position report stays valid when the clock is set back', () => {
  const reporterFix = { ...CENTER, accuracyM: 10, recordedAt: INPUT.observedAt };
  const input = { ...INPUT, mode: 'at_position', reporterFix };
  expect(previewQueuedReport('a', input, NOW - HOUR_MS)).toMatchObject({ isUnsent: true });
});

test('a report with a pending deletion is omitted', () => {
  expect(listReports({ fetchedReports: [REPORT], pendingChangesById: { a: 'deleted' } })).toEqual(
    [],
  );
});

test('a pending vote counts once when its live event has already arrived', () => {
  const reports = listReports({
    fetchedReports: [{ ...REPORT, flags: 1 }],
    pendingChangesById: { a: applyVote(REPORT, 'flag') },
  });
  expect(reports).toMatchObject([{ flags: 1, confirms: 0, ownVote: 'flag' }]);
});

test('a confirm extends the expiry by 1 h', () => {
  expect(applyVote(REPORT, 'confirm').expiresAt).toBe(toIsoTime(NOW + 7 * HOUR_MS));
});

test.each([
  [[], ['wave', 'debris']],
  [['debris'], ['debris']],
])('the filter %j selects %j', (types, expected) => {
  const reports = filterByType([{ type: 'wave' }, { type: 'debris' }], types);
  expect(reports.map(({ type }) => type)).toEqual(expected);
});
