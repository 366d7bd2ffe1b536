import { HOUR_MS, toIsoTime } from '../time/time';
import { layOutTideGraph } from './tideGraph';

const NOW = new Date(2027, 0, 9, 9).getTime();

function layOutHourlyTide(getHeightFt, lastHour = 48) {
  const hours = Array.from({ length: lastHour + 13 }, (_, index) => index - 12);
  const predictions = hours.map((hour) => ({
    t: toIsoTime(NOW + hour * HOUR_MS),
    vFt: getHeightFt(hour),
  }));
  return layOutTideGraph(
    predictions,
    { now: NOW, heightFt: getHeightFt(0) },
    { width: 240, height: 48 },
  );
}

test('24 hours of predictions fill the graph', () => {
  const { curve } = layOutHourlyTide((hour) => hour);
  expect(curve).toHaveLength(25);
  expect([curve[0], curve.at(-1)]).toEqual([
    { x: 0, y: 48 },
    { x: 240, y: 0 },
  ]);
});

test('the now marker lies on the curve, 4 hours from its start', () => {
  const { curve, nowMarker } = layOutHourlyTide(Math.sin);
  expect(nowMarker).toEqual(curve[4]);
});

test('the curve ends where the predictions end', () => {
  expect(layOutHourlyTide(Math.sin, 8).curve.at(-1).x).toBe(120);
});

test('a level tide is drawn at half height', () => {
  expect(layOutHourlyTide(() => 2).nowMarker.y).toBe(24);
});

test('ticks mark every sixth local hour', () => {
  expect(layOutHourlyTide(Math.sin).ticks).toEqual([
    { x: expect.closeTo(10), label: '6 AM' },
    { x: expect.closeTo(70), label: '12 PM' },
    { x: expect.closeTo(130), label: '6 PM' },
    { x: expect.closeTo(190), label: '12 AM' },
  ]);
});
