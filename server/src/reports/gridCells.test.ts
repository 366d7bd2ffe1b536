import { getDestination } from '@core/geo/distance';
import {
  createNumberArbitrary,
  positionArbitrary,
  PROPERTY_OPTIONS,
} from '@dev/testing/arbitraries';
import { assert, property } from 'fast-check';

import { getCellId, listCellIds } from './gridCells';

test("an area's cells include the cell of every position inside it", () => {
  assert(
    property(
      positionArbitrary,
      createNumberArbitrary(0, 360),
      createNumberArbitrary(0, 49.99),
      (center, bearingDeg, distanceNm) => {
        const position = getDestination(center, bearingDeg, distanceNm);

        expect(listCellIds({ ...center, radiusNm: distanceNm + 0.01 })).toContain(
          getCellId(position),
        );
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('longitudes 180 and -180 are in the same cell', () => {
  expect(getCellId({ lat: 52, lon: 180 })).toBe(getCellId({ lat: 52, lon: -180 }));
});
