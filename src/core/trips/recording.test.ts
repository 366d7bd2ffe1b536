import { getDestination } from '../geo/distance';
import { addSample, shouldSample } from './recording';

const START_TIME = Date.parse('2027-01-09T17:00:00Z');
const ORIGIN = { lat: 37.8, lon: -122.4 };
const EMPTY_RECORDING = { planId: 'plan', enabledAt: START_TIME, lastSample: null, distanceNm: 0 };

/** Feeds one reading per second for 600 s, both ends included. */
function recordReadings(getPosition) {
  let recording = EMPTY_RECORDING;
  const sampledSeconds = [];
  for (let second = 0; second <= 600; second++) {
    const reading = {
      ...getPosition(second),
      accuracyM: 10,
      timestamp: START_TIME + second * 1000,
    };
    if (!shouldSample(recording, reading, reading.timestamp)) continue;
    recording = addSample(recording, reading);
    sampledSeconds.push(second);
  }
  return { recording, sampledSeconds };
}

const getPositionAt30Knots = (second) => getDestination(ORIGIN, 90, (30 * second) / 3600);

test('an anchored boat is sampled every 60 s', () => {
  expect(recordReadings(() => ORIGIN).sampledSeconds).toHaveLength(11);
});

test('a boat at 30 kn is sampled every 200 m, which is 13 s', () => {
  expect(recordReadings(getPositionAt30Knots).sampledSeconds.slice(0, 3)).toEqual([0, 13, 26]);
});

test('the distance is the sum of the legs', () => {
  expect(recordReadings(getPositionAt30Knots).recording.distanceNm).toBeCloseTo(5, 1);
});

test('GPS noise at anchor adds no distance', () => {
  expect(
    recordReadings((second) => getDestination(ORIGIN, second, 0.004)).recording.distanceNm,
  ).toBe(0);
});

test('a reading dated a year ahead is not sampled', () => {
  const reading = { ...ORIGIN, timestamp: Date.parse('2028-01-09T17:00:00Z') };
  expect(shouldSample(EMPTY_RECORDING, reading, START_TIME)).toBe(false);
});

test("sampling continues after the phone's clock is set back", () => {
  const recording = addSample(EMPTY_RECORDING, { ...ORIGIN, timestamp: START_TIME });
  const phoneTime = Date.parse('2027-01-09T16:00:00Z');
  expect(shouldSample(recording, { ...ORIGIN, timestamp: phoneTime }, phoneTime)).toBe(true);
});
