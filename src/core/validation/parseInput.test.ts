import { object } from 'yup';

import { positionFields } from './fields';
import { parseInput } from './parseInput';

const schema = object(positionFields);

test('casts known fields and drops the others', () => {
  expect(parseInput(schema, { lat: '1.5', lon: 2, ownerId: 'x' })).toEqual({ lat: 1.5, lon: 2 });
});

test("reports the first invalid field in the schema's order", () => {
  expect(() => parseInput(schema, { lon: 181, lat: 91 })).toThrow(
    expect.objectContaining({
      kind: 'invalid',
      code: 'invalid_input',
      message: 'Latitude must be a number from -90 to 90',
    }),
  );
});

test('treats absent input as an empty object', () => {
  expect(() => parseInput(schema, undefined)).toThrow('Latitude');
});

test.each(['[]', '"text"', '{"lat":{"toString":1}}', '{"lat":[[[[[[[[[1]]]]]]]]],"lon":1}'])(
  'refuses %s without repeating it',
  (json) => {
    expect(() => parseInput(schema, JSON.parse(json))).toThrow(
      /^The request is not in the expected format$/,
    );
  },
);
