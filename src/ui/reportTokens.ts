import type { ReportType } from '@core/reports/report';

export interface ReportColors extends Record<ReportType, string> {
  /** Replaces the colour of every type while the reports may be out of date. */
  stale: string;
  /** The symbol on a solid pin, and the outline of that pin. */
  onSolid: string;
  hollowFill: string;
}

export const REPORT_COLORS: Record<'light' | 'dark', ReportColors> = {
  light: {
    wave: '#0D4C8C',
    weather: '#56339F',
    debris: '#57352A',
    wildlife: '#175C2B',
    coast_guard: '#07565F',
    stale: '#5C6166',
    onSolid: '#FFFFFF',
    hollowFill: '#F4F9FB',
  },
  dark: {
    wave: '#9CCBFF',
    weather: '#CDB8FF',
    debris: '#E6C3B1',
    wildlife: '#9BE0A5',
    coast_guard: '#86E0E3',
    stale: '#B0B5BA',
    onSolid: '#0B1622',
    hollowFill: '#0C2234',
  },
};
