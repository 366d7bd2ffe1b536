import { parseInput } from '../validation/parseInput';
import {
  codeVerificationSchema,
  CURRENT_DISCLAIMER_VERSION,
  hasAcceptedDisclaimer,
  userUpdateSchema,
} from './user';

test.each([
  [CURRENT_DISCLAIMER_VERSION - 1, false],
  [CURRENT_DISCLAIMER_VERSION, true],
])('hasAcceptedDisclaimer for version %i is %s', (disclaimerVersion, expected) => {
  expect(hasAcceptedDisclaimer({ disclaimerVersion })).toBe(expected);
});

test('a pasted sign-in code loses its spaces and hyphens', () => {
  const input = { email: 'maya@example.com', code: ' 012-345 ' };

  expect(parseInput(codeVerificationSchema, input).code).toBe('012345');
});

describe('a user update', () => {
  test('has no key for an absent field', () => {
    expect(parseInput(userUpdateSchema, { units: 'metric' })).toStrictEqual({ units: 'metric' });
  });

  test.each([
    [{ radiusNm: 30 }, 'Report radius must be 10, 25 or 50 nm'],
    [{ radiusNm: null }, 'Report radius must be 10, 25 or 50 nm'],
    [{ units: 'nautical' }, 'Units must be one of: imperial, metric'],
    [{ disclaimerVersion: 1.5 }, 'Disclaimer version must be a whole number'],
  ])('refuses %j', (update, message) => {
    expect(() => parseInput(userUpdateSchema, update)).toThrow(message);
  });
});
