import { buildAlert } from '@dev/builders/buildAlert';

import { getDestination } from '../geo/distance';
import { HOUR_MS, MINUTE_MS, toIsoTime } from '../time/time';
import { applyAlertResponse, getAlertStatus, isAlertRefreshDue } from './alertStatus';

const POSITION = { lat: 47.6, lon: -122.4 };
const ALERTS = {
  position: POSITION,
  items: [buildAlert(0)],
  isInCoverageArea: true,
  isOffshore: false,
  fetchedAt: toIsoTime(0),
  isStale: false,
};
const NO_COVERAGE = { ...ALERTS, items: [], isInCoverageArea: false };

const moveNorth = (distanceNm) => getDestination(POSITION, 0, distanceNm);

describe('getAlertStatus', () => {
  const getStatus = (overrides) =>
    getAlertStatus({
      alerts: ALERTS,
      focus: POSITION,
      hasFetchFailed: false,
      now: 0,
      ...overrides,
    });

  test.each([
    ['no_position', 'without a focus', { focus: null }],
    ['loading', 'before the first answer', { alerts: null }],
    ['loading', '26 nm from the last answer', { focus: moveNorth(26) }],
    ['loading', '3 nm from an uncovered point', { alerts: NO_COVERAGE, focus: moveNorth(3) }],
    ['unavailable', 'after a failure without data', { alerts: null, hasFetchFailed: true }],
    ['outside_coverage', 'at an uncovered point', { alerts: NO_COVERAGE }],
  ])('the status is %s %s', (kind, _name, overrides) => {
    expect(getStatus(overrides)).toEqual({ kind });
  });

  test.each([
    ['the server marks it', { alerts: { ...ALERTS, isStale: true } }],
    ['a refresh has failed', { hasFetchFailed: true }],
    ['it is 12 minutes old', { now: 12 * MINUTE_MS }],
  ])('the list is kept and stale when %s', (_name, overrides) => {
    expect(getStatus(overrides)).toMatchObject({ items: ALERTS.items, isStale: true });
  });

  test('a list from 3 nm away is stale, and has its distance', () => {
    expect(getStatus({ focus: moveNorth(3) })).toMatchObject({
      isStale: true,
      distanceNm: expect.closeTo(3),
    });
  });

  test('the list is not stale during a routine refresh', () => {
    expect(getStatus({ now: 10 * MINUTE_MS, focus: moveNorth(0.6) }).isStale).toBe(false);
  });

  test('an alert disappears at its end without a refresh', () => {
    expect(getStatus({ now: 6 * HOUR_MS }).items).toEqual([]);
  });

  test('an alert of a nearby zone is shown at an uncovered point', () => {
    expect(getStatus({ alerts: { ...ALERTS, isInCoverageArea: false } }).items).toHaveLength(1);
  });
});

describe('isAlertRefreshDue', () => {
  test.each([
    [9, 0.4, false],
    [10, 0, true],
    [0, 0.6, true],
  ])('after %d min and %d nm it is %s', (minutes, distanceNm, expected) => {
    expect(isAlertRefreshDue(ALERTS, moveNorth(distanceNm), minutes * MINUTE_MS)).toBe(expected);
  });

  test('a stale list is always due', () => {
    expect(isAlertRefreshDue({ ...ALERTS, isStale: true }, POSITION, 0)).toBe(true);
  });
});

describe('applyAlertResponse', () => {
  const staleResponse = { ...ALERTS, position: moveNorth(1), items: [], isStale: true };

  test('a stale response does not remove a known alert', () => {
    expect(applyAlertResponse(ALERTS, staleResponse, 0)).toEqual({ ...ALERTS, isStale: true });
  });

  test.each([
    ['a current response', { isStale: false }],
    ['a stale response from 26 nm away', { position: moveNorth(26) }],
    ['a stale response with every known alert', { items: [buildAlert(0)] }],
  ])('%s replaces the list', (_name, overrides) => {
    const response = { ...staleResponse, ...overrides };
    expect(applyAlertResponse(ALERTS, response, 0)).toBe(response);
  });
});
