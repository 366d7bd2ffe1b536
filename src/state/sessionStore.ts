import type { User } from '@core/accounts/user';
import { createApiClient } from '@data/api/apiClient';
import { createTokenStore } from '@data/api/tokenStore';
import { createPersistentStore } from '@data/storage/persistentStore';
import { checkStorageFormat, deleteUserStorage } from '@data/storage/storageLayout';
import type { ReadonlyStore } from '@data/subscriptions';
import { coalesceRuns, logFailure } from '@data/tasks';
import { stopRegisteredTask } from '@data/trips/locationTask';
import { createStore } from 'zustand/vanilla';

import type { AppContext } from './contexts';
import { createUserContext } from './createUserContext';
import { createUserServices, type UserServices } from './createUserServices';

const SIGN_OUT_TIMEOUT_MS = 3000;

const SESSION_EXPIRED_NOTIFICATION = {
  id: 'session-expired',
  title: 'You have been signed out of Dueback',
  body: 'This phone shares no position and shows no reminders until you sign in again.',
  path: '/',
};

export interface SessionState {
  /** `expired`: the server rejected the token. `unreadable`: the phone's storage failed. */
  status: 'loading' | 'unreadable' | 'signed_out' | 'expired' | 'signed_in';
  userServices: UserServices | null;
}

export interface SessionStore extends ReadonlyStore<SessionState> {
  /** Opens the stored session without a request, unless it is open already. Never rejects. */
  restoreSession(): Promise<void>;
  requestCode(email: string): Promise<void>;
  verifyCode(email: string, code: string): Promise<void>;
  /** Keeps the user's stored data, so that their next sign-in sends what is still queued. */
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
}

export function createSessionStore(context: AppContext): SessionStore {
  const { adapters, deviceStorage, clock, connection } = context;
  const { location, notifications, secretStorage } = adapters;
  const { setState, ...store } = createStore<SessionState>(() => ({
    status: 'loading',
    userServices: null,
  }));
  const storedUser = createPersistentStore<User | null>(deviceStorage, 'user', null);
  const publicApi = createApiClient({
    adapters,
    clock,
    onReachabilityChange: connection.setServerReachable,
  });
  let sessionController = new AbortController();
  /** True during sign-out and deletion, when a 401 is expected. */
  let isRevokingToken = false;
  /** True once a deletion has been sent. A later 401 then means that it took effect. */
  let isDeletionSent = false;

  async function openSession(user: User): Promise<void> {
    sessionController = new AbortController();
    isDeletionSent = false;
    const { signal } = sessionController;
    const userContext = createUserContext(context, {
      user,
      signal,
      storeUser: (nextUser) =>
        storedUser.updateState((current) => (signal.aborted ? current : nextUser)),
      onTokenRejected: () =>
        !signal.aborted && !isRevokingToken && expireSession().catch(logFailure),
    });
    const userServices = createUserServices(userContext);
    await Promise.all([
      userServices.preferences.loadState(),
      userServices.chart.lastView.loadState(),
      userServices.trips.recorder.loadTrip(),
    ]);
    setState({ status: 'signed_in', userServices });
  }

  async function closeSession(status: 'signed_out' | 'expired'): Promise<void> {
    const user = storedUser.getState();
    sessionController.abort();
    setState({ status, userServices: null });
    await Promise.all([
      storedUser.updateState(() => null),
      user && createTokenStore(secretStorage, user.id).deleteToken(),
      stopRegisteredTask(location),
      notifications.removeAllNotifications(),
    ]);
  }

  async function clearDeletedAccount(): Promise<void> {
    const user = storedUser.getState();
    await closeSession('signed_out');
    if (user) await deleteUserStorage(adapters.storage, user.id);
  }

  async function expireSession(): Promise<void> {
    if (isDeletionSent) return clearDeletedAccount();
    await closeSession('expired');
    await notifications.showNotification(SESSION_EXPIRED_NOTIFICATION);
  }

  async function revokeToken(path: string, timeoutMs?: number): Promise<void> {
    isRevokingToken = true;
    try {
      await store.getState().userServices?.api.sendRequest({ method: 'DELETE', path, timeoutMs });
    } finally {
      isRevokingToken = false;
    }
  }

  return {
    ...store,
    restoreSession: coalesceRuns(async () => {
      if (!['loading', 'unreadable'].includes(store.getState().status)) return;
      try {
        await checkStorageFormat(deviceStorage);
        await Promise.all([storedUser.loadState(), clock.loadOffset()]);
        const user = storedUser.getState();
        if (user) return await openSession(user);
      } catch (error) {
        setState({ status: 'unreadable' });
        throw error;
      }
      setState({ status: 'signed_out' });
      await stopRegisteredTask(location);
    }),
    requestCode: (email) =>
      publicApi.sendRequest({ method: 'POST', path: '/auth/code', body: { email } }),
    async verifyCode(email, code) {
      const { token, user } = await publicApi.sendRequest<{ token: string; user: User }>({
        method: 'POST',
        path: '/auth/verify',
        body: { email, code },
        isValidResult: (result) => typeof result.token === 'string',
      });
      await createTokenStore(secretStorage, user.id).saveToken(token);
      await storedUser.updateState(() => user);
      await notifications.dismissNotification(SESSION_EXPIRED_NOTIFICATION.id);
      await openSession(user);
    },
    async signOut() {
      await revokeToken('/auth/token', SIGN_OUT_TIMEOUT_MS).catch(logFailure);
      await closeSession('signed_out');
    },
    async deleteAccount() {
      isDeletionSent = true;
      await revokeToken('/me');
      await clearDeletedAccount();
    },
  };
}
