import type { User } from '@core/accounts/user';
import { createApiClient } from '@data/api/apiClient';
import { ApiError } from '@data/api/ApiError';
import { createTokenStore } from '@data/api/tokenStore';
import { createLiveUpdates } from '@data/live/liveUpdates';
import { createPlanCollection } from '@data/plans/planCollection';
import { createPlanGeometries } from '@data/plans/planGeometry';
import { createUploadQueue } from '@data/queue/uploadQueue';
import { createPersistentStore } from '@data/storage/persistentStore';
import { openUserStorage } from '@data/storage/storageLayout';

import { createAccountStore } from './accountStore';
import { createChartStore } from './chartStore';
import type { AppContext, Preferences, UserContext } from './contexts';
import { createPositionStore } from './positionStore';

const DEFAULT_PREFERENCES: Preferences = {
  areNotificationsEnabled: true,
  hasRequestedBackgroundLocation: false,
};

export interface UserSession {
  user: User;
  /** Aborts when the session ends. */
  signal: AbortSignal;
  storeUser: (user: User) => Promise<void>;
  onTokenRejected: () => void;
}

export function createUserContext(
  appContext: AppContext,
  { user, signal, storeUser, onTokenRejected }: UserSession,
): UserContext {
  const { adapters, clock, connection } = appContext;
  const tokenStore = createTokenStore(adapters.secretStorage, user.id);

  async function getToken(): Promise<string> {
    const token = signal.aborted ? null : await tokenStore.readToken();
    if (token !== null) return token;
    onTokenRejected();
    throw new ApiError(401, 'not_signed_in', 'Sign in to continue');
  }

  const { storage, cache } = openUserStorage(adapters.storage, user.id, signal);
  const api = createApiClient({
    adapters,
    clock,
    onReachabilityChange: connection.setServerReachable,
    authentication: { getToken, onTokenRejected },
  });
  const live = createLiveUpdates(adapters.apiUrl, getToken);
  const position = createPositionStore(appContext);
  const ownPlans = createPlanCollection({ api, storage, clock, key: 'plans', path: '/plans' });

  return {
    ...appContext,
    signal,
    storage,
    cache,
    api,
    live,
    position,
    ownPlans,
    account: createAccountStore(api, user, storeUser),
    preferences: createPersistentStore(storage, 'preferences', DEFAULT_PREFERENCES),
    chart: createChartStore(storage, position),
    planGeometries: createPlanGeometries({ api, live, cache, clock }),
    queue: createUploadQueue({ api, storage, phoneClock: adapters.phoneClock, ownPlans }),
  };
}
