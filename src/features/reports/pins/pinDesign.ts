import type { PublicReport, ReportMode, ReportType, WeatherCondition } from '@core/reports/report';
import type { IconName } from '@ui/components/Icon';

/** What a pin depicts: the condition of a weather report, or else the type. */
export type ReportSymbol = ReportType | WeatherCondition;

export const SYMBOL_ICONS: Record<ReportSymbol, IconName> = {
  wave: 'waves',
  weather: 'weather-partly-cloudy',
  debris: 'alert-rhombus',
  wildlife: 'dolphin',
  coast_guard: 'shield-star',
  calm: 'weather-sunny',
  rain: 'weather-pouring',
  fog: 'weather-fog',
  squall: 'weather-windy',
  thunderstorm: 'weather-lightning',
};

/** Sprite dimensions in dp. A pin is a head above a tail, whose tip is the report's position. */
export const PIN_SIZE = {
  headHeight: 36,
  /** The head of a wave pin is wider, to hold the height beside the icon. */
  waveHeadWidth: 76,
  waveIconWidth: 18,
  tailHeight: 9,
  ringWidth: 2.5,
  dashPeriod: 9.5,
  margin: 2,
};

/** Returns the dash and gap lengths that divide `ringLength` evenly, so the ring has no seam. */
export function getRingDashArray(ringLength: number): number[] {
  const period = ringLength / Math.round(ringLength / PIN_SIZE.dashPeriod);
  return [period * 0.58, period * 0.42];
}

export function getReportSymbol(report: Pick<PublicReport, 'type' | 'weather'>): ReportSymbol {
  return report.weather ?? report.type;
}

export interface SpriteVariant {
  themeName: 'light' | 'dark';
  symbol: ReportSymbol;
  mode: ReportMode;
  isStale: boolean;
}

export function getSpriteName({ themeName, symbol, mode, isStale }: SpriteVariant): string {
  const name = `${themeName}/${symbol}_${mode === 'pinned' ? 'hollow' : 'solid'}`;
  return isStale ? `${name}_stale` : name;
}
