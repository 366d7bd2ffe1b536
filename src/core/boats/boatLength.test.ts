import { parseLengthFt } from './boatLength';

test.each([
  [' 32 ', 'imperial', 32],
  ['32.5 ft', 'metric', 32.5],
  ['9,5', 'metric', 31.17],
  ['9.5m', 'imperial', 31.17],
  ['1,000', 'imperial', NaN],
  ['', 'imperial', NaN],
])('reads %j in %s units as %d ft', (text, units, expected) => {
  expect(parseLengthFt(text, units)).toBe(expected);
});
