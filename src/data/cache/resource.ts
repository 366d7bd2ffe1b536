import type { Clock } from '@core/time/time';
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import type { JsonStorage } from '../storage/jsonStorage';
import type { ReadonlyStore } from '../subscriptions';
import { coalesceRuns, logFailure } from '../tasks';

export interface ResourceState<Data> {
  /** Null until the stored copy or a response has been loaded. */
  data: Data | null;
  /** When `data` was last fetched, in epoch milliseconds on the server's clock. */
  fetchedAt: number | null;
  /** `pending` until the first fetch since launch ends, then the result of the last fetch. */
  fetchStatus: 'pending' | 'succeeded' | 'failed';
  /** Why the last fetch failed. */
  error: Error | null;
}

/** Server data with a stored copy for offline use. */
export interface Resource<Data> extends ReadonlyStore<ResourceState<Data>> {
  /** Reads the stored copy, unless data is already in memory. */
  loadStoredData(): Promise<void>;
  /** Fetches and stores the data. Never rejects: a failure sets `error` and keeps `data`. */
  refreshData(): Promise<void>;
  /** Changes the data in memory. */
  setData(getNextData: (data: Data | null) => Data | null): void;
  storeData(): Promise<void>;
}

export interface ResourceOptions<Data> {
  storage: JsonStorage;
  key: string;
  clock: Clock;
  fetchData: (currentData: Data | null) => Promise<Data>;
  /** Limits what is stored. Defaults to all of `data`. */
  selectStoredData?: (data: Data) => Data;
}

type StoredCopy<Data> = Pick<ResourceState<Data>, 'data' | 'fetchedAt'>;

export function createResource<Data>(options: ResourceOptions<Data>): Resource<Data> {
  const { storage, key, clock, fetchData, selectStoredData = (data): Data => data } = options;
  const { setState, ...store } = createStore<ResourceState<Data>>(() => ({
    data: null,
    fetchedAt: null,
    fetchStatus: 'pending',
    error: null,
  }));
  const storageMutex = new Mutex();

  function loadStoredData(): Promise<void> {
    return storageMutex.runExclusive(async () => {
      if (store.getState().data !== null) return;
      const copy = await storage.readValue<StoredCopy<Data>>(key);
      if (copy && store.getState().data === null) setState(copy);
    });
  }

  function storeData(): Promise<void> {
    return storageMutex.runExclusive(() => {
      const { data, fetchedAt } = store.getState();
      return storage.writeValue(key, {
        data: data === null ? null : selectStoredData(data),
        fetchedAt,
      });
    });
  }

  const refreshData = coalesceRuns(async () => {
    await loadStoredData().catch(logFailure);
    try {
      const data = await fetchData(store.getState().data);
      setState({ data, fetchedAt: clock.getTime(), fetchStatus: 'succeeded', error: null });
    } catch (error) {
      return setState({ fetchStatus: 'failed', error: error as Error });
    }
    await storeData();
  });

  return {
    ...store,
    loadStoredData,
    refreshData,
    setData: (getNextData) => setState(({ data }) => ({ data: getNextData(data) })),
    storeData,
  };
}
