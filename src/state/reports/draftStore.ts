import type { Position } from '@core/geo/position';
import type { ReportMode } from '@core/reports/report';
import { createReportDraft, type ReportDraft } from '@core/reports/reportDraft';
import type { ReadonlyStore } from '@data/subscriptions';
import { createStore } from 'zustand/vanilla';

import type { UserContext } from '../contexts';
import { hasLocationPermission } from '../phoneSettingsStore';

/** The draft that the New report screens share. It is null until a report has been started. */
export interface DraftStore extends ReadonlyStore<ReportDraft | null> {
  /** Captures the current time and fix. */
  startDraft(pin?: Position): void;
  setMode(mode: ReportMode): void;
  setPin(pin: Position): void;
}

export function createDraftStore({ clock, phoneSettings, position }: UserContext): DraftStore {
  const { setState, ...store } = createStore<ReportDraft | null>(() => null);
  return {
    ...store,
    startDraft(pin) {
      const hasPermission = hasLocationPermission(phoneSettings.getState());
      const fix = position.getState();
      setState(createReportDraft({ fix, hasPermission, pin }, clock.getTime()), true);
    },
    setMode: (mode) => setState((draft) => draft && { ...draft, mode }),
    setPin: (pin) => setState((draft) => draft && { ...draft, mode: 'pinned', pin }),
  };
}
