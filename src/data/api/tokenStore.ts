import type { SecretStorage } from '../adapters';
import { ApiError } from './ApiError';

export interface TokenStore {
  /** Resolves to null when no token is stored. Rejects while the keychain is locked. */
  readToken(): Promise<string | null>;
  saveToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

/** Each user has their own key, so that one user's queue cannot be sent with another's token. */
export function createTokenStore(secretStorage: SecretStorage, userId: string): TokenStore {
  const key = `token.${userId}`;
  let cachedToken: string | null = null;
  return {
    async readToken() {
      cachedToken ??= await secretStorage.getItem(key).catch(() => {
        throw new ApiError(null, 'keychain_locked', 'Unlock your phone and try again.');
      });
      return cachedToken;
    },
    saveToken: (token) => secretStorage.setItem(key, token),
    deleteToken: () => secretStorage.removeItem(key),
  };
}
