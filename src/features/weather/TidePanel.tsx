import type { ReactNode } from 'react';

export function TidePanel(_props: { isCompact: boolean }): ReactNode {
  return null;
}
