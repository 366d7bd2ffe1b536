import { router, Stack, useIsFocused } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { useAppServices } from '../common/services';
import { useStackOptions } from './useStackOptions';

export function SignedInLayout(): ReactNode {
  const { pendingPath } = useAppServices();
  const path = useStore(pendingPath);
  const isFocused = useIsFocused();

  useEffect(() => {
    if (path === null || !isFocused) return;
    pendingPath.setState(null);
    router.navigate(path);
  }, [isFocused, path, pendingPath]);

  return <Stack screenOptions={useStackOptions()} />;
}
