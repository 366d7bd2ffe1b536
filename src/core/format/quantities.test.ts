import { formatCount, formatDistance, formatLength, formatSpeed } from './quantities';

test.each([
  ['10.0 nm', '18.5 km', formatDistance],
  ['10.0 kn', '18.5 km/h', formatSpeed],
  ['10 ft', '3 m', formatLength],
])('formats 10 as %s or %s', (imperialText, metricText, formatQuantity) => {
  expect(formatQuantity(10, 'imperial')).toBe(imperialText);
  expect(formatQuantity(10, 'metric')).toBe(metricText);
});

test('a distance can have more decimal places', () => {
  expect(formatDistance(12.008, 'imperial', 2)).toBe('12.01 nm');
});

test('a length keeps half a foot', () => {
  expect(formatLength(3.5, 'imperial')).toBe('3.5 ft');
});

test('a count is singular only for 1', () => {
  expect([0, 1, 2].map((count) => formatCount(count, 'boat'))).toEqual([
    '0 boats',
    '1 boat',
    '2 boats',
  ]);
});
