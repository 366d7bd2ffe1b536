import { getDestination } from '../geo/distance';
import { findNearestStations } from './nearestStations';

const POSITION = { lat: 41, lon: -71 };

function buildStation(id, position) {
  return { id, name: id, isSubordinate: false, ...position };
}

test('stations are ordered by distance', () => {
  const stations = [
    buildStation('far', getDestination(POSITION, 0, 9)),
    buildStation('near', getDestination(POSITION, 90, 8)),
  ];
  expect(findNearestStations(stations, POSITION)).toMatchObject([
    { id: 'near', distanceNm: expect.closeTo(8) },
    { id: 'far', distanceNm: expect.closeTo(9) },
  ]);
});

test.each([0, 90])('the limit at a bearing of %d degrees is 50 nm', (bearingDeg) => {
  const stations = [
    buildStation('inside', getDestination(POSITION, bearingDeg, 49.9)),
    buildStation('outside', getDestination(POSITION, bearingDeg, 50.1)),
  ];
  expect(findNearestStations(stations, POSITION)).toMatchObject([{ id: 'inside' }]);
});

test('a station across the antimeridian is found', () => {
  const stations = [buildStation('west', { lat: 51.4, lon: 179.9 })];
  expect(findNearestStations(stations, { lat: 51.4, lon: -179.9 })).toHaveLength(1);
});
