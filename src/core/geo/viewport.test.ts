import { createProjection, getScreenDistance } from './viewport';

test('maps the world at zoom 0 to a square of 512 dp', () => {
  const { toPosition } = createProjection({
    center: { lat: 0, lon: 0 },
    zoom: 0,
    width: 512,
    height: 512,
  });
  expect(toPosition({ x: 0, y: 0 })).toEqual({ lat: expect.closeTo(85.0511, 4), lon: -180 });
});

describe('a viewport across the antimeridian', () => {
  const { toPosition, toScreenPoint } = createProjection({
    center: { lat: 52, lon: 179.99 },
    zoom: 9,
    width: 390,
    height: 600,
  });

  test('wraps the longitude of a screen point', () => {
    expect(toPosition({ x: 390, y: 300 }).lon).toBeCloseTo(-179.742, 3);
  });

  test('converts a position back to its screen point', () => {
    const point = { x: 380, y: 40 };
    expect(getScreenDistance(toScreenPoint(toPosition(point)), point)).toBeCloseTo(0, 6);
  });
});
