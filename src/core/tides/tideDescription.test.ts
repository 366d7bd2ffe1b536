import { formatExtremeTime } from './tideDescription';

test.each([
  ['omits the weekday today', new Date(2027, 0, 9, 18, 30), '6:30 PM'],
  ['names the weekday on another day', new Date(2027, 0, 10, 0, 45), 'Sun 12:45 AM'],
])('the time of an extreme %s', (_name, time, expected) => {
  const now = new Date(2027, 0, 9, 15).getTime();
  expect(formatExtremeTime({ t: time.toISOString() }, now)).toBe(expected);
});
