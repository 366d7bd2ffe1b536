import { filterByType, type DisplayedReport } from '@core/reports/displayedReports';
import { REPORT_COLORS, type ReportColors } from '@ui/reportTokens';
import { useMemo } from 'react';
import { useTheme } from 'react-native-paper';
import { useStore } from 'zustand';

import { useServices } from '../common/services';

export function useThemeName(): keyof typeof REPORT_COLORS {
  return useTheme().dark ? 'dark' : 'light';
}

export function useReportColors(): ReportColors {
  return REPORT_COLORS[useThemeName()];
}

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
