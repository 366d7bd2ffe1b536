import { getDestination } from '../geo/distance';
import { HOUR_MS, SECOND_MS, toIsoTime } from '../time/time';
import { buildDraftInput, createReportDraft, findPinProblem } from './reportDraft';

const NOW = Date.parse('2026-06-01T12:00:00Z');
const FIX = { lat: 37.8, lon: -122.4, accuracyM: 30, recordedAt: toIsoTime(NOW) };
const PIN = { lat: 37.9, lon: -122.5 };
const VALUES = { type: 'debris', waveFt: null, weather: null, note: '' };

function createDraft(options?) {
  return createReportDraft({ fix: FIX, hasPermission: true, ...options }, NOW);
}

test('a fix that is 60 s old and accurate to 100 m preselects at_position', () => {
  const fix = { ...FIX, accuracyM: 100, recordedAt: toIsoTime(NOW - 60 * SECOND_MS) };
  expect(createDraft({ fix })).toMatchObject({ mode: 'at_position', positionProblem: null });
});

test.each([
  ['permission_off', { hasPermission: false }],
  ['no_fix', { fix: null }],
  ['old_fix', { fix: { ...FIX, recordedAt: toIsoTime(NOW - 48 * HOUR_MS) } }],
])('%s selects pinned and leaves no fix to verify the pin', (positionProblem, options) => {
  expect(createDraft(options)).toMatchObject({ mode: 'pinned', positionProblem, fix: null });
});

test('an inaccurate fix selects pinned and still verifies the pin', () => {
  const fix = { ...FIX, accuracyM: 101 };
  expect(createDraft({ fix })).toMatchObject({
    mode: 'pinned',
    positionProblem: 'poor_accuracy',
    fix,
  });
});

test.each([
  ['no pin', { pin: null, fix: FIX }, 'no_pin'],
  ['a pin at 24.9 nm', { pin: getDestination(FIX, 270, 24.9), fix: FIX }, null],
  ['a pin at 25.1 nm', { pin: getDestination(FIX, 270, 25.1), fix: FIX }, 'pin_too_far'],
  ['any pin without a fix', { pin: { lat: 0, lon: 0 }, fix: null }, null],
])('findPinProblem classifies %s', (_name, draft, expected) => {
  expect(findPinProblem(draft)).toBe(expected);
});

test('a draft that starts with a pin is submitted at the pin', () => {
  expect(buildDraftInput(createDraft({ pin: PIN }), VALUES)).toMatchObject({
    ...PIN,
    mode: 'pinned',
  });
});

test('the input omits the speed and course of the fix', () => {
  const draft = createDraft({ fix: { ...FIX, sogKn: 6, cogDeg: 90 } });
  expect(buildDraftInput(draft, VALUES).reporterFix).toEqual(FIX);
});

test('a wave report needs a height', () => {
  expect(() => buildDraftInput(createDraft(), { ...VALUES, type: 'wave' })).toThrow(
    'Choose a wave height',
  );
});
