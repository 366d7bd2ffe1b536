import type { User, UserUpdate } from '@core/accounts/user';
import type { ApiClient, ApiRequest } from '@data/api/apiClient';
import type { ReadonlyStore } from '@data/subscriptions';
import { coalesceRuns, logFailure } from '@data/tasks';
import { createStore } from 'zustand/vanilla';

export interface AccountStore extends ReadonlyStore<User> {
  refreshAccount(): Promise<void>;
  updateAccount(update: UserUpdate): Promise<void>;
}

export function createAccountStore(
  api: ApiClient,
  initialUser: User,
  storeUser: (user: User) => Promise<void>,
): AccountStore {
  const { setState, ...store } = createStore(() => initialUser);

  function requestUser(request?: Pick<ApiRequest<User>, 'method' | 'body'>): Promise<User> {
    return api.sendRequest<User>({
      ...request,
      path: '/me',
      isValidResult: ({ id }) => id === initialUser.id,
    });
  }

  async function setUser(user: User): Promise<void> {
    setState(user);
    await storeUser(user).catch(logFailure);
  }

  return {
    ...store,
    refreshAccount: coalesceRuns(async () => {
      const userBeforeFetch = store.getState();
      const user = await requestUser();
      // An update that finished during the fetch is newer than its response.
      if (store.getState() === userBeforeFetch) await setUser(user);
    }),
    updateAccount: async (update) => setUser(await requestUser({ method: 'PATCH', body: update })),
  };
}
