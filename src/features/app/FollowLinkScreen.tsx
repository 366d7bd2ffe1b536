import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactNode } from 'react';

import { useAppServices } from '../common/services';
import { useEntryPath } from './useEntryPath';

/** Handles `dueback://follow/CODE`. The code waits in `pendingPath` until the user is signed in. */
export function FollowLinkScreen(): ReactNode {
  const { code } = useLocalSearchParams<{ code: string }>();
  const { pendingPath } = useAppServices();
  const entryPath = useEntryPath();

  useEffect(() => {
    pendingPath.setState(`/join/${encodeURIComponent(code)}`);
    if (router.canGoBack()) router.back();
    else router.replace(entryPath);
  }, [code, entryPath, pendingPath]);
  return null;
}
