import { parseFix } from './parseFix';

const NOW = Date.parse('2027-03-09T17:00:00Z');
const FIX = {
  lat: 37.8,
  lon: -122.4,
  recordedAt: '2027-03-09T17:00:00.000Z',
  sogKn: 0,
  cogDeg: 0,
  accuracyM: 0,
  batteryPct: 0,
};

test('keeps measurements of zero, and drops unknown fields', () => {
  expect(parseFix({ ...FIX, id: 7 }, NOW)).toEqual(FIX);
});

test('converts the time to UTC', () => {
  expect(parseFix({ ...FIX, recordedAt: '2027-03-09T09:00-08:00' }, NOW)).toEqual(FIX);
});

test.each(['sogKn', 'cogDeg', 'accuracyM', 'batteryPct'])(
  'replaces a %s of -1 with null',
  (field) => {
    expect(parseFix({ ...FIX, [field]: -1 }, NOW)).toEqual({ ...FIX, [field]: null });
  },
);

test.each([
  { lat: 91 },
  { lon: -181 },
  { lat: '37.8' },
  { recordedAt: NOW },
  { recordedAt: '2027-03-09T17:00:00' },
  { recordedAt: '2027-02-30T17:00:00Z' },
  { recordedAt: '2027-03-09T17:05:01Z' },
])('rejects a fix with %j', (overrides) => {
  expect(parseFix({ ...FIX, ...overrides }, NOW)).toBeNull();
});

test('rejects a value that is not an object', () => {
  expect(parseFix(null, NOW)).toBeNull();
});
