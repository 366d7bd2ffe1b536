import type { Position } from '../geo/position';
import type { IsoTime } from '../time/time';

export const MAX_FIX_BATCH_SIZE = 500;

export interface FixInput extends Position {
  recordedAt: IsoTime;
  sogKn: number | null;
  cogDeg: number | null;
  accuracyM: number | null;
  batteryPct: number | null;
}

export interface Fix extends FixInput {
  /** Increases in insertion order, which differs from `recordedAt` order after a backlog. */
  id: number;
}

export interface FixPage {
  items: Fix[];
  hasMore: boolean;
}
