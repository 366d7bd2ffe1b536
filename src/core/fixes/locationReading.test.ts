import { convertReading } from './locationReading';

const READING = {
  lat: 37.8,
  lon: -122.4,
  accuracyM: 8,
  speedMps: 5.144,
  headingDeg: 90,
  timestamp: Date.parse('2027-01-09T17:00:00Z'),
};

test('converts metres per second to knots', () => {
  expect(convertReading(READING, 0).sogKn).toBe(10);
});

test('converts a speed and heading of -1 to null, and keeps the position', () => {
  expect(convertReading({ ...READING, speedMps: -1, headingDeg: -1 }, 0)).toMatchObject({
    lat: 37.8,
    sogKn: null,
    cogDeg: null,
  });
});

test('adds the clock offset to the time', () => {
  expect(convertReading(READING, -60_000).recordedAt).toBe('2027-01-09T16:59:00.000Z');
});
