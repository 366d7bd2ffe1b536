import { getDestination } from '../geo/distance';
import { HOUR_MS, toIsoTime } from '../time/time';
import { getTideStatus, isTideRefreshDue } from './tideStatus';

const POSITION = { lat: 41, lon: -71 };
const TIDES = {
  position: POSITION,
  station: { id: '1', name: 'Harbour', ...POSITION, distanceNm: 0 },
  predictions: [
    { t: toIsoTime(0), vFt: 0 },
    { t: toIsoTime(72 * HOUR_MS), vFt: 6 },
  ],
  extremes: [],
  isInterpolated: false,
  fetchedAt: toIsoTime(0),
  isStale: false,
};
const NO_STATION = { ...TIDES, station: null, predictions: [] };

const moveSouth = (distanceNm) => getDestination(POSITION, 180, distanceNm);

function getStatus(overrides) {
  return getTideStatus({
    tides: TIDES,
    focus: POSITION,
    hasFetchFailed: false,
    now: 0,
    ...overrides,
  });
}

test.each([
  ['no focus', { focus: null }, 'no_position'],
  ['no answer yet', { tides: null }, 'loading'],
  ['a failure without data', { tides: null, hasFetchFailed: true }, 'unavailable'],
  ['an answer without a station', { tides: NO_STATION }, 'no_station'],
  ['an answer without a station 3 nm away', { tides: NO_STATION, focus: moveSouth(3) }, 'loading'],
  ['an answer from 26 nm away', { focus: moveSouth(26) }, 'loading'],
  [
    'a failure after the last prediction',
    { now: 73 * HOUR_MS, hasFetchFailed: true },
    'unavailable',
  ],
])('the status for %s', (_name, overrides, kind) => {
  expect(getStatus(overrides)).toEqual({ kind });
});

test.each([
  ['the server says so', { tides: { ...TIDES, isStale: true } }],
  ['a refresh has failed', { hasFetchFailed: true }],
  ['they are 7 hours old', { now: 7 * HOUR_MS }],
  ['they were fetched 3 nm away', { focus: moveSouth(3) }],
])('tides are stale when %s', (_name, overrides) => {
  expect(getStatus(overrides)).toMatchObject({ kind: 'available', isStale: true });
});

test('tides are not stale during a routine refresh', () => {
  expect(getStatus({ now: 6 * HOUR_MS, focus: moveSouth(1.1) }).isStale).toBe(false);
});

test('the station distance is measured from the current focus', () => {
  expect(getStatus({ focus: moveSouth(12) }).station.distanceNm).toBeCloseTo(12);
});

test.each([
  [5.9, 0.9, false],
  [6, 0, true],
  [0, 1.1, true],
])('after %d h and %d nm, isTideRefreshDue is %s', (hours, distanceNm, expected) => {
  expect(isTideRefreshDue(TIDES, moveSouth(distanceNm), hours * HOUR_MS)).toBe(expected);
});
