import type { WeatherAlert } from '@core/alerts/alert';
import { HOUR_MS, toIsoTime } from '@core/time/time';

/** Builds an advisory that is in effect from 1 h before `now` to 6 h after it. */
export function buildAlert(now: number, overrides: Partial<WeatherAlert> = {}): WeatherAlert {
  return {
    id: 'advisory',
    event: 'Small Craft Advisory',
    severity: 'Minor',
    headline: null,
    description: 'South winds 20 to 30 kt.',
    instruction: null,
    areaDescription: 'Puget Sound',
    startsAt: toIsoTime(now - HOUR_MS),
    endsAt: toIsoTime(now + 6 * HOUR_MS),
    ...overrides,
  };
}
