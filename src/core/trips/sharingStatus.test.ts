import { getSharingLabel, getSharingStatus } from './sharingStatus';

const NOW = Date.parse('2027-01-09T17:10:00Z');
const RECORDING = {
  planId: 'plan',
  lastSample: { timestamp: NOW },
  lastUpload: { recordedAt: '2027-01-09T17:09:00Z' },
  rejectedCount: 0,
};
const LIVE_FACTS = {
  plan: { id: 'plan', isSharing: true },
  recording: RECORDING,
  isLocationAllowed: true,
  isUploadBlocked: false,
  now: NOW,
  clockOffsetMs: 0,
};

test.each([
  ['a recently accepted fix', {}, 'live'],
  ['a paused plan', { plan: { id: 'plan', isSharing: false } }, 'paused'],
  ['no recording on this phone', { recording: null }, 'other_phone'],
  ['no location permission', { isLocationAllowed: false }, 'no_permission'],
  ['no sample for 3 minutes', { now: NOW + 180_000 }, 'no_position'],
  ['a rejected fix', { recording: { ...RECORDING, rejectedCount: 1 } }, 'rejected'],
  ['a failed upload', { isUploadBlocked: true }, 'not_sent'],
  [
    'an upload of old fixes only',
    { recording: { ...RECORDING, lastUpload: { recordedAt: '2027-01-09T17:00:00Z' } } },
    'not_sent',
  ],
])('the status reflects %s', (_description, facts, expected) => {
  expect(getSharingStatus({ ...LIVE_FACTS, ...facts })).toBe(expected);
});

test('a live trip without followers does not claim to be shared', () => {
  expect(getSharingLabel('live', 0)).toBe('Nobody is following');
});
