import { formatDuration } from '../format/times';
import { HOUR_MS, MINUTE_MS, toIsoTime, type IsoTime } from '../time/time';

export interface EtaChoice {
  label: string;
  eta: IsoTime;
}

/** Lists the one-tap extensions of `eta`. They count from `now` when `eta` has passed. */
export function listEtaChoices(eta: IsoTime, now: number): EtaChoice[] {
  const baseTime = Math.max(Date.parse(eta), Math.ceil(now / MINUTE_MS) * MINUTE_MS);
  return [30 * MINUTE_MS, HOUR_MS, 2 * HOUR_MS].map((durationMs) => ({
    label: `+${formatDuration(durationMs)}`,
    eta: toIsoTime(baseTime + durationMs),
  }));
}
