import { applyRouteEdit } from './routeEdits';

const DOCK = { lat: 37.8, lon: -122.4, name: 'Dock' };
const BUOY = { lat: 37.9, lon: -122.4 };
const HEADLAND = { lat: 38, lon: -122.4 };
const EMPTY_DRAFT = { source: 'tapped', points: [] };
const IMPORTED_DRAFT = { source: 'gpx', points: [DOCK, BUOY] };

function buildZigzag(pointCount) {
  return Array.from({ length: pointCount }, (_, index) => ({
    lat: (index % 2) / 100,
    lon: index / 100,
  }));
}

test('adding appends a waypoint and keeps the source', () => {
  expect(applyRouteEdit(IMPORTED_DRAFT, { type: 'add', position: HEADLAND })).toEqual({
    source: 'gpx',
    points: [DOCK, BUOY, HEADLAND],
  });
});

test('adding is refused at 5,000 points', () => {
  const draft = { source: 'gpx', points: buildZigzag(5000) };
  expect(() => applyRouteEdit(draft, { type: 'add', position: BUOY })).toThrow(
    'A route can have at most 5,000 points',
  );
});

test('a moved waypoint keeps its name', () => {
  const { points } = applyRouteEdit(IMPORTED_DRAFT, { type: 'move', index: 0, position: HEADLAND });
  expect(points).toEqual([{ ...HEADLAND, name: 'Dock' }, BUOY]);
});

test('deleting removes one waypoint', () => {
  expect(applyRouteEdit(IMPORTED_DRAFT, { type: 'delete', index: 0 }).points).toEqual([BUOY]);
});

test('a first trace gives a simplified route with source drawn', () => {
  expect(applyRouteEdit(EMPTY_DRAFT, { type: 'draw', trace: [DOCK, BUOY, HEADLAND] })).toEqual({
    source: 'drawn',
    points: [DOCK, HEADLAND],
  });
});

test.each([0, 300])('a long trace after %i waypoints gives 500 points in total', (pointCount) => {
  const draft = { source: 'drawn', points: buildZigzag(pointCount) };
  const { points } = applyRouteEdit(draft, { type: 'draw', trace: buildZigzag(800) });
  expect(points).toHaveLength(500);
});

test('drawing keeps existing waypoints that lie on a straight line', () => {
  const { points } = applyRouteEdit(IMPORTED_DRAFT, { type: 'draw', trace: [HEADLAND, DOCK] });
  expect(points).toEqual([DOCK, BUOY, HEADLAND, DOCK]);
});

test('drawing is refused when the trace cannot fit in 500 points', () => {
  const draft = { source: 'gpx', points: buildZigzag(499) };
  expect(() => applyRouteEdit(draft, { type: 'draw', trace: [DOCK, BUOY] })).toThrow(
    'Drawing stops at 500 waypoints',
  );
});
