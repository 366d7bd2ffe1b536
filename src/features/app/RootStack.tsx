import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useEntryPath } from './useEntryPath';
import { useStackOptions } from './useStackOptions';

export function RootStack(): ReactNode {
  const entryPath = useEntryPath();
  return (
    <Stack screenOptions={useStackOptions()}>
      <Stack.Protected guard={entryPath === '/'}>
        <Stack.Screen name="(signed-in)" />
      </Stack.Protected>
      <Stack.Protected guard={entryPath === '/accept-disclaimer'}>
        <Stack.Screen name="accept-disclaimer" />
      </Stack.Protected>
      <Stack.Protected guard={entryPath === '/sign-in'}>
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
    </Stack>
  );
}
