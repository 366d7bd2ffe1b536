import { getDestination } from '../geo/distance';
import { MINUTE_MS, toIsoTime } from '../time/time';
import { selectPromptReportId } from './verificationPrompt';

const NOW = Date.parse('2026-06-01T12:00:00Z');
const FIX = { lat: 37.8, lon: -122.4, accuracyM: 10, recordedAt: toIsoTime(NOW) };

function buildCandidate(id, distanceNm, overrides?) {
  const position = getDestination(FIX, 0, distanceNm);
  return { id, type: 'debris', isOwn: false, ownVote: null, ...position, ...overrides };
}

function selectId(reports, overrides?) {
  return selectPromptReportId(
    { reports, fix: FIX, currentId: null, promptedIds: [], ...overrides },
    NOW,
  );
}

test('the nearest debris or wildlife report is selected', () => {
  expect(selectId([buildCandidate('a', 0.2), buildCandidate('b', 0.1, { type: 'wildlife' })])).toBe(
    'b',
  );
});

test.each([
  ['is beyond 0.25 nm', buildCandidate('a', 0.3)],
  ['has another type', buildCandidate('a', 0.1, { type: 'coast_guard' })],
  ['is by this user', buildCandidate('a', 0.1, { isOwn: true })],
  ['has a vote by this user', buildCandidate('a', 0.1, { ownVote: 'confirm' })],
])('a report that %s is not selected', (_name, report) => {
  expect(selectId([report])).toBeNull();
});

test.each([
  ['after an earlier prompt', { promptedIds: ['a'] }],
  ['without a fix', { fix: null }],
  ['with an old fix', { fix: { ...FIX, recordedAt: toIsoTime(NOW - 2 * MINUTE_MS) } }],
])('nothing is selected %s', (_name, overrides) => {
  expect(selectId([buildCandidate('a', 0.1)], overrides)).toBeNull();
});

test('a nearer report does not replace the open prompt', () => {
  const reports = [buildCandidate('a', 0.5), buildCandidate('b', 0.1)];
  expect(selectId(reports, { currentId: 'a', promptedIds: ['a'] })).toBe('a');
});

test('the open prompt closes beyond 0.6 nm', () => {
  expect(selectId([buildCandidate('a', 0.7)], { currentId: 'a', promptedIds: ['a'] })).toBeNull();
});
