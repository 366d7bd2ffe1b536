import { formatCount } from '../format/quantities';
import type { Plan } from '../plans/plan';
import { MINUTE_MS } from '../time/time';
import type { Recording } from './recording';

/** Two missed samples, plus time for the upload. */
export const MAX_LIVE_AGE_MS = 2.5 * MINUTE_MS;

export type SharingStatus =
  'no_permission' | 'paused' | 'other_phone' | 'no_position' | 'rejected' | 'not_sent' | 'live';

export interface SharingFacts {
  plan: Pick<Plan, 'id' | 'isSharing'>;
  recording: Recording | null;
  isLocationAllowed: boolean;
  /** True when the phone is offline, or its last fix upload failed. */
  isUploadBlocked: boolean;
  now: number;
  clockOffsetMs: number;
}

/** Returns `live` only while the server is storing recent fixes from this phone. */
export function getSharingStatus(facts: SharingFacts): SharingStatus {
  const { plan, recording, now } = facts;
  if (plan.isSharing && recording?.planId !== plan.id) return 'other_phone';
  if (!facts.isLocationAllowed) return 'no_permission';
  if (!plan.isSharing || !recording) return 'paused';
  const { lastSample, lastUpload, rejectedCount } = recording;
  const phoneTime = now - facts.clockOffsetMs;
  if (!lastSample || phoneTime - lastSample.timestamp > MAX_LIVE_AGE_MS) return 'no_position';
  if (rejectedCount > 0) return 'rejected';
  const isUploadRecent = lastUpload && now - Date.parse(lastUpload.recordedAt) <= MAX_LIVE_AGE_MS;
  return isUploadRecent && !facts.isUploadBlocked ? 'live' : 'not_sent';
}

export function getSharingLabel(status: SharingStatus, followerCount: number): string {
  return {
    no_permission: 'Not sharing: location is off',
    paused: 'Sharing paused',
    other_phone: 'This phone is not sharing',
    no_position: 'Not sharing: waiting for GPS',
    rejected: 'Positions were refused',
    not_sent: 'Not live: waiting to upload',
    live: followerCount === 0 ? 'Nobody is following' : `Sharing with ${followerCount}`,
  }[status];
}

export function formatUnsentFixCount(unsentFixCount: number): string {
  return `${formatCount(unsentFixCount, 'position')} not sent`;
}
