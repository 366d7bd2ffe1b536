import type { FixInput } from '@core/fixes/fix';
import { convertReading, type LocationReading } from '@core/fixes/locationReading';
import {
  combineSubscriptions,
  createEmitter,
  watchValue,
  type Emitter,
  type ReadonlyStore,
  type Unsubscribe,
} from '@data/subscriptions';
import { coalesceRuns } from '@data/tasks';
import { createStore } from 'zustand/vanilla';

import type { AppContext } from './contexts';
import { hasLocationPermission } from './phoneSettingsStore';

/** The user's last position, or null without one. It can be old: check `recordedAt`. */
export interface PositionStore extends ReadonlyStore<FixInput | null> {
  /** Watches the position while the app is in the foreground and has permission. */
  start(): Unsubscribe;
  subscribeToReadings: Emitter<LocationReading>['subscribe'];
}

export function createPositionStore({
  adapters,
  clock,
  connection,
  phoneSettings,
}: AppContext): PositionStore {
  const { setState, ...store } = createStore<FixInput | null>(() => null);
  const readings = createEmitter<LocationReading>();
  let isStarted = false;
  let stopWatch: Unsubscribe | null = null;

  function handleReading(reading: LocationReading): void {
    setState(convertReading(reading, clock.getOffsetMs()), true);
    readings.emit(reading);
  }

  const syncWatch = coalesceRuns(async () => {
    const isAllowed = hasLocationPermission(phoneSettings.getState());
    if (!isAllowed) setState(null, true);
    if (isStarted && isAllowed && connection.getState().isForeground) {
      stopWatch ??= await adapters.location.watchPosition(handleReading);
    } else {
      stopWatch?.();
      stopWatch = null;
    }
  });

  function setStarted(value: boolean): void {
    isStarted = value;
    void syncWatch();
  }

  return {
    ...store,
    subscribeToReadings: readings.subscribe,
    start() {
      setStarted(true);
      return combineSubscriptions(
        watchValue(connection, (state) => state.isForeground, syncWatch),
        phoneSettings.subscribe(syncWatch),
        () => setStarted(false),
      );
    },
  };
}
