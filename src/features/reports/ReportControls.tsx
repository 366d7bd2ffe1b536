import type { ReactNode } from 'react';

export function ReportControls(): ReactNode {
  return null;
}
