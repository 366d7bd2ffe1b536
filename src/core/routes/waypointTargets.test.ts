import { getNearestWaypoint, listVisibleWaypoints, selectWaypointPerCell } from './waypointTargets';

test('lists only the waypoints inside the viewport, with their route index', () => {
  const center = { lat: 37.8, lon: -122.4 };
  const viewport = { center, zoom: 11, width: 400, height: 600 };
  const points = [{ lat: 40, lon: -122.4 }, center, { lat: 37.8, lon: -120 }];
  expect(listVisibleWaypoints(points, viewport)).toEqual([{ x: 200, y: 300, index: 1 }]);
});

test('selects one of 5,000 waypoints for each cell that they occupy', () => {
  const waypoints = Array.from({ length: 5000 }, (_, index) => ({ x: index / 50, y: 0, index }));
  expect(selectWaypointPerCell(waypoints, 25)).toHaveLength(4);
});

describe('getNearestWaypoint', () => {
  const roundTrip = [
    { x: 0, y: 0, index: 0 },
    { x: 20, y: 0, index: 1 },
    { x: 0, y: 0, index: 2 },
  ];

  test('returns the waypoint nearest to the touch', () => {
    expect(getNearestWaypoint(roundTrip, { x: 12, y: 5 }).index).toBe(1);
  });

  test('prefers the later of two waypoints at one position', () => {
    expect(getNearestWaypoint(roundTrip, { x: 2, y: 5 }).index).toBe(2);
  });
});
