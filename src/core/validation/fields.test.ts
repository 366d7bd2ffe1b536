import {
  createOptionalEmail,
  createOptionalPhone,
  createOptionalText,
  createOptionalTime,
  isUuid,
} from './fields';

describe('text', () => {
  const field = createOptionalText('Name', 6);

  test.each([
    ['  Petrel ', 'Petrel'],
    [' ', null],
    [undefined, null],
    ['a\u0000b\ud800', 'ab'],
    ['Ø 🐋', 'Ø 🐋'],
  ])('casts %j to %j', (input, expected) => {
    expect(field.validateSync(input)).toBe(expected);
  });

  test('states its length limit', () => {
    expect(() => field.validateSync('Petrels')).toThrow('Name can have at most 6 characters');
  });
});

describe('a phone number', () => {
  const field = createOptionalPhone('Phone');

  test.each(['5550142', '+1 (415) 555-0142', '415.555.0142', '123456789012345'])(
    'accepts %s',
    (phone) => {
      expect(field.validateSync(phone)).toBe(phone);
    },
  );

  test.each(['555014', '1234567890123456', 'call 4155550142'])('refuses %s', (phone) => {
    expect(() => field.validateSync(phone)).toThrow('Phone must have 7–15 digits');
  });

  test('loses the direction marks that contact apps add', () => {
    expect(field.validateSync('\u202a415 555 0142\u202c')).toBe('415 555 0142');
  });
});

test('an e-mail address is trimmed and lower-cased', () => {
  expect(createOptionalEmail().validateSync(' Maya@Example.com\u200b')).toBe('maya@example.com');
});

describe('a time', () => {
  const field = createOptionalTime('ETA');

  test('is converted to UTC', () => {
    expect(field.validateSync('2027-01-09T18:30-08:00')).toBe('2027-01-10T02:30:00.000Z');
  });

  test.each(['2027-01-09T18:30', '2027-01-09', '2027-02-30T18:30Z', '0001-01-01T00:00Z', 1.8e12])(
    'refuses %s',
    (time) => {
      expect(() => field.validateSync(time)).toThrow('ETA is not a valid time');
    },
  );
});

test.each([
  ['00000000-0000-4000-8000-0000000000A1', true],
  ['00000000-0000-4000-8000-0000000000a1x', false],
])('isUuid(%s) is %s', (text, expected) => {
  expect(isUuid(text)).toBe(expected);
});
