import { eachHourOfInterval } from 'date-fns/eachHourOfInterval';
import { format } from 'date-fns/format';

import type { ViewportSize } from '../geo/mapView';
import { HOUR_MS } from '../time/time';
import type { TidePrediction } from './tide';

const GRAPH_DURATION_MS = 24 * HOUR_MS;
const GRAPH_PAST_MS = 4 * HOUR_MS;
const TICK_INTERVAL_HOURS = 6;
/** Keeps a nearly level tide from filling the graph's height. */
const MIN_HEIGHT_RANGE_FT = 1;

/** A point in dp from the graph's top left corner. */
export interface GraphPoint {
  x: number;
  y: number;
}

export interface TideGraph {
  /** Ends before the right edge when the predictions do. */
  curve: GraphPoint[];
  nowMarker: GraphPoint;
  /** Labelled in the device's time zone. */
  ticks: { x: number; label: string }[];
}

/** Lays out the 24 h around `now`, at which the height is `heightFt`. */
export function layOutTideGraph(
  predictions: readonly TidePrediction[],
  { now, heightFt }: { now: number; heightFt: number },
  size: ViewportSize,
): TideGraph {
  const start = now - GRAPH_PAST_MS;
  const end = start + GRAPH_DURATION_MS;
  const samples = predictions
    .map(({ t, vFt }) => ({ time: Date.parse(t), vFt }))
    .filter(({ time }) => time >= start && time <= end);

  const heightsFt = [heightFt, ...samples.map(({ vFt }) => vFt)];
  const [minFt, maxFt] = [Math.min(...heightsFt), Math.max(...heightsFt)];
  const rangeFt = Math.max(maxFt - minFt, MIN_HEIGHT_RANGE_FT);
  const getX = (time: number): number => ((time - start) / GRAPH_DURATION_MS) * size.width;
  const getY = (vFt: number): number => (0.5 - (vFt - (minFt + maxFt) / 2) / rangeFt) * size.height;

  return {
    curve: samples.map(({ time, vFt }) => ({ x: getX(time), y: getY(vFt) })),
    nowMarker: { x: getX(now), y: getY(heightFt) },
    ticks: eachHourOfInterval({ start, end })
      .filter((hour) => hour.getTime() >= start && hour.getHours() % TICK_INTERVAL_HOURS === 0)
      .map((hour) => ({ x: getX(hour.getTime()), label: format(hour, 'h a') })),
  };
}
