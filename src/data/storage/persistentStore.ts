import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import type { ReadonlyStore } from '../subscriptions';
import type { JsonStorage } from './jsonStorage';

export interface PersistentStore<State> extends ReadonlyStore<State> {
  /** Reads the stored state, unless an earlier call has. */
  loadState(): Promise<void>;
  /** Loads, then writes, then changes the state in memory. A failed write changes nothing. */
  updateState(getNextState: (state: State) => State): Promise<void>;
}

export function createPersistentStore<State>(
  storage: JsonStorage,
  key: string,
  initialState: State,
): PersistentStore<State> {
  const { setState, ...store } = createStore<State>(() => initialState);
  const mutex = new Mutex();
  let isLoaded = false;

  async function readStoredState(): Promise<void> {
    if (isLoaded) return;
    const storedState = await storage.readValue<State>(key);
    isLoaded = true;
    if (storedState !== null) setState(storedState, true);
  }

  return {
    ...store,
    loadState: () => mutex.runExclusive(readStoredState),
    updateState: (getNextState) =>
      mutex.runExclusive(async () => {
        await readStoredState();
        const nextState = getNextState(store.getState());
        if (nextState === store.getState()) return;
        await storage.writeValue(key, nextState);
        setState(nextState, true);
      }),
  };
}
