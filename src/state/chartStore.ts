import { getDistanceNm } from '@core/geo/distance';
import type { MapView } from '@core/geo/mapView';
import type { Position } from '@core/geo/position';
import type { JsonStorage } from '@data/storage/jsonStorage';
import { createPersistentStore, type PersistentStore } from '@data/storage/persistentStore';
import { combineSubscriptions, type ReadonlyStore, type Unsubscribe } from '@data/subscriptions';
import { createStore } from 'zustand/vanilla';

import type { PositionStore } from './positionStore';

const FOCUS_STEP_NM = 0.5;

export interface ChartStore {
  /** Where the chart was last left. Null until it has been moved. */
  lastView: PersistentStore<MapView | null>;
  /**
   * The point for reports, tides and alerts: the user's position, or the map centre without one.
   * It changes only after a move of `FOCUS_STEP_NM`, and is null until either is known.
   */
  focus: ReadonlyStore<Position | null>;
  start(): Unsubscribe;
}

export function createChartStore(storage: JsonStorage, position: PositionStore): ChartStore {
  const lastView = createPersistentStore<MapView | null>(storage, 'chartView', null);
  const focus = createStore<Position | null>(() => null);

  function updateFocus(): void {
    const target = position.getState() ?? lastView.getState()?.center;
    const current = focus.getState();
    if (target && (!current || getDistanceNm(current, target) >= FOCUS_STEP_NM)) {
      focus.setState({ lat: target.lat, lon: target.lon }, true);
    }
  }

  return {
    lastView,
    focus,
    start() {
      updateFocus();
      return combineSubscriptions(position.subscribe(updateFocus), lastView.subscribe(updateFocus));
    },
  };
}
