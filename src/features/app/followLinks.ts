import { buildFollowLink, normalizeShareCode } from '@core/plans/shareCode';
import type { Unsubscribe } from '@data/subscriptions';
import { logFailure } from '@data/tasks';
import type { AppServices } from '@state/createAppServices';
import { addEventListener, getInitialURL } from 'expo-linking';

/** Keeps the router from opening links itself, which would discard a form or a sign-in in progress. */
export function redirectSystemPath({ initial }: { initial: boolean }): string | null {
  return initial ? '/' : null;
}

/** Handles `dueback://follow/CODE`. Its screen waits in `pendingPath` until the user is signed in. */
export function subscribeToFollowLinks({ pendingPath }: AppServices): Unsubscribe {
  function handleUrl(url: string | null): void {
    if (url?.startsWith(buildFollowLink('')))
      pendingPath.setState(`/join/${normalizeShareCode(url)}`);
  }

  getInitialURL().then(handleUrl, logFailure);
  const subscription = addEventListener('url', ({ url }) => handleUrl(url));
  return () => subscription.remove();
}
