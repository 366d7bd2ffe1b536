import { fitView, getScaleBar } from './mapView';

const SIZE = { width: 300, height: 300 };

test('a path across the antimeridian is centred on it', () => {
  const { center, zoom } = fitView(
    [
      { lat: 0, lon: 179 },
      { lat: 0, lon: -179 },
    ],
    SIZE,
  );
  expect(center.lon).toBe(180);
  expect(zoom).toBeCloseTo(6.2, 1);
});

test('a single point has a finite zoom', () => {
  expect(fitView([{ lat: 37, lon: -122 }], SIZE).zoom).toBe(12.5);
});

test.each([
  ['imperial', '2 nm', 48.5],
  ['metric', '5 km', 65.4],
])('the %s scale bar at zoom 10 on the equator is %s', (units, label, widthDp) => {
  expect(getScaleBar({ center: { lat: 0, lon: 0 }, zoom: 10 }, 72, units)).toEqual({
    label,
    widthDp: expect.closeTo(widthDp, 1),
  });
});
