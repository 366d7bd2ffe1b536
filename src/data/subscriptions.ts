import type { StoreApi } from 'zustand/vanilla';

export type Unsubscribe = () => void;

export type ReadonlyStore<State> = Pick<
  StoreApi<State>,
  'getState' | 'getInitialState' | 'subscribe'
>;

export interface Emitter<Event> {
  emit(event: Event): void;
  subscribe(listener: (event: Event) => void): Unsubscribe;
}

export function createEmitter<Event = void>(): Emitter<Event> {
  const listeners = new Set<(event: Event) => void>();
  return {
    emit: (event) => listeners.forEach((listener) => listener(event)),
    subscribe(listener) {
      // The wrapper keeps two subscriptions with the same listener independent.
      const subscription = (event: Event): void => listener(event);
      listeners.add(subscription);
      return () => void listeners.delete(subscription);
    },
  };
}

export function combineSubscriptions(...subscriptions: Unsubscribe[]): Unsubscribe {
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

/** Calls `onValue` now, and whenever the selected value changes. */
export function watchValue<State, Value>(
  store: ReadonlyStore<State>,
  selectValue: (state: State) => Value,
  onValue: (value: Value) => void,
): Unsubscribe {
  onValue(selectValue(store.getState()));
  return store.subscribe((state, previousState) => {
    const value = selectValue(state);
    if (value !== selectValue(previousState)) onValue(value);
  });
}

export function startInterval(callback: () => void, intervalMs: number): Unsubscribe {
  const timer = setInterval(callback, intervalMs);
  return () => clearInterval(timer);
}
