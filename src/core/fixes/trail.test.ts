import * as fc from 'fast-check';

import { MINUTE_MS, toIsoTime } from '../time/time';
import { addFixesToTrail, buildTrailLines, EMPTY_TRAIL } from './trail';

const buildFix = (minute, lon = 0) => ({ lat: 0, lon, recordedAt: toIsoTime(minute * MINUTE_MS) });
const buildLines = (fixes) => buildTrailLines(addFixesToTrail(EMPTY_TRAIL, fixes).recent).features;

test('any batches give each time once, in ascending order', () => {
  const batchesArbitrary = fc.array(fc.array(fc.nat(600), { maxLength: 150, size: 'max' }));
  fc.assert(
    fc.property(batchesArbitrary, (batches) => {
      const fixBatches = batches.map((minutes) => minutes.map((minute) => buildFix(minute)));
      const { older, recent } = fixBatches.reduce(addFixesToTrail, EMPTY_TRAIL);

      const minutes = [...older.slice(0, -1), ...recent].map(({ time }) => time / MINUTE_MS);
      expect(minutes).toEqual([...new Set(batches.flat())].sort((first, second) => first - second));
    }),
    { seed: 1 },
  );
});

test('a new fix leaves the older points of a long trail untouched', () => {
  const trail = addFixesToTrail(
    EMPTY_TRAIL,
    Array.from({ length: 1000 }, (_, minute) => buildFix(minute)),
  );
  expect(addFixesToTrail(trail, [buildFix(1000)]).older).toBe(trail.older);
});

test('an interval of more than 5 minutes is a gap', () => {
  const lines = buildLines([0, 5, 11, 12].map((minute) => buildFix(minute)));
  expect(lines.map(({ properties }) => properties.isGap)).toEqual([false, true, false]);
});

test('a leg across the antimeridian takes the short way', () => {
  const [line] = buildLines([buildFix(0, 179.5), buildFix(1, -179.5)]);
  expect(line.geometry.coordinates.map(([lon]) => lon)).toEqual([179.5, 180.5]);
});
