import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';

import { MINUTE_MS, type IsoTime } from '../time/time';

type Time = IsoTime | number;

const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** Formats in the device's time zone, for example `6:30 PM`. */
export function formatClockTime(time: Time): string {
  return format(time, 'h:mm a');
}

export function formatDay(time: Time, now: number): string {
  return RELATIVE_DAY_NAMES[differenceInCalendarDays(time, now)] ?? format(time, 'EEE, MMM d');
}

/** Formats in the device's time zone, for example `Today, 6:30 PM` or `Sat, Jan 9, 6:30 PM`. */
export function formatDayAndTime(time: Time, now: number): string {
  return `${formatDay(time, now)}, ${formatClockTime(time)}`;
}

/** Formats for use after "at": `6:30 PM` on the day of `now`, otherwise `6:30 PM on Sat, Jan 9`. */
export function formatTimeInSentence(time: Time, now: number): string {
  const isToday = differenceInCalendarDays(time, now) === 0;
  return isToday ? formatClockTime(time) : format(time, "h:mm a 'on' EEE, MMM d");
}

/** Constructing a formatter takes far longer than using one. */
const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

/** Formats for a reader in any time zone, for example `Sat, Jan 9, 6:30 PM PST`. */
export function formatZonedTime(time: Time, timeZone: string): string {
  // Zone names ignore case, so this bounds the number of keys.
  const key = timeZone.toLowerCase();
  const formatter =
    formattersByTimeZone.get(key) ??
    new Intl.DateTimeFormat('en-US', {
      weekday: 'short',
      month: 'short',
      day: 'numeric',
      hour: 'numeric',
      minute: '2-digit',
      timeZoneName: 'short',
      timeZone,
    });
  formattersByTimeZone.set(key, formatter);
  return formatter.format(new Date(time));
}

/** Formats whole minutes, for example `45 min`, `2 h 5 min` or `3 d 4 h`. */
export function formatDuration(durationMs: number): string {
  const minutes = Math.max(0, Math.floor(durationMs / MINUTE_MS));
  const hours = Math.floor(minutes / 60);
  const days = Math.floor(hours / 24);
  if (hours === 0) return `${minutes} min`;
  if (days < 2) return minutes % 60 === 0 ? `${hours} h` : `${hours} h ${minutes % 60} min`;
  return hours % 24 === 0 ? `${days} d` : `${days} d ${hours % 24} h`;
}

export function formatAge(time: Time, now: number): string {
  const ageMs = now - new Date(time).getTime();
  return ageMs < MINUTE_MS ? 'just now' : `${formatDuration(ageMs)} ago`;
}
