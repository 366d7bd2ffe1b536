import type { Position } from '@core/geo/position';
import { integer, record, type Arbitrary } from 'fast-check';

/** The fixed seed makes every run generate the same cases. */
export const PROPERTY_OPTIONS = { seed: 1852, numRuns: 1000 };

const STEPS_PER_UNIT = 1_000_000;

/** Generates evenly spread numbers. fast-check's `double` concentrates them near zero. */
export function createNumberArbitrary(min: number, max: number): Arbitrary<number> {
  const range = { min: Math.round(min * STEPS_PER_UNIT), max: Math.round(max * STEPS_PER_UNIT) };
  return integer(range).map((stepCount) => stepCount / STEPS_PER_UNIT);
}

export const positionArbitrary: Arbitrary<Position> = record({
  lat: createNumberArbitrary(-90, 90),
  lon: createNumberArbitrary(-180, 180),
});
