import { getDestination } from '../geo/distance';
import { HOUR_MS, toIsoTime } from '../time/time';
import { getPinOpacity, getRevealingView, listOverlappingReports } from './pinLayout';

const CENTER = { lat: 37.8, lon: -122.4 };

test.each([
  [-1, 1],
  [0, 1],
  [3, 0.8],
  [6, 0.6],
])('a 6 h report that is %d h old has opacity %d', (ageHours, expected) => {
  const report = { createdAt: toIsoTime(0), expiresAt: toIsoTime(6 * HOUR_MS) };
  expect(getPinOpacity(report, ageHours * HOUR_MS)).toBe(expected);
});

test.each([
  [11, ['pressed', 'coincident', 'adjacent']],
  [14, ['pressed', 'coincident']],
])('at zoom %d a press reaches %j', (zoom, expected) => {
  const reports = [
    { id: 'pressed', ...CENTER },
    { id: 'coincident', ...CENTER },
    { id: 'adjacent', ...getDestination(CENTER, 0, 0.2) },
  ];
  expect(listOverlappingReports(reports, ['pressed'], zoom).map(({ id }) => id)).toEqual(expected);
});

describe('after Submit', () => {
  const localView = { center: CENTER, zoom: 11 };
  const pin = getDestination(CENTER, 90, 5);

  test.each([
    ['a view that does not show it', localView, 11],
    ['a view of the continent', { center: CENTER, zoom: 2 }, 9],
    ['no view', null, 9],
  ])('the camera moves to a pin from %s', (_name, view, zoom) => {
    expect(getRevealingView({ ...pin, mode: 'pinned' }, null, view)).toEqual({ center: pin, zoom });
  });

  test('the camera stays on a boat that has left its at-position report', () => {
    expect(getRevealingView({ ...pin, mode: 'at_position' }, CENTER, localView)).toBeNull();
  });

  test('the camera stays when the pin is just across the antimeridian', () => {
    const view = { center: { lat: 52, lon: 179.999 }, zoom: 11 };
    expect(getRevealingView({ lat: 52, lon: -179.999, mode: 'pinned' }, null, view)).toBeNull();
  });
});
