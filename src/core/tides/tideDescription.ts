import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';

import { formatClockTime } from '../format/times';
import type { TideExtreme } from './tide';

export const EXTREME_NAMES: Record<TideExtreme['type'], string> = { high: 'High', low: 'Low' };

/** Formats in the device's time zone: `6:30 PM` on the day of `now`, otherwise `Sat 6:30 PM`. */
export function formatExtremeTime({ t }: TideExtreme, now: number): string {
  return isSameDay(t, now) ? formatClockTime(t) : `${format(t, 'EEE')} ${formatClockTime(t)}`;
}
