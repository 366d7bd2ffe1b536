import type { ReportType } from '@core/reports/report';
import type { ReadonlyStore } from '@data/subscriptions';
import { createStore } from 'zustand/vanilla';

/**
 * The types that the pins and the list show; empty means all. It is not stored, so that a
 * forgotten filter cannot hide a hazard after the next launch.
 */
export interface TypeFilterStore extends ReadonlyStore<ReportType[]> {
  toggleType(type: ReportType): void;
  /** Clears the filter if it hides `type`. */
  revealType(type: ReportType): void;
  clearFilter(): void;
}

export function createTypeFilterStore(): TypeFilterStore {
  const { setState, ...store } = createStore<ReportType[]>(() => []);
  return {
    ...store,
    toggleType(type) {
      const types = store.getState();
      const otherTypes = types.filter((selectedType) => selectedType !== type);
      setState(types.includes(type) ? otherTypes : [...types, type], true);
    },
    revealType: (type) => setState((types) => (types.includes(type) ? types : []), true),
    clearFilter: () => setState([], true),
  };
}
