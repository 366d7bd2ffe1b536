import {
  buildFollowLink,
  formatShareCode,
  normalizeShareCode,
  SHARE_CODE_ALPHABET,
} from './shareCode';

test('the alphabet has no look-alikes', () => {
  expect(SHARE_CODE_ALPHABET).not.toMatch(/[0O1IL]/);
});

test('a code is displayed in two groups', () => {
  expect(formatShareCode('ABCD2345')).toBe('ABCD-2345');
});

test.each([
  ' abcd 2345\n',
  'AB-CD\u201323-45',
  buildFollowLink('ABCD2345'),
  'Float plan for Petrel\nShare code: ABCD-2345',
  'Notes: old share code: ZZZZ-9999\nShare code: ABCD-2345',
])('finds the code in %j', (text) => {
  expect(normalizeShareCode(text)).toBe('ABCD2345');
});
