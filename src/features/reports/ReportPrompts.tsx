import type { ReactNode } from 'react';

export function ReportPrompts(): ReactNode {
  return null;
}
