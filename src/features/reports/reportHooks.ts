import { filterByType, type DisplayedReport } from '@core/reports/displayedReports';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../common/services';

export function useReports(): DisplayedReport[] {
  return useStore(useServices().reports.display, ({ reports }) => reports);
}

export function useFilteredReports(): DisplayedReport[] {
  const reports = useReports();
  const types = useStore(useServices().reports.typeFilter);
  return useMemo(() => filterByType(reports, types), [reports, types]);
}

export function useAreReportsStale(): boolean {
  return useStore(useServices().reports.display, ({ isStale }) => isStale);
}
