import type { Plan } from '@core/plans/plan';
import type { Adapters } from '@data/adapters';
import type { ApiClient } from '@data/api/apiClient';
import type { ServerClock } from '@data/api/serverClock';
import type { Collection } from '@data/cache/collection';
import type { LiveUpdates } from '@data/live/liveUpdates';
import type { PlanGeometries } from '@data/plans/planGeometry';
import type { UploadQueue } from '@data/queue/uploadQueue';
import type { JsonStorage } from '@data/storage/jsonStorage';
import type { PersistentStore } from '@data/storage/persistentStore';
import type { UserStorage } from '@data/storage/storageLayout';

import type { AccountStore } from './accountStore';
import type { ChartStore } from './chartStore';
import type { ConnectionStore } from './connectionStore';
import type { PhoneSettingsStore } from './phoneSettingsStore';
import type { PositionStore } from './positionStore';

/** What exists whether or not a user is signed in. */
export interface AppContext {
  adapters: Adapters;
  deviceStorage: JsonStorage;
  clock: ServerClock;
  connection: ConnectionStore;
  phoneSettings: PhoneSettingsStore;
}

/** Settings that apply to one user on this phone only. */
export interface Preferences {
  areNotificationsEnabled: boolean;
  /** True once the system's "always" prompt has been shown, after which it is not repeated. */
  hasRequestedBackgroundLocation: boolean;
}

/** What every feature of a signed-in user builds on. Nothing in it outlives the session. */
export interface UserContext extends AppContext, UserStorage {
  /** Aborts when the session ends. */
  signal: AbortSignal;
  api: ApiClient;
  live: LiveUpdates;
  account: AccountStore;
  preferences: PersistentStore<Preferences>;
  position: PositionStore;
  chart: ChartStore;
  /** The user's plans as the server last acknowledged them, without unsent actions. */
  ownPlans: Collection<Plan>;
  planGeometries: PlanGeometries;
  queue: UploadQueue;
}
