import { formatCount } from '@core/format/quantities';
import { Sheet } from '@ui/components/Sheet';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../common/services';
import { useReports } from '../reportHooks';
import { ReportRow } from './ReportRow';

/** Lets the user choose among reports whose pins overlap. Renders nothing without a selection. */
export function OverlappingReportsSheet(): ReactNode {
  const { overlappingIds } = useServices().reports;
  const ids = useStore(overlappingIds);
  const reports = useReports()
    .filter(({ id }) => ids.includes(id))
    .sort((first, second) => second.createdAt.localeCompare(first.createdAt));
  if (reports.length === 0) return null;
  return (
    <Sheet
      title={`${formatCount(reports.length, 'report')} here`}
      onDismiss={() => overlappingIds.setState([], true)}
    >
      {reports.map((report) => (
        <ReportRow key={report.id} report={report} />
      ))}
    </Sheet>
  );
}
