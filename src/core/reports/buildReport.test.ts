import { getDestination } from '../geo/distance';
import { HOUR_MS, SECOND_MS, toIsoTime } from '../time/time';
import { parseInput } from '../validation/parseInput';
import { buildReport } from './buildReport';
import { reportSchema } from './reportSchema';

const NOW = Date.parse('2027-01-09T17:00:00Z');
const FIX = { lat: 37.8, lon: -122.4, accuracyM: 30, recordedAt: toIsoTime(NOW) };

function buildParsedReport(overrides, now = NOW) {
  const body = { type: 'debris', mode: 'pinned', lat: 37.9, lon: -122.5, ...overrides };
  return buildReport('id', parseInput(reportSchema, body), now);
}

describe('a pinned report', () => {
  test('is unverified without a fix', () => {
    expect(buildParsedReport({}).isUnverified).toBe(true);
  });

  test('is verified within 25 nm of the fix', () => {
    const pin = getDestination(FIX, 270, 24.99);

    expect(buildParsedReport({ ...pin, reporterFix: FIX })).toMatchObject({
      ...pin,
      isUnverified: false,
    });
  });

  test('is refused beyond 25 nm of the fix', () => {
    const pin = getDestination(FIX, 270, 25.01);

    expect(() => buildParsedReport({ ...pin, reporterFix: FIX })).toThrow('within 25 nm');
  });
});

test('the fix of a queued report is validated at its observation time', () => {
  const observedAt = toIsoTime(NOW + 30 * SECOND_MS);

  const report = buildParsedReport(
    { mode: 'at_position', reporterFix: FIX, observedAt },
    NOW + HOUR_MS,
  );

  expect(report).toMatchObject({ lat: FIX.lat, lon: FIX.lon, createdAt: observedAt });
});

test('a future observation time is clamped to now', () => {
  expect(buildParsedReport({ observedAt: toIsoTime(NOW + HOUR_MS) }).createdAt).toBe(
    toIsoTime(NOW),
  );
});

test.each([
  ['wave', { waveFt: 0, weather: null }],
  ['weather', { waveFt: null, weather: 'fog' }],
])('a %s report keeps only its own value', (type, expectedValues) => {
  expect(buildParsedReport({ type, waveFt: 0, weather: 'fog' })).toMatchObject(expectedValues);
});

test.each([
  ['Choose a wave height', { type: 'wave' }],
  ['Wave height must be a number from 0 to 40', { type: 'wave', waveFt: 40.5 }],
  ['Wave height must be in steps of 0.5 ft', { type: 'wave', waveFt: 3.3 }],
  ['Choose the weather', { type: 'weather' }],
  ['Weather must be one of', { type: 'weather', weather: 'snow' }],
  ['Note can have at most 280 characters', { note: 'x'.repeat(281) }],
])('refuses input with "%s"', (message, overrides) => {
  expect(() => buildParsedReport(overrides)).toThrow(message);
});
