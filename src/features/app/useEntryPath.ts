import { hasAcceptedDisclaimer } from '@core/accounts/user';
import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { useAppServices } from '../common/services';

/** Returns the first screen that the user may see. Only `/` gives access to the rest of the app. */
export function useEntryPath(): '/sign-in' | '/accept-disclaimer' | '/' {
  const { session } = useAppServices();
  const account = useStore(session, ({ userServices }) => userServices?.account);
  return useSyncExternalStore((account ?? session).subscribe, () => {
    if (!account) return '/sign-in';
    return hasAcceptedDisclaimer(account.getState()) ? '/' : '/accept-disclaimer';
  });
}
