import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { useEntryPath } from './useEntryPath';

export function NotFoundScreen(): ReactNode {
  return <Redirect href={useEntryPath()} />;
}
