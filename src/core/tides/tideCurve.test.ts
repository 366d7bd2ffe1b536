import { HOUR_MS, toIsoTime } from '../time/time';
import { findNextExtremes, getTideLevel, interpolateCurve } from './tideCurve';

const EXTREMES = [
  { t: toIsoTime(0), vFt: -1, type: 'low' },
  { t: toIsoTime(6 * HOUR_MS), vFt: 7, type: 'high' },
  { t: toIsoTime(23 * HOUR_MS), vFt: 1, type: 'low' },
  { t: toIsoTime(29 * HOUR_MS), vFt: 5, type: 'high' },
];

describe('interpolateCurve', () => {
  const curve = interpolateCurve(EXTREMES, { start: -2 * HOUR_MS, end: 40 * HOUR_MS });

  test.each([
    [0, -1],
    [2, 1],
    [3, 3],
    [6, 7],
    [14.5, 4],
  ])('the height at hour %d is %d ft', (hour, vFt) => {
    expect(curve).toContainEqual({ t: toIsoTime(hour * HOUR_MS), vFt });
  });

  test('nothing is extrapolated beyond the extremes', () => {
    expect([curve[0].t, curve.at(-1).t]).toEqual([toIsoTime(0), toIsoTime(28.75 * HOUR_MS)]);
  });
});

describe('getTideLevel', () => {
  test.each([
    [1.5, { heightFt: 1, isRising: true }],
    [6, { heightFt: 7, isRising: false }],
    [-1, null],
    [30, null],
  ])('hour %d gives %j', (hour, expected) => {
    expect(getTideLevel(EXTREMES, hour * HOUR_MS)).toEqual(expected);
  });
});

describe('findNextExtremes', () => {
  test('it returns one high and one low in time order', () => {
    expect(findNextExtremes(EXTREMES, HOUR_MS)).toEqual([EXTREMES[1], EXTREMES[2]]);
  });

  test('it omits a type that does not occur again', () => {
    expect(findNextExtremes(EXTREMES, 24 * HOUR_MS)).toEqual([EXTREMES[3]]);
  });
});
