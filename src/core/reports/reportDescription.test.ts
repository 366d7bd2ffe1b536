import { getDestination } from '../geo/distance';
import {
  describeMode,
  describePin,
  describePinLimit,
  describePositionProblem,
  describePositionSource,
  describeTimeLeft,
  formatOffset,
  summarizeReport,
} from './reportDescription';

const ORIGIN = { lat: 37.5, lon: -122.5 };

test.each([
  [{ type: 'wave', waveFt: 3.5, note: 'Steep' }, 'Waves: 3.5 ft · Slight'],
  [{ type: 'wave', waveFt: 0 }, 'Waves: 0 ft · Calm'],
  [{ type: 'weather', weather: 'fog' }, 'Weather: Fog'],
  [{ type: 'debris', note: 'Log\nand net' }, 'Debris: Log and net'],
  [{ type: 'coast_guard' }, 'Coast guard'],
])('%j is summarized as "%s"', (fields, expected) => {
  const report = { waveFt: null, weather: null, note: null, ...fields };
  expect(summarizeReport(report, 'imperial')).toBe(expected);
});

test.each([
  [{ mode: 'at_position', isUnverified: false }, 'At position'],
  [{ mode: 'pinned', isUnverified: false }, 'Pinned'],
  [{ mode: 'pinned', isUnverified: true }, 'Pinned, unverified'],
])('the mode of %j is "%s"', (report, expected) => {
  expect(describeMode(report)).toBe(expected);
});

test.each([
  [{ gpsAccuracyM: 30, isUnverified: false }, 'accurate to 98 ft'],
  [{ gpsAccuracyM: null, isUnverified: false }, 'within 25 nm'],
  [{ gpsAccuracyM: null, isUnverified: true }, 'without a GPS fix'],
])('the position source of %j says "%s"', (report, expected) => {
  expect(describePositionSource(report, 'imperial')).toContain(expected);
});

test.each([
  ['2026-06-01T14:05:00Z', '2 h 5 min'],
  ['2026-06-01T12:00:59Z', 'Under 1 min'],
])('at noon, an expiry of %s leaves "%s"', (expiresAt, expected) => {
  expect(describeTimeLeft({ expiresAt }, Date.parse('2026-06-01T12:00:00Z'))).toBe(expected);
});

test('an offset across the antimeridian takes the short way', () => {
  expect(formatOffset({ lat: 0, lon: 179.9 }, { lat: 0, lon: -179.9 }, 'imperial')).toBe(
    '12.0 nm, 090°T',
  );
});

test('a report at the origin has no bearing', () => {
  expect(formatOffset(ORIGIN, ORIGIN, 'imperial')).toBe('0.00 nm');
});

test('a short distance has two decimal places', () => {
  expect(formatOffset(ORIGIN, getDestination(ORIGIN, 45, 0.04), 'imperial')).toBe('0.04 nm, 045°T');
});

test.each([
  [10, '10.0 nm, 180°T from you'],
  [30, 'Too far: 30.0 nm, 180°T from you'],
])('a pin at %d nm is described as "%s"', (distanceNm, expected) => {
  expect(describePin(getDestination(ORIGIN, 180, distanceNm), ORIGIN, 'imperial')).toBe(expected);
});

test('a pin without a fix is described by its coordinates', () => {
  expect(describePin(ORIGIN, null, 'imperial')).toBe("37° 30.000' N, 122° 30.000' W");
});

test('metric users read the limits in metric units', () => {
  expect(describePinLimit(ORIGIN, 'metric')).toContain('46 km');
  expect(describePositionProblem('poor_accuracy', 'metric')).toContain('100 m');
});
