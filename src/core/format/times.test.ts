import { HOUR_MS, MINUTE_MS } from '../time/time';
import {
  formatAge,
  formatDayAndTime,
  formatDuration,
  formatTimeInSentence,
  formatZonedTime,
} from './times';

/** A time without an offset is local, so these tests pass in any time zone. */
const NOW = Date.parse('2027-01-09T23:30');

test.each([
  ['2027-01-08T23:45', 'Yesterday, 11:45 PM'],
  ['2027-01-09T00:05', 'Today, 12:05 AM'],
  ['2027-01-10T00:15', 'Tomorrow, 12:15 AM'],
  ['2027-01-11T18:30', 'Mon, Jan 11, 6:30 PM'],
])('formatDayAndTime formats %s as "%s"', (localTime, expected) => {
  expect(formatDayAndTime(Date.parse(localTime), NOW)).toBe(expected);
});

test.each([
  ['2027-01-09T18:30', '6:30 PM'],
  ['2027-01-10T00:15', '12:15 AM on Sun, Jan 10'],
])('formatTimeInSentence formats %s as "%s"', (localTime, expected) => {
  expect(formatTimeInSentence(Date.parse(localTime), NOW)).toBe(expected);
});

test.each([
  ['2027-01-10T02:30Z', 'Pacific/Honolulu', 'Sat, Jan 9, 4:30 PM HST'],
  ['2027-11-07T05:30Z', 'America/New_York', 'Sun, Nov 7, 1:30 AM EDT'],
  ['2027-11-07T06:30Z', 'America/New_York', 'Sun, Nov 7, 1:30 AM EST'],
])('formatZonedTime formats %s in %s as "%s"', (time, timeZone, expected) => {
  expect(formatZonedTime(time, timeZone)).toBe(expected);
});

test.each([
  [-MINUTE_MS, '0 min'],
  [HOUR_MS - 1, '59 min'],
  [HOUR_MS, '1 h'],
  [47 * HOUR_MS + 5 * MINUTE_MS, '47 h 5 min'],
  [48 * HOUR_MS, '2 d'],
  [76 * HOUR_MS, '3 d 4 h'],
])('formatDuration formats %i ms as "%s"', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

test.each([
  [-HOUR_MS, 'just now'],
  [MINUTE_MS - 1, 'just now'],
  [MINUTE_MS, '1 min ago'],
])('formatAge formats %i ms as "%s"', (ageMs, expected) => {
  expect(formatAge(NOW - ageMs, NOW)).toBe(expected);
});
