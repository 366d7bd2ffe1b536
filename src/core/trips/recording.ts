import type { LocationReading } from '../fixes/locationReading';
import { FIX_TIME_TOLERANCE_MIN } from '../fixes/parseFix';
import { getDistanceNm } from '../geo/distance';
import { METRES_PER_NM } from '../geo/units';
import { MINUTE_MS, type IsoTime } from '../time/time';

const SAMPLE_INTERVAL_MS = MINUTE_MS;
const SAMPLE_DISTANCE_M = 200;
const GPS_NOISE_M = 20;

/** The trip that this phone records. It exists only on the phone that turned sharing on. */
export interface Recording {
  planId: string;
  /** When sharing was last turned on, in epoch milliseconds on the phone's clock. */
  enabledAt: number;
  lastSample: LocationReading | null;
  distanceNm: number;
  /** The last batch that the server stored, with the time of its newest fix. */
  lastUpload: { uploadedAt: IsoTime; recordedAt: IsoTime } | null;
  /** The number of fixes that the server rejected in the last batch. */
  rejectedCount: number;
}

function getDistanceM(from: LocationReading, to: LocationReading): number {
  return getDistanceNm(from, to) * METRES_PER_NM;
}

/** Applies the rule "every 60 s or 200 m". `phoneTime` is the current time on the phone's clock. */
export function shouldSample(
  { enabledAt, lastSample }: Recording,
  reading: LocationReading,
  phoneTime: number,
): boolean {
  const latestValidTime = phoneTime + FIX_TIME_TOLERANCE_MIN * MINUTE_MS;
  // Location providers deliver cached positions, which can be days old.
  const earliestValidTime = Math.min(enabledAt, phoneTime) - SAMPLE_INTERVAL_MS;
  if (reading.timestamp < earliestValidTime || reading.timestamp > latestValidTime) return false;
  // A sample in the future means that the phone's clock has been set back since.
  if (lastSample === null || lastSample.timestamp > latestValidTime) return true;

  const elapsedMs = reading.timestamp - lastSample.timestamp;
  if (elapsedMs <= 0) return false;
  return elapsedMs >= SAMPLE_INTERVAL_MS || getDistanceM(lastSample, reading) >= SAMPLE_DISTANCE_M;
}

/** Adds `sample`. A leg within the GPS error adds no distance, so an anchored boat runs none. */
export function addSample(recording: Recording, sample: LocationReading): Recording {
  const previous = recording.lastSample ?? sample;
  const legM = getDistanceM(previous, sample);
  const errorM = Math.max(GPS_NOISE_M, previous.accuracyM ?? 0, sample.accuracyM ?? 0);
  const distanceNm = recording.distanceNm + (legM > errorM ? legM / METRES_PER_NM : 0);
  return { ...recording, lastSample: sample, distanceNm };
}
