import type { DeviceAdapter } from '@data/adapters';
import { combineSubscriptions, type ReadonlyStore, type Unsubscribe } from '@data/subscriptions';
import { createStore } from 'zustand/vanilla';

export interface ConnectionState {
  isForeground: boolean;
  isNetworkConnected: boolean;
  /** Whether the last request got an API response. Marina Wi-Fi can be connected without one. */
  isServerReachable: boolean;
}

export interface ConnectionStore extends ReadonlyStore<ConnectionState> {
  start(): Unsubscribe;
  setServerReachable(isServerReachable: boolean): void;
}

export function isOffline({ isNetworkConnected, isServerReachable }: ConnectionState): boolean {
  return !isNetworkConnected || !isServerReachable;
}

export function createConnectionStore(device: DeviceAdapter): ConnectionStore {
  const { setState, ...store } = createStore<ConnectionState>(() => ({
    isForeground: false,
    isNetworkConnected: true,
    isServerReachable: true,
  }));

  return {
    ...store,
    start() {
      setState({ isForeground: device.isForeground() });
      return combineSubscriptions(
        device.subscribeToForeground((isForeground) => setState({ isForeground })),
        device.subscribeToNetwork((isNetworkConnected) => setState({ isNetworkConnected })),
      );
    },
    setServerReachable: (isServerReachable) => setState({ isServerReachable }),
  };
}
