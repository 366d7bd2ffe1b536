import { REPORT_TYPES, type ReportType } from '@core/reports/report';
import type { ReportDraft } from '@core/reports/reportDraft';
import { useLocalSearchParams } from 'expo-router';
import { useStore } from 'zustand';

import { useServices } from '../../common/services';

/** Returns null when a link opened the screen, instead of `useStartReport`. */
export function useDraft(): ReportDraft | null {
  return useStore(useServices().reports.draft);
}

export function useTypeParameter(): ReportType | undefined {
  const parameters = useLocalSearchParams();
  return REPORT_TYPES.find((type) => type === parameters.type);
}
