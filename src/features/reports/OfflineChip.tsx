import type { ReactNode } from 'react';

export function OfflineChip(): ReactNode {
  return null;
}
