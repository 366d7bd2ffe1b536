import { REPORT_COLORS, type ReportColors } from '@ui/reportTokens';
import { useTheme } from 'react-native-paper';

export function useThemeName(): keyof typeof REPORT_COLORS {
  return useTheme().dark ? 'dark' : 'light';
}

export function useReportColors(): ReportColors {
  return REPORT_COLORS[useThemeName()];
}
