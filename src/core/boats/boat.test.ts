import { parseInput } from '../validation/parseInput';
import { boatSchema } from './boat';

const BOAT = { name: 'Petrel', type: 'sloop', lengthFt: 32, hullColour: 'White' };

test('the identifiers are optional', () => {
  expect(parseInput(boatSchema, { ...BOAT, mmsi: '' })).toEqual({
    ...BOAT,
    registration: null,
    callSign: null,
    mmsi: null,
  });
});

test('an MMSI keeps its leading zeros and loses its spaces', () => {
  expect(parseInput(boatSchema, { ...BOAT, mmsi: '003 381 234' }).mmsi).toBe('003381234');
});

test.each([
  [{ mmsi: '12345678' }, 'MMSI must be exactly 9 digits'],
  [{ mmsi: '1234567890' }, 'MMSI must be exactly 9 digits'],
  [{ mmsi: '12345678A' }, 'MMSI must be exactly 9 digits'],
  [{ lengthFt: 0 }, 'Length must be a number from 1 to 1000'],
  [{ hullColour: undefined }, 'Hull colour is required'],
])('refuses %j', (overrides, message) => {
  expect(() => parseInput(boatSchema, { ...BOAT, ...overrides })).toThrow(message);
});
